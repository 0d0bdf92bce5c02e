import { DEFAULT_LANGUAGE, LANGUAGES } from '@solemap/core';

import { getDemoFocus, planDemoSessions } from '../../dev/demo/training-plan';
import { i18n } from '../../src/locale/i18n';
import { captureScreen, expect, getButton, openTab, test } from '../support';

for (const language of LANGUAGES.filter((code) => code !== DEFAULT_LANGUAGE)) {
    const t = i18n.getFixedT(language);

    test.describe(`in ${language}`, () => {
        test.use({ locale: language });

        test('workout', async ({ account, app, kiosk, page }) => {
            await kiosk.pairAccount(account, { loadKg: 102.5 });
            await kiosk.postSet();
            await kiosk.postSet({ pattern: 'forefoot' });
            await app.writeStorage({ 'device\\hasSeenSetGuide': 'true' });
            await app.launchSignedIn(account, '/live');
            await expect(page.getByTestId('newest-set')).toBeVisible();
            await captureScreen(page, `${language}-live`);

            await page.getByTestId('newest-set').click();
            await expect(page.getByTestId('cog-descent')).toBeVisible();
            await captureScreen(page, `${language}-set-detail`);

            await getButton(page, t('setDetail:compare.title')).click();
            await expect(page.getByTestId('cog-later')).toBeVisible();
            await captureScreen(page, `${language}-compare`);
        });

        test('focus and tags', async ({ account, app, clock, page }) => {
            await account.seedSessions(planDemoSessions(clock.now()));
            await account.api.patch('/me', { focus: getDemoFocus(clock.now()) });
            await app.launchSignedIn(account);
            await expect(page.getByTestId('focus-chart')).toBeVisible();
            await captureScreen(page, `${language}-home-focus`);

            await page.getByTestId('focus-chart').click();
            await expect(getButton(page, t('focus:form.remove'))).toBeVisible();
            await captureScreen(page, `${language}-focus`);

            await app.launch('/tag-comparison?tag=Belt');
            await expect(page.getByTestId('tag-comparison')).toBeVisible();
            await captureScreen(page, `${language}-tag-comparison`);
        });

        test('tabs', async ({ account, app, clock, page }) => {
            await account.seedSessions(planDemoSessions(clock.now()).slice(-8));
            await app.launchSignedIn(account);
            await expect(page.getByTestId('sole-left-toe')).toBeVisible();

            for (const tab of ['home', 'history', 'reports', 'settings']) {
                const name = t(`tab.${tab}`);
                await openTab(page, name);
                await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
                await expect(page.getByRole('progressbar')).toHaveCount(0);
                await captureScreen(page, `${language}-${tab}`);
            }
        });
    });
}
