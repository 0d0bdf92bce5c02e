import { describe, expect, it } from 'vitest';

import { createUpload, getInstant, getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';

const REFUSED = '409 pairing_ended';

describe.each(STORAGE_KINDS)('uploads on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    const startPairing = async () => {
        const server = await startServer();
        const { user, kiosk } = server;
        const { id } = await user.scanKiosk(kiosk);
        const storeAndReadSet = async (fields) =>
            (await user.get(`/sets/${(await kiosk.storeSet(id, fields)).setId}`)).body;
        const postSetAt = (offsetMs) =>
            getOutcome(kiosk.postSet(id, { recordedAt: getInstant(offsetMs) }));
        return { ...server, id, storeAndReadSet, postSetAt };
    };

    it("stores a set with its analysis and the pairing's values", async () => {
        const { user, storeAndReadSet } = await startPairing();
        expect(await storeAndReadSet()).toMatchObject({
            userId: user.id,
            index: 1,
            exercise: 'squat',
            loadKg: 60,
            reps: 5,
            volumeKg: 300,
            isWarmup: false,
            analysis: { meanShares: { toe: expect.closeTo(0.6) }, flags: ['forefootDominant'] },
        });
    });

    it("prefers the kiosk's stamps, and keeps one session per mode", async () => {
        const { user, storeAndReadSet } = await startPairing();
        expect(await storeAndReadSet({ loadKg: 0, exercise: 'deadlift' })).toMatchObject({
            loadKg: 0,
            exercise: 'squat',
        });
        expect(await storeAndReadSet({ mode: 'pt', exercise: 'deadlift' })).toMatchObject({
            exercise: 'deadlift',
        });
        expect(await storeAndReadSet({ mode: 'pt' })).toMatchObject({
            exercise: 'squat',
            index: 2,
        });

        expect((await user.pollWorkout()).sessions).toMatchObject([
            { mode: 'pt', setCount: 2 },
            { mode: 'squat', setCount: 1 },
        ]);
    });

    it('stores one set for concurrent repeats, and answers each with its ids', async () => {
        const { kiosk, id, dumpTables } = await startPairing();
        const upload = createUpload(id);

        const responses = await Promise.all(
            Array.from({ length: 8 }, () => kiosk.post('/kiosk/sets', upload)),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([...Array(7).fill(200), 201]);
        for (const { body } of responses) expect(body).toEqual(responses[0].body);
        expect((await dumpTables()).sets).toHaveLength(1);
    });

    it('answers a repeat with the original ids long after the set was deleted', async () => {
        const { user, kiosk, id, clock, dumpTables } = await startPairing();
        const upload = createUpload(id);
        const { body } = await kiosk.post('/kiosk/sets', upload);
        await user.delete(`/sets/${body.setId}`);
        clock.advanceTime(30 * DAY_MS);

        const uploadId = upload.uploadId.toUpperCase();
        expect(await kiosk.post('/kiosk/sets', { ...upload, uploadId })).toMatchObject({
            status: 200,
            body,
        });
        expect((await dumpTables()).sets).toEqual([]);
    });

    it('scopes an uploadId to its kiosk', async () => {
        const { kiosk, id, signUp, createKiosk } = await startPairing();
        const { uploadId } = createUpload(id);
        await kiosk.storeSet(id, { uploadId });
        const otherKiosk = await createKiosk();
        const otherPairing = await (await signUp()).scanKiosk(otherKiosk);

        expect(await getOutcome(otherKiosk.postSet(otherPairing.id, { uploadId }))).toBe('201');
    });

    it('replaces an impossible recordedAt with now, or with the end of a closed pairing', async () => {
        const { user, id, clock, storeAndReadSet } = await startPairing();
        const getStoredTime = async (recordedAt) =>
            (await storeAndReadSet({ recordedAt })).recordedAt;
        clock.advanceTime(MINUTE_MS);

        expect(await getStoredTime('2026-03-02T19:00:30+09:00')).toBe(getInstant(30_000));
        expect(await getStoredTime(getInstant(-1))).toBe(getInstant(MINUTE_MS));
        expect(await getStoredTime(getInstant(MINUTE_MS + 1))).toBe(getInstant(MINUTE_MS));
        await user.delete(`/pairings/${id}`);
        clock.advanceTime(MINUTE_MS);
        expect(await getStoredTime(undefined)).toBe(getInstant(MINUTE_MS));
    });

    it.each([
        ['2026-03-02T11:01:00+0100', MINUTE_MS],
        ['2026-03-02T11:01:00+01', MINUTE_MS],
        ['2026-03-02T10:01Z', MINUTE_MS],
        ['2026-03-02T10:01:00', 2 * MINUTE_MS],
        ['2026-02-30T10:01:00Z', 2 * MINUTE_MS],
        ['yesterday', 2 * MINUTE_MS],
        [null, 2 * MINUTE_MS],
    ])('stores a set with the recordedAt %s', async (recordedAt, expectedOffsetMs) => {
        const { clock, storeAndReadSet } = await startPairing();
        clock.advanceTime(2 * MINUTE_MS);
        const set = await storeAndReadSet({ recordedAt });
        expect(set.recordedAt).toBe(getInstant(expectedOffsetMs));
    });

    it('gives a delayed upload to the person who lifted, not the next one', async () => {
        const { user, kiosk, clock, signUp, postSetAt } = await startPairing();
        const nextUser = await signUp();
        await nextUser.scanKiosk(kiosk);
        clock.advanceTime(MINUTE_MS);

        expect(await postSetAt(5000)).toBe('201');
        expect(await postSetAt(5001)).toBe(REFUSED);
        expect((await user.get('/sets')).body.sets).toHaveLength(1);
        expect((await nextUser.get('/sets')).body.sets).toEqual([]);
    });

    it('accepts sets from the 60 minutes after an expiry, for 7 days', async () => {
        const { clock, postSetAt } = await startPairing();
        clock.advanceTime(10 * MINUTE_MS + 7 * DAY_MS);
        expect(await postSetAt(10 * MINUTE_MS + HOUR_MS)).toBe('201');
        expect(await postSetAt(10 * MINUTE_MS + HOUR_MS + 1)).toBe(REFUSED);
        clock.advanceTime(1);
        expect(await postSetAt(0)).toBe(REFUSED);
    });

    it("refuses a set for an expired pairing once the kiosk's next pairing has started", async () => {
        const { kiosk, clock, signUp, postSetAt } = await startPairing();
        clock.advanceTime(20 * MINUTE_MS);
        await (await signUp()).scanKiosk(kiosk, {});
        clock.advanceTime(MINUTE_MS);

        expect(await postSetAt(20 * MINUTE_MS + 5000)).toBe('201');
        expect(await postSetAt(20 * MINUTE_MS + 5001)).toBe(REFUSED);
    });

    it('refuses a set for a pairing that was never active', async () => {
        const { user, kiosk } = await startServer();
        const { id } = await user.scanKiosk(kiosk, {});
        expect(await getOutcome(kiosk.postSet(id, { mode: 'squat' }))).toBe(REFUSED);
    });

    it("keeps an upload that races with the deletion of its session's last set", async () => {
        const { user, kiosk, id } = await startPairing();
        let receipt = await kiosk.storeSet(id);
        for (let round = 0; round < 25; round++) {
            [receipt] = await Promise.all([
                kiosk.storeSet(id),
                user.delete(`/sets/${receipt.setId}`),
            ]);
            expect((await user.pollWorkout()).sessions).toMatchObject([
                { id: receipt.sessionId, sets: [{ id: receipt.setId }] },
            ]);
        }
    });
});
