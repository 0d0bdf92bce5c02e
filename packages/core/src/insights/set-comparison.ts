import { getShareValue, SHARE_METRICS, type ShareMetric } from '../analysis/share-metrics';
import type { LoadDistribution } from '../analysis/shares';
import type { Zones } from '../contract';
import { mapZones } from '../frames/channels';
import { toPercentage } from '../units/shares';
import { getMinShareDifference, reachesThreshold } from './thresholds';

export interface ShareDifference {
    metric: ShareMetric;
    value: number;
    referenceValue: number;
    /** `value` minus `referenceValue`. */
    difference: number;
}

/**
 * Returns `shares` minus `referenceShares` by zone, in points, or `null` if either has no sample.
 * Each share is rounded first, so that the result matches the percentages on screen.
 */
export const getZonePointChanges = (
    shares: Zones | null,
    referenceShares: Zones | null,
): Zones | null =>
    shares &&
    referenceShares &&
    mapZones((zone) => toPercentage(shares[zone]) - toPercentage(referenceShares[zone]));

const getThresholdRatio = ({ metric, difference }: ShareDifference): number =>
    Math.abs(difference) / getMinShareDifference(metric);

/** Returns the difference that is the largest multiple of its threshold, if any reaches it. */
export const findMainDifference = (
    set: LoadDistribution,
    referenceSet: LoadDistribution,
): ShareDifference | null => {
    const differences = SHARE_METRICS.flatMap((metric) => {
        const value = getShareValue(set, metric);
        const referenceValue = getShareValue(referenceSet, metric);
        if (value === null || referenceValue === null) return [];
        const difference = value - referenceValue;
        return reachesThreshold(difference, getMinShareDifference(metric))
            ? { metric, value, referenceValue, difference }
            : [];
    });
    differences.sort((first, second) => getThresholdRatio(second) - getThresholdRatio(first));
    return differences[0] ?? null;
};
