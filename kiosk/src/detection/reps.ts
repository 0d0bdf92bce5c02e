import { countSamples } from './force-history';
import { findMinIndex } from './index-search';
import type { Span } from './phases';
import { getHeight, getRise, getVelocity, type Trajectory } from './trajectory';

/** A quarter squat. Unracking, a step and a heel raise all move less than 0.1 m. */
export const MIN_DISPLACEMENT_M = 0.15;
/** Slower than the peak of any finished ascent, and faster than drift. */
export const MIN_PEAK_SPEED_MPS = 0.14;
/** Averages out muscle tremor, which is near 10 Hz. */
export const TREMOR_SAMPLES = countSamples(0.1);
/** Two standard deviations of standing below the weight. */
export const MIN_SUPPORT_RATIO = 0.985;
/** A failed rep stalls below this fraction of its travel. */
export const MAX_STALL_RATIO = 0.5;

/** A descent is braking before it is this deep and this fast. */
export const MAX_FALL_M = 0.6;
export const MAX_FALL_SPEED_MPS = 1.4;
/** Less than an empty bar takes off the heaviest lifter. */
const MAX_RELEASED_FORCE_RATIO = 0.93;
/** More than the rebound of a whipping bar. */
const MAX_REBOUND_M = 0.04;
const MAX_REBOUND_SPEED_MPS = 0.14;
/** After this time, drift alone can exceed that rebound. */
const MAX_REBOUND_SAMPLES = countSamples(2);

/** A rep as it is counted, before the samples after it are known. */
export interface ProvisionalRep extends Span {
    bottomIndex: number;
    /** At rest at, or soon after, the end of the rep. */
    top: Trajectory;
    displacementM: number;
    /** Ranks the estimates of one rep: the lowest is the most plausible. */
    cost: number;
}

export interface MeasuredRep extends Span {
    /** The start of the ascent, so that a pause belongs to the descent. */
    bottomIndex: number;
    displacementM: number;
    trajectory: Trajectory;
}

export const getRelativeError = (value: number, expected: number): number =>
    Math.abs(value / expected - 1);

export const isWeightSupported = ({ history, weightN }: Trajectory): boolean =>
    history.getRecentForce(TREMOR_SAMPLES) >= MIN_SUPPORT_RATIO * weightN;

/** Weight that leaves the plates looks like a fall from `upright` that never ends. */
export const isWeightReleased = (upright: Trajectory): boolean => {
    const { history, weightN } = upright;
    return (
        history.getRecentForce(TREMOR_SAMPLES) < MAX_RELEASED_FORCE_RATIO * weightN &&
        getHeight(upright, history.lastIndex) < -MAX_FALL_M &&
        getVelocity(upright, history.lastIndex) < -MAX_FALL_SPEED_MPS
    );
};

/** Nobody rises above upright, so such a rise shows that the lifter was sinking at `top`. */
export const isRisingPastTop = (top: Trajectory): boolean => {
    const { lastIndex } = top.history;
    if (lastIndex - top.index > MAX_REBOUND_SAMPLES) return false;
    if (getVelocity(top, lastIndex) < MAX_REBOUND_SPEED_MPS) return false;
    const lowestIndex = findMinIndex(top.index, lastIndex, (index) => getHeight(top, index));
    const isNextRep = getHeight(top, lowestIndex) < -MIN_DISPLACEMENT_M;
    return !isNextRep && getRise(top, lowestIndex, lastIndex) > MAX_REBOUND_M;
};
