import {
    createTestApp,
    expectOnScreen,
    fillFields,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { fireEvent, screen } from '@testing-library/react-native';

test('names what is wrong with each field, then creates the account', async () => {
    const app = await createTestApp();
    await app.launch('/sign-up');

    await fillFields({ Name: 'n'.repeat(101), 'E-mail': 'new@', Password: '🏋'.repeat(7) });
    await pressButton('Create account');
    await expectOnScreen(() => screen.getByText('Use at most 100 characters.'));
    expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();

    await fillFields({ Password: 'p'.repeat(129) });
    await expectOnScreen(() => screen.getByText('Use at most 128 characters.'));

    await fillFields({ Name: '', 'E-mail': 'new@solemap.test', Password: '🏋'.repeat(8) });
    await pressButton('Create account');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
});

test('sends one request for two presses without a render between them', async () => {
    const app = await createTestApp();
    const gateway = await startFakeGateway(app.services);
    await app.launch('/sign-up');
    await fillFields({ 'E-mail': 'new@solemap.test', Password: 'p'.repeat(8) });
    const button = screen.getByRole('button', { name: 'Create account' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('heading', { name: 'Home' });
    expect(gateway.countRequests('POST /auth/signup')).toBe(1);
});
