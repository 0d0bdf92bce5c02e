import { describe, expect, it, vi } from 'vitest';

import { getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { RATE_LIMITS } from '../../rate-limiter';
import { DAY_MS } from '../../time';
import { reconcileRestore } from '../maintenance/reconcile-restore';

const setUpSharing = (kind) => {
    const startServer = setUpServer(kind);
    return async (options = {}) => {
        const server = await startServer(options);
        const { user, kiosk, anonymous } = server;
        const storeSession = async (pairingFields = {}, setFields = {}, targetKiosk = kiosk) => {
            const fields = { mode: 'pt', loadKg: 62.5, ...pairingFields };
            const pairing = await user.scanKiosk(targetKiosk, fields);
            const receipt = await targetKiosk.storeSet(pairing.id, setFields);
            await user.delete(`/pairings/${pairing.id}`);
            return receipt;
        };
        const { sessionId, setId } = await storeSession();
        const path = await user.createSharePath(sessionId);
        const readPage = async (pagePath = path) =>
            (await anonymous.get(pagePath)).bytes.toString().replace(/\s/g, ' ');
        return {
            ...server,
            sessionId,
            setId,
            path,
            linksPath: `/sessions/${sessionId}/share-links`,
            storeSession,
            readPage,
            readText: async (pagePath = path) =>
                (await readPage(pagePath)).replace(/<style>.*<\/style>|<[^>]*>/g, ' '),
            getStatus: async (pagePath = path) => (await anonymous.get(pagePath)).status,
        };
    };
};

describe.each(STORAGE_KINDS)('a share link on %s storage', (kind) => {
    const startSharing = setUpSharing(kind);

    it('shows the current data, beside the last visit of its own user', async () => {
        const server = await startSharing();
        const { user, kiosk, advanceTime, storeSession, readText } = server;
        await advanceTime(DAY_MS, user);
        const otherUser = await server.signUp();
        await kiosk.storeSet((await otherUser.scanKiosk(kiosk)).id);
        await advanceTime(DAY_MS, user);
        const { sessionId, setId } = await storeSession({ loadKg: 65 });
        const path = await user.createSharePath(sessionId);
        expect(await readText(path)).toMatch(
            /More load on the forefoot.*Last time · 62.5 kg.*Mar 4, 2026 · 65 kg.*No clear change since Mar 2, 2026.*325 kg.*does not diagnose/,
        );

        await user.patch('/me', { unit: 'lb' });
        await user.patch(`/sessions/${sessionId}`, { coachNote: 'Heels down' });
        await user.patch(`/sets/${setId}`, { loadKg: 100, tags: ['Belt'] });
        await user.delete(`/sessions/${server.sessionId}`);

        expect(await readText(path)).toMatch(/No visit to compare.*Heels down.*220.5 lb × 5.*Belt/);
    });

    it('shows a set that a 1.0 instance stored after the migration', async () => {
        const { user, storage, sessionId, setId, readText } = await startSharing();
        const { sets } = storage.repositories;
        const { flags, meanShares, leftMeanShares, rightMeanShares, leftShare } = (
            await sets.findSet(user.id, setId)
        ).overview;
        await sets.updateSet(user.id, setId, {
            overview: { flags, meanShares, leftMeanShares, rightMeanShares, leftShare },
            overviewVersion: 1,
        });

        expect(await readText()).toContain('More load on the forefoot');
        expect((await user.get(`/sessions/${sessionId}`)).body.sets).toMatchObject([
            { ascentLeftShare: null, meanSpeedMps: null, repChanges: [] },
        ]);
    });

    it('has a token of 256 bits, which is not stored', async () => {
        const { path, dumpTables } = await startSharing();
        const { shareLinks } = await dumpTables();

        expect(path).toMatch(/^\/shared\/[\w-]{43}$/);
        expect(shareLinks).toHaveLength(1);
        expect(JSON.stringify(shareLinks)).not.toContain(path.slice(-43));
    });

    it('outlasts a logout, expires after 30 days, and is then cleaned up', async () => {
        const { user, clock, services, dumpTables, getStatus } = await startSharing();
        await user.post('/auth/logout', user.tokens);

        clock.advanceTime(30 * DAY_MS - 1);
        await services.maintenance.runCleanup();
        expect(await getStatus()).toBe(200);

        clock.advanceTime(1);
        expect(await getStatus()).toBe(404);
        await services.maintenance.runCleanup();
        expect((await dumpTables()).shareLinks).toEqual([]);
    });

    it("is revoked with its session's other links, from any phone", async () => {
        const server = await startSharing();
        const { user, sessionId, path, linksPath, getStatus } = server;
        const otherSession = await server.storeSession({ mode: 'squat' });
        const paths = [
            path,
            await user.createSharePath(sessionId),
            await user.createSharePath(otherSession.sessionId),
        ];

        expect(await getOutcome((await server.logIn(user)).delete(linksPath))).toBe('204');
        expect(await getOutcome(user.delete(linksPath))).toBe('204');
        paths.push(await user.createSharePath(sessionId));

        expect(await Promise.all(paths.map(getStatus))).toEqual([404, 404, 200, 200]);
        expect(await server.readPage()).toBe(await server.readPage('/shared/unknown'));
        expect(await server.readText()).toContain('This link no longer works');
    });

    it.each([
        ['its session', ({ user, sessionId }) => user.delete(`/sessions/${sessionId}`)],
        ['the last set', ({ user, setId }) => user.delete(`/sets/${setId}`)],
        ['a restore', ({ storage, clock }) => reconcileRestore(storage, [], clock.now())],
        [
            'a deletion request, even a canceled one',
            async ({ user }) => {
                await user.post('/me/deletion');
                const body = { email: user.email, password: user.password, cancelDeletion: true };
                expect(await getOutcome(user.post('/auth/login', body))).toBe('200');
            },
        ],
        [
            'an erasure',
            async ({ user, storage, services }) => {
                const changes = { deletionRequestedAt: new Date(0) };
                await storage.repositories.users.updateUser(user.id, changes);
                await services.maintenance.runCleanup();
            },
        ],
    ])('is deleted with %s', async (_, applyEvent) => {
        const server = await startSharing();

        await applyEvent(server);

        expect(await server.getStatus()).toBe(404);
        expect((await server.dumpTables()).shareLinks).toEqual([]);
    });

    it.each([
        ['session', ({ user, sessionId }) => user.delete(`/sessions/${sessionId}`)],
        ['account', ({ user }) => user.post('/me/deletion')],
    ])('does not survive a concurrent deletion of the %s', async (_, requestDeletion) => {
        const server = await startSharing();
        const createLink = () => server.user.post(server.linksPath);

        const responses = await Promise.all([createLink(), requestDeletion(server), createLink()]);

        expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
        expect((await server.dumpTables()).shareLinks).toEqual([]);
    });
});

describe('the shared page', () => {
    const startSharing = setUpSharing('in-memory');

    it('is not cached, indexed or sent as a referrer, and loads nothing', async () => {
        const { anonymous, path, readPage } = await startSharing();

        expect((await anonymous.get(path)).headers).toMatchObject({
            'cache-control': 'no-store',
            'x-robots-tag': 'noindex, nofollow',
            'referrer-policy': 'no-referrer',
            'content-security-policy': expect.stringContaining("default-src 'none'"),
        });
        expect(await readPage()).not.toMatch(/<script| href=| src=/);
    });

    it('keeps its token out of the log, whatever the outcome', async () => {
        const lines = [];
        const logStream = { write: (line) => lines.push(line) };
        const { anonymous, storage, path, getStatus } = await startSharing({
            logLevel: 'trace',
            logStream,
        });

        await Promise.all(
            ['', '/more', '%zz', 'a'.repeat(200)].map((end) => getStatus(path + end)),
        );
        await anonymous.post(path);
        vi.spyOn(storage.repositories.sessions, 'findSession').mockRejectedValue(new Error('Lost'));
        expect(await getStatus()).toBe(500);

        expect(lines.join()).toContain('/shared/:token');
        expect(lines.join()).not.toContain(path.slice(-43));
    });

    it('shows no e-mail, id, body weight or weighed mass', async () => {
        const { user, storeSession, readPage, readText } = await startSharing();
        await user.patch('/me', { bodyWeightKg: 83 });
        const masses = { systemMassKg: 171, bodyMassKg: 84 };
        const { sessionId, setId } = await storeSession({ mode: 'squat' }, masses);
        const path = await user.createSharePath(sessionId);

        expect((await user.get(`/sets/${setId}`)).body).toMatchObject(masses);
        expect(await readText(path)).toContain('62.5 kg × 5');
        expect(await readText(path)).not.toMatch(/83|84|87|88|171/);
        expect(await readPage(path)).not.toMatch(
            new RegExp([user.email, user.id, sessionId, setId].join('|')),
        );
    });

    it('escapes the note, the names and the tags', async () => {
        const { user, createKiosk, storeSession, readPage } = await startSharing();
        const text = '"><i>{{day}}$t(appName)';
        const { sessionId, setId } = await storeSession({}, {}, await createKiosk(text));
        await user.patch('/me', { displayName: text });
        await user.patch(`/sessions/${sessionId}`, { coachNote: text });
        await user.patch(`/sets/${setId}`, { tags: [text] });

        const page = await readPage(await user.createSharePath(sessionId));

        expect(page.split('&quot;>&lt;i>{{day}}$t(appName)')).toHaveLength(5);
        expect(page).not.toContain('<i>');
    });

    it.each([
        [undefined, {}, /lang="en".*Mar 2, 2026, 10:00 AM UTC.*62.5 kg/],
        [undefined, { 'accept-language': 'ko' }, /lang="ko".*앞꿈치에 더 실렸어요/],
        [{ language: ' DE ', timeZone: 'Europe/Berlin' }, {}, /2. März 2026, 11:00 ·.*62,5 kg/],
        [{ timeZone: 'etc/utc' }, {}, /Mar 2, 2026, 10:00 AM UTC/],
        [{ language: 'es-MX', uses24hourClock: true }, {}, /lang="es".*10:00 UTC.*62.5 kg/],
    ])('follows the body %j and the headers %j', async (body, headers, expected) => {
        const { user, linksPath, readPage } = await startSharing();

        const { url } = (await user.post(linksPath, body, { headers })).body;

        expect(await readPage(new URL(url).pathname)).toMatch(expected);
    });

    it('shows the time at which a set was lifted, in any zone', async () => {
        const { user, storeSession, readText } = await startSharing();
        const { sessionId } = await storeSession({ mode: 'squat', utcOffsetMinutes: -660 });

        const path = await user.createSharePath(sessionId, { timeZone: 'Asia/Seoul' });

        expect(await readText(path)).toContain('Mar 1, 2026, 11:00 PM · Rack 1');
    });

    it.each([
        ['language', 'fr'],
        ['language', 'en_US'],
        ['timeZone', 'Berlin'],
    ])('is refused for the %s %s', async (path, value) => {
        const { user, linksPath } = await startSharing();

        expect(await user.post(linksPath, { [path]: value })).toMatchObject({
            status: 400,
            body: { fields: [{ path }] },
        });
    });

    it('limits the links of a day, and keeps the earlier ones', async () => {
        const publicUrl = 'https://api.example.com';
        const { user, linksPath, getStatus } = await startSharing({ publicUrl });

        for (let count = 1; count < RATE_LIMITS.shareLinksPerUser.points; count++) {
            expect((await user.post(linksPath)).body.url).toContain(`${publicUrl}/shared/`);
        }

        expect(await getOutcome(user.post(linksPath))).toBe('429 rate_limited');
        expect(await getStatus()).toBe(200);
    });
});
