import {
    expect,
    expectNoAxeViolations,
    expectScreen,
    getButton,
    getExactButton,
    getField,
    getMetric,
    openTab,
    readStorage,
    test,
} from './support';

const POLL_INTERVAL_MS = 15_000;
const NOTICE_TEXT = 'Your sets arrive later, with the load that you set here.';

test('Choose mode, Live and Home warn that the kiosk is offline until it is back', async ({
    account,
    app,
    clock,
    kiosk,
    page,
}) => {
    const notice = page.getByRole('status').filter({ hasText: 'The kiosk is offline' });
    await kiosk.pairAccount(account, { mode: undefined });
    await kiosk.setSwitches({ isNetworkEnabled: false });
    clock.serverClock.advanceTime(30_000);

    await page.setViewportSize({ width: 320, height: 568 });
    await app.launchSignedIn(account, '/choose-mode');
    await expect(notice).toContainText(NOTICE_TEXT);
    await expectNoAxeViolations(page);

    await getField(page, 'Load').fill('60');
    await getButton(page, 'Unlink kiosk').scrollIntoViewIfNeeded();
    await expect(notice).toBeInViewport({ ratio: 1 });
    await getButton(page, 'Confirm').click();
    await expect(getButton(page, 'End session')).toBeVisible();
    await expect(notice).toContainText(NOTICE_TEXT);
    await expectNoAxeViolations(page);

    await getButton(page, 'Leave Live').click();
    await getButton(page, 'Linked to Rack 2 · The kiosk is offline').click();
    await expect(notice).toBeVisible();

    await kiosk.setSwitches({ isNetworkEnabled: true });
    await clock.advanceUntil(POLL_INTERVAL_MS, () => notice.isHidden());
    expect(await readStorage(page)).not.toContain('kioskConnection');
});

test('a load that an offline kiosk never read reaches the next set, as Live says', async ({
    account,
    app,
    clock,
    kiosk,
    page,
}) => {
    const notice = page.getByRole('status').filter({ hasText: 'The kiosk is offline' });
    await kiosk.pairAccount(account);
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');
    await expect(page.getByTestId('newest-set')).toBeVisible();
    await kiosk.setSwitches({ isNetworkEnabled: false });

    await getButton(page, 'Increase load').click();
    await expect
        .poll(async () => (await account.api.get('/pairings/active')).data.pairing.loadKg)
        .toBe(62.5);
    clock.serverClock.advanceTime(5000);

    await expect(notice).toContainText(NOTICE_TEXT);

    await kiosk.postSet();
    await kiosk.setSwitches({ isNetworkEnabled: true });
    await expect(page.getByTestId('newest-set')).toContainText('Set 2 · 62.5 kg × 5');
    await expect(notice).toBeHidden();
});

test('Home asks about the sets of an expired link hours later, and one tap keeps them', async ({
    account,
    app,
    clock,
    kiosk,
    monitor,
    page,
}) => {
    monitor.allowFailures(401);
    const question = page.getByTestId('unconfirmed-sets');
    await kiosk.pairAccount(account);
    await kiosk.postSet();
    await kiosk.setSwitches({ isNetworkEnabled: false });
    await clock.advanceTime(11 * 60_000);
    await kiosk.postSet({ reps: 3 });
    await kiosk.postSet({ reps: 4 });
    await clock.advanceTime(2 * 60 * 60_000);
    await app.launchSignedIn(account);
    await expect(getMetric(page, 'Sets: 1')).toBeVisible();

    await kiosk.setSwitches({ isNetworkEnabled: true });
    await clock.advanceUntil(60_000, () => question.isVisible());
    await expect(question).toContainText(/^Were these yours\?.*Squat · 3 reps.*Squat · 4 reps/);
    await expect(question).not.toContainText('kg');
    await expect(getMetric(page, 'Sets: 1')).toBeVisible();
    await expectNoAxeViolations(page);

    await getButton(question, 'Keep all').dblclick();
    await expect(question).toBeHidden();
    await expect(getMetric(page, 'Volume: 720 kg')).toBeVisible();
    await openTab(page, 'History');
    await expect(getButton(page, /^Squat · 3 sets/)).toBeVisible();
    await openTab(page, 'Reports');
    await expect(page.getByRole('img', { name: /over time: 3 sets/ }).first()).toBeVisible();
});

test('a set that the kiosk delivers after End session appears on Home', async ({
    account,
    app,
    clock,
    kiosk,
    page,
}) => {
    await kiosk.pairAccount(account);
    await kiosk.postSet();
    await kiosk.setSwitches({ isNetworkEnabled: false });
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');
    await getButton(page, 'End session').click();
    await expectScreen(page, 'Squat');
    await getExactButton(page, 'Back').click();
    await expect(getMetric(page, 'Sets: 1')).toBeVisible();

    await kiosk.setSwitches({ isNetworkEnabled: true });

    await clock.advanceUntil(POLL_INTERVAL_MS, () => getMetric(page, 'Sets: 2').isVisible());
});

test('a tab refetches its stale data when it regains focus', async ({
    account,
    app,
    clock,
    page,
}) => {
    const seedSet = (recordedAt: string) =>
        account.seedSessions([{ sets: [{ recordedAt, loadKg: 60 }] }]);
    await seedSet('2027-01-07T10:00:00Z');
    await app.launchSignedIn(account);
    await expect(getMetric(page, 'Sets: 1')).toBeVisible();
    await openTab(page, 'Settings');

    await seedSet('2027-01-07T12:00:00Z');
    await clock.advanceTime(60_000);
    await openTab(page, 'Home');

    await expect(getMetric(page, 'Sets: 2')).toBeVisible();
});
