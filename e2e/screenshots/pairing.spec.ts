import { captureScreen, expect, test } from '../support';

test('scan', async ({ app, account, camera, kiosk, network, page }) => {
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
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Trying again')).toBeVisible();
    await captureScreen(page, 'scan-retrying');
    await expect(page.getByText('Could not link to the kiosk')).toBeVisible();
    await captureScreen(page, 'scan-failed');

    await page.getByRole('button', { name: 'Scan again' }).click();
    await captureScreen(page, 'scan-offline');
});

test('scan without a camera', async ({ app, account, camera, page }) => {
    await camera.denyPermission();
    await app.launchSignedIn(account, '/scan');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScreen(page, 'scan-denied');

    await page.getByRole('button', { name: 'Enter code' }).click();
    await page.getByRole('textbox', { name: 'Code' }).fill('7KQ2M');
    await page.getByRole('button', { name: 'Link kiosk' }).click();
    await captureScreen(page, 'enter-code');
});

test('pair link and choose mode', async ({ app, account, kiosk, page }) => {
    await account.seedSessions([{ sets: [{ recordedAt: '2027-01-05T18:00:00Z', loadKg: 60 }] }]);
    await app.launchSignedIn(account, `/pair/${(await kiosk.createNonce()).nonce}`);
    await expect(page.getByText('Link to this kiosk?')).toBeVisible();
    await captureScreen(page, 'pair-link');

    await page.getByRole('button', { name: 'Link kiosk' }).click();
    await expect(page.getByRole('textbox', { name: 'Load' })).toHaveValue('60');
    await captureScreen(page, 'choose-mode');

    await page.getByRole('radio', { name: 'PT' }).click();
    await page.getByRole('textbox', { name: 'Load' }).fill('1,000');
    await page.getByRole('button', { name: 'Confirm' }).click();
    await captureScreen(page, 'choose-mode-error');

    await kiosk.endPairing();
    await expect(page.getByRole('button', { name: 'Scan again' })).toBeVisible();
    await captureScreen(page, 'choose-mode-unlinked');
});
