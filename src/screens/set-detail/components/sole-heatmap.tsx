import {
    FEET,
    type FrameChannels,
    getFrameDistribution,
    getFrameIndexAt,
    type LoadDistribution,
    splitBalance,
} from '@solemap/core';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { MAX_COLUMN_FONT_SCALE } from '../layout';
import { LayoutBoundary } from '../playback/layout-boundary';
import { usePlayback, useValueAtRenderTime } from '../playback/playback-context';
import { type FootProps, PlaybackSole } from '../playback/playback-sole';

const SOLE_HEIGHT = { max: 340, windowWidthRatio: 0.8 };
const SHARE_TEXT_PROPS = {
    isCentered: true,
    isTabular: true,
    variant: 'strong',
    maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE,
} as const;

const styles = StyleSheet.create((theme) => ({
    feet: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: theme.space(80) },
    foot: { flex: 1, gap: theme.space(2) },
    sole: { alignSelf: 'center' },
}));

/** Speaks the means while the time moves: a label that changes on every frame cannot be heard. */
const SoleSummary: FC<PropsWithChildren<FootProps>> = ({ foot, getDistribution, children }) => {
    const { formatSoleSummary } = useFormat();
    const shares = usePlayback(
        ({ isPlaying, isScrubbing, renderTimesMs }) =>
            getDistribution(isPlaying || isScrubbing ? null : renderTimesMs.numbers)[
                `${foot}MeanShares`
            ],
    );
    return (
        <View accessible role="img" aria-label={formatSoleSummary(foot, shares)}>
            {children}
        </View>
    );
};

const FootShareText: FC<FootProps> = ({ foot, getDistribution }) => {
    const { t } = useTranslation('setDetail');
    const { formatPercent } = useFormat();
    const share = useValueAtRenderTime(
        'numbers',
        (timeMs) => splitBalance(getDistribution(timeMs).leftShare)[foot],
    );
    return t(`soles.${foot}`, { share: formatPercent(share) });
};

const FootShare: FC<FootProps> = ({ foot, getDistribution }) => {
    const { t } = useTranslation('setDetail');
    const { formatPercent } = useFormat();
    const longestText = t(`soles.${foot}`, { share: formatPercent(1) });
    return (
        <LayoutBoundary placeholder={<Text {...SHARE_TEXT_PROPS}>{longestText}</Text>}>
            <Text {...SHARE_TEXT_PROPS}>
                <FootShareText foot={foot} getDistribution={getDistribution} />
            </Text>
        </LayoutBoundary>
    );
};

interface SoleHeatmapProps {
    means: LoadDistribution;
    channels: FrameChannels | undefined;
}

/** Caches the latest frame, since every fill and label of a render group reads the same one. */
const createDistributionGetter = ({
    means,
    channels,
}: SoleHeatmapProps): FootProps['getDistribution'] => {
    let cache: { timeMs: number; distribution: LoadDistribution } | undefined;
    return (timeMs) => {
        if (!channels || timeMs === null) return means;
        if (cache?.timeMs !== timeMs) {
            const frameIndex = getFrameIndexAt(channels, timeMs);
            cache = { timeMs, distribution: getFrameDistribution(channels, frameIndex) };
        }
        return cache.distribution;
    };
};

export const SoleHeatmap: FC<SoleHeatmapProps> = ({ means, channels }) => {
    const { width } = useWindowDimensions();
    const height = Math.round(Math.min(width * SOLE_HEIGHT.windowWidthRatio, SOLE_HEIGHT.max));
    const getDistribution = createDistributionGetter({ means, channels });

    return (
        <View style={styles.feet}>
            {FEET.map((foot) => (
                <View key={foot} style={styles.foot}>
                    <LayoutBoundary height={height}>
                        <View style={styles.sole}>
                            <SoleSummary foot={foot} getDistribution={getDistribution}>
                                <PlaybackSole
                                    foot={foot}
                                    getDistribution={getDistribution}
                                    height={height}
                                />
                            </SoleSummary>
                        </View>
                    </LayoutBoundary>
                    <FootShare foot={foot} getDistribution={getDistribution} />
                </View>
            ))}
        </View>
    );
};
