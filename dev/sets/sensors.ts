import { clampValue, type Frame, mapZones, type Zones } from '@solemap/core';

import { createSway, type Posture } from './motion';
import type { Random } from './random';
import { FRAME_INTERVAL_MS } from './timeline';

const SHARE_NOISE = 0.01;
const MAX_JITTER_MS = 2;

export type SensorFault = 'none' | 'droppedFrames' | 'deadZone';

const sumZones = ({ toe, heel, inner, outer }: Zones): number => toe + heel + inner + outer;

/** Rounds to the stored resolution. Adding 0 turns −0 into 0, as JSON does. */
const quantizeValue = (value: number, min: number): number =>
    Math.round(clampValue(value, min, 1) * 10_000) / 10_000 + 0;

export const drawSensorFault = (random: Random): SensorFault => {
    const value = random.drawUniform(0, 1);
    return value < 0.15 ? 'droppedFrames' : value < 0.2 ? 'deadZone' : 'none';
};

export const generateFrameTimes = (
    random: Random,
    durationMs: number,
    fault: SensorFault,
): number[] => {
    const dropRate = fault === 'droppedFrames' ? random.drawUniform(0.04, 0.07) : 0;
    const times = [0];
    for (let t = FRAME_INTERVAL_MS; t < durationMs - MAX_JITTER_MS; t += FRAME_INTERVAL_MS) {
        if (random.drawUniform(0, 1) < dropRate) continue;
        times.push(t + Math.round(random.drawUniform(-MAX_JITTER_MS, MAX_JITTER_MS)));
    }
    return [...times, durationMs];
};

/** `stanceOffset` is the lasting difference between this foot and the mean of both. */
export const createFootSensor = (
    random: Random,
    shares: Zones,
    stanceOffset: number,
): ((timeMs: number, posture: Posture, load: number) => Zones) => {
    const getLeanSway = createSway(random, 0.12);
    const getRollSway = createSway(random, 0.15);
    return (timeMs, posture, load) => {
        const lean = Math.exp(posture.forwardLean + stanceOffset + getLeanSway(timeMs));
        const roll = Math.exp(posture.inwardRoll + stanceOffset + getRollSway(timeMs));
        const weights = {
            toe: shares.toe * lean,
            heel: shares.heel / lean,
            inner: shares.inner * roll,
            outer: shares.outer / roll,
        };
        const weightSum = sumZones(weights);
        return mapZones((zone) =>
            quantizeValue(load * (weights[zone] / weightSum + random.drawGaussian(SHARE_NOISE)), 0),
        );
    };
};

/** The centroid of the zones, with the feet at x = ±0.85, edges ±0.12 from there and ends at y = ±0.7. */
export const getCenterOfPressure = (left: Zones, right: Zones): Pick<Frame, 'cogX' | 'cogY'> => {
    const total = sumZones(left) + sumZones(right) || 1;
    const edgeMoment = right.outer - right.inner + left.inner - left.outer;
    const momentX = 0.85 * (sumZones(right) - sumZones(left)) + 0.12 * edgeMoment;
    const momentY = 0.7 * (left.toe + right.toe - left.heel - right.heel);
    return { cogX: quantizeValue(momentX / total, -1), cogY: quantizeValue(momentY / total, -1) };
};
