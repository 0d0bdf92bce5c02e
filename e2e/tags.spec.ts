import {
    confirmDeletion,
    expect,
    expectNoAxeViolations,
    getButton,
    getExactButton,
    getField,
    test,
} from './support';

test('tags stay on for the next sets and through a rescan, which returns to Live', async ({
    account,
    app,
    camera,
    kiosk,
    page,
}) => {
    const newestSet = page.getByTestId('newest-set');
    const fetchPairing = async () => (await account.api.get('/pairings/active')).data.pairing;
    const { id: firstPairingId } = await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');

    await getButton(page, 'Add a tag').click();
    await getField(page, 'New tag').fill(' Heeled   shoes ');
    await page.keyboard.press('Enter');
    await getField(page, 'New tag').fill('Belt');
    await expectNoAxeViolations(page);
    await getButton(page, 'Save').click();
    await expect.poll(fetchPairing).toMatchObject({ tags: ['Heeled shoes', 'Belt'] });
    await kiosk.postSet();
    await expect(newestSet).toContainText('Heeled shoes, Belt');

    await getButton(page, 'Leave Live').click();
    await getExactButton(page, 'Scan kiosk').click();
    const visitedPaths: string[] = [];
    page.on('framenavigated', (frame) => visitedPaths.push(new URL(frame.url()).pathname));
    camera.showQrCode((await kiosk.createNonce()).qrPayload);
    await expect(newestSet).toBeVisible();
    expect(visitedPaths).not.toContain('/choose-mode');
    expect((await fetchPairing()).id).not.toBe(firstPairingId);

    await page.getByRole('checkbox', { name: 'Belt' }).uncheck();
    await expect.poll(fetchPairing).toMatchObject({ tags: ['Heeled shoes'] });
    const { sessionId } = await kiosk.postSet();
    expect((await account.api.get(`/sessions/${sessionId}`)).data.sets).toMatchObject([
        { tags: ['Heeled shoes', 'Belt'] },
        { tags: ['Heeled shoes'] },
    ]);
});

test('a renamed and a deleted tag change on Live and on its sets', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    const { id } = await kiosk.pairAccount(account);
    await account.api.patch(`/pairings/${id}`, { tags: ['Heeld', 'Belt'] });
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');
    await getButton(page, 'Add a tag').click();
    await getButton(page, 'Rename or delete tags').click();

    await getExactButton(page, 'Heeld').click();
    await getButton(page, 'Rename tag').click();
    await getField(page, 'Name').fill('Heeled');
    await getButton(page, 'Save').click();
    await getExactButton(page, 'Belt').click();
    await getButton(page, 'Delete tag').click();
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await confirmDeletion(page);
    await expect(page.getByText('Tag deleted')).toBeVisible();
    await getButton(page, 'Back').click();

    const chips = page.getByRole('group', { name: 'Tags for the next sets' }).getByRole('checkbox');
    await expect(chips).toHaveText(['Heeled']);
    await expect(page.getByTestId('newest-set').getByText(/^Heeled$/)).toBeVisible();
});
