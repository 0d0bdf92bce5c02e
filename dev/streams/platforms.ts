import { FEET, sumValues, ZONE_NAMES, type ZoneName, type Zones } from '@solemap/core';
import type { Platform, PlatformSensor } from '@solemap/kiosk/platform/platform';

/** `zones` has a sensor under each zone; `plates` has one under each corner of two plates. */
export type PlatformKind = 'zones' | 'plates';

interface Position {
    xMm: number;
    yMm: number;
}

const FOOT_CENTER_X_MM = 200;
const PLATE_HALF_WIDTH_MM = 190;
const PLATE_HALF_LENGTH_MM = 300;
const HEEL_LINE_Y_MM = -135;
/** From the center of the right foot. */
const ZONE_OFFSETS: Record<ZoneName, Position> = {
    toe: { xMm: 0, yMm: 90 },
    heel: { xMm: 0, yMm: -90 },
    inner: { xMm: -30, yMm: 0 },
    outer: { xMm: 30, yMm: 0 },
};
const CORNER_OFFSETS: Position[] = [PLATE_HALF_LENGTH_MM, -PLATE_HALF_LENGTH_MM].flatMap((yMm) =>
    [PLATE_HALF_WIDTH_MM, -PLATE_HALF_WIDTH_MM].map((xMm) => ({ xMm, yMm })),
);

export const createPlatform = (kind: PlatformKind = 'zones'): Platform => {
    const offsets =
        kind === 'zones'
            ? ZONE_NAMES.map((zone) => ({ zone, ...ZONE_OFFSETS[zone] }))
            : CORNER_OFFSETS;
    const sensors = FEET.flatMap((foot) => offsets.map((offset) => ({ foot, ...offset }))).map(
        (sensor, index) => ({
            ...sensor,
            column: index + 1,
            xMm: (sensor.foot === 'left' ? -1 : 1) * (FOOT_CENTER_X_MM + sensor.xMm),
            // One cell is wired backward.
            newtonsPerUnit: ((index === 5 ? -1 : 1) * (410 + 7 * index)) / 100_000,
            zeroValue: 31_000 * index - 90_000,
        }),
    );
    return {
        formatVersion: 1,
        time: { column: 0, unit: 'ms' },
        ...(kind === 'plates' && { heelLineYMm: HEEL_LINE_Y_MM }),
        sensors,
    };
};

/** A rigid plate divides each zone's force bilinearly among its corners. */
export const getSensorForce = (sensor: PlatformSensor, zoneForces: Zones): number => {
    if (sensor.zone) return zoneForces[sensor.zone];
    const slopeX = (Math.abs(sensor.xMm) - FOOT_CENTER_X_MM) / PLATE_HALF_WIDTH_MM ** 2;
    const slopeY = sensor.yMm / PLATE_HALF_LENGTH_MM ** 2;
    return sumValues(
        ZONE_NAMES.map((zone) => {
            const { xMm, yMm } = ZONE_OFFSETS[zone];
            return (zoneForces[zone] * (1 + slopeX * xMm) * (1 + slopeY * yMm)) / 4;
        }),
    );
};
