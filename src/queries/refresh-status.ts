import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { hasErrorCode } from '@/api/errors';

import { queryClient } from './client';

const queryCache = queryClient.getQueryCache();

// The cache also emits while a component renders, when no other may be updated.
const subscribeToQueries = (listener: () => void): (() => void) =>
    queryCache.subscribe(({ type }) => {
        if (['updated', 'observerAdded', 'observerRemoved'].includes(type)) {
            notifyManager.schedule(listener);
        }
    });

const hasFailedRefresh = (): boolean =>
    queryCache.getAll().some((query) => {
        const { data, error } = query.state;
        return error && data !== undefined && !hasErrorCode(error, 'not_found') && query.isActive();
    });

/** Whether a mounted screen shows data whose latest refresh has failed. */
export const useHasFailedRefresh = (): boolean =>
    useSyncExternalStore(subscribeToQueries, hasFailedRefresh);
