import type { FocusMeasure, SessionSet } from '../contract';
import { getReportedShare } from './reported-shares';

export const EVEN_LEFT_SHARE = 0.5;

const MIN_SHARE_DIFFERENCE = 0.02;
const MIN_SPEED_DIFFERENCE_MPS = 0.03;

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

/** The smallest difference between means over many sets that the app puts into words. */
export const getMinMeanDifference = (measure: FocusMeasure): number =>
    measure === 'speed' ? MIN_SPEED_DIFFERENCE_MPS : MIN_SHARE_DIFFERENCE;
