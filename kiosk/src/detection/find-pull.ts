import { findContact, findLowered, findTurnaround, isDeadStop } from './floor-contact';
import { countSamples, type ForceHistory } from './force-history';
import { findFirstIndex, findMinIndex } from './index-search';
import { findPhase } from './phases';
import {
    getRelativeError,
    isWeightSupported,
    MIN_DISPLACEMENT_M,
    MIN_PEAK_SPEED_MPS,
    MIN_SUPPORT_RATIO,
    type ProvisionalRep,
    TREMOR_SAMPLES,
} from './reps';
import { createTrajectory, getHeight, getVelocity, type Trajectory } from './trajectory';

/** From the most explosive pull to the longest grind. */
const MIN_PULL_SAMPLES = countSamples(0.4);
const MAX_PULL_SAMPLES = countSamples(6);
/** Nobody rushes the lockout of a slower pull. */
const MAX_UNHELD_PULL_SAMPLES = countSamples(2.2);
/** The bar starts 0.22 m above the floor and ends at arm's length, so pulls vary little. */
const TYPICAL_PULL_M = 0.34;
export const MAX_PULL_M = 0.55;
/** How much the provisional displacements within a set differ. A failed pull falls shorter. */
const DISPLACEMENT_TOLERANCE_RATIO = 0.35;
/** A lowering reaches its peak speed within this time. */
const MAX_LOWERING_ONSET_SAMPLES = countSamples(1.4);

/** An explosive pull peaks at 1.3 times the weight. A tug has a sharper peak above its mean. */
const MAX_PEAK_FORCE_RATIO = 1.4;
/** The floor returns less than this fraction of the pull's peak speed. */
const MAX_REBOUND_RATIO = 0.7;
/** Estimates of one weight agree within this. A larger difference is another load. */
export const SAME_LOAD_TOLERANCE = 0.025;

type PullEstimator = (topIndex: number) => ProvisionalRep | null;

const createPull = (top: Trajectory, bottomIndex: number, expectedM: number): ProvisionalRep => {
    const displacementM = -getHeight(top, bottomIndex);
    const cost = getRelativeError(displacementM, expectedM);
    return { startIndex: bottomIndex, bottomIndex, endIndex: top.index, top, displacementM, cost };
};

/**
 * The bar leaves the floor when the force passes the weight, and between two moments of rest the
 * mean force is the weight. Liftoff is therefore the start that maximizes the mean force.
 */
const estimateFromRest = (
    history: ForceHistory,
    firstIndex: number,
    topIndex: number,
    expectedM: number,
): ProvisionalRep | null => {
    if (topIndex - MIN_PULL_SAMPLES <= firstIndex) return null;
    const liftoffIndex = findMinIndex(
        Math.max(firstIndex, topIndex - MAX_PULL_SAMPLES),
        topIndex - MIN_PULL_SAMPLES,
        (index) => -history.getMeanForce(index, topIndex),
    );
    const weightN = history.getMeanForce(liftoffIndex, topIndex);
    return createPull(createTrajectory(history, topIndex, weightN), liftoffIndex, expectedM);
};

/**
 * A lockout shows as the force returns to the weight. Without a hold at the top, that happens only
 * at the peak speed of the lowering, and the top lies where the estimate first reached `expectedM`.
 */
const findUnheldPull = (
    estimatePull: PullEstimator,
    lastTopIndex: number,
    expectedM: number,
): ProvisionalRep | null => {
    const firstTopIndex = lastTopIndex - MAX_LOWERING_ONSET_SAMPLES;
    const topIndex = findFirstIndex(
        firstTopIndex,
        lastTopIndex,
        (index) => (estimatePull(index)?.displacementM ?? 0) >= expectedM,
    );
    const pull = topIndex > firstTopIndex && topIndex < lastTopIndex && estimatePull(topIndex);
    return pull && getHeight(pull.top, lastTopIndex) > -expectedM ? pull : null;
};

const getLastTopIndex = (history: ForceHistory): number =>
    history.lastIndex - (TREMOR_SAMPLES >> 1);

const hasSupportJustResumed = ({ history, weightN }: Trajectory): boolean =>
    history.getMeanForce(
        history.lastIndex - 2 * TREMOR_SAMPLES,
        history.lastIndex - TREMOR_SAMPLES,
    ) <
    MIN_SUPPORT_RATIO * weightN;

const hasPullShape = ({ top, bottomIndex }: ProvisionalRep): boolean => {
    const { history, weightN, index: topIndex } = top;
    const { peakSpeedMps } = findPhase(top, bottomIndex, topIndex);
    const lastIndex = Math.max(bottomIndex, topIndex - TREMOR_SAMPLES);
    const isSpike = (index: number): boolean =>
        history.getMeanForce(index, index + TREMOR_SAMPLES) > MAX_PEAK_FORCE_RATIO * weightN;
    return (
        peakSpeedMps >= MIN_PEAK_SPEED_MPS &&
        getVelocity(top, bottomIndex) <= MAX_REBOUND_RATIO * peakSpeedMps &&
        findFirstIndex(bottomIndex, lastIndex, isSpike) === lastIndex
    );
};

/** Moves the top of a quick `pull` from rest, which lies within the lowering, to a rise of `expectedM`. */
export const findEarlierLockout = (
    { top, bottomIndex }: ProvisionalRep,
    expectedM: number,
): ProvisionalRep | null => {
    const estimatePull: PullEstimator = (topIndex) =>
        estimateFromRest(top.history, bottomIndex, topIndex, expectedM);
    const pull = findUnheldPull(estimatePull, top.index, expectedM);
    return pull &&
        pull.top.index - pull.bottomIndex <= MAX_UNHELD_PULL_SAMPLES &&
        hasPullShape(pull)
        ? pull
        : null;
};

/**
 * Tests whether a pull from rest, of any weight, has just been locked out. Without a hold at the
 * top it has the forces of unracking and descending, so it counts only if `isPullExpected`.
 */
export const findPull = (
    history: ForceHistory,
    firstIndex: number,
    isPullExpected = false,
): ProvisionalRep | null => {
    const pull = estimateFromRest(history, firstIndex, getLastTopIndex(history), TYPICAL_PULL_M);
    if (!pull || pull.displacementM < MIN_DISPLACEMENT_M || !isWeightSupported(pull.top)) {
        return null;
    }
    if (pull.displacementM <= MAX_PULL_M) return hasPullShape(pull) ? pull : null;
    return isPullExpected && hasSupportJustResumed(pull.top)
        ? findEarlierLockout(pull, TYPICAL_PULL_M)
        : null;
};

/** Tests whether the bar has come down from `lockout`, and has just been locked out again. */
export const findNextPull = (lockout: Trajectory, expectedM: number): ProvisionalRep | null => {
    const { history, weightN } = lockout;
    if (!isWeightSupported(lockout)) return null;
    const loweredIndex = findLowered(lockout, expectedM, history.lastIndex);

    const estimatePull: PullEstimator = (topIndex) => {
        if (topIndex - MIN_PULL_SAMPLES <= loweredIndex) return null;
        const top = createTrajectory(history, topIndex, weightN);
        return isDeadStop(lockout, top)
            ? estimateFromRest(
                  history,
                  findContact(lockout, top) ?? loweredIndex,
                  topIndex,
                  expectedM,
              )
            : createPull(top, findTurnaround(lockout, top, expectedM), expectedM);
    };
    const isFullPull = (pull: ProvisionalRep | null): boolean =>
        pull !== null &&
        pull.cost <= DISPLACEMENT_TOLERANCE_RATIO &&
        getRelativeError(pull.top.weightN, weightN) <= SAME_LOAD_TOLERANCE &&
        hasPullShape(pull);

    const held = estimatePull(getLastTopIndex(history));
    if (isFullPull(held)) return held;
    if (!hasSupportJustResumed(lockout)) return null;
    const unheld = findUnheldPull(estimatePull, getLastTopIndex(history), expectedM);
    return isFullPull(unheld) ? unheld : null;
};
