import {
    confirmDeletion,
    expect,
    expectNoAxeViolations,
    getButton,
    getCoachNoteField,
    getExactButton,
    getMetric,
    readStorage,
    test,
} from './support';

const PT_SESSION = {
    mode: 'pt' as const,
    sets: [
        { recordedAt: '2027-01-07T10:00:00Z', loadKg: 60 },
        { recordedAt: '2027-01-07T10:04:00Z', loadKg: 40 },
    ],
};

test('a session shows its totals and sets, and no note outside PT mode', async ({
    account,
    app,
    page,
}) => {
    await account.seedSessions([{ ...PT_SESSION, mode: 'squat' }]);
    await app.launchSignedIn(account, '/history');

    await getButton(page, 'Squat · 2 sets').click();

    await expect(getMetric(page, 'Session volume: 500 kg')).toBeVisible();
    await expect(getButton(page, 'Set 1 · 60 kg × 5')).toBeVisible();
    await expect(getButton(page, 'Set 2 · 40 kg × 5')).toBeVisible();
    await expect(getCoachNoteField(page)).toBeHidden();
    await expectNoAxeViolations(page);
});

test('a coach note is limited to 500 code points', async ({ account, app, page }) => {
    const [{ id }] = await account.seedSessions([PT_SESSION]);
    const fetchNote = async () => (await account.api.get(`/sessions/${id}`)).data.coachNote;
    await app.launchSignedIn(account, `/sessions/${id}`);

    await getCoachNoteField(page).fill('💪'.repeat(501));
    await getExactButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(
        'A coach note can have at most 500 characters.',
    );
    await expect(page.getByText('501 / 500')).toBeVisible();
    await expectNoAxeViolations(page);
    expect(await fetchNote()).toBeNull();

    await getCoachNoteField(page).fill('💪'.repeat(500));
    await getExactButton(page, 'Save').click();
    await expect(page.getByText('Coach note saved')).toBeVisible();
    expect(await fetchNote()).toBe('💪'.repeat(500));

    await getCoachNoteField(page).fill('  ');
    await getExactButton(page, 'Save').click();
    await expect(page.getByText('Coach note removed')).toBeVisible();
    expect(await fetchNote()).toBeNull();
});

test('a draft survives a failed save and a relaunch, and leaves a newer note intact', async ({
    account,
    app,
    monitor,
    page,
}) => {
    const [{ id }] = await account.seedSessions([{ ...PT_SESSION, coachNote: 'First note' }]);
    await app.launchSignedIn(account, '/history');
    await getButton(page, 'PT · 2 sets').click();
    await getButton(page, 'Edit coach note · First note').click();
    await expect(getCoachNoteField(page)).toHaveValue('First note');
    await getCoachNoteField(page).fill('Heels down');

    monitor.allowFailures('network');
    await page.route(`**/sessions/${id}`, (route) =>
        route.request().method() === 'PATCH' ? route.abort() : route.continue(),
    );
    await getExactButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('No connection');
    await expect(getCoachNoteField(page)).toHaveValue('Heels down');

    await getExactButton(page, 'Back').click();
    await getButton(page, 'PT · 2 sets').click();
    await expect(getCoachNoteField(page)).toHaveValue('Heels down');

    await account.api.patch(`/sessions/${id}`, { coachNote: 'From another phone' });
    await app.launch(`/sessions/${id}`);
    await expect(page.getByText('From another phone')).toBeVisible();
    await page.unrouteAll();
    await expect(getCoachNoteField(page)).toHaveValue('Heels down');
    await expect(getExactButton(page, 'Save')).toBeDisabled();
    await expectNoAxeViolations(page);

    await getButton(page, 'Keep both').click();
    await expect(page.getByText('Unsaved draft')).toBeHidden();
    expect((await account.api.get(`/sessions/${id}`)).data.coachNote).toBe(
        'From another phone\nHeels down',
    );
});

test('a note saves by itself, with what is typed during a save', async ({ account, app, page }) => {
    const [{ id }] = await account.seedSessions([PT_SESSION]);
    await app.launchSignedIn(account, `/sessions/${id}`);
    const sentNotes: string[] = [];
    await page.route(`**/sessions/${id}`, async (route) => {
        if (route.request().method() === 'PATCH') {
            sentNotes.push(route.request().postDataJSON().coachNote);
            await getCoachNoteField(page).fill('Heels down, chest up ');
        }
        await route.continue();
    });

    await getCoachNoteField(page).fill('Heels down');

    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    expect(sentNotes).toEqual(['Heels down', 'Heels down, chest up']);
    await expect(getCoachNoteField(page)).toHaveValue('Heels down, chest up ');
});

test('a session and each of its sets show the same note', async ({ account, app, page }) => {
    const [{ id }] = await account.seedSessions([PT_SESSION]);
    await app.launchSignedIn(account, `/sessions/${id}`);

    await getButton(page, 'Set 1 · Squat · 60 kg').click();
    await expect(page.getByRole('heading', { name: '60 kg × 5' })).toBeVisible();
    await getCoachNoteField(page).fill('Heels down');
    await getExactButton(page, 'Back').click();
    await expect(page).toHaveURL(`/sessions/${id}`);
    await expect(getCoachNoteField(page)).toHaveValue('Heels down');
    await expect(page.getByText('Unsaved draft')).toBeHidden();

    await getButton(page, 'Set 2 · Squat · 40 kg').click();
    await expect(page.getByRole('heading', { name: '40 kg × 5' })).toBeVisible();
    await expect(getCoachNoteField(page)).toHaveValue('Heels down');
    await expect(getExactButton(page, 'Save')).toBeDisabled();
});

test('deleting a session closes its page and drops its draft', async ({ account, app, page }) => {
    await account.seedSessions([PT_SESSION]);
    await app.launchSignedIn(account, '/history');
    await getButton(page, 'PT · 2 sets').click();
    await getCoachNoteField(page).fill('Heels down');

    await getExactButton(page, 'Delete session').click();
    await expect(page.getByRole('dialog')).toContainText('The coach note goes with it.');
    await confirmDeletion(page);

    await expect(getButton(page, 'Thursday, January 7 · Today · No sets')).toBeVisible();
    expect(await readStorage(page)).not.toContain('Heels down');
});

test('deleting its last set closes a session and drops its draft', async ({
    account,
    app,
    page,
}) => {
    await account.seedSessions([{ ...PT_SESSION, sets: PT_SESSION.sets.slice(0, 1) }]);
    await app.launchSignedIn(account, '/history');
    await getButton(page, 'PT · 1 set').click();
    await getCoachNoteField(page).fill('Heels down');

    await getButton(page, 'Set 1 · Squat · 60 kg').click();
    await getButton(page, 'Delete set').click();
    await confirmDeletion(page);

    await expect(getButton(page, 'Thursday, January 7 · Today · No sets')).toBeVisible();
    expect(await readStorage(page)).not.toContain('Heels down');
});

test('a session that was deleted on another phone leaves this one too', async ({
    account,
    app,
    monitor,
    page,
}) => {
    const [{ id }] = await account.seedSessions([
        PT_SESSION,
        { sets: [{ recordedAt: '2027-01-07T15:00:00Z', loadKg: 60 }] },
    ]);
    await app.launchSignedIn(account, '/history');
    await expect(getButton(page, 'PT · 2 sets')).toBeVisible();
    // A refetch of the month would remove the row before it is pressed.
    await page.route(/\/sessions\?/, () => {});
    await account.api.delete(`/sessions/${id}`);
    monitor.allowFailures(404);

    await getButton(page, 'PT · 2 sets').click();

    await expect(page.getByText('That session was already deleted')).toBeVisible();
    await expect(getButton(page, 'Thursday, January 7 · Today · 1 set')).toBeVisible();
    await app.launch(`/sessions/${id}`);
    await expect(page.getByText('It may have been deleted.')).toBeVisible();
    await expectNoAxeViolations(page);
});
