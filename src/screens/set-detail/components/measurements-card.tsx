import {
    type Analysis,
    COG_DECIMAL_COUNT,
    getCogMetric,
    getPhaseMeans,
    joinFacts,
    NO_VALUE,
    PHASE_ORDERS,
    PHASE_TIME_DECIMAL_COUNT,
    type RecordedExercise,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { usePhaseLabels } from '../hooks/use-phase-labels';
import { ExplainButton } from './explain-button';
import { SectionCard } from './section-card';

const COG_METRICS = [
    { metric: 'cogRangeY', decimalCount: COG_DECIMAL_COUNT },
    { metric: 'cogRangeX', decimalCount: COG_DECIMAL_COUNT },
    { metric: 'cogEllipseArea', decimalCount: 3 },
    { metric: 'cogPathLength', decimalCount: COG_DECIMAL_COUNT },
] as const;

const styles = StyleSheet.create((theme) => ({
    group: { gap: theme.space(2) },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
    tile: (isFullWidth: boolean) => ({
        flexGrow: 1,
        flexBasis: isFullWidth ? '100%' : '40%',
        paddingVertical: theme.space(2.5),
        paddingHorizontal: theme.space(2),
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.background,
    }),
}));

interface Measurement {
    label: string;
    value: string;
    explanation: string;
}

/** Two tiles a row. With an odd count, the first has a row of its own. */
const MeasurementGroup: FC<{ title: string; measurements: Measurement[] }> = ({
    title,
    measurements,
}) => {
    const { t } = useTranslation('setDetail');
    return (
        <View style={styles.group}>
            <Text variant="label">{title}</Text>
            <View style={styles.tiles}>
                {measurements.map(({ label, value, explanation }, index) => (
                    <ExplainButton
                        key={label}
                        aria-label={`${title}, ${label}: ${value === NO_VALUE ? t('notMeasured') : value}`}
                        title={joinFacts(title, label)}
                        value={value}
                        explanation={explanation}
                        style={styles.tile(index === 0 && measurements.length % 2 === 1)}
                    >
                        <Text isCentered variant="metric">
                            {value}
                        </Text>
                        <Text isCentered variant="caption" tone="muted">
                            {label}
                        </Text>
                    </ExplainButton>
                ))}
            </View>
        </View>
    );
};

interface MeasurementsCardProps {
    exercise: RecordedExercise;
    selectionAnalysis: Analysis;
}

export const MeasurementsCard: FC<MeasurementsCardProps> = ({ exercise, selectionAnalysis }) => {
    const { t } = useTranslation('setDetail');
    const { formatNumber, formatSeconds, formatShortBalance } = useFormat();
    const phaseLabels = usePhaseLabels(exercise);
    const { metrics } = selectionAnalysis;
    const phases = PHASE_ORDERS[exercise].map((phase) => ({
        phase,
        ...getPhaseMeans(selectionAnalysis, phase),
    }));

    return (
        <SectionCard followsSelection title={t('measures.title')} testID="measurements-card">
            <MeasurementGroup
                title={t('measures.balance')}
                measurements={[
                    {
                        label: t('measures.overall'),
                        value: formatShortBalance(metrics.leftShare),
                        explanation: t('explanation.balance'),
                    },
                    ...phases.map(({ phase, leftShare }) => ({
                        label: phaseLabels[phase],
                        value: formatShortBalance(leftShare),
                        explanation: t(`explanation.${phase}Balance`),
                    })),
                ]}
            />
            <MeasurementGroup
                title={t('measures.time')}
                measurements={phases.map(({ phase, durationMs }) => ({
                    label: phaseLabels[phase],
                    value: formatSeconds(durationMs, PHASE_TIME_DECIMAL_COUNT),
                    explanation: t(`explanation.${phase}Time`),
                }))}
            />
            <MeasurementGroup
                title={t('cog.title')}
                measurements={COG_METRICS.map(({ metric, decimalCount }) => ({
                    label: t(`measures.${metric}`),
                    value: formatNumber(getCogMetric(selectionAnalysis, metric), decimalCount),
                    explanation: t(`explanation.${metric}`),
                }))}
            />
            <Text isCentered variant="caption" tone="muted">
                {t('measures.hint')}
            </Text>
        </SectionCard>
    );
};
