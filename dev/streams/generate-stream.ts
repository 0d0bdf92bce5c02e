import type { Platform } from '@solemap/kiosk/platform/platform';

import type { SetPattern } from '../sets/patterns';
import { createRandom, type Random } from '../sets/random';
import { type Body, createBody } from './body';
import { type Movement, MOVEMENTS } from './movements';
import { createPlatform, getSensorForce, type PlatformKind } from './platforms';
import { labelRep, type TrueRep } from './true-reps';
import { createZoneForces } from './zone-forces';

const DEFAULT_BODY_MASS_KG = 78;
const DEFAULT_SAMPLE_RATE_HZ = 80;
const EMPTY_PLATFORM_MS = 1500;
/** The body is evaluated at this interval, and faster streams interpolate. */
const MODEL_INTERVAL_MS = 5;
const SENSOR_NOISE_N = 0.6;

/** One stay on the platform, from stepping on to stepping off. */
export interface VisitOptions {
    /** Each `Exercise` is also a movement. */
    movement: Movement;
    loadKg?: number;
    repCount?: number;
    /** With `emptyPlatform`, nobody steps on. */
    pattern?: SetPattern;
    /** How long the platform stays empty afterward. */
    restMs?: number;
}

export interface StreamOptions {
    seed: number;
    visits: VisitOptions[];
    bodyMassKg?: number;
    platformKind?: PlatformKind;
    sampleRateHz?: number;
    /** Each sensor's gain differs from the platform file's by up to this fraction. */
    maxGainError?: number;
}

export interface TrueSet {
    reps: TrueRep[];
    systemMassKg: number;
    bodyMassKg: number;
    /** When the bar is racked or, without a rack, the lifter has stepped off. */
    finishMs: number;
}

export interface StreamLine {
    timeMs: number;
    /** Ends with a line feed. */
    text: string;
}

export interface GeneratedStream {
    platform: Platform;
    durationMs: number;
    sets: TrueSet[];
    /** Lazy, and equal on each call. */
    generateLines: () => Generator<StreamLine>;
}

interface Visit extends TrueSet {
    body: Body;
    pattern: SetPattern;
    startMs: number;
    endMs: number;
}

const scriptVisit = (
    random: Random,
    options: VisitOptions,
    bodyMassKg: number,
    startMs: number,
): Visit => {
    const script = MOVEMENTS[options.movement];
    const { loadKg = script.loadKg, repCount = script.repCount, pattern = 'even' } = options;
    const body = createBody(random);
    body.addKeyframe(EMPTY_PLATFORM_MS / 1000);
    const { reps, finishS } = script.runScript({ body, random, bodyMassKg, loadKg, repCount });
    const durationS = body.addKeyframe((options.restMs ?? EMPTY_PLATFORM_MS) / 1000);
    return {
        body,
        pattern,
        startMs,
        endMs: startMs + Math.floor(durationS * 1000),
        reps: reps.map((rep) => labelRep(body, rep, startMs)),
        systemMassKg: bodyMassKg + loadKg,
        bodyMassKg,
        finishMs: startMs + Math.round(finishS * 1000),
    };
};

/** Returns each sensor's force over the stream's time. Calls must come in order of `timeMs`. */
const createSensorForces = (
    random: Random,
    { body, pattern, reps, startMs, endMs }: Visit,
    { sensors }: Platform,
): ((timeMs: number) => number[]) => {
    const repBoundaries = reps.map((rep, index) => ({
        repIndex: index + 1,
        startT: rep.startMs - startMs,
        bottomT: Math.max(rep.startMs, rep.bottomRangeMs[0]) - startMs,
        endT: rep.endMs - startMs,
    }));
    const timeline = { repBoundaries, durationMs: endMs - startMs };
    const getZoneForces = createZoneForces(random, body, timeline, pattern);
    return (timeMs) => {
        const zoneForces = getZoneForces(timeMs - startMs);
        return sensors.map((sensor) => getSensorForce(sensor, zoneForces[sensor.foot]));
    };
};

function* generateLines(
    { seed, sampleRateHz = DEFAULT_SAMPLE_RATE_HZ, maxGainError = 0 }: StreamOptions,
    visits: Visit[],
    platform: Platform,
): Generator<StreamLine> {
    const random = createRandom(seed + 1);
    const { sensors } = platform;
    const gains = sensors.map(() => 1 + random.drawUniform(-maxGainError, maxGainError));
    const intervalMs = 1000 / sampleRateHz;
    const stride = Math.ceil(MODEL_INTERVAL_MS / intervalMs);
    let sampleIndex = 0;

    for (const visit of visits) {
        const getForces = createSensorForces(random, visit, platform);
        let from = getForces(sampleIndex * intervalMs);
        while (sampleIndex * intervalMs < visit.endMs) {
            const to = getForces((sampleIndex + stride) * intervalMs);
            for (let step = 0; step < stride; step++) {
                const timeMs = Math.round(sampleIndex++ * intervalMs * 100) / 100;
                const values = sensors.map(({ newtonsPerUnit, zeroValue }, index) => {
                    const forceN = from[index] + ((to[index] - from[index]) * step) / stride;
                    const noiseN = random.drawUniform(-SENSOR_NOISE_N, SENSOR_NOISE_N);
                    return Math.round(
                        zeroValue + (forceN * gains[index] + noiseN) / newtonsPerUnit,
                    );
                });
                yield { timeMs, text: `${timeMs},${values.join(',')}\n` };
            }
            from = to;
        }
    }
}

/** Generates what a platform's board prints during a workout. Equal options give an equal stream. */
export const generateStream = (options: StreamOptions): GeneratedStream => {
    const { seed, bodyMassKg = DEFAULT_BODY_MASS_KG } = options;
    const random = createRandom(seed);
    const platform = createPlatform(options.platformKind);
    let durationMs = 0;
    const visits = options.visits.map((visitOptions) => {
        const visit = scriptVisit(random, visitOptions, bodyMassKg, durationMs);
        durationMs = visit.endMs;
        return visit;
    });
    return {
        platform,
        durationMs,
        sets: visits.filter(({ reps, pattern }) => reps.length > 0 && pattern !== 'emptyPlatform'),
        generateLines: () => generateLines(options, visits, platform),
    };
};
