import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { Exercise } from '@solemap/core';
import { createSampleReader } from '@solemap/kiosk/input/sample-reader';
import type { Platform } from '@solemap/kiosk/platform/platform';
import { loadPlatform } from '@solemap/kiosk/platform/platform-file';

import type { SetPattern } from '../sets/patterns';
import { generateStream, type StreamOptions } from '../streams/generate-stream';

const GENERATED_RATE_HZ = 80;
/** The part of the `standing` movement between stepping on and stepping off. */
const STANDING_SPAN_S = [5, 12];

export interface SensorStream {
    platform: Platform;
    /** Each ends with its line break. */
    lines: string[];
    sampleRateHz: number;
}

interface LiftOptions {
    seed: number;
    exercise?: Exercise;
    reps?: number;
    loadKg?: number;
    pattern?: SetPattern;
    bodyMassKg?: number;
}

const createStream = (options: StreamOptions): SensorStream => {
    const sampleRateHz = GENERATED_RATE_HZ;
    const { platform, generateLines } = generateStream({ ...options, sampleRateHz });
    return { platform, sampleRateHz, lines: Array.from(generateLines(), ({ text }) => text) };
};

/** One set, from stepping on to stepping off. */
export const createLiftStream = ({
    seed,
    bodyMassKg,
    exercise = 'squat',
    reps = 5,
    ...visit
}: LiftOptions): SensorStream =>
    createStream({ seed, bodyMassKg, visits: [{ movement: exercise, repCount: reps, ...visit }] });

export const createStandingStream = (): SensorStream => {
    const stream = createStream({ seed: 1, visits: [{ movement: 'standing' }] });
    const [start, end] = STANDING_SPAN_S.map((timeS) => timeS * stream.sampleRateHz);
    return { ...stream, lines: stream.lines.slice(start, end) };
};

/** Lists the `*.csv` files in `STREAMS_DIR`; none if that variable is not set. */
export const listStreamNames = (): string[] =>
    (process.env.STREAMS_DIR ? readdirSync(process.env.STREAMS_DIR) : [])
        .filter((fileName) => fileName.endsWith('.csv'))
        .map((fileName) => basename(fileName, '.csv'))
        .sort();

/** `name` must come from `listStreamNames`. */
export const readStream = async (name: string): Promise<SensorStream> => {
    const directory = process.env.STREAMS_DIR ?? '';
    const platform = await loadPlatform(join(directory, 'platform.json'));
    const content = await readFile(join(directory, `${name}.csv`));
    let durationMs = 0;
    const reader = createSampleReader({
        platform,
        onSample: (timeMs) => (durationMs = timeMs),
        onDiscontinuity: () => {},
        onProblemChange: () => {},
    });
    reader.pushBytes(content);
    const lines = content.toString().split(/(?<=\n)/);
    return { platform, lines, sampleRateHz: (1000 * lines.length) / Math.max(durationMs, 1) };
};
