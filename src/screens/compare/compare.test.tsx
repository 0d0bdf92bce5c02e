import { createTestApp, expectOnScreen, pressButton } from '@solemap/dev/app/testing';
import { screen } from '@testing-library/react-native';

const createLinkedApp = async () => {
    const app = await createTestApp();
    await app.kiosk.pairAccount(app.account);
    return app;
};

test('reads forward in time when a later set is chosen', async () => {
    const app = await createLinkedApp();
    const { setId } = await app.kiosk.postSet({ pattern: 'forefoot' });
    await app.kiosk.postSet({ pattern: 'even', loadKg: 62.5 });
    await app.launchSignedIn(`/sets/${setId}/compare`);
    await expectOnScreen(() => screen.getByText('No earlier set to compare with'));

    await pressButton('Choose a set');
    await pressButton(/62\.5 kg × 5/);

    await expectOnScreen(() => screen.getByRole('heading', { name: /^Toe share fell/ }));
    expect(screen.getByRole('img', { name: /^Left foot: Toe −\d+, Heel \+\d+/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Volume: from 300 kg to 312.5 kg, +12.5 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reps: from 5 to 5, Same')).toBeOnTheScreen();
    await expectOnScreen(() => screen.getByRole('img', { name: /^Center of gravity paths/ }));
});

test('shows dashes for a set on an empty platform', async () => {
    const app = await createLinkedApp();
    await app.kiosk.postSet({ pattern: 'emptyPlatform', reps: 1 });
    const { setId } = await app.kiosk.postSet({ pattern: 'oneFootOff' });
    await app.launchSignedIn(`/sets/${setId}/compare`);
    await screen.findByRole('img', { name: /^Center of gravity paths/ });

    expect(screen.getByText('One of these sets recorded no load')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Toe share: from – to \d+%, –$/)).toBeOnTheScreen();
    expect(screen.getAllByRole('img', { name: /foot: Off in one set$/ })).toHaveLength(2);
    expect(screen.queryByText(/NaN/)).toBeNull();
});
