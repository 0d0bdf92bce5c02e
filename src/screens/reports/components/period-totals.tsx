import {
    getPreviousElapsedPeriod,
    listSessionSets,
    type Period,
    sumTotals,
    type Totals,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Metric } from '@/components/layout/metric-row';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToday } from '@/hooks/use-today';
import { NO_VALUE } from '@/locale/number-formatters';
import { type HistoryResult, useHistory } from '@/queries/history';

const styles = StyleSheet.create((theme) => ({
    totals: { gap: theme.space(1) },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: theme.space(3),
    },
    column: { maxWidth: '100%', gap: theme.space(1) },
}));

const getCaptionKey = (
    { data, error }: HistoryResult,
    isOnline: boolean,
): 'days' | 'notSaved' | 'failed' => {
    if (!data && !isOnline) return 'notSaved';
    return error ? 'failed' : 'days';
};

/** The period's totals, each above that of as many days of the previous period. */
export const PeriodTotals: FC<{ period: Period; totals: Totals }> = ({ period, totals }) => {
    const { t } = useTranslation(['reports', 'common']);
    const { formatMass, formatNumber, formatDaySpan } = useFormat();
    const isOnline = useIsOnline();
    const previousPeriod = getPreviousElapsedPeriod(period, useToday());
    const previousHistory = useHistory(previousPeriod);
    const previousTotals = previousHistory.data && sumTotals(listSessionSets(previousHistory.data));
    const days = formatDaySpan(previousPeriod);

    const columns = [
        { key: 'volumeKg', label: t('common:total.volume'), formatValue: formatMass },
        { key: 'setCount', label: t('common:total.sets'), formatValue: formatNumber },
        { key: 'repCount', label: t('common:total.reps'), formatValue: formatNumber },
    ] as const;

    return (
        <View style={styles.totals}>
            <View style={styles.row}>
                {columns.map(({ key, label, formatValue }) => (
                    <View key={key} style={styles.column}>
                        <Metric label={label} value={formatValue(totals[key])} />
                        <Text isTabular variant="caption">
                            {t('comparison.value', {
                                value: previousTotals ? formatValue(previousTotals[key]) : NO_VALUE,
                            })}
                        </Text>
                    </View>
                ))}
            </View>
            <Text variant="caption" tone="muted">
                {t(`comparison.${getCaptionKey(previousHistory, isOnline)}`, { days })}
            </Text>
        </View>
    );
};
