import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../testing';

describe('a request that the HTTP parser does not complete', () => {
    const startServer = setUpServer('in-memory');

    it.each([
        ['stalls', (server) => Object.assign(server, { headersTimeout: 1, requestTimeout: 1 })],
        ['is truncated', (_, upload) => upload.socket.end()],
    ])('gets a network error if its body %s', async (_, interruptUpload) => {
        const { app, kiosk } = await startServer();
        app.server.connectionsCheckingInterval = 10;
        const url = await app.listen({ host: '127.0.0.1', port: 0 });
        const upload = request(`${url}/kiosk/sets`, {
            method: 'POST',
            headers: {
                authorization: `Bearer ${kiosk.key}`,
                'content-length': 100,
                expect: '100-continue',
            },
        });
        await once(upload, 'continue');

        interruptUpload(app.server, upload);

        await expect(once(upload, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
    });

    it('answers invalid_request if its headers are too large', async () => {
        const { app } = await startServer();
        const url = await app.listen({ host: '127.0.0.1', port: 0 });

        const response = await fetch(`${url}/health`, { headers: { cookie: 'x'.repeat(20_000) } });

        expect(response.status).toBe(400);
        expect(await response.json()).toEqual({
            code: 'invalid_request',
            message: 'Parse Error: Header overflow',
        });
    });
});
