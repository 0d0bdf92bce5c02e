import { expect, it } from 'vitest';

import { createZones, EMPTY_ZONES, EVEN_ZONES } from '../testing/frames';
import { createSet } from '../testing/records';
import { findMainDifference, subtractShares } from './set-comparison';

const reference = createSet('2027-01-04T10:00:00Z');

it.each([
    [{ leftShare: 0.529 }, undefined],
    [{ leftShare: 0.47 }, 'leftShare'],
    [{ meanShares: createZones(0.329, 0.221, 0.225, 0.225) }, undefined],
    [{ meanShares: createZones(0.33, 0.22, 0.225, 0.225) }, 'toe'],
    [{ meanShares: createZones(0.35, 0.2, 0.225, 0.225), leftShare: 0.56 }, 'leftShare'],
])('names for %o the main difference %s', (overrides, expectedMetric) => {
    expect(findMainDifference({ ...reference, ...overrides }, reference)?.metric).toBe(
        expectedMetric,
    );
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

it('subtracts shares by zone, unless a foot was off', () => {
    expect(subtractShares(createZones(0.75, 0.25), EVEN_ZONES)).toEqual(
        createZones(0.5, 0, -0.25, -0.25),
    );
    expect(subtractShares(EVEN_ZONES, null)).toBeNull();
});
