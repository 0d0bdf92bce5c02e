import { createTestApp, pressButton } from '@solemap/dev/app/testing';
import { screen, userEvent } from '@testing-library/react-native';

test('lists the sets, and saves a coach note that was drafted before a relaunch', async () => {
    const app = await createTestApp();
    const [{ id }] = await app.account.seedSessions([
        { mode: 'pt', sets: [{ recordedAt: new Date(2026, 5, 10, 18), loadKg: 60 }] },
    ]);
    await app.launchSignedIn(`/sessions/${id}`);
    expect(await screen.findByRole('button', { name: /^Set 1 · 60\skg/ })).toBeOnTheScreen();

    await userEvent.paste(screen.getByLabelText('Coach note for this session'), ' Heels down ');
    await app.launch(`/sessions/${id}`);
    await pressButton('Save');

    expect(await screen.findByText('Coach note saved')).toBeOnTheScreen();
    expect((await app.account.api.get(`/sessions/${id}`)).data.coachNote).toBe('Heels down');
});
