import type { Foot, Zones } from '@solemap/core';

import type { PlatformSensor } from '../platform/platform';

/** Under this force, a center of pressure is mostly noise. */
export const MIN_CONTACT_N = 20;

/** A vertical force and its center of pressure, which is (0, 0) under MIN_CONTACT_N. */
export interface Load {
    forceN: number;
    xMm: number;
    yMm: number;
}

/** Sums the sensors of `foot`, or all of them. */
export const sumLoad = (sensors: PlatformSensor[], forcesN: Float64Array, foot?: Foot): Load => {
    let forceN = 0;
    let momentX = 0;
    let momentY = 0;
    for (let index = 0; index < sensors.length; index++) {
        const sensor = sensors[index];
        if (foot && sensor.foot !== foot) continue;
        forceN += forcesN[index];
        momentX += forcesN[index] * sensor.xMm;
        momentY += forcesN[index] * sensor.yMm;
    }
    return forceN < MIN_CONTACT_N
        ? { forceN, xMm: 0, yMm: 0 }
        : { forceN, xMm: momentX / forceN, yMm: momentY / forceN };
};

export const sumZoneForces = (
    sensors: PlatformSensor[],
    forcesN: Float64Array,
    foot: Foot,
): Zones => {
    const zonesN = { toe: 0, heel: 0, inner: 0, outer: 0 };
    for (let index = 0; index < sensors.length; index++) {
        const sensor = sensors[index];
        if (sensor.foot === foot && sensor.zone) zonesN[sensor.zone] += forcesN[index];
    }
    return zonesN;
};
