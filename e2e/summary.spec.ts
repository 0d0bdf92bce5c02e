import {
    expect,
    expectNoAxeViolations,
    expectScreen,
    getButton,
    getExactButton,
    getMetric,
    test,
} from './support';
import { COACHED_VISIT, LAST_VISIT, scheduleSets } from './support/summary-sessions';

const HEADLINE = 'Closer to even by the last set';
const DETAIL = 'Left / right: 57 / 43 in set 1, and 51 / 49 in set 5';
const COMPARISON = 'Less on the left than last time. Left / right: 54 / 46, against 61 / 39';

test('End session opens the summary of each session of the workout', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    const pairing = await kiosk.pairAccount(account);
    await kiosk.postSet();
    await account.api.patch(`/pairings/${pairing.id}`, { mode: 'deadlift', loadKg: 100 });
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');
    const shareRequests: string[] = [];
    page.on(
        'request',
        (request) => request.url().endsWith('/share-links') && shareRequests.push(request.url()),
    );

    await getButton(page, 'End session').dblclick({ delay: 100 });

    await expectScreen(page, 'Deadlift');
    await expect(getMetric(page, 'Session volume: 500 kg')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveText(['Squat', 'Deadlift']);
    await page.getByRole('radio', { name: 'Squat' }).click();
    await expectScreen(page, 'Squat');
    await expect(getMetric(page, 'Session volume: 300 kg')).toBeVisible();
    await getExactButton(page, 'Back').click();
    await expect(page.getByText('Not linked')).toBeVisible();
    expect(shareRequests).toEqual([]);
});

test('the shared page says what the app says, until sharing stops', async ({
    account,
    app,
    browser,
    page,
}) => {
    const [, { id }] = await account.seedSessions([LAST_VISIT, COACHED_VISIT]);
    await app.launchSignedIn(account, `/sessions/${id}`);
    const sharedUrl = new Promise<string>((resolve) =>
        page.once('dialog', (dialog) => dialog.accept().then(() => resolve(dialog.defaultValue()))),
    );
    await getButton(page, 'Share summary').click();
    const sharedPage = await browser.newPage({ javaScriptEnabled: false });
    await sharedPage.goto(await sharedUrl);

    for (const target of [page, sharedPage]) {
        await expect(target.getByRole('heading', { name: HEADLINE })).toBeVisible();
        await expect(target.getByText(DETAIL)).toBeVisible();
        await expect(target.getByText(COMPARISON)).toBeVisible();
        await expect(target.getByRole('img', { name: 'Set 1: Left 57%' })).toBeVisible();
        await expect(target.getByRole('img', { name: 'Last time · 97.5 kg' })).toBeVisible();
    }
    await expectNoAxeViolations(page);

    await getButton(page, 'Session actions').click();
    await getButton(page, 'Stop sharing').click();
    await getExactButton(page, 'Stop sharing').click();
    await expect(page.getByText('Sharing stopped')).toBeVisible();
    await sharedPage.reload();
    await expectScreen(sharedPage, 'This link no longer works');
    await sharedPage.close();
});

test('offline, the summary shows a saved last visit and never an older one', async ({
    account,
    app,
    network,
    page,
}) => {
    const olderVisit = { sets: scheduleSets('2026-11-20T17:45:00Z', [{ loadKg: 90 }]) };
    const [, , { id }] = await account.seedSessions([olderVisit, LAST_VISIT, COACHED_VISIT]);
    await app.launchSignedIn(account, `/sessions/${id}`);
    await expect(page.getByText(COMPARISON)).toBeVisible();
    await page.waitForFunction(() => localStorage['account\\query:month:2026-11']);

    await network.goOffline();
    await app.launch(`/sessions/${id}`);
    await expect(page.getByText(COMPARISON)).toBeVisible();
    await expect(getButton(page, 'Share summary')).toBeDisabled();

    await page.evaluate(() => localStorage.removeItem('account\\query:month:2026-12'));
    await app.launch(`/sessions/${id}`);
    await expect(page.getByText('Earlier visits are not saved on this phone')).toBeVisible();
    await expect(page.getByText(DETAIL)).toBeVisible();
    await expect(page.getByText('Last time')).toBeHidden();
});

const PRINT_CASES = [
    { setCount: 8, exerciseCount: 1 },
    { setCount: 16, exerciseCount: 1 },
    { setCount: 6, exerciseCount: 2 },
    { setCount: 60, exerciseCount: 2 },
];
const LONGEST_NOTES = [
    'Heels down. '.repeat(41),
    '뒤'.repeat(500),
    '💪'.repeat(500),
    'a\n'.repeat(250),
];

for (const { setCount, exerciseCount } of PRINT_CASES) {
    test(`${setCount} sets of ${exerciseCount} exercises print on one sheet`, async ({
        account,
        monitor,
        page,
        server,
    }) => {
        const sets = Array.from({ length: setCount }, (_, index) => ({
            loadKg: 100 + index / 4,
            reps: 1,
            exercise: (['squat', 'deadlift'] as const)[index % exerciseCount],
        }));
        const driftingSets = sets.map((set, index) => ({
            ...set,
            profile: { leftShare: 0.2 + (0.2 * index) / setCount },
        }));
        const [, session] = await account.seedSessions([
            { mode: 'pt', sets: scheduleSets('2026-12-29T10:00:00Z', sets.slice(0, 4)) },
            { mode: 'pt', sets: scheduleSets('2027-01-07T10:00:00Z', driftingSets) },
        ]);
        const { api } = account;
        await api.patch('/me', { unit: 'lb', displayName: 'W'.repeat(100) });
        await api.patch(`/sets/${session.sets[0].id}`, {
            tags: [...'ABCDE'].map((letter) => letter.repeat(24)),
        });
        monitor.allowOrigin(server.url);

        for (const [index, language] of ['en', 'ko', 'de', 'es'].entries()) {
            await api.patch(`/sessions/${session.id}`, { coachNote: LONGEST_NOTES[index] });
            const { data } = await api.post(`/sessions/${session.id}/share-links`, { language });
            await page.goto(data.url);
            await expect(page.getByRole('listitem')).toHaveCount(setCount);

            for (const format of ['A4', 'Letter']) {
                const path = test.info().outputPath(`${language}-${format}.pdf`);
                const pdf = (await page.pdf({ format, path })).toString('latin1');
                expect.soft(pdf.match(/\/Type \/Page\b/g), path).toHaveLength(1);
            }
        }
    });
}
