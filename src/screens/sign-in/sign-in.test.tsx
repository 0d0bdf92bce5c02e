import { createTestApp, expectOnScreen, fillFields, pressButton } from '@solemap/dev/app/testing';
import { screen, userEvent } from '@testing-library/react-native';

test('signs in after a wrong password, and gives password managers their hints', async () => {
    const app = await createTestApp();
    await app.launch();

    await fillFields({ 'E-mail': 'Lifter@solemap.test ', Password: 'wrong-password' });
    await pressButton('Sign in');
    await expectOnScreen(() => screen.getByText('Wrong e-mail or password.'));
    expect(screen.getByLabelText('E-mail')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');

    await fillFields({ Password: app.account.password });
    await pressButton('Sign in');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
    expect(app.services.crashReporter.setUserId).toHaveBeenLastCalledWith(app.account.user.id);
});

test('clears the error when the user leaves the screen', async () => {
    const app = await createTestApp();
    await app.launch();
    await fillFields({ 'E-mail': app.account.email, Password: 'wrong-password' });
    await pressButton('Sign in');
    await screen.findByText('Wrong e-mail or password.');

    await userEvent.press(screen.getByText('Create account'));
    await pressButton('Back');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText('Wrong e-mail or password.')).toBeNull();
});
