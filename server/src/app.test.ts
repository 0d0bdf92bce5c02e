import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createUpload, getInstant, getOutcome, setUpServer, STORAGE_KINDS } from '../testing';
import { WorkoutModel } from '../testing/workout-model';

const toInstant = (seconds) => (typeof seconds === 'number' ? getInstant(seconds * 1000) : seconds);
const pickRecent = (items, offset) => items.at(-1 - (offset % items.length));

const COMMANDS = {
    scan: async ({ model, users, kiosks }, { userIndex, kioskIndex, mode }) => {
        const { id } = await users[userIndex].scanKiosk(kiosks[kioskIndex], mode ? { mode } : {});
        model.scanKiosk(userIndex, kioskIndex, mode).id = id;
    },
    endOnPhone: async ({ model, users }, { offset }) => {
        const pairing = pickRecent(model.pairings, offset);
        await users[pairing.userIndex].delete(`/pairings/${pairing.id}`);
        model.endPairing(pairing, 'user');
    },
    endOnKiosk: async ({ model, kiosks }, { offset }) => {
        const pairing = pickRecent(model.pairings, offset);
        await kiosks[pairing.kioskIndex].delete(`/kiosk/pairings/${pairing.id}`);
        model.endPairing(pairing, 'kiosk');
    },
    poll: async ({ model, users, snapshots }, { userIndex }) => {
        const { cursor, pairing, sessions } = await users[userIndex].pollWorkout();
        const expected = model.pollWorkout(userIndex);
        expect([pairing?.id, pairing?.endReason]).toEqual([expected?.id, expected?.endReason]);

        const snapshot = { pairing: { ...pairing, lastHeartbeatAt: null }, sessions };
        expect(snapshot, 'one cursor, one snapshot').toEqual((snapshots[cursor] ??= snapshot));
    },
    upload: async ({ model, kiosks, repeats }, { offset, stamp, loadKg }) => {
        const pairing = pickRecent(model.pairings, offset);
        const recordedAt = { start: pairing.startedAt, now: model.now }[stamp];
        const upload = createUpload(pairing.id, { loadKg, recordedAt: toInstant(recordedAt) });
        const sendUpload = () => kiosks[pairing.kioskIndex].post('/kiosk/sets', upload);

        const response = await sendUpload();
        const set = model.uploadSet(pairing, recordedAt, loadKg);
        expect(await getOutcome(response)).toBe(set === 'refused' ? '409 pairing_ended' : '201');
        if (set === 'refused') return;
        if (set !== 'unconfirmed') Object.assign(set, response.body);
        repeats.push(() =>
            expect(sendUpload()).resolves.toMatchObject({ status: 200, body: response.body }),
        );
    },
    repeatUpload: ({ repeats }, { offset }) => pickRecent(repeats, offset)?.(),
    deleteSet: async ({ model, users }, { offset }) => {
        const set = pickRecent(model.sets, offset);
        if (!set) return;
        await users[set.pairing.userIndex].delete(`/sets/${set.setId}`);
        model.deleteSets([set]);
    },
    deleteSession: async ({ model, users }, { offset }) => {
        const set = pickRecent(model.sets, offset);
        if (!set) return;
        await users[set.pairing.userIndex].delete(`/sessions/${set.sessionId}`);
        model.deleteSets(model.getSessionSets(set));
    },
    advanceTime: async ({ model, server, users }, { seconds }) => {
        await server.advanceTime(seconds * 1000, ...users);
        model.advanceTime(seconds);
    },
};

const stepArbitrary = fc.record({
    command: fc.constantFrom(
        ...Object.keys(COMMANDS),
        'scan',
        'scan',
        'advanceTime',
        ...Array(4).fill('upload'),
    ),
    userIndex: fc.nat(1),
    kioskIndex: fc.nat(1),
    mode: fc.constantFrom('squat', 'squat', 'squat', 'pt', null),
    offset: fc.constantFrom(0, 0, 0, 1, 2, 5),
    stamp: fc.constantFrom('none', 'start', 'now'),
    loadKg: fc.nat(500),
    seconds: fc.constantFrom(30, 300, 599, 600, 1799, 1800, 4200, 4201, 7 * 86_400),
});

const expectServerToMatchModel = async ({ model, users, kiosks }) => {
    for (const [kioskIndex, kiosk] of kiosks.entries()) {
        const expected = model.readKioskStatus(kioskIndex);
        expect((await kiosk.get('/kiosk/pairing')).body.pairing?.id).toBe(expected?.id);
    }
    for (const [userIndex, user] of users.entries()) {
        const expected = model.getOpenPairings().find((pairing) => pairing.userIndex === userIndex);
        expect((await user.get('/pairings/active')).body.pairing?.id).toBe(expected?.id);

        const { body } = await user.get(
            `/sessions?from=${toInstant(0)}&to=${toInstant(model.now + 1)}`,
        );
        const expectedSessions = model.listSessions(userIndex);
        expect(body.sessions).toHaveLength(expectedSessions.length);
        for (const { mode, endedAt, sets } of expectedSessions) {
            expect(body.sessions.find(({ id }) => id === sets[0].sessionId)).toMatchObject({
                mode,
                startedAt: toInstant(sets[0].recordedAt),
                endedAt: toInstant(endedAt),
                totalVolumeKg: sets.reduce((total, { loadKg }) => total + 5 * loadKg, 0),
                sets: sets.map(({ setId }, index) => ({ id: setId, index: index + 1 })),
            });
        }
    }
};

describe.each(STORAGE_KINDS)('the server on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it(
        'matches a model through random scans, uploads, deletions and clock steps',
        { timeout: 300_000 },
        async () => {
            const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
            const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
                const server = await startServer();
                const context = {
                    server,
                    model: new WorkoutModel(),
                    users: [server.user, await server.signUp()],
                    kiosks: [server.kiosk, await server.createKiosk()],
                    repeats: [],
                    snapshots: {},
                };
                await COMMANDS.scan(context, { userIndex: 0, kioskIndex: 0, mode: 'squat' });
                for (const step of steps) {
                    await COMMANDS[step.command](context, step);
                    await expectServerToMatchModel(context);
                }
            });
            await fc.assert(property, { seed: 1, numRuns: 20, unbiased: true });
        },
    );
});
