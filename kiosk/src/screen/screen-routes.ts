import { PassThrough } from 'node:stream';

import type { Language, LiveFrame } from '@solemap/core';
import type { FastifyPluginAsync } from 'fastify';

import type { Kiosk } from '../kiosk';
import { getScreenState, type ScreenState } from './screen-state';

/** The state also changes with time alone, and the page takes silence for a stopped kiosk. */
const STATE_INTERVAL_MS = 500;

/** The data of each server-sent event, by its name. */
export interface ScreenEvents {
    state: ScreenState & { language: Language };
    frame: LiveFrame;
}

export const screenRoutes: FastifyPluginAsync<{ kiosk: Kiosk; language: Language }> = async (
    app,
    { kiosk, language },
) => {
    app.get('/events', { exposeHeadRoute: false }, (_request, reply) => {
        const stream = new PassThrough();
        const sendEvent = <Name extends keyof ScreenEvents>(
            name: Name,
            data: ScreenEvents[Name],
        ): void => {
            // Each event replaces the last of its name, so a page that is behind can miss some.
            if (!stream.writableNeedDrain) {
                stream.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
            }
        };
        const sendState = (): void => sendEvent('state', { ...getScreenState(kiosk), language });
        const sendFrame = (frame: LiveFrame): void => sendEvent('frame', frame);

        const timer = setInterval(sendState, STATE_INTERVAL_MS);
        kiosk.on('change', sendState).on('frame', sendFrame);
        stream.on('close', () => {
            clearInterval(timer);
            kiosk.off('change', sendState).off('frame', sendFrame);
        });
        sendState();
        return reply.type('text/event-stream').header('cache-control', 'no-store').send(stream);
    });

    app.delete<{ Params: { id: string } }>('/pairings/:id', async (request, reply) => {
        await kiosk.endPairing(request.params.id);
        return reply.code(204).send();
    });
};
