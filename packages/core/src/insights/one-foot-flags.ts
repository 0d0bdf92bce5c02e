import { getZoneFlags, type ZoneFlag } from '../analysis/flags';
import type { LoadDistribution } from '../analysis/shares';
import { FEET, type Foot } from '../contract';

export interface OneFootFlag {
    foot: Foot;
    flag: ZoneFlag;
}

/** Lists the flags whose threshold one foot passes and the other does not. */
export const findOneFootFlags = ({
    leftMeanShares,
    rightMeanShares,
}: Pick<LoadDistribution, 'leftMeanShares' | 'rightMeanShares'>): OneFootFlag[] => {
    const flags = {
        left: leftMeanShares ? getZoneFlags(leftMeanShares) : [],
        right: rightMeanShares ? getZoneFlags(rightMeanShares) : [],
    };
    return FEET.flatMap((foot) => flags[foot].map((flag) => ({ foot, flag }))).filter(
        ({ flag }) => flags.left.includes(flag) !== flags.right.includes(flag),
    );
};
