import path from 'node:path';

import { LANGUAGES } from '@solemap/core';
import { screenRoutes } from '@solemap/kiosk/screen/screen-routes';
import { requireFound } from '@solemap/server/api-error';
import type { Mail } from '@solemap/server/mailer';
import { build, type OutputFile } from 'esbuild';
import type { FastifyPluginAsync, RouteHandler } from 'fastify';

import type { DevKiosk, DevKioskState } from '../kiosk/dev-kiosk';
import type { Mailbox } from '../mailbox/mailbox';

const CONTENT_TYPES: Record<string, string> = {
    '.html': 'text/html; charset=utf-8',
    '.js': 'text/javascript',
    '.css': 'text/css',
    '.ttf': 'font/ttf',
};

export interface DevState {
    settings: {
        appUrl: string | null;
        kioskName: string;
        recordingNames: string[];
        streamNames: string[];
        isPersistent: boolean;
        demoLogin: { email: string; password: string } | null;
    };
    kiosk: DevKioskState;
    mails: Mail[];
}

interface PageOptions extends Pick<DevState, 'settings'> {
    kiosk: DevKiosk;
    mailbox: Mailbox;
}

/** Serves the page in `directory`, bundled at the first request: most tests never open it. */
const createPageHandler = (directory: string): RouteHandler<{ Params: { fileName?: string } }> => {
    let bundle: Promise<{ outputFiles: OutputFile[] }> | undefined;
    return async (request, reply) => {
        bundle ??= build({
            absWorkingDir: path.join(__dirname, directory),
            entryPoints: ['index.html', 'main.ts*', 'styles.css'],
            loader: { '.html': 'copy', '.ttf': 'file' },
            bundle: true,
            format: 'esm',
            outdir: 'assets',
            write: false,
        });
        const fileName = request.params.fileName || 'index.html';
        const { outputFiles } = await bundle;
        const file = requireFound(
            outputFiles.find((output) => path.basename(output.path) === fileName),
        );
        return reply.type(CONTENT_TYPES[path.extname(fileName)]).send(file.contents);
    };
};

/** Serves the page that shows the app beside the kiosk's screen. */
export const devPageRoutes: FastifyPluginAsync<PageOptions> = async (
    app,
    { settings, kiosk, mailbox },
) => {
    const sendPageFile = createPageHandler('../page');
    app.get('/', sendPageFile);
    app.get('/assets/:fileName', sendPageFile);

    const sendScreenFile = createPageHandler('../../kiosk/src/screen/page');
    for (const language of LANGUAGES) {
        const prefix = `/screen/${language}`;
        app.get(`${prefix}/:fileName`, sendScreenFile);
        app.register(screenRoutes, { prefix, kiosk: kiosk.program, language });
    }

    app.get('/state', (): DevState => ({
        settings,
        kiosk: kiosk.getState(),
        mails: mailbox.mails,
    }));
};
