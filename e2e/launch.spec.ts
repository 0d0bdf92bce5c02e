import {
    expect,
    expectNoAxeViolations,
    expectScreen,
    getButton,
    getField,
    getOfflineBanner,
    test,
} from './support';

test('the first launch asks to sign in, and the next opens Home', async ({
    account,
    app,
    page,
}) => {
    const homeHeading = page.getByRole('heading', { name: 'Home' });
    await app.launch();
    await getField(page, 'E-mail').fill(account.email);
    await getField(page, 'Password').fill(account.password);
    await expectNoAxeViolations(page);
    await getButton(page, 'Sign in').click();
    await expect(homeHeading).toBeVisible();

    await app.launch();

    await expect(homeHeading).toBeVisible();
});

test('a launch without a network opens Home', async ({ account, app, network, page }) => {
    await network.goOffline();

    await app.launchSignedIn(account);

    await expectScreen(page, 'Home');
    await expect(getOfflineBanner(page)).toBeVisible();
});
