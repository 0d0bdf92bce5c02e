import { describe, expect, it } from 'vitest';

import { createLiftStream, createStandingStream } from '../../dev/kiosk/sensor-streams';
import { LIFT, listSets, MINUTE_MS, setUpKiosk } from '../testing/set-up-kiosk';

it('shows the count, then the result until the next user links, and never a weighed mass', async () => {
    const { kiosk, user, scanCode, liftUntilRep, createUser } = await setUpKiosk();
    await scanCode();
    const finishLift = await liftUntilRep(2);
    expect(kiosk.getScreenState()).toMatchObject({ activity: 'lifting', repCount: 2 });

    await finishLift();
    expect(await listSets(user)).toMatchObject([{ reps: 3, loadKg: 40, exercise: 'squat' }]);
    expect(kiosk.getScreenState().result).toMatchObject({
        reps: 3,
        loadKg: 40,
        delivery: 'stored',
    });
    expect(JSON.stringify(kiosk.getScreenState())).not.toMatch(/MassKg/);

    await scanCode({}, await createUser('next'));
    expect(kiosk.getScreenState().result).toBeNull();
});

it('replaces the result with the feet of whoever steps on next', async () => {
    const { kiosk } = await setUpKiosk();
    await kiosk.playStream(LIFT);
    expect(kiosk.getScreenState()).toMatchObject({ activity: 'empty', result: { reps: 3 } });
    await kiosk.playStream(createStandingStream());
    expect(kiosk.getScreenState()).toMatchObject({ activity: 'standing', result: null });
});

it('stores nothing with nobody linked', async () => {
    const { kiosk, sendUpload, liftUntilRep, advanceTime } = await setUpKiosk();
    const finishLift = await liftUntilRep(2);
    await finishLift();
    expect(kiosk.getScreenState().result).toMatchObject({ reps: 3, delivery: 'unowned' });
    expect(sendUpload).not.toHaveBeenCalled();

    await advanceTime(MINUTE_MS);
    expect(kiosk.getScreenState().result).toBeNull();
});

it.each(['rescan', 'takeover'])('keeps a set with its lifter through a %s', async (kind) => {
    const { kiosk, user, scanCode, liftUntilRep, createUser } = await setUpKiosk();
    const { id } = await scanCode();
    const finishLift = await liftUntilRep(1);
    await scanCode({ loadKg: 100 }, kind === 'rescan' ? user : await createUser('next'));
    expect(kiosk.getScreenState()).toMatchObject({
        pairing: { id },
        repCount: 1,
        canUnlink: false,
    });

    await finishLift();
    expect(await listSets(user)).toMatchObject([{ reps: 3, loadKg: 40 }]);
});

it.each([
    ['before', 1],
    ['during', 0],
])('gives a scan %s the first rep, read during it, %d set', async (scanTime, setCount) => {
    const { kiosk, user, scanCode } = await setUpKiosk();
    await kiosk.setNetworkEnabled(false);
    if (scanTime === 'before') await scanCode();
    const lines = [...LIFT.lines];
    const playHalfSecond = () =>
        kiosk.playStream({ ...LIFT, lines: lines.splice(0, LIFT.sampleRateHz / 2) });
    while (lines.length > 0 && kiosk.getScreenState().activity !== 'lifting') {
        await playHalfSecond();
    }
    await playHalfSecond();
    if (scanTime === 'during') await scanCode();
    await kiosk.setNetworkEnabled(true);

    await kiosk.playStream({ ...LIFT, lines });
    expect(await listSets(user)).toHaveLength(setCount);
});

it('keeps sets in order that arrive faster than real time', async () => {
    const { kiosk, user, scanCode, advanceTime } = await setUpKiosk();
    await scanCode();
    await advanceTime(MINUTE_MS);
    for (const reps of [1, 4]) kiosk.sensor.writeLines(createLiftStream({ seed: 1, reps }).lines);
    await advanceTime(1000);
    expect(await listSets(user)).toMatchObject([{ reps: 4 }, { reps: 1 }]);
});

describe('offline', () => {
    it('delivers the sets of someone who scanned the code that it still showed', async () => {
        const { kiosk, user, scanCode } = await setUpKiosk();
        await kiosk.setNetworkEnabled(false);
        const { id } = await scanCode({ loadKg: 60 });
        await kiosk.playStream(LIFT);
        await user.api.patch(`/pairings/${id}`, { loadKg: 80 });
        await kiosk.playStream(LIFT);
        expect(kiosk.getScreenState()).toMatchObject({
            pairing: null,
            result: { delivery: 'waitingUnlinked' },
        });

        await kiosk.setNetworkEnabled(true);
        expect(await listSets(user)).toMatchObject([{ loadKg: 80 }, { loadKg: 60 }]);
    });

    it('deletes a set once the server says that nobody had scanned', async () => {
        const { kiosk } = await setUpKiosk();
        await kiosk.setNetworkEnabled(false);
        await kiosk.playStream(LIFT);
        expect(kiosk.getScreenState().setCounts.queued).toBe(1);
        await kiosk.setNetworkEnabled(true);
        expect([...kiosk.storage.files.keys()]).toEqual(['state.json']);
    });

    it('delivers a set after three weeks and another user, with its own time', async () => {
        const { kiosk, user, scanCode, advanceTime, createUser } = await setUpKiosk();
        await scanCode();
        await kiosk.setNetworkEnabled(false);
        await kiosk.playStream(LIFT);
        const nextUser = await createUser('next');
        await scanCode({ mode: 'deadlift', loadKg: 100 }, nextUser);
        await advanceTime(21 * 24 * 60 * MINUTE_MS);
        await kiosk.reboot();

        await kiosk.setNetworkEnabled(true);
        expect(await listSets(user)).toMatchObject([
            { loadKg: 40, exercise: 'squat', recordedAt: expect.stringContaining('06-01T10:00') },
        ]);
        expect(await listSets(nextUser)).toEqual([]);
    });

    it('recovers the time of a set that followed a reboot with a wrong clock', async () => {
        const { kiosk, user, scanCode, advanceTime } = await setUpKiosk();
        await scanCode();
        await kiosk.setNetworkEnabled(false);
        await advanceTime(3 * MINUTE_MS);
        kiosk.wallClockOffsetMs = 500 * MINUTE_MS;
        await kiosk.reboot();
        await kiosk.playStream(LIFT);
        await advanceTime(60 * MINUTE_MS);

        await kiosk.setNetworkEnabled(true);
        expect(await listSets(user)).toMatchObject([
            { recordedAt: expect.stringContaining('06-01T10:03') },
        ]);
    });

    it('has the user asked about a set whose time a second reboot has lost', async () => {
        const { kiosk, user, scanCode, advanceTime } = await setUpKiosk();
        await scanCode();
        await kiosk.setNetworkEnabled(false);
        await kiosk.reboot();
        await kiosk.playStream(LIFT);
        await advanceTime(60 * MINUTE_MS);
        await kiosk.reboot();

        await kiosk.setNetworkEnabled(true);
        expect(await listSets(user)).toEqual([]);
        expect((await user.api.get('/unconfirmed-sets')).data.sets).toMatchObject([{ reps: 3 }]);
    });
});

it('keeps the finished reps when the cable is pulled, and tells the operator', async () => {
    const { kiosk, user, scanCode, liftUntilRep, getHealth } = await setUpKiosk();
    await scanCode();
    await liftUntilRep(2);
    kiosk.sensor.emitEvent({ type: 'interrupted', reason: 'disconnected', message: 'Unplugged' });
    await kiosk.synchronize();
    expect(await listSets(user)).toMatchObject([{ reps: 2 }]);
    expect(await getHealth()).toMatchObject({ sensorFaults: ['No signal from the platform'] });

    await kiosk.playStream(LIFT);
    expect(await getHealth()).toMatchObject({ sensorFaults: [] });
});

it('keeps the finished reps when it is stopped', async () => {
    const { kiosk, user, scanCode, liftUntilRep } = await setUpKiosk();
    await scanCode();
    await liftUntilRep(2);
    await kiosk.program.stop();
    await kiosk.restart();
    expect(await listSets(user)).toMatchObject([{ reps: 2 }]);
});
