import { mapZones } from '@solemap/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { estimateZoneForces } from './zone-model';

describe('estimateZoneForces', () => {
    it('recovers any exponential tilt of the priors from its centroid', () => {
        const tiltArbitrary = fc.double({ min: 0.125, max: 8, noNaN: true });
        fc.assert(
            fc.property(tiltArbitrary, tiltArbitrary, (forward, outward) => {
                const zones = {
                    toe: 350 * forward,
                    heel: 350 / forward,
                    inner: 150 / outward,
                    outer: 150 * outward,
                };
                const forceN = zones.toe + zones.heel + zones.inner + zones.outer;
                const outwardMm = (37.8 * (zones.outer - zones.inner)) / forceN;
                const forwardMm = (94.5 * (zones.toe - zones.heel)) / forceN;
                expect(estimateZoneForces(forceN, outwardMm, forwardMm)).toEqual(
                    mapZones((zone) => expect.closeTo(zones[zone], 6)),
                );
            }),
            { seed: 1, numRuns: 200 },
        );
    });

    it('clamps a center of pressure behind the heel anchor', () => {
        const { toe, heel } = estimateZoneForces(100, 0, -300);
        expect(toe).toBeGreaterThan(0);
        expect(heel - toe).toBeCloseTo(98);
    });
});
