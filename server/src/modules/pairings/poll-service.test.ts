import { afterEach, describe, expect, it, vi } from 'vitest';

import { getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { MINUTE_MS } from '../../time';

afterEach(() => vi.restoreAllMocks());

describe.each(STORAGE_KINDS)('the workout poll on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    const createWorkoutFixture = async () => {
        const server = await startServer();
        const { user, kiosk } = server;
        const { id: pairingId } = await user.scanKiosk(kiosk, { mode: 'pt', loadKg: 60 });
        const receipt = await kiosk.storeSet(pairingId);
        const { cursor } = await user.pollWorkout();
        const sendPoll = (timeoutMs) =>
            user.get(`/pairings/active/sets?since=${cursor}&timeoutMs=${timeoutMs}`);
        return { ...server, ...receipt, otherUser: await server.signUp(), pairingId, sendPoll };
    };

    it('answers an empty snapshot before the first scan', async () => {
        const { user } = await startServer();
        expect(await user.pollWorkout()).toEqual({
            cursor: expect.any(String),
            pairing: null,
            sessions: [],
        });
    });

    it('answers 204 at the timeout without reading a session or writing a heartbeat', async () => {
        const { storage, sendPoll, clock } = await createWorkoutFixture();
        const listSessions = vi.spyOn(storage.repositories.sessions, 'listWorkoutSessions');
        const setHeartbeat = vi.spyOn(storage.repositories.pairings, 'setPhoneHeartbeat');
        clock.advanceTime(29_999);

        expect(await getOutcome(sendPoll(20))).toBe('204');
        expect(listSessions).not.toHaveBeenCalled();
        expect(setHeartbeat).not.toHaveBeenCalled();
    });

    it('keeps the cursor when only the heartbeat changes', async () => {
        const { user, pairingId, sendPoll, clock } = await createWorkoutFixture();
        clock.advanceTime(MINUTE_MS);
        await user.patch(`/pairings/${pairingId}`, { loadKg: 60 });
        expect(await getOutcome(sendPoll(0))).toBe('204');
    });

    it('changes the cursor when the pairing expires', async () => {
        const { sendPoll, clock } = await createWorkoutFixture();
        clock.advanceTime(10 * MINUTE_MS);
        expect((await sendPoll(0)).body.pairing.state).toBe('expired');
    });

    it.each([
        [
            'an upload',
            ({ kiosk, pairingId }) => kiosk.storeSet(pairingId),
            { sessions: [{ setCount: 2 }] },
        ],
        [
            'a new load',
            ({ user, pairingId }) => user.patch(`/pairings/${pairingId}`, { loadKg: 70 }),
            { pairing: { loadKg: 70 } },
        ],
        [
            'a corrected set',
            ({ user, setId }) => user.patch(`/sets/${setId}`, { loadKg: 40 }),
            { sessions: [{ totalVolumeKg: 200 }] },
        ],
        [
            'a coach note',
            ({ user, sessionId }) => user.patch(`/sessions/${sessionId}`, { coachNote: 'a' }),
            { sessions: [{ coachNote: 'a' }] },
        ],
        ['a deleted set', ({ user, setId }) => user.delete(`/sets/${setId}`), { sessions: [] }],
        [
            'a deleted session',
            ({ user, sessionId }) => user.delete(`/sessions/${sessionId}`),
            { sessions: [] },
        ],
        [
            'a takeover',
            ({ otherUser, kiosk }) => otherUser.scanKiosk(kiosk),
            { pairing: { endReason: 'takeover' } },
        ],
        [
            'an end at the kiosk',
            ({ kiosk, pairingId }) => kiosk.delete(`/kiosk/pairings/${pairingId}`),
            { pairing: { endReason: 'kiosk' } },
        ],
    ])('returns from waiting at %s', async (_, applyChange, expected) => {
        const workout = await createWorkoutFixture();
        const findPairing = vi.spyOn(workout.storage.repositories.pairings, 'findLatestPairing');
        const poll = workout.sendPoll(3000);
        await vi.waitFor(() => expect(findPairing).toHaveResolved(), {
            interval: 5,
            timeout: 10_000,
        });

        await applyChange(workout);

        expect((await poll).body).toMatchObject(expected);
    });

    it('sends no snapshot to a token that was revoked while it waited', async () => {
        const { storage, user, sendPoll } = await createWorkoutFixture();
        const { findLatestPairing } = storage.repositories.pairings;
        vi.spyOn(storage.repositories.pairings, 'findLatestPairing').mockImplementationOnce(
            async (userId) => {
                const record = await findLatestPairing(userId);
                await user.post('/auth/logout', { refreshToken: user.tokens.refreshToken });
                return record;
            },
        );

        expect(await getOutcome(sendPoll(3000))).toBe('401 unauthorized');
    });

    it('sees a change that is committed between its read and its wait', async () => {
        const { storage, kiosk, pairingId, sendPoll } = await createWorkoutFixture();
        const { findLatestPairing } = storage.repositories.pairings;
        vi.spyOn(storage.repositories.pairings, 'findLatestPairing').mockImplementationOnce(
            async (userId) => {
                const staleRecord = await findLatestPairing(userId);
                await kiosk.storeSet(pairingId);
                return staleRecord;
            },
        );

        expect((await sendPoll(3000)).body.sessions[0].setCount).toBe(2);
    });

    it('answers 204 without its timer when the server closes', async () => {
        const { app, storage, sendPoll } = await createWorkoutFixture();
        const isSubscribed = new Promise((resolve) =>
            vi.spyOn(storage.changeNotifier, 'subscribeToChanges').mockImplementation(() => {
                vi.spyOn(globalThis, 'setTimeout').mockImplementationOnce(() => undefined);
                resolve(true);
                return () => {};
            }),
        );
        const poll = sendPoll(3000);
        await isSubscribed;

        await app.close();

        expect(await getOutcome(poll)).toBe('204');
    });

    it('refuses a timeoutMs over 3000', async () => {
        const { sendPoll } = await createWorkoutFixture();
        expect((await sendPoll(3001)).body.fields).toMatchObject([{ path: 'timeoutMs' }]);
    });
});
