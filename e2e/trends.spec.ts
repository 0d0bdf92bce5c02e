import { expect, getButton, test } from './support';

test.beforeEach(async ({ account, app }) => {
    await account.seedSessions(
        ['2026-11-02', '2026-11-23', '2026-12-14', '2027-01-04'].map((day) => ({
            sets: [
                { recordedAt: `${day}T10:00:00Z`, loadKg: 20, isWarmup: true },
                { recordedAt: `${day}T10:04:00Z`, loadKg: 60 },
                { recordedAt: `${day}T10:08:00Z`, loadKg: 80, pattern: 'forefoot' },
            ],
        })),
    );
    await app.launchSignedIn(account, '/reports');
});

test('selects the point nearest to a tap, and opens its set on a second tap', async ({ page }) => {
    const trends = page.getByRole('region', { name: 'Trends' });
    // The sections above the plot move it as they load.
    await expect(page.getByText('vs 0 kg')).toBeVisible();
    await expect(
        page.getByRole('region', { name: 'Last 5 analyses' }).getByRole('button'),
    ).toHaveCount(5);
    await trends.getByRole('slider').scrollIntoViewIfNeeded();
    const points = (await page.getByTestId('trend-points').boundingBox())!;
    const tapTopLeftPoint = () => page.touchscreen.tap(points.x - 10, points.y + 15);

    await tapTopLeftPoint();
    await expect(getButton(trends, /80\skg.*Nov\s2,/)).toBeVisible();

    await tapTopLeftPoint();
    await expect(page.getByRole('heading', { name: '80 kg × 5' })).toBeVisible();
    await expect(page.getByText('Set 2 · Nov 2, 2026')).toBeVisible();
});

test('says offline how many months are missing, and loads them on reconnection', async ({
    network,
    page,
}) => {
    const trends = page.getByRole('region', { name: 'Trends' });
    await expect(trends).toContainText('over 8 work sets');

    await network.goOffline();
    await trends.getByRole('radio', { name: '12 mo' }).click();
    await expect(trends).toContainText('9 months of this range are not saved on this phone');
    await trends.getByRole('radio', { name: 'Deadlift' }).click();
    await expect(trends).toContainText('This range is not fully saved on this phone');

    await network.goOnline();
    await expect(trends).toContainText('No deadlifts in this range');
});
