import type { Page } from '@playwright/test';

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

const checkScreen = async (page: Page, name: string) => {
    await captureScreen(page, name);
};

test('sign-in and sign-up', async ({ app, network, page }) => {
    await app.launch();
    await expectScreen(page, 'Solemap');
    await checkScreen(page, 'sign-in');

    await getField(page, 'E-mail').fill('lifter@solemap.test');
    await getField(page, 'Password').fill('test-password');
    network.blockApi();
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await checkScreen(page, 'sign-in-offline');

    await getButton(page, 'Create account').click();
    await expectScreen(page, 'Create account');
    await getButton(page, 'Create account').click();
    await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
    await checkScreen(page, 'sign-up');
});

test('password reset', async ({ app, page }) => {
    await app.launch('/forgot-password');
    await getField(page, 'E-mail').fill('lifter@solemap.test');
    await checkScreen(page, 'forgot-password');

    await getButton(page, 'Send code').click();
    await expect(getField(page, 'Code')).toBeVisible();
    await checkScreen(page, 'reset-password');
});

test('settings', async ({ account, app, network, page }) => {
    await account.api.patch('/me', { displayName: 'Demo Lifter', bodyWeightKg: 80 });
    await app.launchSignedIn(account, '/settings');
    await expect(page.getByText(account.email)).toBeVisible();
    await checkScreen(page, 'settings');

    await network.goOffline();
    await expect(getOfflineBanner(page)).toBeVisible();
    await checkScreen(page, 'settings-offline');

    await getButton(page, 'Language').click();
    await expect(page.getByRole('radio', { name: 'English' })).toBeInViewport();
    await checkScreen(page, 'settings-language');
});

test('profile and password forms', async ({ account, app, network, page }) => {
    await app.launchSignedIn(account, '/settings');
    await getButton(page, 'Change password').click();
    await expect(getField(page, 'Current password')).toBeVisible();
    await checkScreen(page, 'change-password');

    await getButton(page, 'Back').click();
    await getButton(page, 'Change e-mail').click();
    await expect(getField(page, 'New e-mail')).toBeVisible();
    await checkScreen(page, 'change-email');

    await getButton(page, 'Back').click();
    await getButton(page, 'Body weight').click();
    await network.goOffline();
    await expect(getButton(page, 'Save')).toBeDisabled();
    await checkScreen(page, 'profile-offline');
});

test('account deletion', async ({ account, app, monitor, page }) => {
    monitor.allowFailures(403);
    await app.launchSignedIn(account, '/settings');
    await getButton(page, 'Request data deletion').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await checkScreen(page, 'deletion-confirm');

    await getButton(page, 'Delete account').click();
    await expect(page.getByText('Deletion requested')).toBeVisible();
    await checkScreen(page, 'deletion-notice');

    await submitSignIn(page, account);
    await expect(page.getByRole('dialog')).toBeVisible();
    await checkScreen(page, 'deletion-cancel');
});

test('crash', async ({ account, app, monitor, network, page }) => {
    network.blockApi();
    await app.writeStorage({ 'account\\query:user': '{}' });
    await app.launchSignedIn(account, '/settings');
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await checkScreen(page, 'crash');

    // React logs the error that the boundary caught.
    expect(monitor.errors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
