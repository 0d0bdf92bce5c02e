import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { restoreAuthSession } from '@/api/auth-session';
import { probeServer } from '@/api/connectivity';
import { queryClient } from '@/queries/client';
import { type AppServices, injectServices } from '@/services';
import { applyPreferences } from '@/shell/apply-preferences';
import { subscribeToUserId } from '@/stores/auth';
import { restorePreferences, usePreferenceStore } from '@/stores/preferences';

const watchAppState = (): void =>
    focusManager.setEventListener((setFocused) => {
        const subscription = AppState.addEventListener('change', (status) => {
            setFocused(status !== 'background');
            // Android keeps an app running when the user changes the phone's language.
            if (status === 'active') applyPreferences();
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

/** Wires the app to `services` before its first render. Returns the function that unwires it. */
export const initializeApp = (services: AppServices): (() => void) => {
    injectServices(services);
    watchAppState();
    watchNetworkState();

    const unsubscribeFromPreferences = usePreferenceStore.subscribe(applyPreferences);
    const unsubscribeFromUserId = subscribeToUserId((userId) => {
        queryClient.clear();
        services.crashReporter.setUserId(userId);
    });

    restorePreferences();
    restoreAuthSession();

    return () => {
        unsubscribeFromPreferences();
        unsubscribeFromUserId();
    };
};
