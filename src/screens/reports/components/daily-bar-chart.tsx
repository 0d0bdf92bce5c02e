import {
    convertFromKg,
    getDailyTotals,
    joinFacts,
    type Period,
    type SessionSet,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChartFrame } from '@/components/charts/chart-frame';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { BASELINE_Y, CHART_HEIGHT, type DayValue } from '../bar-layout';
import { BarPlot } from './bar-plot';

export type BarMeasure = 'volume' | 'reps';

const styles = StyleSheet.create({
    empty: { position: 'absolute', width: '100%', height: BASELINE_Y, justifyContent: 'center' },
});

interface DailyBarChartProps {
    period: Period;
    sets: SessionSet[];
    measure: BarMeasure;
}

export const DailyBarChart: FC<DailyBarChartProps> = ({ period, sets, measure }) => {
    const { t } = useTranslation(['reports', 'common']);
    const { unit, formatDay, formatMass, timeZone } = useFormat();
    const isVolume = measure === 'volume';

    const days = getDailyTotals(sets, period, timeZone).map(
        ({ dayKey, setCount, repCount, volumeKg }): DayValue => ({
            dayKey,
            value: isVolume ? convertFromKg(volumeKg, unit) : repCount,
            hasSets: setCount > 0,
            label: t('chart.bar', {
                day: formatDay(dayKey, 'full'),
                value: joinFacts(
                    isVolume && formatMass(volumeKg),
                    (!isVolume || volumeKg === 0) && t('common:count.reps', { count: repCount }),
                ),
            }),
        }),
    );
    const labels = days.filter((day) => day.hasSets).map((day) => day.label);
    const isEmpty = labels.length === 0;
    const summary = isEmpty
        ? t(`chart.empty.${period.kind}`)
        : t(`chart.${measure}`, { values: labels.join('; ') });

    return (
        <View>
            <ChartFrame isInteractive summary={summary} height={CHART_HEIGHT}>
                {(width) => <BarPlot kind={period.kind} days={days} width={width} />}
            </ChartFrame>
            {isEmpty ? (
                <View aria-hidden style={styles.empty}>
                    <Text isCentered tone="muted">
                        {summary}
                    </Text>
                </View>
            ) : null}
        </View>
    );
};
