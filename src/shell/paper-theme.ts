import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from '@/hooks/use-app-theme';

export const createPaperTheme = ({ isDark, colors, fontFamily, typography }: Theme): MD3Theme => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...baseTheme,
        fonts: {
            ...configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
            labelLarge: { ...typography.strong, fontFamily },
        },
        colors: {
            ...baseTheme.colors,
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
    };
};
