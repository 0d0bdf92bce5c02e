import { expect, expectNoAxeViolations, getButton, getMetric, test } from './support';

test.use({ viewport: { width: 320, height: 568 }, startTime: '2027-01-07T23:55:00Z' });

test('shows Scan kiosk on a small phone without scrolling', async ({
    account,
    app,
    network,
    page,
}) => {
    const scanButton = getButton(page, 'Scan kiosk');
    await app.launchSignedIn(account);

    await expect(page.getByText('No workouts yet — scan a kiosk QR to begin.')).toBeVisible();
    await expect(scanButton).toBeInViewport({ ratio: 1 });
    await expectNoAxeViolations(page);

    await network.goOffline();
    await expect(scanButton).toBeDisabled();
    await expect(page.getByText('Available when you are back online.')).toBeVisible();
    await expectNoAxeViolations(page);
});

test('starts Today from zero at midnight', async ({ account, app, clock, page }) => {
    await account.seedSessions([{ sets: [{ recordedAt: '2027-01-07T23:30:00Z', loadKg: 60 }] }]);
    await app.launchSignedIn(account);
    await expect(getMetric(page, 'Volume: 300 kg')).toBeVisible();
    await expect(page.getByText('Not linked')).toBeVisible();

    await clock.advanceTime(360_000);

    await expect(getMetric(page, 'Volume: 0 kg')).toBeVisible();
    await expect(page.getByText('Yesterday')).toBeVisible();
});
