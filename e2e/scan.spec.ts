import { formatNonce } from '@solemap/core';

import {
    expect,
    expectNoAxeViolations,
    expectScreen,
    getButton,
    getField,
    getOfflineBanner,
    submitSignIn,
    test,
} from './support';

const EXPIRED_TEXT = 'Code expired — refresh the kiosk screen';
/** The backoff alone takes 7 s. */
const FAILURE_TIMEOUT_MS = 30_000;

test('refuses a foreign code locally and a stale one at once, then links', async ({
    account,
    app,
    camera,
    clock,
    kiosk,
    monitor,
    network,
    page,
}) => {
    const sentNonces: string[] = [];
    await page.route(`${network.apiUrl}/pairings`, (route) => {
        sentNonces.push(route.request().postDataJSON().nonce);
        return route.continue();
    });
    const retryButton = getButton(page, 'Retry');
    const viewfinder = page.getByRole('img', { name: 'Camera viewfinder' });
    const staleCode = await kiosk.createNonce();
    clock.serverClock.advanceTime(61_000);
    await app.launchSignedIn(account, '/scan');
    await expect(viewfinder).toBeVisible();
    await expectNoAxeViolations(page);

    camera.showQrCode(`otherapp://pair/${staleCode.nonce}`);
    await expect(page.getByText(EXPIRED_TEXT)).toBeVisible();
    await expect(page).toHaveURL('/scan');
    expect(sentNonces).toEqual([]);
    await expectNoAxeViolations(page);

    monitor.allowFailures(410);
    camera.showQrCode(null);
    await retryButton.click();
    await expect(viewfinder).toBeVisible();
    camera.showQrCode(staleCode.qrPayload);
    await expect(page.getByText(EXPIRED_TEXT)).toBeVisible();

    const freshCode = await kiosk.createNonce();
    camera.showQrCode(freshCode.qrPayload);
    await retryButton.click();
    await expectScreen(page, 'Choose mode');
    expect(sentNonces).toEqual([staleCode.nonce, freshCode.nonce]);
});

test('gives guidance after three retries, and Retry recovers a lost response', async ({
    account,
    app,
    camera,
    kiosk,
    monitor,
    network,
    page,
}) => {
    monitor.allowFailures('network');
    const requestIds: string[] = [];
    await page.route(`${network.apiUrl}/pairings`, async (route) => {
        requestIds.push(route.request().postDataJSON().requestId);
        const response = await route.fetch();
        await (requestIds.length > 4 ? route.fulfill({ response }) : route.abort());
    });
    await app.launchSignedIn(account, '/scan');
    camera.showQrCode((await kiosk.createNonce()).qrPayload);

    await expect(page.getByText(/Trying again, \d of 3/)).toBeVisible();
    await expectNoAxeViolations(page);
    await expect(page.getByText('Could not link to the kiosk')).toBeVisible({
        timeout: FAILURE_TIMEOUT_MS,
    });
    await expect(page.getByText('switch to mobile data')).toBeVisible();
    expect(requestIds).toHaveLength(4);
    await expectNoAxeViolations(page);

    await getButton(page, 'Retry').click();
    await expect(getButton(page, 'Confirm')).toBeVisible();
    expect(requestIds).toEqual(Array(5).fill(requestIds[0]));
});

test('links by a typed code without the camera, and keeps the link on Back', async ({
    account,
    app,
    camera,
    kiosk,
    monitor,
    page,
}) => {
    const codeField = getField(page, 'Code');
    const submitCode = async (code: string) => {
        await codeField.fill(code);
        await getButton(page, 'Link kiosk').click();
    };
    await camera.resetPermission();
    await app.launchSignedIn(account, '/scan');
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await expectNoAxeViolations(page);
    await getButton(page, 'Enter code').click();

    await submitCode('7KQ2M');
    await expect(page.getByRole('alert')).toContainText('A code has 10 letters and digits');
    monitor.allowFailures(410);
    await submitCode('7KQ2M-7KQ2M');
    await expect(page.getByText(EXPIRED_TEXT)).toBeVisible();
    await expect(codeField).toHaveValue('7KQ2M-7KQ2M');
    await expectNoAxeViolations(page);
    await getButton(page, 'Retry').click();
    await expect(codeField).toHaveValue('7KQ2M-7KQ2M');
    await expect(codeField).toBeFocused();
    await expect(page.getByText(EXPIRED_TEXT)).toBeHidden();

    await submitCode(` ${formatNonce((await kiosk.createNonce()).nonce).toLowerCase()} `);
    await expectScreen(page, 'Choose mode');
    await getButton(page, 'Back').click();
    const pendingCard = getButton(page, 'Rack 2 is waiting for you');
    await expect(pendingCard).toBeVisible();
    await expectNoAxeViolations(page);

    await pendingCard.click();
    await getButton(page, 'Unlink kiosk').click();
    await expectScreen(page, 'Home');
    await expect(page.getByText('Not linked')).toBeVisible();
    expect((await account.api.get('/pairings/active')).data.pairing).toBeNull();
});

test('Retry sends a typed code again after the failure has turned the app offline', async ({
    account,
    app,
    clock,
    kiosk,
    network,
    page,
}) => {
    await app.launchSignedIn(account, '/enter-code');
    await expect(getField(page, 'Code')).toBeVisible();
    const issuedAt = clock.now();
    await getField(page, 'Code').fill((await kiosk.createNonce()).nonce);
    await page.route(
        `${network.apiUrl}/pairings`,
        (route) => {
            network.blockApi();
            return route.abort();
        },
        { times: 1 },
    );

    await getButton(page, 'Link kiosk').click();
    await expect(page.getByText('Could not link to the kiosk')).toBeVisible({
        timeout: FAILURE_TIMEOUT_MS,
    });
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeEnabled();

    await network.goOnline();
    clock.serverClock.setTime(issuedAt);
    await getButton(page, 'Retry').click();
    await expectScreen(page, 'Choose mode');
});

test('stops scanning offline and resumes by itself', async ({ account, app, network, page }) => {
    const viewfinder = page.getByRole('img', { name: 'Camera viewfinder' });
    network.blockApi();
    await app.launchSignedIn(account, '/scan');

    await expect(page.getByText('Scanning needs a connection')).toBeVisible();
    await expect(viewfinder).toBeHidden();
    await expect(getButton(page, 'Enter code')).toBeDisabled();
    await expectNoAxeViolations(page);

    await network.goOnline();
    await expect(viewfinder).toBeVisible();
});

test('keeps a pair link through sign-in and links only after a tap', async ({
    account,
    app,
    clock,
    kiosk,
    page,
}) => {
    const issuedAt = clock.now();
    await app.launch(`/pair/${(await kiosk.createNonce()).nonce}`);
    await submitSignIn(page, account);

    await expect(page.getByText('Link to this kiosk?')).toBeVisible();
    await expectNoAxeViolations(page);
    expect((await account.api.get('/pairings/active')).data.pairing).toBeNull();

    clock.serverClock.setTime(issuedAt);
    await getButton(page, 'Link kiosk').click();
    await expect(getField(page, 'Load')).toHaveValue('0');
    await getButton(page, 'Confirm').click();
    await getButton(page, 'Leave Live').click();
    await expect(page.getByText('Linked to Rack 2')).toBeVisible();
});
