import { captureScreen, expect, test } from '../support';

test('dead export link', async ({ monitor, page, server }) => {
    monitor.allowOrigin(server.url);
    monitor.allowFailures(404);
    await page.goto(`${server.url}/exports/expired`);
    await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
    await captureScreen(page, 'dead-export-link');
});
