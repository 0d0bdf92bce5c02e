import { FakeLiveStream } from '../../dev/testing/fake-live-stream';
import { captureScreen, expect, getButton, test } from '../support';

for (const locale of ['en', 'de']) {
    test.describe(locale, () => {
        test.use({ locale });

        test('live, during a set', async ({ account, app, kiosk, page, server }) => {
            await kiosk.pairAccount(account, { loadKg: 100 });
            await app.launchSignedIn(account, '/live');
            const stream = new FakeLiveStream(server);
            stream.repeatFrame();
            await expect(page.getByTestId('live-set')).toBeVisible();
            await captureScreen(page, `live-set-${locale}`);

            stream.pauseFrames();
            await expect(page.getByTestId('live-set').getByRole('status')).toBeVisible();
            await captureScreen(page, `live-set-stalled-${locale}`);
        });
    });
}

test('settings, feedback during a workout', async ({ account, app, page }) => {
    await app.launchSignedIn(account, '/settings');
    await page.getByRole('switch', { name: 'Speak each result' }).check();
    await captureScreen(page, 'settings-feedback');

    await getButton(page, 'Rest time').click();
    await expect(page.getByRole('radio', { name: '3:00' })).toBeVisible();
    await captureScreen(page, 'settings-rest-time');
});
