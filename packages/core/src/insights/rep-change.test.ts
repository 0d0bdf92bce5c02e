import { describe, expect, it } from 'vitest';

import { createRandom } from '../../../../dev/sets/random';
import { analyzeFrames, createFrames, createReps, createZones } from '../testing/frames';
import { findRepChange } from './rep-change';

const DEFAULT_REP = { leftShare: 0.5, heelShare: 0.5, durationMs: 1600, descentMs: 500 };
const REP_INTERVAL_MS = 5000;

const findChange = (overrides: Partial<typeof DEFAULT_REP>[]) => {
    const reps = overrides.map((override, index) => ({
        ...DEFAULT_REP,
        ...override,
        startT: index * REP_INTERVAL_MS,
    }));
    const frames = createFrames(
        reps.flatMap(({ startT, durationMs, leftShare, heelShare }) => {
            const [left, right] = [leftShare, 1 - leftShare].map((load) =>
                createZones(load * (1 - heelShare), load * heelShare),
            );
            return [startT, startT + durationMs].map((t) => ({ t, left, right }));
        }),
    );
    const repBoundaries = createReps(
        ...reps.map(({ startT, descentMs, durationMs }): [number, number, number] => [
            startT,
            startT + descentMs,
            startT + durationMs,
        ]),
    );
    return findRepChange(analyzeFrames({ frames, repBoundaries }));
};

const findLeftShareChange = (values: number[]) =>
    findChange(values.map((leftShare) => ({ leftShare })));

describe('simulated 5-rep sets', () => {
    const simulateChanges = (leftShareDrift: number) =>
        Array.from({ length: 200 }, (_, seed) => {
            const { drawGaussian } = createRandom(seed);
            return findChange(
                [0, 0.25, 0.5, 0.75, 1].map((progress) => ({
                    leftShare: 0.5 + leftShareDrift * progress + drawGaussian(0.008),
                    heelShare: 0.5 + drawGaussian(0.054),
                    durationMs: Math.round(1600 + drawGaussian(80)),
                })),
            );
        });

    it('reports a change in at most 5% of those with no drift', () => {
        expect(simulateChanges(0).filter(Boolean).length).toBeLessThanOrEqual(10);
    });

    it('reports left share in at least 90% of those in which it moves by 8 points', () => {
        const changes = simulateChanges(0.08).filter((change) => change?.metric === 'leftShare');
        expect(changes.length).toBeGreaterThanOrEqual(180);
    });
});

describe('findRepChange', () => {
    it('needs 4 reps', () => {
        expect(findLeftShareChange([0.6])).toBeNull();
        expect(findLeftShareChange([0.6, 0.55, 0.5])).toBeNull();
        expect(findLeftShareChange([0.6, 0.55, 0.5, 0.45])).toEqual({
            metric: 'leftShare',
            direction: 'decrease',
            first: { repIndex: 1, value: 0.6 },
            last: { repIndex: 4, value: 0.45 },
            repCount: 4,
        });
    });

    it('needs a fitted change of 3 points of left share', () => {
        expect(findLeftShareChange([0.5, 0.509, 0.518, 0.527])).toBeNull();
        expect(findLeftShareChange([0.5, 0.51, 0.52, 0.53])?.metric).toBe('leftShare');
    });

    it('needs the first and last reps to agree with the slope', () => {
        const risingValues = Array.from({ length: 30 }, (_, index) => 0.4 + index * 0.006);
        expect(findLeftShareChange([0.49, ...risingValues, 0.5])?.direction).toBe('increase');
        expect(findLeftShareChange([0.5, ...risingValues, 0.49])).toBeNull();
    });

    it('names the metric with the smallest p-value', () => {
        const reps = [0.5, 0.524, 0.54, 0.556, 0.58].map((leftShare, index) => ({
            leftShare,
            durationMs: 1400 + index * 150,
        }));
        expect(findChange(reps)?.metric).toBe('durationMs');
    });

    it('leaves out a first rep only if it alone has no descent', () => {
        const reps = [1000, 2000, 2200, 2400, 2600].map((durationMs, index) => ({
            durationMs,
            descentMs: index === 0 ? 0 : 500,
        }));
        expect(findChange(reps)).toMatchObject({
            first: { repIndex: 2, value: 2000 },
            repCount: 4,
        });
        const pulls = [1000, 1200, 1400, 1600].map((durationMs) => ({ durationMs, descentMs: 0 }));
        expect(findChange(pulls)).toMatchObject({ first: { repIndex: 1 }, repCount: 4 });
    });
});
