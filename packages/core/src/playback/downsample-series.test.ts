import fc from 'fast-check';
import { expect, it } from 'vitest';

import { toFrameChannels } from '../frames/channels';
import { getSetSpan } from '../frames/frame-ranges';
import { createFrames, PROPERTY_OPTIONS } from '../testing/frames';
import { downsampleSeries } from './downsample-series';

const downsampleValues = (
    values: number[],
    columnCount: number,
    times = values.map((_, index) => index * 20),
) => {
    const channels = toFrameChannels(createFrames(times.map((t) => ({ t }))));
    return downsampleSeries(channels, Float32Array.from(values), getSetSpan(channels), columnCount);
};

it('keeps a peak of one frame in 30,000', () => {
    const values = Array.from({ length: 30_000 }, (_, index) => (index === 12_345 ? 1 : 0.25));
    expect(downsampleValues(values, 300)[0]).toContainEqual({ x: 12_345 * 20, y: 1 });
});

it('leaves a gap where a foot is off or a stretch is dropped, but not for one dropped frame', () => {
    const polylines = downsampleValues([1, 1, NaN, 1, 1, 1], 300, [0, 40, 60, 80, 100, 1000]);
    expect(polylines.map((points) => points.map(({ x }) => x))).toEqual([
        [0, 40],
        [80, 100],
        [1000],
    ]);
});

it('returns no polyline for a foot that is off throughout', () => {
    expect(downsampleValues([NaN, NaN], 300)).toEqual([]);
});

it('keeps the extremes, in time order, with at most 2 points a column', () => {
    const valuesArbitrary = fc.array(fc.option(fc.nat(1000), { nil: NaN }), {
        minLength: 2,
        maxLength: 300,
        size: 'max',
    });
    fc.assert(
        fc.property(valuesArbitrary, fc.integer({ min: 1, max: 50 }), (values, columnCount) => {
            const points = downsampleValues(values, columnCount).flat();
            const keptValues = points.map(({ y }) => y);
            const measuredValues = values.filter(Number.isFinite);
            expect(points.length).toBeLessThanOrEqual(2 * columnCount);
            expect(Math.max(...keptValues)).toBe(Math.max(...measuredValues));
            expect(Math.min(...keptValues)).toBe(Math.min(...measuredValues));
            expect(points.every(({ x }, index) => index === 0 || x > points[index - 1].x)).toBe(
                true,
            );
        }),
        PROPERTY_OPTIONS,
    );
});
