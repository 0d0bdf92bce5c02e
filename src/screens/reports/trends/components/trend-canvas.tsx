import {
    clampValue,
    convertFromKg,
    type DaySpan,
    getMonthSpan,
    type MonthKey,
    type Point,
    toDayKey,
    toPathData,
} from '@solemap/core';
import type { FC } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ChartLabel, XAxis, YAxis } from '@/components/charts/axes';
import { ChartLine } from '@/components/charts/chart-line';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { useChartColor } from '../hooks/use-chart-color';
import {
    dropOverlappingPositions,
    getTimeDomain,
    hasMonthlyTicks,
    PLOT_HEIGHT,
    type PlotLayout,
} from '../plot-layout';
import type { TrendSeries } from '../trend-series';

export const CHANGE_DASH_ARRAY = [2, 5];
/** From this count on, points are drawn smaller. */
const DENSE_POINT_COUNT = 150;
const LABEL_BASELINE = PLOT_HEIGHT - 4;

export interface TrendCanvasProps {
    series: TrendSeries;
    span: DaySpan;
    missingMonthKeys: MonthKey[];
}

export const TrendCanvas: FC<TrendCanvasProps & { layout: PlotLayout; width: number }> = ({
    series: { chart, change },
    span,
    missingMonthKeys,
    layout: { xRange, yRange, xScale, yScale, xTicks, yTicks, positions, meanPositions },
    width,
}) => {
    const { colors } = useAppTheme();
    const color = useChartColor(chart);
    const { unit, formatDay, formatNumber, formatPercent } = useFormat();
    const [bottom, top] = yRange;
    const isTimeAxis = chart.axis === 'timeMs';
    const isTopLoad = chart.metric === 'topLoad';

    const dayStyle = hasMonthlyTicks(span) ? 'month' : 'tick';
    const formatTimeTick = (timeMs: number): string => formatDay(toDayKey(timeMs), dayStyle);
    const formatMassTick = (kg: number): string => formatNumber(convertFromKg(kg, unit));
    const getPathData = (polylines: Point[][]): string => toPathData(polylines, (point) => point);

    const getMonthBand = (monthKey: MonthKey): string => {
        const [left, right] = getTimeDomain(getMonthSpan(monthKey)).map((timeMs) =>
            Math.round(clampValue(xScale(timeMs), ...xRange)),
        );
        return `M${left} ${top}H${right}V${bottom}H${left}Z`;
    };

    return (
        <Svg width={width} height={PLOT_HEIGHT}>
            {isTimeAxis && missingMonthKeys.length > 0 ? (
                <Path d={missingMonthKeys.map(getMonthBand).join('')} fill={colors.raised} />
            ) : null}
            <YAxis
                scale={yScale}
                ticks={yTicks}
                xRange={xRange}
                formatTick={isTopLoad ? formatMassTick : formatPercent}
            />
            <XAxis
                scale={xScale}
                ticks={xTicks}
                y={LABEL_BASELINE}
                formatTick={isTimeAxis ? formatTimeTick : formatMassTick}
            />
            {isTimeAxis ? null : (
                <ChartLabel x={0} y={LABEL_BASELINE} textAnchor="start">
                    {unit}
                </ChartLabel>
            )}
            {change ? (
                <ChartLine
                    testID="trend-change"
                    pathData={`M${xRange[0]} ${yScale(change.meanBefore)}H${xScale(change.splitAt)}V${yScale(change.meanAfter)}H${xRange[1]}`}
                    color={colors.text}
                    strokeWidth={1.5}
                    dashArray={CHANGE_DASH_ARRAY}
                />
            ) : null}
            <ChartLine
                testID="trend-points"
                pathData={getPathData(dropOverlappingPositions(positions).map((point) => [point]))}
                color={isTopLoad ? color : colors.outline}
                strokeWidth={positions.length < DENSE_POINT_COUNT ? 5 : 3}
            />
            <ChartLine pathData={getPathData([meanPositions])} color={color} strokeWidth={2.5} />
        </Svg>
    );
};
