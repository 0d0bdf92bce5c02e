import { readdirSync, readFileSync } from 'node:fs';

import {
    createTestApp,
    expectOnScreen,
    FAULTS,
    freezeDate,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen } from '@testing-library/react-native';

import { FIXTURE_DIRECTORY, restoreStorage } from './testing/storage-fixture';

afterEach(() => jest.useRealTimers());

test.each(readdirSync(FIXTURE_DIRECTORY))('opens the storage in %s offline', async (fileName) => {
    const fixture = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));
    freezeDate();
    const { services, launch } = await createTestApp();
    (await startFakeGateway(services)).injectFault(FAULTS.reset);
    await services.tokenStore.saveTokens({ accessToken: 'access', refreshToken: 'refresh' });
    restoreStorage(fixture.instances);

    await launch('/');
    await expectOnScreen(() => screen.getByText('Offline — showing saved data'));
    expect(screen.getByText('Linked to Rack 2')).toBeOnTheScreen();
    expect(screen.getByText('132.3 lb × 2')).toBeOnTheScreen();

    await launch('/history');
    await expectOnScreen(() => screen.getByRole('button', { name: /PT · 1 set · 264.6/ }));

    await launch('/reports');
    await expectOnScreen(() => screen.getByLabelText(/^Volume: 264.6/));

    await launch(`/sets/${fixture.setId}`);
    await expectOnScreen(() => screen.getByRole('button', { name: 'Play' }));
    expect(screen.queryByRole('button', { name: 'Close the guide' })).toBeNull();

    await launch(`/sessions/${fixture.sessionId}`);
    await expectOnScreen(() => screen.getByDisplayValue('Unsaved draft text'));

    await launch('/settings');
    await expectOnScreen(() => screen.getByText('리프터'));
    expect(screen.getByText('176.4 lb')).toBeOnTheScreen();
    expect(screen.getByText('English')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    const checked = fixture.instances.device.isResultSpoken ?? false;
    expect(screen.getByRole('switch', { name: /^Speak each result/, checked })).toBeOnTheScreen();
});
