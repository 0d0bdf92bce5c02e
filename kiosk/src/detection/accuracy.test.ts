import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findMeasurementError } from '@solemap/core';
import { describe, expect, it } from 'vitest';

import { MOVEMENTS } from '../../../dev/streams/movements';
import { generateRows, joinRows, matchWithin } from '../input/testing/run-pipeline';
import { createPipeline } from '../pipeline';
import { loadPlatform } from '../platform/platform-file';

const streamsDirectory = process.env.STREAMS_DIR;

/** Returns the detector's events, each with the time of the frame at which it arrived. */
const recordEvents = (platform, bytes, exercise) => {
    const events = [];
    let atMs = 0;
    const pipeline = createPipeline({
        platform,
        getExercise: () => exercise,
        onEvent: (event) => {
            if (event.type === 'frame') atMs = event.timeMs;
            else events.push({ ...event, atMs });
        },
    });
    pipeline.pushBytes(bytes);
    pipeline.end();
    return (type) => events.filter((event) => event.type === type);
};

const expectAccurateSets = (listEvents, expectedSets, exercise) => {
    const toleranceMs = exercise === 'squat' ? 200 : 150;
    const sets = listEvents('setEnded').map(({ startMs, measurement }) => ({
        error: findMeasurementError(measurement),
        systemMassKg: measurement.systemMassKg,
        reps: measurement.repBoundaries.map((rep) => ({
            startMs: startMs + rep.startT,
            bottomMs: startMs + rep.bottomT,
            endMs: startMs + rep.endT,
            displacementM: rep.displacementM,
        })),
    }));
    expect(sets).toEqual(
        expectedSets.map(({ systemMassKg, reps }) => ({
            error: null,
            systemMassKg: matchWithin(systemMassKg, 0.01 * systemMassKg),
            reps: reps.map(({ bottomRangeMs: [firstMs, lastMs], ...rep }) => ({
                startMs: matchWithin(rep.startMs, toleranceMs),
                bottomMs: matchWithin((firstMs + lastMs) / 2, (lastMs - firstMs) / 2 + 50),
                endMs: matchWithin(rep.endMs, toleranceMs),
                displacementM: matchWithin(rep.displacementM, 0.02),
            })),
        })),
    );
};

const expectPromptCounts = (listEvents, [expectedSet]) => {
    if (!expectedSet) return;
    expect(listEvents('repCounted')).toMatchObject(
        expectedSet.reps.map(({ endMs }, index) => ({
            repCount: index + 1,
            atMs: matchWithin(endMs, 500),
        })),
    );
};

const playMovement = (movement, exercise, options) => {
    const { platform, rows, sets } = generateRows({
        visits: [{ movement }],
        maxGainError: 0.005,
        ...options,
    });
    return { sets, listEvents: recordEvents(platform, Buffer.from(joinRows(rows)), exercise) };
};

describe.each(Object.entries(MOVEMENTS))('generated %s', (movement, { exercise }) => {
    it.each([
        { seed: 41, bodyMassKg: 58, platformKind: 'zones' },
        { seed: 42, bodyMassKg: 95, platformKind: 'plates' },
    ])('is measured accurately and promptly on $platformKind', (options) => {
        const { sets, listEvents } = playMovement(movement, exercise, options);
        expectAccurateSets(listEvents, sets, exercise);
        expectPromptCounts(listEvents, sets);
        sets.forEach(({ finishMs }, index) =>
            expect(listEvents('setEnded')[index].atMs).toBeLessThanOrEqual(finishMs + 1000),
        );
    });

    it('is measured accurately with the other exercise chosen', () => {
        const otherExercise = exercise === 'squat' ? 'deadlift' : 'squat';
        const { sets, listEvents } = playMovement(movement, otherExercise, { seed: 43 });
        expectAccurateSets(listEvents, sets, exercise);
    });
});

it.each([
    ['failedSquat', { seed: 1007, bodyMassKg: 119.3, loadKg: 109.3 }],
    ['failedSquat', { seed: 7013, bodyMassKg: 83.6, loadKg: 115.4 }],
    ['changingPlates', { seed: 1011, bodyMassKg: 111.5 }],
])('invents no rep where drift closes the path of %s', (movement, { loadKg, ...options }) => {
    const visits = [{ movement, loadKg }];
    const { sets, listEvents } = playMovement(movement, 'squat', { ...options, visits });
    expectAccurateSets(listEvents, sets, 'squat');
});

describe.skipIf(!streamsDirectory)('recordings in STREAMS_DIR', () => {
    it('are measured accurately and promptly', async () => {
        const platform = await loadPlatform(join(streamsDirectory, 'platform.json'));
        const readFile = (name) => readFileSync(join(streamsDirectory, name));
        const fileNames = readdirSync(streamsDirectory).filter((name) => name.endsWith('.csv'));
        expect(fileNames).not.toEqual([]);
        for (const fileName of fileNames) {
            const labels = JSON.parse(readFile(fileName.replace('.csv', '.expected.json')));
            const sets = labels.reps.length > 0 ? [labels] : [];
            const listEvents = recordEvents(platform, readFile(fileName), labels.exercise);
            expectAccurateSets(listEvents, sets, labels.exercise);
            expectPromptCounts(listEvents, sets);
        }
    });
});
