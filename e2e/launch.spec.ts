import { expect, expectNoAxeViolations, test } from './support';

test('the first launch asks to sign in, and the next opens Home', async ({
    account,
    app,
    page,
}) => {
    const homeHeading = page.getByRole('heading', { name: 'Home' });
    await app.launch();
    await page.getByLabel('E-mail', { exact: true }).fill(account.email);
    await page.getByLabel('Password', { exact: true }).fill(account.password);
    await expectNoAxeViolations(page);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(homeHeading).toBeVisible();

    await app.launch();

    await expect(homeHeading).toBeVisible();
});

test('a launch without a network opens Home', async ({ account, app, network, page }) => {
    await network.goOffline();

    await app.launchSignedIn(account);

    await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
    await expect(page.getByText('Offline — showing saved data')).toBeVisible();
});
