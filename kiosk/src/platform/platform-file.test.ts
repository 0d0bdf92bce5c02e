import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { loadPlatform, savePlatform } from './platform-file';
import { PLATE_PLATFORM, ZONE_PLATFORM } from './testing/platforms';

const directory = mkdtempSync(join(tmpdir(), 'solemap-platform-'));
const path = join(directory, 'platform.json');
afterAll(() => rmSync(directory, { recursive: true }));

const loadText = (text) => {
    writeFileSync(path, text);
    return loadPlatform(path);
};

const editSensor = (index, fields, { sensors } = PLATE_PLATFORM) => ({
    sensors: sensors.with(index, { ...sensors[index], ...fields }),
});
const editSensors = (getFields, { sensors } = PLATE_PLATFORM) => ({
    sensors: sensors.map((sensor) => ({ ...sensor, ...getFields(sensor) })),
});

describe('platform file', () => {
    it.each([PLATE_PLATFORM, { ...ZONE_PLATFORM, time: { sampleRateHz: 80 }, baudRate: 9600 }])(
        'loads what was saved',
        async (platform) => {
            await savePlatform(path, platform);
            expect(await loadPlatform(path)).toEqual(platform);
        },
    );

    it('accepts a byte order mark and unknown fields', async () => {
        const text = JSON.stringify({ ...PLATE_PLATFORM, note: 'Rack 2' });
        expect(await loadText(`\ufeff${text}`)).toEqual(PLATE_PLATFORM);
    });

    it.each([
        ['at formatVersion', { formatVersion: 2 }],
        ['at time.unit', { time: { column: 0, unit: 'min' } }],
        ['at time.unit', { time: { column: 0 } }],
        ['either column and unit, or sampleRateHz', { time: {} }],
        ['10 samples a second, but the kiosk needs 40', { time: { sampleRateHz: 10 } }],
        ['at heelLineYMm', { heelLineYMm: undefined }],
        ['at heelLineYMm', { heelLineYMm: 1300 }],
        ['at sensors[2].newtonsPerUnit', editSensor(2, { newtonsPerUnit: 0 })],
        ['at sensors[3].zeroValue', editSensor(3, { zeroValue: '12' })],
        ['at sensors[4].foot', editSensor(4, { foot: 'both' })],
        ['at sensors[5].column', editSensor(5, { column: 1 })],
        ['already used by time', editSensor(5, { column: 0 })],
        ['at sensors[1].zone', editSensor(0, { zone: 'toe' })],
        ['no sensor whose zone is "toe"', editSensor(0, { zone: 'heel' }, ZONE_PLATFORM)],
        ['yMm must be greater for the left toe', editSensor(0, { yMm: -200 }, ZONE_PLATFORM)],
        ['no sensor whose foot is "left"', { sensors: [] }],
        ['xMm must be greater for the right', editSensors(({ xMm }) => ({ xMm: -xMm }))],
        ['yMm must differ', editSensors(() => ({ yMm: 0 }))],
    ])('reports "%s"', async (expectedText, fields) => {
        const text = JSON.stringify({ ...PLATE_PLATFORM, ...fields });
        await expect(loadText(text)).rejects.toThrow(expectedText);
    });

    it('names a file that is missing or is not JSON', async () => {
        await expect(loadPlatform(`${path}.old`)).rejects.toThrow(`platform file ${path}.old`);
        await expect(loadText('{"time":')).rejects.toThrow(/platform file .*JSON/);
    });
});
