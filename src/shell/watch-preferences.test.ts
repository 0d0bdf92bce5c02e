import { Appearance } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { deviceStorage } from '@/storage';
import { restorePreferences, setPreference, usePreferenceStore } from '@/stores/preferences';

import { watchPreferences } from './watch-preferences';

const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');
const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
const getColorScheme = jest.spyOn(Appearance, 'getColorScheme');
const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');

const changeSystemScheme = (colorScheme: 'light' | 'dark') => {
    getColorScheme.mockReturnValue(colorScheme);
    addChangeListener.mock.lastCall![0]({ colorScheme });
};

let stopWatching: () => void;

beforeEach(() => {
    deviceStorage.set('theme', 'dark');
    restorePreferences();
    stopWatching = watchPreferences();
});

afterEach(() => stopWatching());

test('a saved theme applies to the app and the system UI, whatever the phone uses', () => {
    changeSystemScheme('light');

    expect(setTheme).toHaveBeenLastCalledWith('dark');
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the system theme lifts the override and follows the phone', () => {
    setPreference('theme', 'system');
    expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');

    changeSystemScheme('light');
    expect(setTheme).toHaveBeenLastCalledWith('light');
    changeSystemScheme('dark');
    expect(setTheme).toHaveBeenLastCalledWith('dark');
});

test('an unknown saved value falls back to the system setting', () => {
    deviceStorage.set('theme', 'sepia');
    deviceStorage.set('language', 'xx');

    restorePreferences();

    expect(usePreferenceStore.getState()).toMatchObject({ theme: 'system', language: 'system' });
});
