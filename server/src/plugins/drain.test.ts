import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { setUpServer } from '../../testing';

describe('closing the app', () => {
    const startServer = setUpServer('in-memory');

    it.each([
        ['authentication', 'tokens', 'findAccessToken'],
        ['its handler', 'users', 'findUser'],
    ])('waits for a request whose client disconnected during %s', async (_, name, method) => {
        const { app, user, storage } = await startServer();
        const url = await app.listen({ host: '127.0.0.1', port: 0 });
        const runQuery = storage.repositories[name][method];
        const query = vi
            .spyOn(storage.repositories[name], method)
            .mockImplementation(async (key) => {
                await once(app.server, 'close');
                await sleep(50);
                return runQuery(key);
            });
        const headers = { authorization: `Bearer ${user.tokens.accessToken}` };
        const request = get(`${url}/me`, { headers }).on('error', () => {});
        await vi.waitFor(() => expect(query).toHaveBeenCalled(), 20_000);
        request.destroy();

        await app.close();

        expect(query).toHaveResolved();
    });

    it('closes a connection that has sent nothing', async () => {
        const { app } = await startServer();
        await app.listen({ host: '127.0.0.1', port: 0 });
        const client = connect(app.server.address().port, '127.0.0.1');
        onTestFinished(() => client.destroy());
        const [socket] = await once(app.server, 'connection');

        await app.close();

        expect(socket.destroyed).toBe(true);
    });
});

describe('an export that is never read', () => {
    const startServer = setUpServer('PostgreSQL');

    const startUnreadExport = async () => {
        const { app, user, kiosk, storage } = await startServer();
        await kiosk.storeSet((await user.scanKiosk(kiosk)).id);
        const { exports } = storage.repositories;
        const [row] = await exports.listSetPage(user.id, undefined, 1);
        // An endless history fills the socket buffers of any system.
        const listSetPage = vi
            .spyOn(exports, 'listSetPage')
            .mockResolvedValue(Array(100).fill(row));
        onTestFinished(() => listSetPage.mockRestore());
        const origin = await app.listen({ host: '127.0.0.1', port: 0 });
        const request = get(origin + (await user.createExportPath('csv'))).on('error', () => {});
        onTestFinished(() => request.destroy());
        const [[socket]] = await Promise.all([
            once(app.server, 'connection'),
            once(request, 'response'),
        ]);
        return { app, socket };
    };

    it('times out', async () => {
        const { socket } = await startUnreadExport();
        expect(socket.timeout).toBe(30_000);

        socket.setTimeout(50);

        await expect.poll(() => socket.destroyed, { timeout: 20_000 }).toBe(true);
    });

    it('is aborted in time for the app to close', async () => {
        const { app, socket } = await startUnreadExport();
        vi.useFakeTimers({ toFake: ['setTimeout'] });
        onTestFinished(() => vi.useRealTimers());
        const closing = app.close();
        while (app.server.listening) await setImmediate();
        vi.advanceTimersByTime(24_999);
        expect(socket.destroyed).toBe(false);

        vi.advanceTimersByTime(1);

        expect(socket.destroyed).toBe(true);
        await closing;
    });
});
