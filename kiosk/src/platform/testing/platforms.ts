import type { Platform, PlatformSensor } from '../platform';

const GAINS = [0.0051, 0.0049, -0.005, 0.0052, 0.0048, 0.0053, 0.0047, 0.005];
const ZERO_VALUES = [91_000, -140_500, 33_250, 287_000, -52_400, 118_800, -9100, 74_300];

const createSensors = (
    positions: Pick<PlatformSensor, 'foot' | 'zone' | 'xMm' | 'yMm'>[],
): PlatformSensor[] =>
    positions.map((position, index) => ({
        column: index + 1,
        ...position,
        newtonsPerUnit: GAINS[index],
        zeroValue: ZERO_VALUES[index],
    }));

/** Both platforms have the distances that `calibrate` proposes, in the order in which it asks. */
export const PLATE_PLATFORM: Platform = {
    formatVersion: 1,
    time: { column: 0, unit: 'ms' },
    heelLineYMm: -130,
    sensors: createSensors([
        { foot: 'left', xMm: -710, yMm: 300 },
        { foot: 'left', xMm: -10, yMm: 300 },
        { foot: 'left', xMm: -710, yMm: -300 },
        { foot: 'left', xMm: -10, yMm: -300 },
        { foot: 'right', xMm: 710, yMm: 300 },
        { foot: 'right', xMm: 10, yMm: 300 },
        { foot: 'right', xMm: 710, yMm: -300 },
        { foot: 'right', xMm: 10, yMm: -300 },
    ]),
};

export const ZONE_PLATFORM: Platform = {
    formatVersion: 1,
    time: { column: 0, unit: 'ms' },
    sensors: createSensors([
        { foot: 'left', zone: 'toe', xMm: -200, yMm: 95 },
        { foot: 'left', zone: 'heel', xMm: -200, yMm: -95 },
        { foot: 'left', zone: 'inner', xMm: -162.5, yMm: 0 },
        { foot: 'left', zone: 'outer', xMm: -237.5, yMm: 0 },
        { foot: 'right', zone: 'toe', xMm: 200, yMm: 95 },
        { foot: 'right', zone: 'heel', xMm: 200, yMm: -95 },
        { foot: 'right', zone: 'inner', xMm: 162.5, yMm: 0 },
        { foot: 'right', zone: 'outer', xMm: 237.5, yMm: 0 },
    ]),
};

export const convertToRawValue = (forceN: number, sensor: PlatformSensor): number =>
    Math.round(sensor.zeroValue + forceN / sensor.newtonsPerUnit);
