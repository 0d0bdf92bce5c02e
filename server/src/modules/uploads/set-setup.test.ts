import { describe, expect, it } from 'vitest';

import { setUpServer, STORAGE_KINDS } from '../../../testing';
import { startTimeline } from '../../../testing/timeline';

describe.each(STORAGE_KINDS)('the setup of a set on %s storage', (kind) => {
    const startServer = setUpServer(kind);
    const startPairing = async () => startTimeline(await startServer());

    it('follows the changes that an offline kiosk did not read', async () => {
        const { user, pairingPath, readStatus, postSetAt, advanceTo, listSets } =
            await startPairing();
        for (const [minute, changes] of [
            [2, { loadKg: 80 }],
            [4, { loadKg: 100 }],
            [6, { mode: 'deadlift', loadKg: 140 }],
        ]) {
            await advanceTo(minute);
            await user.patch(pairingPath, changes);
        }
        await advanceTo(8);
        await readStatus();

        for (const minute of [1, 3, 5, 7]) await postSetAt(minute);

        expect((await listSets()).map(({ exercise, loadKg }) => `${exercise} ${loadKg}`)).toEqual([
            'squat 60',
            'squat 80',
            'squat 100',
            'deadlift 140',
        ]);
    });

    it('keeps a stamp that the phone never set, or whose change the kiosk had read', async () => {
        const { user, pairingPath, readStatus, postSetAt, advanceTo, listSets } =
            await startPairing();
        await user.patch(pairingPath, { loadKg: 80 });
        await advanceTo(2);
        await readStatus();
        await advanceTo(4);

        await postSetAt(1, { loadKg: 70 });
        await postSetAt(3, { loadKg: 60 });

        expect(await listSets()).toMatchObject([{ loadKg: 70 }, { loadKg: 60 }]);
    });

    it('replaces a stale load that the kiosk rounded, also across a rescan', async () => {
        const { user, kiosk, pairingPath, readStatus, postSetAt, advanceTo, listSets } =
            await startPairing();
        await user.patch(pairingPath, { loadKg: 102.05840462301894 });
        await readStatus();
        await advanceTo(1);
        await user.scanKiosk(kiosk, { mode: 'deadlift', loadKg: 140 });

        await postSetAt(1, { loadKg: 102.06 });

        expect(await listSets()).toMatchObject([{ exercise: 'deadlift', loadKg: 140 }]);
    });

    it('gives a set in a pending pairing the first confirmed setup, or else its stamp', async () => {
        const { otherUser, kiosk, postSetAt, advanceTo, listSets } = await startPairing();
        const { id } = await otherUser.scanKiosk(kiosk, {});
        await postSetAt(0, { pairingId: id });
        await advanceTo(2);
        await otherUser.patch(`/pairings/${id}`, { mode: 'deadlift', loadKg: 100 });
        await otherUser.patch(`/pairings/${id}`, { loadKg: 140 });

        await postSetAt(1, { pairingId: null, mode: null, exercise: null, loadKg: null });

        expect(await listSets(otherUser)).toMatchObject([
            { exercise: 'squat', loadKg: 60 },
            { exercise: 'deadlift', loadKg: 100 },
        ]);
    });

    it('takes the setup nearest to the weighed load if the time is an estimate', async () => {
        const { user, kiosk, pairingPath, postSetAt, advanceTo, listSets } = await startPairing();
        await advanceTo(2);
        await user.patch(pairingPath, { loadKg: 62.5 });
        await advanceTo(4);
        await user.scanKiosk(kiosk, { mode: 'deadlift', loadKg: 140 });

        for (const [index, systemMassKg] of [142.3, 221, 180].entries()) {
            await postSetAt(index / 2, { isTimeEstimated: true, bodyMassKg: 80, systemMassKg });
        }

        expect(await listSets()).toMatchObject([
            { exercise: 'squat', loadKg: 62.5 },
            { exercise: 'deadlift', loadKg: 140 },
            { exercise: 'squat', loadKg: 60 },
        ]);
    });

    it('gives a late set the tags, warm-up mark and UTC offset of its time', async () => {
        const { user, kiosk, pairingPath, postSetAt, advanceTo, listSets } = await startPairing();
        const setups = [
            { tags: ['Flat'], isWarmup: true, utcOffsetMinutes: -480 },
            { tags: ['Heeled', 'Belt'], isWarmup: false, utcOffsetMinutes: 0 },
        ];
        for (const [index, setup] of setups.entries()) {
            await advanceTo(2 + 2 * index);
            await user.patch(pairingPath, setup);
        }
        await advanceTo(6);
        await user.scanKiosk(kiosk, { utcOffsetMinutes: 540 });

        for (const minute of [1, 3, 5, 6]) await postSetAt(minute);

        expect(await listSets()).toMatchObject([
            { tags: [], isWarmup: false, utcOffsetMinutes: null },
            ...setups,
            { tags: ['Heeled', 'Belt'], utcOffsetMinutes: 540 },
        ]);
    });

    it('clears the warm-up mark at any change of load that does not set it', async () => {
        const { user, pairingPath } = await startPairing();
        for (const [changes, expected] of [
            [{ loadKg: 40, isWarmup: true }, true],
            [{ loadKg: 50, isWarmup: true }, true],
            [{ loadKg: 50, utcOffsetMinutes: 60, tags: [] }, true],
            [{ loadKg: 52.5 }, false],
        ]) {
            expect((await user.patch(pairingPath, changes)).body.isWarmup).toBe(expected);
        }
    });

    it('moves the cursor for tags and the mark, which the kiosk need not read', async () => {
        const { user, pairingPath } = await startPairing();
        const cursors = new Set();
        for (const changes of [{}, { tags: ['Belt'] }, { isWarmup: true }]) {
            await user.patch(pairingPath, changes);
            cursors.add((await user.pollWorkout()).cursor);
        }

        expect(cursors.size).toBe(3);
        expect((await user.get(`${pairingPath}/kiosk`)).body.hasReadPairing).toBe(true);
    });

    it('keeps the whole setup at a rescan, tags after an interruption, and nothing after an end', async () => {
        const { user, otherUser, kiosk, pairingPath, readStatus } = await startPairing();
        const setup = {
            mode: 'pt',
            exercise: 'deadlift',
            loadKg: 70,
            isWarmup: true,
            tags: ['Belt'],
        };
        await user.patch(pairingPath, setup);

        expect(await user.scanKiosk(kiosk, {})).toMatchObject({ ...setup, state: 'active' });
        expect(await readStatus()).toMatchObject({ state: 'active', loadKg: 70 });

        await otherUser.scanKiosk(kiosk);
        const pairing = await user.scanKiosk(kiosk, {});
        expect(pairing).toMatchObject({ state: 'pending', isWarmup: false, tags: ['Belt'] });

        await user.delete(`/pairings/${pairing.id}`);
        expect((await user.scanKiosk(kiosk, {})).tags).toEqual([]);
    });
});
