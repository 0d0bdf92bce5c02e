import {
    createTestApp,
    expectOnScreen,
    FAULTS,
    fillFields,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import * as recordApi from '@/api/records';
import { describeError } from '@/locale/describe-error';

test('lists the sets, and saves a coach note that was drafted before a relaunch', async () => {
    const app = await createTestApp();
    const [{ id }] = await app.account.seedSessions([
        { mode: 'pt', sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    await app.launchSignedIn(`/sessions/${id}`);
    await expectOnScreen(() => screen.getByRole('button', { name: /^Set 1 · 60\skg/ }));

    await userEvent.paste(screen.getByLabelText('Coach note for this session'), ' Heels down ');
    await app.launch(`/sessions/${id}`);
    await pressButton('Save');

    await expectOnScreen(() => screen.getByText('Coach note saved'));
    expect((await app.account.api.get(`/sessions/${id}`)).data.coachNote).toBe('Heels down');
});

test('shows a coach note as saved when only the response to Save is lost', async () => {
    const { account, launchSignedIn } = await createTestApp();
    const [{ id }] = await account.seedSessions([
        { mode: 'pt', sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 60 }] },
    ]);
    const error = new Error('PATCH /sessions/:id timed out');
    jest.spyOn(recordApi, 'updateSession').mockImplementationOnce(async (_, changes) => {
        await account.api.patch(`/sessions/${id}`, changes);
        throw error;
    });
    await launchSignedIn(`/sessions/${id}`);

    await fillFields({ 'Coach note for this session': 'Heels down ' });
    await pressButton('Save');

    await screen.findByText(/^10\D+500$/);
    await waitFor(() => expect(screen.queryByText(describeError(error)!)).toBeNull());
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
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
