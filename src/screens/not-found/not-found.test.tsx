import { createTestApp, pressButton } from '@solemap/dev/app/testing';
import { screen } from '@testing-library/react-native';

test('leads from an unknown link to Home', async () => {
    const app = await createTestApp();
    await app.launchSignedIn('/no/such/page');

    await pressButton('Go to Home');

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});
