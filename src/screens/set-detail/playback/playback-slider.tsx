import Slider from '@react-native-community/slider';
import { clampValue, createLinearScale, type TimeSpan } from '@solemap/core';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { usePlayback, usePlaybackActions } from './playback-context';

/**
 * About one step per point of track. The count does not depend on the set's length, because the
 * library allocates an array of all steps on each render.
 */
const STEP_COUNT = 250;
const ACCESSIBILITY_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 20;

export const PlaybackSlider: FC<{ span: TimeSpan }> = ({ span: { startT, endT } }) => {
    const { t } = useTranslation('setDetail');
    const theme = useAppTheme();
    const { formatSeconds } = useFormat();
    const { seekToTime, setScrubbing } = usePlaybackActions();
    // The control moves its own thumb under a finger, so it needs no render until the release.
    const [scrubStartStep, setScrubStartStep] = useState(0);

    const toStep = createLinearScale([startT, endT], [0, STEP_COUNT]);
    const step = usePlayback(({ isScrubbing, renderTimesMs: { slider: timeMs } }) =>
        isScrubbing ? scrubStartStep : Math.round(toStep(timeMs ?? startT)),
    );
    const stepMs = (endT - startT) / STEP_COUNT;

    const seekToStep = (targetStep: number): void =>
        seekToTime(Math.round(startT + clampValue(targetStep, 0, STEP_COUNT) * stepMs));

    const handleSlidingStart = (): void => {
        setScrubStartStep(step);
        setScrubbing(true);
    };

    const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
        seekToStep(
            step + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_COUNT,
        );

    // The native control would speak a percentage, so the wrapper is the accessible element.
    return (
        <View
            accessible
            // On iOS, `role="slider"` sets no adjustable trait, and it overrides this prop.
            accessibilityRole="adjustable"
            aria-label={t('playback.position')}
            aria-valuemin={0}
            aria-valuemax={STEP_COUNT}
            aria-valuenow={step}
            aria-valuetext={formatSeconds(step * stepMs)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
        >
            <Slider
                aria-hidden
                importantForAccessibility="no-hide-descendants"
                tapToSeek
                step={1}
                maximumValue={STEP_COUNT}
                value={step}
                thumbSize={THUMB_SIZE}
                thumbTintColor={theme.colors.text}
                minimumTrackTintColor={theme.colors.accentText}
                maximumTrackTintColor={theme.colors.outline}
                style={{ height: theme.size.touchTarget }}
                onSlidingStart={handleSlidingStart}
                onSlidingComplete={() => setScrubbing(false)}
                onValueChange={seekToStep}
            />
        </View>
    );
};
