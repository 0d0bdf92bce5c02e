import type { Page } from '@playwright/test';

import { expect, expectScreen, getButton, getMetric, openTab, test } from './support';

const openDeletionDialog = async (page: Page) => {
    await getButton(page, 'Set actions').click();
    const sheet = page.getByRole('dialog', { name: /^Set/ });
    await getButton(sheet, 'Delete set').click();
    // The dialog must stay open when the sheet's closing animation ends.
    await expect(sheet).toBeHidden();
    return page.getByRole('dialog', { name: 'Delete this set?' });
};

const listStorageKeysWith = (page: Page, text: string) =>
    page.evaluate(
        (searchText) =>
            Object.entries(localStorage)
                .filter((entry) => entry.join().includes(searchText))
                .map(([key]) => key),
        text,
    );

test('removes a set from Live, Home, History, Reports and the offline cache', async ({
    account,
    app,
    kiosk,
    network,
    page,
}) => {
    await kiosk.pairAccount(account);
    await kiosk.postSet({ loadKg: 40 });
    const { setId } = await kiosk.postSet({ loadKg: 60 });
    await app.launchSignedIn(account, '/reports');
    await expect(getMetric(page, 'Volume: 500 kg')).toBeVisible();
    await openTab(page, 'Home');
    await getButton(page, /Linked to Rack 2/).click();
    await expect.poll(() => listStorageKeysWith(page, setId)).toContain(`frames\\${setId}`);

    const dialog = await openDeletionDialog(page);
    // No read gets an answer from here on, so only the app's own edits can update its caches.
    await page.route(`${network.apiUrl}/{sets,sessions}?*`, () => {});
    await getButton(dialog, 'Delete').click();

    await expect(getMetric(page, 'Session volume: 200 kg')).toBeVisible();
    // The long poll can update Live before the response to the deletion arrives.
    await expect.poll(() => listStorageKeysWith(page, setId)).toEqual([]);

    await network.goOffline();
    await app.launch();
    await expect(getMetric(page, 'Volume: 200 kg')).toBeVisible();
    await expect(getButton(page, /Latest analysis.*40\skg/)).toBeVisible();
    await openTab(page, 'History');
    await expect(getButton(page, /^Squat · 1\sset · 200\skg/)).toBeVisible();
    await openTab(page, 'Reports');
    await expect(page.getByRole('img', { name: /^Toe share over time: 1 set/ })).toBeVisible();
    await expect(getMetric(page, 'Volume: 200 kg')).toBeVisible();
    await expect(page.getByText('60 kg × 5')).toHaveCount(0);
});

test('says that the last set takes its session and note along', async ({ account, app, page }) => {
    await account.seedSessions([
        {
            mode: 'pt',
            coachNote: 'Sit between the heels.',
            sets: [{ recordedAt: '2027-01-07T10:00:00Z', loadKg: 60 }],
        },
    ]);
    await app.launchSignedIn(account, '/history');
    const sessionRow = getButton(page, /^PT · 1\sset/);
    await sessionRow.click();
    await getButton(page, /^Set\s1/).click();

    const dialog = await openDeletionDialog(page);
    await expect(dialog).toContainText('the session and its coach note will be deleted too');
    await getButton(dialog, 'Delete').click();

    await expectScreen(page, 'History');
    await expect(sessionRow).toHaveCount(0);
    expect(await listStorageKeysWith(page, 'Sit between the heels.')).toEqual([]);
});

test('deletes the confirmed set when a newer one arrives meanwhile', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    await kiosk.pairAccount(account);
    await kiosk.postSet({ loadKg: 40 });
    await app.launchSignedIn(account, '/live');
    const dialog = await openDeletionDialog(page);

    await kiosk.postSet({ loadKg: 60 });
    await expect(page.getByTestId('newest-set')).toContainText('60 kg × 5');
    await expect(dialog).toContainText('40 kg × 5');
    await getButton(dialog, 'Delete').click();

    await expect(getMetric(page, 'Session volume: 300 kg')).toBeVisible();
});
