import { sumValues } from '@solemap/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createResampler } from './resampler';

const resampleValues = (values, intervalMs) => {
    const frames = [];
    const { pushSample } = createResampler(1, (timeMs, [mean]) => frames.push({ timeMs, mean }));
    values.forEach((value, index) => pushSample(index * intervalMs, Float64Array.of(value)));
    return frames;
};

describe('createResampler', () => {
    it('preserves the impulse of any force at any rate', () => {
        const forcesArbitrary = fc.array(fc.nat(8000), { maxLength: 100, size: 'max' });
        fc.assert(
            fc.property(forcesArbitrary, fc.integer({ min: 40, max: 2000 }), (forces, rateHz) => {
                const padding = Array(Math.ceil(rateHz / 10)).fill(0);
                const frames = resampleValues([...padding, ...forces, ...padding], 1000 / rateHz);
                expect(sumValues(frames.map(({ mean }) => mean)) / 50).toBeCloseTo(
                    sumValues(forces) / rateHz,
                    6,
                );
            }),
            { seed: 1, numRuns: 200 },
        );
    });

    it.each([25, 12.5, 10, 0.5])('does not delay a ramp sampled every %d ms', (intervalMs) => {
        const ramp = Array.from({ length: 100 / intervalMs + 1 }, (_, index) => index * intervalMs);
        expect(resampleValues(ramp, intervalMs).slice(1)).toEqual(
            [20, 40, 60, 80].map((timeMs) => ({ timeMs, mean: expect.closeTo(timeMs, 9) })),
        );
    });
});
