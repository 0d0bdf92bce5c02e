import {
    createLinearScale,
    getExtent,
    getMean,
    type Interval,
    listTicks,
    type Point,
    type RepMetric,
    type RepValue,
    toPathData,
} from '@solemap/core';
import type { FC } from 'react';
import Svg from 'react-native-svg';

import { XAxis, YAxis } from '@/components/charts/axes';
import { ChartLine } from '@/components/charts/chart-line';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { usePlayback } from '../playback/playback-context';

export const REP_CHART_HEIGHT = 80;

const PLOT = { left: 40, top: 6, bottom: 58, inset: 12 };
const MAX_DOT_COUNT = 20;
const MAX_REP_STEP_COUNT = 7;

/** The axis spans at least this much, so that the usual scatter between reps looks small. */
const MIN_AXIS_SPANS: Record<RepMetric, number> = {
    leftShare: 0.1,
    heelShare: 0.2,
    durationMs: 1000,
};
/** The axis ends on multiples of what its labels can show. */
const AXIS_RESOLUTIONS: Record<RepMetric, number> = {
    leftShare: 0.01,
    heelShare: 0.05,
    durationMs: 100,
};

const getValueDomain = (metric: RepMetric, values: number[]): Interval => {
    const [min, max] = getExtent(values);
    const center = getMean([min, max]);
    const radius = Math.max(max - min, MIN_AXIS_SPANS[metric]) / 2;
    const resolution = AXIS_RESOLUTIONS[metric];
    const limit = metric === 'durationMs' ? Infinity : 1;
    return [
        Math.max(0, Math.floor((center - radius) / resolution) * resolution),
        Math.min(limit, Math.ceil((center + radius) / resolution) * resolution),
    ];
};

interface RepChartProps {
    metric: RepMetric;
    series: RepValue[];
    width: number;
    formatValue: (value: number) => string;
}

export const RepChart: FC<RepChartProps> = ({ metric, series, width, formatValue }) => {
    const theme = useAppTheme();
    const { formatNumber } = useFormat();
    const selectedRepIndex = usePlayback((state) => state.selectedRep?.repIndex);

    const points = series.map(({ repIndex, value }) => ({ x: repIndex, y: value }));
    const domain = getValueDomain(
        metric,
        series.map((rep) => rep.value),
    );
    const repDomain = getExtent(series.map((rep) => rep.repIndex));
    const scaleX = createLinearScale(repDomain, [PLOT.left + PLOT.inset, width - PLOT.inset]);
    const scaleY = createLinearScale(domain, [PLOT.bottom, PLOT.top]);
    const projectPoint = ({ x, y }: Point): Point => ({ x: scaleX(x), y: scaleY(y) });
    const toDotPathData = (dots: Point[]): string =>
        toPathData(
            dots.map((dot) => [dot]),
            projectPoint,
        );

    return (
        <Svg width={width} height={REP_CHART_HEIGHT}>
            <YAxis
                scale={scaleY}
                ticks={[...domain]}
                formatTick={formatValue}
                xRange={[PLOT.left, width]}
            />
            <XAxis
                scale={scaleX}
                ticks={listTicks(repDomain, MAX_REP_STEP_COUNT).filter(Number.isInteger)}
                formatTick={formatNumber}
                y={REP_CHART_HEIGHT - theme.space(1)}
            />
            <ChartLine
                pathData={toPathData([points], projectPoint)}
                color={theme.colors.accentText}
            />
            <ChartLine
                pathData={toDotPathData(points.length <= MAX_DOT_COUNT ? points : [])}
                color={theme.colors.accentText}
                strokeWidth={7}
            />
            <ChartLine
                pathData={toDotPathData(points.filter(({ x }) => x === selectedRepIndex))}
                color={theme.colors.text}
                strokeWidth={12}
            />
        </Svg>
    );
};
