import { applyFontScale, expect, expectScreen, getButton, test } from './support';

/** Runs in the page. Lists the texts that overflow their own box, their parent or the screen. */
const listClippedTexts = () =>
    [...document.querySelectorAll('[dir="auto"]')]
        .filter((element) => {
            const { left, right, width } = element.getBoundingClientRect();
            const parent = element.parentElement!.getBoundingClientRect();
            return (
                width > 0 &&
                (element.scrollWidth > element.clientWidth + 1 ||
                    left < Math.max(parent.left, 0) - 1 ||
                    right > Math.min(parent.right, window.innerWidth) + 1)
            );
        })
        .map((element) => element.textContent);

test('starts from the latest set at the same load, and offers any other', async ({
    account,
    app,
    page,
}) => {
    const sessions = await account.seedSessions([
        { sets: [{ recordedAt: '2026-12-02T10:00:00Z', loadKg: 50, pattern: 'asymmetry' }] },
        { sets: [{ recordedAt: '2027-01-04T10:00:00Z', loadKg: 60, pattern: 'forefoot' }] },
        {
            sets: [
                { recordedAt: '2027-01-07T10:00:00Z', loadKg: 40 },
                { recordedAt: '2027-01-07T10:05:00Z', loadKg: 60 },
            ],
        },
    ]);
    await app.launchSignedIn(account, `/sets/${sessions[2].sets[1].id}/compare`);

    await expect(page.getByRole('img', { name: /^Earlier · 60\skg.*Jan\s4/ })).toBeVisible();
    await expect(page.getByRole('heading', { name: /^Toe share fell/ })).toBeVisible();
    await expect(page.getByTestId('cog-earlier')).toHaveAttribute('stroke-dasharray');
    await expect(page.getByTestId('cog-later')).not.toHaveAttribute('stroke-dasharray');

    await getButton(page, 'Choose another set').click();
    await getButton(page, 'Previous month').click();
    await getButton(page, '50 kg × 5').click();

    await expect(page.getByRole('heading', { name: /^Left share fell/ })).toBeVisible();
    await expect(
        page.getByRole('group', { name: 'Load: from 50 kg to 60 kg, +10 kg' }),
    ).toBeVisible();
    await getButton(page, 'Back').click();
    await expectScreen(page, 'Home');
});

test('skips warm-ups for a work set, and numbers the choices across a month', async ({
    account,
    app,
    page,
}) => {
    const [{ sets }] = await account.seedSessions([
        {
            sets: [
                { recordedAt: '2026-12-31T23:55:00Z', loadKg: 90 },
                { recordedAt: '2027-01-01T00:01:00Z', loadKg: 95 },
                { recordedAt: '2027-01-01T00:05:00Z', loadKg: 100, isWarmup: true },
                { recordedAt: '2027-01-01T00:09:00Z', loadKg: 100 },
            ],
        },
    ]);
    await app.launchSignedIn(account, `/sets/${sets[3].id}/compare`);
    await expect(page.getByRole('img', { name: /^Earlier · 95\skg.* Set 2 / })).toBeVisible();

    await getButton(page, 'Choose another set').click();
    await expect(getButton(page, 'Warm-up · Squat · 100 kg × 5')).toHaveText(/^WSquat/);
    await expect(getButton(page, 'Set 2 · Squat · 95 kg × 5')).toHaveText(/^2Squat/);
});

test('clips no mass on a narrow phone at 200% text', async ({ account, app, page }) => {
    await account.api.patch('/me', { unit: 'lb' });
    const [{ sets }] = await account.seedSessions([
        {
            sets: [
                { recordedAt: '2027-01-07T10:00:00Z', loadKg: 102.5 },
                { recordedAt: '2027-01-07T10:05:00Z', loadKg: 1028.8 / 2.20462, reps: 12 },
            ],
        },
    ]);
    await page.setViewportSize({ width: 320, height: 568 });

    for (const screen of ['compare', 'edit']) {
        await app.launchSignedIn(account, `/sets/${sets[1].id}/${screen}`);
        await expect(page.getByRole('main').getByText('12,345.6 lb')).toBeVisible();
        for (const fontScale of [1, 2]) {
            await page.evaluate(applyFontScale, fontScale);
            await expect.poll(() => page.evaluate(listClippedTexts)).toEqual([]);
        }
    }
});
