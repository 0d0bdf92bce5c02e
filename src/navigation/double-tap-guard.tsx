import { usePathname } from 'expo-router';
import { type FC, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the interval of a double tap, and about as long as a screen transition. */
const GUARD_DURATION_MS = 400;

/**
 * Intercepts touches after each navigation, so that the second tap of a double tap cannot press a
 * control of the screen that the first one opened. It is an overlay because, in a browser, the
 * navigators' views override an ancestor's `pointerEvents`.
 */
export const DoubleTapGuard: FC = () => {
    const pathname = usePathname();
    const [interactivePathname, setInteractivePathname] = useState(pathname);

    useEffect(() => {
        const timer = setTimeout(() => setInteractivePathname(pathname), GUARD_DURATION_MS);
        return () => clearTimeout(timer);
    }, [pathname]);

    if (pathname === interactivePathname) return null;
    return <View collapsable={false} testID="double-tap-guard" style={StyleSheet.absoluteFill} />;
};
