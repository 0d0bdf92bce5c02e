import { createTestApp, expectOnScreen, fillFields, pressButton } from '@solemap/dev/app/testing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

test('links after a tap from inside the app, and leaves a single Home behind Live', async () => {
    const app = await createTestApp();
    const { id } = await app.kiosk.pairAccount(app.account, { loadKg: 80 });
    await app.launchSignedIn('/live');
    await screen.findByRole('button', { name: 'End session' });

    const { nonce } = await app.kiosk.createNonce();
    act(() => router.navigate(`/pair/${nonce}`));
    await screen.findByText('Link to this kiosk?');
    expect((await app.account.api.get('/pairings/active')).data.pairing.id).toBe(id);

    await pressButton('Link kiosk');
    await pressButton('Leave Live');

    await expectOnScreen(() => screen.getByText('Linked to Rack 2'));
    expect(screen.getByText('Squat · 80 kg')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
});

test('calls a malformed link expired without offering to link', async () => {
    const app = await createTestApp();
    await app.launchSignedIn('/pair/not-a-nonce');

    await expectOnScreen(() => screen.getByText('Code expired — refresh the kiosk screen'));
    expect(screen.queryByRole('button', { name: 'Link kiosk' })).toBeNull();
});

test('keeps a link that arrives on Sign-in, and Back from it leads to Home', async () => {
    const { account, kiosk, launch } = await createTestApp();
    await launch();
    await fillFields({ 'E-mail': account.email, Password: account.password });

    const { nonce } = await kiosk.createNonce();
    await act(async () => router.navigate(`/pair/${nonce}`));
    await pressButton('Sign in');
    await screen.findByText('Link to this kiosk?');
    await pressButton('Back');

    await expectOnScreen(() => screen.getByText('Not linked'));
});
