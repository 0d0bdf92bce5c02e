import { type FrameChannels, getSetSpan, type SetSummary } from '@solemap/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { usePlayback, usePlaybackActions } from './playback-context';
import { PlaybackSlider } from './playback-slider';
import { PlaybackStatus } from './playback-status';

const styles = StyleSheet.create((theme) => ({
    bar: (bottomInset: number) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2.5),
        paddingTop: theme.space(2.5),
        paddingHorizontal: theme.space(3),
        paddingBottom: bottomInset + theme.space(1.5),
        borderTopWidth: 1,
        borderTopColor: theme.colors.raised,
        backgroundColor: theme.colors.card,
    }),
    timeline: { flex: 1 },
    // The status overlaps the empty top of the slider's touch target.
    slider: { marginTop: -theme.space(2) },
    speedButton: (isSlow: boolean) => ({
        width: theme.space(12),
        height: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: isSlow ? theme.colors.accent : theme.colors.raised,
    }),
}));

const SpeedButton: FC = () => {
    const { t } = useTranslation('setDetail');
    const { formatNumber } = useFormat();
    const speed = usePlayback((state) => state.speed);
    const { cycleSpeed } = usePlaybackActions();
    const decimalCount = String(speed).split('.')[1]?.length ?? 0;
    const values = { speed: formatNumber(speed, decimalCount) };

    return (
        <Pressable
            aria-label={t('playback.speedLabel', values)}
            style={styles.speedButton(speed < 1)}
            onPress={cycleSpeed}
        >
            <Text
                variant="label"
                tone={speed < 1 ? 'onAccent' : 'default'}
                maxFontSizeMultiplier={1.1}
            >
                {t('playback.speed', values)}
            </Text>
        </Pressable>
    );
};

export const PlaybackBar: FC<{ set: SetSummary; channels: FrameChannels }> = ({
    set,
    channels,
}) => {
    const { t } = useTranslation('setDetail');
    const { bottom } = useSafeAreaInsets();
    const span = usePlayback((state) => state.selectedRep ?? getSetSpan(channels));
    const isPlaying = usePlayback((state) => state.isPlaying);
    const { startPlayback, pausePlayback } = usePlaybackActions();

    return (
        <View style={styles.bar(bottom)}>
            <IconButton
                variant="primary"
                icon={isPlaying ? Pause : Play}
                label={t(isPlaying ? 'playback.pause' : 'playback.play')}
                onPress={isPlaying ? pausePlayback : () => startPlayback(span)}
            />
            <View style={styles.timeline}>
                <PlaybackStatus set={set} span={span} />
                <View style={styles.slider}>
                    <PlaybackSlider span={span} />
                </View>
            </View>
            <SpeedButton />
        </View>
    );
};
