import { planDemoSessions } from '../../dev/demo/training-plan';
import { captureScreen, expect, getOfflineBanner, test } from '../support';

test('home, new account', async ({ account, app, page }) => {
    await app.launchSignedIn(account);
    await expect(page.getByText('No workouts yet')).toBeVisible();
    await captureScreen(page, 'home-empty');
});

test('home, with history', async ({ account, app, clock, kiosk, network, page }) => {
    await account.seedSessions(planDemoSessions(clock.now()).slice(-3));
    await kiosk.pairAccount(account);
    await kiosk.postSet({ pattern: 'forefoot' });
    await app.launchSignedIn(account);
    await expect(page.getByText('More load on the forefoot')).toBeVisible();
    await captureScreen(page, 'home-linked');

    await kiosk.pairAccount(account, { mode: undefined });
    await expect(page.getByText('Rack 2 is waiting for you')).toBeVisible();
    await captureScreen(page, 'home-pending');

    await kiosk.endPairing();
    await expect(page.getByText('Not linked')).toBeVisible();
    await network.goOffline();
    await expect(getOfflineBanner(page)).toBeVisible();
    await captureScreen(page, 'home-offline');
});

test('home, server unavailable', async ({ account, app, clock, monitor, network, page }) => {
    await account.seedSessions(planDemoSessions(clock.now()).slice(-3));
    await app.launchSignedIn(account);
    await expect(page.getByText('Not linked')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    monitor.allowFailures(503);
    await page.route(`${network.apiUrl}/**`, (route) =>
        route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }),
    );
    await app.launch();
    await expect(page.getByText('Could not refresh')).toBeVisible();
    await captureScreen(page, 'home-unavailable');
});

test('home, nothing saved', async ({ account, app, network, page }) => {
    network.blockApi();
    await app.launchSignedIn(account);
    await expect(page.getByText('Link status unavailable')).toBeVisible();
    await captureScreen(page, 'home-not-saved');
});
