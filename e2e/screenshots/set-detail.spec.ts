import { planDemoSessions } from '../../dev/demo/training-plan';
import { captureScreen, expect, getButton, test } from '../support';
import { createWeighedSet } from '../support/measured-set';

test.beforeEach(({ app }) => app.writeStorage({ 'device\\hasSeenSetGuide': 'true' }));

test('set detail', async ({ account, clock, openSet, page }) => {
    await account.seedSessions(planDemoSessions(clock.now()).slice(-10, -1));
    await openSet({ pattern: 'forefoot' });
    await expect(page.getByText('Compare with an earlier set')).toBeVisible();
    await captureScreen(page, 'set-detail');

    await page.getByRole('radio', { name: 'Rep 3' }).click();
    await captureScreen(page, 'set-detail-rep');
});

test('set detail, weighed', async ({ account, app, kiosk, page }) => {
    await kiosk.pairAccount(account);
    const { setId } = await kiosk.postSet({ ...createWeighedSet() });
    await account.api.patch(`/sets/${setId}`, {
        tags: ['Heeled', 'Belt', 'Knees out, spread floor'],
        excludedRepIndexes: [3],
        isExcludedFromTrends: true,
    });
    await app.launchSignedIn(account, `/sets/${setId}`);
    await expect(page.getByRole('slider')).toBeVisible();
    await captureScreen(page, 'set-detail-weighed');
});

test('set detail, sensor fault', async ({ account, app, kiosk, page }) => {
    await kiosk.pairAccount(account);
    const { setId } = await kiosk.postSet({ pattern: 'asymmetry', hasSensorFault: true });
    await app.launchSignedIn(account, `/sets/${setId}`);
    await expect(page.getByRole('slider')).toBeVisible();
    await captureScreen(page, 'set-detail-sensor-fault');
});

test('set detail, help', async ({ openSet, page }) => {
    await openSet({ pattern: 'drift' });
    await getButton(page, 'How to read a set').click();
    await captureScreen(page, 'set-detail-guide');

    await getButton(page, 'More numbers').click();
    await captureScreen(page, 'set-detail-numbers');

    await getButton(page, '95% ellipse').click();
    await captureScreen(page, 'set-detail-explanation');
});

test('set detail, coached deadlift', async ({ openSet, page }) => {
    await openSet(
        { exercise: 'deadlift', loadKg: 102.5, pattern: 'heel' },
        { mode: 'pt', coachNote: 'Push the floor away, and keep the bar close.' },
    );
    await expect(page.getByRole('textbox')).toBeVisible();
    await captureScreen(page, 'set-detail-deadlift');
});

for (const [name, set] of Object.entries({
    '200-reps': { loadKg: 0, reps: 200, durationMs: 600_000 },
    'one-foot': { reps: 1, pattern: 'oneFootOff' },
    'empty-platform': { pattern: 'emptyPlatform' },
} as const)) {
    test(`set detail, ${name}`, async ({ openSet, page }) => {
        await openSet(set);
        await expect(page.getByRole('slider')).toBeVisible();
        await captureScreen(page, `set-detail-${name}`);
    });
}

test('set detail, offline', async ({ network, openSet, page }) => {
    await page.route('**/sets/*/frames', () => {});
    await openSet();
    await network.goOffline();
    await expect(page.getByText('Playback is not saved on this phone')).toBeVisible();
    await captureScreen(page, 'set-detail-offline');
});

test('set detail, deleted', async ({ account, app, monitor, openSet, page }) => {
    const { id } = await openSet();
    monitor.allowFailures(404);
    await account.api.delete(`/sets/${id}`);
    await app.launch(`/sets/${id}`);
    await expect(page.getByText('This set was deleted')).toBeVisible();
    await captureScreen(page, 'set-detail-deleted');
});
