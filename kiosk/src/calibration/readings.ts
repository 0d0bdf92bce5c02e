import { getMean, getQuantile } from '@solemap/core';

import type { Row } from './row-collector';

/** A response is a change of at least this many interquartile ranges of the column's noise. */
const MIN_RESPONSE_TO_NOISE_RATIO = 10;
/** The halves of a steady reading differ by less than this share of its largest response. */
const MAX_UNSTEADY_SHARE = 0.01;
const MAX_UNSTEADY_TO_NOISE_RATIO = 4;

/** Each column's value on the empty platform. It is NaN for a column that cannot be a sensor. */
export interface Baseline {
    values: number[];
    noises: number[];
}

export interface Reading {
    /** Each column's change from the baseline. */
    deltas: number[];
    /** The column with the largest response. */
    peakColumn: number;
}

/** The numbers of each column, or none if it mostly holds something else. */
export const listColumns = (rows: Row[]): number[][] => {
    const columnCount = getQuantile(
        rows.map(({ values }) => values.length),
        0.5,
    );
    return Array.from({ length: columnCount }, (_, column) => {
        const numbers = rows.map(({ values }) => values[column]).filter(Number.isFinite);
        return numbers.length > rows.length / 2 ? numbers : [];
    });
};

/** The interquartile mean, which ignores glitches. */
const getLevel = (values: number[]): number => {
    const trimCount = Math.floor(values.length / 4);
    return getMean(
        values
            .toSorted((first, second) => first - second)
            .slice(trimCount, values.length - trimCount),
    );
};

/** The interquartile range. */
const getSpread = (values: number[]): number =>
    getQuantile(values, 0.75) - getQuantile(values, 0.25);

/** Half a unit of the last printed digit, which is the noise of a column that prints a constant. */
const getRoundingError = (values: number[]): number =>
    0.5 / 10 ** Math.max(...values.map((value) => String(value).split('.')[1]?.length ?? 0));

const splitHalves = (values: number[]): number[][] => [
    values.slice(0, values.length / 2),
    values.slice(values.length / 2),
];

/** The difference between the first and the second half of `values`. */
export const getLevelChange = (values: number[]): number => {
    const [first, second] = splitHalves(values).map(getLevel);
    return Math.abs(second - first);
};

/** Returns null if the platform moved, which takes more than one column with it. */
export const readBaseline = (rows: Row[], excludedColumns: number[]): Baseline | null => {
    const columns = listColumns(rows).map((values, column) =>
        excludedColumns.includes(column) ? [] : values,
    );
    const movingColumns = columns.filter((values) => {
        const noise = getMean(
            values.slice(1).map((value, index) => Math.abs(value - values[index])),
        );
        return getLevelChange(values) > MAX_UNSTEADY_TO_NOISE_RATIO * noise;
    });
    return movingColumns.length > 1
        ? null
        : { values: columns.map(getLevel), noises: columns.map(getSpread) };
};

export const readLoad = (rows: Row[], baseline: Baseline): Reading | 'empty' | 'unsteady' => {
    const columns = listColumns(rows);
    const deltas = columns.map((values, column) => getLevel(values) - baseline.values[column]);
    const responses = deltas.map(Math.abs).map((delta, column) => {
        const noise = Math.max(baseline.noises[column], getRoundingError(columns[column]));
        return delta > MIN_RESPONSE_TO_NOISE_RATIO * noise ? delta : 0;
    });
    const peakResponse = Math.max(...responses);
    if (peakResponse === 0) return 'empty';
    const isUnsteady = columns.some(
        (values, column) =>
            responses[column] > 0 &&
            Math.max(getLevelChange(values), getSpread(values) / MAX_UNSTEADY_TO_NOISE_RATIO) >
                MAX_UNSTEADY_SHARE * peakResponse + baseline.noises[column],
    );
    return isUnsteady ? 'unsteady' : { deltas, peakColumn: responses.indexOf(peakResponse) };
};

/**
 * Returns the gain of each sensor with which every weighing sums to `weightN`. `deltas[i][j]` is the
 * response of sensor j to the weight on sensor i: a plate passes some of it to the other corners.
 */
export const solveGains = (deltas: number[][], weightN: number): number[] => {
    const rows = deltas.map((row) => [...row, weightN]);
    // Gauss-Jordan elimination. Each row's largest value is on the diagonal, so it needs no pivoting.
    for (const pivot of rows.keys()) {
        const pivotRow = rows[pivot].map((value) => value / rows[pivot][pivot]);
        for (const [index, row] of rows.entries()) {
            rows[index] =
                index === pivot
                    ? pivotRow
                    : row.map((value, column) => value - row[pivot] * pivotRow[column]);
        }
    }
    return rows.map((row) => row[deltas.length]);
};
