import Slider from '@react-native-community/slider';
import { clampValue, createLinearScale, type Point, type TimeSpan } from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { usePlayback, usePlaybackActions, usePlaybackClock } from './playback-context';
import { PlaybackMarker } from './playback-marker';

/** About one step per point of track. */
const STEP_COUNT = 250;
const ACCESSIBILITY_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 20;
/** From each side of the control to the end of its thumb's travel. A SeekBar has 16 dp of padding. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;

const styles = StyleSheet.create((theme) => ({
    control: { pointerEvents: 'none' },
    thumb: {
        top: (theme.size.touchTarget - THUMB_SIZE) / 2,
        left: -THUMB_SIZE / 2,
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.text,
    },
}));

/**
 * `Slider` renders on every change of its value, so it shows the position only at rest. While the
 * clock moves, a marker stands in for its thumb, and a gesture on the UI thread takes the touches.
 */
export const PlaybackSlider: FC<{ span: TimeSpan }> = ({ span: { startT, endT } }) => {
    const { t } = useTranslation('setDetail');
    const { colors, size } = useAppTheme();
    const { formatSeconds } = useFormat();
    const clock = usePlaybackClock();
    const { seekToTime, startScrubbing, pausePlayback } = usePlaybackActions();
    const [width, setWidth] = useState(0);

    const stepMs = (endT - startT) / STEP_COUNT;
    const restingStep = usePlayback(({ isPlaying, isScrubbing, timeMs }) =>
        isPlaying || isScrubbing ? null : Math.round(((timeMs ?? startT) - startT) / stepMs),
    );
    const step = restingStep ?? 0;

    const xRange = [TRACK_INSET, width - TRACK_INSET] as const;
    const scaleX = createLinearScale([startT, endT], xRange);
    const scaleTime = createLinearScale(xRange, [startT, endT]);
    const getThumbPosition = (timeMs: number): Point => {
        'worklet';
        return { x: scaleX(timeMs), y: 0 };
    };
    const seekToTouch = ({ x }: Point): void => {
        'worklet';
        clock.set(clampValue(scaleTime(x), startT, endT));
    };
    const pan = Gesture.Pan()
        .minDistance(0)
        .onBegin((event) => {
            'worklet';
            seekToTouch(event);
            scheduleOnRN(startScrubbing);
        })
        .onUpdate(seekToTouch)
        .onFinalize(() => {
            'worklet';
            scheduleOnRN(pausePlayback);
        });

    const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        const timeMs = (clock.get() ?? startT) + direction * ACCESSIBILITY_STEP_COUNT * stepMs;
        seekToTime(clampValue(timeMs, startT, endT));
    };

    // The native control would speak a percentage, so the wrapper is the accessible element.
    return (
        <GestureDetector gesture={pan}>
            <View
                accessible
                collapsable={false}
                // On iOS, `role="slider"` sets no adjustable trait, and it overrides this prop.
                accessibilityRole="adjustable"
                aria-label={t('playback.position')}
                aria-valuemin={0}
                aria-valuemax={STEP_COUNT}
                aria-valuenow={step}
                aria-valuetext={
                    restingStep === null ? t('playback.moving') : formatSeconds(step * stepMs)
                }
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={handleAccessibilityAction}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                <View aria-hidden style={styles.control}>
                    <Slider
                        step={1}
                        maximumValue={STEP_COUNT}
                        value={step}
                        // The native thumb keeps an outline when it is transparent.
                        thumbSize={restingStep === null ? 1 : THUMB_SIZE}
                        thumbTintColor={restingStep === null ? 'transparent' : colors.text}
                        minimumTrackTintColor={colors.outline}
                        maximumTrackTintColor={colors.outline}
                        style={{ height: size.touchTarget }}
                    />
                    {restingStep === null ? (
                        <PlaybackMarker testID="playback-thumb" getPosition={getThumbPosition}>
                            <View style={styles.thumb} />
                        </PlaybackMarker>
                    ) : null}
                </View>
            </View>
        </GestureDetector>
    );
};
