import { Command } from 'commander';

import { version } from '../package.json';
import { createCalibrateCommand } from './commands/calibrate';
import { createDetectCommand } from './commands/detect';
import { createRunCommand } from './commands/run';

const program = new Command('kiosk')
    .description('Turns the output of a pressure platform into sets in Solemap.')
    .version(version)
    .addCommand(createCalibrateCommand())
    .addCommand(createRunCommand())
    .addCommand(createDetectCommand());

await program.parseAsync().catch((error: Error) => program.error(error.message));
