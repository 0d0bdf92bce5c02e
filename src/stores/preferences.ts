import { type Language, LANGUAGES } from '@solemap/core';
import { create } from 'zustand';

import { deviceStorage } from '@/storage';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface Preferences {
    language: Language | 'system';
    theme: (typeof THEME_PREFERENCES)[number];
}

export const usePreferenceStore = create<Preferences>(() => ({
    language: 'system',
    theme: 'system',
}));

const readPreference = <Value>(
    key: keyof Preferences,
    values: readonly Value[],
): Value | 'system' => values.find((value) => value === deviceStorage.getString(key)) ?? 'system';

export const restorePreferences = (): void =>
    usePreferenceStore.setState({
        language: readPreference('language', LANGUAGES),
        theme: readPreference('theme', THEME_PREFERENCES),
    });

export const setPreference = <Key extends keyof Preferences>(
    key: Key,
    value: Preferences[Key],
): void => {
    deviceStorage.set(key, value);
    usePreferenceStore.setState({ [key]: value });
};
