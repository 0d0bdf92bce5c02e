import { createTestApp, expectOnScreen, FAULTS, startFakeGateway } from '@solemap/dev/app/testing';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { applySetsDeletion } from '@/queries/record-cache';

test('starts Today from zero after a midnight in the background', async () => {
    const app = await createTestApp();
    await app.kiosk.pairAccount(app.account);
    const { setId } = await app.kiosk.postSet({ pattern: 'heel' });
    const { recordedAt } = (await app.account.api.get(`/sets/${setId}?frames=false`)).data;
    await app.launchSignedIn();
    await screen.findByText('More load on the heels');
    const midnightMs = new Date(recordedAt).setHours(24, 0, 0, 0);
    const getNow = jest.spyOn(Date, 'now');
    const resumeAppAt = (timeMs: number) => {
        act(() => focusManager.setFocused(false));
        getNow.mockReturnValue(timeMs);
        act(() => focusManager.setFocused(true));
    };

    resumeAppAt(midnightMs - 60_000);
    await expectOnScreen(() => screen.getByLabelText(/^Volume: 300\skg/));

    resumeAppAt(midnightMs + 60_000);
    await expectOnScreen(() => screen.getByLabelText(/^Volume: 0\skg/));
    expect(screen.getByText(/Squat · Yesterday$/)).toBeOnTheScreen();
    getNow.mockRestore();
});

test('marks saved data while the server answers 503, until it recovers', async () => {
    const { services, launch, launchSignedIn } = await createTestApp();
    const gateway = await startFakeGateway(services);
    await launchSignedIn();
    await screen.findByText('Not linked');

    gateway.injectFault(FAULTS.unavailable);
    await launch();
    await expectOnScreen(() => screen.getByText('Could not refresh — showing saved data'));
    await expectOnScreen(() => screen.getByText('Link status unavailable'));

    gateway.clearFault();
    await expectOnScreen(() => screen.getByText('Not linked'));
    await waitFor(() => expect(screen.queryAllByText(/showing saved data/).length).toBe(0));
});

test('does not deny an older history after a deletion and an offline restart', async () => {
    const { account, services, launch, launchSignedIn } = await createTestApp();
    const gateway = await startFakeGateway(services);
    const planSession = (day: number) => ({
        sets: [0, 1, 2, 3, 4].map((minute) => ({
            recordedAt: new Date(2024, 5, day, 18, minute),
            loadKg: 60,
        })),
    });
    await account.seedSessions([planSession(3)]);
    const [session] = await account.seedSessions([planSession(10)]);
    await launchSignedIn();
    await screen.findByText('60 kg × 5');

    gateway.injectFault(FAULTS.reset);
    act(() => applySetsDeletion(session.id, session.sets));
    await expectOnScreen(() => screen.getAllByText('Not saved on this phone')[0]);
    await launch();

    await expectOnScreen(() => screen.getAllByText('Not saved on this phone')[0]);
    expect(screen.queryByText(/No workouts yet|After your first set|60 kg × 5/)).toBeNull();
});

test('withdraws "The kiosk is offline" when a set arrives', async () => {
    const { account, kiosk, services, launchSignedIn } = await createTestApp();
    const gateway = await startFakeGateway(services);
    const route = `GET /pairings/${(await kiosk.pairAccount(account)).id}/kiosk`;
    gateway.injectFault(
        (response) => response.end('{"isOnline":false,"hasReadPairing":true}'),
        route,
    );
    await launchSignedIn();
    await screen.findByText('The kiosk is offline');
    gateway.injectFault(FAULTS.silence, route);

    await kiosk.postSet();

    await expectOnScreen(() => screen.getByText(/^Squat · 60\skg/));
});
