import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False from a network error until the server answers again. */
export const useIsOnline = (): boolean =>
    useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
