import { type Language, LANGUAGES } from '@solemap/core';
import { create } from 'zustand';

import { deviceStorage } from '@/storage';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const REST_DURATIONS_MS = [0, 30, 60, 90, 120, 150, 180, 240, 300].map(
    (seconds) => seconds * 1000,
);

interface Preferences {
    language: Language | 'system';
    theme: (typeof THEME_PREFERENCES)[number];
    isResultSpoken: boolean;
    /** The rest whose end is signaled, or 0 for no signal. */
    restDurationMs: number;
}

export const usePreferenceStore = create<Preferences>(() => ({
    language: 'system',
    theme: 'system',
    isResultSpoken: false,
    restDurationMs: 0,
}));

const readPreference = <Value>(
    key: keyof Preferences,
    values: readonly Value[],
): Value | 'system' => values.find((value) => value === deviceStorage.getString(key)) ?? 'system';

export const restorePreferences = (): void =>
    usePreferenceStore.setState({
        language: readPreference('language', LANGUAGES),
        theme: readPreference('theme', THEME_PREFERENCES),
        isResultSpoken: deviceStorage.getBoolean('isResultSpoken') ?? false,
        restDurationMs: deviceStorage.getNumber('restDurationMs') ?? 0,
    });

export const setPreference = <Key extends keyof Preferences>(
    key: Key,
    value: Preferences[Key],
): void => {
    deviceStorage.set(key, value);
    usePreferenceStore.setState({ [key]: value });
};
