import type { Page } from '@playwright/test';

import {
    createAccount,
    expect,
    expectScreen,
    getButton,
    getField,
    getOfflineBanner,
    listUserStorageKeys,
    openTab,
    readStorage,
    submitSignIn,
    test,
} from './support';

/** Collects the text of the page, hidden screens and fields included, after every DOM change. */
const recordPageTexts = (page: Page) =>
    page.evaluateHandle(() => {
        const texts = new Set<string>();
        const recordText = () => {
            texts.add(document.body.textContent);
            for (const field of document.querySelectorAll<HTMLInputElement>('input, textarea')) {
                texts.add(field.value);
            }
        };
        recordText();
        new MutationObserver(recordText).observe(document.body, {
            subtree: true,
            childList: true,
            characterData: true,
        });
        return texts;
    });

test('the next account sees nothing of the previous one', async ({
    account,
    app,
    kiosk,
    monitor,
    network,
    page,
    server,
}) => {
    monitor.allowFailures(401);
    const nextAccount = await createAccount(server, 'next@solemap.test');
    await account.api.patch('/me', { displayName: 'Previous name', bodyWeightKg: 93.75 });
    await kiosk.pairAccount(account, { mode: 'pt', loadKg: 137.25 });
    const { setId, sessionId } = await kiosk.postSet();
    await account.api.patch(`/sessions/${sessionId}`, { coachNote: 'Previous note' });

    await app.launchSignedIn(account, `/sessions/${sessionId}`);
    await getButton(page, 'Edit coach note').click();
    // A draft over the length limit is never saved.
    await getField(page, 'Coach note for this session').fill('Previous draft'.padEnd(501, '.'));
    await getButton(page, 'Back').click();
    for (const name of ['History', 'Reports', 'Settings']) await openTab(page, name);
    await expect
        .poll(() => listUserStorageKeys(page))
        .toEqual(
            expect.arrayContaining([`frames\\${setId}`, `account\\coachNoteDraft:${sessionId}`]),
        );

    // The summary and the frames of a new set are answered now, and delivered after the switch.
    const heldResponses: (() => Promise<void>)[] = [];
    await page.route(`${network.apiUrl}/sets/**`, async (route) => {
        const response = await route.fetch();
        heldResponses.push(() => route.fulfill({ response }));
    });
    const lateSet = await kiosk.postSet();
    await expect.poll(() => heldResponses.length).toBeGreaterThanOrEqual(2);

    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign out anyway').click();
    await expect(getField(page, 'E-mail')).toHaveValue('');
    await expect.poll(() => listUserStorageKeys(page)).toEqual([]);

    const pageTexts = await recordPageTexts(page);
    await submitSignIn(page, nextAccount);
    await expect(page.getByText('No workouts yet — scan a kiosk QR to begin.')).toBeVisible();
    for (const deliverResponse of heldResponses) await deliverResponse();
    for (const name of ['History', 'Reports', 'Settings']) {
        await openTab(page, name);
        await expectScreen(page, name);
    }

    const shownText = await pageTexts.evaluate((texts) => [...texts].join('\n'));
    const storedText = await readStorage(page);
    expect(shownText).toContain(nextAccount.email);
    const recordIds = [account.user.id, sessionId, setId, lateSet.setId];
    for (const text of [
        'Previous name',
        'Previous note',
        'Previous draft',
        '93.75',
        '137.25',
        'Rack 2',
        account.email,
        ...recordIds,
    ]) {
        expect(shownText).not.toContain(text);
        expect(storedText).not.toContain(text);
    }
});

test('an offline sign-out is immediate, and drops a unit change that was not sent', async ({
    account,
    app,
    network,
    page,
    server,
}) => {
    const nextAccount = await createAccount(server, 'next@solemap.test');
    await app.launch();
    await submitSignIn(page, account);
    await openTab(page, 'Settings');
    await network.goOffline();
    await expect(getOfflineBanner(page)).toBeVisible();
    await page.getByRole('radio', { name: 'lb' }).click();

    await getButton(page, 'Sign out').click();
    await expect(getField(page, 'E-mail')).toHaveValue('');
    await expect.poll(() => listUserStorageKeys(page)).toEqual(['solemap.pendingRevocations']);

    await network.goOnline();
    await submitSignIn(page, nextAccount);
    await openTab(page, 'Settings');
    await expect(page.getByText(nextAccount.email)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'kg' })).toBeChecked();
    expect((await nextAccount.api.get('/me')).data.unit).toBe('kg');
});
