import { convertToKg } from '@solemap/core';

import { captureScreen, createAccount, expect, getButton, getField, test } from '../support';

const REST_MS = 180_000;

test('live, squat', async ({ account, app, clock, kiosk, page, server }) => {
    await account.seedSessions([
        {
            mode: 'pt',
            coachNote: 'Whole foot down on the way up. Same shoes next week.',
            sets: [20, 60, 80, 97.5].map((loadKg, index) => ({
                recordedAt: `2027-01-04T18:0${index}:00Z`,
                loadKg,
                isWarmup: loadKg < 90,
            })),
        },
    ]);
    const { id } = await kiosk.pairAccount(account, { loadKg: 80 });
    await account.api.patch(`/pairings/${id}`, { isWarmup: true, tags: ['Heeled'] });
    await app.launchSignedIn(account, '/live');
    await expect(page.getByText('Last coach note')).toBeVisible();
    await captureScreen(page, 'live-waiting');

    await kiosk.postSet({ reps: 3 });
    await account.api.patch(`/pairings/${id}`, { loadKg: 100 });
    await clock.advanceTime(REST_MS);
    await kiosk.postSet({ pattern: 'forefoot' });
    await clock.advanceTime(REST_MS);
    await kiosk.postSet({ pattern: 'drift', seed: 1 });
    await expect(page.getByTestId('newest-set')).toContainText('Set 2');
    await clock.advanceTime(78_000);
    // The jump of the clock times out the pending poll.
    await page.waitForResponse(/\/pairings\/active\/sets/);
    await expect(page.getByText('showing saved data')).toBeHidden();
    await captureScreen(page, 'live');

    await kiosk.pairAccount(await createAccount(server, 'friend@solemap.test'));
    await expect(getButton(page, 'Scan again')).toBeVisible();
    await captureScreen(page, 'live-taken-over');
});

test('live, overlays', async ({ account, app, kiosk, page }) => {
    await kiosk.pairAccount(account, { loadKg: 102.5 });
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');

    await getButton(page, 'Load for the next set').click();
    await captureScreen(page, 'live-typed-load');
    await getButton(page, 'Cancel').click();

    await getButton(page, 'Change mode').click();
    await page.getByRole('radio', { name: 'PT' }).click();
    await captureScreen(page, 'live-change-mode');
});

test('live, PT in pounds', async ({ account, app, kiosk, network, page }) => {
    await account.api.patch('/me', { unit: 'lb' });
    const pairing = await kiosk.pairAccount(account, { loadKg: convertToKg(1097.3, 'lb') });
    await kiosk.postSet();
    await account.api.patch(`/pairings/${pairing.id}`, { mode: 'pt', exercise: 'deadlift' });
    await kiosk.postSet({ reps: 6 });
    await kiosk.postSet({ reps: 6, pattern: 'drift' });
    await app.launchSignedIn(account, '/live');
    await expect(page.getByTestId('newest-set')).toContainText('Set 2');
    await captureScreen(page, 'live-pt');

    await page.route(`${network.apiUrl}/pairings/${pairing.id}`, (route) => {
        network.blockApi();
        return route.abort();
    });
    await getButton(page, 'Increase load').click();
    await expect(page.getByText('The load was not changed')).toBeVisible();
    await captureScreen(page, 'live-offline');
});

test('live, pending pairing and offline kiosk', async ({ account, app, clock, kiosk, page }) => {
    await kiosk.pairAccount(account, { mode: undefined });
    await app.launchSignedIn(account, '/live');
    await expect(getButton(page, 'Choose mode')).toBeVisible();
    await captureScreen(page, 'live-pending');

    await kiosk.setSwitches({ isNetworkEnabled: false });
    clock.serverClock.advanceTime(30_000);
    await app.launch('/choose-mode');
    await expect(page.getByRole('status')).toContainText('The kiosk is offline');
    await captureScreen(page, 'choose-mode-kiosk-offline');

    await getButton(page, 'Confirm').click();
    await expect(getButton(page, 'End session')).toBeVisible();
    await captureScreen(page, 'live-kiosk-offline');
});

test('live, focus and measurement notices', async ({ account, app, kiosk, page }) => {
    const focus = { exercise: 'squat', measure: 'speed', startDay: '2027-01-01' };
    await account.api.patch('/me', { focus });
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    await expect(page.getByText('Ready when you are')).toBeVisible();
    await captureScreen(page, 'live-first-workout');

    await kiosk.playLift({ speed: 20 });
    await expect(page.getByTestId('newest-set')).toContainText('m/s');
    await captureScreen(page, 'live-focus');

    await kiosk.postSet({ zoneSource: 'estimated', systemMassKg: 160, bodyMassKg: 80 });
    await expect(page.getByText('Zones are estimated')).toBeVisible();
    await captureScreen(page, 'live-measured-load');

    await kiosk.postSet({ hasSensorFault: true });
    await expect(page.getByTestId('newest-set')).toContainText('A sensor was not working');
    await captureScreen(page, 'live-sensor-fault');
});

test('live, tags', async ({ account, app, kiosk, page }) => {
    const { id } = await kiosk.pairAccount(account);
    const tags = ['Heeled', 'Belt', 'Wide stance', 'Push the floor away hard', 'Paused'];
    await account.api.patch(`/pairings/${id}`, { tags: ['Flat'] });
    await account.api.patch(`/pairings/${id}`, { tags });
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');
    await expect(page.getByTestId('newest-set')).toBeVisible();
    await captureScreen(page, 'live-five-tags');

    await getButton(page, 'Add a tag').click();
    await page.getByRole('checkbox', { name: 'Flat' }).click();
    await captureScreen(page, 'live-tag-dialog');

    await getButton(page, 'Rename or delete tags').click();
    await expect(getButton(page, /^Flat/)).toBeVisible();
    await captureScreen(page, 'tags');

    await getButton(page, /^Flat/).click();
    await getButton(page, 'Rename tag').click();
    await getField(page, 'Name').fill('belt');
    await captureScreen(page, 'tags-merge');
});

test('live, unconfirmed sets', async ({ account, app, clock, kiosk, page }) => {
    await kiosk.pairAccount(account);
    await kiosk.postSet();
    await kiosk.setSwitches({ isNetworkEnabled: false });
    await clock.advanceTime(11 * 60_000);
    for (const reps of [5, 5, 3]) await kiosk.postSet({ reps });
    await kiosk.setSwitches({ isNetworkEnabled: true });
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    await expect(getButton(page, 'Keep all')).toBeVisible();
    await captureScreen(page, 'live-unconfirmed');

    await getButton(page, 'Choose').click();
    await page.getByRole('checkbox', { name: '3 reps' }).click();
    await captureScreen(page, 'live-unconfirmed-choice');
});
