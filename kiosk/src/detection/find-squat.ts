import { countSamples, type ForceHistory } from './force-history';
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
/** The fastest rep stays within 2 cm of its lowest point for about this long. */
const PROBE_STEP = countSamples(0.16);

interface Hypothesis {
    rest: Trajectory;
    top: Trajectory;
    depthM: number;
    cost: number;
}

/** From the higher end of the motion since `startIndex` down to its lowest point. */
const getDepth = (top: Trajectory, startIndex: number): number => {
    let lowestM = 0;
    for (let index = top.index - PROBE_STEP; index > startIndex; index -= PROBE_STEP) {
        lowestM = Math.min(lowestM, getHeight(top, index));
    }
    return Math.max(0, getHeight(top, startIndex)) - lowestM;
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
 * If the lifter is at rest at both ends of a rep, the mean force between them is the weight,
 * whatever the gains, and the height returns to where it began.
 */
const createHypothesis = (
    { trajectory: rest, weightTolerance }: RestPoint,
    topIndex: number,
    impulse: number,
): Hypothesis | null => {
    if (topIndex <= rest.index) return null;
    const weightN = (impulse - rest.impulse) / (topIndex - rest.index);
    const weightError = getRelativeError(weightN, rest.weightN);
    if (weightError > weightTolerance) return null;

    const top = createTrajectory(rest.history, topIndex, weightN, impulse);
    const gapM = Math.abs(getHeight(top, rest.index));
    if (gapM > MAX_GAP_RATIO * MAX_DEPTH_M) return null;
    const depthM = getDepth(top, rest.index);
    const gapRatio = gapM / depthM;
    if (depthM - gapM < MIN_DISPLACEMENT_M || depthM > MAX_DEPTH_M || gapRatio > MAX_GAP_RATIO) {
        return null;
    }
    return { rest, top, depthM, cost: gapRatio / MAX_GAP_RATIO + weightError / weightTolerance };
};

const testHypothesis = ({ rest, top, depthM, cost }: Hypothesis): ProvisionalRep | null => {
    const [restIndex, topIndex] = [rest.index, top.index];
    const bottomIndex = findMinIndex(restIndex, topIndex, (index) => getHeight(top, index));
    const displacementM = getRise(top, bottomIndex, topIndex);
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

    return {
        startIndex: descent.startIndex,
        bottomIndex,
        endIndex: ascent.endIndex,
        top,
        displacementM,
        cost,
    };
};

/** Finds the most plausible squat from one of `origins` to the last `2 × topRadius` samples. */
export const findSquat = (
    history: ForceHistory,
    origins: RestPoint[],
    topRadius: number,
): ProvisionalRep | null => {
    const topIndex = history.lastIndex - topRadius;
    const impulse = history.getMeanImpulse(topIndex - topRadius, history.lastIndex);
    const hypotheses: Hypothesis[] = [];
    for (const origin of origins) {
        const hypothesis = createHypothesis(origin, topIndex, impulse);
        if (hypothesis) hypotheses.push(hypothesis);
    }
    for (const hypothesis of hypotheses.sort((first, second) => first.cost - second.cost)) {
        const squat = testHypothesis(hypothesis);
        if (squat) return squat;
    }
    return null;
};
