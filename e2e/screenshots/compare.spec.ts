import { planDemoSessions } from '../../dev/demo/training-plan';
import { captureScreen, expect, getButton, test } from '../support';

test('compare', async ({ account, app, page }) => {
    const [{ sets }] = await account.seedSessions([
        {
            sets: [
                { recordedAt: '2027-01-07T17:30:00Z', loadKg: 100, pattern: 'forefoot' },
                { recordedAt: '2027-01-07T17:34:00Z', loadKg: 102.5 },
            ],
        },
    ]);
    await app.launchSignedIn(account, `/sets/${sets[1].id}/compare`);
    await expect(page.getByTestId('cog-later')).toBeVisible();
    await captureScreen(page, 'compare');

    await app.launch(`/sets/${sets[0].id}/compare`);
    await expect(page.getByText('No earlier set to compare with')).toBeVisible();
    await captureScreen(page, 'compare-empty');
});

test('set picker', async ({ account, app, clock, network, page }) => {
    const sessions = await account.seedSessions(planDemoSessions(clock.now()).slice(-3));
    await app.launchSignedIn(account, `/sets/${sessions[2].sets[4].id}/compare`);
    await getButton(page, 'Choose another set').click();
    const deadlift = getButton(page, /· Deadlift/).first();
    await expect(deadlift).toBeVisible();
    await captureScreen(page, 'compare-picker');

    await network.goOffline();
    await deadlift.click();
    await expect(page.getByText('This chart is not saved on this phone')).toBeVisible();
    await captureScreen(page, 'compare-offline');
});
