import { Command } from 'commander';

import type { RunOptions } from '../run-kiosk';
import { kioskSettingsSchema } from '../settings';

export const createRunCommand = (): Command =>
    new Command('run')
        .description('record sets, upload them and serve the screen')
        .requiredOption('--input <port>', 'the serial port, or - for stdin')
        .requiredOption('--platform <file>', 'the platform file that "calibrate" wrote')
        .addHelpText('after', `\nEnvironment: ${Object.keys(kioskSettingsSchema.shape).join(', ')}`)
        // Imported here, so that the other commands start without loading the HTTP server.
        .action(async (options: RunOptions) => (await import('../run-kiosk')).runKiosk(options));
