import type { FocusMeasure, SessionSet } from '../contract';
import { getReportedShare } from './reported-shares';

export const EVEN_LEFT_SHARE = 0.5;

export const isBalanceMeasure = (
    measure: FocusMeasure,
): measure is 'leftShare' | 'ascentLeftShare' =>
    measure === 'leftShare' || measure === 'ascentLeftShare';

/** Returns a share from 0 to 1 or a speed in m/s, or `null` if `set` cannot support `measure`. */
export const getMeasureValue = (set: SessionSet, measure: FocusMeasure): number | null => {
    if (set.hasSensorFault) return null;
    if (measure === 'speed') return set.meanSpeedMps;
    return measure === 'ascentLeftShare' ? set.ascentLeftShare : getReportedShare(set, measure);
};
