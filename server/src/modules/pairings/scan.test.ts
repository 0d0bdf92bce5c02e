import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getInstant, getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { MINUTE_MS } from '../../time';

const postScan = (user, nonce) => getOutcome(user.post('/pairings', { nonce }));

describe.each(STORAGE_KINDS)('scanning on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it('opens a pending pairing from a nonce, however it is typed', async () => {
        const { user, kiosk } = await startServer();
        const { nonce, ...rest } = (await kiosk.post('/kiosk/nonces')).body;
        expect(rest).toEqual({
            qrPayload: `solemap://pair/${nonce}`,
            expiresAt: getInstant(MINUTE_MS),
        });
        const typedNonce = [...nonce.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l')].join(
            '- ',
        );

        const { status, body } = await user.post('/pairings', { nonce: typedNonce });

        expect(status).toBe(201);
        expect(body).toEqual({
            id: expect.any(String),
            userId: user.id,
            isWarmup: false,
            tags: [],
            kioskId: kiosk.id,
            kioskName: 'Rack 1',
            mode: null,
            exercise: null,
            loadKg: 0,
            state: 'pending',
            endReason: null,
            startedAt: getInstant(),
            endedAt: null,
            lastHeartbeatAt: getInstant(),
        });
    });

    it('refuses an unknown, used or stale nonce, and ends nothing', async () => {
        const { user, kiosk, clock } = await startServer();
        const usedNonce = await kiosk.createNonce();
        const staleNonce = await kiosk.createNonce();
        clock.advanceTime(MINUTE_MS - 1);
        expect(await postScan(user, usedNonce)).toBe('201');
        expect(await postScan(user, usedNonce)).toBe('410 expired');
        clock.advanceTime(1);

        for (const nonce of [staleNonce, '0000000000', 'not a nonce', '']) {
            expect(await postScan(user, nonce)).toBe('410 expired');
        }
        expect((await user.get('/pairings/active')).body.pairing.state).toBe('pending');
    });

    it('gives a nonce to one of two concurrent scans', async () => {
        const { user, kiosk, signUp } = await startServer();
        const users = [user, await signUp()];
        const nonce = await kiosk.createNonce();
        const outcomes = await Promise.all(users.map((scanner) => postScan(scanner, nonce)));
        expect(outcomes.sort()).toEqual(['201', '410 expired']);
    });

    it('treats a null field of a scan, a change or an upload as missing', async () => {
        const { user, kiosk } = await startServer();
        const nullFields = { mode: null, exercise: null, loadKg: null };
        const expected = { exercise: 'deadlift', loadKg: 80 };

        const pairing = await user.scanKiosk(kiosk, { ...nullFields, requestId: null });
        expect(pairing).toMatchObject({ state: 'pending', loadKg: 0 });

        const path = `/pairings/${pairing.id}`;
        await user.patch(path, { mode: 'pt', ...expected });
        expect((await user.patch(path, nullFields)).body).toMatchObject(expected);

        const { setId } = await kiosk.storeSet(pairing.id, { ...nullFields, recordedAt: null });
        expect((await user.get(`/sets/${setId}`)).body).toMatchObject({
            ...expected,
            recordedAt: getInstant(),
        });
    });

    it('answers a repeated requestId with the same pairing, for that user only', async () => {
        const { user, kiosk, signUp } = await startServer();
        const scan = { nonce: await kiosk.createNonce(), requestId: randomUUID() };

        const [first, second] = await Promise.all([1, 2].map(() => user.post('/pairings', scan)));

        expect([first.status, second.status]).toEqual([201, 201]);
        expect(second.body).toEqual(first.body);
        expect(await getOutcome((await signUp()).post('/pairings', scan))).toBe('410 expired');
    });

    it("ends the scanner's earlier pairing as replaced, and the kiosk's as a takeover", async () => {
        const { user, kiosk, signUp, createKiosk } = await startServer();
        const otherUser = await signUp();
        const otherKiosk = await createKiosk();
        const requestId = randomUUID();
        await user.scanKiosk(otherKiosk, { requestId });
        await otherUser.scanKiosk(kiosk);

        await user.scanKiosk(kiosk);

        expect(await user.scanKiosk(otherKiosk, { requestId })).toMatchObject({
            endReason: 'replaced',
        });
        expect((await otherUser.pollWorkout()).pairing).toMatchObject({
            state: 'ended',
            endReason: 'takeover',
        });
        expect((await otherKiosk.get('/kiosk/pairing')).body.pairing).toBeNull();
    });

    it('lets users swap kiosks concurrently without a deadlock', async () => {
        const { user, kiosk, signUp, createKiosk } = await startServer();
        const users = [user, await signUp()];
        const kiosks = [kiosk, await createKiosk()];

        for (let round = 0; round < 25; round++) {
            kiosks.reverse();
            const pairings = await Promise.all(
                users.map((scanner, index) => scanner.scanKiosk(kiosks[index])),
            );
            for (const [index, { id }] of pairings.entries()) {
                expect((await kiosks[index].get('/kiosk/pairing')).body.pairing.id).toBe(id);
            }
        }
    });

    it('limits refused nonces to 10 per account', async () => {
        const { user, kiosk, signUp } = await startServer();
        for (let count = 0; count < 10; count++) {
            expect(await postScan(user, '0000000000')).toBe('410 expired');
        }
        const nonce = await kiosk.createNonce();
        expect(await postScan(user, nonce)).toBe('429 rate_limited');
        expect(await postScan(await signUp(), nonce)).toBe('201');
    });

    it('applies the limit to concurrent scans, of which only refused ones count', async () => {
        const { user, kiosk } = await startServer();
        await Promise.all(Array.from({ length: 15 }, () => user.scanKiosk(kiosk)));
        const nonces = [...Array(50).fill('0000000000'), await kiosk.createNonce()];

        const outcomes = await Promise.all(nonces.map((nonce) => postScan(user, nonce)));

        expect(outcomes.sort()).toEqual([
            ...Array(10).fill('410 expired'),
            ...Array(41).fill('429 rate_limited'),
        ]);
    });

    it.each([
        ['kiosk', 30 * MINUTE_MS - 1, 1],
        ['kiosk', 30 * MINUTE_MS, 0],
        ['takeover', MINUTE_MS, 1],
        ['replaced', MINUTE_MS, 1],
        ['timeout', 40 * MINUTE_MS - 1, 1],
        ['timeout', 40 * MINUTE_MS, 0],
        ['user', 0, 0],
    ])('after the reason %s and %i ms, continues %i sessions', async (reason, gapMs, expected) => {
        const { user, kiosk, signUp, advanceTime } = await startServer();
        const { id } = await user.scanKiosk(kiosk);
        await kiosk.storeSet(id);
        if (reason === 'kiosk') await kiosk.delete(`/kiosk/pairings/${id}`);
        if (reason === 'user') await user.delete(`/pairings/${id}`);
        if (reason === 'takeover') await (await signUp()).scanKiosk(kiosk);
        await advanceTime(gapMs, user);

        await user.scanKiosk(kiosk);

        expect((await user.pollWorkout()).sessions).toHaveLength(expected);
    });
});

describe('the PostgreSQL schema', () => {
    const startServer = setUpServer('PostgreSQL');

    it('refuses a second open pairing for a user or a kiosk', async () => {
        const { user, kiosk, storage, signUp, createKiosk } = await startServer();
        const { pairings } = storage.repositories;
        const row = await pairings.findKioskPairing(kiosk.id, (await user.scanKiosk(kiosk)).id);
        const insertCopy = (changes) =>
            pairings.insertPairing({ ...row, id: randomUUID(), sequence: undefined, ...changes });

        await expect(insertCopy({ kioskId: (await createKiosk()).id })).rejects.toMatchObject({
            cause: { constraint: 'pairings_open_user_unique' },
        });
        await expect(insertCopy({ userId: (await signUp()).id })).rejects.toMatchObject({
            cause: { constraint: 'pairings_open_kiosk_unique' },
        });
    });
});
