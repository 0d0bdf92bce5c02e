import { shiftDay } from '@solemap/core';

import { getDemoFocus, planDemoSessions } from '../../dev/demo/training-plan';
import { captureScreen, expect, getButton, test } from '../support';

test('focus', async ({ account, app, clock, page }) => {
    await account.seedSessions(planDemoSessions(clock.now()));
    await account.api.patch('/me', { focus: getDemoFocus(clock.now()) });
    await app.launchSignedIn(account);
    await expect(page.getByText('First two weeks, and the last two')).toBeVisible();
    await captureScreen(page, 'home-focus');

    await getButton(page, /^Your focus/).click();
    await expect(getButton(page, 'Remove focus')).toBeVisible();
    await captureScreen(page, 'focus');
});

test('focus, confounded with load', async ({ account, app, clock, page }) => {
    const focus = getDemoFocus(clock.now());
    await account.seedSessions(
        Array.from({ length: 11 }, (_, index) => ({
            sets: [
                {
                    recordedAt: `${shiftDay(focus.startDay, 7 * index)}T12:00:00Z`,
                    loadKg: 80 + 2.5 * index,
                    profile: { leftShare: 0.57 - 0.005 * index },
                },
            ],
        })),
    );
    await account.api.patch('/me', { focus });
    await app.launchSignedIn(account);
    await expect(page.getByText('No clear change')).toBeVisible();
    await captureScreen(page, 'home-focus-confounded');
});

test('tag comparison', async ({ account, app, clock, page }) => {
    await app.launchSignedIn(account, '/tag-comparison');
    await expect(page.getByText('No tagged sets')).toBeVisible();
    await captureScreen(page, 'tag-comparison-empty');

    await account.seedSessions(planDemoSessions(clock.now()));
    await app.launch('/tag-comparison?tag=heeled');
    await expect(page.getByText(/^Heeled, \d+ sets, against/)).toBeVisible();
    await captureScreen(page, 'tag-comparison');
});
