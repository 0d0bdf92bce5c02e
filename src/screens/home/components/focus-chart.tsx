import {
    createLinearScale,
    EVEN_LEFT_SHARE,
    type FocusMeasure,
    type FocusProgress,
    getExtent,
    getMinMeanDifference,
    isBalanceMeasure,
    toPathData,
} from '@solemap/core';
import type { FC } from 'react';
import Svg from 'react-native-svg';

import { ChartLabel } from '@/components/charts/axes';
import { ChartLine } from '@/components/charts/chart-line';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useCardWidth } from '@/hooks/use-card-width';
import { useMeasureFormat } from '@/hooks/use-measure-format';

const HEIGHT = 64;
const DOT_SIZE = 7;
const LABEL_WIDTH = 52;
/** The least number of days that the width is divided into, so that the first dots stay close. */
const MIN_SLOT_COUNT = 7;
/** The least extent on each side of the data's middle, in smallest differences. */
const MIN_HALF_RANGE = 1.5;

interface FocusChartProps {
    measure: FocusMeasure;
    /** Has at least one day. */
    progress: FocusProgress;
}

/** A dot for each training day, against even or the first value. The card's texts give the numbers. */
export const FocusChart: FC<FocusChartProps> = ({ measure, progress: { days, finding } }) => {
    const { colors, typography } = useAppTheme();
    const { formatMeasureValue } = useMeasureFormat();
    const width = useCardWidth();
    const plotWidth = width - LABEL_WIDTH;
    const windows = 'first' in finding ? finding : null;

    const reference = isBalanceMeasure(measure)
        ? EVEN_LEFT_SHARE
        : (windows?.first ?? days[0]).value;
    const [min, max] = getExtent([reference, ...days.map(({ value }) => value)]);
    const padding = Math.max(0, MIN_HALF_RANGE * getMinMeanDifference(measure) - (max - min) / 2);
    const xScale = createLinearScale(
        [0, Math.max(days.length, MIN_SLOT_COUNT) - 1],
        [DOT_SIZE / 2, plotWidth - DOT_SIZE / 2],
    );
    const yScale = createLinearScale([min - padding, max + padding], [HEIGHT - DOT_SIZE, DOT_SIZE]);

    const dots = days.map(({ day, value }, index) => ({
        x: xScale(index),
        y: yScale(value),
        isInWindow: !windows || day <= windows.first.lastDay || day >= windows.last.firstDay,
    }));

    return (
        <Svg aria-hidden testID="focus-chart" width={width} height={HEIGHT}>
            <ChartLine
                pathData={`M0 ${yScale(reference)}H${plotWidth}`}
                color={colors.outline}
                strokeWidth={1}
                dashArray={[2, 4]}
            />
            <ChartLabel
                x={width}
                y={yScale(reference) + typography.tick.fontSize / 3}
                textAnchor="end"
            >
                {formatMeasureValue(measure, reference)}
            </ChartLabel>
            {[false, true].map((isInWindow) => (
                <ChartLine
                    key={String(isInWindow)}
                    pathData={toPathData(
                        dots.filter((dot) => dot.isInWindow === isInWindow).map((dot) => [dot]),
                        (point) => point,
                    )}
                    color={isInWindow ? colors.accentText : colors.outline}
                    strokeWidth={isInWindow ? DOT_SIZE : DOT_SIZE - 2}
                />
            ))}
        </Svg>
    );
};
