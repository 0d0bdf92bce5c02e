import type { SetSummary, TimeSpan } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormat } from '@/hooks/use-format';

import { COMPACT_MAX_FONT_SCALE } from '../layout';
import { usePhaseLabels } from '../hooks/use-phase-labels';
import { usePlayback } from './playback-context';
import { getRepPosition } from './playback-store';

const CLOCK_RESOLUTION_MS = 100;
/** In a narrower window, the clock leaves out the duration to make room for the phase. */
const MIN_FULL_CLOCK_WINDOW_WIDTH = 360;

const styles = StyleSheet.create((theme) => ({
    // The row overlaps the empty top of the slider's touch target.
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(1),
        marginBottom: -theme.space(2),
    },
    position: { flex: 1 },
}));

const PositionLabel: FC<{ set: SetSummary }> = ({ set }) => {
    const { t } = useTranslation('setDetail');
    const { colors } = useAppTheme();
    const phaseLabels = usePhaseLabels(set.exercise);
    const position = usePlayback((state) => getRepPosition(state, set.repBoundaries));
    const { selectedRep, isStarted, isAtBottom } = usePlayback((state) => ({
        selectedRep: state.selectedRep,
        isStarted: state.renderTimesMs.controls !== null,
        isAtBottom: !state.isPlaying && state.timeMs === state.selectedRep?.bottomT,
    }));
    const rep = position ?? selectedRep;
    const textProps = { variant: 'label', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE } as const;

    return (
        <Text
            {...textProps}
            adjustsFontSizeToFit
            numberOfLines={1}
            testID="playback-position"
            style={styles.position}
        >
            {rep ? t('rep', { index: rep.repIndex }) : t(isStarted ? 'playback.rest' : 'wholeSet')}
            {position ? ' · ' : null}
            {position ? (
                <Text
                    {...textProps}
                    style={{ color: isAtBottom ? colors.text : colors.phaseText[position.phase] }}
                >
                    {isAtBottom ? t('playback.bottom') : phaseLabels[position.phase]}
                </Text>
            ) : null}
        </Text>
    );
};

const ClockText: FC<{ span: TimeSpan }> = ({ span: { startT, endT } }) => {
    const { t } = useTranslation('setDetail');
    const { formatNumber, formatSeconds } = useFormat();
    const { width, fontScale } = useWindowDimensions();
    const elapsedMs = usePlayback(
        ({ renderTimesMs: { controls: timeMs } }) =>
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
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            testID="playback-clock"
        >
            <ClockText span={span} />
        </Text>
    </View>
);
