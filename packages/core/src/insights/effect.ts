import { DAY_MS, type DayKey, getDayKey, getDayStartMs } from '../calendar';
import type { FocusMeasure, SessionSet } from '../contract';
import { groupItems } from '../group-items';
import { getMean, getTwoSidedPValue, sumValues } from '../statistics';
import { eliminateColumns, getCrossProducts, type Matrix } from './least-squares';
import { getMeasureValue } from './measures';

// A regression of one measure on a regressor and the load, with a random intercept for each day.
// What differs only between days is tested against the scatter of days, however many sets they have.

const [LOAD, CURVATURE, DRIFT, REGRESSOR, VALUE] = [0, 1, 2, 3, 4];
const COVARIATES = [LOAD, CURVATURE, DRIFT];
const COLUMNS = [...COVARIATES, REGRESSOR, VALUE];
/**
 * The prior standard deviation of each covariate's coefficient, in units of `minDifference`: per
 * kilogram, per squared standard deviation of the load, and per `DRIFT_UNIT_MS`. It matters only
 * where the data cannot separate that covariate from the regressor.
 */
const PRIOR_DEVIATIONS = [0.4, 0.18, 4];
const DRIFT_UNIT_MS = 84 * DAY_MS;
/** The lower bound of a residual standard deviation, in units of `minDifference`. */
const MIN_RESIDUAL_DEVIATION = 0.2;

/** The measure of one work set, or the mean of a day's. */
export interface Observation {
    day: DayKey;
    loadKg: number;
    value: number;
}

/** The variation of sets within their days, or that of the days' means. */
interface Stratum {
    products: Matrix;
    variance: number;
    degreesOfFreedom: number;
}

interface DayModel {
    days: { day: DayKey; meanRow: number[]; weight: number }[];
    setStratum: Stratum;
    /** The smallest difference that is put into words. It gives the priors their scale. */
    minDifference: number;
}

interface Effect {
    /** The difference in the measure for one unit of the regressor, at the same load. */
    size: number;
    /** Two-sided. */
    pValue: number;
    /** Each day's mean, without the part that the covariates explain. */
    adjustedDays: Observation[];
}

export const listObservations = (
    sets: readonly SessionSet[],
    measure: FocusMeasure,
    timeZone: string,
): Observation[] =>
    sets.flatMap((set) => {
        const value = getMeasureValue(set, measure);
        return value === null ? [] : { day: getDayKey(set, timeZone), loadKg: set.loadKg, value };
    });

const getDotProduct = (first: number[], second: number[]): number =>
    first.reduce((sum, value, index) => sum + value * second[index], 0);

const getMeanRow = (rows: Matrix, weights = rows.map(() => 1)): number[] => {
    const weightSum = sumValues(weights);
    return COLUMNS.map(
        (column) =>
            rows.reduce((sum, row, index) => sum + weights[index] * row[column], 0) / weightSum,
    );
};

const centerRow = (row: number[], meanRow: number[], scale = 1): number[] =>
    row.map((value, column) => scale * (value - meanRow[column]));

const createStratum = (rows: Matrix, meanCount: number, minDifference: number): Stratum => {
    const products = getCrossProducts(rows);
    const { matrix, rank } = eliminateColumns(products, [LOAD, REGRESSOR]);
    const degreesOfFreedom = rows.length - meanCount - rank;
    const minVariance = (MIN_RESIDUAL_DEVIATION * minDifference) ** 2;
    const variance = Math.max(minVariance, matrix[VALUE][VALUE] / degreesOfFreedom);
    return { products, variance, degreesOfFreedom };
};

/**
 * With `group`, a subset of `observations`, the regressor is the membership in it, and a steady
 * drift over time is one more covariate.
 */
export const createDayModel = (
    observations: readonly Observation[],
    minDifference: number,
    group?: ReadonlySet<Observation>,
): DayModel => {
    const meanLoadKg = getMean(observations.map(({ loadKg }) => loadKg));
    const loadVariance = getMean(observations.map(({ loadKg }) => (loadKg - meanLoadKg) ** 2));
    const days = Array.from(
        groupItems(observations, ({ day }) => day),
        ([day, items]) => {
            const drift = group ? getDayStartMs(day) / DRIFT_UNIT_MS : 0;
            const rows = items.map((item) => [
                item.loadKg,
                (item.loadKg - meanLoadKg) ** 2 / Math.max(1, loadVariance),
                drift,
                group?.has(item) ? 1 : 0,
                item.value,
            ]);
            // The precision of the day's mean, if days and sets have equal variances.
            const weight = rows.length / (rows.length + 1);
            return { day, rows, meanRow: getMeanRow(rows), weight };
        },
    );
    const setRows = days.flatMap(({ rows, meanRow }) => rows.map((row) => centerRow(row, meanRow)));
    return { days, setStratum: createStratum(setRows, days.length, minDifference), minDifference };
};

/** Satterthwaite's approximation for the estimate `contrast`, whose precision is `precision`. */
const getDegreesOfFreedom = (strata: Stratum[], contrast: number[], precision: number): number => {
    const terms = strata.map(({ products, variance, degreesOfFreedom }) => {
        const squareSum = getDotProduct(
            contrast,
            products.map((row) => getDotProduct(contrast, row)),
        );
        return (squareSum / variance / precision) ** 2 / degreesOfFreedom;
    });
    const maxCount = sumValues(strata.map((stratum) => stratum.degreesOfFreedom));
    return Math.min(maxCount, Math.round(1 / sumValues(terms)));
};

/**
 * Estimates the effect of the model's group, or else of `getDayRegressor`. The regressor must not
 * be constant.
 */
export const estimateEffect = (
    { days, setStratum, minDifference }: DayModel,
    getDayRegressor?: (day: DayKey) => number,
): Effect => {
    const meanRows = days.map(({ day, meanRow }) =>
        meanRow.map((mean, column) =>
            column === REGRESSOR && getDayRegressor ? getDayRegressor(day) : mean,
        ),
    );
    const weights = days.map(({ weight }) => weight);
    const grandMean = getMeanRow(meanRows, weights);
    const dayRows = meanRows.map((row, index) =>
        centerRow(row, grandMean, Math.sqrt(weights[index])),
    );
    // A stratum that has too few rows to estimate its own variance is no evidence.
    const strata = [setStratum, createStratum(dayRows, 1, minDifference)].filter(
        ({ degreesOfFreedom }) => degreesOfFreedom > 0,
    );

    const information = COLUMNS.map((row) =>
        COLUMNS.map((column) =>
            sumValues(strata.map(({ products, variance }) => products[row][column] / variance)),
        ),
    );
    for (const column of COVARIATES) {
        information[column][column] += (PRIOR_DEVIATIONS[column] * minDifference) ** -2;
    }

    const { matrix } = eliminateColumns(information, COVARIATES);
    const precision = matrix[REGRESSOR][REGRESSOR];
    const size = matrix[REGRESSOR][VALUE] / precision;
    const contrast = [...COVARIATES.map((row) => -matrix[row][REGRESSOR]), 1];
    const slopes = COVARIATES.map((row) => matrix[row][VALUE] + size * contrast[row]);
    return {
        size,
        pValue: getTwoSidedPValue(
            size * Math.sqrt(precision),
            getDegreesOfFreedom(strata, contrast, precision),
        ),
        adjustedDays: days.map(({ day, meanRow }) => ({
            day,
            loadKg: meanRow[LOAD],
            value: meanRow[VALUE] - getDotProduct(slopes, meanRow),
        })),
    };
};
