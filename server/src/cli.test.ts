import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '../../dev/fake-clock';
import { createKioskActor, getOutcome } from '../testing';
import { setUpDeployment } from '../testing/deployment';
import { createPostgresStorage } from './db/storage';
import { createKioskService } from './modules/kiosks/service';

describe('the built admin command', () => {
    const { createEnvironment, runToExit, startService } = setUpDeployment();
    const runKioskCommand = (environment, ...parameters) =>
        runToExit(['dist/cli.js', 'kiosk', ...parameters], environment);

    it('creates a kiosk, shows when it was seen, revokes it and gives it a new key', async () => {
        const { environment, instance, kiosk } = await startService();
        const runJsonCommand = async (...parameters) =>
            JSON.parse((await runKioskCommand(environment, ...parameters, '--json')).stdout);

        expect(await getOutcome(kiosk.get('/kiosk/pairing'))).toBe('200');

        await runJsonCommand('revoke', kiosk.id);
        expect(await getOutcome(kiosk.get('/kiosk/pairing'))).toBe('401 unauthorized');
        expect(await runJsonCommand('list')).toEqual([
            {
                id: kiosk.id,
                name: 'Rack 1',
                location: 'Hall',
                isRevoked: true,
                isOnline: expect.any(Boolean),
                health: null,
                createdAt: expect.any(String),
                lastSeenAt: expect.any(String),
            },
        ]);

        const rotatedKiosk = createKioskActor(
            instance.transport,
            await runJsonCommand('rotate-key', kiosk.id),
        );
        expect(await getOutcome(rotatedKiosk.get('/kiosk/pairing'))).toBe('200');
        expect(await getOutcome(kiosk.get('/kiosk/pairing'))).toBe('401 unauthorized');
    });

    it('lists each status and last report, without quotes or control characters', async () => {
        const environment = await createEnvironment();
        const storage = await createPostgresStorage(environment.DATABASE_URL);
        onTestFinished(storage.close);
        const clock = new FakeClock('2026-03-02T10:00:20Z');
        const kiosks = createKioskService({ ...storage, clock });
        const first = await kiosks.createKiosk({ name: `Jo's "랙"`, location: 'A\\B' });
        await kiosks.authenticateKiosk(first.key);
        await kiosks.storeHealth(first.id, {
            version: '1.1.0\x1b',
            queuedSetCount: 12,
            refusedSetCount: 1,
            sensorFaults: ['left toe', 'right heel'],
        });
        clock.advanceTime(1);
        const second = await kiosks.createKiosk({ name: 'Rack 2', location: 'Hall' });
        await kiosks.revokeKiosk(second.id);

        expect((await runKioskCommand(environment, 'list')).stdout.split('\n')).toEqual([
            'ID                                    STATUS   LAST SEEN (UTC)   VERSION  QUEUED  REFUSED  SENSOR FAULTS         NAME (LOCATION)',
            `${first.id}  offline  2026-03-02 10:00  1.1.0    12      1        left toe, right heel  Jo's "랙" (A\\B)`,
            `${second.id}  revoked  never             -        -       -        -                     Rack 2 (Hall)`,
            '',
        ]);
    });

    it('fails with the cause for a bad id, name or location', async () => {
        const environment = await createEnvironment();
        for (const [parameters, message] of [
            [['revoke', randomUUID()], 'No kiosk has the id'],
            [['rotate-key', '17'], 'Must be a UUID'],
            [['create', '--name', ' \u200b', '--location', 'Hall'], '--name'],
            [['create', '--name', 'Rack 1', '--location', '--json'], '--location'],
        ]) {
            expect(await runKioskCommand(environment, ...parameters)).toEqual({
                exitCode: 1,
                stdout: '',
                stderr: expect.stringContaining(message),
            });
        }
    });
});
