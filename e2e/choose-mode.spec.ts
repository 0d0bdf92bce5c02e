import {
    createAccount,
    expect,
    expectNoAxeViolations,
    getButton,
    getField,
    getMetric,
    test,
} from './support';

/** What a 320 × 568 screen leaves between the status bar and a decimal keypad. */
const KEYBOARD_VIEWPORT = { width: 320, height: 332 };

test('fills in the last load of each exercise and keeps a typed one', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    await account.seedSessions([
        { mode: 'deadlift', sets: [{ recordedAt: '2026-11-02T18:00:00Z', loadKg: 140 }] },
        {
            sets: [40, 50, 55, 60, 61.25].map((loadKg, index) => ({
                recordedAt: `2027-01-05T18:0${index}:00Z`,
                loadKg,
            })),
        },
    ]);
    await kiosk.pairAccount(account, { mode: undefined });
    await app.launchSignedIn(account, '/choose-mode');
    const loadField = getField(page, 'Load');
    const exerciseGroup = page.getByRole('radiogroup', { name: 'Exercise' });

    await expect(loadField).toHaveValue('61.25');
    await page.getByRole('radio', { name: 'Deadlift' }).click();
    await expect(loadField).toHaveValue('140');

    await loadField.fill('1,000');
    await page.getByRole('radio', { name: 'PT' }).click();
    await exerciseGroup.getByRole('radio', { name: 'Squat' }).click();
    await getField(page, 'Body weight').fill('29');
    await getButton(page, 'Confirm').click();
    await expect(page.getByRole('alert')).toContainText(['read two ways', 'from 30 to 250 kg']);
    await expectNoAxeViolations(page);

    await getField(page, 'Body weight').fill('80');
    await page.setViewportSize(KEYBOARD_VIEWPORT);
    await loadField.click();
    await loadField.fill('62,5');
    await expect(loadField).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Confirm')).toBeInViewport({ ratio: 1 });
    await getButton(page, 'Confirm').click();

    await getButton(page, 'Load for the next set: 62.5 kg').click();
    await expect(loadField).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
    expect((await account.api.get('/me')).data.bodyWeightKg).toBe(80);
    expect((await account.api.get('/pairings/active')).data.pairing).toMatchObject({
        state: 'active',
        mode: 'pt',
        exercise: 'squat',
        loadKg: 62.5,
    });
});

test('reads pounds back exactly, and survives a failed confirmation', async ({
    account,
    app,
    kiosk,
    monitor,
    network,
    page,
}) => {
    await account.api.patch('/me', { bodyWeightKg: 80 });
    const { id } = await kiosk.pairAccount(account, { mode: undefined });
    monitor.allowFailures(503);
    await page.route(
        `${network.apiUrl}/pairings/${id}`,
        (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }),
        { times: 1 },
    );
    await app.launchSignedIn(account, '/choose-mode');

    await page.getByRole('radio', { name: 'lb' }).click();
    await expect(getField(page, 'Body weight')).toHaveValue('176.4');
    await getField(page, 'Load').fill('225');
    await getButton(page, 'Confirm').click();
    await expect(page.getByRole('alert')).toContainText('Solemap is unavailable');
    await getButton(page, 'Confirm').click();

    await getButton(page, 'Load for the next set: 225.0 lb').click();
    await expect(getField(page, 'Load')).toHaveValue('225.0');
    await getButton(page, 'Save').click();
    await kiosk.postSet();
    await expect(page.getByTestId('newest-set')).toContainText('225.0 lb × 5');
    await expect(getMetric(page, 'Session volume: 1,125.0 lb')).toBeVisible();
    expect((await account.api.get('/me')).data.bodyWeightKg).toBe(80);
});

for (const [endReason, expectedText] of [
    ['takeover', 'Someone else scanned Rack 2.'],
    ['timeout', 'The link to Rack 2 timed out after 10 minutes'],
]) {
    test(`continues the session after a ${endReason}`, async ({
        account,
        app,
        camera,
        clock,
        kiosk,
        page,
        server,
    }) => {
        const { id } = await kiosk.pairAccount(account, { mode: 'pt', loadKg: 100 });
        await account.api.patch(`/pairings/${id}`, { exercise: 'deadlift' });
        await kiosk.postSet({ loadKg: 80 });
        await app.launchSignedIn(account, '/live');
        await expect(page.getByTestId('newest-set')).toBeVisible();

        if (endReason === 'timeout') clock.serverClock.advanceTime(601_000);
        else await kiosk.pairAccount(await createAccount(server, 'friend@solemap.test'));
        await expect(page.getByRole('status')).toContainText(expectedText);
        await expect(page.getByTestId('newest-set')).toContainText('80 kg × 5');
        await expect(page.getByRole('timer')).toContainText(/\d:\d\d/);
        await expectNoAxeViolations(page);

        camera.showQrCode((await kiosk.createNonce()).qrPayload);
        await getButton(page, 'Scan again').click();
        await expect(getField(page, 'Load')).toHaveValue('100');
        await getButton(page, 'Confirm').click();
        await expect(getButton(page, 'End session')).toBeVisible();
        await expect(page.getByText('PT · Deadlift', { exact: true })).toBeVisible();

        await kiosk.postSet();
        await expect(getMetric(page, 'Session volume: 900 kg')).toBeVisible();
    });
}
