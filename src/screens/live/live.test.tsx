import {
    createTestApp,
    expectOnScreen,
    FAULTS,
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
    await screen.findByText('Sending to the kiosk…');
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

test.each([
    { isRelinked: false, expectedText: /and sends your sets later\.$/ },
    { isRelinked: true, expectedText: /^Wait until it is back before you lift/ },
])(
    'warns of an offline kiosk with a haptic and $expectedText',
    async ({ isRelinked, expectedText }) => {
        const { account, kiosk, server, launchSignedIn } = await createTestApp();
        await kiosk.pairAccount(account);
        server.clock.advanceTime(60_000);
        await kiosk.postSet();
        server.clock.advanceTime(60_000);
        if (isRelinked) await kiosk.pairAccount(account);
        await kiosk.setSwitches({ isNetworkEnabled: false });
        server.clock.advanceTime(60_000);

        await launchSignedIn('/live');

        await expectOnScreen(() => screen.getByText(expectedText));
        expect(screen.getByTestId('newest-set')).toBeOnTheScreen();
        await waitFor(() =>
            expect(jest.mocked(notificationAsync).mock.calls).toEqual([['warning']]),
        );
    },
);

test('shows the share of the zone that the headline names, and names the heavier foot', async () => {
    const app = await launchLive();

    await app.kiosk.postSet({ pattern: 'heel' });
    await app.kiosk.postSet({ pattern: 'inner' });
    await expectOnScreen(() =>
        screen.getByLabelText(/inner edge · 3\d% Inner share · was\s\d% in set\s2/),
    );

    await app.kiosk.postSet({ pattern: 'asymmetry' });
    await expectOnScreen(() => screen.getByText('More load on the left foot'));
});
