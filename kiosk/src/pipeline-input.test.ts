import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { describeInputProblem } from './input/input-problem';
import {
    expectSimilarSets,
    generateRows,
    joinRows,
    runPipeline,
} from './input/testing/run-pipeline';

const {
    platform,
    rows,
    sets: [trueSet],
    findRowIndex,
} = generateRows();
const text = joinRows(rows);
const clean = runPipeline(platform, text);
/** A row in the descent of the second rep. */
const repRowIndex = findRowIndex(trueSet.reps[1].startMs + 400);

const mapTimes = (mapTime) => rows.map((row, index) => row.with(0, mapTime(row[0], index)));
const setTimeUnit = (unit) => ({ ...platform, time: { column: 0, unit } });
const addDecimalCommas = (quote) =>
    rows.map((row) => row.map((value) => quote + value.toFixed(1).replace('.', ',') + quote));

describe('line formats', () => {
    it('finds the set in clean lines', () => {
        expect(clean).toMatchObject({
            sampleCount: rows.length,
            skippedLineCount: 0,
            problems: [],
            sets: [{ reps: 3, zoneSource: 'measured', hasSensorFault: false }],
        });
    });

    it.each([
        ['semicolons', joinRows(rows, ';')],
        ['tabs', joinRows(rows, '\t')],
        ['commas and spaces', joinRows(rows, ', ')],
        [
            'aligning spaces',
            joinRows(
                rows.map((row) => row.map((value) => `${value}`.padStart(10))),
                '',
            ),
        ],
        ['CRLF', joinRows(rows, ',', '\r\n')],
        ['CR', joinRows(rows, ',', '\r')],
        ['trailing delimiters and blank lines', joinRows(rows, ',', ',\n \n')],
        ['a byte order mark', `\ufeff${text}`],
        ['no final line break', text.trimEnd()],
        ['quoted decimal commas', joinRows(addDecimalCommas('"'))],
        ['quoted decimal commas and spaces', joinRows(addDecimalCommas('"'), ', ')],
        ['decimal commas between semicolons', joinRows(addDecimalCommas(''), ';')],
        ['decimal commas between spaces', joinRows(addDecimalCommas(''), ' ')],
        ['anything in unlisted columns', joinRows(rows.map((row) => [...row, 'ok; 21 °C', '5"']))],
        ['a change of delimiter', joinRows(rows.slice(0, 99)) + joinRows(rows.slice(99), ';')],
    ])('reads %s', (_, variant) => {
        expect(runPipeline(platform, variant)).toEqual(clean);
    });

    it('reads the columns after quoted text that holds the delimiter', () => {
        const variant = joinRows(mapTimes(() => '"Jan 8, 10:00"'));
        expect(runPipeline({ ...platform, time: { sampleRateHz: 80 } }, variant)).toEqual(clean);
    });

    it('does not depend on the chunk boundaries', () => {
        const bytes = Buffer.from(`\ufeff${joinRows(rows, ',', '\r\n')}`);
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 200 }), (size) => {
                const result = runPipeline(platform, ({ pushBytes }) => {
                    for (let offset = 0; offset < bytes.length; offset += size) {
                        pushBytes(bytes.subarray(offset, offset + size));
                    }
                });
                expect(result).toEqual(clean);
            }),
            { seed: 1, numRuns: 5, examples: [[1]] },
        );
    });

    it('skips and counts headers, banners and fragments, also within a rep', () => {
        const extraRows = [
            ['time', 'cell 1'],
            ['ets Jun  8 2016 00:22:57'],
            ['12,"34'],
            ['\0\xff'],
        ];
        const variant = [...extraRows, ...rows.toSpliced(repRowIndex, 0, ...extraRows)];
        expect(runPipeline(platform, joinRows(variant))).toEqual({ ...clean, skippedLineCount: 8 });
    });

    it.each([
        ['its end', (line, length) => `${line.slice(0, -length)}\n`],
        ['its start', (line, length) => `${line.slice(length)}\n`],
        ['its end and its line break', (line, length) => line.slice(0, -length)],
    ])('finds the same set when a line loses %s', (_, cutLine) => {
        const line = rows[repRowIndex].join(',');
        const [before, after] = [rows.slice(0, repRowIndex), rows.slice(repRowIndex + 1)];
        for (const length of [1, 2, 3, 4, 10, 20, 30, line.length - 9, line.length - 2]) {
            const variant = joinRows(before) + cutLine(line, length) + joinRows(after);
            expectSimilarSets(runPipeline(platform, variant), clean);
        }
    });

    it.each([
        ['nothing', '', 'the input is empty'],
        ['a header', 'time,a,b\n', 'the line "time,a,b" has no numbers'],
        ['too few columns', 'time,cell_1,cell_2\n1,2,3\n', 'has 3 columns, but 9 are needed'],
        ['a unit in a column', '1,2,3,4 kg,5,6,7,8,9\n', 'column 3 (counted from 0)'],
        ['UTF-16', Buffer.from(text, 'utf16le').toString(), 'save a file as UTF-8'],
    ])('names the cause when the input holds %s', (_, variant, expectedText) => {
        const { problems } = runPipeline(platform, variant);
        expect(problems.map(describeInputProblem)).toEqual([expect.stringContaining(expectedText)]);
    });

    it('reports bytes at a wrong baud rate while they last', () => {
        const { problems, sets } = runPipeline(platform, ({ pushBytes }) => {
            pushBytes(Buffer.alloc(20_000, 0xf8));
            pushBytes(Buffer.from(`\n${text}`));
        });
        expect(problems).toEqual([
            { kind: 'noSamples', cause: expect.stringContaining('baud rate') },
            null,
        ]);
        expect(sets).toEqual(clean.sets);
    });

    it('finds the set after any numbers', () => {
        const rowArbitrary = fc.array(fc.oneof(fc.double(), fc.integer()), {
            minLength: 9,
            maxLength: 9,
        });
        fc.assert(
            fc.property(fc.array(rowArbitrary), (randomRows) => {
                const { sets } = runPipeline(platform, joinRows(randomRows) + text);
                expect(sets.map(({ reps }) => reps)).toEqual([3]);
            }),
            { seed: 1, numRuns: 15 },
        );
    });
});

describe('time', () => {
    const repTimeMs = rows[repRowIndex][0];
    const editRepTime = (value) => mapTimes((timeMs) => (timeMs === repTimeMs ? value : timeMs));

    it.each([
        [
            'microseconds that wrap',
            setTimeUnit('us'),
            mapTimes((ms) => ((ms - repTimeMs) * 1000 + 77) >>> 0),
        ],
        [
            'signed microseconds that wrap',
            setTimeUnit('us'),
            mapTimes((ms) => ((ms - repTimeMs) * 1000 + 2 ** 31) | 0),
        ],
        [
            'a reboot',
            platform,
            mapTimes((ms) => (ms < repTimeMs ? ms + 86_400_000 : ms - repTimeMs)),
        ],
        ['one value that is too small', platform, editRepTime(7)],
        ['one value that is too large', platform, editRepTime(repTimeMs * 1000)],
        ['one value that is slightly too large', platform, editRepTime(repTimeMs + 100)],
        ['a cut-off first value', platform, mapTimes((ms, index) => (index === 0 ? 0 : ms + 9e6))],
        [
            'a sample rate in place of a time',
            { ...platform, time: { sampleRateHz: 80 } },
            mapTimes(() => 'x'),
        ],
    ])('gives the same result with %s', (_, variantPlatform, variantRows) => {
        expect(runPipeline(variantPlatform, joinRows(variantRows))).toEqual(clean);
    });

    it.each([
        ['seconds since 1970', setTimeUnit('s'), mapTimes((ms) => (1.8e9 + ms / 1000).toFixed(4))],
        ['whole milliseconds', platform, mapTimes(Math.round)],
        ['5% of the lines lost', platform, rows.filter((_, index) => index % 20 !== 7)],
        ['a gap of 100 ms in a rep', platform, rows.toSpliced(repRowIndex, 7)],
    ])('finds the same set with %s', (_, variantPlatform, variantRows) => {
        expectSimilarSets(runPipeline(variantPlatform, joinRows(variantRows)), clean);
    });

    it.each([40, 50, 333, 2000])('finds the same set at %d Hz', (sampleRateHz) => {
        const variantRows = generateRows({ sampleRateHz }).rows.map((row) =>
            row.with(0, Math.round(row[0])),
        );
        const result = runPipeline(platform, joinRows(variantRows));
        expect(result).toMatchObject({ sampleCount: variantRows.length, problems: [] });
        expectSimilarSets(result, clean);
    });

    it.each([
        [
            platform,
            rows.filter((_, index) => index % 8 === 0),
            '10 samples a second, but at least 40',
        ],
        [setTimeUnit('s'), rows, '0.08 samples a second, but at least 40'],
        [setTimeUnit('us'), rows, '80000 samples a second, but at most 2000'],
    ])('refuses an unsupported rate (%#)', (variantPlatform, variantRows, expectedText) => {
        const { sets, problems } = runPipeline(variantPlatform, joinRows(variantRows));
        expect(sets).toEqual([]);
        expect(problems.map(describeInputProblem)).toEqual([expect.stringContaining(expectedText)]);
    });

    it('keeps the time of a set that follows an hour without samples', () => {
        const laterText = joinRows(mapTimes((timeMs) => timeMs + 3_600_000));
        const { sets, problems } = runPipeline(platform, text + laterText);
        expect(problems).toEqual([]);
        expect(sets.map(({ startMs }) => startMs - clean.sets[0].startMs)).toEqual([0, 3_600_000]);
    });

    it('keeps the finished reps when the input is interrupted, and resumes', () => {
        const cutRowIndex = findRowIndex(trueSet.reps[2].startMs + 400);
        const { sets } = runPipeline(platform, ({ pushBytes, interrupt }) => {
            pushBytes(Buffer.from(joinRows(rows.slice(0, cutRowIndex)).slice(0, -3)));
            interrupt();
            pushBytes(Buffer.from(text));
        });
        expect(sets.map(({ reps }) => reps)).toEqual([2, 3]);
    });
});
