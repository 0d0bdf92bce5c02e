import {
    getPreviousElapsedPeriod,
    listSessionSets,
    NO_VALUE,
    type Period,
    sumTotals,
    type Totals,
} from '@solemap/core';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Metric } from '@/components/layout/metric-row';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToday } from '@/hooks/use-today';
import { type HistoryResult, useHistory } from '@/queries/history';

const styles = StyleSheet.create((theme) => ({
    totals: { gap: theme.space(2), marginBottom: theme.space(2) },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(3) },
    volume: { flexGrow: 1, maxWidth: '100%' },
    // Both counts move to the next line together when the volume is too wide.
    counts: {
        flexGrow: 1,
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: theme.space(3),
    },
    total: { gap: theme.space(1.5) },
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

    const renderTotal = (key: keyof Totals, label: string): ReactNode => {
        const formatValue = key === 'volumeKg' ? formatMass : formatNumber;
        const previousValue = previousTotals ? formatValue(previousTotals[key]) : NO_VALUE;
        return (
            <View style={styles.total}>
                <Metric label={label} value={formatValue(totals[key])} />
                <Text variant="caption">{t('comparison.value', { value: previousValue })}</Text>
            </View>
        );
    };

    return (
        <View style={styles.totals}>
            <View style={styles.row}>
                <View style={styles.volume}>
                    {renderTotal('volumeKg', t('common:total.volume'))}
                </View>
                <View style={styles.counts}>
                    {renderTotal('setCount', t('common:total.sets'))}
                    {renderTotal('repCount', t('common:total.reps'))}
                </View>
            </View>
            <Text variant="caption" tone="muted">
                {t(`comparison.${getCaptionKey(previousHistory, isOnline)}`, { days })}
            </Text>
        </View>
    );
};
