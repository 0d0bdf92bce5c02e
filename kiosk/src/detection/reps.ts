import { countSamples, type ForceHistory } from './force-history';
import type { Span } from './phases';
import { getHeight, getVelocity, type Trajectory } from './trajectory';

/** A quarter squat. Unracking, a step and a heel raise all move less than 0.1 m. */
export const MIN_DISPLACEMENT_M = 0.15;
/** A 4 s descent, a long pause and a grinding ascent. */
export const MAX_REP_SAMPLES = countSamples(12);
/** Averages out muscle tremor, which is near 10 Hz. */
export const TREMOR_SAMPLES = countSamples(0.1);

/** A rep as it is counted, before the samples after it are known. */
export interface ProvisionalRep {
    startIndex: number;
    bottomIndex: number;
    /** At rest at the end of the rep. */
    top: Trajectory;
    displacementM: number;
    /** Ranks the estimates of one rep: the lowest is the most plausible. */
    cost: number;
}

export interface MeasuredRep extends Span {
    bottomIndex: number;
    displacementM: number;
    trajectory: Trajectory;
}

export const getRelativeError = (value: number, expected: number): number =>
    Math.abs(value / expected - 1);

/** Whether the latest force is back at `weightN`, within the noise of standing. */
export const isWeightSupported = (history: ForceHistory, weightN: number): boolean =>
    history.getRecentForce(TREMOR_SAMPLES) >= 0.985 * weightN;

/**
 * Weight that leaves the plates looks like a fall that never ends. A descent is braking before it
 * is this deep and this fast.
 */
export const isWeightReleased = (upright: Trajectory): boolean => {
    const { history, weightN } = upright;
    return (
        history.getRecentForce(TREMOR_SAMPLES) < 0.95 * weightN &&
        getHeight(upright, history.lastIndex) < -0.6 &&
        getVelocity(upright, history.lastIndex) < -1.4
    );
};
