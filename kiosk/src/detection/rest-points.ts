import { countSamples, type ForceHistory, SAMPLE_INTERVAL_S } from './force-history';
import { getRelativeError } from './reps';
import { createTrajectory, getVelocity, GRAVITY_MPS2, type Trajectory } from './trajectory';

/** Two periods of bar whip or gait, which therefore cancel in its mean. */
export const FULL_WINDOW_RADIUS = countSamples(0.5);
/** Whip of 14% at 2 Hz moves at 0.11 m/s. A shorter window cancels less, so it tolerates less. */
const WINDOWS = [
    { radius: FULL_WINDOW_RADIUS, maxSpeedMps: 0.14 },
    { radius: countSamples(0.3), maxSpeedMps: 0.06 },
    { radius: countSamples(0.12), maxSpeedMps: 0.025 },
];
/** Uneven gains read a weight up to 0.5% differently in a rep, and noise adds to that. */
const GAIN_TOLERANCE = 0.01;
/** The fraction of a window's sway that remains in its mean force. */
const SWAY_LEAKAGE = 0.4;
const INITIAL_INDEXES = [0, 0.08, 0.16, 0.24].map(countSamples);
const MAX_WHIP_RATIO = 0.15;

/**
 * The center of a window of steady force, where a rep may begin. Motion at a constant velocity
 * or acceleration also has a steady force, so a rest point is only a hypothesis.
 */
export interface RestPoint {
    trajectory: Trajectory;
    radius: number;
    /** The peak speed within the window. */
    speedMps: number;
    /** How far the mean force of a rep from here may lie from this weight, as a fraction. */
    weightTolerance: number;
}

/** The next rep may begin at the top of the last one, with no steady force between them. */
export const createTopRestPoint = (top: Trajectory): RestPoint => ({
    trajectory: top,
    radius: 0,
    speedMps: 0,
    weightTolerance: 2 * GAIN_TOLERANCE,
});

/**
 * An input can begin too shortly before a descent for a steady window. The lifter was then at rest
 * within its first half period of whip, and the mean force up to `topIndex` is the weight.
 */
export const listInitialRestPoints = (history: ForceHistory, topIndex: number): RestPoint[] =>
    INITIAL_INDEXES.filter((index) => index < topIndex)
        .map((index) => createTrajectory(history, index, history.getMeanForce(index, topIndex)))
        .filter(
            ({ weightN }) => getRelativeError(history.getMeanForce(0, 1), weightN) < MAX_WHIP_RATIO,
        )
        .map(createTopRestPoint);

/** Returns the longest steady window that ends at the last sample and follows `firstIndex`. */
export const findRestPoint = (history: ForceHistory, firstIndex: number): RestPoint | null => {
    const { lastIndex } = history;
    for (const { radius, maxSpeedMps } of WINDOWS) {
        const index = lastIndex - radius;
        if (index - radius < firstIndex) continue;
        const earlyImpulse = history.getMeanImpulse(index - radius, index);
        const lateImpulse = history.getMeanImpulse(index, lastIndex);
        const weightN = (lateImpulse - earlyImpulse) / radius;
        const impulse = (earlyImpulse + lateImpulse) / 2;
        const trajectory = createTrajectory(history, index, weightN, impulse);
        let speedMps = 0;
        for (let atIndex = index - radius; atIndex <= lastIndex; atIndex += 2) {
            speedMps = Math.max(speedMps, Math.abs(getVelocity(trajectory, atIndex)));
        }
        if (speedMps > maxSpeedMps) continue;
        const swayRatio = speedMps / (GRAVITY_MPS2 * radius * SAMPLE_INTERVAL_S);
        return {
            trajectory,
            radius,
            speedMps,
            weightTolerance: GAIN_TOLERANCE + SWAY_LEAKAGE * swayRatio,
        };
    }
    return null;
};
