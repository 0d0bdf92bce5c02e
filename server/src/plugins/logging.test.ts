import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';

import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { getResetCode } from '../../../dev/mailbox/mailbox';
import { getInstant, getOutcome, setUpServer } from '../../testing';
import { createRouteRequests } from '../../testing/route-table';

describe('logging', () => {
    const startServer = setUpServer('in-memory');

    const startLoggingServer = async (options) => {
        const lines = [];
        const logStream = { write: (line) => lines.push(JSON.parse(line)) };
        return { ...(await startServer({ logLevel: 'trace', logStream, ...options })), lines };
    };

    it('writes one line per request, with the id that the client receives', async () => {
        const { user, lines } = await startLoggingServer({ logLevel: 'info' });
        lines.length = 0;

        const { headers } = await user.get('/sets?limit=1');
        await user.pollWorkout();

        expect(lines).toMatchObject([
            {
                reqId: headers['x-request-id'],
                req: { method: 'GET', route: '/sets' },
                statusCode: 200,
            },
        ]);
    });

    it('holds no secret, e-mail or note after a request to every route', async () => {
        const sendMail = vi.fn(async ({ to }) => {
            throw new Error(`550 <${to}> was rejected`);
        });
        const server = await startLoggingServer({ mailer: { sendMail } });
        const { user, kiosk, lines } = server;
        const exportPath = await user.createExportPath('json');
        await user.get(exportPath);
        await user.get(`${exportPath}/unknown`);
        await user.get(`${exportPath}%zz`);
        await user.post('/auth/login', Buffer.from(`{"password":"${user.password}`));
        const requests = await createRouteRequests(server);
        for (const { request, isKioskRoute } of requests.reverse()) {
            await (isKioskRoute ? kiosk : user).send(request);
        }

        const log = JSON.stringify(lines);
        expect(log).toContain('Reset mail delivery failed');
        for (const text of [
            user.email,
            user.password,
            ...Object.values(user.tokens),
            kiosk.key,
            exportPath,
            getResetCode(sendMail.mock.calls[0][0]),
            'Knees out',
        ]) {
            expect(log).not.toContain(text);
        }
    });

    it('warns of a refused upload with its reason and its well-formed ids', async () => {
        const { user, kiosk, lines } = await startLoggingServer({ logLevel: 'warn' });
        const { id: pairingId } = await user.scanKiosk(kiosk);
        const uploadId = randomUUID();

        await kiosk.storeSet(pairingId);
        await kiosk.postSet(pairingId, { uploadId, frameRateHz: 60 });
        await kiosk.postSet('free text', { uploadId });
        await kiosk.post('/kiosk/sets', Buffer.from('null'));

        const refusal = {
            level: 40,
            msg: 'Upload refused',
            code: 'invalid_request',
            kioskId: kiosk.id,
        };
        expect(lines).toMatchObject([
            { ...refusal, reason: 'frameRateHz: Must be 50', uploadId, pairingId },
            { ...refusal, uploadId },
            refusal,
        ]);
        expect(JSON.stringify(lines)).not.toContain('free text');
    });

    it('logs deletion requests and cancellations by user id at any level', async () => {
        const { user, clock, lines } = await startLoggingServer({ logLevel: 'silent' });

        await user.post('/me/deletion');
        clock.advanceTime(1000);
        for (const cancelDeletion of [false, true, true]) {
            await user.post('/auth/login', { ...user, cancelDeletion });
        }

        expect(lines).toMatchObject([
            { event: 'deletionRequested', userId: user.id, occurredAt: getInstant() },
            { event: 'deletionCanceled', userId: user.id, occurredAt: getInstant(1000) },
        ]);
    });

    it('logs the cause of a failed query without its parameters', async () => {
        const { user, storage, lines } = await startLoggingServer();
        vi.spyOn(storage.repositories.users, 'findUser').mockRejectedValue(
            new DrizzleQueryError('select $1', [user.email], new Error('read ECONNRESET')),
        );

        expect(await getOutcome(user.get('/me'))).toBe('503 unavailable');
        expect(JSON.stringify(lines)).toContain('read ECONNRESET');
        expect(JSON.stringify(lines)).not.toContain(user.email);
    });

    /** Starts a server on which `readSecondPage` answers the second query of an export. */
    const startExportServer = async (format, readSecondPage) => {
        const server = await startLoggingServer({ logLevel: 'error' });
        const { app, user, kiosk, storage } = server;
        await kiosk.storeSet((await user.scanKiosk(kiosk)).id);
        const { listSetPage } = storage.repositories.exports;
        vi.spyOn(storage.repositories.exports, 'listSetPage')
            .mockImplementationOnce(listSetPage)
            .mockImplementationOnce(readSecondPage);
        const origin = await app.listen({ host: '127.0.0.1', port: 0 });
        return { ...server, url: origin + (await user.createExportPath(format)) };
    };

    describe.each(['identity', 'gzip'])('of a download with the encoding %s', (encoding) => {
        const headers = { 'accept-encoding': encoding };

        it('has the cause of a failure midway, without the query parameters', async () => {
            const { url, user, lines } = await startExportServer('csv', async (userId) => {
                await response;
                throw new DrizzleQueryError('select $1', [userId], new Error('read ECONNRESET'));
            });

            const response = fetch(url, { headers });
            await expect((await response).text()).rejects.toThrow('terminated');

            expect(lines.find(({ msg }) => msg === 'Download failed').err.message).toBe(
                'read ECONNRESET',
            );
            expect(JSON.stringify(lines)).not.toContain(user.id);
        });

        it('has no error if the client cancels', async () => {
            const { url, app, lines } = await startExportServer('json', () => {
                download.destroy();
                return disconnection.then(() => []);
            });
            const download = get(url, { headers }).on('error', () => {});
            const disconnection = once(app.server, 'connection').then(
                ([socket]) => new Promise((resolve) => socket.on('close', resolve)),
            );

            await disconnection;
            await app.close();

            expect(lines).toEqual([]);
        });
    });
});
