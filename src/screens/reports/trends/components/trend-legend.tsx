import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LineSwatch } from '@/components/charts/line-swatch';
import { Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';

import { useChartColor } from '../hooks/use-chart-color';
import type { TrendSeries } from '../trend-series';
import { CHANGE_DASH_ARRAY } from './trend-canvas';

const styles = StyleSheet.create((theme) => ({
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: theme.space(4),
    },
    item: { flexDirection: 'row', alignItems: 'center', gap: theme.space(1.5), maxWidth: '100%' },
    label: { flexShrink: 1 },
    point: {
        width: theme.space(1.5),
        height: theme.space(1.5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.outline,
    },
    band: {
        width: theme.space(3),
        height: theme.space(3),
        borderWidth: 1,
        borderColor: theme.colors.outline,
        backgroundColor: theme.colors.raised,
    },
}));

const LegendItem: FC<PropsWithChildren<{ label: string }>> = ({ label, children }) => (
    <View style={styles.item}>
        {children}
        <Text variant="caption" tone="muted" style={styles.label}>
            {label}
        </Text>
    </View>
);

export const TrendLegend: FC<{ series: TrendSeries; hasMissingMonths: boolean }> = ({
    series: { chart, change },
    hasMissingMonths,
}) => {
    const { t } = useTranslation('trends');
    const { colors } = useAppTheme();
    const color = useChartColor(chart);
    const isTopLoad = chart.metric === 'topLoad';

    return (
        <View aria-hidden style={styles.legend}>
            {isTopLoad ? null : (
                <LegendItem label={t('legend.point')}>
                    <View style={styles.point} />
                </LegendItem>
            )}
            <LegendItem label={t(`legend.${isTopLoad ? 'topLoad' : chart.axis}`)}>
                <LineSwatch color={color} />
            </LegendItem>
            {change ? (
                <LegendItem label={t('legend.change')}>
                    <LineSwatch color={colors.text} dashArray={CHANGE_DASH_ARRAY} />
                </LegendItem>
            ) : null}
            {hasMissingMonths && chart.axis === 'timeMs' ? (
                <LegendItem label={t('legend.unsaved')}>
                    <View style={styles.band} />
                </LegendItem>
            ) : null}
        </View>
    );
};
