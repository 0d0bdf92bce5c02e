import { type Constraint, fitTrajectory, listStillConstraints } from './fit-trajectory';
import { DEAD_STOP_IMPULSE_MPS, findContact, getFloorImpulse, MAX_PULL_M } from './find-pull';
import { countSamples, SAMPLE_INTERVAL_S } from './force-history';
import { findFirstIndex, findMinIndex } from './index-search';
import { findPhase, findStillSpan, getCenterIndex, type Span } from './phases';
import { type MeasuredRep, type ProvisionalRep } from './reps';
import { createTrajectory, getHeight, getRise, getVelocity, type Trajectory } from './trajectory';

const PASS_COUNT = 3;
/** The hips are already rising while the bar bends. */
const LIFTOFF_TOLERANCE_MPS = 0.005;
/** How much the posture differs between liftoff and touchdown. */
const FLOOR_TOLERANCE_M = 0.02;
/** A bar that falls faster than this was dropped, not lowered. */
const MAX_LOWERING_SPEED_MPS = 1.2;
const LIFTOFF_SEARCH_SAMPLES = countSamples(0.5);

interface Pull extends MeasuredRep {
    liftoffIndex: number;
    lockout: Span;
}

const measurePull = (
    trajectory: Trajectory,
    liftoffIndex: number,
    topIndex: number,
    limitIndex: number,
): Pull => {
    const bounds = { startIndex: liftoffIndex, endIndex: limitIndex };
    const { startIndex, endIndex } = findPhase(trajectory, liftoffIndex, topIndex, bounds);
    const lockout = findStillSpan(trajectory, endIndex, limitIndex);
    const displacementM = getRise(trajectory, liftoffIndex, getCenterIndex(lockout));
    return {
        startIndex,
        bottomIndex: startIndex,
        endIndex,
        displacementM,
        trajectory,
        liftoffIndex,
        lockout,
    };
};

/** The last sample at which the plates carry the whole weight, if they lose it before `limitIndex`. */
const findRelease = ({ trajectory, endIndex }: Pull, limitIndex: number): number | null => {
    const { history, weightN } = trajectory;
    const releasedIndex = findFirstIndex(
        endIndex,
        limitIndex,
        (index) => getVelocity(trajectory, index) < -DEAD_STOP_IMPULSE_MPS,
    );
    if (releasedIndex === limitIndex) return null;
    return findFirstIndex(
        releasedIndex,
        endIndex,
        (index) => history.getMeanForce(index - 2, index) >= 0.985 * weightN,
    );
};

const isDropped = (
    { trajectory: { history }, liftoffIndex }: Pull,
    releaseIndex: number,
): boolean => {
    const held = createTrajectory(
        history,
        releaseIndex,
        history.getMeanForce(liftoffIndex, releaseIndex),
    );
    const peakIndex = findMinIndex(liftoffIndex, releaseIndex, (index) => -getHeight(held, index));
    return (
        getHeight(held, peakIndex) < FLOOR_TOLERANCE_M &&
        -getHeight(held, liftoffIndex) < MAX_PULL_M
    );
};

/** A lowered bar ends on the floor, where it began. */
const listFloorConstraints = (pull: Pull, limitIndex: number): Constraint[] => {
    const endIndex = findRelease(pull, limitIndex);
    if (endIndex === null || isDropped(pull, endIndex)) return [];
    return [{ startIndex: pull.liftoffIndex, endIndex, riseM: 0, toleranceM: FLOOR_TOLERANCE_M }];
};

const measureFromRest = ({ top, bottomIndex }: ProvisionalRep, bounds: Span): Pull => {
    let pull = measurePull(top, bottomIndex, top.index, bounds.endIndex);
    for (let pass = 0; pass < PASS_COUNT; pass++) {
        const { liftoffIndex, lockout } = pull;
        const trajectory = fitTrajectory(top.history, pull.trajectory.weightN, [
            {
                startIndex: liftoffIndex,
                endIndex: liftoffIndex + 1,
                riseM: 0,
                toleranceM: LIFTOFF_TOLERANCE_MPS * SAMPLE_INTERVAL_S,
            },
            ...listStillConstraints(lockout),
            ...listFloorConstraints(pull, bounds.endIndex),
        ]);
        const slowestIndex = findMinIndex(
            Math.max(bounds.startIndex, liftoffIndex - LIFTOFF_SEARCH_SAMPLES),
            pull.startIndex,
            (index) => getVelocity(trajectory, index),
        );
        pull = measurePull(trajectory, slowestIndex, lockout.startIndex, bounds.endIndex);
    }
    return pull;
};

const getLockoutRest = ({ trajectory, lockout }: Pull, weightN: number): Trajectory => {
    const index = getCenterIndex(lockout);
    const radius = index - lockout.startIndex;
    const { history } = trajectory;
    return createTrajectory(
        history,
        index,
        weightN,
        radius > 0 ? history.getMeanImpulse(index - radius, index + radius) : undefined,
    );
};

const measureTouchAndGo = (rep: ProvisionalRep, previous: Pull, limitIndex: number): Pull => {
    const { history, weightN } = previous.trajectory;
    const before = getLockoutRest(previous, weightN);
    let pull = measurePull(rep.top, rep.bottomIndex, rep.top.index, limitIndex);
    for (let pass = 0; pass < PASS_COUNT; pass++) {
        const after = getLockoutRest(pull, weightN);
        const firstIndex = findContact(before, after) ?? before.index;
        const liftoffIndex = findMinIndex(firstIndex, after.index, (index) =>
            getHeight(after, index),
        );
        pull = measurePull(after, liftoffIndex, after.index, limitIndex);
    }
    return pull;
};

const findLoweringStart = (previous: Pull, limitIndex: number): number | null => {
    const { trajectory, endIndex, displacementM } = previous;
    const loweredIndex = findFirstIndex(
        endIndex,
        limitIndex,
        (index) => getRise(trajectory, endIndex, index) < -0.8 * displacementM,
    );
    const lowering = findPhase(trajectory, endIndex, loweredIndex);
    return lowering.peakSpeedMps > MAX_LOWERING_SPEED_MPS ? null : lowering.startIndex;
};

/** Measures the counted pulls of a finished set, from the samples within `bounds`. */
export const measurePulls = (counted: ProvisionalRep[], bounds: Span): MeasuredRep[] => {
    let previous: Pull | undefined;
    return counted.map((rep, index) => {
        const endIndex = counted[index + 1]?.bottomIndex ?? bounds.endIndex;
        const pull =
            previous && getFloorImpulse(counted[index - 1].top, rep.top) < DEAD_STOP_IMPULSE_MPS
                ? measureTouchAndGo(rep, previous, endIndex)
                : measureFromRest(rep, {
                      startIndex: previous?.endIndex ?? bounds.startIndex,
                      endIndex,
                  });
        const startIndex =
            (previous && findLoweringStart(previous, pull.bottomIndex)) ?? pull.startIndex;
        previous = pull;
        return { ...pull, startIndex };
    });
};
