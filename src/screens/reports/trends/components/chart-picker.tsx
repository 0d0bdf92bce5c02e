import type { Exercise, SessionSet } from '@solemap/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RadioRow } from '@/components/layout/radio-row';
import { Sheet } from '@/components/overlays/sheet';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';
import { useTimeZone } from '@/hooks/use-today';

import { useTrendText } from '../hooks/use-trend-text';
import { createTrendSeries, TREND_CHARTS, type TrendChart } from '../trend-series';

const styles = StyleSheet.create((theme) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        minHeight: theme.size.touchTarget,
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.background,
    },
    label: { flex: 1 },
}));

interface ChartPickerProps {
    sets: SessionSet[];
    exercise: Exercise;
    value: TrendChart;
    onChange: (chart: TrendChart) => void;
}

/** Each option carries its chart's finding, so the list is also an overview in words. */
const ChartOptions: FC<ChartPickerProps> = ({ sets, exercise, value, onChange }) => {
    const { t } = useTranslation('trends');
    const { describeSeries } = useTrendText();
    const timeZone = useTimeZone();

    return (
        <View role="radiogroup" aria-label={t('chooseChart')}>
            {TREND_CHARTS.map((chart) => {
                const series = createTrendSeries(chart, sets, exercise, timeZone);
                return (
                    <RadioRow
                        key={chart.id}
                        isSelected={chart === value}
                        title={t(`chart.${chart.id}`)}
                        description={
                            series.points.length > 0 ? describeSeries(series).sentence : undefined
                        }
                        onPress={() => onChange(chart)}
                    />
                );
            })}
        </View>
    );
};

export const ChartPicker: FC<ChartPickerProps> = ({ onChange, ...props }) => {
    const { t } = useTranslation('trends');
    const [isOpen, setIsOpen] = useState(false);
    const title = t(`chart.${props.value.id}`);

    return (
        <>
            <Pressable
                aria-label={t('changeChart', { chart: title })}
                style={styles.button}
                onPress={() => setIsOpen(true)}
            >
                <Text variant="strong" style={styles.label}>
                    {title}
                </Text>
                <Icon source={ChevronDown} />
            </Pressable>
            <Sheet isOpen={isOpen} title={t('chooseChart')} onClose={() => setIsOpen(false)}>
                <ChartOptions
                    {...props}
                    onChange={(chart) => {
                        onChange(chart);
                        setIsOpen(false);
                    }}
                />
            </Sheet>
        </>
    );
};
