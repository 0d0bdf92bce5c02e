import { captureScreen, expect, getButton, getCoachNoteField, test } from '../support';
import { COACHED_VISIT, LAST_VISIT, scheduleSets } from '../support/summary-sessions';

test('summary', async ({ account, app, network, page }) => {
    const [, { id }] = await account.seedSessions([LAST_VISIT, COACHED_VISIT]);
    await app.launchSignedIn(account, `/sessions/${id}`);
    await expect(page.getByText('than last time')).toBeVisible();
    await captureScreen(page, 'summary');

    await getButton(page, 'Session actions').click();
    await captureScreen(page, 'summary-actions');
    await getButton(page.getByRole('dialog'), 'Close').click();

    await getButton(page, 'Edit coach note').click();
    await getCoachNoteField(page).fill('Heels down. '.repeat(42));
    await network.goOffline();
    await captureScreen(page, 'summary-offline-long-note');
});

test('summary of a first visit with two exercises', async ({ account, app, page }) => {
    const sets = scheduleSets('2027-01-05T17:45:00Z', [
        { loadKg: 0, isWarmup: true },
        { exercise: 'deadlift', pattern: 'forefoot' },
    ]);
    const [{ id }] = await account.seedSessions([{ mode: 'pt', sets }]);
    await app.launchSignedIn(account, `/sessions/${id}`);
    await expect(page.getByText('No visit to compare with')).toBeVisible();
    await captureScreen(page, 'summary-first-visit');
});

test.describe('in de', () => {
    test.use({ locale: 'de' });

    test('summary', async ({ account, app, page }) => {
        const [, { id }] = await account.seedSessions([LAST_VISIT, COACHED_VISIT]);
        await app.launchSignedIn(account, `/sessions/${id}`);
        await expect(page.getByRole('img', { name: 'Letztes Mal' })).toBeVisible();
        await captureScreen(page, 'de-summary');
    });
});

test('shared summary', async ({ account, monitor, page, server }) => {
    const [, { id, sets }] = await account.seedSessions([LAST_VISIT, COACHED_VISIT]);
    await account.api.patch('/me', { displayName: 'Sam' });
    await account.api.patch(`/sets/${sets[7].id}`, { tags: ['Heeled', 'Belt'] });
    const { data } = await account.api.post(`/sessions/${id}/share-links`, {
        timeZone: 'Europe/London',
    });
    monitor.allowOrigin(server.url);
    await page.goto(data.url);
    await captureScreen(page, 'shared-summary');

    await page.locator('footer').scrollIntoViewIfNeeded();
    await captureScreen(page, 'shared-summary-sets');
});
