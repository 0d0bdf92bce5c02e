import { getShareValue, type ShareMetric } from '../analysis/share-metrics';
import type { LoadDistribution } from '../analysis/shares';
import type { SetMeasurement } from '../contract';

export type MeasurementQuality = Pick<SetMeasurement, 'zoneSource' | 'hasSensorFault'>;

/** Estimated zones do not resolve the edges of a foot, and a sensor fault invalidates every share. */
export const isMetricReported = (
    { zoneSource, hasSensorFault }: MeasurementQuality,
    metric: ShareMetric,
): boolean =>
    !hasSensorFault && (zoneSource !== 'estimated' || (metric !== 'inner' && metric !== 'outer'));

/** The share for a sentence, a comparison or a trend, or `null` if the set cannot support one. */
export const getReportedShare = (
    set: LoadDistribution & MeasurementQuality,
    metric: ShareMetric,
): number | null => (isMetricReported(set, metric) ? getShareValue(set, metric) : null);
