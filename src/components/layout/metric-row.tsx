import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.space(4),
        rowGap: theme.space(3),
    },
    metric: { maxWidth: '100%' },
}));

interface MetricProps {
    value: string;
    label: string;
}

/** A large number over a small label. Its accessible name is "<label>: <value>". */
export const Metric: FC<MetricProps> = ({ value, label }) => (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.metric}>
        <Text isTabular variant="metric">
            {value}
        </Text>
        <Text variant="caption" tone="muted">
            {label}
        </Text>
    </View>
);

export const MetricRow: FC<{ metrics: MetricProps[] }> = ({ metrics }) => (
    <View style={styles.row}>
        {metrics.map((metric) => (
            <Metric key={metric.label} {...metric} />
        ))}
    </View>
);
