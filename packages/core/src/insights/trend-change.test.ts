import { describe, expect, it } from 'vitest';

import { createRandom } from '../../../../dev/sets/random';
import { findTrendChange } from './trend-change';

const createPoint = (dayIndex: number, loadKg: number, value: number) => {
    const timeMs = Date.UTC(2026, 9, 1 + dayIndex, 12);
    return { setId: `${dayIndex}-${loadKg}`, timeMs, loadKg, value };
};

/** Twelve training days with sets at 60, 70 and 80 kg. */
const createHistory = (getValue: (dayIndex: number, loadKg: number) => number) =>
    Array.from({ length: 12 }, (_, dayIndex) =>
        [60, 70, 80].map((loadKg) => createPoint(dayIndex, loadKg, getValue(dayIndex, loadKg))),
    ).flat();

/** Counts the changes found in 200 histories with an SD of 3 points for both days and sets. */
const countChanges = (axis: 'timeMs' | 'loadKg', getMean: Parameters<typeof createHistory>[0]) =>
    Array.from({ length: 200 }, (_, seed) => {
        const random = createRandom(seed);
        const dayOffsets = Array.from({ length: 12 }, () => random.drawGaussian(0.03));
        const points = createHistory(
            (dayIndex, loadKg) =>
                getMean(dayIndex, loadKg) + dayOffsets[dayIndex] + random.drawGaussian(0.03),
        );
        return findTrendChange(points, 'toe', axis);
    }).filter(Boolean).length;

describe('findTrendChange', () => {
    it('finds the load at which a share starts to move', () => {
        const points = createHistory((_, loadKg) => (loadKg < 80 ? 0.4 : 0.55));

        expect(findTrendChange(points, 'toe', 'loadKg')).toEqual({
            splitAt: 80,
            meanBefore: expect.closeTo(0.4),
            meanAfter: expect.closeTo(0.55),
        });
        expect(findTrendChange(points, 'toe', 'timeMs')).toBeNull();
    });

    it('finds the day on which a share moved', () => {
        const points = createHistory((dayIndex) => (dayIndex < 5 ? 0.6 : 0.44));

        expect(findTrendChange(points, 'toe', 'timeMs')).toEqual({
            splitAt: createPoint(5, 0, 0).timeMs,
            meanBefore: expect.closeTo(0.6),
            meanAfter: expect.closeTo(0.44),
        });
        expect(findTrendChange(points, 'toe', 'loadKg')).toBeNull();
    });

    it('applies the threshold of the metric', () => {
        const points = createHistory((dayIndex) => (dayIndex < 6 ? 0.5 : 0.54));

        expect(findTrendChange(points, 'leftShare', 'timeMs')?.meanAfter).toBeCloseTo(0.54);
        expect(findTrendChange(points, 'toe', 'timeMs')).toBeNull();
    });

    it('needs two samples on each side', () => {
        const points = [0.3, 0.45, 0.6].map((value, index) => createPoint(index, index, value));

        expect(findTrendChange(points, 'toe', 'timeMs')).toBeNull();
        expect(findTrendChange([], 'toe', 'loadKg')).toBeNull();
    });

    it('does not split one load that was typed in two units', () => {
        const points = [60, 60, 60, 60.0103, 60.0103, 60.0103].map((loadKg, index) =>
            createPoint(index, loadKg, index < 3 ? 0.6 : 0.4),
        );

        expect(findTrendChange(points, 'toe', 'loadKg')).toBeNull();
    });

    it.each(['timeMs', 'loadKg'] as const)('reports at most 5%% of pure scatter on %s', (axis) => {
        expect(countChanges(axis, () => 0.4)).toBeLessThanOrEqual(10);
    });

    it('reports at least 90% of moves of 15 points', () => {
        expect(
            countChanges('timeMs', (dayIndex) => 0.4 + (0.15 * dayIndex) / 11),
        ).toBeGreaterThanOrEqual(180);
        expect(
            countChanges('loadKg', (_, loadKg) => (loadKg < 80 ? 0.4 : 0.55)),
        ).toBeGreaterThanOrEqual(180);
    });
});
