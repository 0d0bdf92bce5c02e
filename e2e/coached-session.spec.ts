import { readFileSync } from 'node:fs';

import {
    expect,
    getButton,
    getCoachNoteField,
    getExactButton,
    getField,
    openTab,
    test,
} from './support';

const COACH_NOTE = 'Sit between the heels.';

test('a trainer gives a cue, sees what it changed, and exports the sets', async ({
    account,
    app,
    camera,
    kiosk,
    page,
}) => {
    const postSet = async (pattern: 'forefoot' | 'even') => {
        const { setId } = await kiosk.postSet({ pattern });
        const { data } = await account.api.get(`/sets/${setId}?frames=false`);
        return { setId, toePercent: Math.round(data.analysis.meanShares.toe * 100) };
    };
    const newestSet = page.getByTestId('newest-set');

    await test.step('link in PT mode', async () => {
        await app.launchSignedIn(account);
        await getExactButton(page, 'Scan kiosk').click();
        camera.showQrCode((await kiosk.createNonce()).qrPayload);
        await page.getByRole('radio', { name: 'PT' }).click();
        await getField(page, 'Load').fill('60');
        await getExactButton(page, 'Confirm').click();
        await expect(page.getByText('Ready when you are')).toBeVisible();
    });

    const forefootSet = await postSet('forefoot');
    await test.step('note a cue after a forefoot set', async () => {
        await expect(newestSet).toContainText('More load on the forefoot');
        await newestSet.click();
        await expect(page.getByTestId('soles-card')).toBeVisible();
        await getCoachNoteField(page).fill(COACH_NOTE);
        await getExactButton(page, 'Save').click();
        await expect(page.getByText('Coach note saved')).toBeVisible();
        await getExactButton(page, 'Back').click();
    });

    const evenSet = await postSet('even');
    await test.step('compare the even set that follows', async () => {
        await expect(newestSet).toContainText(`was ${forefootSet.toePercent}% in set 1`);
        await getExactButton(page, 'Set actions').click();
        await getButton(page, /^Compare/).click();
        const change = `from ${forefootSet.toePercent}% to ${evenSet.toePercent}%`;
        await expect(page.getByRole('heading', { name: `Toe share fell ${change}` })).toBeVisible();
        await expect(
            page.getByRole('group', {
                name: `Toe share: ${change}, −${forefootSet.toePercent - evenSet.toePercent} pts`,
            }),
        ).toBeVisible();
        await expect(page.getByRole('img', { name: /^Center of gravity paths/ })).toBeVisible();
        await getExactButton(page, 'Back').click();
    });

    await test.step('read the trend', async () => {
        await getExactButton(page, 'Leave Live').click();
        await openTab(page, 'Reports');
        await expect(
            page.getByRole('img', {
                name: `Toe share over time: 2 sets, between ${evenSet.toePercent}% and ${forefootSet.toePercent}%.`,
            }),
        ).toBeVisible();
    });

    await test.step('export both sets with the note', async () => {
        await openTab(page, 'Settings');
        const [download] = await Promise.all([
            page.waitForEvent('download'),
            getButton(page, /^Export CSV/).click(),
        ]);
        const [, ...rows] = readFileSync(await download.path(), 'utf8')
            .trim()
            .split('\r\n');
        expect(rows).toHaveLength(2);
        for (const { setId } of [forefootSet, evenSet]) {
            expect(rows.find((row) => row.includes(setId))).toContain(COACH_NOTE);
        }
    });
});
