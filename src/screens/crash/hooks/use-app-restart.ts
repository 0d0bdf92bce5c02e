import { useNavigationContainerRef } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';

import { queryClient } from '@/queries/client';
import { clearPersistedData } from '@/queries/persistence';

let hasRestarted = false;

/** A second crash may come from saved data, which is drawn before it is fetched again. */
const discardQueries = (): void => {
    queryClient.clear();
    if (hasRestarted) clearPersistedData();
    hasRestarted = true;
};

/** Remounts the app on its start screen. The boundary's `retry` would render the same route. */
export const useAppRestart = (): (() => void) => {
    const navigationRef = useNavigationContainerRef();
    const rootRoute = useRoute();

    return () => {
        discardQueries();
        navigationRef.resetRoot({ routes: [{ name: rootRoute.name }] });
    };
};
