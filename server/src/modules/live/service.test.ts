import { once } from 'node:events';
import { request } from 'node:http';

import { decodeLiveFrame, encodeLiveFrame, LIVE_KEEPALIVE_INTERVAL_MS } from '@solemap/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { setUpServer, STORAGE_KINDS } from '../../../testing';
import { createUpload } from '../../../testing/actors';
import { MINUTE_MS } from '../../time';
import { MAX_UNACKNOWLEDGED_FRAME_COUNT } from './frame-sender';

const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };
const ZONES = { toe: 0.2, heel: 0.4, inner: 0.1, outer: 0.1 };

const createFrame = (repCount) =>
    encodeLiveFrame({ activity: 'lifting', repCount, left: ZONES, right: ZONES, cogX: 0, cogY: 0 });

const openSocket = async (url, options = {}) => {
    const socket = new WebSocket(url, options);
    onTestFinished(() => socket.terminate());
    const texts = [];
    const repCounts = [];
    socket.on('message', (data, isBinary) =>
        isBinary ? repCounts.push(decodeLiveFrame(data).repCount) : texts.push(data.toString()),
    );
    const closeCode = new Promise((resolve) => socket.once('close', resolve));
    await once(socket, 'open');
    return { socket, texts, repCounts, closeCode };
};

const waitForRequest = (kiosk, pairingId) =>
    vi.waitFor(() => expect(kiosk.texts.at(-1)).toBe(JSON.stringify({ pairingId })), WAIT_OPTIONS);

const relayFrame = async (kiosk, phone, repCount) => {
    kiosk.socket.send(createFrame(repCount));
    await vi.waitFor(() => expect(phone.repCounts.at(-1)).toBe(repCount), WAIT_OPTIONS);
};

describe.each(STORAGE_KINDS)('the live stream on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    /** Keepalives run only when a test calls them, so a prompt close cannot come from one. */
    const startStream = async (options = {}) => {
        const server = await startServer(options);
        const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
        const pairing = await server.user.scanKiosk(server.kiosk);
        const keepalives = [];
        const { setInterval } = globalThis;
        const spy = vi.spyOn(globalThis, 'setInterval').mockImplementation((callback, delayMs) => {
            if (delayMs !== LIVE_KEEPALIVE_INTERVAL_MS) return setInterval(callback, delayMs);
            keepalives.push(callback);
            return setInterval(callback, 10 * MINUTE_MS);
        });
        onTestFinished(() => spy.mockRestore());

        const connectKiosk = (key = server.kiosk.key) =>
            openSocket(`${url}/kiosk/live`, { headers: { authorization: `Bearer ${key}` } });
        const connectPhone = async ({ tokens }, pairingId = pairing.id) => {
            const phone = await openSocket(`${url}/pairings/${pairingId}/live`);
            phone.socket.send(JSON.stringify({ accessToken: tokens.accessToken }));
            await Promise.race([once(phone.socket, 'message'), phone.closeCode]);
            return phone;
        };
        const kiosk = await connectKiosk();
        const phone = await connectPhone(server.user);
        await waitForRequest(kiosk, pairing.id);
        await relayFrame(kiosk, phone, 0);
        const runKeepalive = () => keepalives.forEach((callback) => callback());
        return { server, url, pairing, kiosk, phone, connectKiosk, connectPhone, runKeepalive };
    };

    it('sends frames to each phone of the user, and stores and logs nothing', async () => {
        const lines = [];
        const { server, kiosk, phone, connectPhone } = await startStream({
            logLevel: 'trace',
            logStream: { write: (line) => lines.push(line) },
        });
        const secondPhone = await connectPhone(await server.logIn(server.user));
        const tables = await server.dumpTables();

        await relayFrame(kiosk, phone, 1);
        await relayFrame(kiosk, secondPhone, 2);

        expect(secondPhone.repCounts).toEqual([1, 2]);
        expect(await server.dumpTables()).toEqual(tables);
        expect(lines.join()).not.toContain(server.user.tokens.accessToken);
        expect(lines.join()).not.toContain(server.kiosk.key);
    });

    it('refuses another user, a wrong token, a wrong key and unreadable credentials', async () => {
        const { server, url, pairing, connectKiosk, connectPhone } = await startStream();
        const unreadable = await openSocket(`${url}/pairings/${pairing.id}/live`);
        unreadable.socket.send('{');

        expect(await (await connectPhone(await server.signUp())).closeCode).toBe(4404);
        const tokens = { accessToken: server.kiosk.key };
        expect(await (await connectPhone({ tokens })).closeCode).toBe(4401);
        expect(await unreadable.closeCode).toBe(4401);
        await expect(connectKiosk(server.user.tokens.accessToken)).rejects.toThrow('401');
    });

    it.each([
        ['a takeover', 4404, async (server) => (await server.signUp()).scanKiosk(server.kiosk)],
        ['an unlink', 4404, ({ kiosk }, { id }) => kiosk.delete(`/kiosk/pairings/${id}`)],
        ['End session', 4404, ({ user }, { id }) => user.delete(`/pairings/${id}`)],
        ['a sign-out', 4401, ({ user }) => user.post('/auth/logout', user.tokens)],
        ['a revoked key', 4404, ({ services, kiosk }) => services.kiosks.revokeKiosk(kiosk.id)],
        [
            'a password change on another phone',
            4401,
            async ({ user, logIn }) =>
                (await logIn(user)).put('/me/password', {
                    currentPassword: user.password,
                    password: 'another password',
                }),
        ],
    ])("closes the phone's socket at %s", async (_, expectedCode, endAccess) => {
        const { server, pairing, phone } = await startStream();

        await endAccess(server, pairing);

        expect(await phone.closeCode).toBe(expectedCode);
    });

    it.each(['rotateKey', 'revokeKiosk'])("closes the kiosk's socket at %s", async (method) => {
        const { server, kiosk } = await startStream();

        await server.services.kiosks[method](server.kiosk.id);

        expect(await kiosk.closeCode).toBe(4401);
    });

    it("never gives the next lifter the previous one's frames", async () => {
        const { server, kiosk, connectPhone } = await startStream();
        const nextUser = await server.signUp();
        const { id } = await nextUser.scanKiosk(server.kiosk);
        kiosk.socket.pause();
        const nextPhone = await connectPhone(nextUser, id);
        await new Promise((resolve) =>
            onTestFinished(
                server.storage.changeNotifier.subscribeToValues(
                    `watch:${server.kiosk.id}`,
                    (pairingId) => pairingId === id && resolve(),
                ),
            ),
        );

        kiosk.socket.send(createFrame(7));
        // Within one batch, the next frame would replace this one and hide a leak.
        await new Promise((resolve) => setTimeout(resolve, 50));
        kiosk.socket.resume();
        await waitForRequest(kiosk, id);
        await relayFrame(kiosk, nextPhone, 1);

        expect(nextPhone.repCounts).toEqual([1]);
    });

    it('sends a phone that falls behind the newest frame instead of a backlog', async () => {
        const { server, kiosk, phone, connectPhone } = await startStream();
        const slowPhone = await connectPhone(server.user);
        slowPhone.socket.pause();

        for (let repCount = 1; repCount <= 40; repCount++) await relayFrame(kiosk, phone, repCount);
        slowPhone.socket.resume();

        await vi.waitFor(
            () => expect(slowPhone.repCounts.slice(MAX_UNACKNOWLEDGED_FRAME_COUNT)).toEqual([40]),
            WAIT_OPTIONS,
        );
    });

    it('asks a kiosk that reconnects for frames, and for none once the phone has left', async () => {
        const { pairing, kiosk, phone, connectKiosk } = await startStream();
        kiosk.socket.terminate();
        const reconnectedKiosk = await connectKiosk();

        await waitForRequest(reconnectedKiosk, pairing.id);
        phone.socket.terminate();
        await waitForRequest(reconnectedKiosk, null);
    });

    it('closes a socket without credentials or with an expired token at the keepalive', async () => {
        const { server, url, pairing, phone, runKeepalive } = await startStream();
        const silentPhone = await openSocket(`${url}/pairings/${pairing.id}/live`);

        server.clock.advanceTime(15 * MINUTE_MS);
        runKeepalive();

        expect(await Promise.all([phone.closeCode, silentPhone.closeCode])).toEqual([4401, 4401]);
    });

    it('drops a peer that answers no ping', async () => {
        const { phone, runKeepalive } = await startStream();

        runKeepalive();
        runKeepalive();

        expect(await phone.closeCode).toBe(1006);
    });

    it('enforces the limits of size, format, rate and socket count', async () => {
        const { server, phone, connectKiosk, connectPhone } = await startStream();
        const getCloseCode = async (messages) => {
            const { socket, closeCode } = await connectKiosk();
            for (const message of messages) socket.send(message);
            return closeCode;
        };

        expect(await getCloseCode([Buffer.alloc(1025)])).toBe(1009);
        expect(await getCloseCode(['twelve bytes'])).toBe(4400);
        expect(await getCloseCode(Array(1001).fill(createFrame(1)))).toBe(1006);
        for (let count = 0; count < 4; count++) await connectPhone(server.user);
        expect(await phone.closeCode).toBe(4429);
    });

    it('stores an upload that offers an upgrade to HTTP/2', async () => {
        const { server, url, pairing } = await startStream();
        const headers = {
            authorization: `Bearer ${server.kiosk.key}`,
            'content-type': 'application/json',
            connection: 'Upgrade',
            upgrade: 'h2c',
        };

        const [response] = await once(
            request(`${url}/kiosk/sets`, { method: 'POST', headers }).end(
                JSON.stringify(createUpload(pairing.id)),
            ),
            'response',
        );

        expect(response.resume().statusCode).toBe(201);
    });
});
