import {
    captureScreen,
    expect,
    expectScreen,
    getButton,
    getField,
    getOfflineBanner,
    submitSignIn,
    test,
} from '../support';
import { openCrashingSet } from '../support/crash';

test('sign-in and sign-up', async ({ app, network, page }) => {
    await app.launch();
    await expectScreen(page, 'Solemap');
    await captureScreen(page, 'sign-in');

    await getField(page, 'E-mail').fill('lifter@solemap.test');
    await getField(page, 'Password').fill('test-password');
    network.blockApi();
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'sign-in-offline');

    await getButton(page, 'Create account').click();
    await expectScreen(page, 'Create account');
    await getButton(page, 'Create account').click();
    await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
    await captureScreen(page, 'sign-up');
});

test('password reset', async ({ app, page }) => {
    await app.launch('/forgot-password');
    await getField(page, 'E-mail').fill('lifter@solemap.test');
    await captureScreen(page, 'forgot-password');

    await getButton(page, 'Send code').click();
    await expect(getField(page, 'Code')).toBeVisible();
    await captureScreen(page, 'reset-password');
});

test('settings', async ({ account, app, network, page }) => {
    await account.api.patch('/me', { displayName: 'Demo Lifter', bodyWeightKg: 80 });
    await app.launchSignedIn(account, '/settings');
    await expect(page.getByText(account.email)).toBeVisible();
    await captureScreen(page, 'settings');

    await network.goOffline();
    await expect(getOfflineBanner(page)).toBeVisible();
    await captureScreen(page, 'settings-offline');

    await getButton(page, 'Language').click();
    await expect(page.getByRole('radio', { name: 'English' })).toBeInViewport();
    await captureScreen(page, 'settings-language');
});

test('profile and password forms', async ({ account, app, network, page }) => {
    await app.launchSignedIn(account, '/settings');
    await getButton(page, 'Change password').click();
    await expect(getField(page, 'Current password')).toBeVisible();
    await captureScreen(page, 'change-password');

    await getButton(page, 'Back').click();
    await getButton(page, 'Change e-mail').click();
    await expect(getField(page, 'New e-mail')).toBeVisible();
    await captureScreen(page, 'change-email');

    await getButton(page, 'Back').click();
    await getButton(page, 'Body weight').click();
    await network.goOffline();
    await expect(getButton(page, 'Save')).toBeDisabled();
    await captureScreen(page, 'profile-offline');
});

test('account deletion', async ({ account, app, monitor, page }) => {
    monitor.allowFailures(403);
    await app.launchSignedIn(account, '/settings');
    await getButton(page, 'Request data deletion').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'deletion-confirm');

    await getButton(page, 'Delete account').click();
    await expect(page.getByText('Deletion requested')).toBeVisible();
    await captureScreen(page, 'deletion-notice');

    await submitSignIn(page, account);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'deletion-cancel');
});

test('crash', async ({ account, app, monitor, network, page }) => {
    network.blockApi();
    await openCrashingSet(app, account);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen(page, 'crash');

    // React logs the error that the boundary caught.
    expect(monitor.errors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
