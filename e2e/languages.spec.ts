import type { Page } from '@playwright/test';

import { expect, expectNoAxeViolations, getButton, getMetric, openTab, test } from './support';

/** The Sunday before the current week, then its Monday and Thursday. Each set has 5 reps. */
const SESSIONS = [
    { sets: [{ recordedAt: '2027-01-03T10:00:00Z', loadKg: 40 }] },
    { sets: [{ recordedAt: '2027-01-04T10:00:00Z', loadKg: 102.5 }] },
    {
        sets: [
            { recordedAt: '2027-01-07T10:00:00Z', loadKg: 60 },
            { recordedAt: '2027-01-07T10:04:00Z', loadKg: 60 },
        ],
    },
];

// The calendars of en-US, es-MX and ko-KR start the week on Sunday.
const LOCALES = [
    {
        locale: 'en-US',
        reportsTab: 'Reports',
        monday: 'Monday, January 4 · 1 set',
        thursday: 'Thursday, January 7 · Today · 2 sets',
        weekVolume: 'Volume: 1,112.5 kg',
    },
    {
        locale: 'de-DE',
        reportsTab: 'Berichte',
        monday: 'Montag, 4. Januar · 1 Satz',
        thursday: 'Donnerstag, 7. Januar · Heute · 2 Sätze',
        weekVolume: 'Volumen: 1.112,5 kg',
    },
    {
        locale: 'es-ES',
        reportsTab: 'Informes',
        monday: 'Lunes, 4 de enero · 1 serie',
        thursday: 'Jueves, 7 de enero · Hoy · 2 series',
        weekVolume: 'Volumen: 1112,5 kg',
    },
    {
        locale: 'es-MX',
        reportsTab: 'Informes',
        monday: 'Lunes, 4 de enero · 1 serie',
        thursday: 'Jueves, 7 de enero · Hoy · 2 series',
        weekVolume: 'Volumen: 1,112.5 kg',
    },
    {
        locale: 'ko-KR',
        reportsTab: '리포트',
        monday: '1월 4일 월요일 · 1세트',
        thursday: '1월 7일 목요일 · 오늘 · 2세트',
        weekVolume: '볼륨: 1,112.5 kg',
    },
];

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

for (const { locale, reportsTab, monday, thursday, weekVolume } of LOCALES) {
    test.describe(`on a phone set to ${locale}`, () => {
        test.use({ locale });

        test('text, numbers, dates and plurals follow the phone, and weeks start on Monday', async ({
            account,
            app,
            page,
        }) => {
            await account.seedSessions(SESSIONS);
            await app.launchSignedIn(account);

            const days = page.getByRole('button').filter({ hasText: /^\d+$/ });
            await expect(days).toHaveText(['4', '5', '6', '7', '8', '9', '10']);
            await expect(days.first()).toHaveAccessibleName(monday);
            await expect(days.nth(3)).toHaveAccessibleName(thursday);

            await openTab(page, reportsTab);
            await expect(getMetric(page, weekVolume)).toBeVisible();
        });
    });
}

test.describe('on a phone set to an unsupported language', () => {
    test.use({ locale: 'fr-FR' });

    test('the app is in English', async ({ app, page }) => {
        await app.launch();

        await expect(getButton(page, 'Sign in')).toBeVisible();
    });
});

test.describe('the language chosen in Settings', () => {
    test.use({ locale: 'de-DE' });

    test('applies at once, survives a relaunch and can be reset', async ({
        account,
        app,
        page,
    }) => {
        await account.api.patch('/me', { bodyWeightKg: 80.5 });
        await app.launchSignedIn(account, '/settings');
        await expect(page.getByText('80,5 kg')).toBeVisible();

        await getButton(page, 'Sprache').click();
        await page.getByRole('radio', { name: '한국어' }).click();
        await expect(getHeading(page, '설정')).toBeVisible();
        await expect(page.getByRole('tab', { name: '홈' })).toBeVisible();
        await expect(page.getByText('80.5 kg')).toBeVisible();

        await app.launch('/settings');
        await expect(getHeading(page, '설정')).toBeVisible();
        await expectNoAxeViolations(page);

        await getButton(page, '언어').click();
        await page.getByRole('radio', { name: '휴대폰 설정과 같게' }).click();
        await expect(getHeading(page, 'Einstellungen')).toBeVisible();
        await expect(page.getByText('80,5 kg')).toBeVisible();
    });
});
