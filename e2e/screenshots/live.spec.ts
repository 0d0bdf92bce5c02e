import { convertToKg } from '@solemap/core';

import { captureScreen, createAccount, expect, getButton, test } from '../support';

const REST_MS = 180_000;

test('live, squat', async ({ account, app, clock, kiosk, page, server }) => {
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    await expect(page.getByText('Ready when you are')).toBeVisible();
    await captureScreen(page, 'live-waiting');

    await kiosk.postSet({ loadKg: 40, reps: 8 });
    await clock.advanceTime(REST_MS);
    await kiosk.postSet();
    await clock.advanceTime(REST_MS);
    await kiosk.postSet({ pattern: 'forefoot' });
    await expect(page.getByTestId('newest-set')).toContainText('Set 3');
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
