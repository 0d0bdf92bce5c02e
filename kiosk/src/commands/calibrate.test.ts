import { spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { runCalibration } from '../calibration/testing/calibration-driver';
import { createVirtualPort, hasSocat } from '../input/testing/virtual-port';
import { loadPlatform } from '../platform/platform-file';
import { PLATE_PLATFORM } from '../platform/testing/platforms';

const nodeArguments = ['--import', 'tsx', join(import.meta.dirname, '../cli.ts')];

const openPort = async () => {
    const port = await createVirtualPort();
    onTestFinished(port.close);
    return { port, platformPath: join(dirname(port.path), 'platform.json') };
};

describe.skipIf(!hasSocat)('calibrate over a serial port', () => {
    it('replaces the platform file, and keeps its baud rate', async () => {
        const { port, platformPath } = await openPort();
        const sensors = PLATE_PLATFORM.sensors.map((sensor) => ({ ...sensor, newtonsPerUnit: 1 }));
        await writeFile(
            platformPath,
            JSON.stringify({ ...PLATE_PLATFORM, sensors, baudRate: 230_400 }),
        );

        const result = await runCalibration({
            nodeArguments,
            port,
            platformPath,
            platform: PLATE_PLATFORM,
        });

        expect(result).toEqual({
            exitCode: 0,
            output: expect.stringMatching(/for 20\.00 kg: an error of 0\.\d%/),
        });
        expect(await loadPlatform(platformPath)).toEqual({
            ...PLATE_PLATFORM,
            baudRate: 230_400,
            sensors: PLATE_PLATFORM.sensors.map((sensor) => ({
                ...sensor,
                newtonsPerUnit: expect.closeTo(sensor.newtonsPerUnit, 4),
                zeroValue: expect.closeTo(sensor.zeroValue, -2),
            })),
        });
    });

    it('leaves the platform file untouched when it fails', async () => {
        const { port, platformPath } = await openPort();
        await port.unplug();
        await writeFile(platformPath, JSON.stringify(PLATE_PLATFORM));

        const { status, stderr } = spawnSync(
            process.execPath,
            [...nodeArguments, 'calibrate', '--input', port.path, '--platform', platformPath],
            { encoding: 'utf8' },
        );

        expect(status).toBe(1);
        expect(stderr).toContain(`Cannot read ${port.path}: No such file or directory`);
        expect(await readFile(platformPath, 'utf8')).toBe(JSON.stringify(PLATE_PLATFORM));
    });
});
