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

test('Choose mode and Live say that the kiosk is offline until it is back', async ({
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

    await app.launchSignedIn(account, '/choose-mode');
    await expect(notice).toContainText('Your link has not reached it.');
    await expectNoAxeViolations(page);

    await getField(page, 'Load').fill('60');
    await getButton(page, 'Confirm').click();
    await expect(getButton(page, 'End session')).toBeVisible();
    await expect(notice).toContainText('A new link, mode or load has not reached it.');
    await expectNoAxeViolations(page);

    await kiosk.setSwitches({ isNetworkEnabled: true });
    await clock.advanceTime(15_000);
    await expect(notice).toBeHidden();
    expect(await readStorage(page)).not.toContain('kioskConnection');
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
    await expect.poll(() => readStorage(page)).toMatch(/endedAt\W+2027[^,]+,\W+lastHeartbeatAt/);

    await kiosk.setSwitches({ isNetworkEnabled: true });
    await clock.advanceTime(15_000);

    await expect(getMetric(page, 'Sets: 2')).toBeVisible();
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
