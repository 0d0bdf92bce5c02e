import { hasZoneSensors, type Platform } from '../platform/platform';
import { createFaultMonitor, type SensorFault } from './fault-monitor';
import { createGlitchFilter } from './glitch-filter';
import { convertToNewtons, isErrorValue } from './raw-values';
import { createResampler } from './resampler';
import { createResponseMonitor } from './response-monitor';
import { estimateByRatio, findNeighbors } from './sensor-estimates';
import { createTare, MIN_OCCUPIED_N } from './tare';

const MAX_FLIGHT_MS = 900;
/** The newest sample may be a glitch if a sensor is this share of the total away from its mean. */
const MAX_LATEST_CHANGE_SHARE = 0.5;

export interface ForceFrame {
    timeMs: number;
    /** Tared, in the order of `platform.sensors`. The array is reused. */
    forcesN: Float64Array;
    /** The same from the newest sample, which is about 25 ms fresher but less filtered. For display. */
    getLatestForces: () => Float64Array;
    isOccupied: boolean;
    hasFault: boolean;
}

interface ForceStageOptions {
    platform: Platform;
    onFrame: (frame: ForceFrame) => void;
    onFaultsChange: (faults: SensorFault[]) => void;
}

interface ForceStage {
    pushSample: (timeMs: number, values: number[]) => void;
    /** Emits what is buffered. The next sample need not continue the last. */
    flush: () => void;
}

/** Turns raw samples into checked and tared newtons at 50 Hz. */
export const createForceStage = ({
    platform,
    onFrame,
    onFaultsChange,
}: ForceStageOptions): ForceStage => {
    const sensorCount = platform.sensors.length;
    const hasPlates = !hasZoneSensors(platform);
    const neighborLists = platform.sensors.map((sensor) => findNeighbors(platform, sensor));
    const responseMonitor = createResponseMonitor(neighborLists);
    const faultMonitor = createFaultMonitor(
        platform,
        responseMonitor.isUnresponsive,
        onFaultsChange,
    );
    const tare = createTare(sensorCount);
    const taredN = new Float64Array(sensorCount);
    const forcesN = new Float64Array(sensorCount);
    const latestForcesN = new Float64Array(sensorCount);
    let latestValues: readonly number[] = [];
    let loadedAtMs = -Infinity;

    const getLatestForces = (): Float64Array => {
        const totalN = forcesN.reduce((sumN, forceN) => sumN + forceN);
        for (let index = 0; index < sensorCount; index++) {
            const value = latestValues[index];
            const forceN = convertToNewtons(value, platform.sensors[index]) - tare.offsetsN[index];
            const isPlausible =
                !faultMonitor.hasFault() &&
                !isErrorValue(value) &&
                Math.abs(forceN - forcesN[index]) <= totalN * MAX_LATEST_CHANGE_SHARE;
            latestForcesN[index] = isPlausible ? forceN : forcesN[index];
        }
        return latestForcesN;
    };

    const resampler = createResampler(sensorCount, (timeMs, untaredN) => {
        for (let index = 0; index < sensorCount; index++) {
            taredN[index] = untaredN[index] - tare.offsetsN[index];
        }
        if (hasPlates) responseMonitor.pushFrame(taredN);

        let totalN = 0;
        let hasFault = false;
        for (let index = 0; index < sensorCount; index++) {
            // An estimate replaces an unusable sensor, which keeps the reps detectable.
            const isUsable =
                Number.isFinite(taredN[index]) && !responseMonitor.isUnresponsive(index);
            forcesN[index] = isUsable
                ? taredN[index]
                : estimateByRatio(taredN, neighborLists[index]) || 0;
            totalN += forcesN[index];
            hasFault ||= !isUsable && faultMonitor.hasFault();
        }
        tare.pushFrame(untaredN, totalN);
        if (totalN >= MIN_OCCUPIED_N) loadedAtMs = timeMs;
        const isOccupied = timeMs - loadedAtMs <= MAX_FLIGHT_MS;
        onFrame({ timeMs, forcesN, getLatestForces, isOccupied, hasFault });
    });

    const glitchFilter = createGlitchFilter(platform.sensors, (timeMs, values) =>
        resampler.pushSample(timeMs, faultMonitor.convertSample(timeMs, values)),
    );

    return {
        pushSample: (timeMs, values) => {
            latestValues = values;
            glitchFilter.pushSample(timeMs, values);
        },
        flush: () => {
            glitchFilter.flush();
            resampler.reset();
        },
    };
};
