import { countSamples, type ForceHistory } from './force-history';
import { findFirstIndex, findMinIndex } from './index-search';
import { isWeightSupported, MIN_DISPLACEMENT_M, type ProvisionalRep, TREMOR_SAMPLES } from './reps';
import { createTrajectory, getHeight, getVelocity, type Trajectory } from './trajectory';

const MIN_PULL_SAMPLES = countSamples(0.4);
const MAX_PULL_SAMPLES = countSamples(6);
/** The bar starts 0.22 m above the floor and ends at arm's length, so pulls vary little. */
const TYPICAL_PULL_M = 0.34;
export const MAX_PULL_M = 0.62;
/** The bar's weight takes up to 2 s to reach the plates. */
const SETUP_SAMPLES = countSamples(3);
const SETUP_WINDOW_SAMPLES = countSamples(1);
/** A rebound off the floor, or a lowering without a lockout, hides this much of the weight. */
const MAX_HIDDEN_WEIGHT_RATIO = 0.06;

/**
 * The bar leaves the floor when the force passes the weight, and between two moments of rest the
 * mean force is the weight. Liftoff is therefore the start that maximizes the mean force.
 */
const findLiftoff = (history: ForceHistory, firstIndex: number, topIndex: number): number =>
    findMinIndex(
        Math.max(firstIndex, topIndex - MAX_PULL_SAMPLES),
        topIndex - MIN_PULL_SAMPLES,
        (index) => -history.getMeanForce(index, topIndex),
    );

const createPull = (top: Trajectory, bottomIndex: number, expectedM: number): ProvisionalRep => {
    const displacementM = -getHeight(top, bottomIndex);
    const cost = Math.abs(displacementM - expectedM);
    return { startIndex: bottomIndex, bottomIndex, top, displacementM, cost };
};

const estimatePull = (
    history: ForceHistory,
    firstIndex: number,
    topIndex: number,
): ProvisionalRep => {
    const liftoffIndex = findLiftoff(history, firstIndex, topIndex);
    const weightN = history.getMeanForce(liftoffIndex, topIndex);
    return createPull(createTrajectory(history, topIndex, weightN), liftoffIndex, TYPICAL_PULL_M);
};

/** Tests whether the last sample is the lockout of a pull from rest, of any weight. */
export const findPull = (history: ForceHistory, firstIndex: number): ProvisionalRep | null => {
    const topIndex = history.lastIndex - (TREMOR_SAMPLES >> 1);
    if (topIndex - MIN_PULL_SAMPLES <= firstIndex) return null;
    const pull = estimatePull(history, firstIndex, topIndex);
    if (pull.displacementM < MIN_DISPLACEMENT_M) return null;
    if (!isWeightSupported(history, pull.top.weightN)) return null;
    if (pull.displacementM <= MAX_PULL_M) return pull;
    return null;
};

/** The lowest sustained force before `pull`: the lifter without the bar. */
export const getSetupForce = ({ top, bottomIndex }: ProvisionalRep, firstIndex: number): number => {
    const fromIndex = Math.max(firstIndex, bottomIndex - SETUP_SAMPLES);
    const length = Math.min(SETUP_WINDOW_SAMPLES, bottomIndex - fromIndex);
    if (length < TREMOR_SAMPLES) return top.weightN;
    const getForce = (index: number): number => top.history.getMeanForce(index, index + length);
    return getForce(findMinIndex(fromIndex, bottomIndex - length, getForce));
};

/** Tests whether the last sample is the lockout of the pull after `previous`, at the same weight. */
export const findNextPull = (lockout: Trajectory, expectedM: number): ProvisionalRep | null => {
    const { history, weightN } = lockout;
    const topIndex = history.lastIndex - (TREMOR_SAMPLES >> 1);
    if (!isWeightSupported(history, weightN)) return null;
    const loweredIndex = findFirstIndex(
        lockout.index,
        topIndex,
        (index) => getHeight(lockout, index) < -0.6 * expectedM,
    );
    if (topIndex - MIN_PULL_SAMPLES <= loweredIndex) return null;

    const top = createTrajectory(history, topIndex, weightN);
    const firstIndex = Math.max(loweredIndex, findContact(lockout, top) ?? 0);
    if (topIndex - MIN_PULL_SAMPLES <= firstIndex) return null;
    const fromRest = estimatePull(history, firstIndex, topIndex);
    const weightRatio = fromRest.top.weightN / weightN;
    if (Math.abs(weightRatio - 1) > MAX_HIDDEN_WEIGHT_RATIO) return null;
    const hasRebound = weightRatio < 1 && getFloorImpulse(lockout, top) < DEAD_STOP_IMPULSE_MPS;
    const pull = createPull(hasRebound ? top : fromRest.top, fromRest.bottomIndex, expectedM);
    return pull.cost < 0.4 * expectedM && fromRest.displacementM > 0.25 * expectedM ? pull : null;
};

/** More than the floor needs to stop and return the fastest lowering, so the bar has rested. */
export const DEAD_STOP_IMPULSE_MPS = 1.5;

/** The impulse per unit of mass that the floor supplied between two lockouts. */
export const getFloorImpulse = (before: Trajectory, after: Trajectory): number => {
    const index = Math.floor((before.index + after.index) / 2);
    return getVelocity(after, index) - getVelocity(before, index);
};

/** Lockouts are equally high, so the paths from one and to the next cross where the floor acts. */
export const findContact = (before: Trajectory, after: Trajectory): number | null =>
    getFloorImpulse(before, after) < 0.2
        ? null
        : findFirstIndex(
              before.index,
              after.index,
              (index) => getHeight(after, index) >= getHeight(before, index),
          );
