import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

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
