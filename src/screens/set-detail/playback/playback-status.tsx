import { type Phase, PHASES, type SetSummary, type TimeSpan } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { usePhaseLabels } from '../hooks/use-phase-labels';
import { usePlayback } from './playback-context';
import { getRepPosition, isAtBottom } from './playback-store';

const LABEL_PROPS = { variant: 'label', maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE } as const;
const CLOCK_RESOLUTION_MS = 100;
/** In a narrower window, the clock leaves out the duration to make room for the phase. */
const MIN_FULL_CLOCK_WINDOW_WIDTH = 360;

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space(1) },
    position: { flex: 1 },
    phase: (phase: Phase) => ({ color: theme.colors.phaseText[phase] }),
}));

const RepText: FC<{ set: SetSummary }> = ({ set }) => {
    const { t } = useTranslation('setDetail');
    const { repIndex, hasPhase, hasBottomLabel, isStarted } = usePlayback((state) => {
        const position = getRepPosition(state, set.repBoundaries);
        return {
            repIndex: (position ?? state.selectedRep)?.repIndex,
            hasPhase: position !== null,
            hasBottomLabel: isAtBottom(state),
            isStarted: state.timeMs !== null,
        };
    });

    if (repIndex === undefined) return t(isStarted ? 'playback.rest' : 'wholeSet');
    const repLabel = t('rep', { index: repIndex });
    return hasPhase ? `${repLabel} · ${hasBottomLabel ? t('playback.bottom') : ''}` : repLabel;
};

const PhaseText: FC<{ set: SetSummary; phase: Phase }> = ({ set, phase }) => {
    const label = usePhaseLabels(set.exercise)[phase];
    const isCurrent = usePlayback(
        (state) => !isAtBottom(state) && getRepPosition(state, set.repBoundaries)?.phase === phase,
    );
    return isCurrent ? label : null;
};

/** Only its strings follow playback, since a styled element is far more costly to render. */
const PositionLabel: FC<{ set: SetSummary }> = ({ set }) => (
    <Text
        {...LABEL_PROPS}
        adjustsFontSizeToFit
        numberOfLines={1}
        testID="playback-position"
        style={styles.position}
    >
        <RepText set={set} />
        {PHASES.map((phase) => (
            <Text key={phase} {...LABEL_PROPS} style={styles.phase(phase)}>
                <PhaseText set={set} phase={phase} />
            </Text>
        ))}
    </Text>
);

const ClockText: FC<{ span: TimeSpan }> = ({ span: { startT, endT } }) => {
    const { t } = useTranslation('setDetail');
    const { formatNumber, formatSeconds } = useFormat();
    const { width, fontScale } = useWindowDimensions();
    const elapsedMs = usePlayback(
        ({ timeMs }) =>
            Math.round(((timeMs ?? startT) - startT) / CLOCK_RESOLUTION_MS) * CLOCK_RESOLUTION_MS,
    );

    const duration = formatSeconds(endT - startT);

    return width / fontScale < MIN_FULL_CLOCK_WINDOW_WIDTH
        ? formatSeconds(elapsedMs)
        : t('playback.clock', { elapsed: formatNumber(elapsedMs / 1000, 1), duration });
};

export const PlaybackStatus: FC<{ set: SetSummary; span: TimeSpan }> = ({ set, span }) => (
    <View style={styles.row}>
        <PositionLabel set={set} />
        <Text
            isTabular
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            testID="playback-clock"
        >
            <ClockText span={span} />
        </Text>
    </View>
);
