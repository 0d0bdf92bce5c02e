import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own header. With reduced motion they fade instead of sliding. */
export const useStackOptions = (
    animation: NativeStackNavigationOptions['animation'] = 'default',
): NativeStackNavigationOptions => ({
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : animation,
});
