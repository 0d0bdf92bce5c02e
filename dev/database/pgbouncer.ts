import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';

import pg from 'pg';
import which from 'which';

import { createDaemonDirectory, daemonUser } from './daemon-directory';

const programPath = which.sync('pgbouncer', {
    path: [process.env.PATH, '/usr/sbin'].join(delimiter),
    nothrow: true,
});

export const hasPgBouncer = programPath !== null;

interface PgBouncer {
    url: string;
    destroy(): Promise<void>;
}

/** Starts PgBouncer for `databaseUrl` on a socket in a temporary directory, with default pooling. */
export const startPgBouncer = async (databaseUrl: string): Promise<PgBouncer> => {
    const { host, port, database, user, password } = new pg.Client(databaseUrl);
    const directory = await createDaemonDirectory('pgbouncer');
    const credentials = `user='${user}'${password ? ` password='${password}'` : ''}`;
    const settings = [
        '[databases]',
        `solemap = host=${host} port=${port} dbname=${database} ${credentials}`,
        '[pgbouncer]',
        `unix_socket_dir = ${directory}`,
        'auth_type = any',
    ];
    await writeFile(join(directory, 'pgbouncer.ini'), settings.join('\n'));

    const server = spawn(programPath ?? 'pgbouncer', ['pgbouncer.ini'], {
        ...daemonUser,
        cwd: directory,
    });
    const serverExit = once(server, 'close');
    await new Promise<void>((resolve, reject) => {
        let log = '';
        server.stderr.on('data', (chunk) => {
            log += chunk;
            if (log.includes('process up')) resolve();
        });
        serverExit.then(() => reject(new Error(`pgbouncer exited at start:\n${log}`)), reject);
    });

    return {
        url: `postgres://${user}@${encodeURIComponent(directory)}:6432/solemap`,
        destroy: async () => {
            server.kill('SIGKILL');
            await serverExit;
            await rm(directory, { recursive: true, force: true });
        },
    };
};
