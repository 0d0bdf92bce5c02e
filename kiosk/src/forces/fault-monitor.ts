import { clampValue, type Foot } from '@solemap/core';

import { MAX_GAP_MS } from '../input/sample-clock';
import type { Platform, PlatformSensor } from '../platform/platform';
import { getSensorPosition, type SensorPosition } from '../platform/sensor-position';
import { convertToNewtons, isBusErrorValue, isConverterLimit } from './raw-values';
import { MIN_OCCUPIED_N } from './tare';

const MIN_SATURATED_MS = 100;
/** A value is stuck once it has been constant for this long, and through this much activity. */
const MIN_STUCK_MS = 400;
const MIN_ACTIVE_SAMPLE_COUNT = 24;
/** Coarse values repeat by themselves, so the required movement grows with the resolution. */
const MOVEMENT_RANGE_N = { min: 30, max: 300 };
const MOVEMENT_PER_RESOLUTION = 100;
/** Allows for the drift of a zero, since the monitor reads untared forces. */
const MAX_UNLOADED_N = 50;
/** Beyond this `zeroValue`, 0 and -1 are not what an unloaded sensor reads. */
const MAX_ZERO_BASED_VALUE = 100;
/** Keeps an intermittent fault, such as clipping in each rep, on the screen. */
const RECOVERY_MS = 3000;
/** Longer than a step onto the platform, during which noiseless values change too. */
const IDLE_NOISE_TIME_CONSTANT_MS = 1000;
const MIN_IDLE_NOISE_SHARE = 0.75;

export interface SensorFault {
    column: number;
    foot: Foot;
    position: SensorPosition;
    kind: 'stuck' | 'saturated';
}

/** A sensor, and what has happened since its value last changed. */
interface Channel {
    sensor: PlatformSensor;
    index: number;
    value: number;
    forceN: number;
    changedAtMs: number;
    activeSampleCount: number;
    minTotalN: number;
    maxTotalN: number;
    isStuck: boolean;
    faultKind: SensorFault['kind'] | null;
    faultSeenAtMs: number;
}

interface FaultMonitor {
    /** Returns untared newtons, with NaN for an unusable value. The array is reused. */
    convertSample: (timeMs: number, values: readonly number[]) => Float64Array;
    hasFault: () => boolean;
}

export const describeFault = ({ foot, position, column, kind }: SensorFault): string =>
    `The ${foot} ${position.replace(/[A-Z]/, ' $&').toLowerCase()} sensor (column ${column}) is ${kind}`;

const isUnusableValue = (value: number, { zeroValue }: PlatformSensor): boolean =>
    isConverterLimit(value) ||
    (isBusErrorValue(value) && Math.abs(zeroValue) > MAX_ZERO_BASED_VALUE);

const createChannel = (sensor: PlatformSensor, index: number): Channel => ({
    sensor,
    index,
    value: Infinity,
    forceN: NaN,
    changedAtMs: 0,
    activeSampleCount: 0,
    minTotalN: Infinity,
    maxTotalN: -Infinity,
    isStuck: false,
    faultKind: null,
    faultSeenAtMs: -Infinity,
});

export const createFaultMonitor = (
    platform: Platform,
    isUnresponsive: (sensorIndex: number) => boolean,
    onChange: (faults: SensorFault[]) => void,
): FaultMonitor => {
    const channels = platform.sensors.map(createChannel);
    const forcesN = new Float64Array(channels.length);
    let faults: SensorFault[] = [];
    let resolutionN = Infinity;
    /** The share of an empty platform's samples in which the values change. */
    let idleNoiseShare = 0;
    let lastTimeMs = 0;

    const setValue = (channel: Channel, timeMs: number, value: number): void => {
        const { sensor } = channel;
        const stepN = Math.abs((value - channel.value) * sensor.newtonsPerUnit);
        if (stepN < resolutionN) resolutionN = stepN;
        channel.value = value;
        channel.forceN = isUnusableValue(value, sensor) ? NaN : convertToNewtons(value, sensor);
        channel.changedAtMs = timeMs;
        channel.activeSampleCount = 0;
        channel.minTotalN = Infinity;
        channel.maxTotalN = -Infinity;
        channel.isStuck = false;
    };

    /** Hardware that has no noise, or clamps at 0, prints a constant for a healthy, unloaded sensor. */
    const isPlausiblyUnloaded = ({ sensor, value, forceN }: Channel): boolean => {
        if (idleNoiseShare > MIN_IDLE_NOISE_SHARE && value !== 0) return false;
        if (sensor.zone) return Math.abs(forceN) < MAX_UNLOADED_N;
        // A rigid plate spreads a load over all of its sensors.
        return channels.every(
            (other) => other.sensor.foot !== sensor.foot || Math.abs(other.forceN) < MAX_UNLOADED_N,
        );
    };

    const detectFault = (channel: Channel, timeMs: number): SensorFault['kind'] | null => {
        if (isUnresponsive(channel.index)) return 'stuck';
        const constantMs = timeMs - channel.changedAtMs;
        if (constantMs < MIN_SATURATED_MS) return null;
        if (isConverterLimit(channel.value)) return 'saturated';
        const minMovementN = clampValue(
            resolutionN * MOVEMENT_PER_RESOLUTION,
            MOVEMENT_RANGE_N.min,
            MOVEMENT_RANGE_N.max,
        );
        channel.isStuck ||=
            constantMs >= MIN_STUCK_MS &&
            channel.activeSampleCount >= MIN_ACTIVE_SAMPLE_COUNT &&
            channel.maxTotalN - channel.minTotalN >= minMovementN &&
            !isPlausiblyUnloaded(channel);
        return channel.isStuck ? 'stuck' : null;
    };

    /** Returns whether the channel's fault changed. */
    const updateFault = (channel: Channel, timeMs: number): boolean => {
        const kind = detectFault(channel, timeMs);
        if (kind) channel.faultSeenAtMs = timeMs;
        if (kind === channel.faultKind) return false;
        if (!kind && timeMs - channel.faultSeenAtMs < RECOVERY_MS) return false;
        channel.faultKind = kind;
        return true;
    };

    const publishFaults = (): void => {
        faults = channels.flatMap(({ sensor, faultKind: kind }) => {
            const { column, foot } = sensor;
            return kind
                ? { column, foot, position: getSensorPosition(platform, sensor), kind }
                : [];
        });
        onChange(faults);
    };

    return {
        convertSample: (timeMs, values) => {
            let changedCount = 0;
            let totalN = 0;
            for (let index = 0; index < channels.length; index++) {
                const channel = channels[index];
                if (values[index] !== channel.value) {
                    setValue(channel, timeMs, values[index]);
                    changedCount++;
                }
                forcesN[index] = channel.isStuck ? NaN : channel.forceN;
                totalN += forcesN[index] || 0;
            }
            if (totalN < MIN_OCCUPIED_N) {
                const isNoisy = changedCount >= channels.length / 2;
                const weight =
                    Math.min(timeMs - lastTimeMs, MAX_GAP_MS) / IDLE_NOISE_TIME_CONSTANT_MS;
                idleNoiseShare += (Number(isNoisy) - idleNoiseShare) * weight;
            }
            lastTimeMs = timeMs;

            let hasChanged = false;
            for (const channel of channels) {
                if (changedCount > 0) channel.activeSampleCount++;
                if (totalN < channel.minTotalN) channel.minTotalN = totalN;
                if (totalN > channel.maxTotalN) channel.maxTotalN = totalN;
                if (updateFault(channel, timeMs)) hasChanged = true;
            }
            if (hasChanged) publishFaults();
            return forcesN;
        },
        hasFault: () => faults.length > 0,
    };
};
