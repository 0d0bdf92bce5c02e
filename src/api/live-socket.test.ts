import { createTestApp } from '@solemap/dev/app/testing';
import { nativeSockets } from '@solemap/dev/app/testing/native-web-socket';
import { FakeLiveStream } from '@solemap/dev/testing/fake-live-stream';
import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { initializeApp } from '@/initialize-app';

import { signOut, subscribeToLiveFrames } from './auth-session';
import { signInAs } from './testing/headless-app';

const connectSocket = jest.spyOn(NativeModules.WebSocketModule, 'connect');

let uninitializeApp: () => void;
afterEach(() => {
    uninitializeApp();
    connectSocket.mockClear();
});

const startApp = async () => {
    const app = await createTestApp();
    uninitializeApp = initializeApp(app.services);
    await signInAs(app.account);
    const stream = new FakeLiveStream(app.server);
    const onFrame = jest.fn();

    const watchPairing = async () =>
        subscribeToLiveFrames((await app.kiosk.pairAccount(app.account)).id, onFrame);
    const expectFrame = async (repCount: number) => {
        stream.repeatFrame({ repCount });
        await waitFor(
            () => expect(onFrame).toHaveBeenLastCalledWith(expect.objectContaining({ repCount })),
            { timeout: 30_000 },
        );
    };
    return { ...app, onFrame, watchPairing, expectFrame };
};

const waitForNoSocket = () => waitFor(() => expect(nativeSockets.size).toBe(0));

test('refreshes an expired access token once, and puts no token in the URL', async () => {
    const { server, services, watchPairing, expectFrame } = await startApp();
    services.tokenStore.saveTokens.mockClear();
    server.clock.advanceTime(16 * 60_000);

    await watchPairing();

    await expectFrame(1);
    expect(services.tokenStore.saveTokens).toHaveBeenCalledTimes(1);
    expect(connectSocket.mock.calls.map(([url]) => url)).toEqual(
        Array(2).fill(expect.stringMatching(/^ws:\/\/[\d.:]+\/pairings\/[\w-]{36}\/live$/)),
    );
});

test('replaces a connection that has gone silent without closing', async () => {
    const { watchPairing, expectFrame } = await startApp();
    await watchPairing();
    await expectFrame(1);
    const [silentSocket] = nativeSockets.values();

    silentSocket.removeAllListeners('message');

    await expectFrame(2);
    expect(connectSocket).toHaveBeenCalledTimes(2);
});

test('delivers no frame after a sign-out that the server has not heard of', async () => {
    const { services, onFrame, watchPairing, expectFrame } = await startApp();
    await watchPairing();
    await expectFrame(1);
    await services.tokenStore.clearTokens();

    signOut();
    onFrame.mockClear();

    await waitForNoSocket();
    expect(onFrame).not.toHaveBeenCalled();
    expect(connectSocket).toHaveBeenCalledTimes(1);
});

test('closes a socket that is still connecting, and sends it no token', async () => {
    const { watchPairing } = await startApp();
    const sendText = jest.spyOn(NativeModules.WebSocketModule, 'send');
    const unsubscribe = await watchPairing();
    // Microtasks alone let the token load, and no handshake complete.
    while (connectSocket.mock.calls.length === 0) await Promise.resolve();

    unsubscribe();

    await waitForNoSocket();
    expect(sendText).not.toHaveBeenCalled();
});
