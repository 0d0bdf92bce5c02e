import {
    analysisSchema,
    analyzeSet,
    findMeasurementError,
    findRepChange,
    getShareSeries,
    setUploadSchema,
    toFrameChannels,
} from '@solemap/core';
import { describe, expect, it } from 'vitest';

import { generateSet, type GenerateSetOptions } from './generate-set';

const analyzeGeneratedSet = (options: GenerateSetOptions) => {
    const { frames, repBoundaries } = generateSet(options);
    return analyzeSet(toFrameChannels(frames), repBoundaries);
};

describe.each(['squat', 'deadlift'] as const)('a generated %s', (exercise) => {
    it.each([
        ['even', []],
        ['forefoot', ['forefootDominant']],
        ['heel', ['heelDominant']],
        ['inner', ['innerCollapse']],
        ['outer', ['outerRoll']],
        ['asymmetry', ['asymmetry']],
    ] as const)('with the pattern %s raises %o', (pattern, expectedFlags) => {
        for (let seed = 0; seed < 10; seed++) {
            expect(analyzeGeneratedSet({ seed, exercise, pattern }).flags).toEqual(expectedFlags);
        }
    });

    it('with drift has a rising left share', () => {
        expect(
            findRepChange(analyzeGeneratedSet({ seed: 1, exercise, pattern: 'drift' })),
        ).toMatchObject({ metric: 'leftShare', direction: 'increase' });
    });
});

it.each<Omit<GenerateSetOptions, 'seed'>>([
    { reps: 1 },
    { reps: 200 },
    { pattern: 'oneFootOff' },
    { pattern: 'emptyPlatform' },
    { durationMs: 1001 },
])('gives a valid upload and a finite analysis for %o', (options) => {
    const measurement = setUploadSchema
        .omit({ uploadId: true, pairingId: true })
        .parse(generateSet({ seed: 1, ...options }));
    const { frames, repBoundaries } = measurement;
    expect(findMeasurementError(measurement)).toBeFalsy();
    expect(
        analysisSchema.safeParse(analyzeSet(toFrameChannels(frames), repBoundaries)).error,
    ).toBeUndefined();
});

it('gives equal sets for equal seeds only', () => {
    expect(generateSet({ seed: 1, reps: 1 })).toEqual(generateSet({ seed: 1, reps: 1 }));
    expect(generateSet({ seed: 2, reps: 1 })).not.toEqual(generateSet({ seed: 1, reps: 1 }));
});

it('gives a deadlift no descent', () => {
    const { metrics } = analyzeGeneratedSet({ seed: 1, reps: 2, exercise: 'deadlift' });
    expect(metrics.perRep.map((rep) => rep.descentMs)).toEqual([0, 0]);
});

it('lifts one foot for about 1.2 s', () => {
    const channels = toFrameChannels(
        generateSet({ seed: 1, pattern: 'liftedFoot', sensorFault: 'none' }).frames,
    );
    expect(getShareSeries(channels, 'right').toe.filter(Number.isNaN).length).toBeCloseTo(60, -1);
    expect(getShareSeries(channels, 'left').toe.some(Number.isNaN)).toBe(false);
});

it('simulates dropped frames and a dead zone', () => {
    const { length } = generateSet({
        seed: 1,
        durationMs: 60_000,
        sensorFault: 'droppedFrames',
    }).frames;
    expect(length).toBeGreaterThan(3000 * 0.92);
    expect(length).toBeLessThan(3000 * 0.97);
    expect(
        analyzeGeneratedSet({ seed: 1, sensorFault: 'deadZone' }).metrics.leftMeanShares?.inner,
    ).toBe(0);
});
