import type { Page } from '@playwright/test';

import { expect, getButton, getExactButton, getField, getMetric, test } from './support';

const chooseSetAction = async (page: Page, name: string) => {
    await getButton(page, 'Set actions').click();
    await getButton(page.getByRole('dialog'), name).click();
};

for (const { unit, typedLoad, load, volume } of [
    { unit: 'lb', typedLoad: '225', load: '225.0', volume: '1,125.0 lb' },
    { unit: 'kg', typedLoad: '61,25', load: '61.25', volume: '306.25 kg' },
]) {
    test(`reads ${typedLoad} ${unit} back as ${load}, and the volume follows`, async ({
        account,
        app,
        kiosk,
        page,
    }) => {
        await account.api.patch('/me', { unit });
        await kiosk.pairAccount(account);
        const { setId } = await kiosk.postSet();
        await app.launchSignedIn(account, '/live');
        await expect(page.getByTestId('newest-set')).toContainText(unit);
        const loadField = getField(page, 'Load');

        await chooseSetAction(page, 'Edit set');
        await loadField.fill(typedLoad);
        await getButton(page, 'Save').click();

        await expect(getMetric(page, `Session volume: ${volume}`)).toBeVisible();
        await expect(page.getByTestId('newest-set')).toContainText(`${load} ${unit} × 5`);
        await getButton(page, 'Leave Live').click();
        await expect(getMetric(page, `Volume: ${volume}`)).toBeVisible();

        await app.launch(`/sets/${setId}/edit`);
        await expect(loadField).toHaveValue(load);
    });
}

test('keeps a warm-up in the volume and out of the trend', async ({ account, app, page }) => {
    await account.seedSessions([{ sets: [{ recordedAt: '2027-01-07T10:00:00Z', loadKg: 60 }] }]);
    await app.launchSignedIn(account, '/reports');
    const trends = page.getByRole('region', { name: 'Trends' });
    await getButton(trends, '60 kg × 5').click();

    await chooseSetAction(page, 'Mark as warm-up');
    await getExactButton(page, 'Back').click();

    await expect(trends).toContainText('No squats in this range');
    await expect(getMetric(page, 'Volume: 300 kg')).toBeVisible();
});

test('opens a set from Live offline after a relaunch, with corrections disabled', async ({
    account,
    app,
    kiosk,
    network,
    page,
}) => {
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    await expect(page.getByText('Ready when you are')).toBeVisible();
    const { setId } = await kiosk.postSet({ pattern: 'forefoot' });
    await expect
        .poll(() => page.evaluate(() => Object.keys(localStorage)))
        .toEqual(expect.arrayContaining([`frames\\${setId}`, `account\\query:set:${setId}`]));

    await network.goOffline();
    await app.launch('/live');
    await page.getByTestId('newest-set').click();

    await expect(page.getByTestId('soles-card')).toContainText('More load on the forefoot');
    await expect(page.getByRole('slider', { name: 'Playback position' })).toBeVisible();
    await getButton(page, 'Set actions').click();
    const disabledActions = page.getByRole('dialog').getByRole('button', { disabled: true });
    await expect(disabledActions).toHaveText([
        /Edit set.*back online/,
        /Tags.*back online/,
        /Mark as warm-up.*back online/,
        /Leave out of trends.*back online/,
        /Delete set.*back online/,
    ]);

    await network.goOnline();
    await expect(disabledActions).toHaveCount(0);
});

test("a toast lies between the header's buttons", async ({ openSet, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openSet({});
    const toast = page.locator('[aria-live]').filter({ hasText: 'Marked as warm-up' });

    const [toastBox] = await Promise.all([
        toast.boundingBox(),
        chooseSetAction(page, 'Mark as warm-up'),
    ]);

    expect(toastBox).toMatchObject({ x: 64, width: 192 });
});
