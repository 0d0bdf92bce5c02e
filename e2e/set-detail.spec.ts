import { listRecordingNames } from '../dev/sets/recordings';
import {
    DEFAULT_SET,
    expect,
    expectNoAxeViolations,
    getButton,
    getExactButton,
    test,
} from './support';

test('every chart has a spoken summary, and a number explains itself', async ({
    openSet,
    page,
}) => {
    await openSet({ pattern: 'forefoot' });
    await getButton(page, 'More numbers').click();

    for (const name of [
        /^Left foot: Toe [56]\d%, Heel \d+%, Inner \d+%, Outer \d+%$/,
        /^Right foot: Toe [56]\d%/,
        /^Color scale/,
        /^Left \/ right balance of every rep/,
        /^Zone shares over .* Both feet: Toe from \d+% to \d+%/,
        /^Path of the center of gravity.* Descent: Toward the toes in \d of 5 reps.* Ascent: Toward the heels/,
        /^Left share by rep: first \d+%/,
        /^Heel share by rep/,
        /^Rep time by rep/,
    ]) {
        await expect(page.getByRole('img', { name })).toBeVisible();
    }
    await expect(page.getByTestId('reference-notes-card')).toHaveText(
        /does not diagnose.*More load on the forefoot.*middle of the foot/,
    );
    await page.getByRole('radio', { name: 'Right' }).click();
    await expect(page.getByRole('img', { name: /^Zone shares .* Right foot:/ })).toBeVisible();
    await page.getByRole('radio', { name: 'Average rep' }).click();
    await expect(page.getByRole('img', { name: /^Zone shares over [1-3]\.\d\ss/ })).toBeVisible();
    await expectNoAxeViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectNoAxeViolations(page);

    await getButton(page, '95% ellipse').click();
    await expect(page.getByRole('dialog')).toContainText('The area of the oval');
    await expectNoAxeViolations(page);
});

test('the guide opens by itself once, and again on request', async ({ app, openSet, page }) => {
    const { id } = await openSet();
    await getButton(page, 'Next tip').click();
    await expect(page.getByText('Press play to watch')).toBeVisible();
    await getButton(page, 'Close the guide').click();
    await expect(page.getByText('Tip 2 of 3')).toBeHidden();

    await app.launch(`/sets/${id}`);
    await expect(page.getByTestId('soles-card')).toBeVisible();
    await expect(page.getByText('Tip 1 of 3')).toBeHidden();
    await getButton(page, 'How to read a set').click();
    await expect(page.getByText('Tip 1 of 3')).toBeVisible();
});

test('a deadlift leads with the pull, and its first rep has no descent', async ({
    openSet,
    page,
}) => {
    await openSet({}, { mode: 'deadlift' });
    const firstRow = getButton(page, /^Rep 1:/);

    await expect(page.getByTestId('cog-card')).toHaveText(/Pull.*Descent/);
    await expect(page.getByRole('radio', { name: 'Pull' })).toBeChecked();
    await expect(firstRow).not.toContainText('–');

    await page.getByRole('radio', { name: 'Descent' }).click();
    await expect(firstRow).toContainText('––');
    await expect(firstRow).toHaveAccessibleName(/Front\/back Not measured, Side Not measured/);
});

test('earlier sets give a usual range and a comparison', async ({ account, openSet, page }) => {
    const [{ sets }] = await account.seedSessions([
        {
            sets: [60, 60, 60, 80, 80].map((loadKg, index) => ({
                ...DEFAULT_SET,
                loadKg,
                seed: index,
                recordedAt: `2027-01-04T18:0${index}:00Z`,
            })),
        },
    ]);
    const { id } = await openSet({ pattern: 'forefoot' });

    await expect(page.getByText(/^Toe share is usually [23]\d%\sto\s3\d% for you$/)).toBeVisible();
    await getButton(page, 'More numbers').click();
    await expect(
        getButton(page, /^Toe share: (59|60|61)% · Usual: [23]\d% to 3\d%$/),
    ).toBeVisible();
    await getButton(page, 'Compare with an earlier set').click();
    await expect(page).toHaveURL(`/sets/${id}/compare?with=${sets[2].id}`);
});

for (const [name, set, expectedText] of [
    ['1 rep', { reps: 1 }, 'Close to even on both feet'],
    ['200 reps', { reps: 200, durationMs: 600_000, pattern: 'heel' }, 'More load on the heels'],
    ['one foot off', { pattern: 'oneFootOff' }, /Foot off.*Left\s1000\sRight/],
    ['an empty platform', { pattern: 'emptyPlatform' }, /No load was recorded.*Left\s––\sRight/],
] as const) {
    test(`a set with ${name} shows and plays without NaN`, async ({ openSet, page }) => {
        const expectFiniteValues = async () =>
            expect(await page.getByRole('main').innerHTML()).not.toMatch(/NaN|Infinity|undefined/);

        await openSet(set);
        await expect(page.getByTestId('soles-card')).toContainText(expectedText);
        await expect(page.getByTestId('cog-card')).toBeVisible();
        await getButton(page, 'More numbers').click();
        await expectFiniteValues();

        await page.getByRole('radio', { name: 'Rep 1', exact: true }).click();
        await expect(page.getByTestId('playback-position')).toHaveText('Rep 1 · Bottom');
        await expectFiniteValues();

        await getExactButton(page, 'Play').click();
        await expect(page.getByText('Average of rep 1')).toBeVisible();
        await expectFiniteValues();
        await expectNoAxeViolations(page);
    });
}

test('offline without frames, the summary shows and playback follows the network', async ({
    app,
    network,
    openSet,
    page,
}) => {
    await page.route('**/sets/*/frames', () => {}, { times: 1 });
    const { id } = await openSet({ pattern: 'forefoot' });
    await network.goOffline();
    await app.launch(`/sets/${id}`);

    await expect(page.getByText('Playback is not saved on this phone')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'More load on the forefoot' })).toBeVisible();
    await expect(page.getByTestId('rep-row')).toHaveCount(5);
    await expect(page.getByRole('radio', { name: 'Rep 1' })).toBeDisabled();
    await expectNoAxeViolations(page);

    await network.goOnline();
    await expect(page.getByRole('slider')).toBeVisible();
});

test('a saved set that was deleted on another phone says so', async ({
    account,
    app,
    monitor,
    openSet,
    page,
}) => {
    const { id } = await openSet();
    monitor.allowFailures(404);
    await account.api.delete(`/sets/${id}`);
    await app.launch(`/sets/${id}`);

    await expect(page.getByText('This set was deleted')).toBeVisible();
    await expect(page.getByTestId('soles-card')).toBeHidden();
    await expectNoAxeViolations(page);
});

for (const [recording, expectedSentence, changeCount] of [
    ['opencap-squat-09', /Left share (rose|fell) from \d+% to \d+% over \d reps/, 1],
    ['opencap-squat-02', /Heel share (rose|fell) from \d+% to \d+% over \d reps/, 1],
    ['opencap-squat-04', 'Right foot: more load on the outer edge', 0],
] as const) {
    test(`${recording} gets its sentence`, async ({ account, app, kiosk, page }) => {
        test.skip(!listRecordingNames().includes(recording), 'Needs RECORDINGS_DIR');
        await kiosk.pairAccount(account);
        const { setId } = await kiosk.postSet({ recording });
        await app.launchSignedIn(account, `/sets/${setId}`);

        await getButton(page, 'More numbers').click();
        await expect(page.getByRole('main')).toContainText(expectedSentence);
        await expect(page.getByTestId('rep-change')).toHaveCount(changeCount);
    });
}
