import { expect, expectNoAxeViolations, getButton, getMetric, test } from './support';

const MAX_TOUCH_COUNT = 6;
const COACH_NOTE = 'Whole foot down on the way up.';
const PLANNED_SETS = [20, 60, 80, 100, 100, 100, 100, 100].map((loadKg) => ({
    loadKg,
    isWarmup: loadKg < 100,
}));

test.beforeEach(({ account }) =>
    account.seedSessions([
        { sets: [{ recordedAt: '2026-12-20T18:00:00Z', loadKg: 90 }] },
        {
            mode: 'pt',
            coachNote: COACH_NOTE,
            sets: PLANNED_SETS.map((set, index) => ({
                ...set,
                recordedAt: `2026-12-30T18:0${index}:00Z`,
            })),
        },
        { mode: 'deadlift', sets: [{ recordedAt: '2027-01-05T18:00:00Z', loadKg: 140 }] },
    ]),
);

test('three warm-ups and a heavier 5 × 5 take at most 6 touches after Confirm', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    const getChip = (text: string) => page.getByRole('radio').getByText(text, { exact: true });
    const liftSet = async (loadKg: number) => {
        await expect
            .poll(async () => (await account.api.get('/pairings/active')).data.pairing.loadKg)
            .toBe(loadKg);
        return kiosk.postSet();
    };
    await kiosk.pairAccount(account, { mode: undefined });
    await app.launchSignedIn(account, '/choose-mode');
    await page.getByRole('radio', { name: 'Squat' }).click();
    await expect(page.getByRole('textbox', { name: 'Load' })).toHaveValue('100');
    await getButton(page, 'Confirm').click();
    const touches = await page.evaluateHandle(() => {
        const counter = { count: 0 };
        addEventListener('pointerdown', () => counter.count++, true);
        return counter;
    });
    await expect(page.getByText(COACH_NOTE)).toBeInViewport();
    await expect(page.getByRole('radio')).toHaveText(['W 20', 'W 60', 'W 80', '100']);
    // A chip that needed scrolling would cost a touch that the counter misses.
    for (const text of ['W 20', '100']) await expect(getChip(text)).toBeInViewport({ ratio: 1 });

    for (const loadKg of [20, 60, 80]) {
        await getChip(`W ${loadKg}`).tap();
        await liftSet(loadKg);
    }
    await getChip('100').tap();
    await getButton(page, 'Increase load').tap();
    for (let index = 0; index < 4; index++) await liftSet(102.5);
    const { sessionId } = await liftSet(102.5);

    await expect(page.getByTestId('newest-set')).toContainText('Set 5 · 102.5 kg × 5');
    await expect(getButton(page, /^Warm-up · /)).toHaveCount(3);
    const touchCount = await touches.evaluate(({ count }) => count);
    expect(touchCount).toBeGreaterThan(0);
    expect(touchCount).toBeLessThanOrEqual(MAX_TOUCH_COUNT);
    expect((await account.api.get(`/sessions/${sessionId}`)).data.sets).toMatchObject(
        PLANNED_SETS.map((set) => (set.isWarmup ? set : { ...set, loadKg: 102.5 })),
    );
    await expectNoAxeViolations(page);
});

test('shows the last loads and coach note offline after a relaunch', async ({
    account,
    app,
    kiosk,
    network,
    page,
}) => {
    const chips = getMetric(page, 'Recent loads').getByRole('radio');
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    await expect(chips).toHaveCount(4);

    await network.goOffline();
    await app.launch('/live');

    await expect(chips).toHaveText(['W 20', 'W 60', 'W 80', '100']);
    await expect(chips.first()).toBeDisabled();
    await expect(page.getByText(COACH_NOTE)).toBeVisible();
});

test('opens a long ramp at its start, and after a set at the current load', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    const sets = [20, 60, 80, 100, 120, 140, 160, 180].map((loadKg, index) => ({
        recordedAt: `2027-01-06T18:0${index}:00Z`,
        loadKg,
    }));
    await account.seedSessions([{ sets }]);
    await kiosk.pairAccount(account, { loadKg: 160 });

    await app.launchSignedIn(account, '/live');

    await expect(page.getByRole('radio', { name: '160 kg' })).toBeChecked();
    await expect(page.getByRole('radio').first()).toBeInViewport({ ratio: 1 });

    await kiosk.postSet();
    await expect(page.getByTestId('newest-set')).toBeVisible();
    await getButton(page, 'Leave Live').click();
    await getButton(page, 'Linked to Rack 2').click();
    await expect(page.getByRole('radio', { name: '180 kg' })).toBeInViewport({ ratio: 1 });
});
