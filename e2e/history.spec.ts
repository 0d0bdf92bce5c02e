import type { Locator } from '@playwright/test';

import {
    confirmDeletion,
    expect,
    expectNoAxeViolations,
    expectScreen,
    getButton,
    getExactButton,
    getMetric,
    getOfflineBanner,
    openTab,
    readStorage,
    test,
    waitForInteractiveScreen,
} from './support';

const SESSIONS = [
    { sets: [{ recordedAt: '2026-12-15T10:00:00Z', loadKg: 50 }] },
    { mode: 'deadlift' as const, sets: [{ recordedAt: '2027-01-05T10:00:00Z', loadKg: 140 }] },
    {
        sets: [
            { recordedAt: '2027-01-07T10:00:00Z', loadKg: 60 },
            { recordedAt: '2027-01-07T10:04:00Z', loadKg: 40 },
        ],
    },
];

const swipeLeft = async (row: Locator) => {
    await row.scrollIntoViewIfNeeded();
    await waitForInteractiveScreen(row.page());
    const { x, y, width, height } = (await row.boundingBox())!;
    const { mouse } = row.page();
    await mouse.move(x + width - 20, y + height / 2);
    await mouse.down();
    await mouse.move(x + width - 140, y + height / 2, { steps: 10 });
    await mouse.up();
};

test('the calendar lists the sessions of a day, in any month', async ({ account, app, page }) => {
    await account.seedSessions(SESSIONS);
    await app.launchSignedIn(account);

    await getButton(page, 'Tuesday, January 5 · 1 set').click();
    await expect(getButton(page, 'Deadlift · 1 set · 700 kg · 10:00 AM · Rack 1')).toBeVisible();
    await expect(getButton(page, 'Next month')).toBeDisabled();
    await expectNoAxeViolations(page);

    await getButton(page, 'Previous month').click();
    await expect(page.getByRole('heading', { name: 'Tuesday, December 15, 2026' })).toBeVisible();
    await expect(getButton(page, 'Squat · 1 set · 250 kg')).toBeVisible();

    await getButton(page, 'Wednesday, December 16, 2026 · No sets').click();
    await expect(page.getByText('No workouts on this day')).toBeVisible();
    await expectNoAxeViolations(page);

    await getExactButton(page, 'Today').click();
    await expect(getButton(page, 'Squat · 2 sets · 500 kg')).toBeVisible();
});

test('a link to a day that does not exist opens today', async ({ account, app, page }) => {
    await app.launchSignedIn(account, '/history?day=2027-02-31');

    await expect(page.getByRole('heading', { name: 'Thursday, January 7' })).toBeVisible();
    await expect(page.getByText('No workouts in this month')).toBeVisible();
    await expectNoAxeViolations(page);
});

test('a month that failed to load says why, and loads by itself later', async ({
    account,
    app,
    monitor,
    page,
}) => {
    await account.seedSessions(SESSIONS);
    monitor.allowFailures(503);
    await page.route(/\/sessions\?/, (route) =>
        route.fulfill({ status: 503, json: { code: 'unavailable', message: 'No database' } }),
    );
    await app.launchSignedIn(account, '/history');
    await expect(page.getByText('Solemap is unavailable right now.')).toBeVisible();
    await expectNoAxeViolations(page);

    await page.unrouteAll();

    await expect(getButton(page, 'Squat · 2 sets · 500 kg')).toBeVisible();
});

test('a swipe asks before it deletes a session', async ({ account, app, page }) => {
    await account.seedSessions(SESSIONS);
    await app.launchSignedIn(account, '/history');
    const row = getButton(page, 'Squat · 2 sets · 500 kg');
    const { x: closedRowX } = (await row.boundingBox())!;

    await swipeLeft(row);
    await expect(page.getByRole('dialog')).toContainText(
        'Its 2 sets and their analyses will be deleted, and your totals will drop by 500 kg.',
    );
    await expectNoAxeViolations(page);
    await getButton(page, 'Cancel').click();
    // The row ignores a press until its closing animation ends.
    await expect.poll(() => row.boundingBox()).toMatchObject({ x: closedRowX });
    await row.click();
    await getButton(page, 'Back').click();

    await swipeLeft(row);
    await confirmDeletion(page);

    await expect(page.getByText('Session deleted')).toBeVisible();
    await expect(page.getByText('No workouts on this day')).toBeVisible();
    expect((await account.api.get('/sets')).data.sets).toHaveLength(2);
});

test('a failed deletion keeps the session and can be retried', async ({
    account,
    app,
    network,
    page,
}) => {
    await account.seedSessions(SESSIONS);
    await app.launchSignedIn(account, '/history');
    await getButton(page, 'Delete session: Squat · 10:00 AM').click();

    network.blockApi();
    await confirmDeletion(page);
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('No connection');
    expect((await account.api.get('/sets')).data.sets).toHaveLength(4);

    await network.goOnline();
    await confirmDeletion(page);
    await expect(page.getByText('No workouts on this day')).toBeVisible();
});

test('a deleted session leaves every screen and the offline cache', async ({
    account,
    app,
    kiosk,
    network,
    page,
}) => {
    await account.seedSessions(SESSIONS.slice(0, 2));
    await kiosk.pairAccount(account);
    const { sessionId, setId } = await kiosk.postSet();
    const setTitle = page.getByText('60 kg × 5');
    await app.launchSignedIn(account);
    await expect(getMetric(page, 'Volume: 300 kg')).toBeVisible();
    await openTab(page, 'Reports');
    await expect(getMetric(page, 'Volume: 1,000 kg')).toBeVisible();
    expect(await readStorage(page)).toContain(setId);

    await openTab(page, 'History');
    await getButton(page, 'Delete session: Squat').click();
    await confirmDeletion(page);
    await expect(page.getByText('No workouts on this day')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await network.goOffline();

    await openTab(page, 'Reports');
    await expect(getMetric(page, 'Volume: 700 kg')).toBeVisible();
    await openTab(page, 'Home');
    await expect(getMetric(page, 'Volume: 0 kg')).toBeVisible();
    await expect(setTitle).toHaveCount(0);
    await app.launch('/live');
    await expectScreen(page, 'Rack 2');
    await expect(setTitle).toHaveCount(0);
    expect(await readStorage(page)).not.toMatch(new RegExp(`${sessionId}|${setId}`));
});

test('offline after a relaunch, saved months show and others say so', async ({
    account,
    app,
    network,
    page,
}) => {
    await account.seedSessions([
        { sets: [{ recordedAt: '2026-06-10T10:00:00Z', loadKg: 30 }] },
        ...SESSIONS,
    ]);
    const row = getButton(page, 'Squat · 2 sets · 500 kg');
    await app.launchSignedIn(account, '/history');
    await expect(row).toBeVisible();

    await network.goOffline();
    await app.launch('/history');
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getButton(page, 'Delete session: Squat')).toBeDisabled();
    await expect(
        page.getByText('You can delete a session when you are back online.'),
    ).toBeVisible();
    await expectNoAxeViolations(page);
    await row.click();
    await expect(getMetric(page, 'Session volume: 500 kg')).toBeVisible();

    await app.launch('/history?day=2026-06-10');
    await expect(page.getByText('This month is not saved on this phone')).toBeVisible();
    await expect(page.getByText('No workouts')).toBeHidden();
    await expect(getButton(page, 'No sets')).toHaveCount(0);
    await expectNoAxeViolations(page);

    await network.goOnline();
    await expect(getButton(page, 'Squat · 1 set · 150 kg')).toBeVisible();
});
