import { createTestApp, expectOnScreen, fillFields, pressButton } from '@solemap/dev/app/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

// The router loads this module before its testing library replaces it.
const expoLinking = jest.requireActual('expo-linking');
const urlListeners = new Set<(event: { url: string }) => unknown>();

/** The router reads the launch URL from expo-linking on iOS, and from React Native on Android. */
const setLaunchUrl = (url: string) => {
    if (Platform.OS === 'ios') jest.spyOn(expoLinking, 'getLinkingURL').mockReturnValue(url);
    else jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
};

const emitUrl = (url: string) =>
    act(() => Promise.all([...urlListeners].map((listener) => listener({ url }))));

beforeEach(() => {
    jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
        urlListeners.add(listener);
        return { remove: () => urlListeners.delete(listener) } as never;
    });
});

describe.each([
    ['signed in', true],
    ['signed out', false],
])('a kiosk link that the system opens, %s', (_name, isSignedIn) => {
    test.each([
        ['at a cold start', true],
        ['while the app runs', false],
    ])('links after a confirmation %s', async (_name, isColdStart) => {
        const { account, kiosk, launch, launchSignedIn } = await createTestApp();
        const getPairing = async () => (await account.api.get('/pairings/active')).data.pairing;
        const { qrPayload } = await kiosk.createNonce();

        if (isColdStart) setLaunchUrl(qrPayload);
        await (isSignedIn ? launchSignedIn : launch)(isColdStart ? null : '/');
        if (!isColdStart) {
            await screen.findByRole('button', { name: isSignedIn ? 'Scan kiosk' : 'Sign in' });
            await emitUrl(qrPayload);
        }
        if (!isSignedIn) {
            await fillFields({ 'E-mail': account.email, Password: account.password });
            await pressButton('Sign in');
        }

        await expectOnScreen(() => screen.getByText('Link to this kiosk?'));
        expect(await getPairing()).toBeNull();

        await pressButton('Link kiosk');
        await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled());
        expect(await getPairing()).toMatchObject({ state: 'pending' });
    });
});

test('Back from a link that started the app leads to Home', async () => {
    const { kiosk, launchSignedIn } = await createTestApp();
    setLaunchUrl((await kiosk.createNonce()).qrPayload);
    await launchSignedIn(null);
    await screen.findByText('Link to this kiosk?');

    await pressButton('Back');

    await expectOnScreen(() => screen.getByText('Not linked'));
});
