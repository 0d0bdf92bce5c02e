import {
    createTestApp,
    expectOnScreen,
    FAULTS,
    fillFields,
    pressButton,
    selectOption,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import * as pairingApi from '@/api/pairings';

const mockSetAwake = jest.fn();

jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
    useKeepAwake: () =>
        jest.requireActual('react').useEffect(() => {
            mockSetAwake(true);
            return () => mockSetAwake(false);
        }, []),
}));

const launchLive = async () => {
    const app = await createTestApp();
    await app.kiosk.pairAccount(app.account);
    await app.kiosk.postSet({ loadKg: 40 });
    const gateway = await startFakeGateway(app.services);
    await app.launchSignedIn('/live');
    await screen.findByTestId('newest-set');
    return { ...app, gateway };
};

beforeEach(() => jest.mocked(notificationAsync).mockClear());

test('gives one haptic and one announcement for a set that arrives', async () => {
    const app = await launchLive();

    await app.kiosk.postSet({ pattern: 'forefoot' });

    await waitFor(() =>
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            expect.stringMatching(/^New set: 60\skg ×\s5\. More load on the forefoot\.$/),
        ),
    );
    const feedbackTypes = jest.mocked(notificationAsync).mock.calls.flat();
    expect(feedbackTypes.filter((type) => type === 'success')).toHaveLength(1);
});

test('holds the display on and the status bar dark only while it is in front', async () => {
    await launchLive();
    await waitFor(() => expect(mockSetAwake).toHaveBeenLastCalledWith(true));
    expect(screen.UNSAFE_getAllByType(StatusBar)[1].props.style).toBe('dark');

    await userEvent.press(screen.getByTestId('newest-set'));

    await waitFor(() => expect(mockSetAwake).toHaveBeenLastCalledWith(false));
    expect(screen.UNSAFE_getAllByType(StatusBar)).toHaveLength(1);
});

test('reports a load that fails after the user has left, and retries it', async () => {
    const app = await launchLive();
    const showErrorToast = jest.spyOn(toast, 'error').mockReturnValue('');
    let rejectRequest: (error: Error) => void = () => {};
    jest.spyOn(pairingApi, 'updatePairing').mockReturnValueOnce(
        new Promise((_, reject) => (rejectRequest = reject)),
    );

    await pressButton('Increase load');
    await screen.findByLabelText('Saving…');
    await pressButton('Leave Live');
    await expectOnScreen(() => screen.getByText('Squat · 62.5 kg'));
    rejectRequest(new Error('PATCH /pairings/:id failed'));
    await pressButton(/^Linked to Rack 2 · Squat · 60\skg/);
    expect(showErrorToast).toHaveBeenCalledWith('The load was not changed to 62.5\u00a0kg.');

    await pressButton('Retry');
    await waitFor(async () =>
        expect((await app.account.api.get('/pairings/active')).data.pairing.loadKg).toBe(62.5),
    );
});

test('clears the errors of a load and of End session when a set arrives', async () => {
    const app = await launchLive();
    app.gateway.injectFault((response, forward) =>
        response.req.method === 'GET' ? forward() : FAULTS.unavailable(response, forward),
    );
    await pressButton('Increase load');
    await pressButton('End session');
    await waitFor(() => expect(screen.getAllByRole('alert')).toHaveLength(2));

    await app.kiosk.postSet();

    await waitFor(() => expect(screen.queryAllByRole('alert').length).toBe(0));
});

test('returns each exercise to its own last load, and shows it before Confirm', async () => {
    const { account, kiosk, launchSignedIn } = await createTestApp();
    await account.seedSessions([
        { mode: 'deadlift', sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 140 }] },
    ]);
    await kiosk.pairAccount(account, { loadKg: 60 });
    await launchSignedIn('/live');

    for (const [mode, loadKg] of [
        ['Deadlift', 140],
        ['Squat', 60],
    ] as const) {
        await pressButton('Change mode');
        await selectOption(mode);
        await expectOnScreen(() => screen.getByText(`Load for the next set: ${loadKg} kg`));
        await pressButton('Confirm');
        await screen.findByRole('button', { name: 'End session' });

        const { pairing } = (await account.api.get('/pairings/active')).data;
        expect(pairing).toMatchObject({ exercise: mode.toLowerCase(), loadKg });
    }
});

test('catches up on return from the background, and says that the kiosk unlinked', async () => {
    const app = await launchLive();
    act(() => focusManager.setFocused(false));
    await app.kiosk.postSet();
    await app.kiosk.endPairing();
    expect(screen.getByLabelText(/^Session volume: 200\skg/)).toBeOnTheScreen();

    act(() => focusManager.setFocused(true));

    await expectOnScreen(() => screen.getByText('The link was ended at Rack 2.'));
    expect(screen.getByLabelText(/^Session volume: 500\skg/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan again' })).toBeEnabled();
});

test('warns of an offline kiosk with one haptic, and keeps the sets on screen', async () => {
    const { account, kiosk, server, launchSignedIn } = await createTestApp();
    await kiosk.pairAccount(account);
    await kiosk.postSet();
    await kiosk.setSwitches({ isNetworkEnabled: false });
    server.clock.advanceTime(60_000);

    await launchSignedIn('/live');

    await expectOnScreen(() => screen.getByText(/^If its screen is on, keep lifting\./));
    expect(screen.getByTestId('newest-set')).toBeOnTheScreen();
    await waitFor(() => expect(jest.mocked(notificationAsync).mock.calls).toEqual([['warning']]));
});

test('shows the share of the zone that the headline names, and names the heavier foot', async () => {
    const app = await launchLive();

    await app.kiosk.postSet({ pattern: 'heel' });
    await app.kiosk.postSet({ pattern: 'inner' });
    await expectOnScreen(() =>
        screen.getByLabelText(/inner edge · .* · 3\d% Inner share · was\s\d% in set\s2/),
    );

    await app.kiosk.postSet({ pattern: 'asymmetry' });
    await expectOnScreen(() => screen.getByText('More load on the left foot'));
});

test('offers the loads of a session from years ago, and any other change clears the warm-up mark', async () => {
    const { account, kiosk, launchSignedIn } = await createTestApp();
    await account.seedSessions([
        { sets: [{ recordedAt: new Date(2024, 5, 10, 18), loadKg: 40, isWarmup: true }] },
        { mode: 'deadlift', sets: [{ recordedAt: new Date(2024, 5, 12, 18), loadKg: 40 }] },
    ]);
    await kiosk.pairAccount(account);
    await kiosk.postSet();
    await launchSignedIn('/live');
    const expectPairing = (expected: object) =>
        waitFor(async () =>
            expect((await account.api.get('/pairings/active')).data.pairing).toMatchObject(
                expected,
            ),
        );
    const selectWarmup = async () => {
        await selectOption(/^Warm-up · 40\skg$/);
        await expectPairing({ loadKg: 40, isWarmup: true });
    };

    await selectWarmup();
    await pressButton('Increase load');
    await expectPairing({ loadKg: 42.5, isWarmup: false });

    await selectWarmup();
    await pressButton(/^Load for the next set/);
    await fillFields({ Load: '50' });
    await pressButton('Save');
    await expectPairing({ loadKg: 50, isWarmup: false });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Warm-up' }));
    await expectPairing({ loadKg: 50, isWarmup: true });

    await selectWarmup();
    await pressButton('Change mode');
    await selectOption('Deadlift');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled());
    await pressButton('Confirm');
    await expectPairing({ exercise: 'deadlift', loadKg: 40, isWarmup: false });
});

test('compares a work set with the previous work set, past a warm-up', async () => {
    const { account, kiosk } = await launchLive();
    const { setId } = await kiosk.postSet({ pattern: 'heel' });
    await account.api.patch(`/sets/${setId}`, { isWarmup: true });

    await kiosk.postSet({ pattern: 'forefoot' });

    await expectOnScreen(() => screen.getByLabelText(/^Set 2 .*Toe share · was\s3\d% in set\s1/));
});

test.each([
    { exercise: 'squat', expectedResult: /^\d+%$/ },
    { exercise: 'deadlift', expectedResult: /^\d+\s\/\s\d+$/ },
])(
    'leads a squat with $expectedResult for a focus on the heel in the $exercise',
    async ({ exercise, expectedResult }) => {
        const { account, kiosk, launchSignedIn } = await createTestApp();
        const focus = { exercise, measure: 'heel', startDay: '2024-06-01' };
        await account.api.patch('/me', { focus, unit: 'lb' });
        await kiosk.pairAccount(account);
        await kiosk.postSet();

        await launchSignedIn('/live');

        // The unit shows that the user has loaded, and with it the focus.
        await screen.findByText('lb');
        expect(screen.getByTestId('set-result')).toHaveTextContent(expectedResult);
    },
);

test('says that zones are estimated, and gives a faulty set no number or comparison', async () => {
    const { kiosk } = await launchLive();

    await kiosk.postSet({ zoneSource: 'estimated', systemMassKg: 160, bodyMassKg: 80 });
    await expectOnScreen(() => screen.getByText('Zones are estimated on this platform.'));
    expect(screen.getByText(/^The platform measured about 80\skg/)).toBeOnTheScreen();

    await kiosk.postSet({ pattern: 'drift', hasSensorFault: true });
    await expectOnScreen(() => screen.getByText('A sensor was not working'));
    expect(screen.getByTestId('newest-set')).not.toHaveTextContent(/%|\//);
});

test.each([
    { nextLoadKg: 60, expectedLoadKg: 80 },
    { nextLoadKg: 100, expectedLoadKg: 100 },
])(
    'taking 80 kg for a set entered as 60 leaves a next load of $nextLoadKg at $expectedLoadKg',
    async ({ nextLoadKg, expectedLoadKg }) => {
        const { account, kiosk, launchSignedIn } = await createTestApp();
        const { id } = await kiosk.pairAccount(account, { loadKg: 60 });
        await kiosk.postSet({ systemMassKg: 160, bodyMassKg: 80 });
        await account.api.patch(`/pairings/${id}`, { loadKg: nextLoadKg });
        await launchSignedIn('/live');

        await pressButton(/^Use 80\skg/);

        await expectOnScreen(() => screen.getByLabelText(/^Set 1 · 80\skg/));
        await expectOnScreen(() =>
            screen.getByRole('button', { name: `Load for the next set: ${expectedLoadKg} kg` }),
        );
        await waitFor(() => expect(screen.queryAllByLabelText('Saving…').length).toBe(0));
        const { pairing } = (await account.api.get('/pairings/active')).data;
        expect(pairing.loadKg).toBe(expectedLoadKg);
    },
);
