import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { getUrlHost, isLoopbackHost } from './addresses';

interface MetroOptions {
    host: string;
    port: number;
    apiUrl: string;
}

/** Runs Metro for the dev entry until it or this process exits. Rejects if Metro fails. */
export const runMetro = async ({ host, port, apiUrl }: MetroOptions): Promise<void> => {
    const options = [
        '--dev-client',
        '--scheme',
        'solemap',
        '--port',
        String(port),
        isLoopbackHost(host) ? '--localhost' : '--lan',
    ];
    const metro = spawn(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'start', 'dev', ...options],
        {
            cwd: path.join(__dirname, '../..'),
            // On a terminal, Expo's interactive menu would scroll the addresses out of view.
            stdio: ['ignore', 'pipe', 'inherit'],
            env: {
                ...process.env,
                EXPO_PUBLIC_API_URL: apiUrl,
                // Otherwise the CLI calls Expo's API at start, and fails without the Internet.
                EXPO_OFFLINE: '1',
                REACT_NATIVE_PACKAGER_HOSTNAME: getUrlHost(host),
            },
        },
    );
    metro.stdout.pipe(process.stdout);
    process.once('exit', () => metro.kill());

    const [exitCode] = await once(metro, 'exit');
    if (exitCode) throw new Error(`Metro exited with code ${exitCode}`);
};
