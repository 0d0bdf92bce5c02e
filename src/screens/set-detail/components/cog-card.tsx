import {
    type Analysis,
    type CogDirection,
    countCogDirections,
    type FrameChannels,
    type Phase,
    PHASE_ORDERS,
    type SetSummary,
    smoothCog,
} from '@solemap/core';
import type { TFunction } from 'i18next';
import { type FC, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LineSwatch } from '@/components/charts/line-swatch';
import { Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';

import { usePhaseLabels } from '../hooks/use-phase-labels';
import { CogPath } from './cog-path';
import { SectionCard } from './section-card';

const AXES: CogDirection[][] = [
    ['toes', 'heels'],
    ['left', 'right'],
];

const styles = StyleSheet.create((theme) => ({
    phaseHeader: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    phaseLabel: (phase: Phase) => ({ flexShrink: 1, color: theme.colors.phaseText[phase] }),
}));

/** Names the more frequent direction on each axis, or both where they tie. */
const describeDirections = (
    t: TFunction<'setDetail'>,
    analysis: Analysis,
    phase: Phase,
): string[] => {
    const { repCount, ...counts } = countCogDirections(analysis, phase);
    if (repCount === 0) return [t('cog.noPhase')];

    const directions = AXES.flatMap((axis) => {
        const maxCount = Math.max(1, ...axis.map((direction) => counts[direction]));
        return axis.filter((direction) => counts[direction] === maxCount);
    });
    if (directions.length === 0) return [t('cog.noShift')];

    return directions.map((direction) =>
        repCount === 1
            ? t(`cog.direction.${direction}`)
            : t(`cog.countedDirection.${direction}`, { matchCount: counts[direction], repCount }),
    );
};

interface CogCardProps {
    set: SetSummary;
    selectionAnalysis: Analysis;
    channels: FrameChannels;
}

export const CogCard: FC<CogCardProps> = ({ set, selectionAnalysis, channels }) => {
    const { t } = useTranslation('setDetail');
    const theme = useAppTheme();
    const phaseLabels = usePhaseLabels(set.exercise);
    // This reads every frame, so selecting a rep must not repeat it.
    const smoothedChannels = useMemo(() => smoothCog(channels), [channels]);
    const descriptions = PHASE_ORDERS[set.exercise].map((phase) => ({
        phase,
        lines: describeDirections(t, selectionAnalysis, phase),
    }));
    const directions = descriptions
        .map(({ phase, lines }) => `${phaseLabels[phase]}: ${lines.join(', ')}`)
        .join('. ');

    return (
        <SectionCard followsSelection title={t('cog.title')} testID="cog-card">
            <CogPath
                set={set}
                channels={smoothedChannels}
                summary={t('cog.summary', { directions })}
            />
            {descriptions.map(({ phase, lines }) => (
                <View key={phase} accessible testID={`directions-${phase}`}>
                    <View style={styles.phaseHeader}>
                        <Text variant="label" style={styles.phaseLabel(phase)}>
                            {phaseLabels[phase]}
                        </Text>
                        <LineSwatch color={theme.colors.phase[phase]} />
                    </View>
                    {lines.map((line) => (
                        <Text key={line}>{line}</Text>
                    ))}
                </View>
            ))}
        </SectionCard>
    );
};
