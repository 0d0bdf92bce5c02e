import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';
import '../../../unistyles';
import './native-web-socket';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library substitutes this module for Reanimated.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
}));
jest.mock('expo-localization', () => {
    const getLocales = jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]);
    return { getLocales, useLocales: getLocales, useCalendars: () => [{ uses24hourClock: true }] };
});
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-splash-screen', () => ({ setOptions: jest.fn() }));
// A toast stays until the next one replaces it, so that no assertion races its timeout.
jest.mock('sonner-native', () => {
    const { createElement: createReactElement } = jest.requireActual('react');
    const sonner = jest.requireActual('sonner-native');
    return {
        ...sonner,
        Toaster: (props: object) =>
            createReactElement(sonner.Toaster, { ...props, duration: Infinity }),
    };
});
