import { getSystemTimeZone } from '@solemap/core';
import {
    createTestApp,
    expectOnScreen,
    fillFields,
    pressButton,
    selectOption,
} from '@solemap/dev/app/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as localization from 'expo-localization';
import { Linking } from 'react-native';

import * as accountApi from '@/api/accounts';

jest.mock('expo-application', () => ({
    nativeApplicationVersion: '1.2.3',
    nativeBuildVersion: '45',
}));

const openSettings = async () => {
    const app = await createTestApp();
    await app.launchSignedIn('/settings');
    await screen.findByText(app.account.email);
    return { ...app, fetchUser: async () => (await app.account.api.get('/me')).data };
};

test('shows the disclaimer and the installed version, and signs out', async () => {
    await openSettings();
    expect(screen.getByText(/^General exercise information only/)).toBeOnTheScreen();
    expect(screen.getByText('Version 1.2.3 (45)')).toBeOnTheScreen();

    await pressButton('Sign out');

    await expectOnScreen(() => screen.getByRole('button', { name: 'Sign in' }));
});

test('keeps spoken results and the rest time across a relaunch', async () => {
    const { launch } = await openSettings();
    const getSwitch = () => screen.getByRole('switch', { name: /^Speak each result/ });
    const getRestRow = () => screen.getByRole('button', { name: /^Rest time/ });
    expect(getSwitch()).not.toBeChecked();
    expect(getRestRow()).toHaveTextContent(/Off$/);

    await userEvent.press(getSwitch());
    await userEvent.press(getRestRow());
    await selectOption('2:30');
    await launch('/settings');

    await waitFor(() => expect(getRestRow()).toHaveTextContent(/2:30$/));
    expect(getSwitch()).toBeChecked();
});

test('opens the tags', async () => {
    await openSettings();

    await pressButton(/^Tags/);

    await expectOnScreen(() => screen.getByText('No tags yet'));
});

test('saves the name, the body weight and the unit', async () => {
    const { fetchUser } = await openSettings();

    await pressButton(/^Name/);
    await fillFields({ Name: ' Lifter ', 'Body weight': '80,5' });
    await pressButton('Save');
    await selectOption('lb');

    await expectOnScreen(() => screen.getByText('177.5 lb'));
    await waitFor(async () =>
        expect(await fetchUser()).toMatchObject({
            displayName: 'Lifter',
            bodyWeightKg: 80.5,
            unit: 'lb',
        }),
    );
});

test('leaves a profile field that another phone changed', async () => {
    const { account, fetchUser } = await openSettings();
    await pressButton(/^Name/);
    await account.api.patch('/me', { bodyWeightKg: 82 });

    await fillFields({ Name: 'Lifter' });
    await pressButton('Save');

    await expectOnScreen(() => screen.getByText('Profile saved'));
    expect(await fetchUser()).toMatchObject({ displayName: 'Lifter', bodyWeightKg: 82 });
});

test('changes the e-mail only with the password', async () => {
    const { account } = await openSettings();
    await pressButton('Change e-mail');

    await fillFields({ 'New e-mail': ' New@solemap.test ', 'Current password': 'wrong-password' });
    await pressButton('Save');
    await expectOnScreen(() => screen.getByText('That is not your current password.'));
    await fillFields({ 'Current password': account.password });
    await pressButton('Save');

    await expectOnScreen(() => screen.getByText('new@solemap.test'));
    await expect(account.createTokens()).rejects.toThrow('invalid_credentials');
});

test('opens the privacy policy from Settings and from sign-up', async () => {
    const { services } = await openSettings();
    const openUrl = jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
    const pressLink = async () =>
        userEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));

    await pressLink();
    await pressButton('Sign out');
    await pressButton('Create account');
    await pressLink();

    expect(openUrl.mock.calls).toEqual([[services.privacyPolicyUrl], [services.privacyPolicyUrl]]);
});

test("exports in the phone's number format and zone, and the user's unit", async () => {
    await openSettings();
    await selectOption('lb');
    const createExport = jest.spyOn(accountApi, 'createExport');
    const [locale] = localization.getLocales();
    jest.spyOn(localization, 'getLocales').mockReturnValueOnce([
        { ...locale, decimalSeparator: ',' },
    ]);

    await pressButton(/^Export CSV/);

    expect(createExport).toHaveBeenLastCalledWith({
        format: 'csv',
        unit: 'lb',
        decimalSeparator: ',',
        timeZone: getSystemTimeZone(),
    });
    await expect(createExport.mock.results[0].value).resolves.toHaveProperty('url');
});

test('changes the password', async () => {
    const { account } = await openSettings();

    await pressButton('Change password');
    await fillFields({ 'Current password': account.password, 'New password': 'another-password' });
    await pressButton('Save');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Settings' }));
    await expect(account.createTokens()).rejects.toThrow('invalid_credentials');
});

test('opens an export in the system browser, and says when that fails', async () => {
    const { account, services } = await openSettings();
    const openUrl = jest.mocked(Linking.openURL);
    openUrl.mockImplementationOnce((url) => Promise.reject(new Error(`Cannot open ${url}`)));

    await pressButton(/^Export JSON/);

    await expectOnScreen(() => screen.getByText(/^Something went wrong on this phone/));
    expect((await account.api.get(openUrl.mock.lastCall![0])).data.user).toEqual(account.user);
    // The URL is a credential.
    expect(services.crashReporter.recordError).not.toHaveBeenCalled();
});

test('requests deletion after a confirm step', async () => {
    const { account } = await openSettings();

    await pressButton('Request data deletion');
    await pressButton('Delete account');

    await expectOnScreen(() => screen.getByText('Deletion requested'));
    await expect(account.createTokens()).rejects.toThrow('deletion_pending');
});
