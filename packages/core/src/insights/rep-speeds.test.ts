import { expect, it } from 'vitest';

import { getSpeedLoss, listRepSpeeds } from './rep-speeds';

it.each([
    [[0.5, 0.6, 0.45], { repIndex: 2, ratio: 0.25 }],
    [[0.504, 0.4, 0.496], { repIndex: 3, ratio: 0 }],
    [[0.5, undefined], null],
])('finds the loss of speed for 1 s ascents of %j m', (displacements, expected) => {
    const reps = displacements.map((displacementM, index) => ({
        repIndex: index + 1,
        startT: 0,
        bottomT: 500,
        endT: 1500,
        displacementM,
    }));
    const loss = getSpeedLoss(listRepSpeeds(reps));
    expect(loss && { repIndex: loss.fastest.repIndex, ratio: loss.ratio }).toEqual(expected);
});
