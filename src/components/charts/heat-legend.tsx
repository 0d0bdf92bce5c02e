import { MAX_HEAT_SHARE } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_FONT_SCALES, Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { HeatGradient } from './heat-gradient';

const BAR_HEIGHT = 6;

const styles = StyleSheet.create((theme) => ({
    legend: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    bar: {
        flex: 1,
        minWidth: theme.space(12),
        height: BAR_HEIGHT,
        overflow: 'hidden',
        borderRadius: theme.radius.pill,
    },
    maxLabel: { flexShrink: 1 },
}));

export const HeatLegend: FC = () => {
    const { t } = useTranslation('setDetail');
    const { formatPercent } = useFormat();
    const range = { min: formatPercent(0), max: formatPercent(MAX_HEAT_SHARE) };

    return (
        <View accessible role="img" aria-label={t('legend.summary', range)} style={styles.legend}>
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALES.tick}>
                {range.min}
            </Text>
            <View style={styles.bar}>
                <HeatGradient />
            </View>
            <Text
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={MAX_FONT_SCALES.tick}
                style={styles.maxLabel}
            >
                {t('legend.max', range)}
            </Text>
        </View>
    );
};
