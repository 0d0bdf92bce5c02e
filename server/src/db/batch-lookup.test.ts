import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { setUpServer } from '../../testing';

afterEach(() => vi.restoreAllMocks());

describe('a batch lookup', () => {
    const startServer = setUpServer('PostgreSQL');

    it('answers each of several concurrent keys with its own row, in one query', async () => {
        const { storage, user, kiosk, signUp, createKiosk } = await startServer();
        const otherUser = await signUp();
        await user.scanKiosk(kiosk);
        const pairing = await user.scanKiosk(kiosk);
        const otherPairing = await otherUser.scanKiosk(await createKiosk());
        const query = vi.spyOn(pg.Pool.prototype, 'query');

        const rows = await Promise.all(
            [otherUser.id, randomUUID(), user.id, otherUser.id].map(
                storage.repositories.pairings.findLatestPairing,
            ),
        );

        const expectedIds = [otherPairing.id, undefined, pairing.id, otherPairing.id];
        expect(rows.map((row) => row?.id)).toEqual(expectedIds);
        expect(query).toHaveBeenCalledOnce();
    });

    it('rejects every key of a failed query, and runs the next one', async () => {
        const { storage, user, kiosk } = await startServer();
        const { findLatestPairing } = storage.repositories.pairings;
        const pairing = await user.scanKiosk(kiosk);
        vi.spyOn(pg.Pool.prototype, 'query').mockRejectedValueOnce(new Error('ECONNRESET'));

        const outcomes = await Promise.allSettled([user.id, randomUUID()].map(findLatestPairing));

        expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
        expect((await findLatestPairing(user.id)).id).toBe(pairing.id);
    });
});
