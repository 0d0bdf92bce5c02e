import { Command } from 'commander';

import { kioskCommand } from './commands/kiosk';
import { restoreCommand } from './commands/restore';
import { exitWithError } from './fatal-error';

await new Command('admin')
    .description('Manage the Solemap database at DATABASE_URL')
    .addCommand(kioskCommand)
    .addCommand(restoreCommand)
    .parseAsync()
    .catch(exitWithError);
