// Drives the app and saves what it stored. It needs Jest's React Native environment:
//     npx jest --selectProjects iOS --testMatch '**/write-fixture.ts'
import { writeFileSync } from 'node:fs';

import {
    createTestApp,
    FAULTS,
    fillFields,
    freezeDate,
    FROZEN_TIME,
    pressButton,
    selectOption,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { waitFor } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { accountStorage, frameStorage } from '..';
import { dumpStorage, FIXTURE_DIRECTORY } from './storage-fixture';

test('writes the storage fixture of this version', async () => {
    freezeDate();
    const { account, kiosk, server, services, launch, launchSignedIn } = await createTestApp();
    const gateway = await startFakeGateway(services);
    server.clock.setTime(FROZEN_TIME);
    await account.api.patch('/me', { displayName: '리프터', bodyWeightKg: 80 });
    await kiosk.pairAccount(account, { mode: 'pt', loadKg: 60 });
    const { setId, sessionId } = await kiosk.postSet({
        reps: 2,
        pattern: 'forefoot',
        seed: 1,
        durationMs: 4000,
    });
    await account.api.patch(`/sessions/${sessionId}`, { coachNote: 'Saved note' });
    const waitForKey = (key: string) =>
        waitFor(() => expect(accountStorage.getAllKeys()).toContain(key));

    await launchSignedIn();
    for (const name of ['user', 'workout', 'recentSets', 'month:2026-03', `set:${setId}`]) {
        await waitForKey(`query:${name}`);
    }
    await waitFor(() => expect(frameStorage.getAllKeys()).toContain(setId));

    await launch(`/sets/${setId}`);
    await pressButton('Close the guide');
    await fillFields({ 'Coach note for this session': 'Unsaved draft text' });
    await waitForKey(`query:session:${sessionId}`);

    gateway.injectFault(FAULTS.reset);
    await launch('/settings');
    await selectOption('lb');
    await selectOption('Dark');
    await pressButton(/^Language/);
    await selectOption('English');

    const fixture = { setId, sessionId, instances: dumpStorage() };
    writeFileSync(`${FIXTURE_DIRECTORY}/${version}.json`, `${JSON.stringify(fixture, null, 4)}\n`);
});
