import { MINUTE_MS, SECOND_MS } from '@solemap/server/time';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { FakeClock } from '../fake-clock';
import { type DevServer, startDevServer } from '../server/start-dev-server';
import { generateSet } from '../sets/generate-set';
import { createAccount, type TestAccount } from '../testing/account';
import { KioskDriver } from '../testing/kiosk-driver';
import { KioskSimulator } from './kiosk-simulator';

const START_TIME = '2026-06-01T10:00:00.000Z';

let clock: FakeClock;
let server: DevServer;
let kiosk: KioskSimulator;
let account: TestAccount;

const sendToServer = (path: string, init: RequestInit) => fetch(server.url + path, init);
const sendUpload = vi.fn(sendToServer);
const recordSet = () => kiosk.recordSet((exercise) => generateSet({ seed: 1, reps: 1, exercise }));
const listSets = async ({ api }: TestAccount) => (await api.get('/sets')).data.sets;
const advanceTime = async (durationMs: number) => {
    clock.advanceTime(durationMs);
    await kiosk.synchronize();
};

beforeEach(async () => {
    sendUpload.mockReset();
    clock = new FakeClock(START_TIME);
    server = await startDevServer({ port: 0, clock });
    kiosk = new KioskSimulator({
        key: server.kioskKey,
        sendRequest: (path, init) =>
            (path === '/kiosk/sets' ? sendUpload : sendToServer)(path, init),
        getMonotonicMs: () => clock.now().getTime() - Date.parse(START_TIME),
    });
    account = await createAccount(server, 'lifter@solemap.test');
    await new KioskDriver(server.url).pairAccount(account, { loadKg: 40 });
    await kiosk.synchronize();
});
afterEach(() => server.close());

it('renews the QR code after 30 s and after a scan', async () => {
    const firstNonce = kiosk.getState().nonce;
    await advanceTime(29 * SECOND_MS);
    expect(kiosk.getState().nonce).toEqual(firstNonce);

    await advanceTime(SECOND_MS);
    const secondNonce = kiosk.getState().nonce;
    expect(secondNonce).not.toEqual(firstNonce);

    await account.api.post('/pairings', { nonce: secondNonce?.nonce });
    await kiosk.synchronize();
    expect(kiosk.getState().pairing?.state).toBe('pending');
    expect(kiosk.getState().nonce).not.toEqual(secondNonce);
});

it('delivers a set recorded offline to its lifter, after another user has taken over', async () => {
    await kiosk.setSwitches({ isNetworkEnabled: false });
    await advanceTime(MINUTE_MS);
    expect((await recordSet())?.response).toBeNull();

    await advanceTime(MINUTE_MS);
    const nextAccount = await createAccount(server, 'next@solemap.test');
    await new KioskDriver(server.url).pairAccount(nextAccount, { mode: 'deadlift', loadKg: 100 });
    await kiosk.setSwitches({ isNetworkEnabled: true });
    expect(await listSets(account)).toMatchObject([
        { loadKg: 40, exercise: 'squat', recordedAt: '2026-06-01T10:01:00.000Z' },
    ]);
    expect(await listSets(nextAccount)).toEqual([]);
});

it('stores a set once when the response is lost', async () => {
    sendUpload.mockImplementationOnce(async (path, init) => {
        await sendToServer(path, init);
        throw new Error('Connection reset');
    });
    const record = await recordSet();
    await kiosk.synchronize();
    expect(record?.response?.status).toBe(200);
    expect(await listSets(account)).toHaveLength(1);
});

it.each([
    [401, 'unauthorized', 201],
    [429, 'rate_limited', 201],
    [503, 'unavailable', 201],
    [200, undefined, 201],
    [404, undefined, 201],
    [408, undefined, 201],
    [413, undefined, 201],
    [400, 'invalid_request', 400],
    [409, 'pairing_ended', 409],
])('ends an upload that first meets %d %s with %d', async (status, code, expectedStatus) => {
    sendUpload.mockResolvedValueOnce(Response.json({ code }, { status }));
    const record = await recordSet();
    await kiosk.synchronize();
    expect(record?.response?.status).toBe(expectedStatus);
});

it('compresses an upload and gives it 5 minutes', async () => {
    const createTimeout = vi.spyOn(AbortSignal, 'timeout');
    onTestFinished(() => createTimeout.mockRestore());

    expect((await recordSet())?.response?.status).toBe(201);

    expect(sendUpload.mock.calls[0][1].headers).toMatchObject({ 'content-encoding': 'gzip' });
    expect(createTimeout).toHaveBeenCalledWith(5 * MINUTE_MS);
});

it('keeps reading the pairing and queueing sets during a slow upload', async () => {
    let resumeUpload = () => {};
    const resumption = new Promise<void>((resolve) => (resumeUpload = resolve));
    sendUpload.mockImplementationOnce((path, init) =>
        resumption.then(() => sendToServer(path, init)),
    );
    await kiosk.start();
    onTestFinished(() => kiosk.stop());
    const records = [recordSet()];
    await vi.waitUntil(() => sendUpload.mock.calls.length > 0, 20_000);

    for (const loadKg of [50, 60]) {
        await account.api.patch(`/pairings/${kiosk.getState().pairing?.id}`, { loadKg });
        await vi.waitUntil(() => kiosk.getState().pairing?.loadKg === loadKg, 20_000);
    }
    records.push(recordSet());
    resumeUpload();
    await Promise.all(records);

    expect(await listSets(account)).toMatchObject([{ loadKg: 60 }, { loadKg: 40 }]);
    expect(sendUpload).toHaveBeenCalledTimes(2);
});

it('keeps a pairing open only while someone stands on the platform', async () => {
    await kiosk.setSwitches({ isOccupied: true });
    await advanceTime(9 * MINUTE_MS);
    await advanceTime(9 * MINUTE_MS);
    expect(kiosk.getState().pairing?.state).toBe('active');

    await kiosk.setSwitches({ isOccupied: false });
    await advanceTime(10 * MINUTE_MS);
    expect(kiosk.getState().pairing).toBeNull();
});

it('forgets the pairing after 10 minutes offline with an empty platform', async () => {
    await kiosk.setSwitches({ isNetworkEnabled: false });
    await advanceTime(10 * MINUTE_MS - 1);
    expect(kiosk.getState()).toMatchObject({ isConnected: false, pairing: { state: 'active' } });
    await advanceTime(1);
    expect(await recordSet()).toBeNull();
});
