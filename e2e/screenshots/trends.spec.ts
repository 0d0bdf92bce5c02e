import { planDemoSessions } from '../../dev/demo/training-plan';
import { captureScreen, expect, getButton, test } from '../support';

test.beforeEach(async ({ account, app, clock, page }) => {
    await account.seedSessions(planDemoSessions(clock.now()));
    await app.launchSignedIn(account, '/reports');
    await page.getByTestId('trend-marker').scrollIntoViewIfNeeded();
});

test('trends', async ({ page }) => {
    await captureScreen(page, 'trends');

    await getButton(page, 'Choose another chart').click();
    await captureScreen(page, 'trends-charts');

    await page.getByRole('radio', { name: 'Toe share by load' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await captureScreen(page, 'trends-by-load');
});

test('trends offline', async ({ network, page }) => {
    await network.goOffline();
    await page.getByRole('radio', { name: '12 mo' }).click();
    await getButton(page, 'Choose another chart').click();
    await page.getByRole('radio', { name: 'Top load over time' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await captureScreen(page, 'trends-offline');
});

test.describe('January', () => {
    test.use({ startTime: '2027-01-07T19:00:00Z' });

    test('trends of one month', async ({ page }) => {
        await page.getByRole('radio', { name: '1 mo', exact: true }).click();
        await page.getByTestId('trend-marker').scrollIntoViewIfNeeded();
        await captureScreen(page, 'trends-january');
    });
});
