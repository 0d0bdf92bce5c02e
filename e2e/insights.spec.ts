import { shiftDay } from '@solemap/core';

import { expect, getButton, getExactButton, getOfflineBanner, openTab, test } from './support';

test.use({ startTime: '2027-01-07T19:00:00Z' });

/** Twelve sessions in six weeks. The shoes alternate, and the balance changes after the sixth. */
test.beforeEach(async ({ account, app }) => {
    await account.seedSessions(
        Array.from({ length: 12 }, (_, index) => {
            const heel = index % 2 ? 0.49 : 0.38;
            return {
                sets: [0, 1].map((minute) => ({
                    recordedAt: `${shiftDay('2026-11-26', Math.floor(3.5 * index))}T18:0${minute}:00Z`,
                    loadKg: 100,
                    tags: [index % 2 ? 'Heeled' : 'Flat'],
                    profile: {
                        leftShare: index < 6 ? 0.43 : 0.49,
                        shares: { toe: 0.72 - heel, heel, inner: 0.12, outer: 0.16 },
                    },
                })),
            };
        }),
    );
    await app.launchSignedIn(account);
});

test('chooses, changes and removes the focus, which reads offline', async ({
    account,
    app,
    network,
    page,
}) => {
    const card = getButton(page, /^Your focus/);
    const getStoredFocus = async () => (await account.api.get('/me')).data.focus;
    await getButton(page, 'Choose a focus').click();
    await page.getByRole('radio', { name: '6 weeks ago' }).click();
    await getExactButton(page, 'Save').dblclick();

    await expect(card).toContainText('43/57 → 49/51');
    await expect(card).toContainText('About 6 points less on the right at the same load');
    expect(await getStoredFocus()).toEqual({
        exercise: 'squat',
        measure: 'leftShare',
        startDay: '2026-11-26',
    });

    network.blockApi();
    await app.launch();
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(card).toContainText('43/57 → 49/51');
    await network.goOnline();
    await app.launch();

    await card.click();
    await page.getByRole('radio', { name: 'Deadlift' }).click();
    await getExactButton(page, 'Save').click();
    await expect(card).toContainText('6 more sessions needed');

    await app.launch('/focus');
    await getButton(page, 'Remove focus').click();
    await expect(getButton(page, 'Choose a focus')).toBeVisible();
    expect(await getStoredFocus()).toBeNull();
});

test('filters Trends by tag, and compares tags offline', async ({ network, page }) => {
    await openTab(page, 'Reports');
    const trends = page.getByRole('region', { name: 'Trends' });
    await expect(trends).toContainText('over 24 work sets');
    await network.goOffline();
    await trends.getByRole('radio', { name: 'Heeled' }).click();
    await expect(trends).toContainText('over 12 work sets');

    await getButton(page, 'Compare tags').click();
    const chooseOption = (group: string, name: string) =>
        page
            .getByRole('radiogroup', { name: group, exact: true })
            .getByRole('radio', { name })
            .click();
    await chooseOption('Tag', 'Heeled');
    const comparison = page.getByTestId('tag-comparison');
    await expect(comparison).toContainText('Heeled, 12 sets, against the rest, 12:');
    await chooseOption('Against', 'Flat');
    await expect(comparison).toContainText(
        /Heeled, 12 sets, against Flat, 12: heel share 4[89]% against 3[78]%/,
    );
    await expect(page.getByRole('heading', { name: '12 sets with Heeled' })).toBeVisible();

    await chooseOption('Exercise', 'Deadlift');
    await expect(comparison).toContainText('3 with Heeled · 3 with Flat');

    await getButton(page, /^Squat · 100\skg/)
        .first()
        .click();
    await expect(page.getByRole('heading', { name: '100 kg × 5' })).toBeVisible();
});
