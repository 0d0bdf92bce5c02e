import type { ShareMetric } from '../analysis/share-metrics';
import { fitLine, sumValues } from '../statistics';
import { getLoadKey } from '../units/mass';
import { getMinShareDifference, MAX_P_VALUE, reachesThreshold } from './thresholds';
import { getMeansByDay, type TrendMean, type TrendPoint } from './trends';

const MIN_SIDE_SAMPLE_COUNT = 2;

type TrendAxis = 'timeMs' | 'loadKg';

export interface TrendChange {
    /** The first time or load of the second part. */
    splitAt: number;
    meanBefore: number;
    meanAfter: number;
}

/** Returns the split of sorted `samples` into two parts whose means explain the most variance. */
const findBestSplit = (samples: readonly TrendMean[], axis: TrendAxis): TrendChange | null => {
    const keys = samples.map(({ timeMs, loadKg }) =>
        axis === 'timeMs' ? timeMs : getLoadKey(loadKg),
    );
    const totalSum = sumValues(samples.map((sample) => sample.value));
    let bestSplit: TrendChange | null = null;
    let bestScore = 0;
    let sumBefore = 0;

    for (const [countBefore, sample] of samples.entries()) {
        const countAfter = samples.length - countBefore;
        const meanBefore = sumBefore / countBefore;
        const meanAfter = (totalSum - sumBefore) / countAfter;
        sumBefore += sample.value;
        if (Math.min(countBefore, countAfter) < MIN_SIDE_SAMPLE_COUNT) continue;
        if (keys[countBefore] === keys[countBefore - 1]) continue;

        const score = countBefore * countAfter * (meanAfter - meanBefore) ** 2;
        if (score > bestScore) {
            bestScore = score;
            bestSplit = { splitAt: sample[axis], meanBefore, meanAfter };
        }
    }
    return bestSplit;
};

/** Returns the day or load at which `metric` moves, if it moves by more than its scatter. */
export const findTrendChange = (
    points: readonly TrendPoint[],
    metric: ShareMetric,
    axis: TrendAxis,
): TrendChange | null => {
    // The sets of one day resemble each other, so over time they count as one sample.
    const samples = (axis === 'timeMs' ? getMeansByDay(points) : [...points]).sort(
        (first, second) => first[axis] - second[axis],
    );
    const split = findBestSplit(samples, axis);
    if (!split) return null;

    const xs = samples.map((sample) => sample[axis]);
    const { slope, pValue } = fitLine(
        xs,
        samples.map((sample) => sample.value),
    );
    const fittedChange = slope * (xs[xs.length - 1] - xs[0]);
    const splitChange = split.meanAfter - split.meanBefore;
    const threshold = getMinShareDifference(metric);
    // On a straight line, the means of the two halves differ by half of the whole change.
    const isChange =
        pValue < MAX_P_VALUE &&
        fittedChange * splitChange > 0 &&
        reachesThreshold(fittedChange, threshold) &&
        reachesThreshold(splitChange, threshold / 2);
    return isChange ? split : null;
};
