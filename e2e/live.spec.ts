import { convertToKg } from '@solemap/core';
import type { Page } from '@playwright/test';

import { expect, expectNoAxeViolations, test } from './support';
import { applyFontScale } from './support/screenshots/font-scale';

test('keeps the link and every set through leaving Live and a relaunch', async ({
    app,
    account,
    kiosk,
    page,
}) => {
    const newestSet = page.getByTestId('newest-set');
    await kiosk.linkAccount(account);
    await app.launchSignedIn(account, '/live');
    await expect(page.getByText('Ready when you are')).toBeVisible();
    await expectNoAxeViolations(page);
    await kiosk.postSet();
    await expect(newestSet).toContainText('60 kg × 5');

    await page.getByRole('button', { name: 'Leave Live' }).click();
    await kiosk.postSet({ pattern: 'forefoot' });
    await expect(page.getByRole('group', { name: 'Volume: 600 kg' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Latest analysis' })).toContainText('forefoot');
    await expectNoAxeViolations(page);
    await page.getByRole('button', { name: 'History' }).click();
    await expect(page.getByRole('button', { name: /^Squat · 2 sets/ })).toBeVisible();

    await app.launch();
    await page.getByRole('button', { name: 'Linked to Rack 2' }).click();
    await expect(newestSet).toContainText(/Toe share · set\s1:\s\d+%/);
    await expect(page.getByRole('button', { name: /^Set 1 / })).toBeVisible();
    await expectNoAxeViolations(page);

    await page.getByRole('button', { name: 'End session' }).click();
    await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
    await expect(page.getByText('Not linked')).toBeVisible();
    expect((await account.api.get('/pairings/active')).data.pairing).toBeNull();
});

test('keeps its sets offline and catches up by itself', async ({
    app,
    account,
    kiosk,
    network,
    page,
}) => {
    const banner = page.getByRole('status').getByText('Offline — showing saved data');
    await kiosk.linkAccount(account);
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');
    await expect(page.getByTestId('newest-set')).toBeVisible();

    network.blockApi();
    await expect(banner).toBeVisible();
    await kiosk.postSet({ loadKg: 80 });
    await expect(page.getByTestId('newest-set')).toContainText('60 kg × 5');
    for (const name of ['Increase load', 'Decrease load', 'Change mode', 'End session']) {
        await expect(page.getByRole('button', { name })).toBeDisabled();
    }
    await expectNoAxeViolations(page);

    await network.goOnline();
    await expect(page.getByTestId('newest-set')).toContainText('80 kg × 5');
    await expect(banner).toBeHidden();
    await expect(page.getByRole('button', { name: 'Increase load' })).toBeEnabled();
});

test('changes the load and the mode without a new scan', async ({ app, account, kiosk, page }) => {
    const getPairing = async () => (await account.api.get('/pairings/active')).data.pairing;
    await kiosk.linkAccount(account, { loadKg: 40 });
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');

    await page.getByRole('button', { name: 'Increase load' }).click({ clickCount: 8 });
    await expect.poll(getPairing).toMatchObject({ loadKg: 60 });
    await kiosk.postSet();

    await page.getByRole('button', { name: 'Load for the next set: 60 kg' }).click();
    await page.getByRole('textbox', { name: 'Load' }).fill('80');
    await expectNoAxeViolations(page);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(getPairing).toMatchObject({ loadKg: 80 });
    await kiosk.postSet();
    await expect(page.getByRole('group', { name: 'Session volume: 900 kg' })).toBeVisible();

    await page.getByRole('button', { name: 'Change mode' }).click();
    await page.getByRole('radio', { name: 'PT' }).click();
    await expectNoAxeViolations(page);
    await page.getByRole('button', { name: 'Confirm' }).click();
    await expect(page.getByRole('heading', { name: 'Squat · 3 sets · 900 kg' })).toBeVisible();

    await kiosk.postSet({ pattern: 'drift', seed: 1 });
    await expect(page.getByTestId('newest-set')).toContainText(/Left share rose .* over 5 reps/);
    await expect(page.getByRole('textbox', { name: 'Coach note for this session' })).toBeVisible();
    await expectNoAxeViolations(page);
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
        app,
        account,
        kiosk,
        page,
    }) => {
        await account.api.patch('/me', { unit });
        await kiosk.linkAccount(account, { loadKg: convertToKg(load, unit) });
        await kiosk.postSet({ reps });
        await page.setViewportSize({ width: 320, height: 568 });
        await app.launchSignedIn(account, '/live');

        await expect(page.getByRole('group', { name: expectedVolume })).toBeVisible();
        expect(await listClippedMasses(page)).toEqual([]);
        await page.evaluate(applyFontScale, 2);
        expect(await listClippedMasses(page)).toEqual([]);

        await page.getByRole('button', { name: 'Leave Live' }).click();
        await expect(page.getByRole('button', { name: 'Latest analysis' })).toBeVisible();
        await page.evaluate(applyFontScale, 2);
        expect(await listClippedMasses(page)).toEqual([]);
    });
}
