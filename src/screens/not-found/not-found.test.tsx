import { createTestApp, expectOnScreen, pressButton } from '@solemap/dev/app/testing';
import { screen } from '@testing-library/react-native';

test('leads from an unknown link to Home', async () => {
    const app = await createTestApp();
    await app.launchSignedIn('/no/such/page');

    await pressButton('Go to Home');

    await expectOnScreen(() => screen.getByRole('heading', { name: 'Home' }));
});
