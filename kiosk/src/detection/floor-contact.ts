import { clampValue } from '@solemap/core';

import { SAMPLE_INTERVAL_S } from './force-history';
import { findFirstIndex, findMinIndex } from './index-search';
import { getHeight, getVelocity, type Trajectory } from './trajectory';

/** More than the floor needs to stop and return the fastest lowering. */
const DEAD_STOP_IMPULSE_MPS = 1.5;
/** An error of 0.5% in the weight adds up to this over a rep. */
const MIN_CONTACT_IMPULSE_MPS = 0.2;
/** Early in a pull the force is above this fraction of the weight, unless the floor helps. */
const MIN_AIRBORNE_FORCE_RATIO = 0.95;

/** The fraction of a pull's displacement after which the bar counts as lowered. */
const LOWERED_RATIO = 0.6;

/** Returns `limitIndex` if the bar has not come down from `lockout` before it. */
export const findLowered = (
    lockout: Trajectory,
    displacementM: number,
    limitIndex: number,
): number =>
    findFirstIndex(
        Math.min(lockout.index, limitIndex),
        limitIndex,
        (index) => getHeight(lockout, index) < -LOWERED_RATIO * displacementM,
    );

/** The impulse per unit of mass that the floor supplied between the lockouts `before` and `after`. */
const getFloorImpulse = (before: Trajectory, after: Trajectory): number => {
    const index = Math.floor((before.index + after.index) / 2);
    return getVelocity(after, index) - getVelocity(before, index);
};

export const isDeadStop = (before: Trajectory, after: Trajectory): boolean =>
    getFloorImpulse(before, after) >= DEAD_STOP_IMPULSE_MPS;

/**
 * Lockouts are equally high, so the paths from one and to the next cross where the floor acts. With
 * equal weights, the paths converge at a constant speed.
 */
export const findContact = (before: Trajectory, after: Trajectory): number | null => {
    const speedMps = getFloorImpulse(before, after);
    if (speedMps < MIN_CONTACT_IMPULSE_MPS) return null;
    const sampleCount = Math.ceil(-getHeight(after, before.index) / speedMps / SAMPLE_INTERVAL_S);
    return clampValue(before.index + sampleCount, before.index, after.index);
};

/** Where the bar turns around in a touch-and-go rep, which it need not do from rest. */
export const findTurnaround = (
    before: Trajectory,
    after: Trajectory,
    displacementM: number,
): number => {
    const { history, weightN, index: topIndex } = after;
    const airborneIndex = findFirstIndex(
        Math.max(findLowered(before, displacementM, topIndex), findContact(before, after) ?? 0),
        topIndex,
        (index) => history.getMeanForce(index, index + 1) >= MIN_AIRBORNE_FORCE_RATIO * weightN,
    );
    return findMinIndex(airborneIndex, topIndex, (index) => getHeight(after, index));
};
