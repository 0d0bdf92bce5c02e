import {
    FEET,
    type Foot,
    type FrameChannels,
    getFrameDistribution,
    getFrameIndexAt,
    type LoadDistribution,
    mapZones,
} from '@solemap/core';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Sole } from '@/components/charts/sole';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { splitBalance } from '@/locale/set-formatters';

import { COMPACT_MAX_FONT_SCALE } from '../layout';
import { usePlayback } from '../playback/playback-context';

const SOLE_HEIGHT = { max: 340, windowWidthRatio: 0.8 };

const styles = StyleSheet.create((theme) => ({
    feet: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: theme.space(80) },
    foot: { flex: 1, alignItems: 'center', gap: theme.space(2) },
    footShare: { alignSelf: 'stretch' },
}));

interface FootProps {
    foot: Foot;
    /** Returns one frame's distribution, or the means for `null`. */
    getDistribution: (timeMs: number | null) => LoadDistribution;
}

/** Rounding to the displayed percentage spares a redraw on the frames that look the same. */
const PlaybackSole: FC<FootProps & { height: number }> = ({ foot, getDistribution, height }) => {
    const roundedShares = usePlayback(({ renderTimesMs }) => {
        const shares = getDistribution(renderTimesMs[foot])[`${foot}MeanShares`];
        return shares && mapZones((zone) => Math.round(shares[zone] * 100) / 100);
    });
    return <Sole hasLabels foot={foot} shares={roundedShares} height={height} />;
};

/** Speaks the means during playback: a label that changes on every frame cannot be heard. */
const SoleSummary: FC<PropsWithChildren<FootProps>> = ({ foot, getDistribution, children }) => {
    const { formatSoleSummary } = useFormat();
    const shares = usePlayback(
        ({ isPlaying, renderTimesMs }) =>
            getDistribution(isPlaying ? null : renderTimesMs[foot])[`${foot}MeanShares`],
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
    const share = usePlayback(
        ({ renderTimesMs }) => splitBalance(getDistribution(renderTimesMs[foot]).leftShare)[foot],
    );
    return t(`soles.${foot}`, { share: formatPercent(share) });
};

interface SoleHeatmapProps {
    means: LoadDistribution;
    channels: FrameChannels | undefined;
}

export const SoleHeatmap: FC<SoleHeatmapProps> = ({ means, channels }) => {
    const { width } = useWindowDimensions();
    const height = Math.round(Math.min(width * SOLE_HEIGHT.windowWidthRatio, SOLE_HEIGHT.max));

    const getDistribution = (timeMs: number | null): LoadDistribution =>
        channels && timeMs !== null
            ? getFrameDistribution(channels, getFrameIndexAt(channels, timeMs))
            : means;

    return (
        <View style={styles.feet}>
            {FEET.map((foot) => (
                <View key={foot} style={styles.foot}>
                    <SoleSummary foot={foot} getDistribution={getDistribution}>
                        <PlaybackSole
                            foot={foot}
                            getDistribution={getDistribution}
                            height={height}
                        />
                    </SoleSummary>
                    <Text
                        isCentered
                        isTabular
                        variant="strong"
                        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                        style={styles.footShare}
                    >
                        <FootShareText foot={foot} getDistribution={getDistribution} />
                    </Text>
                </View>
            ))}
        </View>
    );
};
