import type { SetMeasurement } from '@solemap/core';

import { generateSet } from '../../dev/sets/generate-set';

const REP_SPEEDS_MPS = [0.58, 0.6, 0.56, 0.52, 0.45];

/** A drifting squat as a kiosk on two plates uploads it, weighed at a load of 80.4 kg. */
export const createWeighedSet = (): SetMeasurement => {
    const set = generateSet({ pattern: 'drift', seed: 1 });
    return {
        ...set,
        zoneSource: 'estimated',
        bodyMassKg: 75,
        systemMassKg: 155.4,
        repBoundaries: set.repBoundaries.map((rep, index) => ({
            ...rep,
            displacementM: (REP_SPEEDS_MPS[index] * (rep.endT - rep.bottomT)) / 1000,
        })),
    };
};
