import { countSamples, type ForceHistory, SAMPLE_INTERVAL_S } from './force-history';
import { findMinIndex } from './index-search';
import { getCenterIndex, type Span } from './phases';
import {
    createTrajectory,
    getRise,
    getVelocity,
    GRAVITY_MPS2,
    type Trajectory,
} from './trajectory';

/** With uneven gains, the weight reads differently as the load moves between the sensors. */
const WEIGHT_TOLERANCE_RATIO = 0.004;
/** The sway in height of someone who stands still. */
const STILL_TOLERANCE_M = 0.002;

/** The height that whip leaves uncanceled, per m/s of its range of velocities. */
const WHIP_LEAKAGE_S = 0.04;

/** A shorter span is the turn between two phases, whose velocity is not known to be 0. */
const MIN_STILL_SAMPLES = countSamples(0.14);

/** Samples a period of whip six times. */
const PAIR_STEP = countSamples(0.08);

/** A known change in height. `toleranceM` is its standard deviation. */
export interface Constraint extends Span {
    riseM: number;
    toleranceM: number;
}

/** Pairs samples in the first half of `span` with ones in the second, so that whip cancels. */
export const listStillConstraints = (
    trajectory: Trajectory,
    { startIndex, endIndex }: Span,
): Constraint[] => {
    if (endIndex - startIndex < MIN_STILL_SAMPLES) return [];
    const getExtremeVelocity = (sign: number): number =>
        getVelocity(
            trajectory,
            findMinIndex(startIndex, endIndex, (index) => -sign * getVelocity(trajectory, index)),
        );
    const swayM = WHIP_LEAKAGE_S * (getExtremeVelocity(1) - getExtremeVelocity(-1));
    const halfLength = (endIndex - startIndex + 1) >> 1;
    const toleranceM = (STILL_TOLERANCE_M + swayM) * Math.sqrt(Math.ceil(halfLength / PAIR_STEP));
    const constraints: Constraint[] = [];
    for (let index = startIndex; index < startIndex + halfLength; index += PAIR_STEP) {
        constraints.push({ startIndex: index, endIndex: index + halfLength, riseM: 0, toleranceM });
    }
    return constraints;
};

const getDeterminant = ([[a, b, c], [d, e, f], [g, h, i]]: number[][]): number =>
    a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);

/** Each row holds three coefficients and a target. Applies Cramer's rule to the normal equations. */
const solveLeastSquares = (rows: number[][]): number[] => {
    const unknowns = [0, 1, 2];
    const columns = [...unknowns, 3].map((column) =>
        unknowns.map((unknown) => rows.reduce((sum, row) => sum + row[unknown] * row[column], 0)),
    );
    const matrix = columns.slice(0, 3);
    return unknowns.map(
        (unknown) => getDeterminant(matrix.with(unknown, columns[3])) / getDeterminant(matrix),
    );
};

/** Removes drift: solves for the velocity, weight and change of weight that best meet `constraints`. */
export const fitTrajectory = (
    history: ForceHistory,
    expectedWeightN: number,
    constraints: Constraint[],
): Trajectory => {
    const endIndex = Math.max(...constraints.map((constraint) => constraint.endIndex));
    const startIndex = Math.min(...constraints.map((constraint) => constraint.startIndex));
    const index = getCenterIndex({ startIndex, endIndex });
    const initial = createTrajectory(history, index, expectedWeightN);
    const getTime = (atIndex: number): number => (atIndex - index) * SAMPLE_INTERVAL_S;
    const toleranceMps2 = WEIGHT_TOLERANCE_RATIO * GRAVITY_MPS2;

    const [velocityMps, accelerationMps2, jerkMps3] = solveLeastSquares([
        [0, 1 / toleranceMps2, 0, 0],
        [0, 0, (2 * getTime(endIndex)) / toleranceMps2, 0],
        ...constraints.map((constraint) => {
            const [fromS, toS] = [getTime(constraint.startIndex), getTime(constraint.endIndex)];
            return [
                toS - fromS,
                (toS ** 2 - fromS ** 2) / 2,
                (toS ** 3 - fromS ** 3) / 6,
                constraint.riseM - getRise(initial, constraint.startIndex, constraint.endIndex),
            ].map((value) => value / constraint.toleranceM);
        }),
    ]);
    const massKg = expectedWeightN / GRAVITY_MPS2;
    const weightN = expectedWeightN - massKg * accelerationMps2;
    const impulse = initial.impulse - (massKg * velocityMps) / SAMPLE_INTERVAL_S;
    return createTrajectory(history, index, weightN, impulse, jerkMps3);
};
