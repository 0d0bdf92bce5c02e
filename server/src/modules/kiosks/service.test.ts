import { describe, expect, it } from 'vitest';

import { FakeClock } from '../../../../dev/fake-clock';
import { setUpServer } from '../../../testing';
import { setUpStorage, STORAGE_KINDS } from '../../../testing/test-storage';
import { createKioskService } from './service';

const NOW = new Date('2026-01-07T10:00:00.000Z');

describe.each(STORAGE_KINDS)('kiosk authentication on %s storage', (kind) => {
    const openStorage = setUpStorage(kind);

    const createKiosks = async () => {
        const { storage } = await openStorage();
        const service = createKioskService({ ...storage, clock: new FakeClock(NOW.toISOString()) });
        const kiosks = await Promise.all(
            ['A', 'B', 'C'].map((name) => service.createKiosk({ name, location: 'Hall' })),
        );
        const getLastSeenByName = async () =>
            Object.fromEntries(
                (await service.listKiosks()).map((row) => [row.name, row.lastSeenAt]),
            );
        const authenticateFirstTwo = () =>
            Promise.all(kiosks.slice(0, 2).map(({ key }) => service.authenticateKiosk(key)));
        return { storage, kiosks, getLastSeenByName, authenticateFirstTwo };
    };

    it('stores lastSeenAt for each kiosk of concurrent requests', async () => {
        const { kiosks, getLastSeenByName, authenticateFirstTwo } = await createKiosks();

        expect(await authenticateFirstTwo()).toEqual([kiosks[0].id, kiosks[1].id]);
        expect(await getLastSeenByName()).toEqual({ A: NOW, B: NOW, C: null });
    });

    if (kind === 'PostgreSQL') {
        it('does not wait for a kiosk that a transaction has locked', async () => {
            const { storage, kiosks, getLastSeenByName, authenticateFirstTwo } =
                await createKiosks();

            await storage.runInTransaction(async (transaction) => {
                await transaction.kiosks.lockKiosk(kiosks[0].id);
                await authenticateFirstTwo();
            });

            expect(await getLastSeenByName()).toEqual({ A: null, B: NOW, C: null });
        });
    }
});

describe.each(STORAGE_KINDS)('kiosk health on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it('lists the latest health report, and whether the kiosk is online', async () => {
        const { kiosk, clock, services } = await startServer();
        const health = {
            version: '1.1.0',
            queuedSetCount: 3,
            refusedSetCount: 1,
            sensorFaults: ['left toe'],
        };
        expect(await services.kiosks.listKiosks()).toMatchObject([
            { health: null, isOnline: false },
        ]);

        await kiosk.put('/kiosk/health', health);
        expect(await services.kiosks.listKiosks()).toMatchObject([{ health, isOnline: true }]);

        clock.advanceTime(30_000);
        expect(await services.kiosks.listKiosks()).toMatchObject([{ health, isOnline: false }]);
    });
});
