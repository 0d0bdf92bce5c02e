import { Command } from 'commander';

import { version } from '../package.json';

const program = new Command('kiosk')
    .description('Turns the output of a pressure platform into sets in Solemap.')
    .version(version);

await program.parseAsync().catch((error: Error) => program.error(error.message));
