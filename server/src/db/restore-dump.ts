import { execFile } from 'node:child_process';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';

const PASSWORD_PATTERN = /^(\w+:\/\/[^:/]*):([^/]*)@/;

/** Loads a `pg_dump` archive into the database at `databaseUrl`, in one transaction. */
export const restoreDump = async (databaseUrl: string, dumpPath: string): Promise<void> => {
    // Every user of the machine can read a process's arguments.
    const password = PASSWORD_PATTERN.exec(databaseUrl)?.[2];
    const env = { ...process.env, ...(password && { PGPASSWORD: unescape(password) }) };
    const target = `--dbname=${databaseUrl.replace(PASSWORD_PATTERN, '$1@')}`;

    await promisify(execFile)(
        'pg_restore',
        ['--no-owner', '--no-password', '--single-transaction', target, '--', dumpPath],
        { env },
    ).catch(({ code, stderr }) => {
        throw new Error(`Cannot restore ${dumpPath} into DATABASE_URL, which must be empty`, {
            cause: code === 'ENOENT' ? 'pg_restore is not on PATH' : stderr.trim() || code,
        });
    });
};
