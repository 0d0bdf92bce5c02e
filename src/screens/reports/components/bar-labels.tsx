import { getWeekdayIndex } from '@solemap/core';
import { type FC, Fragment } from 'react';

import { ChartLabel, YAxis } from '@/components/charts/axes';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';

import { type BarLayout, BASELINE_Y, CHART_HEIGHT } from '../bar-layout';

const DAY_LABEL_Y = CHART_HEIGHT - 4;
const VALUE_LABEL_GAP = 6;
/** The mean width of a bold character of a number, relative to its font size. */
const CHARACTER_WIDTH_RATIO = 0.64;

/** Each weekday under its bar, and each value above it. */
export const WeekLabels: FC<{ layout: BarLayout }> = ({ layout: { bars, columnWidth } }) => {
    const { colors, typography } = useAppTheme();
    const { formatDay, formatNumber } = useFormat();
    const today = useToday();

    const maxLength = Math.max(...bars.map((bar) => formatNumber(bar.value).length));
    const valueFontSize = Math.min(
        typography.tick.fontSize,
        columnWidth / (maxLength * CHARACTER_WIDTH_RATIO),
    );
    const emphasis = { fill: colors.text, fontWeight: '700' };

    return bars.map(({ dayKey, value, hasSets, centerX, height }) => (
        <Fragment key={dayKey}>
            <ChartLabel x={centerX} y={DAY_LABEL_Y} {...(dayKey === today && emphasis)}>
                {formatDay(dayKey, 'weekday')}
            </ChartLabel>
            {hasSets ? (
                <ChartLabel
                    x={centerX}
                    y={BASELINE_Y - height - VALUE_LABEL_GAP}
                    fontSize={valueFontSize}
                    {...emphasis}
                >
                    {formatNumber(value)}
                </ChartLabel>
            ) : null}
        </Fragment>
    ));
};

/** A month's bars are too narrow for labels, so it has a value axis and the dates of its Mondays. */
export const MonthLabels: FC<{ layout: BarLayout }> = ({
    layout: { bars, xRange, yScale, ticks },
}) => {
    const { formatDayNumber, formatNumber } = useFormat();
    return (
        <>
            <YAxis scale={yScale} ticks={ticks} xRange={xRange} formatTick={formatNumber} />
            {bars
                .filter((bar) => getWeekdayIndex(bar.dayKey) === 0)
                .map(({ dayKey, centerX }) => (
                    <ChartLabel key={dayKey} x={centerX} y={DAY_LABEL_Y}>
                        {formatDayNumber(dayKey)}
                    </ChartLabel>
                ))}
        </>
    );
};
