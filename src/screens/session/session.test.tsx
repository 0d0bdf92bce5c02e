import {
    createTestApp,
    expectOnScreen,
    FAULTS,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

test('lists the sets, and saves a coach note that was drafted before a relaunch', async () => {
    const app = await createTestApp();
    const [{ id }] = await app.account.seedSessions([
        { mode: 'pt', sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    await app.launchSignedIn(`/sessions/${id}`);
    await expectOnScreen(() => screen.getByRole('button', { name: /^Set 1 · 60\skg/ }));

    await userEvent.paste(screen.getByLabelText('Coach note for this session'), ' Heels down ');
    await app.launch(`/sessions/${id}`);

    await waitFor(async () =>
        expect((await app.account.api.get(`/sessions/${id}`)).data.coachNote).toBe('Heels down'),
    );
});

test('titles a set from its row while the set loads', async () => {
    const app = await createTestApp();
    const gateway = await startFakeGateway(app.services);
    await app.account.seedSessions([
        { sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    await app.launchSignedIn('/history?day=2024-06-10');
    await pressButton(/^Squat · 1 set/);
    gateway.injectFault(FAULTS.silence);

    await pressButton(/^Set 1 · 60\skg/);

    await expectOnScreen(() => screen.getByRole('heading', { name: /^60\skg ×\s5/ }));
});
