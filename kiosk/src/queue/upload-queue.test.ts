import { gunzipSync } from 'node:zlib';

import { expect, it, onTestFinished, vi } from 'vitest';

import { LIFT, listSets, setUpKiosk } from '../../testing/set-up-kiosk';

const setUpLinkedKiosk = async () => {
    const context = await setUpKiosk();
    return { ...context, pairing: await context.scanCode() };
};

const createResponse = (status: number, code?: string, headers = {}) =>
    Response.json({ code, message: 'Injected' }, { status, headers });

it('stores a set once when the response is lost and the power is cut', async () => {
    const { kiosk, user, sendUpload, transport } = await setUpLinkedKiosk();
    sendUpload.mockImplementationOnce(async (path, init) => {
        await transport.sendRequest(path, init);
        throw new Error('Connection reset');
    });
    await kiosk.playStream(LIFT);
    await kiosk.reboot();
    expect(sendUpload).toHaveBeenCalledTimes(2);
    expect(await listSets(user)).toHaveLength(1);
    expect(await kiosk.storage.listFiles('queue')).toEqual([]);
});

it('retries every answer that is neither a receipt nor a refusal of the server', async () => {
    const { kiosk, sendUpload } = await setUpLinkedKiosk();
    sendUpload.mockRejectedValueOnce(new Error('Connection reset'));
    await kiosk.playStream(LIFT);
    for (const [status, code] of [
        [401, 'unauthorized'],
        [429, 'rate_limited'],
        [503, 'unavailable'],
        [200],
        [404],
        [408],
        [413],
    ]) {
        sendUpload.mockResolvedValueOnce(createResponse(status, code));
        await kiosk.synchronize();
        expect(kiosk.getScreenState().result?.delivery, `after ${status}`).toBe('waiting');
    }
    await kiosk.synchronize();
    expect(kiosk.getScreenState().result?.delivery).toBe('stored');
});

it('doubles its retry delay up to 30 s, and honors Retry-After', async () => {
    const { kiosk, sendUpload } = await setUpLinkedKiosk();
    sendUpload.mockImplementation(async () => createResponse(503, 'unavailable'));
    await kiosk.playStream(LIFT);
    sendUpload.mockResolvedValueOnce(createResponse(429, 'rate_limited', { 'retry-after': '9' }));
    const delaysMs = [];
    while (delaysMs.length < 4) {
        delaysMs.push(kiosk.program.queue.retryDelayMs);
        await kiosk.synchronize();
    }
    expect(delaysMs).toEqual([1000, 9000, 18_000, 30_000]);
});

it.each([
    [400, 'invalid_request'],
    [409, 'pairing_ended'],
])('keeps a set refused with %d %s, and retries it once it is moved back', async (status, code) => {
    const { kiosk, user, sendUpload, getHealth } = await setUpLinkedKiosk();
    sendUpload.mockResolvedValueOnce(createResponse(status, code));
    await kiosk.playStream(LIFT);
    expect(kiosk.getScreenState().result?.delivery).toBe('refused');

    await kiosk.reboot();
    expect(await getHealth()).toMatchObject({ queuedSetCount: 0, refusedSetCount: 1 });
    const [name] = await kiosk.storage.listFiles('refused');
    const content = gunzipSync(await kiosk.storage.readFile(`refused/${name}`));
    expect(JSON.parse(String(content))).toMatchObject({ refusal: { code }, upload: { reps: 3 } });

    await kiosk.storage.moveFile(`refused/${name}`, `queue/${name}`);
    await kiosk.synchronize();
    expect(await listSets(user)).toHaveLength(1);
    expect(await getHealth()).toMatchObject({ refusedSetCount: 0 });
});

it('sends the sets behind a damaged entry and behind one that a proxy rejects', async () => {
    const { kiosk, user, sendUpload } = await setUpLinkedKiosk();
    await kiosk.setNetworkEnabled(false);
    for (let index = 0; index < 3; index++) await kiosk.playStream(LIFT);
    const [name] = await kiosk.storage.listFiles('queue');
    (await kiosk.storage.readFile(`queue/${name}`))[500] ^= 1;
    sendUpload.mockResolvedValueOnce(createResponse(413));

    await kiosk.setNetworkEnabled(true);
    expect(await listSets(user)).toHaveLength(1);
    expect(await kiosk.storage.listFiles('damaged')).toEqual([name]);
    expect(kiosk.getScreenState().setCounts).toEqual({ queued: 1, refused: 0, damaged: 1 });
});

it('sends from memory while the disk is full, and saves the queue once there is space', async () => {
    const { kiosk, user } = await setUpLinkedKiosk();
    kiosk.storage.isFull = true;
    await kiosk.playStream(LIFT);
    expect(kiosk.getScreenState()).toMatchObject({
        hasWriteFailed: true,
        result: { delivery: 'stored' },
    });

    await kiosk.setNetworkEnabled(false);
    await kiosk.playStream(LIFT);
    kiosk.storage.isFull = false;
    await kiosk.synchronize();
    expect(kiosk.getScreenState().hasWriteFailed).toBe(false);
    await kiosk.reboot();
    await kiosk.setNetworkEnabled(true);
    expect(await listSets(user)).toHaveLength(2);
});

it('leaves a refused set in place when the disk is too full to move it', async () => {
    const { kiosk, sendUpload } = await setUpLinkedKiosk();
    await kiosk.setNetworkEnabled(false);
    await kiosk.playStream(LIFT);
    kiosk.storage.isFull = true;
    sendUpload.mockResolvedValueOnce(createResponse(400, 'invalid_request'));
    await kiosk.setNetworkEnabled(true);
    await kiosk.synchronize();

    expect(sendUpload).toHaveBeenCalledOnce();
    expect(await kiosk.storage.listFiles('queue')).toHaveLength(1);
    expect(kiosk.getScreenState().setCounts).toEqual({ queued: 0, refused: 1, damaged: 0 });
});

it('keeps reading the pairing during a slow upload', async () => {
    const { kiosk, user, pairing, sendUpload, transport } = await setUpLinkedKiosk();
    await kiosk.setNetworkEnabled(false);
    await kiosk.playStream(LIFT);
    let resumeUpload = () => {};
    const resumption = new Promise<void>((resolve) => (resumeUpload = resolve));
    sendUpload.mockImplementationOnce((path, init) =>
        resumption.then(() => transport.sendRequest(path, init)),
    );
    kiosk.transport.setEnabled(true);
    await kiosk.program.start();
    onTestFinished(() => kiosk.program.stop());
    await vi.waitUntil(() => sendUpload.mock.calls.length > 0, 20_000);

    await user.api.patch(`/pairings/${pairing.id}`, { loadKg: 60 });
    await vi.waitUntil(() => kiosk.getScreenState().pairing?.loadKg === 60, 20_000);
    expect(kiosk.getScreenState().result?.delivery).toBe('sending');
    resumeUpload();
    await kiosk.synchronize();

    expect(await listSets(user)).toMatchObject([{ loadKg: 40 }]);
    expect(sendUpload).toHaveBeenCalledOnce();
});
