import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { restoreAuthSession } from '@/api/auth-session';
import { probeServer } from '@/api/connectivity';
import { resetFailureReports } from '@/api/failure-reports';
import { queryClient } from '@/queries/client';
import { type AppServices, injectServices } from '@/services';
import { watchPreferences } from '@/shell/watch-preferences';
import { subscribeToUserId } from '@/stores/auth';
import { restorePreferences } from '@/stores/preferences';

const SPLASH_FADE_MS = 200;

const watchAppState = (): void =>
    focusManager.setEventListener((setFocused) => {
        const subscription = AppState.addEventListener('change', (status) => {
            setFocused(status !== 'background');
            // Suspension breaks the calls in flight, which leaves the app offline on its return.
            if (status === 'active' && !onlineManager.isOnline()) void probeServer();
        });
        return () => subscription.remove();
    });

// The system's network state is only a hint, since a captive Wi-Fi counts as connected. The
// online status follows from whether the server answers.
const watchNetworkState = (): void =>
    onlineManager.setEventListener(() => {
        const subscription = addNetworkStateListener(() => void probeServer());
        return () => subscription.remove();
    });

/** Injects `services` and restores the saved state before the first render. Returns the cleanup. */
export const initializeApp = (services: AppServices): (() => void) => {
    injectServices(services);
    watchAppState();
    watchNetworkState();

    restorePreferences();
    const unsubscribeFromPreferences = watchPreferences();

    const unsubscribeFromUserId = subscribeToUserId((userId) => {
        queryClient.clear();
        resetFailureReports();
        services.crashReporter.setUserId(userId);
    });
    restoreAuthSession();

    // The router hides the splash screen after its first frame, which needs nothing asynchronous.
    SplashScreen.setOptions({ fade: true, duration: SPLASH_FADE_MS });

    return () => {
        unsubscribeFromPreferences();
        unsubscribeFromUserId();
    };
};
