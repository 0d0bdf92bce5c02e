import type { Locator } from '@playwright/test';

import {
    expect,
    expectScreen,
    getButton,
    getField,
    test,
    waitForInteractiveScreen,
} from './support';

/** Taps `button`, and taps its position again in the first frame that no longer shows it. */
const doubleTap = async (button: Locator) => {
    await button.click({ trial: true });
    await button.evaluate(async (element: HTMLElement) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        element.click();
        while (element.checkVisibility()) await new Promise(requestAnimationFrame);
        document
            .elementFromPoint(x + width * 0.6, y + height / 2)!
            .dispatchEvent(new MouseEvent('click', { bubbles: true }));
    });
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
