import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { setUpServer, STORAGE_KINDS } from '../../../testing';
import { createApp } from '../../app';
import { DAY_MS, HOUR_MS } from '../../time';

const mailer = { sendMail: async () => {} };

const createRowsInEveryTable = async (user, kiosk) => {
    const { id } = await user.scanKiosk(kiosk);
    await user.patch(`/pairings/${id}`, { tags: ['Belt'] });
    await user.createSharePath((await kiosk.storeSet(id)).sessionId);
    await kiosk.createNonce();
    await user.createExportPath('csv');
    await user.post('/auth/password-resets', { email: user.email });
};

const listUserRows = (tables, { id, email }) =>
    Object.values(tables)
        .flat()
        .filter((row) => [id, email].some((text) => JSON.stringify(row).includes(text)));

describe.each(STORAGE_KINDS)('the cleanup on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it("erases every row of a user 7 days after the request, and no one else's", async () => {
        const { user, kiosk, clock, services, signUp, dumpTables } = await startServer({ mailer });
        const otherUser = await signUp();
        await createRowsInEveryTable(otherUser, kiosk);
        await createRowsInEveryTable(user, kiosk);
        await user.post('/me/deletion');
        clock.advanceTime(7 * DAY_MS - 1);
        expect(await services.maintenance.runCleanup()).toEqual({ erasedUserCount: 0 });
        const otherRows = listUserRows(await dumpTables(), otherUser);

        clock.advanceTime(1);
        expect(await services.maintenance.runCleanup()).toEqual({ erasedUserCount: 1 });

        const tables = await dumpTables();
        expect(listUserRows(tables, user)).toEqual([]);
        expect(listUserRows(tables, otherUser)).toEqual(otherRows);
        for (const tableName of ['setFrames', 'pairingChanges', 'tags', 'shareLinks']) {
            expect(tables[tableName], tableName).toHaveLength(1);
        }
    });

    it('removes nonces, codes, links and tokens only once they have expired', async () => {
        const { user, kiosk, clock, services, dumpTables } = await startServer({ mailer });
        await createRowsInEveryTable(user, kiosk);
        const countRowsAfter = async (durationMs) => {
            clock.advanceTime(durationMs);
            await services.maintenance.runCleanup();
            const { nonces, exportLinks, resetCodes, tokenPairs, tokenFamilies } =
                await dumpTables();
            return [nonces, exportLinks, resetCodes, tokenPairs, tokenFamilies].map(
                (rows) => rows.length,
            );
        };

        expect(await countRowsAfter(0)).toEqual([1, 1, 1, 1, 1]);
        expect(await countRowsAfter(HOUR_MS)).toEqual([0, 0, 0, 1, 1]);
        expect(await countRowsAfter(90 * DAY_MS)).toEqual([0, 0, 0, 0, 0]);
    });

    it('runs when a server starts', async () => {
        const { user, clock, storage, dumpTables } = await startServer();
        await user.post('/me/deletion');
        clock.advanceTime(7 * DAY_MS);

        const restartedApp = await createApp({ ...storage, clock, mailer }).ready();
        await restartedApp.close();

        expect((await dumpTables()).users).toEqual([]);
    });

    it('runs every hour', async () => {
        vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
        onTestFinished(() => vi.useRealTimers());
        const { app, user, clock, dumpTables } = await startServer();
        await user.post('/me/deletion');
        clock.advanceTime(7 * DAY_MS);

        vi.advanceTimersByTime(HOUR_MS);
        await app.close();

        expect((await dumpTables()).users).toEqual([]);
    });
});

describe('the cleanup of rate limit counters', () => {
    const startServer = setUpServer('PostgreSQL');

    it('follows the system clock, which sets their expiry', async () => {
        const { clock, services, dumpTables } = await startServer();
        clock.advanceTime(Date.now() - clock.now().getTime() + DAY_MS);
        await services.maintenance.runCleanup();
        expect((await dumpTables()).rateLimits).toHaveLength(1);

        vi.setSystemTime(Date.now() + HOUR_MS);
        onTestFinished(() => vi.useRealTimers());
        await services.maintenance.runCleanup();
        expect((await dumpTables()).rateLimits).toEqual([]);
    });
});
