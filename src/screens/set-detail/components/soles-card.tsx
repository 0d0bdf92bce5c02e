import {
    type Analysis,
    type FrameChannels,
    type SessionSet,
    type SetSummary,
    toSessionSet,
} from '@solemap/core';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { HeatLegend } from '@/components/charts/heat-legend';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';

import { RepExclusionButton } from './rep-exclusion-button';
import { SoleHeatmap } from './sole-heatmap';
import { SolesHeading } from './soles-heading';

const styles = StyleSheet.create((theme) => ({
    // The button's touch target reaches into the gaps around the legend.
    legendRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(1),
        marginVertical: -theme.space(2),
        marginRight: -theme.space(2),
    },
    legend: { flex: 1 },
}));

interface SolesCardProps {
    set: SetSummary;
    selectionAnalysis: Analysis;
    earlierSets: SessionSet[];
    channels: FrameChannels | undefined;
    onToggleGuide: () => void;
}

export const SolesCard: FC<SolesCardProps> = ({
    set,
    selectionAnalysis: analysis,
    earlierSets,
    channels,
    onToggleGuide,
}) => {
    const { t } = useTranslation('setDetail');
    const reps = analysis.perRep.length + set.missedRepCount;
    const selection = toSessionSet({ ...set, analysis, reps });
    return (
        <Card testID="soles-card">
            <SolesHeading
                selection={selection}
                earlierSets={earlierSets}
                repBoundaries={set.repBoundaries}
            />
            <SoleHeatmap means={selection} channels={channels} />
            <View style={styles.legendRow}>
                <View style={styles.legend}>
                    <HeatLegend />
                </View>
                <IconButton
                    icon={CircleQuestionMark}
                    label={t('guide.title')}
                    onPress={onToggleGuide}
                />
            </View>
            {set.zoneSource === 'estimated' ? (
                <Text variant="caption" tone="muted">
                    {t('soles.estimated')}
                </Text>
            ) : null}
            <RepExclusionButton set={set} />
        </Card>
    );
};
