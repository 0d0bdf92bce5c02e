import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
    analyzeSet,
    findMeasurementError,
    getQuantile,
    setUploadSchema,
    splitBalance,
    toFrameChannels,
} from '@solemap/core';
import { describe, expect, it } from 'vitest';

import { readRecordings } from '../../dev/sets/recordings';
import { generateRows, joinRows, runPipeline } from './input/testing/run-pipeline';
import { loadPlatform } from './platform/platform-file';

const streamsDirectory = process.env.STREAMS_DIR;
const recordings = readRecordings().filter(({ name }) => name.startsWith('opencap'));

const analyzeMeasurement = ({ frames, repBoundaries }) =>
    analyzeSet(toFrameChannels(frames), repBoundaries);

const measureSet = (platformKind, pattern) => {
    const { platform, rows } = generateRows({
        platformKind,
        visits: [{ movement: 'squat', repCount: 3, pattern }],
    });
    return runPipeline(platform, joinRows(rows)).sets[0];
};

describe('measured sets', () => {
    it.each([
        ['zones', 'measured'],
        ['plates', 'estimated'],
    ])('on %s are valid uploads with %s zones', (platformKind, zoneSource) => {
        const { startMs: _, ...measurement } = measureSet(platformKind, 'even');
        const upload = { uploadId: crypto.randomUUID(), pairingId: null, ...measurement };
        expect(setUploadSchema.parse(upload)).toEqual({ ...upload, zoneSource });
        expect(findMeasurementError(measurement)).toBeNull();
        expect(measurement.frames.map(({ t }) => t)).toEqual(
            measurement.frames.map((_, index) => index * 20),
        );
    });

    it.each([
        ['zones', 'forefoot', ['forefootDominant']],
        ['zones', 'inner', ['innerCollapse']],
        ['zones', 'asymmetry', ['asymmetry']],
        ['plates', 'asymmetry', ['asymmetry']],
        ['plates', 'inner', []],
        ['plates', 'outer', []],
    ])('on %s turn the pattern %s into the flags %j', (platformKind, pattern, expectedFlags) => {
        expect(analyzeMeasurement(measureSet(platformKind, pattern)).flags).toEqual(expectedFlags);
    });
});

describe.skipIf(!streamsDirectory || recordings.length === 0)('recorded streams', () => {
    const analyzeStream = async (name) => {
        const platform = await loadPlatform(join(streamsDirectory, 'platform.json'));
        const { sets } = runPipeline(
            platform,
            readFileSync(join(streamsDirectory, `${name}.csv`), 'utf8'),
        );
        expect(sets).toMatchObject([{ reps: 5, hasSensorFault: false }]);
        return analyzeMeasurement(sets[0]);
    };

    it('reads a balance of 55 / 45 in opencap-squat-09', async () => {
        const { metrics } = await analyzeStream('opencap-squat-09');
        expect(splitBalance(metrics.leftShare).left).toBe(0.55);
    });

    it('agrees with the recordings, whose zones come from foot markers', async () => {
        const balanceErrors = [];
        const heelErrors = [];
        for (const { name, expected } of recordings) {
            const { metrics, meanShares } = await analyzeStream(name);
            balanceErrors.push(Math.abs(metrics.leftShare - expected.metrics.leftShare));
            for (const { inner, outer } of [metrics.leftMeanShares, metrics.rightMeanShares]) {
                expect(inner).toBeCloseTo(outer, 1);
            }
            heelErrors.push(Math.abs(meanShares.heel - expected.meanShares.heel));
        }
        expect(getQuantile(balanceErrors, 0.5)).toBeLessThan(0.005);
        expect(Math.max(...balanceErrors)).toBeLessThan(0.04);
        expect(getQuantile(heelErrors, 0.5)).toBeLessThan(0.05);
    });
});
