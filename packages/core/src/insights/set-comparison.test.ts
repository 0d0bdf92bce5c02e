import { expect, it } from 'vitest';

import { createZones, EMPTY_ZONES } from '../testing/frames';
import { createSet } from '../testing/records';
import { findMainDifference, getZonePointChanges } from './set-comparison';

const reference = createSet('2027-01-04T10:00:00Z');

it.each([
    [{ leftShare: 0.524 }, undefined],
    [{ leftShare: 0.3, hasSensorFault: true }, undefined],
    [
        { meanShares: createZones(0.25, 0.25, 0.4, 0.1), zoneSource: 'estimated' as const },
        undefined,
    ],
    [{ leftShare: 0.47 }, 'leftShare'],
    [{ meanShares: createZones(0.324, 0.226, 0.225, 0.225) }, undefined],
    [{ meanShares: createZones(0.33, 0.22, 0.225, 0.225) }, 'toe'],
    [{ meanShares: createZones(0.35, 0.2, 0.225, 0.225), leftShare: 0.56 }, 'leftShare'],
])('names for %o the main difference %s', (overrides, expectedMetric) => {
    expect(findMainDifference({ ...reference, ...overrides }, reference)?.metric).toBe(
        expectedMetric,
    );
});

it('names the foot when opposite changes cancel in the mean', () => {
    const set = {
        ...reference,
        meanShares: createZones(0.275, 0.225, 0.25, 0.25),
        leftMeanShares: createZones(0.52, 0.08, 0.2, 0.2),
        rightMeanShares: createZones(0.03, 0.37, 0.3, 0.3),
    };
    expect(findMainDifference(set, reference)).toEqual({
        metric: 'toe',
        foot: 'left',
        value: 0.52,
        referenceValue: 0.25,
        difference: 0.27,
    });
});

it('names no difference from an empty platform', () => {
    const emptySet = {
        meanShares: EMPTY_ZONES,
        leftMeanShares: null,
        rightMeanShares: null,
        leftShare: null,
    };
    expect(findMainDifference(reference, emptySet)).toBeNull();
});

it('subtracts the displayed percentages of each zone, unless a foot was off', () => {
    const shares = { toe: 0.604, heel: 0.196, inner: 0.1, outer: 0.1 };
    const referenceShares = { toe: 0.436, heel: 0.364, inner: 0.1, outer: 0.1 };

    expect(getZonePointChanges(shares, referenceShares)).toEqual({
        toe: 16,
        heel: -16,
        inner: 0,
        outer: 0,
    });
    expect(getZonePointChanges(shares, null)).toBeNull();
});
