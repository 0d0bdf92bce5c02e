import { expect, it } from 'vitest';

import { ServerClock } from './server-clock';

const SERVER_TIME_MS = Date.parse('2026-06-01T10:00:00Z');
const formatTime = (offsetMs: number) => new Date(SERVER_TIME_MS + offsetMs).toISOString();

const createClock = (bootId: string, anchors = []) => {
    const times = { uptimeMs: 0, wallTimeMs: 0 };
    const clock = {
        bootId,
        getUptimeMs: () => times.uptimeMs,
        getWallTimeMs: () => times.wallTimeMs,
    };
    return { times, serverClock: new ServerClock(clock, anchors) };
};

it('ignores the wall clock, and is not set back by a slow answer', () => {
    const { times, serverClock } = createClock('first');
    serverClock.synchronize(formatTime(0), 0);
    Object.assign(times, { uptimeMs: 9000, wallTimeMs: -1e9 });
    serverClock.synchronize(formatTime(1000), 1000);
    expect(serverClock.createTimestamp()).toMatchObject({
        serverTimeMs: SERVER_TIME_MS + 9000,
        isEstimated: false,
    });
});

it.each([-60_000, 60_000])("follows a jump of the server's clock by %d ms", (jumpMs) => {
    const { serverClock } = createClock('first');
    serverClock.synchronize(formatTime(0), 0);
    serverClock.synchronize(formatTime(jumpMs), 0);
    expect(serverClock.createTimestamp().serverTimeMs).toBe(SERVER_TIME_MS + jumpMs);
});

it.each([
    ['kept running', 300_000, 300_000],
    ['was reset', -1e12, 20_000],
])(
    'estimates after a reboot whose wall clock %s, until the server answers',
    (_, wallTimeMs, expectedMs) => {
        const first = createClock('first').serverClock;
        first.synchronize(formatTime(0), 0);
        const { times, serverClock: second } = createClock('second', first.anchors);
        Object.assign(times, { uptimeMs: 20_000, wallTimeMs });
        const timestamp = second.createTimestamp();
        expect(timestamp).toMatchObject({
            serverTimeMs: SERVER_TIME_MS + expectedMs,
            isEstimated: true,
        });

        times.uptimeMs = 50_000;
        second.synchronize(formatTime(400_000), 50_000);
        const third = createClock('third', second.anchors).serverClock;
        third.synchronize(formatTime(900_000), 0);
        expect(third.correctTimestamp(timestamp)).toMatchObject({
            serverTimeMs: SERVER_TIME_MS + 370_000,
            isEstimated: false,
        });
    },
);
