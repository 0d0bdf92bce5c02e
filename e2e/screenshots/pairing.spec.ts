import { captureScreen, expect, getButton, getField, test } from '../support';

test('scan', async ({ account, app, camera, kiosk, network, page }) => {
    await app.launchSignedIn(account, '/scan');
    await expect(page.getByRole('img', { name: 'Camera viewfinder' })).toBeVisible();
    await captureScreen(page, 'scan');

    camera.showQrCode('not a kiosk');
    await expect(page.getByText('Code expired')).toBeVisible();
    await captureScreen(page, 'scan-expired');

    await page.route(`${network.apiUrl}/pairings`, (route) => {
        network.blockApi();
        return route.abort();
    });
    camera.showQrCode((await kiosk.createNonce()).qrPayload);
    await getButton(page, 'Retry').click();
    await expect(page.getByText('Trying again')).toBeVisible();
    await captureScreen(page, 'scan-retrying');
    await expect(page.getByText('Could not link to the kiosk')).toBeVisible();
    await captureScreen(page, 'scan-failed');

    await getButton(page, 'Scan again').click();
    await captureScreen(page, 'scan-offline');
});

test('scan without a camera', async ({ account, app, camera, monitor, page }) => {
    await camera.denyPermission();
    await app.launchSignedIn(account, '/scan');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScreen(page, 'scan-denied');

    await getButton(page, 'Enter code').click();
    await getField(page, 'Code').fill('7KQ2M');
    await getButton(page, 'Link kiosk').click();
    await captureScreen(page, 'enter-code');

    monitor.allowFailures(410);
    await getField(page, 'Code').fill('7KQ2M-7KQ2M');
    await getButton(page, 'Link kiosk').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'enter-code-expired');
});

test('pair link and choose mode', async ({ account, app, kiosk, page }) => {
    await account.seedSessions([{ sets: [{ recordedAt: '2027-01-05T18:00:00Z', loadKg: 60 }] }]);
    await app.launchSignedIn(account, `/pair/${(await kiosk.createNonce()).nonce}`);
    await expect(page.getByText('Link to this kiosk?')).toBeVisible();
    await captureScreen(page, 'pair-link');

    await getButton(page, 'Link kiosk').click();
    await expect(getField(page, 'Load')).toHaveValue('60');
    await captureScreen(page, 'choose-mode');

    await page.getByRole('radio', { name: 'PT' }).click();
    await getField(page, 'Load').fill('1,000');
    await getButton(page, 'Confirm').click();
    await captureScreen(page, 'choose-mode-error');

    await kiosk.endPairing();
    await expect(getButton(page, 'Scan again')).toBeVisible();
    await captureScreen(page, 'choose-mode-unlinked');
});
