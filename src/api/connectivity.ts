import { onlineManager } from '@tanstack/react-query';

import { publicClient } from './http-client';

/** The client's interceptor turns the outcome into the online status, so it is not returned. */
export const probeServer = async (): Promise<void> => {
    await publicClient.get('/health').catch(() => undefined);
};

/** Resolves the next time that the app goes from offline to online. */
export const waitUntilReconnected = (): Promise<void> =>
    new Promise((resolve) => {
        const unsubscribe = onlineManager.subscribe((isOnline) => {
            if (!isOnline) return;
            unsubscribe();
            resolve();
        });
    });
