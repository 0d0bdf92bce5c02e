import {
    clampValue,
    type Exercise,
    type Foot,
    FRAME_RATE_HZ,
    MAX_REP_COUNT,
    type SetMeasurement,
} from '@solemap/core';

import { createMotion, type Posture } from './motion';
import { getLoadProfile, type LoadProfile, type SetPattern } from './patterns';
import { createRandom } from './random';
import {
    createFootSensor,
    drawSensorFault,
    generateFrameTimes,
    getCenterOfPressure,
    type SensorFault,
} from './sensors';
import { generateTimeline, type Timeline } from './timeline';

const DEFAULT_REP_COUNT = 5;
const REP_PERIOD_MS = 3000;
/** The sum of all eight zones while the lifter stands still. */
const STANDING_LOAD = 1.1;
const FOOT_LIFT_MS = 1200;

export interface GenerateSetOptions {
    seed: number;
    /** Defaults to 5, or to as many as fill `durationMs`. */
    reps?: number;
    exercise?: Exercise;
    pattern?: SetPattern;
    /** Overrides the means that `pattern` gives. */
    profile?: Partial<LoadProfile>;
    /** Stretches or compresses the set, up to the longest that an upload may hold. */
    durationMs?: number;
    /** By default, `seed` gives one set in five a fault. */
    sensorFault?: SensorFault;
}

/** Returns 1 while the right foot is down and 0 while it is off the platform. */
export const getRightFootContact = (
    pattern: SetPattern,
    timeline: Timeline,
    timeMs: number,
): number => {
    if (pattern !== 'liftedFoot') return pattern === 'oneFootOff' ? 0 : 1;
    const { endT } = timeline.repBoundaries[(timeline.repBoundaries.length - 1) >> 1];
    const distanceMs = Math.abs(timeMs - (endT + FOOT_LIFT_MS / 4));
    return clampValue((distanceMs - FOOT_LIFT_MS / 2) / 200, 0, 1);
};

const getFootLoads = (
    pattern: SetPattern,
    posture: Posture,
    rightFootContact: number,
): Record<Foot, number> => {
    const total = pattern === 'emptyPlatform' ? 0 : STANDING_LOAD * posture.force;
    const right = total * (1 - posture.leftShare) * rightFootContact;
    return { left: total - right, right };
};

/** Generates a set with the noise of real sensors. Equal options give an equal set. */
export const generateSet = (options: GenerateSetOptions): SetMeasurement => {
    const { seed, exercise = 'squat', pattern = 'even', durationMs } = options;
    const reps =
        options.reps ??
        (durationMs
            ? clampValue(Math.floor(durationMs / REP_PERIOD_MS), 1, MAX_REP_COUNT)
            : DEFAULT_REP_COUNT);
    const random = createRandom(seed);
    const fault = options.sensorFault ?? drawSensorFault(random);
    const profile = { ...getLoadProfile(pattern), ...options.profile };
    const timeline = generateTimeline(random, { reps, exercise, durationMs });
    const getPosture = createMotion(random, timeline, profile);
    const stanceOffset = random.drawUniform(-0.08, 0.08);
    const readLeftFoot = createFootSensor(random, profile.shares, stanceOffset);
    const readRightFoot = createFootSensor(random, profile.shares, -stanceOffset);

    const frames = generateFrameTimes(random, timeline.durationMs, fault).map((t) => {
        const posture = getPosture(t);
        const loads = getFootLoads(pattern, posture, getRightFootContact(pattern, timeline, t));
        const left = readLeftFoot(t, posture, loads.left);
        const right = readRightFoot(t, posture, loads.right);
        if (fault === 'deadZone') {
            left[profile.shares.inner < profile.shares.outer ? 'inner' : 'outer'] = 0;
        }
        return { t, left, right, ...getCenterOfPressure(left, right) };
    });
    return { reps, frameRateHz: FRAME_RATE_HZ, frames, repBoundaries: timeline.repBoundaries };
};
