import { clampValue } from '@solemap/core';

import { MAX_LEAN_N, MIN_LOAD_N } from './body-weight';
import { countSamples } from './force-history';
import { findMinIndex } from './index-search';
import { type ProvisionalRep, TREMOR_SAMPLES } from './reps';
import { GRAVITY_MPS2 } from './trajectory';

/** An empty bar is 14% of the weight with a 120 kg lifter. No descent unloads as much for 1 s. */
export const MAX_SETUP_RATIO = 0.87;
const SETUP_WINDOW_SAMPLES = countSamples(1);
/** The bar's weight reaches the plates within this time. */
export const LOAD_RAMP_SAMPLES = countSamples(2);
/** Longer than a tug. */
const MIN_HOLD_SAMPLES = countSamples(0.6);
/** Mistaking a descent for rest overestimates the weight by up to 9%. */
const MIN_HELD_RATIO = 0.91;
/** A descent fast enough for that mistake unloads the plates to below this fraction. */
const DESCENT_FORCE_RATIO = 0.96;
/** The heaviest weight plate is 25 kg. */
export const MAX_PLATE_N = 28 * GRAVITY_MPS2;
/** A bar is lifted from between the feet, and its plates from one side. */
export const MAX_BAR_IMBALANCE = 0.2;

/** A `light` load is an empty bar or a weight plate, whose forces are the same. */
export type PullLoad = 'none' | 'light' | 'heavy';

/** The lowest sustained force before a pull: the lifter without the bar. */
const getSetupForce = ({ top, bottomIndex }: ProvisionalRep): number => {
    const { entryLength } = top.history;
    const fromIndex = Math.max(entryLength, bottomIndex - LOAD_RAMP_SAMPLES - SETUP_WINDOW_SAMPLES);
    const length = Math.min(SETUP_WINDOW_SAMPLES, bottomIndex - fromIndex);
    if (length < TREMOR_SAMPLES) return top.weightN;
    const getForce = (index: number): number => top.history.getMeanForce(index, index + length);
    return getForce(findMinIndex(fromIndex, bottomIndex - length, getForce));
};

/** The ascent of a squat has the shape of a pull, but its weight stood on the plates before. */
const followsDescent = ({ top: { history, weightN }, bottomIndex }: ProvisionalRep): boolean => {
    const fromIndex = Math.max(MIN_HOLD_SAMPLES, bottomIndex - LOAD_RAMP_SAMPLES);
    let heldN = 0;
    for (let index = fromIndex; index < bottomIndex; index++) {
        const forceN = history.getMeanForce(index - MIN_HOLD_SAMPLES, index);
        if (heldN > MIN_HELD_RATIO * weightN && forceN < DESCENT_FORCE_RATIO * heldN) return true;
        heldN = Math.max(heldN, forceN);
    }
    return false;
};

/** Standing up after leaning on the bar has the shape of a pull, but adds nothing to `bodyWeightN`. */
export const classifyPullLoad = (pull: ProvisionalRep, bodyWeightN = 0): PullLoad => {
    const { history, weightN } = pull.top;
    const setupN = getSetupForce(pull);
    if (setupN > MAX_SETUP_RATIO * weightN || followsDescent(pull)) return 'none';
    const loadN = weightN - clampValue(bodyWeightN, setupN, setupN + MAX_LEAN_N);
    if (loadN > MAX_PLATE_N) return 'heavy';
    return loadN > MIN_LOAD_N && history.getImbalance(pull.bottomIndex) < MAX_BAR_IMBALANCE
        ? 'light'
        : 'none';
};
