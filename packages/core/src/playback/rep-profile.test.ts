import fc from 'fast-check';
import { expect, it } from 'vitest';

import { toFrameChannels } from '../frames/channels';
import { findBalancePeak } from '../insights/balance-peak';
import {
    createFrames,
    createReps,
    createZones,
    measurementArbitrary,
    PROPERTY_OPTIONS,
} from '../testing/frames';
import {
    getAverageRep,
    getMeanProfile,
    getRepProfile,
    getRepProgress,
    getRepTimeMs,
    toProfilePolylines,
} from './rep-profile';
import { getLeftShareSeries } from './share-series';

const getBalanceProfile = (leftShares: number[], ...spans: [number, number, number][]) => {
    const channels = toFrameChannels(
        createFrames(
            leftShares.map((share) => ({
                left: createZones(share, 0),
                right: createZones(1 - share, 0),
            })),
        ),
    );
    const series = getLeftShareSeries(channels);
    return getMeanProfile(createReps(...spans).map((rep) => getRepProfile(channels, series, rep)));
};

it('lines up a short and a long rep at their bottom positions', () => {
    const leftShares = [0.5, 0.6, 0.5, 0.54, 0.58, 0.62, 0.5];
    expect(findBalancePeak(getBalanceProfile(leftShares, [0, 20, 40], [40, 100, 120]))).toEqual({
        leftShare: expect.closeTo(0.61, 6),
        progress: 1,
        location: 'bottom',
    });
});

it.each([
    [[0.5, 0.4, 0.5, 0.5, 0.5], 'descent'],
    [[0.5, 0.5, 0.5, 0.5, 0.56], 'lockout'],
    [[0.5, 0.52, 0.5, 0.48, 0.5], undefined],
])('locates the peak of %j at %s', (leftShares, expectedLocation) => {
    expect(findBalancePeak(getBalanceProfile(leftShares, [0, 40, 80]))?.location).toBe(
        expectedLocation,
    );
});

it('draws no descent for a pull from the floor', () => {
    const axisRep = getAverageRep(createReps([0, 0, 40], [100, 300, 380]));
    const [points] = toProfilePolylines(getBalanceProfile([0.5, 0.5, 0.5], [0, 0, 40]), axisRep);
    expect([points[0].x, points.at(-1)?.x]).toEqual([200, 260]);
});

it('maps a time within a rep to its progress and back', () => {
    const property = fc.property(
        measurementArbitrary,
        fc.nat(100),
        ({ repBoundaries }, percentage) => {
            for (const rep of repBoundaries) {
                const timeMs = rep.startT + ((rep.endT - rep.startT) * percentage) / 100;
                expect(getRepTimeMs(rep, getRepProgress(rep, timeMs))).toBeCloseTo(timeMs, 6);
            }
        },
    );
    fc.assert(property, PROPERTY_OPTIONS);
});
