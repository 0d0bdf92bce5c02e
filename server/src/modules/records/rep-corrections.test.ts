import { describe, expect, it } from 'vitest';

import { createMeasurement, getOutcome, setUpServer, STORAGE_KINDS } from '../../../testing';
import { startTimeline } from '../../../testing/timeline';

describe.each(STORAGE_KINDS)('corrections of a set on %s storage', (kind) => {
    const startServer = setUpServer(kind);
    const startPairing = async () => startTimeline(await startServer());

    /** Stores 3 reps at 60 kg, of which the first is on the left foot alone. */
    const storeSet = async () => {
        const { user, postSetAt } = await startPairing();
        const measurement = createMeasurement(3);
        for (const frame of measurement.frames.slice(0, 3)) {
            frame.right = { toe: 0, heel: 0, inner: 0, outer: 0 };
        }
        const path = `/sets/${(await postSetAt(0, measurement)).body.setId}`;
        return { user, path, patchSet: async (changes) => (await user.patch(path, changes)).body };
    };

    it('excludes a rep from the analysis and the volume, reversibly', async () => {
        const { user, patchSet } = await storeSet();
        const original = await patchSet({});
        expect(original.analysis.flags).toContain('asymmetry');

        expect(await patchSet({ excludedRepIndexes: [1, 1] })).toMatchObject({
            reps: 2,
            excludedRepIndexes: [1],
            repBoundaries: original.repBoundaries,
            analysis: { flags: ['forefootDominant'], perRep: [{ repIndex: 2 }, { repIndex: 3 }] },
        });
        expect((await user.pollWorkout()).sessions).toMatchObject([
            { totalVolumeKg: 120, sets: [{ leftShare: 0.5 }] },
        ]);
        expect(await patchSet({ excludedRepIndexes: [] })).toEqual(original);
    });

    it('counts missed reps together with a concurrent exclusion', async () => {
        const { patchSet } = await storeSet();

        await Promise.all([patchSet({ missedRepCount: 2 }), patchSet({ excludedRepIndexes: [3] })]);

        expect(await patchSet({})).toMatchObject({ reps: 4, volumeKg: 240 });
    });

    it('excludes every rep, and refuses one that the set does not have', async () => {
        const { user, path, patchSet } = await storeSet();

        expect(await getOutcome(user.patch(path, { excludedRepIndexes: [4], loadKg: 1 }))).toBe(
            '400 invalid_request',
        );
        expect(await patchSet({ excludedRepIndexes: [3, 1, 2] })).toMatchObject({
            loadKg: 60,
            reps: 0,
            excludedRepIndexes: [1, 2, 3],
            analysis: { flags: [], perRep: [], metrics: { leftShare: null } },
        });
    });

    it('keeps the volume of a set that is left out of trends', async () => {
        const { patchSet } = await storeSet();
        for (const isExcludedFromTrends of [true, false]) {
            expect(await patchSet({ isExcludedFromTrends })).toMatchObject({
                isExcludedFromTrends,
                volumeKg: 180,
            });
        }
    });
});
