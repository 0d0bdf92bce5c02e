import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@solemap/core';
import { getLocales } from 'expo-localization';
import { Appearance, AppState, Platform } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { i18n } from '@/locale/i18n';
import { usePreferenceStore } from '@/stores/preferences';

/** The first of the phone's preferred languages that the app supports. */
const getSystemLanguage = (): Language =>
    getLocales().flatMap(({ languageCode }) =>
        LANGUAGES.filter((language) => language === languageCode),
    )[0] ?? DEFAULT_LANGUAGE;

const applyLanguage = (): void => {
    const { language } = usePreferenceStore.getState();
    const resolvedLanguage = language === 'system' ? getSystemLanguage() : language;
    if (resolvedLanguage !== i18n.language) void i18n.changeLanguage(resolvedLanguage);
};

// Unistyles' adaptive themes are not used: on Android they follow a system broadcast, which an
// app's own override of the color scheme does not send.
const applyTheme = (): void => {
    const { theme } = usePreferenceStore.getState();
    const colorScheme = theme === 'system' ? Appearance.getColorScheme() : theme;
    UnistylesRuntime.setTheme(colorScheme === 'dark' ? 'dark' : 'light');
};

/** Applies the theme to system UI: the keyboard, permission prompts and text menus. */
const overrideColorScheme = (): void => {
    const { theme } = usePreferenceStore.getState();
    // react-native-web has no setColorScheme.
    if (Platform.OS !== 'web') {
        Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
};

const applyPreferences = (): void => {
    applyLanguage();
    overrideColorScheme();
    applyTheme();
};

/** Applies the preferences now and on each change. Returns the function that stops it. */
export const watchPreferences = (): (() => void) => {
    applyPreferences();

    const unsubscribe = usePreferenceStore.subscribe(applyPreferences);
    const appearanceSubscription = Appearance.addChangeListener(applyTheme);
    // Android keeps an app running when the user changes the phone's language.
    const appStateSubscription = AppState.addEventListener('change', applyLanguage);
    return () => {
        unsubscribe();
        appearanceSubscription.remove();
        appStateSubscription.remove();
    };
};
