import type { PeriodKind } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { openHistoryDay } from '@/components/calendar/open-history-day';
import { useAppTheme } from '@/hooks/use-app-theme';

import {
    BASELINE_Y,
    CHART_HEIGHT,
    type DayValue,
    getBarLayout,
    listBarTargets,
} from '../bar-layout';
import { MonthLabels, WeekLabels } from './bar-labels';

const VALUE_AXIS_WIDTH = 44;
/** The date under a month's first or last bar is wider than the bar. */
const MONTH_INSET = 4;
const MAX_BAR_RADIUS = 10;

const styles = StyleSheet.create((theme) => ({
    target: (left: number, width: number, isPressed: boolean) => ({
        position: 'absolute',
        top: 0,
        bottom: 0,
        left,
        width,
        borderRadius: theme.radius.small,
        backgroundColor: isPressed ? theme.colors.card : 'transparent',
        opacity: 1 - theme.opacity.pressed,
    }),
}));

interface BarPlotProps {
    kind: PeriodKind;
    days: DayValue[];
    width: number;
}

/** Draws a bar for each day. A bar with sets opens its day in History. */
export const BarPlot: FC<BarPlotProps> = ({ kind, days, width }) => {
    const { t } = useTranslation('reports');
    const { colors, size } = useAppTheme();
    const isWeek = kind === 'week';
    const hasValueAxis = !isWeek && days.some((day) => day.value > 0);
    const inset = isWeek ? 0 : MONTH_INSET;
    const layout = getBarLayout(days, [hasValueAxis ? VALUE_AXIS_WIDTH : inset, width - inset]);

    return (
        <>
            <Svg aria-hidden width={width} height={CHART_HEIGHT}>
                {isWeek ? <WeekLabels layout={layout} /> : <MonthLabels layout={layout} />}
                {layout.bars.map(({ dayKey, hasSets, centerX, height }) => (
                    <Rect
                        key={dayKey}
                        x={centerX - layout.barWidth / 2}
                        y={BASELINE_Y - height}
                        width={layout.barWidth}
                        height={height}
                        rx={Math.min(MAX_BAR_RADIUS, layout.barWidth / 2, height / 2)}
                        fill={hasSets ? colors.accent : colors.line}
                        stroke={hasSets ? colors.accentText : 'none'}
                    />
                ))}
            </Svg>
            {listBarTargets(layout, size.touchTarget).map((target) => (
                <Pressable
                    key={target.dayKey}
                    role="button"
                    aria-label={target.label}
                    accessibilityHint={t('chart.barHint')}
                    // A month's targets can be narrow. `TrainingDays` has full-size ones.
                    tabIndex={isWeek ? 0 : -1}
                    style={({ pressed }) => styles.target(target.left, target.width, pressed)}
                    onPress={() => openHistoryDay(target.dayKey)}
                />
            ))}
        </>
    );
};
