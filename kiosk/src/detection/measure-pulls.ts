import { MAX_PULL_M } from './find-pull';
import { type Constraint, fitTrajectory, listStillConstraints } from './fit-trajectory';
import { findTurnaround, isDeadStop } from './floor-contact';
import { countSamples, SAMPLE_INTERVAL_S } from './force-history';
import { findFirstIndex, findMinIndex } from './index-search';
import { findPhase, findStillSpan, getCenterIndex, type Span } from './phases';
import {
    MAX_FALL_SPEED_MPS,
    type MeasuredRep,
    MIN_SUPPORT_RATIO,
    type ProvisionalRep,
} from './reps';
import {
    createTrajectory,
    getHeight,
    getRise,
    getVelocity,
    replaceWeight,
    type Trajectory,
} from './trajectory';

/** Boundaries and drift depend on each other, and converge within this many passes. */
const PASS_COUNT = 3;
/** A larger gain over the counted displacement mistakes a steady lowering for the hold. */
const MAX_REFINEMENT_M = 0.1;
/** The sway of a whipping bar at lockout. */
const MAX_HOLD_SAG_M = 0.035;
/** The hold at lockout is the only weighing of a pull, so all of a usual one counts. */
const MAX_HOLD_SAMPLES = countSamples(2);
/** The speed of tremor. */
const REST_TOLERANCE_MPS = 0.005;
/** How much the posture differs between liftoff and touchdown. */
const FLOOR_TOLERANCE_M = 0.02;
/** Full pulls differ by about 1 cm and their estimates by 3 cm, so an estimate has this weight. */
const ESTIMATE_WEIGHT = 0.1;
/** A pull that differs from the last one by more than this is a partial one. */
const PARTIAL_PULL_DIFFERENCE_M = 0.1;
/** Far enough to pass the peak speed of a lowering, and short of the floor. */
const LOWERING_SEARCH_RATIO = 0.8;
/** How far a corrected weight can move liftoff back along a slow ramp of force. */
const LIFTOFF_SEARCH_SAMPLES = countSamples(0.5);

export interface MeasuredPull extends MeasuredRep {
    liftoffIndex: number;
    hold: Span;
    /** At rest in the middle of `hold`. */
    lockout: Trajectory;
}

/** `bounds` runs from liftoff to the last sample that may belong to this pull. */
const describePull = (trajectory: Trajectory, topIndex: number, bounds: Span): MeasuredPull => {
    const { history, weightN } = trajectory;
    const liftoffIndex = bounds.startIndex;
    const { startIndex, endIndex } = findPhase(trajectory, liftoffIndex, topIndex, bounds);
    const hold = findStillSpan(trajectory, endIndex, bounds.endIndex, {
        maxLength: MAX_HOLD_SAMPLES,
    });
    const index = getCenterIndex(hold);
    const radius = index - hold.startIndex;
    const impulse = radius > 0 ? history.getMeanImpulse(index - radius, index + radius) : undefined;
    return {
        startIndex,
        bottomIndex: startIndex,
        endIndex,
        displacementM: getRise(trajectory, liftoffIndex, index),
        trajectory,
        liftoffIndex,
        hold,
        lockout: createTrajectory(history, index, weightN, impulse),
    };
};

const createRestConstraint = (index: number): Constraint => ({
    startIndex: index - 1,
    endIndex: index + 1,
    riseM: 0,
    toleranceM: 2 * SAMPLE_INTERVAL_S * REST_TOLERANCE_MPS,
});

/** The last sample at which the plates carry the whole weight, if they lose it before `limitIndex`. */
const findRelease = ({ trajectory, endIndex }: MeasuredPull, limitIndex: number): number | null => {
    const { history, weightN } = trajectory;
    const fallIndex = findFirstIndex(
        endIndex,
        limitIndex,
        (index) => getVelocity(trajectory, index) < -MAX_FALL_SPEED_MPS,
    );
    if (fallIndex === limitIndex) return null;
    return findFirstIndex(
        fallIndex,
        endIndex,
        (index) => history.getMeanForce(index - 2, index) >= MIN_SUPPORT_RATIO * weightN,
    );
};

/** Whether the forces fit a bar that was still at the top, at rest, at `releaseIndex`. */
const isDropped = (
    { trajectory: { history }, liftoffIndex, endIndex }: MeasuredPull,
    releaseIndex: number,
): boolean => {
    const held = createTrajectory(
        history,
        releaseIndex,
        history.getMeanForce(liftoffIndex, releaseIndex),
    );
    const peakIndex = findMinIndex(liftoffIndex, releaseIndex, (index) => -getHeight(held, index));
    return (
        Math.max(getHeight(held, peakIndex), -getHeight(held, endIndex)) < MAX_HOLD_SAG_M &&
        -getHeight(held, liftoffIndex) < MAX_PULL_M
    );
};

/** The bar starts at rest, stays still at lockout and, if lowered, ends on the floor where it began. */
const refineFromRest = (pull: MeasuredPull, bounds: Span): MeasuredPull => {
    const { liftoffIndex, hold, lockout } = pull;
    const releaseIndex = findRelease(pull, bounds.endIndex);
    const isHeldUntilRelease = releaseIndex !== null && isDropped(pull, releaseIndex);
    const constraints = [
        createRestConstraint(liftoffIndex),
        ...listStillConstraints(
            lockout,
            isHeldUntilRelease ? { ...hold, endIndex: releaseIndex } : hold,
        ),
    ];
    if (releaseIndex !== null && !isHeldUntilRelease) {
        constraints.push({
            startIndex: liftoffIndex,
            endIndex: releaseIndex,
            riseM: 0,
            toleranceM: FLOOR_TOLERANCE_M,
        });
    }
    const trajectory = fitTrajectory(lockout.history, lockout.weightN, constraints);
    const startIndex = findMinIndex(
        Math.max(bounds.startIndex + 1, liftoffIndex - LIFTOFF_SEARCH_SAMPLES),
        pull.startIndex,
        (index) => getVelocity(trajectory, index),
    );
    return describePull(trajectory, hold.startIndex, { ...bounds, startIndex });
};

/** The speed at the floor is unknown, but floor and lockout are as far apart as in the last pull. */
const refineTouchAndGo = (
    pull: MeasuredPull,
    previous: MeasuredPull,
    endIndex: number,
): MeasuredPull => {
    const lockout = replaceWeight(pull.lockout, previous.lockout.weightN);
    const startIndex = findTurnaround(previous.lockout, lockout, previous.displacementM);
    const refined = describePull(lockout, lockout.index, { startIndex, endIndex });
    const differenceM = refined.displacementM - previous.displacementM;
    return Math.abs(differenceM) > PARTIAL_PULL_DIFFERENCE_M
        ? refined
        : {
              ...refined,
              displacementM: previous.displacementM + ESTIMATE_WEIGHT * differenceM,
          };
};

/** Returns `null` if the bar was dropped. */
const findLoweringStart = (pull: MeasuredPull, limitIndex: number): number | null => {
    const { trajectory, endIndex, displacementM } = pull;
    const releaseIndex = findRelease(pull, limitIndex);
    if (releaseIndex !== null && isDropped(pull, releaseIndex)) return null;
    const loweredIndex = findFirstIndex(
        endIndex,
        limitIndex,
        (index) => getRise(trajectory, index, endIndex) > LOWERING_SEARCH_RATIO * displacementM,
    );
    return findPhase(trajectory, endIndex, loweredIndex).startIndex;
};

/** The lowering of `previous` becomes the descent of the result. */
export const measurePull = (
    { top, bottomIndex }: ProvisionalRep,
    previous: MeasuredPull | undefined,
    bounds: Span,
): MeasuredPull => {
    const { endIndex } = bounds;
    let pull = describePull(top, top.index, { startIndex: bottomIndex, endIndex });
    for (let pass = 0; pass < PASS_COUNT; pass++) {
        const refined =
            previous && !isDeadStop(previous.lockout, top)
                ? refineTouchAndGo(pull, previous, endIndex)
                : refineFromRest(pull, {
                      startIndex: previous?.endIndex ?? bounds.startIndex,
                      endIndex,
                  });
        if (refined.displacementM > -getHeight(top, bottomIndex) + MAX_REFINEMENT_M) break;
        pull = refined;
    }
    const loweringIndex = previous && findLoweringStart(previous, pull.bottomIndex);
    return { ...pull, startIndex: loweringIndex ?? pull.startIndex };
};

/** Measures the counted pulls of a finished set, from the samples within `bounds`. */
export const measurePulls = (counted: ProvisionalRep[], bounds: Span): MeasuredRep[] => {
    const pulls: MeasuredPull[] = [];
    counted.forEach((rep, index) => {
        const endIndex = counted[index + 1]?.bottomIndex ?? bounds.endIndex;
        pulls.push(measurePull(rep, pulls.at(-1), { ...bounds, endIndex }));
    });
    return pulls;
};
