import fc from 'fast-check';

import { analyzeSet } from '../analysis/analyze-set';
import {
    type Frame,
    MAX_FRAME_TIME_MS,
    type RepSpan,
    type SetMeasurement,
    type Zones,
} from '../contract';
import { CHANNEL_SCALE, toFrameChannels } from '../frames/channels';

export const createZones = (toe: number, heel: number, inner = 0, outer = 0): Zones => ({
    toe,
    heel,
    inner,
    outer,
});

export const EVEN_ZONES = createZones(0.25, 0.25, 0.25, 0.25);
export const EMPTY_ZONES = createZones(0, 0);

/** Creates a frame every 20 ms, with evenly loaded feet unless overridden. */
export const createFrames = (overrides: Partial<Frame>[]): Frame[] =>
    overrides.map((override, index) => ({
        t: index * 20,
        left: EVEN_ZONES,
        right: EVEN_ZONES,
        cogX: 0,
        cogY: 0,
        ...override,
    }));

export const createReps = (...spans: [number, number, number][]): RepSpan[] =>
    spans.map(([startT, bottomT, endT], index) => ({ repIndex: index + 1, startT, bottomT, endT }));

export const analyzeFrames = ({
    frames,
    repBoundaries,
    ...options
}: Omit<SetMeasurement, 'reps' | 'frameRateHz'>) =>
    analyzeSet(toFrameChannels(frames), repBoundaries, options);

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const createValueArbitrary = (min: number) =>
    fc
        .integer({ min: min * CHANNEL_SCALE, max: CHANNEL_SCALE })
        .map((value) => value / CHANNEL_SCALE);

const zoneValueArbitrary = createValueArbitrary(0);
const zonesArbitrary = fc.oneof(
    { weight: 1, arbitrary: fc.constant(EMPTY_ZONES) },
    {
        weight: 4,
        arbitrary: fc
            .tuple(zoneValueArbitrary, zoneValueArbitrary, zoneValueArbitrary, zoneValueArbitrary)
            .map((values) => createZones(...values)),
    },
);

export const framesArbitrary: fc.Arbitrary<Frame[]> = fc
    .uniqueArray(
        fc.record({
            t: fc.integer({ min: 0, max: MAX_FRAME_TIME_MS }),
            left: zonesArbitrary,
            right: zonesArbitrary,
            cogX: createValueArbitrary(-1),
            cogY: createValueArbitrary(-1),
        }),
        { minLength: 2, maxLength: 40, size: 'max', selector: (frame) => frame.t },
    )
    .map((frames) => [...frames].sort((first, second) => first.t - second.t));

/** Frames with up to 6 touching reps, some of which hold no frame or have a phase of no length. */
export const measurementArbitrary = fc
    .tuple(framesArbitrary, fc.array(fc.constantFrom(0, 0.4, 1), { minLength: 1, maxLength: 6 }))
    .map(([frames, bottomFractions]) => {
        const durationMs = frames[frames.length - 1].t - frames[0].t;
        const fractions = bottomFractions.slice(0, durationMs);
        const repMs = Math.floor(durationMs / fractions.length);
        const spans = fractions.map((fraction, index): [number, number, number] => {
            const startT = frames[0].t + index * repMs;
            return [startT, startT + Math.round(fraction * repMs), startT + repMs];
        });
        return { frames, repBoundaries: createReps(...spans) };
    });
