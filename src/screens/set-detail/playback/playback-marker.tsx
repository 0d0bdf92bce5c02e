import {
    findRepAt,
    getRepProgress,
    getRepTimeMs,
    type Point,
    type RepSpan,
    type Scale,
} from '@solemap/core';
import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { usePlaybackClock } from './playback-context';

const MARKER_STYLE = { position: 'absolute', top: 0, left: 0 } as const;
const CURSOR_WIDTH = 2;

const styles = StyleSheet.create((theme) => ({
    cursor: (height: number) => ({
        width: CURSOR_WIDTH,
        height,
        left: -CURSOR_WIDTH / 2,
        backgroundColor: theme.colors.text,
    }),
}));

interface PlaybackMarkerProps extends PropsWithChildren {
    /** A worklet. Returns the offset from the parent's top left corner, or `null` to hide. */
    getPosition: (timeMs: number) => Point | null;
    testID: string;
}

/**
 * Moves its children with playback, without rendering. It lies over a chart instead of inside it,
 * because react-native-svg redraws a whole `Svg` when any of its children changes.
 */
export const PlaybackMarker: FC<PlaybackMarkerProps> = ({ getPosition, testID, children }) => {
    const clock = usePlaybackClock();
    const animatedStyle = useAnimatedStyle(() => {
        const timeMs = clock.get();
        const position = timeMs === null ? null : getPosition(timeMs);
        return {
            opacity: position ? 1 : 0,
            transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }],
        };
    });
    return (
        <Animated.View testID={testID} style={[MARKER_STYLE, animatedStyle]}>
            {children}
        </Animated.View>
    );
};

interface PlaybackCursorProps {
    /** A worklet from the chart's time axis to its x coordinate. */
    scaleX: Scale;
    /** For a time axis that spans `axisRep`: each of `reps` maps onto it, phase by phase. */
    alignment?: { reps: RepSpan[]; axisRep: RepSpan };
    height: number;
    testID: string;
}

export const PlaybackCursor: FC<PlaybackCursorProps> = ({ scaleX, alignment, height, testID }) => {
    const getPosition = (timeMs: number): Point | null => {
        'worklet';
        if (!alignment) return { x: scaleX(timeMs), y: 0 };
        const rep = findRepAt(alignment.reps, timeMs);
        if (!rep) return null;
        return { x: scaleX(getRepTimeMs(alignment.axisRep, getRepProgress(rep, timeMs))), y: 0 };
    };
    return (
        <PlaybackMarker testID={testID} getPosition={getPosition}>
            <View style={styles.cursor(height)} />
        </PlaybackMarker>
    );
};
