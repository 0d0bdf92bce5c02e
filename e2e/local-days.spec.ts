import { expect, getButton, getMetric, test } from './support';

const planSession = (recordedAt: string, loadKg = 60) => ({ sets: [{ recordedAt, loadKg }] });

const MONTH_EDGES = [
    {
        timezoneId: 'America/Los_Angeles',
        recordedAt: '2027-01-31T23:30:00-08:00',
        expected: { day: 'Sunday, January 31', time: '11:30 PM', january: 300, february: 0 },
    },
    {
        timezoneId: 'Asia/Seoul',
        recordedAt: '2027-02-01T00:30:00+09:00',
        expected: { day: 'Monday, February 1', time: '12:30 AM', january: 0, february: 300 },
    },
];

for (const { timezoneId, recordedAt, expected } of MONTH_EDGES) {
    test.describe(timezoneId, () => {
        test.use({ timezoneId, startTime: '2027-02-10T12:00:00Z' });

        test('a set near midnight is in its local day and month', async ({
            account,
            app,
            page,
        }) => {
            await account.seedSessions([planSession(recordedAt)]);
            await app.launchSignedIn(account, '/reports');

            await page.getByRole('radio', { name: 'Month', exact: true }).click();
            await expect(getMetric(page, `Volume: ${expected.february} kg`)).toBeVisible();
            await getButton(page, 'Previous month').click();
            await expect(getMetric(page, `Volume: ${expected.january} kg`)).toBeVisible();

            if (expected.february > 0) await getButton(page, 'Next month').click();
            await getButton(page, `${expected.day}: 300 kg`).click();
            await expect(getButton(page, `${expected.day} · 1 set`)).toBeVisible();
            await expect(
                getButton(page, `Squat · 1 set · 300 kg · ${expected.time}`),
            ).toBeVisible();
        });
    });
}

test.describe('Europe/Berlin', () => {
    test.use({ timezoneId: 'Europe/Berlin', startTime: '2026-10-27T12:00:00Z' });

    test('the week of a clock change has 7 days and its whole Sunday', async ({
        account,
        app,
        page,
    }) => {
        await account.seedSessions([
            planSession('2026-10-19T00:10:00+02:00', 40),
            planSession('2026-10-25T23:30:00+01:00', 60),
            planSession('2026-10-26T00:10:00+01:00', 20),
        ]);
        await app.launchSignedIn(account, '/reports');
        await expect(getMetric(page, 'Volume: 100 kg')).toBeVisible();

        await getButton(page, 'Previous week').click();

        await expect(page.getByRole('heading', { name: 'October 19 – 25' })).toBeVisible();
        await expect(page.locator('svg', { hasText: 'Sun' }).locator('rect')).toHaveCount(7);
        await expect(getButton(page, 'Monday, October 19: 200 kg')).toBeVisible();
        await expect(getButton(page, 'Sunday, October 25: 300 kg')).toBeVisible();
        await expect(getMetric(page, 'Volume: 500 kg')).toBeVisible();
    });

    test('a session past midnight has a set on each day, counted once', async ({
        account,
        app,
        page,
    }) => {
        const sets = [
            { recordedAt: '2026-09-30T23:55:00+02:00', loadKg: 60 },
            { recordedAt: '2026-10-01T00:05:00+02:00', loadKg: 40 },
        ];
        await account.seedSessions([{ sets }]);
        await app.launchSignedIn(account, '/reports');
        for (let weekCount = 0; weekCount < 4; weekCount += 1) {
            await getButton(page, 'Previous week').click();
        }
        await expect(getMetric(page, 'Volume: 500 kg')).toBeVisible();
        await expect(getMetric(page, 'Sets: 2')).toBeVisible();

        await getButton(page, 'Thursday, October 1: 200 kg').click();
        await expect(getButton(page, 'Squat · 1 set · 200 kg · 12:05 AM')).toBeVisible();
        await getButton(page, 'Previous month').click();
        await expect(getButton(page, 'Squat · 1 set · 300 kg · 11:55 PM')).toBeVisible();

        await getButton(page, 'Delete session: Squat').click();
        const dialog = page.getByRole('dialog');
        await expect(dialog).toContainText('Its 2 sets');
        await expect(dialog).toContainText('It ran past midnight, so the sets of both days go.');
        await getButton(dialog, 'Delete').click();
        await getButton(page, 'Next month').click();
        await expect(getButton(page, 'Thursday, October 1 · No sets')).toBeVisible();
    });
});

for (const locale of ['en-US', 'de-DE', 'es-MX', 'ko-KR']) {
    test.describe(locale, () => {
        test.use({ locale, startTime: '2027-01-03T20:00:00Z' });

        test('the week across New Year runs from Monday to Sunday', async ({
            account,
            app,
            page,
        }) => {
            await account.seedSessions([
                planSession('2026-12-27T10:00:00Z', 20),
                planSession('2026-12-28T10:00:00Z', 60),
                planSession('2027-01-03T10:00:00Z', 40),
            ]);
            await app.launchSignedIn(account, '/reports');

            await expect(page.getByRole('group', { name: /: 500\skg$/ })).toBeVisible();
            await expect(getButton(page, /28.*: 300\skg$/)).toBeVisible();
            await expect(getButton(page, /3.*: 200\skg$/)).toBeVisible();
        });
    });
}

test.describe('travel', () => {
    // Chromium accepts an override of the zone from only one debugging session.
    test.use({ timezoneId: '', startTime: '2027-02-01T03:00:00Z' });

    test('a set keeps its day and clock time while the zone changes in the running app', async ({
        account,
        app,
        kiosk,
        page,
    }) => {
        const session = await page.context().newCDPSession(page);
        const changeTimeZone = (timezoneId: string) =>
            session.send('Emulation.setTimezoneOverride', { timezoneId });
        await changeTimeZone('Europe/London');
        await account.seedSessions([planSession('2027-02-01T00:30:00Z', 20)]);
        await kiosk.pairAccount(account);
        await app.launchSignedIn(account, '/reports');
        await expect(page.getByRole('img', { name: /^Toe share over time: 1 set/ })).toBeVisible();
        await page.getByRole('tab', { name: 'Home' }).click();
        await expect(page.getByText(/^Linked to/)).toBeVisible();
        await expect(getButton(page, 'Monday, February 1 · Today · 1 set')).toBeVisible();

        const update = page.waitForResponse((response) => response.request().method() === 'PATCH');
        await changeTimeZone('America/Los_Angeles');
        expect((await update).request().postDataJSON()).toEqual({ utcOffsetMinutes: -480 });
        await kiosk.postSet();
        await expect(getButton(page, 'Sunday, January 31 · Today · 2 sets')).toBeVisible();
        await expect(getMetric(page, 'Volume: 400 kg')).toBeVisible();
        await page.getByRole('tab', { name: 'Reports' }).click();
        await expect(page.getByRole('img', { name: /^Toe share over time: 2 sets/ })).toBeVisible();

        // Only the seeded set, which has no offset, follows the phone.
        await changeTimeZone('Asia/Seoul');
        await page.getByRole('tab', { name: 'History' }).click();
        await expect(getButton(page, 'Squat · 1 set · 100 kg · 9:30 AM')).toBeVisible();
        await getButton(page, 'Previous month').click();
        await expect(getButton(page, 'Sunday, January 31 · 1 set')).toBeVisible();
        await expect(getButton(page, /^Squat · 1 set · 300\skg · 7:0\d\sPM/)).toBeVisible();
    });
});
