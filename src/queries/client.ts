import { onlineManager, QueryClient } from '@tanstack/react-query';

import { probeServer } from '@/api/connectivity';
import { hasErrorCode, isTransientError } from '@/api/errors';

import { persistQueries } from './persistence';

export const STALE_TIME_MS = 30_000;

/** The delay between a transient failure and the next request. */
export const RETRY_DELAY_MS = 3000;

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            staleTime: STALE_TIME_MS,
            // A failure is shown at once, and refetched until it succeeds.
            retry: false,
            refetchInterval: ({ state: { error } }): number | false => {
                if (!error || hasErrorCode(error, 'not_found', 'invalid_request')) return false;
                return isTransientError(error) ? RETRY_DELAY_MS : STALE_TIME_MS;
            },
        },
        // By default an offline mutation is paused and replayed, perhaps under the next account.
        mutations: { networkMode: 'always' },
    },
});

persistQueries(queryClient.getQueryCache());

/** Pull to refresh. The long poll is excluded: it would hold the spinner until its timeout. */
export const refetchActiveQueries = (): Promise<void> =>
    onlineManager.isOnline()
        ? queryClient.refetchQueries({ type: 'active', fetchStatus: 'idle' })
        : probeServer();

/** Tabs stay mounted, so a tab that gains focus has no mount that would refetch its queries. */
export const refetchStaleQueries = (): void => {
    if (!onlineManager.isOnline()) return;
    void queryClient.refetchQueries({ type: 'active', stale: true, fetchStatus: 'idle' });
};
