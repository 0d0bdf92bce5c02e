import { getZoneFlags, type ZoneFlag } from '../analysis/flags';
import type { LoadDistribution } from '../analysis/shares';
import { FEET, type Foot, type ZoneName } from '../contract';
import { isMetricReported, type MeasurementQuality } from './reported-shares';
import { getMinShareDifference, reachesThreshold } from './thresholds';

/** The zone that carries more load under each flag. */
export const FLAG_ZONES: Record<ZoneFlag, ZoneName> = {
    forefootDominant: 'toe',
    heelDominant: 'heel',
    innerCollapse: 'inner',
    outerRoll: 'outer',
};

export interface OneFootFlag {
    foot: Foot;
    flag: ZoneFlag;
}

/**
 * Lists the flags whose threshold one foot passes and the other does not, where the feet also
 * differ in that zone by the smallest difference that is put into words.
 */
export const findOneFootFlags = (
    set: Pick<LoadDistribution, 'leftMeanShares' | 'rightMeanShares'> & MeasurementQuality,
): OneFootFlag[] =>
    FEET.flatMap((foot) => {
        const shares = set[`${foot}MeanShares`];
        const otherShares = foot === 'left' ? set.rightMeanShares : set.leftMeanShares;
        const isDistinct = (flag: ZoneFlag, zone: ZoneName): boolean =>
            !shares ||
            !otherShares ||
            (!getZoneFlags(otherShares).includes(flag) &&
                reachesThreshold(shares[zone] - otherShares[zone], getMinShareDifference(zone)));
        return (shares ? getZoneFlags(shares) : [])
            .filter((flag) => isMetricReported(set, FLAG_ZONES[flag]))
            .filter((flag) => isDistinct(flag, FLAG_ZONES[flag]))
            .map((flag) => ({ foot, flag }));
    });
