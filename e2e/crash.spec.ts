import { expect, expectNoAxeViolations, expectScreen, getButton, test } from './support';
import { openCrashingSet } from './support/crash';

test('a screen that crashes leads back to Home', async ({
    account,
    app,
    monitor,
    network,
    page,
}) => {
    network.blockApi();
    await openCrashingSet(app, account);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await expectNoAxeViolations(page);

    await getButton(page, 'Go to Home').click();

    await expectScreen(page, 'Home');
    // React logs the error that the boundary caught. The crash screen adds none of its own.
    expect(monitor.errors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
