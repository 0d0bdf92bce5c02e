import { expect } from 'vitest';

import { generateStream, type StreamOptions } from '../../../../dev/streams/generate-stream';
import { createPipeline, type Pipeline, type PipelineEvent } from '../../pipeline';
import type { Platform } from '../../platform/platform';

/** Returns a workout as rows of `[timeMs, ...cells]`. */
export const generateRows = (options: Partial<StreamOptions> = {}) => {
    const stream = generateStream({
        seed: 7,
        visits: [{ movement: 'squat', loadKg: 60, repCount: 3 }],
        ...options,
    });
    const rows = Array.from(stream.generateLines(), ({ text }) => text.split(',').map(Number));
    const findRowIndex = (timeMs: number) => rows.findIndex((row) => row[0] >= timeMs);
    return { ...stream, rows, findRowIndex };
};

export const joinRows = (rows: unknown[][], delimiter = ',', lineBreak = '\n') =>
    rows.map((row) => row.join(delimiter) + lineBreak).join('');

/** Runs a whole input, which is text or a function that feeds the pipeline. */
export const runPipeline = (platform: Platform, input: string | ((pipeline: Pipeline) => void)) => {
    const events: PipelineEvent[] = [];
    const pipeline = createPipeline({
        platform,
        getExercise: () => 'squat',
        onEvent: (event) => events.push(event),
    });
    if (typeof input === 'string') pipeline.pushBytes(Buffer.from(input));
    else input(pipeline);
    pipeline.end();
    return {
        ...pipeline.getCounts(),
        frames: events.filter((event) => event.type === 'frame'),
        faultLists: events.flatMap((event) =>
            event.type === 'faultsChanged' ? [event.faults] : [],
        ),
        problems: events.flatMap((event) =>
            event.type === 'inputProblemChanged' ? [event.problem] : [],
        ),
        sets: events.flatMap((event) =>
            event.type === 'setEnded' ? { startMs: event.startMs, ...event.measurement } : [],
        ),
    };
};

type PipelineResult = ReturnType<typeof runPipeline>;

const listReps = ({ sets }: PipelineResult) =>
    sets.flatMap(({ startMs, repBoundaries, systemMassKg, hasSensorFault }) =>
        repBoundaries.map(({ repIndex, startT, bottomT, endT, displacementM }) => ({
            repIndex,
            hasSensorFault,
            systemMassKg: Number(systemMassKg),
            displacementM: Number(displacementM),
            timesMs: [startT, bottomT, endT].map((t) => startMs + t),
        })),
    );

export const matchWithin = (expected: number, tolerance: number) =>
    expect.closeTo(expected, -Math.log10(2 * tolerance));

/** For an input that lost information, and so cannot give an identical result. */
export const expectSimilarSets = (actual: PipelineResult, expected: PipelineResult) => {
    expect(expected.sets).not.toEqual([]);
    expect(listReps(actual)).toEqual(
        listReps(expected).map((rep) => ({
            ...rep,
            systemMassKg: matchWithin(rep.systemMassKg, 0.3),
            displacementM: matchWithin(rep.displacementM, 0.01),
            timesMs: rep.timesMs.map((timeMs) => matchWithin(timeMs, 50)),
        })),
    );
};
