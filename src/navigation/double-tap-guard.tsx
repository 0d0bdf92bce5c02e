import { usePathname } from 'expo-router';
import { type FC, type PropsWithChildren, useEffect, useLayoutEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Longer than the interval of a slow double tap, and than any transition. */
const GUARD_DURATION_MS = 600;

/** In points: how far the second tap of a double tap can land from the first. */
const GUARD_RADIUS = 44;

const styles = StyleSheet.create({
    container: { flex: 1 },
    guard: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});

interface Position {
    left: number;
    top: number;
}

let lastTouch: { pageX: number; pageY: number } | null = null;

const useGuardPosition = create<Position | null>(() => null);

/** Returns false, so that the touched view still becomes the responder. */
const recordTouch = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean => {
    lastTouch = { pageX, pageY };
    return false;
};

/** For a control that stays in position through the change that it causes. */
export const clearLastTouch = (): void => {
    lastTouch = null;
};

/** Call when a screen or an overlay appears or disappears. */
export const guardLastTouch = (): void => {
    if (!lastTouch) return;
    const { pageX, pageY } = lastTouch;
    useGuardPosition.setState({ left: pageX - GUARD_RADIUS, top: pageY - GUARD_RADIUS });
};

const GuardedArea: FC = () => {
    const position = useGuardPosition();
    const pathname = usePathname();
    useLayoutEffect(guardLastTouch, [pathname]);

    useEffect(() => {
        if (!position) return;
        const timer = setTimeout(() => useGuardPosition.setState(null), GUARD_DURATION_MS);
        return () => clearTimeout(timer);
    }, [position]);

    if (!position) return null;
    return <View collapsable={false} testID="double-tap-guard" style={[styles.guard, position]} />;
};

/**
 * Intercepts touches around the last one after the content there has changed, so that the second
 * tap of a double tap cannot press what the first one revealed. All other touches pass.
 */
export const DoubleTapGuard: FC<PropsWithChildren> = ({ children }) => (
    <View style={styles.container} onStartShouldSetResponderCapture={recordTouch}>
        {children}
        <GuardedArea />
    </View>
);
