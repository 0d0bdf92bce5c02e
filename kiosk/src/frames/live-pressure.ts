import { FEET, FRAME_RATE_HZ } from '@solemap/core';

import type { ForceFrame } from '../forces/force-stage';
import { MIN_OCCUPIED_N } from '../forces/tare';
import type { Platform } from '../platform/platform';
import { MIN_CONTACT_N, sumLoad } from './loads';
import { createPressureModel, type Pressure } from './pressure-model';

/** About one rep. */
const STANCE_WINDOW_FRAME_COUNT = 3 * FRAME_RATE_HZ;

/**
 * Returns a function that gives each frame's pressure as it arrives. A set's mean stance and peak
 * force are not known yet, so it uses a moving mean, and the peak since the lifter stepped on.
 */
export const createLivePressure = (platform: Platform): ((frame: ForceFrame) => Pressure) => {
    const { sensors } = platform;
    const { sensorStance, getPressure } = createPressureModel(platform);
    const emptyPressure = getPressure(new Float64Array(sensors.length), sensorStance, 1);
    const stance = { ...sensorStance };
    const frameCounts = { left: 0, right: 0 };
    let peakN = MIN_OCCUPIED_N;

    return ({ getLatestForces, isOccupied }) => {
        if (!isOccupied) {
            frameCounts.left = frameCounts.right = 0;
            peakN = MIN_OCCUPIED_N;
            return emptyPressure;
        }
        const forcesN = getLatestForces();
        for (const foot of FEET) {
            const { forceN, xMm } = sumLoad(sensors, forcesN, foot);
            if (forceN < MIN_CONTACT_N) continue;
            peakN = Math.max(peakN, forceN);
            frameCounts[foot] = Math.min(frameCounts[foot] + 1, STANCE_WINDOW_FRAME_COUNT);
            stance[foot] += (xMm - stance[foot]) / frameCounts[foot];
        }
        return getPressure(forcesN, stance, peakN);
    };
};
