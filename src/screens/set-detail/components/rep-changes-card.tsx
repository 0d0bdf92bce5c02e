import {
    type Analysis,
    getExtent,
    getRepSeries,
    listRepChanges,
    REP_METRICS,
    type RepMetric,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChartFrame } from '@/components/charts/chart-frame';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { REP_CHART_HEIGHT, RepChart } from './rep-chart';
import { SectionCard } from './section-card';

const styles = StyleSheet.create((theme) => ({
    metric: { gap: theme.space(1) },
}));

const MetricChart: FC<{ analysis: Analysis; metric: RepMetric }> = ({ analysis, metric }) => {
    const { t } = useTranslation(['setDetail', 'common']);
    const { formatPercent, formatSeconds } = useFormat();
    const series = getRepSeries(analysis, metric);
    if (series.length === 0) return null;

    const formatValue = metric === 'durationMs' ? formatSeconds : formatPercent;
    const label = t(`common:repMetric.${metric}`);
    const values = series.map((rep) => rep.value);
    const [min, max] = getExtent(values);
    const summary = t('repCharts.summary', {
        metric: label,
        first: formatValue(values[0]),
        last: formatValue(values[values.length - 1]),
        min: formatValue(min),
        max: formatValue(max),
    });

    return (
        <View style={styles.metric}>
            <Text variant="label">{label}</Text>
            <ChartFrame summary={summary} height={REP_CHART_HEIGHT}>
                {(width) => (
                    <RepChart
                        metric={metric}
                        series={series}
                        width={width}
                        formatValue={formatValue}
                    />
                )}
            </ChartFrame>
        </View>
    );
};

/** Renders nothing for a single rep. Without a change it has no sentence: noise may hide one. */
export const RepChangesCard: FC<{ analysis: Analysis }> = ({ analysis }) => {
    const { t } = useTranslation('setDetail');
    const { formatRepChange } = useFormat();
    if (analysis.perRep.length < 2) return null;

    return (
        <SectionCard title={t('repCharts.title')} testID="rep-changes-card">
            {listRepChanges(analysis).map((change) => (
                <Text key={change.metric} testID="rep-change">
                    {formatRepChange(change)}
                </Text>
            ))}
            {REP_METRICS.map((metric) => (
                <MetricChart key={metric} analysis={analysis} metric={metric} />
            ))}
        </SectionCard>
    );
};
