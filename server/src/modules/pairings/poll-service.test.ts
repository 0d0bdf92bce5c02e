import { afterEach, describe, expect, it, vi } from 'vitest';

import { getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { MINUTE_MS } from '../../time';

afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
});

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
        /** Freezes the timers, so that the poll cannot time out on a slow machine. */
        const sendLongPoll = () => {
            vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
            return sendPoll(3000);
        };
        /** Runs `callback` after the next read of the pairing, before its reader continues. */
        const runAfterNextRead = (callback) => {
            const { pairings } = server.storage.repositories;
            const { findLatestPairing } = pairings;
            vi.spyOn(pairings, 'findLatestPairing').mockImplementationOnce(async (userId) => {
                const record = await findLatestPairing(userId);
                await callback();
                return record;
            });
        };
        const otherUser = await server.signUp();
        return {
            ...server,
            ...receipt,
            otherUser,
            pairingId,
            sendPoll,
            sendLongPoll,
            runAfterNextRead,
        };
    };

    it('answers an empty snapshot before the first scan', async () => {
        const { user } = await startServer();
        expect(await user.pollWorkout()).toEqual({
            cursor: expect.any(String),
            unconfirmedSetCount: 0,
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
        const firstRead = new Promise(workout.runAfterNextRead);
        const poll = workout.sendLongPoll();
        await firstRead;

        await applyChange(workout);

        expect((await poll).body).toMatchObject(expected);
    });

    it('sends no snapshot to a token that was revoked while it waited', async () => {
        const { user, sendLongPoll, runAfterNextRead } = await createWorkoutFixture();
        runAfterNextRead(() => user.post('/auth/logout', user.tokens));

        expect(await getOutcome(sendLongPoll())).toBe('401 unauthorized');
    });

    it('sees a change that is committed between its read and its wait', async () => {
        const { kiosk, pairingId, sendLongPoll, runAfterNextRead } = await createWorkoutFixture();
        runAfterNextRead(() => kiosk.storeSet(pairingId));

        expect((await sendLongPoll()).body.sessions[0].setCount).toBe(2);
    });

    it('answers 204 without its timer when the server closes', async () => {
        const { app, sendLongPoll, runAfterNextRead } = await createWorkoutFixture();
        const firstRead = new Promise(runAfterNextRead);
        const poll = sendLongPoll();
        await firstRead;

        await app.close();

        expect(await getOutcome(poll)).toBe('204');
    });

    it('refuses a timeoutMs over 3000', async () => {
        const { sendPoll } = await createWorkoutFixture();
        expect((await sendPoll(3001)).body.fields).toMatchObject([{ path: 'timeoutMs' }]);
    });
});
