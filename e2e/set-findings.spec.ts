import type { Route } from '@playwright/test';

import { listRecordingNames } from '../dev/sets/recordings';
import { DEFAULT_SET, expect, expectNoAxeViolations, getButton, test } from './support';
import { createWeighedSet } from './support/measured-set';

test('opencap-squat-09 leads with its drift, and names the peak of its balance', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    test.skip(!listRecordingNames().includes('opencap-squat-09'), 'Needs RECORDINGS_DIR');
    await kiosk.pairAccount(account);
    const { setId } = await kiosk.postSet({ recording: 'opencap-squat-09' });
    await app.launchSignedIn(account, `/sets/${setId}`);
    const soles = page.getByTestId('soles-card');
    const balance = page.getByTestId('balance-card');

    await expect(soles).toHaveText(
        /^More on the left with each rep.*52% to 57%.*Left\s5545\sRight/,
    );
    await expect(balance).toContainText('Furthest left on the way up: 60 / 40');
    await expect(page.getByTestId('balance-reps')).toHaveAttribute('d', /^(M[^M]+){5}$/);
    await expect(page.getByTestId('directions-ascent')).toContainText(
        'From the left, back toward the center',
    );

    await page.getByRole('radio', { name: 'Rep 5' }).click();
    await expect(soles).toHaveText(/^Rep 5 at the bottom.*Left\s6139\sRight/);
    await expect(balance).toContainText('At the bottom: 61 / 39');
    await getButton(page, 'Show the average').click();
    await expect(soles).toHaveText(/^More load on the left footAverage of rep 5.*Left\s57/);
});

test('the rep table has an arrow for each rep that the sentence counts', async ({
    openSet,
    page,
}) => {
    await openSet({ pattern: 'forefoot' });
    const rows = page.getByTestId('rep-row');

    await expect(page.getByTestId('directions-descent')).toContainText(
        'To the right in 3 of 5 reps',
    );
    await expect(rows.filter({ hasText: '→' })).toHaveCount(3);
    await expect(rows.nth(2)).toHaveAccessibleName(/Side 0\.01/);
});

test.describe('a weighed set', () => {
    test.beforeEach(async ({ account, app, kiosk }) => {
        await kiosk.pairAccount(account);
        const { setId } = await kiosk.postSet({ ...createWeighedSet() });
        await app.launchSignedIn(account, `/sets/${setId}`);
    });

    test('shows its speeds, and one tap takes the measured load', async ({ page }) => {
        await expect(page.getByText('Speed fell 25% from rep 2 to the last')).toBeVisible();
        await expect(
            page.getByRole('group', { name: /^Rep 5: 0\.45\sm\/s, \d+\scm$/ }),
        ).toBeVisible();
        await expect(page.getByText('Zones are estimated')).toBeVisible();
        await expect(page.getByText('The platform measured about 80 kg')).toBeVisible();
        await expectNoAxeViolations(page);

        await getButton(page, 'Use 80 kg').click();
        await expect(page.getByRole('heading', { name: '80 kg × 5' })).toBeVisible();
        await expect(page.getByTestId('measured-load')).toBeHidden();
    });

    test('"Not a rep" takes a rep out of the count and the analysis, reversibly', async ({
        page,
    }) => {
        const table = page.getByTestId('rep-table-card');

        await getButton(page, /^Rep 2:/).click();
        await table.getByRole('button', { name: 'Not a rep' }).dblclick({ delay: 100 });
        await expect(page.getByRole('heading', { name: '60 kg × 4' })).toBeVisible();
        await expect(getButton(page, 'Rep 2: Not a rep')).toBeVisible();
        await expect(page.getByRole('radio', { name: 'Rep 2 · Not a rep' })).toBeChecked();
        await expect(page.getByText('Speed fell 22% from rep 1')).toBeVisible();
        await expect(page.getByTestId('balance-reps')).toHaveAttribute('d', /^(M[^M]+){4}$/);

        await table.getByRole('button', { name: 'Count this rep' }).click();
        await expect(page.getByRole('heading', { name: '60 kg × 5' })).toBeVisible();
    });

    test('a pending exclusion blocks a second one, and its failure is shown', async ({
        monitor,
        page,
    }) => {
        const routes: Route[] = [];
        await page.route('**/sets/*', (route) =>
            route.request().method() === 'PATCH' ? routes.push(route) : route.fallback(),
        );
        for (const name of ['Rep 2', 'Rep 3']) {
            await page.getByRole('radio', { name }).click();
            await getButton(page, 'Not a rep').first().click();
            await page.getByRole('radio', { name: 'All reps' }).click();
        }
        expect(routes.map((route) => route.request().postDataJSON())).toEqual([
            { excludedRepIndexes: [2] },
        ]);

        monitor.allowFailures(400);
        await routes[0].continue({ postData: { excludedRepIndexes: [0] } });
        await expect(page.getByText('Solemap could not accept that')).toBeVisible();
        await expect(page.getByRole('heading', { name: '60 kg × 5' })).toBeVisible();
    });
});

test('the finding, the soles and the balance fit the first screen of a small phone', async ({
    openSet,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openSet({ pattern: 'forefoot' });
    await expect(page.getByRole('slider')).toBeVisible();
    for (const text of [/^More load on the forefoot$/, /^Left\s\d+$/]) {
        await expect(page.getByTestId('soles-card').getByText(text)).toBeInViewport({ ratio: 1 });
    }
});

test('a set whose only rep is excluded says so', async ({ openSet, page }) => {
    await openSet({ reps: 1 });
    await page.getByRole('radio', { name: 'Rep 1' }).click();
    await getButton(page, 'Not a rep').first().click();
    await expect(page.getByRole('heading', { name: '60 kg × 0' })).toBeVisible();

    await page.getByRole('radio', { name: 'All reps' }).click();
    await getButton(page, 'More numbers').click();
    await expect(page.getByRole('heading', { name: 'No rep is counted' })).toBeVisible();
    expect(await page.getByRole('main').innerHTML()).not.toMatch(/NaN|Infinity|undefined/);
});

test('a sensor fault has no finding, note or comparison', async ({ account, app, kiosk, page }) => {
    await kiosk.pairAccount(account);
    await kiosk.postSet();
    const { setId } = await kiosk.postSet({ pattern: 'forefoot', hasSensorFault: true });
    await app.launchSignedIn(account, `/sets/${setId}`);

    await expect(page.getByRole('heading', { name: 'A sensor was not working' })).toBeVisible();
    await expect(page.getByText('Squat · Set 2')).toBeVisible();
    await expect(page.getByText('There are no notes for this set.')).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText(/Toward the|Furthest|Compare with/);

    await app.launch(`/sets/${setId}/compare`);
    await expect(page.getByText('This set cannot be compared')).toBeVisible();
});

test('rows and the header count work sets, and show the exercise, tags and marks', async ({
    account,
    app,
    page,
}) => {
    const [{ id, sets }] = await account.seedSessions([
        {
            mode: 'pt',
            sets: [
                { ...DEFAULT_SET, recordedAt: '2027-01-07T18:10:00Z', isWarmup: true },
                { ...DEFAULT_SET, exercise: 'deadlift' },
            ],
        },
    ]);
    const changes = { tags: ['Belt', 'Heeled'], isExcludedFromTrends: true, missedRepCount: 2 };
    await account.api.patch(`/sets/${sets[1].id}`, changes);
    await app.launchSignedIn(account, `/sessions/${id}`);

    await expect(getButton(page, 'Warm-up · Squat · 60 kg × 5')).toHaveText(/^WSquat/);
    await getButton(page, /^Set 1 · Deadlift .* Belt, Heeled · Left out of trends$/).click();
    await expect(page.getByText('Deadlift · Set 1 · Belt +1 · Left out of trends')).toBeVisible();
    await expect(page.getByText('Heeled', { exact: true })).toBeVisible();
    await expect(page.getByText('Reps that the kiosk missed: 2')).toBeVisible();
});
