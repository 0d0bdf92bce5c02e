import type { Page } from '@playwright/test';
import { convertToKg } from '@solemap/core';

import {
    applyFontScale,
    expect,
    expectNoAxeViolations,
    expectScreen,
    getButton,
    getCoachNoteField,
    getExactButton,
    getField,
    getMetric,
    getOfflineBanner,
    test,
} from './support';

test('keeps the link and every set through leaving Live and a relaunch', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    const newestSet = page.getByTestId('newest-set');
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    await expect(page.getByText('Ready when you are')).toBeVisible();
    await expectNoAxeViolations(page);
    await kiosk.postSet();
    await expect(newestSet).toContainText('60 kg × 5');

    await getButton(page, 'Leave Live').click();
    await kiosk.postSet({ pattern: 'forefoot' });
    await expect(getMetric(page, 'Volume: 600 kg')).toBeVisible();
    await expect(getButton(page, 'Latest analysis')).toContainText('forefoot');
    await expectNoAxeViolations(page);
    await getButton(page, 'History').click();
    await expect(getButton(page, /^Squat · 2 sets/)).toBeVisible();

    await app.launch();
    await getButton(page, 'Linked to Rack 2').click();
    await expect(newestSet).toContainText(/Toe share · was\s\d+% in set\s1/);
    await expect(getButton(page, /^Set 1 /)).toBeVisible();
    await expectNoAxeViolations(page);

    await getButton(page, 'End session').click();
    await expectScreen(page, 'Squat');
    await getExactButton(page, 'Back').click();
    await expectScreen(page, 'Home');
    await expect(page.getByText('Not linked')).toBeVisible();
    expect((await account.api.get('/pairings/active')).data.pairing).toBeNull();
});

test('keeps its sets offline and catches up by itself', async ({
    account,
    app,
    kiosk,
    network,
    page,
}) => {
    const banner = getOfflineBanner(page);
    await kiosk.pairAccount(account);
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');
    await expect(page.getByTestId('newest-set')).toBeVisible();

    network.blockApi();
    await expect(banner).toBeVisible();
    await kiosk.postSet({ loadKg: 80 });
    await expect(page.getByTestId('newest-set')).toContainText('60 kg × 5');
    for (const name of ['Increase load', 'Decrease load', 'Change mode', 'End session']) {
        await expect(getButton(page, name)).toBeDisabled();
    }
    await expectNoAxeViolations(page);

    await network.goOnline();
    await expect(page.getByTestId('newest-set')).toContainText('80 kg × 5');
    await expect(banner).toBeHidden();
    await expect(getButton(page, 'Increase load')).toBeEnabled();
});

test('changes the load and the mode without a new scan', async ({ account, app, kiosk, page }) => {
    const getPairing = async () => (await account.api.get('/pairings/active')).data.pairing;
    await kiosk.pairAccount(account, { loadKg: 40 });
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');

    await getButton(page, 'Increase load').click({ clickCount: 8 });
    await expect.poll(getPairing).toMatchObject({ loadKg: 60 });
    await kiosk.postSet();

    await getButton(page, 'Load for the next set: 60 kg').click();
    await getField(page, 'Load').fill('80');
    await expectNoAxeViolations(page);
    await getButton(page, 'Save').click();
    await expect.poll(getPairing).toMatchObject({ loadKg: 80 });
    await kiosk.postSet();
    await expect(getMetric(page, 'Session volume: 900 kg')).toBeVisible();

    await getButton(page, 'Change mode').click();
    await page.getByRole('radio', { name: 'PT' }).click();
    await expectNoAxeViolations(page);
    await getButton(page, 'Confirm').click();
    await expect(page.getByRole('heading', { name: 'Squat · 3 sets · 900 kg' })).toBeVisible();

    await kiosk.postSet({ pattern: 'drift', seed: 1 });
    await expect(page.getByTestId('newest-set')).toContainText(
        /\d+% →\s\d+%Left share, first rep to last/,
    );
    await expect(getCoachNoteField(page)).toBeHidden();
    await getButton(page, 'Coach note').click();
    await getCoachNoteField(page).fill('Knees out');
    await expectNoAxeViolations(page);
    await getButton(page, 'Coach note').click();
    await expect(getButton(page, 'Coach note')).toHaveAccessibleName('Coach note · Knees out');
});

test('shows the result and the rest time at 64 points on a small phone with 5 tags', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    const { id } = await kiosk.pairAccount(account);
    const tags = ['Heeled', 'Belt', 'Wide stance', 'Push the floor away hard', 'Paused'];
    await account.api.patch(`/pairings/${id}`, { tags });
    await kiosk.postSet({ pattern: 'asymmetry' });
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launchSignedIn(account, '/live');

    const restTime = page.getByRole('timer').getByText(/\d:\d\d/);
    for (const text of [page.getByTestId('set-result'), restTime]) {
        await expect(text).toHaveCSS('font-size', '64px');
        await expect(text).toBeInViewport({ ratio: 1 });
    }
    const headline = page.getByTestId('newest-set').getByText('More load on the left foot');
    await expect(headline).toBeInViewport({ ratio: 1 });
});

/** Lists the visible masses whose text extends past its parent or the screen. */
const listClippedMasses = (page: Page) =>
    page
        .getByText(/\d\.\d|^(kg|lb)$/)
        .filter({ visible: true })
        .evaluateAll((elements) =>
            elements
                .filter((element) => {
                    const range = document.createRange();
                    range.selectNodeContents(element);
                    const { left, right } = range.getBoundingClientRect();
                    const parent = element.parentElement!.getBoundingClientRect();
                    return left < parent.left - 1 || right > Math.min(parent.right, innerWidth) + 1;
                })
                .map((element) => element.textContent),
        );

for (const [unit, load, reps, expectedVolume] of [
    ['kg', 102.5, 5, '512.5 kg'],
    ['lb', 1028.8, 12, '12,345.6 lb'],
] as const) {
    test(`clips no mass in ${unit} on a narrow phone with large text`, async ({
        account,
        app,
        kiosk,
        page,
    }) => {
        await account.api.patch('/me', { unit });
        await kiosk.pairAccount(account, { loadKg: convertToKg(load, unit) });
        await kiosk.postSet({ reps });
        await page.setViewportSize({ width: 320, height: 568 });
        await app.launchSignedIn(account, '/live');

        await expect(page.getByRole('group', { name: expectedVolume })).toBeVisible();
        await expect.poll(() => listClippedMasses(page)).toEqual([]);
        await page.evaluate(applyFontScale, 2);
        await expect.poll(() => listClippedMasses(page)).toEqual([]);

        await getButton(page, 'Leave Live').click();
        await expect(getButton(page, 'Latest analysis')).toBeVisible();
        await page.evaluate(applyFontScale, 2);
        await expect.poll(() => listClippedMasses(page)).toEqual([]);
    });
}
