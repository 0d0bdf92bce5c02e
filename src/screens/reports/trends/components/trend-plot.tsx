import { getExtent, type Point } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { ChartFrame } from '@/components/charts/chart-frame';
import { useFormat } from '@/hooks/use-format';

import { useChartColor } from '../hooks/use-chart-color';
import { useTrendText } from '../hooks/use-trend-text';
import { createPlotLayout, findNearestIndex, PLOT_HEIGHT } from '../plot-layout';
import { TrendCanvas, type TrendCanvasProps } from './trend-canvas';

const MARKER_SIZE = 16;
/** A finger that travels further is scrolling. */
const MAX_TAP_DISTANCE = 12;

const styles = StyleSheet.create((theme) => ({
    marker: ({ x, y }: Point) => ({
        position: 'absolute',
        left: x - MARKER_SIZE / 2,
        top: y - MARKER_SIZE / 2,
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        padding: 2,
        borderWidth: 2,
        borderRadius: theme.radius.pill,
        borderColor: theme.colors.text,
        backgroundColor: theme.colors.card,
    }),
    dot: (color: string) => ({ flex: 1, borderRadius: theme.radius.pill, backgroundColor: color }),
}));

interface TrendPlotProps extends TrendCanvasProps {
    selectedIndex: number;
    onPointPress: (index: number) => void;
}

/** The whole plot is one touch target, and a tap goes to the nearest point. */
const PlotSurface: FC<TrendPlotProps & { width: number }> = ({
    series,
    span,
    missingMonthKeys,
    selectedIndex,
    onPointPress,
    width,
}) => {
    const { unit } = useFormat();
    const color = useChartColor(series.chart);
    const layout = createPlotLayout(series, span, unit, width);

    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart((event) => onPointPress(findNearestIndex(layout.positions, event)));

    return (
        <GestureDetector gesture={tap} touchAction="pan-y">
            <View aria-hidden collapsable={false}>
                <TrendCanvas
                    series={series}
                    span={span}
                    missingMonthKeys={missingMonthKeys}
                    layout={layout}
                    width={width}
                />
                <View testID="trend-marker" style={styles.marker(layout.positions[selectedIndex])}>
                    <View style={styles.dot(color)} />
                </View>
            </View>
        </GestureDetector>
    );
};

export const TrendPlot: FC<TrendPlotProps> = (props) => {
    const { t } = useTranslation('trends');
    const { formatNumber } = useFormat();
    const { formatValue } = useTrendText();
    const { chart, points } = props.series;
    const [min, max] = getExtent(points.map((point) => point.value));
    const summary = t('summary', {
        chart: t(`chart.${chart.id}`),
        count: points.length,
        setCount: formatNumber(points.length),
        min: formatValue(chart, min),
        max: formatValue(chart, max),
    });

    return (
        <ChartFrame isInteractive summary={summary} height={PLOT_HEIGHT}>
            {(width) => <PlotSurface {...props} width={width} />}
        </ChartFrame>
    );
};
