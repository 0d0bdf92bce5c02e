import { setImmediate } from 'node:timers/promises';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { getOutcome, setUpServer } from '../../../testing';
import { getRemainingTimeoutMs } from './idle-polls';

afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
});

/** In-memory storage does no I/O, so this runs a request as far as it gets without a timer. */
const runEventLoop = async () => {
    for (let iteration = 0; iteration < 20; iteration++) await setImmediate();
};

describe('the repeat of a poll that timed out', () => {
    const startServer = setUpServer('in-memory');

    const startHeldPoll = async () => {
        const server = await startServer();
        const { user, kiosk, storage } = server;
        const pairing = await user.scanKiosk(kiosk);
        const { cursor } = await user.pollWorkout();
        const sendPoll = () => user.get(`/pairings/active/sets?since=${cursor}&timeoutMs=3000`);
        vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
        const firstPoll = sendPoll();
        await runEventLoop();
        vi.advanceTimersByTime(3000);
        expect(await getOutcome(firstPoll)).toBe('204');

        const findToken = vi.spyOn(storage.repositories.tokens, 'findAccessToken');
        const poll = sendPoll();
        await runEventLoop();
        expect(findToken).not.toHaveBeenCalled();
        return { ...server, pairingId: pairing.id, poll };
    };

    it('answers a change without waiting for the release', async () => {
        const { kiosk, pairingId, poll } = await startHeldPoll();
        await kiosk.storeSet(pairingId);
        expect((await poll).body.sessions).toMatchObject([{ setCount: 1 }]);
    });

    it('finds a change whose notification was lost', async () => {
        const { storage, pairingId, poll } = await startHeldPoll();
        await storage.repositories.pairings.updateUnendedPairing(pairingId, { loadKg: 75 });
        vi.advanceTimersByTime(1000);
        expect((await poll).body.pairing.loadKg).toBe(75);
    });

    it('is refused if its token was revoked', async () => {
        const { user, poll } = await startHeldPoll();
        await user.post('/auth/logout', { refreshToken: user.tokens.refreshToken });
        expect(await getOutcome(poll)).toBe('401 unauthorized');
    });

    it("delays none of the user's other requests, and ends when the app closes", async () => {
        const { app, user, poll } = await startHeldPoll();
        expect(await getOutcome(user.get('/me'))).toBe('200');
        await app.close();
        expect(await getOutcome(poll)).toBe('204');
    });
});

describe('getRemainingTimeoutMs', () => {
    it.each([
        [3000, 2, 3000],
        [3000, 480, 2500],
        [20, 2, 20],
        [20, 480, 0],
    ])('turns %d ms after %d ms into %d ms', (timeoutMs, elapsedMs, expected) => {
        expect(getRemainingTimeoutMs(timeoutMs, elapsedMs)).toBe(expected);
    });
});
