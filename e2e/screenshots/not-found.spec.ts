import { captureScreen, expect, test } from '../support';

test('not found', async ({ account, app, page }) => {
    await app.launchSignedIn(account, '/unknown-route');
    await expect(page.getByText('This link leads nowhere')).toBeVisible();
    await captureScreen(page, 'not-found');
});
