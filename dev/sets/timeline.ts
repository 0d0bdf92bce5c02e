import { type Exercise, FRAME_RATE_HZ, MAX_FRAME_COUNT, type RepSpan } from '@solemap/core';

import type { Random } from './random';

export const FRAME_INTERVAL_MS = 1000 / FRAME_RATE_HZ;
const MAX_DURATION_MS = (MAX_FRAME_COUNT - 1) * FRAME_INTERVAL_MS;
/** How much longer the last ascent takes than the first. */
const FATIGUE_RATIO = 0.1;

export interface Timeline {
    repBoundaries: RepSpan[];
    durationMs: number;
}

interface TimelineOptions {
    reps: number;
    exercise: Exercise;
    durationMs?: number;
}

/** Every deadlift rep is a pull from the floor: the bar is lowered between the reps. */
export const generateTimeline = (random: Random, options: TimelineOptions): Timeline => {
    const tempo = random.drawUniform(0.9, 1.15);
    let elapsedMs = 0;
    const advanceTime = (meanMs: number): number =>
        (elapsedMs += meanMs * tempo * (1 + random.drawGaussian(0.05)));

    const spans = Array.from({ length: options.reps }, (_, index) => ({
        startT: advanceTime(random.drawUniform(700, 1200)),
        bottomT: advanceTime(options.exercise === 'squat' ? 1050 : 0),
        endT: advanceTime(
            (options.exercise === 'squat' ? 950 : 1400) *
                (1 + (FATIGUE_RATIO * index) / options.reps),
        ),
    }));
    advanceTime(800);

    const durationMs = Math.round(Math.min(options.durationMs ?? elapsedMs, MAX_DURATION_MS));
    const scaleTime = (timeMs: number): number => Math.round((timeMs * durationMs) / elapsedMs);
    return {
        durationMs,
        repBoundaries: spans.map(({ startT, bottomT, endT }, index) => ({
            repIndex: index + 1,
            startT: scaleTime(startT),
            bottomT: scaleTime(bottomT),
            endT: scaleTime(endT),
        })),
    };
};
