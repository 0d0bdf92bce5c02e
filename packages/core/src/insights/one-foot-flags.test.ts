import { expect, it } from 'vitest';

import { createZones } from '../testing/frames';
import { findOneFootFlags } from './one-foot-flags';

const forefootShares = createZones(0.6, 0.4);

it('leaves out a flag that both feet pass', () => {
    const flags = findOneFootFlags({
        leftMeanShares: forefootShares,
        rightMeanShares: createZones(0.6, 0.1, 0, 0.3),
    });
    expect(flags).toEqual([{ foot: 'right', flag: 'outerRoll' }]);
});

it.each([
    [0.6, []],
    [0.59, [{ foot: 'left', flag: 'heelDominant' }]],
])('needs 8 points between a heel share of 0.67 and one of %s', (heelShare, expectedFlags) => {
    const flags = findOneFootFlags({
        leftMeanShares: createZones(0.33, 0.67),
        rightMeanShares: createZones(1 - heelShare, heelShare),
    });
    expect(flags).toEqual(expectedFlags);
});

it('lists the flags of the only foot on the platform', () => {
    const flags = findOneFootFlags({ leftMeanShares: forefootShares, rightMeanShares: null });
    expect(flags).toEqual([{ foot: 'left', flag: 'forefootDominant' }]);
});
