import { clampValue, type Foot, type Frame, type Zones } from '@solemap/core';

import { getMeanPosition, hasZoneSensors, type Platform } from '../platform/platform';
import { MIN_CONTACT_N, sumLoad, sumZoneForces } from './loads';
import { END_ANCHOR_OFFSET, estimateZoneForces, FOOT_LENGTH_MM } from './zone-model';

/** Half the distance between the centers of two feet that touch. */
const MIN_HALF_STANCE_MM = 50;

export type Pressure = Omit<Frame, 't'>;
/** The `xMm` of each foot's center. */
export type Stance = Record<Foot, number>;

interface PressureModel {
    /** The centers of each foot's sensors. */
    sensorStance: Stance;
    /** A zone that carries `fullScaleN` reads 1. Zone sensors fix the stance, and ignore `stance`. */
    getPressure: (forcesN: Float64Array, stance: Stance, fullScaleN: number) => Pressure;
}

/** Rounds to the stored resolution. Adding 0 turns −0 into 0. */
const quantizeValue = (value: number, min: number): number =>
    Math.round(clampValue(value, min, 1) * 10_000) / 10_000 + 0;

const normalizeZones = ({ toe, heel, inner, outer }: Zones, fullScaleN: number): Zones => ({
    toe: quantizeValue(toe / fullScaleN, 0),
    heel: quantizeValue(heel / fullScaleN, 0),
    inner: quantizeValue(inner / fullScaleN, 0),
    outer: quantizeValue(outer / fullScaleN, 0),
});

const getFootGeometry = (platform: Platform): { centerYMm: number; lengthMm: number } => {
    const { sensors, heelLineYMm = 0 } = platform;
    if (!hasZoneSensors(platform)) {
        return { centerYMm: heelLineYMm + FOOT_LENGTH_MM / 2, lengthMm: FOOT_LENGTH_MM };
    }
    const [toeYMm, heelYMm] = ['toe', 'heel']
        .map((zone) => sensors.filter((sensor) => sensor.zone === zone))
        .map((zoneSensors) => getMeanPosition(zoneSensors, 'yMm'));
    return {
        centerYMm: (toeYMm + heelYMm) / 2,
        lengthMm: (toeYMm - heelYMm) / (2 * END_ANCHOR_OFFSET),
    };
};

/** `cogX` is in half stance widths and `cogY` in half foot lengths, from midway between the feet. */
export const createPressureModel = (platform: Platform): PressureModel => {
    const { sensors } = platform;
    const isMeasured = hasZoneSensors(platform);
    const { centerYMm, lengthMm } = getFootGeometry(platform);
    const getSensorCenter = (foot: Foot): number =>
        getMeanPosition(
            sensors.filter((sensor) => sensor.foot === foot),
            'xMm',
        );
    const sensorStance = { left: getSensorCenter('left'), right: getSensorCenter('right') };

    const getZoneForces = (forcesN: Float64Array, foot: Foot, centerXMm: number): Zones => {
        if (isMeasured) return sumZoneForces(sensors, forcesN, foot);
        const { forceN, xMm, yMm } = sumLoad(sensors, forcesN, foot);
        if (forceN < MIN_CONTACT_N) return estimateZoneForces(forceN, 0, 0);
        const outwardMm = foot === 'left' ? centerXMm - xMm : xMm - centerXMm;
        return estimateZoneForces(forceN, outwardMm, yMm - centerYMm);
    };

    return {
        sensorStance,
        getPressure: (forcesN, stance, fullScaleN) => {
            const { left, right } = isMeasured ? sensorStance : stance;
            const halfStanceMm = Math.max((right - left) / 2, MIN_HALF_STANCE_MM);
            const { forceN, xMm, yMm } = sumLoad(sensors, forcesN);
            const hasContact = forceN >= MIN_CONTACT_N;
            return {
                left: normalizeZones(getZoneForces(forcesN, 'left', left), fullScaleN),
                right: normalizeZones(getZoneForces(forcesN, 'right', right), fullScaleN),
                cogX: hasContact ? quantizeValue((xMm - (left + right) / 2) / halfStanceMm, -1) : 0,
                cogY: hasContact ? quantizeValue((yMm - centerYMm) / (lengthMm / 2), -1) : 0,
            };
        },
    };
};
