import { getLocales } from 'expo-localization';
import { UnistylesRuntime } from 'react-native-unistyles';

import { DEFAULT_LANGUAGE, i18n, type Language, LANGUAGES } from '@/locale/i18n';
import { usePreferenceStore } from '@/stores/preferences';

/** The first of the phone's preferred languages that the app speaks. */
const getSystemLanguage = (): Language =>
    getLocales().flatMap(({ languageCode }) =>
        LANGUAGES.filter((language) => language === languageCode),
    )[0] ?? DEFAULT_LANGUAGE;

export const applyPreferences = (): void => {
    const { language, theme } = usePreferenceStore.getState();

    const resolvedLanguage = language === 'system' ? getSystemLanguage() : language;
    if (resolvedLanguage !== i18n.language) void i18n.changeLanguage(resolvedLanguage);

    const isAdaptive = theme === 'system';
    if (isAdaptive !== UnistylesRuntime.hasAdaptiveThemes)
        UnistylesRuntime.setAdaptiveThemes(isAdaptive);
    if (!isAdaptive) UnistylesRuntime.setTheme(theme);
};
