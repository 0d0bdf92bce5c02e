import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { generateRows, joinRows, runPipeline } from '../input/testing/run-pipeline';

const { platform, rows } = generateRows({
    visits: [
        { movement: 'squat', loadKg: 60, repCount: 3 },
        { movement: 'squat', loadKg: 80, repCount: 2 },
    ],
});
const directory = mkdtempSync(join(tmpdir(), 'solemap-detect-'));
afterAll(() => rmSync(directory, { recursive: true }));

const runDetect = (text, ...options) => {
    const [platformPath, recordingPath] = ['platform.json', 'stream.csv'].map((name) =>
        join(directory, name),
    );
    writeFileSync(platformPath, JSON.stringify(platform));
    writeFileSync(recordingPath, text);
    const cliPath = join(import.meta.dirname, '../cli.ts');
    return spawnSync(
        process.execPath,
        [
            '--import',
            'tsx',
            cliPath,
            'detect',
            '--platform',
            platformPath,
            ...options,
            recordingPath,
        ],
        { encoding: 'utf8' },
    );
};

describe('detect', () => {
    const text = `time,cells\n${joinRows(rows)}`;

    it('prints one row a set', () => {
        expect(runDetect(text).stdout.split('\n')).toEqual([
            expect.stringMatching(
                /^Set +Start +Reps +Mass +Mean rise +Left \/ right +Zones +Sensors$/,
            ),
            expect.stringMatching(
                /^ +1 +[\d.]+ s +3 +13[78]\.\d kg +\d+ cm +\d+ \/ \d+ +measured +ok$/,
            ),
            expect.stringMatching(/^ +2 +[\d.]+ s +2 +15[78]\.\d kg /),
            '',
            `Samples: ${rows.length}. Skipped lines: 1.`,
            '',
        ]);
    });

    it('prints the counts and the measurements as JSON', () => {
        expect(JSON.parse(runDetect(text, '--json', '--exercise', 'Squat').stdout)).toEqual({
            sampleCount: rows.length,
            skippedLineCount: 1,
            sets: runPipeline(platform, text).sets,
        });
    });

    it.each([
        ['has 3 columns, but 9 are needed', '1,2,3\n'],
        [
            '10 samples a second, but at least 40',
            joinRows(rows.filter((_, index) => index % 8 === 0)),
        ],
    ])('fails with "%s"', (expectedText, variant) => {
        expect(runDetect(variant, '--json')).toMatchObject({
            status: 1,
            stdout: '',
            stderr: expect.stringContaining(expectedText),
        });
    });
});
