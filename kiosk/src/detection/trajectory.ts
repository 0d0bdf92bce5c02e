import { type ForceHistory, SAMPLE_INTERVAL_S } from './force-history';

export const GRAVITY_MPS2 = 9.80665;

/**
 * The vertical motion that the forces imply if the plates support `weightN` throughout, and its
 * velocity is 0 where the running impulse equals `impulse` at `index`.
 */
export interface Trajectory {
    history: ForceHistory;
    index: number;
    impulse: number;
    weightN: number;
    /** Compensates a gain error that changes as the load moves between the sensors. */
    jerkMps3: number;
}

/** A spread copy has another hidden class in V8, which slows every function that reads it. */
export const createTrajectory = (
    history: ForceHistory,
    index: number,
    weightN: number,
    impulse = history.getImpulse(index),
    jerkMps3 = 0,
): Trajectory => ({ history, index, impulse, weightN, jerkMps3 });

export const replaceWeight = (
    { history, index, impulse }: Trajectory,
    weightN: number,
): Trajectory => createTrajectory(history, index, weightN, impulse);

/** In m/s, positive upward. */
export const getVelocity = (trajectory: Trajectory, atIndex: number): number => {
    const { history, index, impulse, weightN, jerkMps3 } = trajectory;
    const timeS = (atIndex - index) * SAMPLE_INTERVAL_S;
    const supportS = ((history.getImpulse(atIndex) - impulse) / weightN) * SAMPLE_INTERVAL_S;
    return GRAVITY_MPS2 * (supportS - timeS) + (jerkMps3 * timeS * timeS) / 2;
};

/** In meters above the height at `trajectory.index`. */
export const getHeight = (trajectory: Trajectory, atIndex: number): number => {
    const { history, index, impulse, weightN, jerkMps3 } = trajectory;
    const timeS = (atIndex - index) * SAMPLE_INTERVAL_S;
    const impulseSum = history.sumImpulses(index, atIndex) - impulse * (atIndex - index);
    const supportS2 = (impulseSum / weightN) * SAMPLE_INTERVAL_S * SAMPLE_INTERVAL_S;
    return GRAVITY_MPS2 * supportS2 + timeS * timeS * ((jerkMps3 * timeS) / 6 - GRAVITY_MPS2 / 2);
};

export const getRise = (trajectory: Trajectory, fromIndex: number, toIndex: number): number =>
    getHeight(trajectory, toIndex) - getHeight(trajectory, fromIndex);

/** Offsets the velocity so that the height at `atIndex` equals that at `trajectory.index`. */
export const alignHeights = (trajectory: Trajectory, atIndex: number): Trajectory => {
    const { history, index, weightN } = trajectory;
    const impulse = history.getMeanImpulse(atIndex, index) + (weightN * (index - atIndex)) / 2;
    return createTrajectory(history, index, weightN, impulse);
};
