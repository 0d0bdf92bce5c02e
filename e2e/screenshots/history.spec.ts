import { planDemoSessions } from '../../dev/demo/training-plan';
import { captureScreen, expect, getButton, test } from '../support';

test('history', async ({ account, app, clock, network, page }) => {
    await account.seedSessions([
        ...planDemoSessions(clock.now()).slice(-5),
        { sets: [{ recordedAt: '2027-01-07T07:10:00Z', loadKg: 0, reps: 12 }] },
        {
            mode: 'deadlift',
            sets: [
                { recordedAt: '2027-01-07T17:40:00Z', loadKg: 100 },
                { recordedAt: '2027-01-07T17:44:00Z', loadKg: 102.5, pattern: 'heel' },
            ],
        },
    ]);
    await app.launchSignedIn(account, '/history');
    const deleteButton = getButton(page, /^Delete session/).first();
    await expect(deleteButton).toBeVisible();
    await captureScreen(page, 'history');

    await deleteButton.click();
    await captureScreen(page, 'history-delete');
    await getButton(page, 'Cancel').click();

    await getButton(page, /^Sunday, January 10/).click();
    await captureScreen(page, 'history-empty-day');

    await network.goOffline();
    await getButton(page, 'Previous month').click();
    await expect(page.getByText('This month is not saved on this phone')).toBeVisible();
    await captureScreen(page, 'history-not-saved');
});

test('history without data', async ({ account, app, monitor, page }) => {
    await app.launchSignedIn(account, '/history');
    await expect(page.getByText('No workouts in this month')).toBeVisible();
    await captureScreen(page, 'history-empty');

    monitor.allowFailures(429);
    await page.route(/\/sessions\?/, (route) =>
        route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Rate limited' } }),
    );
    await getButton(page, 'Previous month').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'history-error');
});
