import {
    type CogSegment,
    type FrameChannels,
    getCogAt,
    getCogSegments,
    getCogZoomStep,
    PHASE_ORDERS,
    type Point,
    type RecordedExercise,
    type RepSpan,
} from '@solemap/core';
import { type FC, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CogDot, CogPlot, type CogTrace, createCogProjection } from '@/components/charts/cog-plot';
import { Text } from '@/components/primitives/text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useCardWidth } from '@/hooks/use-card-width';
import { useFormat } from '@/hooks/use-format';

import { MAX_DISTINCT_REP_COUNT } from '../layout';
import { usePlayback } from '../playback/playback-context';
import { PlaybackMarker } from '../playback/playback-marker';

const MAX_PLOT_SIZE = 360;
const STROKE_WIDTHS = { rep: 2.5, set: 1.5, longSet: 0.5 };
/** In platform units per frame of the set: a longer set is thinned more, which bounds its path. */
const MIN_POINT_DISTANCE_PER_FRAME = 2e-6;
/** In platform units: closer points would lie within the width of the line. */
const MIN_POINT_DISTANCE = 0.004;

const styles = StyleSheet.create((theme) => ({
    container: { alignItems: 'center', gap: theme.space(1) },
}));

const listPolylines = (segments: CogSegment[], phase: CogSegment['phase']): Point[][] =>
    segments.filter((segment) => segment.phase === phase).map((segment) => segment.points);

interface CogPathProps {
    exercise: RecordedExercise;
    repBoundaries: RepSpan[];
    channels: FrameChannels;
    summary: string;
}

export const CogPath: FC<CogPathProps> = ({ exercise, repBoundaries, channels, summary }) => {
    const { t } = useTranslation('setDetail');
    const theme = useAppTheme();
    const { formatNumber } = useFormat();
    const size = Math.min(useCardWidth(), MAX_PLOT_SIZE);
    const selectedRep = usePlayback((state) => state.selectedRep);

    // This reads every frame, so selecting a rep must not repeat it.
    const allSegments = useMemo(
        () =>
            getCogSegments(
                channels,
                repBoundaries,
                Math.max(MIN_POINT_DISTANCE, channels.frameCount * MIN_POINT_DISTANCE_PER_FRAME),
            ),
        [channels, repBoundaries],
    );
    const segments = selectedRep
        ? getCogSegments(channels, [selectedRep], MIN_POINT_DISTANCE)
        : allSegments;
    const backgroundSegments = selectedRep
        ? allSegments.filter(({ repIndex }) => repIndex !== selectedRep.repIndex)
        : [];

    const setStrokeWidth =
        repBoundaries.length > MAX_DISTINCT_REP_COUNT ? STROKE_WIDTHS.longSet : STROKE_WIDTHS.set;
    // The exercise's leading phase is drawn last, on top.
    const phases = [...PHASE_ORDERS[exercise]].reverse();
    const traces: CogTrace[] = [
        {
            id: 'rest',
            polylines: listPolylines(allSegments, 'rest'),
            color: theme.colors.outline,
            strokeWidth: 1,
            opacity: 0.5,
        },
        ...phases.map((phase) => ({
            id: `background-${phase}`,
            polylines: listPolylines(backgroundSegments, phase),
            color: theme.colors.phase[phase],
            strokeWidth: 1,
            opacity: 0.3,
        })),
        ...phases.map((phase) => ({
            id: phase,
            polylines: listPolylines(segments, phase),
            color: theme.colors.phase[phase],
            strokeWidth: selectedRep ? STROKE_WIDTHS.rep : setStrokeWidth,
        })),
    ];

    const zoomStep = Math.max(getCogZoomStep(allSegments), getCogZoomStep(segments));
    const projectPoint = createCogProjection(size, zoomStep);
    // A worklet copies whatever it captures to the UI thread, so the zones stay out.
    const { left: _left, right: _right, ...cogChannels } = channels;
    const getDotPosition = (timeMs: number): Point => {
        'worklet';
        return projectPoint(getCogAt(cogChannels, timeMs));
    };

    return (
        <View style={styles.container}>
            <CogPlot size={size} zoomStep={zoomStep} traces={traces} summary={summary}>
                <PlaybackMarker testID="cog-dot" getPosition={getDotPosition}>
                    <CogDot />
                </PlaybackMarker>
            </CogPlot>
            <Text isCentered variant="caption" tone="muted">
                {t('cog.scale', { radius: formatNumber(zoomStep, 2) })}
            </Text>
        </View>
    );
};
