import { createTestApp, expectOnScreen, pressButton } from '@solemap/dev/app/testing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { accountStorage } from '@/storage';

jest.mock('@/screens/change-password', () => ({
    ChangePasswordScreen: () => {
        throw new Error('Render failure');
    },
}));

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

const expectHome = async () =>
    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));

test('drops the saved data after a second crash, and keeps unsent input', async () => {
    const app = await createTestApp();
    accountStorage.set('query:workout', '{"cursor":"","pairing":null,"sessions":[null]}');
    accountStorage.set('coachNoteDraft:id', '"Draft"');
    await app.launchSignedIn();

    await pressButton('Go to Home');
    expect(accountStorage.contains('query:workout')).toBe(true);
    await pressButton('Go to Home');

    await expectHome();
    expect(accountStorage.getString('coachNoteDraft:id')).toBe('"Draft"');
});

test('reports a crash and leaves its route, whether a link or a tap opened it', async () => {
    const app = await createTestApp();
    await app.launchSignedIn('/account/password');

    await pressButton('Go to Home');
    await expectHome();
    expect(app.services.crashReporter.recordError.mock.calls).toEqual([
        [new Error('Render failure')],
    ]);

    await act(async () => router.push('/account/password'));
    await pressButton('Go to Home');
    await expectHome();
});
