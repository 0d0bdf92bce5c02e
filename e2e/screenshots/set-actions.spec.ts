import { captureScreen, expect, expectNoAxeViolations, test } from '../support';

test('set actions', async ({ account, app, page }) => {
    const [{ sets }] = await account.seedSessions([
        {
            mode: 'pt',
            coachNote: 'Sit between the heels.',
            sets: [{ recordedAt: '2027-01-07T17:30:00Z', loadKg: 102.5, pattern: 'forefoot' }],
        },
    ]);
    await app.launchSignedIn(account, `/sets/${sets[0].id}`);
    const dialog = page.getByRole('dialog');

    await page.getByRole('button', { name: 'Set actions' }).click();
    await captureScreen(page, 'set-actions');
    await expectNoAxeViolations(page);

    await dialog.getByRole('button', { name: 'Delete set' }).click();
    await captureScreen(page, 'set-deletion');
    await expectNoAxeViolations(page);

    await dialog.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Set actions' }).click();
    await dialog.getByRole('button', { name: 'Edit set' }).click();
    await expect(page.getByRole('textbox', { name: 'Load' })).toBeVisible();
    await captureScreen(page, 'edit-set');
    await expectNoAxeViolations(page);
});
