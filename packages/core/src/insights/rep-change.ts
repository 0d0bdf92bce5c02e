import type { Analysis } from '../contract';
import { fitLine, getMean } from '../statistics';
import { getMinShareDifference, MAX_P_VALUE, reachesThreshold } from './thresholds';

export const REP_METRICS = ['leftShare', 'heelShare', 'durationMs'] as const;
export type RepMetric = (typeof REP_METRICS)[number];

const MIN_REP_COUNT = 4;
const MIN_DURATION_CHANGE_RATIO = 0.2;

export interface RepValue {
    repIndex: number;
    value: number;
}

export interface RepChange {
    metric: RepMetric;
    direction: 'increase' | 'decrease';
    first: RepValue;
    last: RepValue;
    /** The number of counted reps from `first` to `last`, both included. */
    repCount: number;
}

interface TestedChange {
    change: RepChange;
    pValue: number;
    tStatistic: number;
}

/** Leaves out the reps that have no value for `metric`. */
export const getRepSeries = (analysis: Analysis, metric: RepMetric): RepValue[] =>
    analysis.perRep.flatMap((rep, index) => {
        const value =
            metric === 'leftShare' ? analysis.metrics.perRep[index].leftShare : rep[metric];
        return value === null ? [] : { repIndex: rep.repIndex, value };
    });

/** A first pull from the floor is not comparable with later reps that include the lowering. */
const listComparableReps = (analysis: Analysis, metric: RepMetric): RepValue[] => {
    const isOnlyFirstFromFloor = analysis.metrics.perRep.every(
        (rep, index) => (rep.descentMs === 0) === (index === 0),
    );
    return getRepSeries(analysis, metric).filter(
        (rep) => !isOnlyFirstFromFloor || rep.repIndex > analysis.perRep[0].repIndex,
    );
};

const getMinChange = (metric: RepMetric, values: readonly number[]): number =>
    metric === 'durationMs'
        ? MIN_DURATION_CHANGE_RATIO * getMean(values)
        : getMinShareDifference(metric === 'heelShare' ? 'heel' : metric);

const testChange = (analysis: Analysis, metric: RepMetric): TestedChange | null => {
    const reps = listComparableReps(analysis, metric);
    if (reps.length < MIN_REP_COUNT) return null;

    const repIndices = reps.map((rep) => rep.repIndex);
    const values = reps.map((rep) => rep.value);
    const { slope, pValue, tStatistic } = fitLine(repIndices, values);
    const [first, last] = [reps[0], reps[reps.length - 1]];
    const isChange =
        pValue < MAX_P_VALUE &&
        reachesThreshold(slope * (last.repIndex - first.repIndex), getMinChange(metric, values)) &&
        Math.sign(last.value - first.value) === Math.sign(slope);
    if (!isChange) return null;

    const direction = slope > 0 ? 'increase' : 'decrease';
    const repCount = analysis.perRep.filter(
        ({ repIndex }) => repIndex >= first.repIndex && repIndex <= last.repIndex,
    ).length;
    return { change: { metric, direction, first, last, repCount }, pValue, tStatistic };
};

/** Lists the changes across the reps by ascending p-value. Noise can hide a change. */
export const listRepChanges = (analysis: Analysis): RepChange[] => {
    const changes = REP_METRICS.flatMap((metric) => testChange(analysis, metric) ?? []);
    // P-values this close differ only by rounding error, as when both are near 0.
    changes.sort((first, second) =>
        Math.abs(first.pValue - second.pValue) < 1e-12
            ? second.tStatistic - first.tStatistic
            : first.pValue - second.pValue,
    );
    return changes.map(({ change }) => change);
};

/** Returns the best-supported change across the reps. */
export const findRepChange = (analysis: Analysis): RepChange | null =>
    listRepChanges(analysis)[0] ?? null;
