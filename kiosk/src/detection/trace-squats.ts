import { MAX_DEPTH_M, MAX_GAP_RATIO } from './find-squat';
import { countSamples } from './force-history';
import { findFirstIndex, findMinIndex } from './index-search';
import { findPhase } from './phases';
import { MIN_DISPLACEMENT_M, MIN_PEAK_SPEED_MPS, type ProvisionalRep } from './reps';
import {
    alignHeights,
    createTrajectory,
    getHeight,
    getVelocity,
    type Trajectory,
} from './trajectory';

/** Integrating for longer from one rest point drifts by more than the permitted gap. */
const MAX_TRACE_SAMPLES = countSamples(6);

const findPrecedingSquat = (top: Trajectory, firstIndex: number): ProvisionalRep | null => {
    const limitIndex = Math.max(firstIndex, top.index - MAX_TRACE_SAMPLES);
    const isLow = (index: number): boolean => getHeight(top, index) < -MIN_DISPLACEMENT_M;
    const ascentIndex = findFirstIndex(top.index, limitIndex, isLow);
    const descentIndex = findFirstIndex(ascentIndex, limitIndex, (index) => !isLow(index));
    if (descentIndex === limitIndex) return null;

    const startIndex = findFirstIndex(
        descentIndex,
        limitIndex,
        (index) => getVelocity(top, index) >= 0,
    );
    const bottomIndex = findMinIndex(descentIndex, ascentIndex, (index) => getHeight(top, index));
    const displacementM = -getHeight(top, bottomIndex);
    const cost = Math.abs(getHeight(top, startIndex)) / displacementM / MAX_GAP_RATIO;
    const { endIndex, peakSpeedMps } = findPhase(top, bottomIndex, top.index);
    const isSquat =
        cost <= 1 &&
        displacementM <= MAX_DEPTH_M &&
        peakSpeedMps >= MIN_PEAK_SPEED_MPS &&
        -getVelocity(top, startIndex) < MIN_PEAK_SPEED_MPS;
    return isSquat ? { startIndex, bottomIndex, endIndex, top, displacementM, cost } : null;
};

/**
 * Integrates backward from `rest` to find squats that no steady force preceded. That is weaker
 * evidence, so it takes two of them.
 */
export const traceSquats = (rest: Trajectory, firstIndex: number): ProvisionalRep[] => {
    const squats: ProvisionalRep[] = [];
    let squat = findPrecedingSquat(rest, firstIndex);
    while (squat) {
        squats.unshift(squat);
        const top = alignHeights(
            createTrajectory(rest.history, squat.startIndex, rest.weightN),
            squat.endIndex,
        );
        squat = findPrecedingSquat(top, firstIndex);
    }
    return squats.length > 1 ? squats : [];
};
