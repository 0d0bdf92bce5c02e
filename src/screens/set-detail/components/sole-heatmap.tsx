import {
    clampValue,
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

import { usePlayback } from '../playback/playback-context';

const SOLE_HEIGHT = { min: 270, max: 350, windowRatio: 0.37 };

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
    const roundedShares = usePlayback(({ timeMs }) => {
        const shares = getDistribution(timeMs)[`${foot}MeanShares`];
        return shares && mapZones((zone) => Math.round(shares[zone] * 100) / 100);
    });
    return <Sole hasLabels foot={foot} shares={roundedShares} height={height} />;
};

/** Speaks the means during playback: a label that changes on every frame cannot be heard. */
const SoleSummary: FC<PropsWithChildren<FootProps>> = ({ foot, getDistribution, children }) => {
    const { formatSoleSummary } = useFormat();
    const shares = usePlayback(
        ({ isPlaying, timeMs }) => getDistribution(isPlaying ? null : timeMs)[`${foot}MeanShares`],
    );
    return (
        <View accessible role="img" aria-label={formatSoleSummary(foot, shares)}>
            {children}
        </View>
    );
};

const FootShare: FC<FootProps> = ({ foot, getDistribution }) => {
    const { t } = useTranslation('setDetail');
    const { formatPercent } = useFormat();
    const share = usePlayback(
        ({ timeMs }) => splitBalance(getDistribution(timeMs).leftShare)[foot],
    );
    return (
        <Text
            isCentered
            isTabular
            variant="strong"
            maxFontSizeMultiplier={1.5}
            style={styles.footShare}
        >
            {t(`soles.${foot}`, { share: formatPercent(share) })}
        </Text>
    );
};

interface SoleHeatmapProps {
    means: LoadDistribution;
    channels: FrameChannels | undefined;
}

export const SoleHeatmap: FC<SoleHeatmapProps> = ({ means, channels }) => {
    const { height: windowHeight } = useWindowDimensions();
    const height = Math.round(
        clampValue(windowHeight * SOLE_HEIGHT.windowRatio, SOLE_HEIGHT.min, SOLE_HEIGHT.max),
    );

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
                    <FootShare foot={foot} getDistribution={getDistribution} />
                </View>
            ))}
        </View>
    );
};
