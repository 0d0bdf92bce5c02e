import { expect, expectNoAxeViolations, expectScreen, getButton, test } from './support';

test('a screen that crashes leads back to Home', async ({
    account,
    app,
    monitor,
    network,
    page,
}) => {
    network.blockApi();
    // Settings cannot draw a saved user who has no e-mail address.
    await app.writeStorage({ 'account\\query:user': '{}' });
    await app.launchSignedIn(account, '/settings');
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await expectNoAxeViolations(page);

    await getButton(page, 'Go to Home').click();

    await expectScreen(page, 'Home');
    // React logs the error that the boundary caught. The crash screen adds none of its own.
    expect(monitor.errors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
