import { readdirSync, readFileSync } from 'node:fs';

import { createTestApp, FAULTS, startFakeGateway } from '@solemap/dev/app/testing';
import { screen } from '@testing-library/react-native';

import { FIXTURE_DIRECTORY, freezeDate, restoreStorage } from './testing/storage-fixture';

afterEach(() => jest.useRealTimers());

test.each(readdirSync(FIXTURE_DIRECTORY))('opens the storage in %s offline', async (fileName) => {
    const fixture = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));
    freezeDate();
    const { services, launch } = await createTestApp();
    (await startFakeGateway(services)).injectFault(FAULTS.reset);
    await services.tokenStore.saveTokens({ accessToken: 'access', refreshToken: 'refresh' });
    restoreStorage(fixture.instances);

    await launch('/');
    expect(await screen.findByText('Offline — showing saved data')).toBeOnTheScreen();
    expect(screen.getByText('Linked to Rack 2')).toBeOnTheScreen();
    expect(screen.getByText('132.3 lb × 2')).toBeOnTheScreen();

    await launch('/history');
    expect(await screen.findByRole('button', { name: /PT · 1 set · 264.6/ })).toBeOnTheScreen();

    await launch('/reports');
    expect(await screen.findByLabelText(/^Volume: 264.6/)).toBeOnTheScreen();

    await launch(`/sets/${fixture.setId}`);
    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close the guide' })).toBeNull();

    await launch(`/sessions/${fixture.sessionId}`);
    expect(await screen.findByDisplayValue('Unsaved draft text')).toBeOnTheScreen();

    await launch('/settings');
    expect(await screen.findByText('리프터')).toBeOnTheScreen();
    expect(screen.getByText('176.4 lb')).toBeOnTheScreen();
    expect(screen.getByText('English')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
