import type { Locator } from '@playwright/test';

import {
    expect,
    expectScreen,
    getButton,
    getField,
    openTab,
    test,
    waitForInteractiveScreen,
} from './support';

/** Taps `button`, and taps beside that point in the first frame that no longer shows it. */
const doubleTap = async (button: Locator) => {
    await button.click({ trial: true });
    const secondTap = await button.evaluateHandle((element: HTMLElement) => {
        const tapWhenHidden = async ({ clientX, clientY }: MouseEvent) => {
            while (element.checkVisibility()) await new Promise(requestAnimationFrame);
            document
                .elementFromPoint(clientX + 30, clientY)!
                .dispatchEvent(new MouseEvent('click', { bubbles: true }));
        };
        const firstTap = new Promise<MouseEvent>((resolve) =>
            element.addEventListener('click', resolve),
        );
        return { completion: firstTap.then(tapWhenHidden) };
    });
    await button.click();
    await secondTap.evaluate(({ completion }) => completion);
    await waitForInteractiveScreen(button.page());
};

test('the second tap of a double tap presses nothing on the screen that the first opened', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    const fetchPairingState = async () =>
        (await account.api.get('/pairings/active')).data.pairing?.state;
    await app.launchSignedIn(account, '/enter-code');
    await getField(page, 'Code').fill((await kiosk.createNonce()).nonce);

    await doubleTap(getButton(page, 'Link kiosk'));
    await expectScreen(page, 'Choose mode');
    expect(await fetchPairingState()).toBe('pending');

    await getField(page, 'Load').fill('60');
    await doubleTap(getButton(page, 'Confirm'));
    expect(await fetchPairingState()).toBe('active');

    await doubleTap(getButton(page, 'End session'));
    await expect(page.getByRole('tab', { selected: true })).toHaveText('Home');
});

test('a closing sheet guards the point of the tap for more than 450 ms, and no other', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    await kiosk.pairAccount(account);
    await page.clock.install();
    await app.launchSignedIn(account, '/live');
    const { x, y, width, height } = (await getButton(page, 'End session').boundingBox())!;
    const tapFooter = () => page.mouse.click(x + width / 2, y + height / 2);
    await getButton(page, 'Change mode').click();
    await expect(getButton(page, 'Confirm')).toBeInViewport({ ratio: 1 });

    // The page's clock moves only by `runFor` from here on.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await tapFooter();
    await expect(async () => {
        await page.clock.runFor(1);
        expect(await getButton(page, 'End session').isVisible()).toBe(true);
    }).toPass({ intervals: [50], timeout: 30_000 });
    await page.clock.runFor(450);
    await tapFooter();
    await getButton(page, 'Increase load').click();
    await page.clock.resume();

    await expect
        .poll(async () => (await account.api.get('/pairings/active')).data.pairing)
        .toMatchObject({ state: 'active', loadKg: 62.5 });
});

test('a change of tab guards nothing', async ({ account, app, page }) => {
    await app.launchSignedIn(account);

    await openTab(page, 'Settings');
    await expectScreen(page, 'Settings');

    expect(await page.getByTestId('double-tap-guard').count()).toBe(0);
});
