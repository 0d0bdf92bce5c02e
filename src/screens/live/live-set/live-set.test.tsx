import {
    createTestApp,
    expectOnScreen,
    pressButton,
    startFakeGateway,
} from '@solemap/dev/app/testing';
import { changeAppState } from '@solemap/dev/app/testing/app-state';
import { nativeSockets } from '@solemap/dev/app/testing/native-web-socket';
import { FakeLiveStream } from '@solemap/dev/testing/fake-live-stream';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { useLiveSetStore } from './live-set-store';

const NOTE_LABEL = 'Coach note for this session';

const launchLive = async (mode: 'squat' | 'pt' = 'squat') => {
    const app = await createTestApp();
    await app.kiosk.pairAccount(app.account, { mode, exercise: 'squat' });
    await app.kiosk.postSet({ loadKg: 40 });
    await app.launchSignedIn('/live');
    await screen.findByTestId('newest-set');
    return { ...app, stream: new FakeLiveStream(app.server) };
};

const expectRepCount = (repCount: number) =>
    waitFor(() => expect(screen.getByTestId('live-rep-count')).toHaveTextContent(`${repCount}`));

const expectLoadControls = async () => {
    await expectOnScreen(() => screen.getByRole('button', { name: 'Increase load' }));
    expect(screen.queryByTestId('live-set')).toBeNull();
};

const expectResult = async () => {
    await waitFor(() => expect(screen.getByTestId('newest-set')).toHaveTextContent(/60\skg ×\s5/));
    await expectLoadControls();
};

const waitForLifting = () =>
    waitFor(() => expect(useLiveSetStore.getState().status).toBe('lifting'));

const waitForSocketCount = (count: number) => waitFor(() => expect(nativeSockets.size).toBe(count));

test('shows the set while it lasts, and then its result', async () => {
    const { stream, kiosk } = await launchLive();

    stream.repeatFrame();
    await expectRepCount(3);
    await expectOnScreen(() => screen.getByText('reps so far'));
    await expectOnScreen(() => screen.getByText('Left 59'));
    expect(screen.queryByTestId('newest-set')).toBeNull();

    stream.repeatFrame({ activity: 'standing', repCount: 0 });
    await kiosk.postSet();
    await expectResult();
});

test('says that a stream has stalled, until it resumes', async () => {
    const { stream } = await launchLive();
    stream.repeatFrame();
    await expectRepCount(3);

    stream.pauseFrames();
    await expectOnScreen(() => screen.getByText('Live view stalled'));
    expect(screen.queryByText('Left 59')).toBeNull();

    stream.repeatFrame({ repCount: 4 });
    await expectRepCount(4);
    expect(screen.queryByText('Live view stalled')).toBeNull();
});

test('reconnects after a broken connection', async () => {
    const { stream } = await launchLive();
    stream.repeatFrame();
    await expectRepCount(3);

    nativeSockets.forEach((socket) => socket.terminate());
    stream.repeatFrame({ repCount: 4 });

    await expectRepCount(4);
});

test('stops watching in the background, and returns to the current rep', async () => {
    const { stream } = await launchLive();
    stream.repeatFrame();
    await expectRepCount(3);

    changeAppState('background');
    await waitForSocketCount(0);
    await expectLoadControls();
    stream.repeatFrame({ repCount: 5 });
    changeAppState('active');

    await expectRepCount(5);
});

test('returns from the background to the result of a set that ended meanwhile', async () => {
    const { stream, kiosk } = await launchLive();
    stream.repeatFrame();
    await expectRepCount(3);

    changeAppState('background');
    stream.repeatFrame({ activity: 'standing', repCount: 0 });
    await kiosk.postSet();
    changeAppState('active');

    await expectResult();
});

test('keeps counting while iOS shows its Control Center', async () => {
    const { stream } = await launchLive();

    changeAppState('inactive');
    stream.repeatFrame();

    await expectRepCount(3);
});

test('stops watching under another screen', async () => {
    await launchLive();
    await waitForSocketCount(1);

    await userEvent.press(screen.getByTestId('newest-set'));

    await waitForSocketCount(0);
});

test('ends with the pairing', async () => {
    const { stream, kiosk } = await launchLive();
    stream.repeatFrame();
    await expectRepCount(3);

    await kiosk.endPairing();

    await expectOnScreen(() => screen.getByRole('button', { name: 'Scan again' }));
    await expectOnScreen(() => screen.getByTestId('newest-set'));
    await waitForSocketCount(0);
});

test('can be hidden for the rest of a set', async () => {
    const { stream } = await launchLive();
    stream.repeatFrame();

    await pressButton('Hide live view');

    await expectLoadControls();
});

test.each([
    ['loses the focus', () => fireEvent(screen.getByLabelText(NOTE_LABEL), 'blur')],
    ['loses its keyboard', () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}))],
])('waits until an edited coach note %s', async (_, stopEditing) => {
    const { stream } = await launchLive('pt');
    await pressButton('Coach note');
    fireEvent(await screen.findByLabelText(NOTE_LABEL), 'focus');

    stream.repeatFrame();
    await waitForLifting();
    await expectLoadControls();

    stopEditing();
    await expectRepCount(3);
});

test('waits until a typed load is closed', async () => {
    const { stream } = await launchLive();
    await pressButton(/^Load for the next set/);

    stream.repeatFrame();
    await waitForLifting();
    expect(screen.queryByTestId('live-set', { includeHiddenElements: true })).toBeNull();

    await pressButton('Cancel');
    await expectRepCount(3);
});

test('works as without a stream behind a proxy that passes no WebSocket', async () => {
    const app = await createTestApp();
    const pairing = await app.kiosk.pairAccount(app.account);
    const gateway = await startFakeGateway(app.services);
    await app.launchSignedIn('/live');
    await waitFor(() =>
        expect(gateway.countRequests(`GET /pairings/${pairing.id}/live`)).toBeGreaterThan(1),
    );

    await app.kiosk.postSet();

    await expectOnScreen(() => screen.getByTestId('newest-set'));
    expect(onlineManager.isOnline()).toBe(true);
    expect(app.services.crashReporter.recordError).not.toHaveBeenCalled();
});
