import { SHARE_METRICS, type ShareMetric } from '../analysis/share-metrics';
import type { LoadDistribution } from '../analysis/shares';
import { FEET, type Foot, type Zones } from '../contract';
import { mapZones } from '../frames/channels';
import { toPercentage } from '../units/shares';
import { getReportedShare, type MeasurementQuality } from './reported-shares';
import { getMinShareDifference, reachesThreshold } from './thresholds';

export interface ShareDifference {
    metric: ShareMetric;
    /** `null` when the values are those of both feet together. */
    foot: Foot | null;
    value: number;
    referenceValue: number;
    /** The displayed `value` minus the displayed `referenceValue`. */
    difference: number;
}

type ComparedSet = LoadDistribution & MeasurementQuality;

/** Each share is rounded first, so that the result matches the percentages on screen. */
const getPointChange = (share: number, referenceShare: number): number =>
    toPercentage(share) - toPercentage(referenceShare);

/** Returns `shares` minus `referenceShares` by zone, in points, or `null` if either has no sample. */
export const getZonePointChanges = (
    shares: Zones | null,
    referenceShares: Zones | null,
): Zones | null =>
    shares &&
    referenceShares &&
    mapZones((zone) => getPointChange(shares[zone], referenceShares[zone]));

/** Opposite changes of the two feet cancel in their mean, so each foot is the fallback. */
const listDifferences = (
    set: ComparedSet,
    referenceSet: ComparedSet,
    metric: ShareMetric,
): ShareDifference[] => {
    const compareShares = (foot: Foot | null): ShareDifference[] => {
        const [value, referenceValue] = [set, referenceSet].map((source) => {
            const share = getReportedShare(source, metric);
            if (share === null || !foot || metric === 'leftShare') return share;
            return source[`${foot}MeanShares`]?.[metric] ?? null;
        });
        if (value === null || referenceValue === null) return [];
        const difference = getPointChange(value, referenceValue) / 100;
        return reachesThreshold(difference, getMinShareDifference(metric))
            ? [{ metric, foot, value, referenceValue, difference }]
            : [];
    };
    const differences = compareShares(null);
    return differences.length > 0 ? differences : FEET.flatMap(compareShares);
};

const getThresholdRatio = ({ metric, difference }: ShareDifference): number =>
    Math.abs(difference) / getMinShareDifference(metric);

/** Returns the difference that is the largest multiple of its threshold, if any reaches it. */
export const findMainDifference = (
    set: ComparedSet,
    referenceSet: ComparedSet,
): ShareDifference | null => {
    const differences = SHARE_METRICS.flatMap((metric) =>
        listDifferences(set, referenceSet, metric),
    );
    differences.sort((first, second) => getThresholdRatio(second) - getThresholdRatio(first));
    return differences[0] ?? null;
};
