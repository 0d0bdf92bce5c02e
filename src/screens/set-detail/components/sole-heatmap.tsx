import {
    createSoleFrameReader,
    type Foot,
    type FrameChannels,
    getHeatLabelColor,
    SOLE_HEIGHT,
    type SoleFrame,
    splitBalance,
    ZONE_NAMES,
    type ZoneName,
} from '@solemap/core';
import { type FC, useMemo } from 'react';
import { type ScaledSize, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { AnimatedSolePair } from '@/components/charts/animated-sole-pair';
import { BalanceLabels } from '@/components/charts/balance-bar';
import { FootOffLabel, ZoneLabel } from '@/components/charts/zone-label';
import { useFormat } from '@/hooks/use-format';

import { usePlayback, usePlaybackClock } from '../playback/playback-context';

/** Even at 320 × 568, this leaves the finding and the balance bar in view with the soles. */
const getSoleHeight = ({ width, height }: ScaledSize): number =>
    Math.round(Math.min(0.7 * width, 0.38 * height, SOLE_HEIGHT));

const styles = StyleSheet.create((theme) => ({
    column: { gap: theme.space(2) },
    overlay: { position: 'absolute', inset: 0 },
}));

interface FrameProps {
    /** Returns the means for `null`. */
    getFrame: (timeMs: number | null) => SoleFrame;
}

interface FootProps extends FrameProps {
    foot: Foot;
    height: number;
}

const ZoneShareText: FC<FootProps & { zone: ZoneName }> = ({ getFrame, foot, zone }) => {
    const { formatPercent } = useFormat();
    return usePlayback(({ timeMs }) =>
        formatPercent(getFrame(timeMs)[`${foot}MeanShares`]?.[zone] ?? null),
    );
};

const ZoneShareLabel: FC<FootProps & { zone: ZoneName }> = (props) => {
    const { getFrame, foot, zone, height } = props;
    const color = usePlayback(({ timeMs }) =>
        getHeatLabelColor(getFrame(timeMs)[`${foot}MeanShares`]?.[zone] ?? 0),
    );
    return (
        <ZoneLabel foot={foot} zone={zone} soleHeight={height} color={color}>
            <ZoneShareText {...props} />
        </ZoneLabel>
    );
};

const SoleLabels: FC<FootProps> = (props) => {
    const { getFrame, foot, height } = props;
    const { formatSoleSummary } = useFormat();
    const isFootOff = usePlayback(({ timeMs }) => !getFrame(timeMs)[`${foot}MeanShares`]);
    // A label that keeps changing cannot be heard, so it holds the means while the clock moves.
    const spokenShares = usePlayback(
        ({ isPlaying, isScrubbing, timeMs }) =>
            getFrame(isPlaying || isScrubbing ? null : timeMs)[`${foot}MeanShares`],
    );

    return (
        <View
            accessible
            role="img"
            aria-label={formatSoleSummary(foot, spokenShares)}
            style={styles.overlay}
        >
            {isFootOff ? (
                <FootOffLabel foot={foot} soleHeight={height} />
            ) : (
                ZONE_NAMES.map((zone) => <ZoneShareLabel key={zone} {...props} zone={zone} />)
            )}
        </View>
    );
};

const BalanceText: FC<FrameProps & { foot: Foot }> = ({ getFrame, foot }) => {
    const { formatBalanceLabel } = useFormat();
    const leftShare = usePlayback(({ timeMs }) => splitBalance(getFrame(timeMs).leftShare).left);
    return formatBalanceLabel(foot, leftShare);
};

const PlaybackBalanceLabels: FC<FrameProps> = ({ getFrame }) => {
    // Near 50 / 50 the tones would flicker, so neither foot is muted while the clock moves.
    const leftShare = usePlayback(({ isPlaying, isScrubbing, timeMs }) =>
        isPlaying || isScrubbing ? 0.5 : getFrame(timeMs).leftShare,
    );
    return (
        <BalanceLabels
            leftShare={leftShare}
            variant="heading"
            renderLabel={(foot) => <BalanceText getFrame={getFrame} foot={foot} />}
        />
    );
};

type FrameReader = ReturnType<typeof createSoleFrameReader>;

/** Caches the latest frame, since every label reads the same one. */
const createFrameGetter = (means: SoleFrame, readFrame?: FrameReader): FrameProps['getFrame'] => {
    let cache: { timeMs: number; frame: SoleFrame } | undefined;
    return (timeMs) => {
        if (!readFrame || timeMs === null) return means;
        if (cache?.timeMs !== timeMs) cache = { timeMs, frame: readFrame(timeMs) };
        return cache.frame;
    };
};

interface SoleHeatmapProps {
    means: SoleFrame;
    channels: FrameChannels | undefined;
}

export const SoleHeatmap: FC<SoleHeatmapProps> = ({ means, channels }) => {
    const height = getSoleHeight(useWindowDimensions());
    const clock = usePlaybackClock();
    // This copies every frame, so selecting a rep must not repeat it.
    const readFrame = useMemo(() => channels && createSoleFrameReader(channels), [channels]);
    const getFrame = createFrameGetter(means, readFrame);
    const frame = useDerivedValue(() => {
        const timeMs = clock.get();
        return readFrame && timeMs !== null ? readFrame(timeMs) : means;
    });

    return (
        <View style={styles.column}>
            <AnimatedSolePair
                frame={frame}
                height={height}
                surface="card"
                renderOverlay={(foot) => (
                    <SoleLabels getFrame={getFrame} foot={foot} height={height} />
                )}
            />
            <PlaybackBalanceLabels getFrame={getFrame} />
        </View>
    );
};
