import type { Page } from '@playwright/test';

import {
    applyFontScale,
    expect,
    expectNoAxeViolations,
    getButton,
    getMetric,
    getOfflineBanner,
    openTab,
    test,
} from './support';

const planSession = (dayKey: string, loadKg: number, reps = 5) => ({
    sets: [{ recordedAt: `${dayKey}T10:00:00Z`, loadKg, reps }],
});

const SESSIONS = [
    planSession('2026-12-03', 20),
    planSession('2026-12-29', 50),
    planSession('2027-01-02', 55),
    planSession('2027-01-04', 60),
    planSession('2027-01-05', 70),
    planSession('2027-01-07', 80),
];

const getOption = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const getAnalysisRows = (page: Page) =>
    page.getByRole('region', { name: 'Last 5 analyses' }).getByRole('button');

test('totals are compared with the same part of the previous period', async ({
    account,
    app,
    page,
}) => {
    await account.seedSessions(SESSIONS);
    await app.launchSignedIn(account, '/reports');

    await expect(getMetric(page, 'Volume: 1,050 kg')).toBeVisible();
    await expect(page.getByText('vs 250 kg')).toBeVisible();
    await expect(page.getByText('Compared with Dec 28 – 31, 2026')).toBeVisible();
    await expect(getButton(page, 'Next week')).toBeDisabled();
    await expectNoAxeViolations(page);

    await getOption(page, 'Month').click();
    await expect(getMetric(page, 'Volume: 1,325 kg')).toBeVisible();
    await expect(page.getByText('vs 100 kg')).toBeVisible();
    await expectNoAxeViolations(page);

    await getButton(page, 'Previous month').click();
    await expect(getMetric(page, 'Volume: 350 kg')).toBeVisible();
    await expect(page.getByText('Compared with Nov 1 – 30, 2026')).toBeVisible();
});

test('the chart has a spoken summary, and a bar opens its day', async ({ account, app, page }) => {
    await account.seedSessions(SESSIONS);
    await app.launchSignedIn(account, '/reports');
    await expect(page.getByRole('img', { name: 'Volume per day' })).toHaveAccessibleName(
        'Volume per day: Monday, January 4: 300 kg; Tuesday, January 5: 350 kg; Thursday, January 7: 400 kg.',
    );

    await getButton(page, 'Tuesday, January 5: 350 kg').click();
    await expect(getButton(page, 'Squat · 1 set · 350 kg')).toBeVisible();

    await openTab(page, 'Reports');
    await getOption(page, 'Month').click();
    await getButton(page, 'Saturday, January 2: 275 kg').click();
    await expect(getButton(page, 'Squat · 1 set · 275 kg')).toBeVisible();
});

test('each training day of a month has a 44-point button on a narrow phone', async ({
    account,
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await account.seedSessions(SESSIONS);
    await app.launchSignedIn(account, '/reports');
    await getOption(page, 'Month').click();
    const dayButtons = page.getByRole('group', { name: 'Open a day' }).getByRole('button');

    await expect(dayButtons).toHaveText(['2', '4', '5', '7']);
    expect(await dayButtons.nth(1).boundingBox()).toMatchObject({ width: 44, height: 44 });

    await dayButtons.nth(1).click();
    await expect(getButton(page, 'Squat · 1 set · 300 kg')).toBeVisible();
});

test('the last 5 analyses are listed newest first and open their set', async ({
    account,
    app,
    page,
}) => {
    const sessions = await account.seedSessions(SESSIONS);
    await app.launchSignedIn(account, '/reports');
    const rows = getAnalysisRows(page);

    await expect(rows).toContainText(['80 kg', '70 kg', '60 kg', '55 kg', '50 kg']);
    await expect(rows).toHaveCount(5);

    await rows.first().click();
    await expect(page).toHaveURL(`/sets/${sessions[5].sets[0].id}`);
});

test('a body-weight week shows its reps and marks its days', async ({ account, app, page }) => {
    await account.seedSessions([planSession('2026-12-29', 50), planSession('2027-01-05', 0, 12)]);
    await app.launchSignedIn(account, '/reports');

    await expect(getOption(page, 'Reps')).toBeChecked();
    await expect(getMetric(page, 'Sets: 1')).toBeVisible();
    await expect(getMetric(page, 'Reps: 12')).toBeVisible();
    await getButton(page, 'Previous week').click();
    await expect(getOption(page, 'Volume')).toBeChecked();
    await getOption(page, 'Reps').click();
    await expect(getButton(page, 'Tuesday, December 29, 2026: 5 reps')).toBeVisible();

    await getButton(page, 'Next week').click();
    await getButton(page, 'Tuesday, January 5: 12 reps').click();
    await expect(getButton(page, 'Tuesday, January 5 · 1 set')).toBeVisible();
    await expect(getButton(page, 'Squat · 1 set · 12 reps')).toBeVisible();
});

test('an open report moves on to the new week at midnight', async ({
    account,
    app,
    clock,
    page,
}) => {
    await account.seedSessions([planSession('2027-01-05', 60)]);
    await clock.setTime('2027-01-10T23:55:00Z');
    await app.launchSignedIn(account, '/reports');
    await expect(getMetric(page, 'Volume: 300 kg')).toBeVisible();

    await clock.advanceTime(6 * 60_000);

    await expect(page.getByRole('heading', { name: 'January 11 – 17' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'No workouts in this week' })).toBeVisible();
    await expectNoAxeViolations(page);
});

test('offline after a relaunch, a period that is not saved shows no total', async ({
    account,
    app,
    network,
    page,
}) => {
    await account.seedSessions([planSession('2026-06-10', 30), ...SESSIONS]);
    const latestRow = getAnalysisRows(page).filter({ hasText: '80 kg × 5' });
    await app.launchSignedIn(account, '/reports');
    await expect(page.getByText('vs 250 kg')).toBeVisible();
    await expect(latestRow).toBeVisible();

    await network.goOffline();
    await app.launch('/reports');
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getMetric(page, 'Volume: 1,050 kg')).toBeVisible();
    await expect(latestRow).toBeVisible();

    await getOption(page, 'Month').click();
    for (let monthCount = 0; monthCount < 7; monthCount += 1) {
        await getButton(page, 'Previous month').click();
    }
    await expect(page.getByText('This month is not saved on this phone')).toBeVisible();
    await expect(page.getByText(/\b0\skg/)).toHaveCount(0);
    await expectNoAxeViolations(page);

    await network.goOnline();
    await expect(getMetric(page, 'Volume: 150 kg')).toBeVisible();
});

test('a previous period that is not saved is not compared as 0', async ({
    account,
    app,
    network,
    page,
}) => {
    await account.seedSessions(SESSIONS);
    await app.launchSignedIn(account, '/history');
    await expect(getButton(page, 'Squat · 1 set · 400 kg')).toBeVisible();

    await network.goOffline();
    await openTab(page, 'Reports');

    await expect(getMetric(page, 'Volume: 1,050 kg')).toBeVisible();
    await expect(page.getByText('Dec 28 – 31, 2026 is not saved on this phone')).toBeVisible();
    await expect(page.getByText('vs 0')).toHaveCount(0);
});

test('long numbers fit a narrow screen, also at 200% text', async ({ account, app, page }) => {
    await page.setViewportSize({ width: 320, height: 1200 });
    await account.api.patch('/me', { unit: 'lb' });
    const loadKg = 617.28 / 2.20462;
    await account.seedSessions(
        ['2026-12-29', '2027-01-04', '2027-01-05'].map((dayKey) => planSession(dayKey, loadKg, 20)),
    );
    await app.launchSignedIn(account, '/reports');

    const barLabels = page.getByText('12,346');
    await expect(barLabels).toHaveCount(2);
    const first = (await barLabels.first().boundingBox())!;
    const second = (await barLabels.last().boundingBox())!;
    expect(first.x + first.width).toBeLessThan(second.x);

    for (const fontScale of [1, 2]) {
        await page.evaluate(applyFontScale, fontScale);
        for (const text of ['24,691.2 lb', 'vs 12,345.6 lb']) {
            const total = page.getByText(text);
            await expect(total).toBeInViewport({ ratio: 1 });
            expect(await total.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
        }
    }
});
