import {
    expect,
    expectNoAxeViolations,
    getButton,
    getField,
    getMetric,
    openTab,
    readStorage,
    test,
} from './support';

const POLL_INTERVAL_MS = 15_000;
const WAIT_TEXT = 'Wait until it is back before you lift';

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
    await expect(notice).toContainText(WAIT_TEXT);
    await expectNoAxeViolations(page);

    await getField(page, 'Load').fill('60');
    await getButton(page, 'Unlink kiosk').scrollIntoViewIfNeeded();
    await expect(notice).toBeInViewport({ ratio: 1 });
    await getButton(page, 'Confirm').click();
    await expect(getButton(page, 'End session')).toBeVisible();
    await expect(notice).toContainText(WAIT_TEXT);
    await expectNoAxeViolations(page);

    await getButton(page, 'Leave Live').click();
    await getButton(page, 'Linked to Rack 2 · The kiosk is offline').click();
    await expect(notice).toBeVisible();

    await kiosk.setSwitches({ isNetworkEnabled: true });
    await clock.advanceUntil(POLL_INTERVAL_MS, () => notice.isHidden());
    expect(await readStorage(page)).not.toContain('kioskConnection');
});

test('Live warns when a new load has not reached the kiosk after 5 s', async ({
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

    await expect(notice).toContainText('It keeps the last load and mode that it received');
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
