import { toSessionSet } from '@solemap/core';
import { describe, expect, it } from 'vitest';

import {
    createMeasurement,
    createUpload,
    getInstant,
    getOutcome,
    setUpServer,
    STORAGE_KINDS,
} from '../../../testing';
import { DAY_MS, MINUTE_MS } from '../../time';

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

    it.each([
        ['2026-03-02T11:01:00+0100', MINUTE_MS],
        ['2026-03-02T11:01:00+01', MINUTE_MS],
        ['2026-03-02T10:01Z', MINUTE_MS],
        ['2026-03-02T10:01:00', 2 * MINUTE_MS],
        ['2026-02-30T10:01:00Z', 2 * MINUTE_MS],
        ['1970-01-01T00:00:00Z', 2 * MINUTE_MS],
        ['2026-03-02T09:59:58Z', 0],
        ['2026-03-02T10:07:00Z', 2 * MINUTE_MS],
        ['yesterday', 2 * MINUTE_MS],
        [null, 2 * MINUTE_MS],
    ])('stores a set with the recordedAt %s', async (recordedAt, expectedOffsetMs) => {
        const { clock, storeAndReadSet } = await startPairing();
        clock.advanceTime(2 * MINUTE_MS);
        const set = await storeAndReadSet({ recordedAt });
        expect(set.recordedAt).toBe(getInstant(expectedOffsetMs));
    });

    it('serves the measured fields alike in the set and in its session', async () => {
        const { user, storeAndReadSet } = await startPairing();
        const repBoundaries = createMeasurement().repBoundaries.map((rep) => ({
            ...rep,
            displacementM: 0.01,
        }));
        const fields = { zoneSource: 'estimated', systemMassKg: 160.3, bodyMassKg: 80.1 };

        const set = await storeAndReadSet({ ...fields, repBoundaries });

        expect(set).toMatchObject({
            ...fields,
            repBoundaries,
            hasSensorFault: false,
            measuredLoadKg: 80.2,
        });
        const [sessionSet] = (await user.pollWorkout()).sessions[0].sets;
        expect(sessionSet).toEqual(toSessionSet(set));
        expect(sessionSet).toMatchObject({ meanSpeedMps: 0.5, ascentLeftShare: 0.5 });
    });

    it('gives a set with a sensor fault no flags, notes or measured load', async () => {
        const { storeAndReadSet } = await startPairing();
        expect(
            await storeAndReadSet({ hasSensorFault: true, systemMassKg: 160, bodyMassKg: 80 }),
        ).toMatchObject({
            hasSensorFault: true,
            volumeKg: 300,
            measuredLoadKg: null,
            analysis: { flags: [], notes: [] },
        });
    });

    it('measures the load against the body weight that the profile had at the time', async () => {
        const { user, clock, storeAndReadSet } = await startPairing();
        const getMeasuredLoad = async (offsetMs, systemMassKg = 160) =>
            (await storeAndReadSet({ systemMassKg, recordedAt: getInstant(offsetMs) }))
                .measuredLoadKg;
        expect(await getMeasuredLoad(0)).toBeNull();
        await user.patch('/me', { bodyWeightKg: 80 });
        clock.advanceTime(MINUTE_MS);
        await user.patch('/me', { bodyWeightKg: 90 });

        expect(await getMeasuredLoad(MINUTE_MS - 1)).toBe(80);
        expect(await getMeasuredLoad(MINUTE_MS)).toBe(70);
        expect(await getMeasuredLoad(MINUTE_MS, 89)).toBe(0);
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
