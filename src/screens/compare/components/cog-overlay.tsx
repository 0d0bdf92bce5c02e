import {
    type FrameChannels,
    getCogSegments,
    getCogZoomStep,
    type SetSummary,
    smoothCog,
} from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CogPlot } from '@/components/charts/cog-plot';
import { type LineStyle, LineSwatch } from '@/components/charts/line-swatch';
import { Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useCardWidth } from '@/hooks/use-card-width';
import { useFormat } from '@/hooks/use-format';

import { PAIR_ORDER, type SetPair } from '../set-pair';

const MAX_PLOT_SIZE = 340;
/** In platform units: one or two points on screen. */
const MIN_POINT_DISTANCE = 0.005;

const styles = StyleSheet.create((theme) => ({
    overlay: { alignItems: 'center', gap: theme.space(3) },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: theme.space(6),
    },
    item: { flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
}));

interface CogOverlayProps {
    sets: SetPair<SetSummary>;
    channels: SetPair<FrameChannels>;
}

export const CogOverlay: FC<CogOverlayProps> = ({ sets, channels }) => {
    const { t } = useTranslation('compare');
    const { colors } = useAppTheme();
    const { formatNumber } = useFormat();
    const size = Math.min(useCardWidth(), MAX_PLOT_SIZE);
    const lineStyles: SetPair<LineStyle> = {
        earlier: { color: colors.mutedText, dashArray: [0.1, 4] },
        later: { color: colors.accentText },
    };

    const segmentLists = PAIR_ORDER.map((position) =>
        getCogSegments(
            smoothCog(channels[position]),
            sets[position].repBoundaries,
            MIN_POINT_DISTANCE,
        ).filter((segment) => segment.phase !== 'rest'),
    );
    const [earlier, later] = PAIR_ORDER.map((position) => sets[position].analysis.metrics);

    return (
        <View style={styles.overlay}>
            <CogPlot
                size={size}
                zoomStep={getCogZoomStep(segmentLists.flat())}
                summary={t('cog.summary', {
                    earlierY: formatNumber(earlier.cogRangeY, 2),
                    laterY: formatNumber(later.cogRangeY, 2),
                    earlierX: formatNumber(earlier.cogRangeX, 2),
                    laterX: formatNumber(later.cogRangeX, 2),
                })}
                // The dotted path is on top, since the solid one would hide it where they overlap.
                traces={PAIR_ORDER.map((position, index) => ({
                    id: position,
                    polylines: segmentLists[index].map((segment) => segment.points),
                    strokeWidth: 1.5,
                    ...lineStyles[position],
                })).reverse()}
            />
            <View aria-hidden style={styles.legend}>
                {PAIR_ORDER.map((position) => (
                    <View key={position} style={styles.item}>
                        <LineSwatch {...lineStyles[position]} />
                        <Text variant="label">{t(`order.${position}`)}</Text>
                    </View>
                ))}
            </View>
        </View>
    );
};
