import { clampValue, getMean, getQuantile } from '@solemap/core';

import { describeInputProblem } from '../input/input-problem';
import { findRateProblem } from '../input/rate-monitor';
import {
    MS_PER_TIME_UNIT,
    type PlatformTime,
    SAMPLE_RATE_RANGE_HZ,
    type TimeUnit,
} from '../platform/platform';
import { getLevelChange, listColumns } from './readings';
import type { Row, RowCollector } from './row-collector';

const PROBE_MS = 1500;
/** Displacement grows with the square of the interval, so the rate is measured for longer. */
const RATE_MEASUREMENT_MS = 5000;
const MIN_ROW_COUNT = 10;
/** Leaves room for a cut-off line and a wrap of the counter. */
const MIN_ORDERED_SHARE = 0.85;
/** A time in whole ms rises on every second line at 2,000 Hz. */
const MIN_RISING_SHARE = 0.4;
/** Sample intervals lie within one factor of 1,000 below this, so a step's size gives its unit. */
const MAX_INTERVAL_MS = 300;
const MAX_COUNTER_RATE_ERROR = 0.05;

export interface Timing {
    time: PlatformTime;
    sampleRateHz: number;
    /** Clocks and line counters, which cannot be sensors. */
    risingColumns: number[];
}

/** Returns the mean increase per line, or null unless `values` keep rising. */
const getRisingStep = (values: number[]): number | null => {
    const steps = values.slice(1).map((value, index) => value - values[index]);
    const orderedSteps = steps.filter((step) => step >= 0);
    const risingSteps = steps.filter((step) => step > 0);
    if (orderedSteps.length < steps.length * MIN_ORDERED_SHARE) return null;
    if (risingSteps.length <= steps.length * MIN_RISING_SHARE) return null;
    const maxStep = 2 * getQuantile(risingSteps, 0.5);
    return getMean(orderedSteps.filter((step) => step <= maxStep));
};

const inferUnit = (step: number): TimeUnit =>
    (['s', 'ms'] as const).find((unit) => step * MS_PER_TIME_UNIT[unit] < MAX_INTERVAL_MS) ?? 'us';

/** Compares the two halves of `rows`, which averages out the port's buffering. */
const getArrivalRateHz = (rows: Row[]): number =>
    ((rows.length / 2) * 1000) / getLevelChange(rows.map(({ receivedAtMs }) => receivedAtMs));

const collectRowsFor = (collectRows: RowCollector, durationMs: number): Promise<Row[]> =>
    collectRows(
        (rows) =>
            rows.length >= MIN_ROW_COUNT &&
            rows[rows.length - 1].receivedAtMs - rows[0].receivedAtMs >= durationMs,
    );

/** Returns the rate within the supported range, or throws if it is too far outside. */
const checkRate = (rateHz: number): number => {
    const problem = findRateProblem(rateHz);
    if (problem) throw new Error(describeInputProblem(problem));
    const { min, max } = SAMPLE_RATE_RANGE_HZ;
    return clampValue(Number(rateHz.toFixed(1)), min, max);
};

/** Finds the time column and its unit, or else measures the rate at which lines arrive. */
export const measureTiming = async (collectRows: RowCollector): Promise<Timing> => {
    const rows = await collectRowsFor(collectRows, PROBE_MS);
    const arrivalRateHz = getArrivalRateHz(rows);
    const candidates = listColumns(rows).flatMap((values, column) => {
        const step = getRisingStep(values);
        if (step === null) return [];
        const unit = inferUnit(step);
        const rateHz = 1000 / (step * MS_PER_TIME_UNIT[unit]);
        return { column, unit, step, rateHz, error: Math.abs(Math.log(rateHz / arrivalRateHz)) };
    });
    const risingColumns = candidates.map(({ column }) => column);
    const [clock] = candidates
        // A line counter looks like milliseconds at 1,000 Hz.
        .filter(
            ({ step, error }) =>
                Math.abs(step - 1) > MAX_COUNTER_RATE_ERROR || error < MAX_COUNTER_RATE_ERROR,
        )
        .sort((first, second) => first.error - second.error);

    if (clock) {
        const { column, unit, rateHz } = clock;
        return { time: { column, unit }, sampleRateHz: checkRate(rateHz), risingColumns };
    }
    const sampleRateHz = checkRate(
        getArrivalRateHz(await collectRowsFor(collectRows, RATE_MEASUREMENT_MS)),
    );
    return { time: { sampleRateHz }, sampleRateHz, risingColumns };
};
