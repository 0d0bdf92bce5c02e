import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { createDaemonDirectory, daemonUser } from './daemon-directory';
import { getPostgresProgramPath } from './postgres-programs';
import { runQuery } from './run-query';

const READINESS_POLL_INTERVAL_MS = 50;

export interface PrivateCluster {
    url: string;
    /** Stops the server without a checkpoint, and waits for its crash recovery. */
    crashAndRecover(): Promise<void>;
    destroy(): Promise<void>;
}

/** Starts a PostgreSQL server in a temporary directory, reachable only by a socket in it. */
export const startPrivateCluster = async (): Promise<PrivateCluster> => {
    const directory = await createDaemonDirectory('cluster');
    const url = `postgres://postgres@${encodeURIComponent(directory)}/postgres`;
    const options = { ...daemonUser, cwd: directory, env: { ...process.env, LC_ALL: 'C' } };
    let server: ChildProcess;
    let serverExit: Promise<unknown>;

    const startServer = async (): Promise<void> => {
        const parameters = ['-D', directory, '-k', directory, '-c', 'listen_addresses='];
        server = spawn(getPostgresProgramPath('postgres'), parameters, {
            ...options,
            stdio: ['ignore', 'ignore', 'pipe'],
        });
        serverExit = once(server, 'close');
        let log = '';
        server.stderr?.on('data', (chunk) => (log += chunk));
        while (!(await runQuery(url, 'select 1').catch(() => null))) {
            if (server.exitCode !== null) throw new Error(`postgres exited at start:\n${log}`);
            await sleep(READINESS_POLL_INTERVAL_MS);
        }
    };

    const killServer = async (): Promise<void> => {
        server.kill('SIGQUIT');
        await serverExit;
    };

    await promisify(execFile)(
        getPostgresProgramPath('initdb'),
        ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync', directory],
        options,
    );
    await startServer();

    return {
        url,
        crashAndRecover: async () => {
            await killServer();
            await startServer();
        },
        destroy: async () => {
            await killServer();
            await rm(directory, { recursive: true, force: true });
        },
    };
};
