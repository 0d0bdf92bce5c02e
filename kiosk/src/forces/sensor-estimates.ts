import type { Platform, PlatformSensor } from '../platform/platform';
import { getSensorPosition } from '../platform/sensor-position';

const MIN_DIVISOR_N = 3;
const MAX_ESTIMATE_RATIO = 4;

/** Sensor indexes that complete a rectangle with one sensor. */
export interface Neighbors {
    lateral: number[];
    longitudinal: number[];
    diagonal: number[];
}

/**
 * On a plate, a sensor's neighbors are the other corners. For a zone sensor, they are that zone of
 * the other foot, and the remaining zones of each foot.
 */
export const findNeighbors = (platform: Platform, sensor: PlatformSensor): Neighbors => {
    const getCoordinates = (other: PlatformSensor): unknown[] => {
        const position = getSensorPosition(platform, other);
        return other.zone
            ? [other.foot, other.zone]
            : [position.endsWith('Inner'), position.startsWith('front')];
    };
    const [side, end] = getCoordinates(sensor);
    const listIndexes = (isSameSide: boolean, isSameEnd: boolean): number[] =>
        platform.sensors.flatMap((other, index) => {
            if (!other.zone && other.foot !== sensor.foot) return [];
            const [otherSide, otherEnd] = getCoordinates(other);
            return (otherSide === side) === isSameSide && (otherEnd === end) === isSameEnd
                ? index
                : [];
        });
    return {
        lateral: listIndexes(false, true),
        longitudinal: listIndexes(true, false),
        diagonal: listIndexes(false, false),
    };
};

const sumForces = (forcesN: Float64Array, indexes: number[]): number => {
    let sumN = 0;
    for (const index of indexes) sumN += forcesN[index];
    return sumN;
};

/** Assumes that both sides divide their load in the same ratio. NaN if a neighbor is. */
export const estimateByRatio = (forcesN: Float64Array, neighbors: Neighbors): number => {
    const lateralN = Math.max(0, sumForces(forcesN, neighbors.lateral));
    const longitudinalN = Math.max(0, sumForces(forcesN, neighbors.longitudinal));
    const diagonalN = Math.max(MIN_DIVISOR_N, sumForces(forcesN, neighbors.diagonal));
    return Math.min(
        (lateralN * longitudinalN) / diagonalN,
        MAX_ESTIMATE_RATIO * (lateralN + longitudinalN),
    );
};

/** Assumes that the forces lie in a plane, as under a rigid plate on equal springs. */
export const estimateByPlane = (forcesN: Float64Array, neighbors: Neighbors): number =>
    sumForces(forcesN, neighbors.lateral) +
    sumForces(forcesN, neighbors.longitudinal) -
    sumForces(forcesN, neighbors.diagonal);
