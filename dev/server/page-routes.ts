import path from 'node:path';

import { requireFound } from '@solemap/server/api-error';
import type { Mail } from '@solemap/server/mailer';
import { build, type OutputFile } from 'esbuild';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';

import type { KioskSimulator, KioskState } from '../kiosk/kiosk-simulator';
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
        isPersistent: boolean;
        demoLogin: { email: string; password: string } | null;
    };
    kiosk: KioskState;
    mails: Mail[];
}

interface PageOptions extends Pick<DevState, 'settings'> {
    kiosk: KioskSimulator;
    mailbox: Mailbox;
}

const bundlePage = async (): Promise<OutputFile[]> => {
    const { outputFiles } = await build({
        absWorkingDir: path.join(__dirname, '../page'),
        entryPoints: ['index.html', 'main.ts', 'styles.css'],
        loader: { '.html': 'copy', '.ttf': 'file' },
        bundle: true,
        format: 'esm',
        outdir: 'assets',
        write: false,
    });
    return outputFiles;
};

/** Serves the page that shows the app beside the kiosk simulator. */
export const devPageRoutes: FastifyPluginAsync<PageOptions> = async (
    app,
    { settings, kiosk, mailbox },
) => {
    // Bundled at the first request: most tests never open the page.
    let bundle: OutputFile[] | undefined;
    const sendAsset = async (reply: FastifyReply, fileName: string): Promise<FastifyReply> => {
        bundle ??= await bundlePage();
        const file = requireFound(bundle.find((output) => path.basename(output.path) === fileName));
        return reply.type(CONTENT_TYPES[path.extname(fileName)]).send(file.contents);
    };

    app.get('/', (_request, reply) => sendAsset(reply, 'index.html'));
    app.get<{ Params: { fileName: string } }>('/assets/:fileName', (request, reply) =>
        sendAsset(reply, request.params.fileName),
    );
    app.get('/state', (): DevState => ({
        settings,
        kiosk: kiosk.getState(),
        mails: mailbox.mails,
    }));
};
