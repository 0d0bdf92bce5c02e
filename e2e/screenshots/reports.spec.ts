import { planDemoSessions } from '../../dev/demo/training-plan';
import { captureScreen, expect, getButton, test } from '../support';

test('reports', async ({ account, app, clock, page }) => {
    await account.seedSessions(planDemoSessions(clock.now()).slice(-18));
    await app.launchSignedIn(account, '/reports');
    const chart = page.getByRole('img', { name: /^Volume per day/ });
    await expect(chart).toBeVisible();
    await captureScreen(page, 'reports-week');

    await page.getByRole('radio', { name: 'Month', exact: true }).click();
    await getButton(page, 'Previous month').click();
    await expect(chart).toBeVisible();
    await captureScreen(page, 'reports-month');
});

test('reports with long numbers', async ({ account, app, page }) => {
    await account.api.patch('/me', { unit: 'lb' });
    await account.seedSessions(
        ['2026-12-29', '2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'].map((dayKey) => ({
            sets: [
                {
                    recordedAt: `${dayKey}T10:00:00Z`,
                    loadKg: dayKey === '2027-01-07' ? 0 : 280,
                    reps: 20,
                },
            ],
        })),
    );
    await app.launchSignedIn(account, '/reports');
    await expect(page.getByRole('group', { name: /^Volume: .*lb$/ })).toBeVisible();
    await captureScreen(page, 'reports-long-numbers');
});

test('reports without data', async ({ account, app, network, page }) => {
    await network.goOffline();
    await app.launchSignedIn(account, '/reports');
    await expect(page.getByText('This week is not saved on this phone')).toBeVisible();
    await captureScreen(page, 'reports-not-saved');

    await network.goOnline();
    await expect(page.getByRole('img', { name: 'No workouts in this week' })).toBeVisible();
    await captureScreen(page, 'reports-empty');
});
