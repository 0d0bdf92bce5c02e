import { describe, expect, it } from 'vitest';

import { PLATE_PLATFORM, ZONE_PLATFORM } from '../platform/testing/platforms';
import { calibratePlatform } from './calibrate-platform';
import { createCalibrationRig } from './testing/calibration-driver';

const startCalibration = ({
    platform = PLATE_PLATFORM,
    rateHz = 80,
    editValues = (values) => values,
    editAnswer = (prompt, answerPrompt) => answerPrompt(prompt),
} = {}) => {
    const rig = createCalibrationRig(platform);
    const lines = [];
    let rowIndex = 0;
    const prompter = {
        printLine: (line) => lines.push(line),
        askQuestion: async ({ message, defaultText, parse }) =>
            parse(editAnswer(message, rig.answerPrompt) || defaultText),
    };
    const collectRows = async (isComplete) => {
        const rows = [];
        do {
            const receivedAtMs = (rowIndex * 1000) / rateHz;
            rows.push({ values: editValues(rig.readValues(), rowIndex++), receivedAtMs });
        } while (!isComplete(rows));
        return rows;
    };
    return { lines, result: calibratePlatform(prompter, collectRows) };
};

const matchPlatform = (platform) => ({
    ...platform,
    sensors: platform.sensors.map((sensor) => ({
        ...sensor,
        newtonsPerUnit: expect.closeTo(sensor.newtonsPerUnit, 4),
        zeroValue: expect.closeTo(sensor.zeroValue, -2),
    })),
});

const getTemperature = (index) => (211 + Math.floor(index / 300)) / 10;
const replaceTime = (getTime) => (values, index) => values.with(0, getTime(index));

describe('calibratePlatform', () => {
    it.each([
        ['two plates', PLATE_PLATFORM],
        ['zone sensors', ZONE_PLATFORM],
    ])('learns the column, sign, gain and zero of %s in any wiring order', async (_, original) => {
        const columns = [5, 3, 8, 1, 7, 2, 4, 6];
        const sensors = original.sensors.map((sensor, index) => ({
            ...sensor,
            column: columns[index],
        }));
        const platform = { ...original, sensors };
        const { result, lines } = startCalibration({ platform });
        expect(await result).toEqual(matchPlatform(platform));
        expect(lines.at(-1)).toMatch(/for 20\.00 kg: an error of 0\.[0-2]%/);
    });

    it.each([
        ['seconds', 80, (index) => 1.8e9 + index / 80, { column: 0, unit: 's' }],
        [
            'wrapping microseconds',
            80,
            (index) => (index * 12_500 - 5e5) >>> 0,
            { column: 0, unit: 'us' },
        ],
        ['milliseconds at 1,000 Hz', 1000, (index) => index, { column: 0, unit: 'ms' }],
        ['whole milliseconds at 2,000 Hz', 2000, (index) => index >> 1, { column: 0, unit: 'ms' }],
        ['a line counter', 80, (index) => index, { sampleRateHz: 80 }],
        ['no time', 83.4, () => NaN, { sampleRateHz: 83.4 }],
    ])('recognizes %s', async (_, rateHz, getTime, time) => {
        const { result } = startCalibration({ rateHz, editValues: replaceTime(getTime) });
        expect(await result).toEqual(matchPlatform({ ...PLATE_PLATFORM, time }));
    });

    it.each([
        ['with', (index) => index * 100],
        ['without', () => NaN],
    ])('refuses 10 samples a second %s a time column', async (_, getTime) => {
        const { result } = startCalibration({ rateHz: 10, editValues: replaceTime(getTime) });
        await expect(result).rejects.toThrow('10 samples a second, but at least 40');
    });

    it('ignores glitches and columns that are no sensors', async () => {
        const { result } = startCalibration({
            editValues: (values, index) => [
                ...(index % 37 === 0 ? values.with(1 + (index % 8), 8_388_607) : values),
                getTemperature(index),
                (index * 7919) % 65_536,
            ],
        });
        expect(await result).toEqual(matchPlatform(PLATE_PLATFORM));
    });

    it.each([
        ['still on the previous sensor', '2 of 8', "as if it were on the left plate's front outer"],
        ['missing', '1 of 8', 'No sensor responds'],
        ['not moved for the last weighing', 'Last weighing', 'The weight has not moved'],
    ])('repeats a step when the weight is %s', async (_, step, expectedText) => {
        let attemptCount = 0;
        const { result, lines } = startCalibration({
            editValues: (values, index) => [...values, getTemperature(index)],
            editAnswer: (prompt, answerPrompt) =>
                prompt.includes(step) && attemptCount++ === 0 ? '' : answerPrompt(prompt),
        });
        expect(await result).toEqual(matchPlatform(PLATE_PLATFORM));
        expect(lines).toContainEqual(expect.stringContaining(expectedText));
    });

    it('fails when a sensor never responds', async () => {
        const { result } = startCalibration({
            platform: ZONE_PLATFORM,
            editValues: (values) => values.with(3, -1),
        });
        await expect(result).rejects.toThrow('No sensor responds');
    });

    it('fails when the last weighing is over 3% off', async () => {
        const { result, lines } = startCalibration({
            editAnswer: (prompt, answerPrompt) =>
                prompt.includes('now?') ? '25' : answerPrompt(prompt),
        });
        await expect(result).rejects.toThrow('The error is over 3%');
        expect(lines.at(-1)).toMatch(/for 25\.00 kg: an error of (19\.9|20\.[01])%/);
    });
});
