import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';

import { restoreAuthSession } from '@/api/auth-session';
import { probeServer } from '@/api/connectivity';
import { queryClient } from '@/queries/client';
import { type AppServices, injectServices } from '@/services';
import { watchPreferences } from '@/shell/watch-preferences';
import { migrateStorage } from '@/storage/migrations';
import { subscribeToUserId } from '@/stores/auth';
import { restorePreferences } from '@/stores/preferences';

const SPLASH_FADE_MS = 200;

// `focusManager.setEventListener` would stop listening while no component is mounted, and so miss
// the return to the foreground when Android has destroyed the activity but kept the process.
const handleAppStateChange = (status: AppStateStatus): void => {
    focusManager.setFocused(status !== 'background');
    // Suspension breaks the calls in flight, which leaves the app offline on its return.
    if (status === 'active' && !onlineManager.isOnline()) void probeServer();
};

// The system's network state is only a hint, since a captive Wi-Fi counts as connected. The
// online status follows from whether the server answers.
const watchNetworkState = (): void =>
    onlineManager.setEventListener(() => {
        const subscription = addNetworkStateListener(() => {
            // Android reports each change of a network's capabilities, in the background too.
            if (focusManager.isFocused()) void probeServer();
        });
        return () => subscription.remove();
    });

/** Injects `services` and restores the saved state before the first render. Returns the cleanup. */
export const initializeApp = (services: AppServices): (() => void) => {
    injectServices(services);
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    watchNetworkState();

    migrateStorage();
    restorePreferences();
    const unsubscribeFromPreferences = watchPreferences();

    const unsubscribeFromUserId = subscribeToUserId((userId) => {
        queryClient.clear();
        services.crashReporter.setUserId(userId);
    });
    const closeAuthSession = restoreAuthSession();

    // The router hides the splash screen after its first frame, which needs nothing asynchronous.
    SplashScreen.setOptions({ fade: true, duration: SPLASH_FADE_MS });

    return () => {
        appStateSubscription.remove();
        unsubscribeFromPreferences();
        unsubscribeFromUserId();
        closeAuthSession();
    };
};
