import { captureScreen, expect, getButton, getCoachNoteField, getField, test } from '../support';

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

    await getButton(page, 'Set actions').click();
    await captureScreen(page, 'set-actions');

    await getButton(dialog, 'Delete set').click();
    await captureScreen(page, 'set-deletion');

    await getButton(dialog, 'Cancel').click();
    await getButton(page, 'Set actions').click();
    await getButton(dialog, 'Edit set').click();
    await expect(getField(page, 'Load')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Rep 5' }).click();
    await captureScreen(page, 'edit-set');
});

test('a coach note that another phone changed', async ({ account, app, page }) => {
    const [{ id }] = await account.seedSessions([
        { mode: 'pt', sets: [{ recordedAt: '2027-01-07T17:30:00Z', loadKg: 60 }] },
    ]);
    await app.launchSignedIn(account, `/sessions/${id}`);
    await expect(getCoachNoteField(page)).toBeVisible();
    await account.api.patch(`/sessions/${id}`, { coachNote: 'Sit between the heels.' });

    await getCoachNoteField(page).fill('Try 65 kg next time.');

    await expect(getButton(page, 'Keep both')).toBeVisible();
    await captureScreen(page, 'coach-note-conflict');
});
