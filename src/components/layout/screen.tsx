import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    screen: (topInset: number) => ({
        flex: 1,
        paddingTop: topInset,
        backgroundColor: theme.colors.background,
    }),
    footer: (bottomInset: number) => ({
        gap: theme.space(2),
        paddingTop: theme.space(3),
        paddingHorizontal: theme.size.screenPadding,
        paddingBottom: bottomInset + theme.space(3),
        backgroundColor: theme.colors.background,
    }),
}));

interface ScreenProps extends PropsWithChildren {
    /** The content draws under the status bar and applies the top inset itself. */
    isFullBleed?: boolean;
}

export const Screen: FC<ScreenProps> = ({ isFullBleed = false, children }) => {
    const { top } = useSafeAreaInsets();
    return (
        <View role="main" style={styles.screen(isFullBleed ? 0 : top)}>
            {children}
        </View>
    );
};

/** Holds a screen's main action below its scroll view, clear of the home bar. */
export const ScreenFooter: FC<PropsWithChildren> = ({ children }) => {
    const { bottom } = useSafeAreaInsets();
    return <View style={styles.footer(bottom)}>{children}</View>;
};
