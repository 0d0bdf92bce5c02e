import {
    type Exercise,
    findTrendChange,
    getMeansByDay,
    getMeansByLoad,
    getShareTrend,
    getTopLoadTrend,
    type SessionSet,
    type TrendChange,
    type TrendMean,
    type TrendPoint,
} from '@solemap/core';

/** `axis` names the field of a `TrendPoint` that runs along x. */
export const TREND_CHARTS = [
    { id: 'toeByTime', metric: 'toe', axis: 'timeMs' },
    { id: 'heelByTime', metric: 'heel', axis: 'timeMs' },
    { id: 'balanceByTime', metric: 'leftShare', axis: 'timeMs' },
    { id: 'topLoadByTime', metric: 'topLoad', axis: 'timeMs' },
    { id: 'toeByLoad', metric: 'toe', axis: 'loadKg' },
    { id: 'heelByLoad', metric: 'heel', axis: 'loadKg' },
    { id: 'balanceByLoad', metric: 'leftShare', axis: 'loadKg' },
] as const;

export type TrendChart = (typeof TREND_CHARTS)[number];

export interface TrendSeries {
    chart: TrendChart;
    /** In the order of the chart's axis. */
    points: TrendPoint[];
    means: TrendMean[];
    change: TrendChange | null;
}

export const createTrendSeries = (
    chart: TrendChart,
    sets: SessionSet[],
    exercise: Exercise,
    timeZone: string,
): TrendSeries => {
    if (chart.metric === 'topLoad') {
        const points = getTopLoadTrend(sets, exercise, timeZone);
        // A body-weight day keeps its point, but the line does not drop to 0 for it.
        return { chart, points, means: points.filter((point) => point.value > 0), change: null };
    }
    const { metric, axis } = chart;
    const points = getShareTrend(sets, exercise, metric, timeZone).sort(
        (first, second) => first[axis] - second[axis],
    );
    const means = axis === 'timeMs' ? getMeansByDay(points) : getMeansByLoad(points);
    return { chart, points, means, change: findTrendChange(points, metric, axis) };
};
