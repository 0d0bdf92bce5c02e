import {
    type Analysis,
    findOneFootFlags,
    findRepChange,
    type FrameChannels,
    type SetSummary,
    toSetOverview,
} from '@solemap/core';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { HeatLegend } from '@/components/charts/heat-legend';
import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { usePlayback, usePlaybackActions } from '../playback/playback-context';
import { SoleHeatmap } from './sole-heatmap';

const styles = StyleSheet.create((theme) => {
    const touchPadding = (theme.size.touchTarget - theme.typography.caption.lineHeight) / 2;
    return {
        header: { flexDirection: 'row', gap: theme.space(2) },
        titles: { flex: 1, gap: theme.space(0.5) },
        // The button takes the room of the caption that it replaces, so the soles do not move.
        averageButton: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: theme.space(1),
            marginVertical: -touchPadding,
            paddingVertical: touchPadding,
        },
        averageLabel: { flexShrink: 1 },
    };
});

/** Where the load went, or else how it changed over the reps. */
const Headline: FC<{ analysis: Analysis }> = ({ analysis }) => {
    const { formatRepChange, formatSetHeadline } = useFormat();
    const hasFlags = analysis.flags.length > 0 || findOneFootFlags(analysis.metrics).length > 0;
    const change = hasFlags ? null : findRepChange(analysis);
    return (
        <Heading>
            {change ? formatRepChange(change) : formatSetHeadline(toSetOverview(analysis))}
        </Heading>
    );
};

/** Says that the soles show means, or leads back to them from one frame. */
const AverageCaption: FC = () => {
    const { t } = useTranslation('setDetail');
    const { showMeans } = usePlaybackActions();
    const rep = usePlayback((state) => state.selectedRep);
    const isShowingMeans = usePlayback((state) => state.timeMs === null);

    return isShowingMeans ? (
        <Text variant="caption" tone="muted">
            {rep ? t('soles.repAverage', { index: rep.repIndex }) : t('soles.setAverage')}
        </Text>
    ) : (
        <Pressable style={styles.averageButton} onPress={showMeans}>
            <Icon source={RotateCcw} size={14} tone="accent" />
            <Text variant="caption" tone="accent" style={styles.averageLabel}>
                {t('soles.showAverage')}
            </Text>
        </Pressable>
    );
};

interface SolesCardProps {
    set: SetSummary;
    selectionAnalysis: Analysis;
    channels: FrameChannels | undefined;
    onToggleGuide: () => void;
}

export const SolesCard: FC<SolesCardProps> = ({
    set,
    selectionAnalysis,
    channels,
    onToggleGuide,
}) => {
    const { t } = useTranslation('setDetail');
    return (
        <Card testID="soles-card">
            <View style={styles.header}>
                <View style={styles.titles}>
                    <Headline analysis={set.analysis} />
                    <AverageCaption />
                </View>
                <IconButton
                    variant="onCard"
                    icon={CircleQuestionMark}
                    label={t('guide.title')}
                    onPress={onToggleGuide}
                />
            </View>
            <SoleHeatmap means={toSetOverview(selectionAnalysis)} channels={channels} />
            <HeatLegend />
        </Card>
    );
};
