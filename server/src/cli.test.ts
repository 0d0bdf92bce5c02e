import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createKioskActor, getOutcome } from '../testing';
import { setUpDeployment } from '../testing/deployment';

describe('the built admin command', () => {
    const { createEnvironment, runToExit, startService } = setUpDeployment();
    const runKioskCommand = (environment, ...parameters) =>
        runToExit(['dist/cli.js', 'kiosk', ...parameters], environment);

    it('creates a kiosk, shows when it was seen, revokes it and gives it a new key', async () => {
        const { environment, instance, kiosk } = await startService();
        const runJsonCommand = async (...parameters) =>
            JSON.parse((await runKioskCommand(environment, ...parameters, '--json')).stdout);

        expect((await runKioskCommand(environment, 'list')).stdout).toMatch(
            /Rack 1.*Hall.*active.*never/,
        );
        expect(await getOutcome(kiosk.get('/kiosk/pairing'))).toBe('200');

        await runJsonCommand('revoke', kiosk.id);
        expect(await getOutcome(kiosk.get('/kiosk/pairing'))).toBe('401 unauthorized');
        expect(await runJsonCommand('list')).toEqual([
            {
                id: kiosk.id,
                name: 'Rack 1',
                location: 'Hall',
                isRevoked: true,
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

    it('fails with the cause for an unknown id, a malformed id and a blank name', async () => {
        const environment = await createEnvironment();
        for (const [parameters, message] of [
            [['revoke', randomUUID()], 'No kiosk has the id'],
            [['rotate-key', '17'], 'Must be a UUID'],
            [['create', '--name', ' ', '--location', 'Hall'], '--name'],
        ]) {
            expect(await runKioskCommand(environment, ...parameters)).toEqual({
                exitCode: 1,
                stdout: '',
                stderr: expect.stringContaining(message),
            });
        }
    });
});
