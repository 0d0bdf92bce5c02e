import { type Foot, FRAME_RATE_HZ, MAX_FRAME_COUNT, type SetMeasurement } from '@solemap/core';

import { type DetectedSet, MAX_START_DELAY_MS } from '../detection/set-tracker';
import type { ForceFrame } from '../forces/force-stage';
import { FRAME_INTERVAL_MS } from '../forces/resampler';
import { hasZoneSensors, type Platform } from '../platform/platform';
import { MIN_CONTACT_N, sumLoad } from './loads';
import { createPressureModel } from './pressure-model';

/** The longest set, and the time by which the detector's events can follow its frames. */
const BUFFER_FRAME_COUNT = MAX_FRAME_COUNT + MAX_START_DELAY_MS / FRAME_INTERVAL_MS;

interface SetRecorder {
    pushFrame: (frame: ForceFrame) => void;
    buildMeasurement: (set: DetectedSet) => SetMeasurement;
}

const listFrameTimes = ({ startMs, endMs }: { startMs: number; endMs: number }): number[] =>
    Array.from(
        { length: Math.round((endMs - startMs) / FRAME_INTERVAL_MS) + 1 },
        (_, index) => startMs + index * FRAME_INTERVAL_MS,
    );

/** Keeps the latest forces in a ring buffer of constant size, and cuts sets from it. */
export const createSetRecorder = (platform: Platform): SetRecorder => {
    const { sensors } = platform;
    const { sensorStance, getPressure } = createPressureModel(platform);
    const forceBuffer = new Float32Array(BUFFER_FRAME_COUNT * sensors.length);
    const frameForcesN = new Float64Array(sensors.length);
    let lastFaultMs = -Infinity;

    const getBufferOffset = (timeMs: number): number =>
        (Math.round(timeMs / FRAME_INTERVAL_MS) % BUFFER_FRAME_COUNT) * sensors.length;

    /** The returned array is reused. */
    const readForces = (timeMs: number): Float64Array => {
        const offset = getBufferOffset(timeMs);
        for (let index = 0; index < sensors.length; index++) {
            frameForcesN[index] = forceBuffer[offset + index];
        }
        return frameForcesN;
    };

    /** A plate cannot locate a foot's edges, so the mean center of pressure counts as its center. */
    const getFootCenter = (times: number[], foot: Foot): number => {
        const loads = times
            .map((timeMs) => sumLoad(sensors, readForces(timeMs), foot))
            .filter(({ forceN }) => forceN >= MIN_CONTACT_N);
        return loads.length === 0
            ? sensorStance[foot]
            : loads.reduce((sum, { xMm }) => sum + xMm, 0) / loads.length;
    };

    const getPeakFootForce = (times: number[]): number =>
        times.reduce((peakN, timeMs) => {
            const forcesN = readForces(timeMs);
            const leftN = sumLoad(sensors, forcesN, 'left').forceN;
            return Math.max(peakN, leftN, sumLoad(sensors, forcesN, 'right').forceN);
        }, MIN_CONTACT_N);

    return {
        pushFrame: ({ timeMs, forcesN, hasFault }) => {
            forceBuffer.set(forcesN, getBufferOffset(timeMs));
            if (hasFault) lastFaultMs = timeMs;
        },
        buildMeasurement: (set) => {
            const times = listFrameTimes(set);
            const repTimes = set.reps.flatMap(listFrameTimes);
            const stance = {
                left: getFootCenter(repTimes, 'left'),
                right: getFootCenter(repTimes, 'right'),
            };
            const peakN = getPeakFootForce(times);
            const getSetTime = (timeMs: number): number => Math.round(timeMs - set.startMs);
            return {
                reps: set.reps.length,
                frameRateHz: FRAME_RATE_HZ,
                zoneSource: hasZoneSensors(platform) ? 'measured' : 'estimated',
                systemMassKg: set.systemMassKg,
                bodyMassKg: set.bodyMassKg,
                // A fault after the last detected rep may have hidden further reps.
                hasSensorFault: lastFaultMs >= set.startMs,
                repBoundaries: set.reps.map((rep, index) => ({
                    repIndex: index + 1,
                    startT: getSetTime(rep.startMs),
                    bottomT: getSetTime(rep.bottomMs),
                    endT: getSetTime(rep.endMs),
                    displacementM: rep.displacementM,
                })),
                frames: times.map((timeMs) => {
                    const { left, right, cogX, cogY } = getPressure(
                        readForces(timeMs),
                        stance,
                        peakN,
                    );
                    return { t: getSetTime(timeMs), left, right, cogX, cogY };
                }),
            };
        },
    };
};
