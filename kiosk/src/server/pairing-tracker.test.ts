import { expect, it } from 'vitest';

import { createStandingStream } from '../../../dev/kiosk/sensor-streams';
import { LIFT, listSets, MINUTE_MS, setUpKiosk } from '../../testing/set-up-kiosk';

it('renews the code after 30 s and after a scan', async () => {
    const { kiosk, advanceTime, scanCode } = await setUpKiosk();
    const firstNonce = kiosk.getScreenState().nonce;
    await advanceTime(29_000);
    expect(kiosk.getScreenState().nonce).toEqual(firstNonce);

    await advanceTime(1000);
    const secondNonce = kiosk.getScreenState().nonce;
    expect(secondNonce).not.toEqual(firstNonce);

    await scanCode({ mode: undefined });
    expect(kiosk.getScreenState()).toMatchObject({
        pairing: { state: 'pending' },
        nonce: { nonce: expect.any(String) },
    });
    expect(kiosk.getScreenState().nonce).not.toEqual(secondNonce);
});

it('takes the code off the screen 5 s before it expires, without a request', async () => {
    const { kiosk, clock } = await setUpKiosk();
    clock.advanceTime(54_999);
    expect(kiosk.getScreenState().nonce).not.toBeNull();
    clock.advanceTime(1);
    expect(kiosk.getScreenState().nonce).toBeNull();
});

it.each([
    ['unauthorized', Response.json({ code: 'unauthorized', message: '' }, { status: 401 })],
    ['offline', new Response('<h1>Wi-Fi login</h1>', { status: 401 })],
    ['offline', new Response('<h1>Wi-Fi login</h1>')],
])('counts as %s after response %#, and keeps the pairing', async (connectionStatus, response) => {
    const { kiosk, scanCode, sendOtherRequest } = await setUpKiosk();
    const { id } = await scanCode();
    sendOtherRequest.mockResolvedValueOnce(response);
    await kiosk.synchronize();
    expect(kiosk.getScreenState()).toMatchObject({ connectionStatus, pairing: { id } });
});

it('keeps a pairing open only while the platform reports someone on it', async () => {
    const { kiosk, advanceTime, scanCode } = await setUpKiosk();
    await scanCode();
    await kiosk.playStream(createStandingStream());
    await advanceTime(9 * MINUTE_MS);
    await advanceTime(9 * MINUTE_MS);
    expect(kiosk.getScreenState()).toMatchObject({
        activity: 'standing',
        pairing: { state: 'active' },
    });

    kiosk.sensor.emitEvent({ type: 'interrupted', reason: 'silent', message: 'No data' });
    await advanceTime(10 * MINUTE_MS);
    expect(kiosk.getScreenState()).toMatchObject({ activity: 'empty', pairing: null });
});

it('records for its last pairing after an hour offline and empty, and a restart', async () => {
    const { kiosk, user, advanceTime, scanCode } = await setUpKiosk();
    const { id } = await scanCode();
    await kiosk.setNetworkEnabled(false);
    for (let index = 0; index < 12; index++) {
        await advanceTime(5 * MINUTE_MS);
        await user.api.patch(`/pairings/${id}`, {});
    }
    await kiosk.restart();
    await kiosk.playStream(LIFT);
    expect(kiosk.getScreenState()).toMatchObject({
        pairing: { id },
        result: { delivery: 'waiting' },
    });

    await kiosk.setNetworkEnabled(true);
    expect(await listSets(user)).toMatchObject([{ reps: 3, loadKg: 40 }]);
});

it('unlinks at once while offline, and gives no later set to that user', async () => {
    const { kiosk, user, advanceTime, scanCode } = await setUpKiosk();
    const { id } = await scanCode();
    await kiosk.setNetworkEnabled(false);
    await kiosk.playStream(LIFT);
    await kiosk.program.endPairing(id);
    await kiosk.reboot();
    expect(kiosk.getScreenState().pairing).toBeNull();
    await advanceTime(10_000);
    await kiosk.playStream(LIFT);

    await kiosk.setNetworkEnabled(true);
    expect((await user.api.get('/pairings/active')).data.pairing).toBeNull();
    expect(await listSets(user)).toHaveLength(1);
    expect(kiosk.getScreenState().result?.delivery).toBe('unowned');
});

it("keeps the user's set when reboots have lost the time of a later unlink", async () => {
    const { kiosk, user, advanceTime, scanCode } = await setUpKiosk();
    const { id } = await scanCode();
    await kiosk.setNetworkEnabled(false);
    await advanceTime(5 * MINUTE_MS);
    await kiosk.playStream(LIFT);
    kiosk.wallClockOffsetMs = -60 * MINUTE_MS;
    await kiosk.reboot();
    await kiosk.program.endPairing(id);
    await kiosk.reboot();

    await kiosk.setNetworkEnabled(true);
    expect(await listSets(user)).toHaveLength(1);
    expect((await user.api.get('/pairings/active')).data.pairing).toBeNull();
});

it('ignores an unlink that arrives after the next user has linked', async () => {
    const { kiosk, scanCode, createUser } = await setUpKiosk();
    const first = await scanCode();
    const second = await scanCode({}, await createUser('next'));
    await kiosk.program.endPairing(first.id);
    expect(kiosk.getScreenState().pairing?.id).toBe(second.id);
});

it('starts with a damaged state file', async () => {
    const { kiosk, scanCode } = await setUpKiosk();
    const { id } = await scanCode();
    kiosk.storage.files.set('state.json', Buffer.from('{"formatVer'));
    await kiosk.reboot();
    expect(kiosk.getScreenState().pairing?.id).toBe(id);
});
