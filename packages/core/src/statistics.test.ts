import { expect, it } from 'vitest';

import { fitLine, getQuantile, getTwoSidedPValue } from './statistics';

it.each([
    [31.821, 1, 0.02],
    [6.965, 2, 0.02],
    [4.541, 3, 0.02],
    [2.228, 10, 0.05],
    [2.947, 15, 0.01],
    [1.98, 120, 0.05],
    [0, 5, 1],
    [Infinity, 3, 0],
])(
    'gives t = %d with %d degrees of freedom a p-value of %d',
    (tStatistic, degreesOfFreedom, expected) => {
        expect(getTwoSidedPValue(tStatistic, degreesOfFreedom)).toBeCloseTo(expected, 4);
    },
);

it('fits a line by least squares', () => {
    expect(fitLine([1, 2, 3, 4, 5], [2, 4, 5, 4, 5])).toEqual({
        slope: expect.closeTo(0.6, 9),
        tStatistic: expect.closeTo(2.1213, 4),
        pValue: expect.closeTo(0.124, 3),
    });
});

it('gives constant values a p-value of 1', () => {
    expect(fitLine([1, 2, 3, 4], [7, 7, 7, 7]).pValue).toBe(1);
});

it('interpolates quantiles', () => {
    expect([0, 0.25, 0.5, 1].map((probability) => getQuantile([30, 10, 20], probability))).toEqual([
        10, 15, 20, 30,
    ]);
});
