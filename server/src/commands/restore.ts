import { Command } from 'commander';

import { restoreDump } from '../db/restore-dump';
import { readDeletionEvents } from '../modules/accounts/deletion-log';
import { reconcileRestore, type RestoreResult } from '../modules/maintenance/reconcile-restore';
import { systemClock } from '../time';
import { getDatabaseUrl, runWithStorage } from './database';

interface RestoreOptions {
    log?: string[];
    alreadyLoaded?: boolean;
    json?: boolean;
}

const formatResult = (result: RestoreResult): string =>
    [
        `Deletion requests replayed: ${result.requestedDeletionCount}`,
        `Cancellations replayed: ${result.canceledDeletionCount}`,
        `Deletions postponed for lack of a log: ${result.postponedDeletions.length}`,
        ...result.postponedDeletions.map(
            ({ userId, erasureAt }) => `  user ${userId}, until ${erasureAt.toISOString()}`,
        ),
        `Logins revoked: ${result.revokedLoginCount}`,
        'The database is restored. Start the server.',
    ].join('\n');

export const restoreCommand = new Command('restore')
    .description('load a backup, replay deletion requests and cancellations, revoke every token')
    .argument('[dump]', 'a file that pg_dump --format=custom wrote')
    .option('--log <files...>', 'the logs of every instance, from the backup until now')
    .option('--already-loaded', 'instead of a dump: another tool has loaded the backup')
    .option('--json', 'print JSON')
    .action(async (dumpPath: string | undefined, { log, alreadyLoaded, json }: RestoreOptions) => {
        if (Boolean(dumpPath) === Boolean(alreadyLoaded)) {
            throw new Error('Pass either a dump, before --log, or --already-loaded');
        }
        // Read first, so that a wrong path leaves the database empty.
        const events = log ? await readDeletionEvents(log) : null;
        if (dumpPath) await restoreDump(getDatabaseUrl(), dumpPath);

        const result = await runWithStorage((storage) =>
            reconcileRestore(storage, events, systemClock.now()),
        ).catch((cause: unknown) => {
            throw new Error('The restore is incomplete. Repeat it with --already-loaded', {
                cause,
            });
        });
        console.log(json ? JSON.stringify(result) : formatResult(result));
    });
