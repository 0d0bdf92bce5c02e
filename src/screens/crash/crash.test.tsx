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

test('reports a crash and leaves its route, and drops the saved data after a second', async () => {
    const app = await createTestApp();
    // A draft over the length limit does not save by itself.
    const draft = JSON.stringify('a'.repeat(501));
    accountStorage.set('query:month:2020-01', '[]');
    accountStorage.set('coachNoteDraft:id', draft);
    await app.launchSignedIn('/account/password');

    await pressButton('Go to Home');
    await expectHome();
    expect(app.services.crashReporter.recordError.mock.calls).toEqual([
        [new Error('Render failure')],
    ]);
    expect(accountStorage.contains('query:month:2020-01')).toBe(true);

    await act(async () => router.push('/account/password'));
    await pressButton('Go to Home');
    await expectHome();
    expect(accountStorage.contains('query:month:2020-01')).toBe(false);
    expect(accountStorage.getString('coachNoteDraft:id')).toBe(draft);
});
