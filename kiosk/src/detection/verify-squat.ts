import { hasVisiblePhases } from './find-squat';
import { countSamples } from './force-history';
import { findPhase, getPauseLength } from './phases';
import { getRelativeError, MAX_STALL_RATIO, type ProvisionalRep } from './reps';
import type { RestPoint } from './rest-points';
import { getRise, getVelocity, replaceWeight, type Trajectory } from './trajectory';

/** A count of three at the bottom. Someone who stays down for longer is doing something else. */
const MAX_PAUSE_SAMPLES = countSamples(3.9);
/** The standing before a descent, as far as it has the weight of the rep. */
const STANDING_SAMPLES = countSamples(2.5);
const STANDING_WEIGHT_TOLERANCE = 0.03;
/** `MAX_STALL_RATIO`, plus a margin for drift. */
const MIN_RETURN_RATIO = 0.65;
/** A failed rep sinks faster than this fraction of the speed at which it rose. */
const MAX_DRIFT_RATIO = 0.3;

export interface Squat extends ProvisionalRep {
    /**
     * Under the weight known beforehand, the lifter did not come back up. That is a gain error in
     * a slow rep, or else a failed rep or a load that was put down.
     */
    isAmbiguous: boolean;
}

/** The median is robust to whip, and to rest points that overlap the descent. */
const findMedianStanding = (
    { startIndex, top }: ProvisionalRep,
    restPoints: RestPoint[],
): Trajectory | undefined => {
    const standing = restPoints
        .map(({ trajectory }) => trajectory)
        .filter(({ index }) => index <= startIndex && index >= startIndex - STANDING_SAMPLES)
        .filter(({ weightN }) => getRelativeError(weightN, top.weightN) < STANDING_WEIGHT_TOLERANCE)
        .sort((first, second) => first.weightN - second.weightN);
    return standing[standing.length >> 1];
};

/** Compares `squat` with the motion under `setWeightN` or, in a first rep, the standing weight. */
export const verifySquat = (
    squat: ProvisionalRep,
    restPoints: RestPoint[],
    setWeightN?: number,
): Squat | null => {
    const { startIndex, bottomIndex, endIndex, top } = squat;
    const standing = findMedianStanding(squat, restPoints) ?? top;
    const known = replaceWeight(standing, setWeightN ?? standing.weightN);
    const descent = findPhase(top, startIndex, bottomIndex);
    const ascent = findPhase(top, bottomIndex, endIndex);
    if (!hasVisiblePhases(known, descent, ascent)) return null;
    if (getPauseLength(known, descent, ascent) > MAX_PAUSE_SAMPLES) return null;

    const travelsM = [startIndex, endIndex].map((index) => getRise(known, bottomIndex, index));
    const returnRatio = Math.min(...travelsM) / Math.max(...travelsM.map(Math.abs));
    const hasStopped =
        Math.abs(getVelocity(known, top.index)) <
        MAX_DRIFT_RATIO * getVelocity(known, ascent.peakIndex);
    const mayBeGainError = hasStopped && setWeightN === undefined;
    return {
        ...squat,
        isAmbiguous: returnRatio < (mayBeGainError ? MAX_STALL_RATIO : MIN_RETURN_RATIO),
    };
};
