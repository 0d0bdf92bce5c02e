import { THRESHOLD_TOLERANCE } from '../analysis/flags';
import type { ShareMetric } from '../analysis/share-metrics';

/** A fitted slope is put into words only below this two-sided p-value. */
export const MAX_P_VALUE = 0.02;

const MIN_LEFT_SHARE_DIFFERENCE = 0.03;
const MIN_ZONE_SHARE_DIFFERENCE = 0.08;

/** Returns the smallest difference in `metric` that the app puts into words. */
export const getMinShareDifference = (metric: ShareMetric): number =>
    metric === 'leftShare' ? MIN_LEFT_SHARE_DIFFERENCE : MIN_ZONE_SHARE_DIFFERENCE;

export const reachesThreshold = (difference: number, threshold: number): boolean =>
    Math.abs(difference) >= threshold - THRESHOLD_TOLERANCE;
