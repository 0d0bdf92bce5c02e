import { countSamples } from './force-history';
import { findMinIndex } from './index-search';
import { findPhase } from './phases';
import { getRelativeError, MIN_DISPLACEMENT_M, type ProvisionalRep, TREMOR_SAMPLES } from './reps';
import { createTrajectory, getHeight, getRise, getVelocity, type Trajectory } from './trajectory';

/** Gain errors, plus what whip leaves in a rest point's mean. */
const MAX_WEIGHT_ERROR = 0.02;
/** A deep squat of a tall lifter under a heavy bar. */
const MAX_DEPTH_M = 0.85;
/** A sticking point lies below this fraction of the depth, and so does the peak of a failed rep. */
const MIN_RETURN_RATIO = 0.75;
/** Someone who stays down for longer is doing something else there. */
const MAX_PAUSE_SAMPLES = countSamples(3.5);
/** Slower than any finished ascent, and faster than drift. */
const MIN_PEAK_SPEED_MPS = 0.14;
/** Coarse, yet shorter than the time that any rep spends in its lower half. */
const PROBE_STEP = countSamples(0.3);

const hasDip = (trajectory: Trajectory, startIndex: number): boolean => {
    for (let index = trajectory.index - PROBE_STEP; index > startIndex; index -= PROBE_STEP) {
        if (getHeight(trajectory, index) < -MIN_DISPLACEMENT_M * MIN_RETURN_RATIO) return true;
    }
    return false;
};

/**
 * Tests whether one squat lies between `rest` and the last sample. If the lifter is at rest at
 * both ends, the mean force between them is the weight, whatever the gains, and the height
 * returns to where it began.
 */
export const findSquat = (rest: Trajectory): ProvisionalRep | null => {
    const { history, index: startIndex } = rest;
    const endIndex = history.lastIndex - TREMOR_SAMPLES;
    if (endIndex <= startIndex) return null;
    const impulse = history.getMeanImpulse(endIndex - TREMOR_SAMPLES, history.lastIndex);
    const weightN = (impulse - rest.impulse) / (endIndex - startIndex);
    const weightError = getRelativeError(weightN, rest.weightN);
    if (weightError > MAX_WEIGHT_ERROR) return null;

    const top = createTrajectory(history, endIndex, weightN, impulse);
    const gapM = Math.abs(getHeight(top, startIndex));
    if (gapM > (1 - MIN_RETURN_RATIO) * MAX_DEPTH_M || !hasDip(top, startIndex)) return null;

    const bottomIndex = findMinIndex(startIndex, endIndex, (index) => getHeight(top, index));
    const displacementM = getRise(top, bottomIndex, endIndex);
    const depthM = Math.min(displacementM, getRise(top, bottomIndex, startIndex));
    if (depthM < MIN_DISPLACEMENT_M || depthM > MAX_DEPTH_M) return null;
    if (depthM < MIN_RETURN_RATIO * (depthM + gapM)) return null;

    const descent = findPhase(top, startIndex, bottomIndex);
    const ascent = findPhase(top, bottomIndex, endIndex);
    if (ascent.startIndex - descent.endIndex > MAX_PAUSE_SAMPLES) return null;
    const peakIndex = findMinIndex(bottomIndex, endIndex, (index) => -getVelocity(rest, index));
    const brakingMps = getVelocity(rest, peakIndex) - getVelocity(rest, endIndex);
    if (Math.min(brakingMps, ascent.peakSpeedMps) < MIN_PEAK_SPEED_MPS) return null;

    const cost = gapM / depthM / (1 - MIN_RETURN_RATIO) + weightError / MAX_WEIGHT_ERROR;
    return { startIndex, bottomIndex, top, displacementM, cost };
};
