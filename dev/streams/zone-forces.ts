import { clampValue, type Foot, mapZones, sumValues, type Zones } from '@solemap/core';

import { getRightFootContact } from '../sets/generate-set';
import { createMotion } from '../sets/motion';
import { getLoadProfile, type SetPattern } from '../sets/patterns';
import type { Random } from '../sets/random';
import { createFootSensor } from '../sets/sensors';
import type { Timeline } from '../sets/timeline';
import type { Body } from './body';

const TREMOR_WAVE_COUNT = 12;

/** Heartbeat, breath and balance: 0.4 to 0.7% of the weight, from 0.8 to 8 Hz. */
const createTremor = (random: Random): ((timeS: number) => number) => {
    const amplitude = random.drawUniform(0.004, 0.007) * Math.sqrt(2 / TREMOR_WAVE_COUNT);
    const waves = Array.from({ length: TREMOR_WAVE_COUNT }, () => ({
        radiansPerS: 2 * Math.PI * random.drawUniform(0.8, 8),
        phase: random.drawUniform(0, 2 * Math.PI),
    }));
    return (timeS) =>
        amplitude *
        waves.reduce((sum, wave) => sum + Math.sin(wave.radiansPerS * timeS + wave.phase), 0);
};

const distributeForce = (forceN: number, shares: Zones): Zones => {
    const shareSum = sumValues(Object.values(shares));
    return mapZones((zone) => (forceN * shares[zone]) / shareSum);
};

/** Returns each zone's force in newtons over time. Calls must come in order of `timeMs`. */
export const createZoneForces = (
    random: Random,
    body: Body,
    timeline: Timeline,
    pattern: SetPattern,
): ((timeMs: number) => Record<Foot, Zones>) => {
    const profile = getLoadProfile(pattern);
    const getPosture = createMotion(random, timeline, profile);
    const getTremor = createTremor(random);
    const readLeftFoot = createFootSensor(random, profile.shares, 0);
    const readRightFoot = createFootSensor(random, profile.shares, 0);

    return (timeMs) => {
        const posture = getPosture(timeMs);
        const { forceN, leftShareOffset } = body.getState(timeMs / 1000);
        const totalN = pattern === 'emptyPlatform' ? 0 : forceN * (1 + getTremor(timeMs / 1000));
        const rightN =
            totalN *
            clampValue(1 - posture.leftShare - leftShareOffset, 0, 1) *
            getRightFootContact(pattern, timeline, timeMs);
        return {
            left: distributeForce(totalN - rightN, readLeftFoot(timeMs, posture, 1)),
            right: distributeForce(rightN, readRightFoot(timeMs, posture, 1)),
        };
    };
};
