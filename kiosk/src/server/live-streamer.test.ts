import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { decodeLiveFrame, mapZones } from '@solemap/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';

import { LiveStreamer } from './live-streamer';
import { createHttpTransport } from './transport';

const PAIRING_ID = randomUUID();
const ZONES = mapZones(() => 0.2);

const createFrame = (repCount: number, activity = 'lifting') => ({
    activity,
    repCount,
    left: ZONES,
    right: ZONES,
    cogX: 0,
    cogY: 0,
});

const setUpStreamer = async () => {
    const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    await once(server, 'listening');
    const openSocket = vi.fn(
        createHttpTransport(`http://127.0.0.1:${server.address().port}`, 'key').openSocket,
    );
    const streamer = new LiveStreamer({ openSocket });
    onTestFinished(() => {
        streamer.stop();
        server.close();
    });

    const acceptConnection = async () => {
        const [socket, request] = await once(server, 'connection');
        const kioskSocket = openSocket.mock.results.at(-1).value;
        const frames = [];
        socket.on('message', (bytes) => frames.push(decodeLiveFrame(bytes)));
        const sendMessage = (text: string) => {
            socket.send(text);
            return once(kioskSocket, 'message');
        };
        /** After a round trip, everything sent before it has arrived on both sides. */
        const takeFrames = async () => {
            socket.ping();
            await once(socket, 'pong');
            socket.ping();
            await once(socket, 'pong');
            return frames.splice(0).map(({ activity, repCount }) => `${activity} ${repCount}`);
        };
        const watchPairing = () => sendMessage(JSON.stringify({ pairingId: PAIRING_ID }));
        return { socket, request, sendMessage, watchPairing, takeFrames };
    };
    return { streamer, openSocket, acceptConnection };
};

it('streams only the watched lifter, and then one empty frame', async () => {
    const { streamer, acceptConnection } = await setUpStreamer();
    streamer.start();
    streamer.sendFrame(createFrame(1), undefined);
    const { request, watchPairing, takeFrames } = await acceptConnection();
    expect(request).toMatchObject({ url: '/kiosk/live', headers: { authorization: 'Bearer key' } });
    streamer.sendFrame(createFrame(2), PAIRING_ID);

    await watchPairing();
    streamer.sendFrame(createFrame(3), randomUUID());
    streamer.sendFrame(createFrame(4), PAIRING_ID);
    streamer.sendFrame(createFrame(5), randomUUID());
    streamer.sendFrame(createFrame(0, 'standing'), PAIRING_ID);
    streamer.sendFrame(createFrame(0, 'empty'), PAIRING_ID);
    streamer.sendFrame(createFrame(0, 'empty'), PAIRING_ID);
    expect(await takeFrames()).toEqual(['lifting 4', 'empty 0', 'standing 0', 'empty 0']);
});

it('drops frames beyond one unacknowledged second, and resumes with the newest', async () => {
    const { streamer, acceptConnection } = await setUpStreamer();
    streamer.start();
    const { watchPairing, takeFrames } = await acceptConnection();
    await watchPairing();

    for (let index = 0; index < 1000; index++) streamer.sendFrame(createFrame(1), PAIRING_ID);
    expect(await takeFrames()).toHaveLength(50);
    streamer.sendFrame(createFrame(2), PAIRING_ID);
    expect(await takeFrames()).toEqual(['lifting 2']);
});

it('reconnects after a failed attempt, a malformed message and a dropped socket', async () => {
    const { streamer, openSocket, acceptConnection } = await setUpStreamer();
    openSocket.mockImplementationOnce(() => {
        throw new Error('No network');
    });
    streamer.start();
    const first = await acceptConnection();
    await first.sendMessage('{');
    first.socket.terminate();

    const second = await acceptConnection();
    await second.watchPairing();
    streamer.sendFrame(createFrame(1), PAIRING_ID);
    expect(await second.takeFrames()).toEqual(['lifting 1']);
});
