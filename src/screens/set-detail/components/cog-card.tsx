import {
    type Analysis,
    type CogMovements,
    countCogMovements,
    type FrameChannels,
    type Phase,
    PHASE_ORDERS,
    type RecordedExercise,
    type RepSpan,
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
import { usePlayback } from '../playback/playback-context';
import { CogPath } from './cog-path';
import { SectionCard } from './section-card';

const styles = StyleSheet.create((theme) => ({
    phaseHeader: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    phaseLabel: (phase: Phase) => ({ flexShrink: 1, color: theme.colors.phaseText[phase] }),
}));

const describeMovements = (
    t: TFunction<'setDetail'>,
    { repCount, counts }: CogMovements,
): string[] => {
    if (repCount === 0) return [t('cog.noPhase')];
    if (counts.length === 0) return [t('cog.noShift')];
    return counts.map(({ movement, count }) =>
        repCount === 1
            ? t(`cog.direction.${movement}`)
            : t(`cog.countedDirection.${movement}`, { matchCount: count, repCount }),
    );
};

interface CogCardProps {
    exercise: RecordedExercise;
    /** The counted reps. */
    reps: RepSpan[];
    /** `null` if the measurement supports no sentence. */
    selectionAnalysis: Analysis | null;
    channels: FrameChannels;
}

export const CogCard: FC<CogCardProps> = ({ exercise, reps, selectionAnalysis, channels }) => {
    const { t } = useTranslation('setDetail');
    const theme = useAppTheme();
    const phaseLabels = usePhaseLabels(exercise);
    const selectedRep = usePlayback((state) => state.selectedRep);
    const selectedReps = selectedRep ? [selectedRep] : reps;
    // This reads every frame, so selecting a rep must not repeat it.
    const smoothedChannels = useMemo(() => smoothCog(channels), [channels]);
    const descriptions = PHASE_ORDERS[exercise].map((phase) => ({
        phase,
        lines: selectionAnalysis
            ? describeMovements(
                  t,
                  countCogMovements(channels, selectedReps, selectionAnalysis, phase),
              )
            : [],
    }));
    const directions = descriptions
        .map(({ phase, lines }) => `${phaseLabels[phase]}: ${lines.join(', ')}`)
        .join('. ');

    return (
        <SectionCard followsSelection title={t('cog.title')} testID="cog-card">
            <CogPath
                exercise={exercise}
                repBoundaries={reps}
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
