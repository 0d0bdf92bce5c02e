import { captureScreen, expect, getButton, test } from '../support';

test('home while it loads', async ({ account, app, network, page }) => {
    await page.route(`${network.apiUrl}/sets?*`, () => {});
    await app.launchSignedIn(account);
    await expect(page.getByRole('progressbar')).toHaveCount(1);
    await captureScreen(page, 'home-loading');
});

test('reports while the server is unavailable', async ({
    account,
    app,
    monitor,
    network,
    page,
}) => {
    monitor.allowFailures(503);
    await page.route(`${network.apiUrl}/**`, (route) =>
        route.fulfill({
            status: 503,
            headers: { 'access-control-allow-origin': '*' },
            json: { code: 'unavailable', message: 'The database is unavailable' },
        }),
    );
    await app.launchSignedIn(account, '/reports');
    await expect(getButton(page, 'Retry').first()).toBeVisible();
    await captureScreen(page, 'reports-error');
});
