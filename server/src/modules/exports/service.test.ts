import { PassThrough } from 'node:stream';

import { DrizzleQueryError } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { generateSet } from '../../../../dev/sets/generate-set';
import {
    createMeasurement,
    getInstant,
    getOutcome,
    setUpServer,
    STORAGE_KINDS,
} from '../../../testing';
import { DAY_MS, MINUTE_MS } from '../../time';

const ACCEPT_JSON = { accept: 'application/json' };

afterEach(() => vi.restoreAllMocks());

describe.each(STORAGE_KINDS)('exports on %s storage', (kind) => {
    const startServer = setUpServer(kind);
    const downloadExport = async ({ anonymous, user }, format) =>
        anonymous.get(await user.createExportPath(format));

    it("writes JSON that equals the API's reads, across several pages", async () => {
        const server = await startServer();
        const { user, kiosk } = server;
        await kiosk.storeSet((await (await server.signUp()).scanKiosk(kiosk)).id);
        const sets = [];
        for (let sessionCount = 0; sessionCount < 35; sessionCount++) {
            const { id } = await user.scanKiosk(kiosk);
            for (const reps of [1, 2, 3]) {
                const { setId } = await kiosk.storeSet(id, createMeasurement(reps));
                sets.push((await user.get(`/sets/${setId}`)).body);
            }
            await user.delete(`/pairings/${id}`);
        }
        const { sessions } = (
            await user.get(`/sessions?from=${getInstant()}&to=${getInstant(DAY_MS)}`)
        ).body;

        expect((await downloadExport(server, 'json')).body).toEqual({
            user: (await user.get('/me')).body,
            sessions: sessions.toReversed(),
            sets,
            unconfirmedSets: [],
        });
    });

    it('exports an account without sets', async () => {
        const server = await startServer();
        expect((await downloadExport(server, 'json')).body).toMatchObject({
            sessions: [],
            sets: [],
        });
        expect((await downloadExport(server, 'csv')).bytes.toString()).toMatch(
            /^\ufeffrecordedAt,.*,setId\r\n$/,
        );
    });

    it('reads frames only as fast as the client consumes them', async () => {
        const { user, kiosk, storage, services } = await startServer();
        const { id } = await user.scanKiosk(kiosk);
        const measurement = generateSet({ seed: 1, durationMs: 120_000 });
        for (let count = 0; count < 3; count++) await kiosk.storeSet(id, measurement);
        const findFrames = vi.spyOn(storage.repositories.sets, 'findCompressedFrames');
        const token = (await user.createExportPath('json')).split('/').at(-1);

        const { stream } = await services.exports.openExport(token);
        stream.pipe(new PassThrough());
        await vi.waitUntil(() => stream.readableLength >= stream.readableHighWaterMark, 10_000);

        // The start of the first set fills the buffers of both streams.
        expect(findFrames).toHaveBeenCalledTimes(1);
        stream.destroy();
    });

    it.each(['csv', 'json'])('aborts a %s download whose query fails midway', async (format) => {
        const { app, user, kiosk, storage } = await startServer({ logLevel: 'silent' });
        await kiosk.storeSet((await user.scanKiosk(kiosk)).id);
        const readPage = storage.repositories.exports.listSetPage;
        const url =
            (await app.listen({ host: '127.0.0.1', port: 0 })) +
            (await user.createExportPath(format));
        let rejectQuery;
        const query = new Promise((_, reject) => (rejectQuery = reject));
        const listSetPage = vi
            .spyOn(storage.repositories.exports, 'listSetPage')
            .mockImplementationOnce(readPage)
            .mockReturnValue(query);

        const response = await fetch(url, { headers: { 'accept-encoding': 'identity' } });
        await vi.waitFor(() => expect(listSetPage).toHaveBeenCalledTimes(2), 10_000);
        rejectQuery(new Error('read ECONNRESET'));

        await expect(response.text()).rejects.toThrow('terminated');
    });

    it.each(['csv', 'json'])(
        'answers 503 if the first page of a %s export fails',
        async (format) => {
            const { app, user, storage } = await startServer({ logLevel: 'silent' });
            const origin = await app.listen({ host: '127.0.0.1', port: 0 });
            vi.spyOn(storage.repositories.exports, 'listSetPage').mockRejectedValue(
                new DrizzleQueryError('select', [], new Error('read ECONNRESET')),
            );

            const response = await fetch(origin + (await user.createExportPath(format)));

            expect(response.headers.get('content-disposition')).toBeNull();
            expect(response.status).toBe(503);
            expect(await response.text()).toContain('<h1>Not available right now</h1>');
        },
    );

    it('answers 404 after 5 minutes, and once the token family is revoked', async () => {
        const { anonymous, user, clock } = await startServer();
        const firstPath = await user.createExportPath('csv');
        clock.advanceTime(5 * MINUTE_MS - 1);
        expect(await getOutcome(anonymous.get(firstPath))).toBe('200');
        clock.advanceTime(1);
        expect(await getOutcome(anonymous.get(firstPath, ACCEPT_JSON))).toBe('404 not_found');

        const secondPath = await user.createExportPath('csv');
        await user.post('/auth/logout', user.tokens);
        expect(await getOutcome(anonymous.get(secondPath, ACCEPT_JSON))).toBe('404 not_found');
    });

    it.each([
        ['en-US,en;q=0.9', 'en', 'This link no longer works'],
        ['de-AT', 'de', 'Dieser Link gilt nicht mehr'],
        ['es-419', 'es', 'Este enlace ya no funciona'],
        ['ko-KR', 'ko', '더 이상 쓸 수 없는 링크예요'],
    ])('shows a dead link as a page for Accept-Language: %s', async (header, language, title) => {
        const { anonymous } = await startServer();

        const { status, headers, bytes } = await anonymous.get('/exports/unknown', {
            'accept-language': header,
        });

        expect(status).toBe(404);
        expect(headers).toMatchObject({
            'content-type': 'text/html; charset=utf-8',
            'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src/),
            'cache-control': 'no-store',
            'referrer-policy': 'no-referrer',
            'x-robots-tag': 'noindex, nofollow',
        });
        expect(bytes.toString()).toContain(`<!doctype html><html lang="${language}">`);
        expect(bytes.toString()).toContain(`<h1>${title}</h1>`);
    });

    it.each([
        [undefined, { host: 'gym.example:4000' }, 'http://gym.example:4000'],
        [undefined, { host: 'gym.example' }, 'https://gym.example'],
        [
            undefined,
            { host: 'gym.example:8443', 'x-forwarded-proto': 'https' },
            'https://gym.example:8443',
        ],
        [
            undefined,
            { host: 'gym.example:8443', 'x-forwarded-for': '192.0.2.1' },
            'https://gym.example:8443',
        ],
        ['https://example.com/api', { host: 'gym.example:4000' }, 'https://example.com/api'],
    ])(
        'with the public URL %s and headers %j, links to %s',
        async (publicUrl, headers, expected) => {
            const { user } = await startServer({ publicUrl });
            const { body } = await user.post('/me/exports', { format: 'csv' }, { headers });
            expect(body.url.split('/exports/')[0]).toBe(expected);
        },
    );
});
