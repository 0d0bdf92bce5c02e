import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from '@/hooks/use-app-theme';

/** Sets every color that the app's Paper components draw, so one base serves both themes. */
export const createPaperTheme = ({ isDark, colors, fontFamily, typography }: Theme): MD3Theme => ({
    ...DefaultTheme,
    dark: isDark,
    fonts: {
        ...configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
        labelLarge: { ...typography.strong, fontFamily },
    },
    colors: {
        ...DefaultTheme.colors,
        primary: colors.accentText,
        onPrimary: colors.background,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.card,
        onSurface: colors.text,
        surfaceVariant: colors.raised,
        onSurfaceVariant: colors.mutedText,
        surfaceDisabled: colors.raised,
        onSurfaceDisabled: colors.outline,
        outline: colors.outline,
        error: colors.danger,
        backdrop: colors.backdrop,
    },
});
