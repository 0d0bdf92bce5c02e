import { readFileSync } from 'node:fs';

import { expect, test } from './support';

const COACH_NOTE = 'Sit between the heels.';

test('a trainer gives a cue, sees what it changed, and exports the sets', async ({
    account,
    app,
    camera,
    kiosk,
    page,
}) => {
    const pressButton = (name: string | RegExp) =>
        page.getByRole('button', { name, exact: true }).click();
    const postSet = async (pattern: 'forefoot' | 'even') => {
        const { setId } = await kiosk.postSet({ pattern });
        const { data } = await account.api.get(`/sets/${setId}?frames=false`);
        return { setId, toePercent: Math.round(data.analysis.meanShares.toe * 100) };
    };
    const newestSet = page.getByTestId('newest-set');

    await test.step('link in PT mode', async () => {
        await app.launchSignedIn(account);
        await pressButton('Scan kiosk');
        camera.showQrCode((await kiosk.createNonce()).qrPayload);
        await page.getByRole('radio', { name: 'PT' }).click();
        await page.getByRole('textbox', { name: 'Load' }).fill('60');
        await pressButton('Confirm');
        await expect(page.getByText('Ready when you are')).toBeVisible();
    });

    const first = await postSet('forefoot');
    await test.step('note a cue after a forefoot set', async () => {
        await expect(newestSet).toContainText('More load on the forefoot');
        await newestSet.click();
        await expect(page.getByTestId('soles-card')).toBeVisible();
        await page.getByRole('textbox', { name: 'Coach note' }).fill(COACH_NOTE);
        await pressButton('Save');
        await expect(page.getByText('Coach note saved')).toBeVisible();
        await pressButton('Back');
    });

    const second = await postSet('even');
    await test.step('compare the even set that follows', async () => {
        await expect(newestSet).toContainText(`set 1: ${first.toePercent}%`);
        await pressButton('Set actions');
        await pressButton(/^Compare/);
        const change = `from ${first.toePercent}% to ${second.toePercent}%`;
        await expect(page.getByRole('heading', { name: `Toe share fell ${change}` })).toBeVisible();
        await expect(
            page.getByRole('group', {
                name: `Toe share: ${change}, −${first.toePercent - second.toePercent} pts`,
            }),
        ).toBeVisible();
        await expect(page.getByRole('img', { name: /^Center of gravity paths/ })).toBeVisible();
        await pressButton('Back');
    });

    await test.step('read the trend', async () => {
        await pressButton('Leave Live');
        await page.getByRole('tab', { name: 'Reports' }).click();
        await expect(
            page.getByRole('img', {
                name: `Toe share over time: 2 sets, between ${second.toePercent}% and ${first.toePercent}%.`,
            }),
        ).toBeVisible();
    });

    await test.step('export both sets with the note', async () => {
        await page.getByRole('tab', { name: 'Settings' }).click();
        const [download] = await Promise.all([
            page.waitForEvent('download'),
            pressButton(/^Export CSV/),
        ]);
        const [, ...rows] = readFileSync(await download.path(), 'utf8')
            .trim()
            .split('\r\n');
        expect(rows).toHaveLength(2);
        for (const { setId } of [first, second]) {
            expect(rows.find((row) => row.includes(setId))).toContain(COACH_NOTE);
        }
    });
});
