import { ZONE_NAMES } from '../contract';
import type { LoadDistribution } from './shares';

export const SHARE_METRICS = [...ZONE_NAMES, 'leftShare'] as const;
export type ShareMetric = (typeof SHARE_METRICS)[number];

/** Returns `null` when neither foot has a sample, where `meanShares` holds zeros. */
export const getShareValue = (
    distribution: LoadDistribution,
    metric: ShareMetric,
): number | null => {
    if (metric === 'leftShare') return distribution.leftShare;
    const hasSamples =
        distribution.leftMeanShares !== null || distribution.rightMeanShares !== null;
    return hasSamples ? distribution.meanShares[metric] : null;
};
