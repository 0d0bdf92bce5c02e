import type { Point } from '@solemap/core';
import { type FC, type PropsWithChildren, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { usePlaybackStore } from './playback-context';
import type { PlaybackState } from './playback-store';

// In a browser, `willChange` gives the marker its own layer, so the chart is not painted again.
const MARKER_STYLE = { position: 'absolute', top: 0, left: 0, willChange: 'transform' } as const;

interface PlaybackMarkerProps extends PropsWithChildren {
    /** Returns the marker's offset from the top left corner of its parent. */
    getPosition: (timeMs: number) => Point;
    testID: string;
}

/**
 * Moves its children with playback, without rendering. It lies over a chart instead of inside it,
 * because react-native-svg redraws a whole `Svg` when any of its children changes.
 */
export const PlaybackMarker: FC<PlaybackMarkerProps> = ({ getPosition, testID, children }) => {
    const store = usePlaybackStore();
    const position = useSharedValue<Point | null>(null);

    useEffect(() => {
        const updatePosition = ({ timeMs }: PlaybackState): void =>
            position.set(timeMs === null ? null : getPosition(timeMs));
        updatePosition(store.getState());
        return store.subscribe((state, previousState) => {
            if (state.timeMs !== previousState.timeMs) updatePosition(state);
        });
    }, [store, position, getPosition]);

    const animatedStyle = useAnimatedStyle(() => {
        const point = position.get();
        return {
            opacity: point ? 1 : 0,
            transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
        };
    });

    return (
        <Animated.View testID={testID} style={[MARKER_STYLE, animatedStyle]}>
            {children}
        </Animated.View>
    );
};
