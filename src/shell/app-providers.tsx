import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type FC, type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { FormatProvider } from '@/hooks/use-format';
import { DoubleTapGuard } from '@/navigation/double-tap-guard';
import { queryClient } from '@/queries/client';

import { createPaperTheme } from './paper-theme';
import { useServerProbe } from './use-server-probe';

export const AppProviders: FC<PropsWithChildren> = ({ children }) => {
    const theme = useAppTheme();
    const { top: topInset } = useSafeAreaInsets();
    const { isDark, colors, fontFamily } = theme;
    const navigationTheme = isDark ? DarkTheme : DefaultTheme;
    // A toast lies between the header's buttons, so that it blocks neither.
    const toastInset = theme.size.screenPadding + theme.size.touchTarget + theme.space(1);
    useServerProbe();

    useEffect(() => {
        void setBackgroundColorAsync(colors.background);
    }, [colors.background]);

    // Paper renders dialogs and sheets at its provider, so the other providers must enclose it.
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <QueryClientProvider client={queryClient}>
                    <FormatProvider>
                        <ThemeProvider
                            value={{
                                ...navigationTheme,
                                colors: {
                                    ...navigationTheme.colors,
                                    background: colors.background,
                                },
                            }}
                        >
                            <DoubleTapGuard>
                                <PaperProvider theme={createPaperTheme(theme)}>
                                    <StatusBar style={isDark ? 'light' : 'dark'} />
                                    {children}
                                </PaperProvider>
                            </DoubleTapGuard>
                        </ThemeProvider>
                    </FormatProvider>
                </QueryClientProvider>
            </KeyboardProvider>
            <Toaster
                theme={isDark ? 'dark' : 'light'}
                // The overlay window would take VoiceOver's focus for as long as a toast shows.
                fullWindowOverlay={false}
                visibleToasts={1}
                offset={topInset + theme.space(1)}
                positionerStyle={{ width: 'auto', left: toastInset, right: toastInset }}
                toastOptions={{
                    style: {
                        minHeight: theme.space(14),
                        marginHorizontal: 0,
                        padding: theme.space(3),
                        borderRadius: theme.radius.tile,
                        backgroundColor: colors.raised,
                    },
                    toastContentStyle: { gap: theme.space(2) },
                    titleStyle: { fontFamily, color: colors.text },
                }}
            />
        </GestureHandlerRootView>
    );
};
