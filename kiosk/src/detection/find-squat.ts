import { countSamples } from './force-history';
import { findMinIndex } from './index-search';
import { findPhase, type Phase } from './phases';
import {
    getRelativeError,
    MIN_DISPLACEMENT_M,
    MIN_PEAK_SPEED_MPS,
    type ProvisionalRep,
} from './reps';
import type { RestPoint } from './rest-points';
import { createTrajectory, getHeight, getRise, getVelocity, type Trajectory } from './trajectory';

/** A deep squat of a tall lifter under a heavy bar. */
export const MAX_DEPTH_M = 0.85;
/** A sticking point lies further below the top than this fraction of the depth. */
export const MAX_GAP_RATIO = 0.25;
/** A maximal lift still rises at a mean speed of 0.1 m/s, and a 4 s descent sinks as fast. */
const MIN_MEAN_SPEED_MPS = 0.06;
/** Drift can hide the rest of a slow descent's speed. */
const MIN_DESCENT_SPEED_RATIO = 0.4;
/** Shorter than the time that any rep spends in its lower half. */
const PROBE_STEP = countSamples(0.3);

const hasDip = (top: Trajectory, startIndex: number): boolean => {
    for (let index = top.index - PROBE_STEP; index > startIndex; index -= PROBE_STEP) {
        if (getHeight(top, index) < -MIN_DISPLACEMENT_M * (1 - MAX_GAP_RATIO)) return true;
    }
    return false;
};

/** A wrong weight bends standing into a dip, so the phases must also show under that of `rest`. */
export const hasVisiblePhases = (rest: Trajectory, descent: Phase, ascent: Phase): boolean => {
    const brakingMps = getVelocity(rest, ascent.peakIndex) - getVelocity(rest, ascent.endIndex);
    return (
        -getVelocity(rest, descent.peakIndex) >=
            MIN_DESCENT_SPEED_RATIO * Math.max(descent.peakSpeedMps, MIN_PEAK_SPEED_MPS) &&
        Math.min(brakingMps, ascent.peakSpeedMps) >= MIN_PEAK_SPEED_MPS
    );
};

/**
 * Tests whether one squat lies between a rest point and the last `2 × topRadius` samples.
 * If the lifter is at rest at both ends, the mean force between them is the weight, whatever the
 * gains, and the height returns to where it began.
 */
export const findSquat = (
    { trajectory: rest, weightTolerance }: RestPoint,
    topRadius: number,
): ProvisionalRep | null => {
    const { history, index: restIndex } = rest;
    const topIndex = history.lastIndex - topRadius;
    if (topIndex <= restIndex) return null;
    const impulse = history.getMeanImpulse(topIndex - topRadius, history.lastIndex);
    const weightN = (impulse - rest.impulse) / (topIndex - restIndex);
    const weightError = getRelativeError(weightN, rest.weightN);
    if (weightError > weightTolerance) return null;

    const top = createTrajectory(history, topIndex, weightN, impulse);
    const gapM = Math.abs(getHeight(top, restIndex));
    if (gapM > MAX_GAP_RATIO * MAX_DEPTH_M || !hasDip(top, restIndex)) return null;

    const bottomIndex = findMinIndex(restIndex, topIndex, (index) => getHeight(top, index));
    const displacementM = getRise(top, bottomIndex, topIndex);
    const depthM = Math.max(displacementM, getRise(top, bottomIndex, restIndex));
    const gapRatio = gapM / depthM;
    if (depthM - gapM < MIN_DISPLACEMENT_M || depthM > MAX_DEPTH_M || gapRatio > MAX_GAP_RATIO) {
        return null;
    }

    const highestIndex = findMinIndex(bottomIndex, topIndex, (index) => -getHeight(top, index));
    if (getHeight(top, highestIndex) > MAX_GAP_RATIO * depthM) return null;

    const descent = findPhase(top, restIndex, bottomIndex);
    const ascent = findPhase(top, bottomIndex, topIndex);
    const maxPhaseLength = countSamples(depthM / MIN_MEAN_SPEED_MPS);
    if (
        [descent, ascent].some(({ startIndex, endIndex }) => endIndex - startIndex > maxPhaseLength)
    ) {
        return null;
    }
    if (!hasVisiblePhases(rest, descent, ascent)) return null;

    const cost = gapRatio / MAX_GAP_RATIO + weightError / weightTolerance;
    return {
        startIndex: descent.startIndex,
        bottomIndex,
        endIndex: ascent.endIndex,
        top,
        displacementM,
        cost,
    };
};
