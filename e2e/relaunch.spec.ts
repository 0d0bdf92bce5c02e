import type { Page } from '@playwright/test';
import { DAY_MS } from '@solemap/server/time';

import { expect, expectScreen, getOfflineBanner, listUserStorageKeys, test } from './support';

const expectSavedHome = async (page: Page) => {
    await expectScreen(page, 'Home');
    await expect(page.getByText('60 kg × 5')).toBeVisible();
};

// Each test relaunches a month after the last use, with an expired access token.
test.beforeEach(async ({ account, app, clock, monitor, page }) => {
    monitor.allowFailures(401);
    await account.seedSessions([{ sets: [{ recordedAt: '2027-01-07T10:00:00Z', loadKg: 60 }] }]);
    await app.launchSignedIn(account);
    await expectSavedHome(page);
    await page.goto('about:blank');
    await clock.setTime(new Date(clock.now().getTime() + 31 * DAY_MS));
});

test('with no network, Home opens on saved data and the banner clears by itself', async ({
    account,
    app,
    network,
    page,
}) => {
    await account.seedSessions([{ sets: [{ recordedAt: '2027-02-06T10:00:00Z', loadKg: 70 }] }]);
    network.blockApi();

    await app.launch();
    await expectSavedHome(page);
    await expect(getOfflineBanner(page)).toBeVisible();

    await network.goOnline();
    await expect(getOfflineBanner(page)).toBeHidden();
    await expect(page.getByText('70 kg × 5')).toBeVisible();
});

test('Home does not wait for the refresh, whose timeout keeps the user signed in', async ({
    app,
    network,
    page,
}) => {
    const refreshUrl = `${network.apiUrl}/auth/refresh`;
    await page.route(refreshUrl, () => {});
    const timeout = page.waitForEvent('requestfailed', {
        predicate: (request) => request.url() === refreshUrl,
        timeout: 0,
    });

    await app.launch();
    await expectSavedHome(page);
    await timeout;

    await page.unroute(refreshUrl);
    await app.launch();
    await expectSavedHome(page);
    expect(await listUserStorageKeys(page)).toContain('solemap.tokens');
});

test('a refresh that meets a server error is tried again, with the user signed in', async ({
    app,
    monitor,
    network,
    page,
}) => {
    monitor.allowFailures(503);
    const refreshUrl = `${network.apiUrl}/auth/refresh`;
    await page.route(
        refreshUrl,
        (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }),
        { times: 1 },
    );
    const refresh = page.waitForResponse(
        (response) => response.url() === refreshUrl && response.status() === 200,
        { timeout: 0 },
    );

    await app.launch();
    await refresh;

    await expectSavedHome(page);
});

test('a refused refresh returns to Sign-in with a notice, and clears the phone', async ({
    account,
    app,
    page,
}) => {
    await account.api.put('/me/password', {
        currentPassword: account.password,
        password: 'another-password',
    });

    await app.launch();

    await expect(page.getByText('You were signed out')).toBeVisible();
    await expect.poll(() => listUserStorageKeys(page)).toEqual([]);
});
