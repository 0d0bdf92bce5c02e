import {
    convertFromKg,
    convertToKg,
    createLinearScale,
    DAY_MS,
    type DaySpan,
    getDayStartMs,
    getExtent,
    getWeekdayIndex,
    type Interval,
    listMonthKeys,
    listPeriodDays,
    listTicks,
    type Point,
    type Scale,
    type TrendMean,
    type Unit,
} from '@solemap/core';

import type { TrendSeries } from './trend-series';

export const PLOT_HEIGHT = 200;
const MARGIN = { top: 10, right: 12, bottom: 24, left: 36 };
/** Keeps the outermost points off the ends of the grid lines. */
const POINT_INSET = 8;
const MAX_STEP_COUNT = 5;
/** A width holds the longest label, which is Korean's, and a gap. */
const WEEKLY_TICKS = { dayCount: 7, labelWidth: 56 };
const MONTHLY_TICKS = { dayCount: 28, labelWidth: 36 };

/** An axis never zooms in further, so that ordinary scatter does not look like a change. */
const MIN_AXIS_LENGTH = { zoneShare: 0.2, leftShare: 0.1, mass: 10 };
const EVEN_LEFT_SHARE = 0.5;

interface Axis {
    domain: Interval;
    ticks: number[];
}

export interface PlotLayout {
    xRange: Interval;
    yRange: Interval;
    xScale: Scale;
    yScale: Scale;
    xTicks: number[];
    yTicks: number[];
    /** The plot coordinates of the series' points. */
    positions: Point[];
    meanPositions: Point[];
}

const createValueAxis = (values: number[], minLength: number, limit: number): Axis => {
    const [min, max] = getExtent(values);
    const padding = Math.max(minLength - (max - min), (max - min) * 0.15) / 2;
    const domain = [Math.max(0, min - padding), Math.min(limit, max + padding)] as const;
    return { domain, ticks: listTicks(domain, MAX_STEP_COUNT) };
};

/** The ticks are round in `unit`, and the axis is in kilograms. */
const createMassAxis = (valuesKg: number[], unit: Unit): Axis => {
    const values = valuesKg.map((kg) => convertFromKg(kg, unit));
    const { domain, ticks } = createValueAxis(values, MIN_AXIS_LENGTH.mass, Infinity);
    return {
        domain: [convertToKg(domain[0], unit), convertToKg(domain[1], unit)],
        ticks: ticks.map((tick) => convertToKg(tick, unit)),
    };
};

export const getTimeDomain = ({ firstDay, lastDay }: DaySpan): Interval => [
    getDayStartMs(firstDay),
    getDayStartMs(lastDay) + DAY_MS,
];

/** A span of one month is ticked by week, and a longer one by month. */
export const hasMonthlyTicks = ({ firstDay, lastDay }: DaySpan): boolean =>
    listMonthKeys(firstDay, lastDay).length > 2;

const createTimeAxis = (span: DaySpan, width: number): Axis => {
    const dayKeys = hasMonthlyTicks(span)
        ? listMonthKeys(span.firstDay, span.lastDay)
              .map((monthKey) => `${monthKey}-01`)
              .filter((dayKey) => dayKey >= span.firstDay)
        : listPeriodDays(span).filter((dayKey) => getWeekdayIndex(dayKey) === 0);
    const { dayCount, labelWidth } = hasMonthlyTicks(span) ? MONTHLY_TICKS : WEEKLY_TICKS;
    const tickDistance = (width * dayCount) / listPeriodDays(span).length;
    const stride = Math.ceil(labelWidth / tickDistance);
    return {
        domain: getTimeDomain(span),
        ticks: dayKeys
            .filter((_, index) => (dayKeys.length - 1 - index) % stride === 0)
            .map(getDayStartMs),
    };
};

const createYAxis = ({ chart, points }: TrendSeries, unit: Unit): Axis => {
    const values = points.map((point) => point.value);
    if (chart.metric === 'topLoad') return createMassAxis(values, unit);
    return chart.metric === 'leftShare'
        ? createValueAxis([...values, EVEN_LEFT_SHARE], MIN_AXIS_LENGTH.leftShare, 1)
        : createValueAxis(values, MIN_AXIS_LENGTH.zoneShare, 1);
};

/** `series` must have at least one point. */
export const createPlotLayout = (
    series: TrendSeries,
    span: DaySpan,
    unit: Unit,
    width: number,
): PlotLayout => {
    const { axis } = series.chart;
    const [left, right] = [MARGIN.left, width - MARGIN.right];
    const yRange = [PLOT_HEIGHT - MARGIN.bottom, MARGIN.top] as const;
    const xAxis =
        axis === 'timeMs'
            ? createTimeAxis(span, right - left - 2 * POINT_INSET)
            : createMassAxis(
                  series.points.map((point) => point.loadKg),
                  unit,
              );
    const yAxis = createYAxis(series, unit);
    const xScale = createLinearScale(xAxis.domain, [left + POINT_INSET, right - POINT_INSET]);
    const yScale = createLinearScale(yAxis.domain, yRange);
    const projectPoint = (point: TrendMean): Point => ({
        x: xScale(point[axis]),
        y: yScale(point.value),
    });

    return {
        xRange: [left, right],
        yRange,
        xScale,
        yScale,
        xTicks: xAxis.ticks,
        yTicks: yAxis.ticks,
        positions: series.points.map(projectPoint),
        meanPositions: series.means.map(projectPoint),
    };
};

/** Returns the index of the position nearest to `target`, the last of equals. */
export const findNearestIndex = (positions: Point[], target: Point): number => {
    const distances = positions.map(({ x, y }) => Math.hypot(x - target.x, y - target.y));
    return distances.reduce(
        (nearestIndex, distance, index) =>
            distance <= distances[nearestIndex] ? index : nearestIndex,
        0,
    );
};

/** Keeps one position for each pixel, which bounds the size of a path by the size of the plot. */
export const dropOverlappingPositions = (positions: Point[]): Point[] => [
    ...new Map(
        positions.map((position) => [
            Math.round(position.x) * PLOT_HEIGHT + Math.round(position.y),
            position,
        ]),
    ).values(),
];
