// Drives the app and saves what it stored. It needs Jest's React Native environment:
//     npx jest --selectProjects ios --testMatch '**/write-fixture.ts'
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
import { createAccount } from '@solemap/dev/testing/account';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { accountStorage, frameStorage } from '..';
import { dumpStorage, FIXTURE_DIRECTORY } from './storage-fixture';

test('writes the storage fixture of this version', async () => {
    freezeDate();
    const { account, kiosk, server, services, launch, launchSignedIn } = await createTestApp();
    const gateway = await startFakeGateway(services);
    server.clock.setTime(FROZEN_TIME);
    await account.api.patch('/me', { displayName: '리프터', bodyWeightKg: 80 });

    // An offline kiosk stamps a set for another user after this user's scan: an unconfirmed set.
    await kiosk.pairAccount(await createAccount(server, 'other@solemap.test'));
    await kiosk.postSet();
    const { nonce } = await kiosk.createNonce();
    await kiosk.setSwitches({ isNetworkEnabled: false });
    const { data: pairing } = await account.api.post('/pairings', {
        nonce,
        mode: 'pt',
        loadKg: 60,
    });
    await account.api.patch(`/pairings/${pairing.id}`, { tags: ['Belt'] });
    server.clock.advanceTime(30_000);
    await kiosk.postSet({ reps: 3 });
    await kiosk.setSwitches({ isNetworkEnabled: true });
    server.clock.advanceTime(30_000);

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

    await launch('/live');
    await waitForKey('query:unconfirmedSets');
    await launch('/tags');
    await waitForKey('query:tags');

    gateway.injectFault(FAULTS.reset);
    await launch('/settings');
    await selectOption('lb');
    await selectOption('Dark');
    await userEvent.press(screen.getByRole('switch', { name: /^Speak each result/ }));
    await pressButton(/^Rest time/);
    await selectOption('2:30');
    await pressButton(/^Language/);
    await selectOption('English');

    const fixture = { setId, sessionId, instances: dumpStorage() };
    writeFileSync(`${FIXTURE_DIRECTORY}/${version}.json`, `${JSON.stringify(fixture, null, 4)}\n`);
});
