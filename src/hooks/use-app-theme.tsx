import { createContext, type FC, type PropsWithChildren, use } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { type Theme, themes } from '../../unistyles';

export type { Theme };

const ThemeContext = createContext(themes.light);

export const AppThemeProvider: FC<PropsWithChildren> = ({ children }) => {
    const { theme } = useUnistyles();
    return (
        <ThemeContext value={theme.isDark ? themes.dark : themes.light}>{children}</ThemeContext>
    );
};

/**
 * The theme, for props that a style sheet cannot set. `useUnistyles` is not used directly: it
 * returns a new proxy on each render, and misses a change of theme until a token has been read.
 */
export const useAppTheme = (): Theme => use(ThemeContext);
