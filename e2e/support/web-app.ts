import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { basename, join } from 'node:path';

import express from 'express';

import { listenOnLoopback } from '../../dev/server/addresses';
import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Exports the dev entry's production web bundle and serves it as a single-page app. */
export const startWebApp = async (
    rootDirectory = ROOT_DIRECTORY,
): Promise<{ url: string; close: () => void }> => {
    const outputDirectory = join(
        ARTIFACTS_DIRECTORY,
        `web-${basename(rootDirectory)}-${process.pid}`,
    );
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
        cwd: join(rootDirectory, 'dev'),
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1' },
    });

    const server = createServer(
        express()
            .use(express.static(outputDirectory))
            .use((_request, response) =>
                response.sendFile('index.html', { root: outputDirectory }),
            ),
    );
    return {
        url: await listenOnLoopback(server),
        close: () => {
            server.close();
            rmSync(outputDirectory, { recursive: true });
        },
    };
};
