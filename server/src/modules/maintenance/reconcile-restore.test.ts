import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getInstant, getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { DAY_MS } from '../../time';
import { reconcileRestore } from './reconcile-restore';

const getDate = (dayOffset) => new Date(getInstant(dayOffset * DAY_MS));

describe.each(STORAGE_KINDS)('a restored database on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it.each([
        [{ deletionCanceled: 1 }, null],
        [{ deletionCanceled: -1 }, getDate(0)],
        [{ deletionRequested: 2, deletionCanceled: 1 }, getDate(2)],
        [{ deletionCanceled: 3, deletionRequested: 2 }, null],
        [{}, getDate(0)],
    ])('replays the events on the days %j over a request on day 0', async (days, expected) => {
        const { user, storage } = await startServer();
        await user.post('/me/deletion');
        const events = Object.entries(days).flatMap(([event, day]) =>
            [user.id, randomUUID()].map((userId) => ({ event, userId, occurredAt: getDate(day) })),
        );

        await reconcileRestore(storage, events, getDate(8));

        expect((await storage.repositories.users.findUser(user.id)).deletionRequestedAt).toEqual(
            expected,
        );
    });

    it.each([
        [8, 15],
        [25, 29],
        [40, 42],
    ])('without a log on day %i, can cancel a deletion until day %i', async (day, expectedDay) => {
        const { user, storage, clock, services } = await startServer();
        await user.post('/me/deletion');

        const { postponedDeletions } = await reconcileRestore(storage, null, getDate(day));

        expect(postponedDeletions).toEqual([{ userId: user.id, erasureAt: getDate(expectedDay) }]);
        clock.advanceTime(expectedDay * DAY_MS - 1);
        await services.maintenance.runCleanup();
        expect(await getOutcome(user.post('/auth/login', user))).toBe('403 deletion_pending');
        clock.advanceTime(1);
        expect(await services.maintenance.runCleanup()).toEqual({ erasedUserCount: 1 });
    });

    it('keeps no token, export link or reset code', async () => {
        const { user, storage, services, dumpTables } = await startServer();
        await user.createExportPath('csv');
        await services.passwords.createResetCode(user.email, '192.0.2.1');

        expect(await reconcileRestore(storage, [], getDate(0))).toMatchObject({
            revokedLoginCount: 1,
        });

        expect(await dumpTables()).toMatchObject({
            tokenPairs: [],
            exportLinks: [],
            resetCodes: [],
        });
    });
});
