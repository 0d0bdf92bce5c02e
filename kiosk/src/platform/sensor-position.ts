import type { ZoneName } from '@solemap/core';

import { getMeanPosition, type Platform, type PlatformSensor } from './platform';

/** A zone, or a plate's corner. `inner` faces the other foot. */
export type SensorPosition = ZoneName | `${'front' | 'back'}${'Inner' | 'Outer'}`;

export const getSensorPosition = (
    { sensors }: Platform,
    { foot, zone, xMm, yMm }: PlatformSensor,
): SensorPosition => {
    if (zone) return zone;
    const plateSensors = sensors.filter((sensor) => sensor.foot === foot);
    const isFront = yMm > getMeanPosition(plateSensors, 'yMm');
    const isRight = xMm > getMeanPosition(plateSensors, 'xMm');
    return `${isFront ? 'front' : 'back'}${isRight === (foot === 'left') ? 'Inner' : 'Outer'}`;
};
