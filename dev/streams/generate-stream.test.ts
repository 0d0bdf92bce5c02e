import { analyzeSet, toFrameChannels } from '@solemap/core';
import { generateRows, joinRows, runPipeline } from '@solemap/kiosk/input/testing/run-pipeline';
import { platformSchema } from '@solemap/kiosk/platform/platform';
import { describe, expect, it } from 'vitest';

import { generateSet } from '../sets/generate-set';
import { SET_PATTERNS } from '../sets/patterns';
import { createPlatform } from './platforms';

const listFlags = ({ frames, repBoundaries }) =>
    analyzeSet(toFrameChannels(frames), repBoundaries).flags;

describe('generateStream', () => {
    it('repeats for a seed, and differs between seeds', () => {
        const { rows } = generateRows({ seed: 1 });
        expect(generateRows({ seed: 1 }).rows).toEqual(rows);
        expect(generateRows({ seed: 2 }).rows).not.toEqual(rows);
    });

    it.each([40, 2000])('prints %i lines a second', (sampleRateHz) => {
        const { rows } = generateRows({ sampleRateHz });
        expect(rows.findIndex(([timeMs]) => timeMs >= 10_000)).toBe(10 * sampleRateHz);
    });

    it.each(['zones', 'plates'])('describes %s in a valid platform file', (kind) => {
        expect(platformSchema.parse(createPlatform(kind))).toEqual(createPlatform(kind));
    });

    describe.each(['squat', 'deadlift'])('with a %s', (movement) => {
        it.each(SET_PATTERNS)('raises the flags of the pattern %s', (pattern) => {
            const { platform, rows } = generateRows({
                visits: [{ movement, pattern, repCount: 3 }],
            });
            const expected = generateSet({ seed: 1, pattern, sensorFault: 'none' });
            expect(runPipeline(platform, joinRows(rows)).sets.map(listFlags)).toEqual(
                pattern === 'emptyPlatform' ? [] : [listFlags(expected)],
            );
        });
    });
});
