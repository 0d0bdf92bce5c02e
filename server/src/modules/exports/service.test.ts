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

afterEach(() => vi.restoreAllMocks());

describe.each(STORAGE_KINDS)('exports on %s storage', (kind) => {
    const startServer = setUpServer(kind);
    const downloadExport = async ({ anonymous, user }, format) =>
        anonymous.get(await user.createExportPath(format));

    it('writes CSV with a byte order mark, a header and one row per set', async () => {
        const server = await startServer();
        await server.kiosk.storeSet((await server.user.scanKiosk(server.kiosk)).id);

        const { bytes, headers } = await downloadExport(server, 'csv');

        expect(headers['content-type']).toBe('text/csv; charset=utf-8');
        expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
        const [names, cells, end] = bytes
            .toString('utf8', 3)
            .split('\r\n')
            .map((line) => line.split(','));
        expect(end).toEqual(['']);
        expect(Object.fromEntries(names.map((name, index) => [name, cells[index]]))).toMatchObject({
            recordedAt: getInstant(),
            kioskName: 'Rack 1',
            isWarmup: 'false',
            volumeKg: '300',
            leftShare: '0.5',
            flags: 'forefootDominant',
            coachNote: '',
        });
    });

    it.each([
        ['=1+1', "'=1+1"],
        ['-5 kg', "'-5 kg"],
        ['@SUM(A1)', "'@SUM(A1)"],
        ['무릎, "out"', '"무릎, ""out"""'],
        ['slow\n=1+1', `"slow\n'=1+1"`],
        ['a;=1+1;\t+1', `"a;'=1+1;\t'+1"`],
        ['a;"=1+1;', `"a;'""=1+1;"`],
        ['slow; -5 kg\nthen a=b', '"slow; -5 kg\nthen a=b"'],
    ])('writes the note %j as the text cell %j', async (coachNote, expected) => {
        const server = await startServer();
        const { user, kiosk } = server;
        const { sessionId } = await kiosk.storeSet(
            (await user.scanKiosk(kiosk, { mode: 'pt' })).id,
        );
        await user.patch(`/sessions/${sessionId}`, { coachNote });

        expect((await downloadExport(server, 'csv')).bytes.toString()).toContain(
            `,${expected},${sessionId}`,
        );
    });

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
            expect(await response.json()).toMatchObject({ code: 'unavailable' });
        },
    );

    it('answers 404 after 5 minutes, and once the token family is revoked', async () => {
        const { anonymous, user, clock } = await startServer();
        const firstPath = await user.createExportPath('csv');
        clock.advanceTime(5 * MINUTE_MS - 1);
        expect(await getOutcome(anonymous.get(firstPath))).toBe('200');
        clock.advanceTime(1);
        expect(await getOutcome(anonymous.get(firstPath))).toBe('404 not_found');

        const secondPath = await user.createExportPath('csv');
        await user.post('/auth/logout', user.tokens);
        expect(await getOutcome(anonymous.get(secondPath))).toBe('404 not_found');
    });

    it.each([
        [undefined, 'http://gym.example:4000/exports/'],
        ['https://example.com/api', 'https://example.com/api/exports/'],
    ])('with the public URL %s, links to %s', async (publicUrl, expected) => {
        const { user } = await startServer({ publicUrl });
        const { body } = await user.post(
            '/me/exports',
            { format: 'csv' },
            { headers: { host: 'gym.example:4000' } },
        );
        expect(body.url.slice(0, expected.length)).toBe(expected);
    });
});
