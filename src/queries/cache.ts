import type { QueryFunction, QueryKey } from '@tanstack/react-query';

import { queryClient } from './client';
import { type PersistedKey, readPersistedData, removePersistedData } from './persistence';

export interface PersistedQuery<Data> {
    queryKey: QueryKey;
    queryFn: QueryFunction<Data>;
    initialData: () => Data | undefined;
    initialDataUpdatedAt: number;
}

/** Options for a query that starts from the offline cache, whose data counts as stale. */
export const createPersistedQuery = <Data>(
    queryKey: PersistedKey,
    queryFn: QueryFunction<Data>,
): PersistedQuery<Data> => ({
    queryKey,
    queryFn,
    initialData: () => readPersistedData<Data>(queryKey),
    initialDataUpdatedAt: 0,
});

export const getCachedData = <Data>(queryKey: PersistedKey): Data | undefined =>
    queryClient.getQueryData<Data>(queryKey) ?? readPersistedData<Data>(queryKey);

/** Stores the result of a mutation, and drops any response that was requested before it. */
export const setCachedData = <Data>(queryKey: QueryKey, data: Data): void => {
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, data);
};

/** Cancels first: invalidation alone would keep a first fetch that began before the change. */
export const invalidateCachedData = (queryKey: QueryKey): void => {
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
};

/** Edits a query's data, in memory or only saved, and has the server confirm the result. */
export const updateCachedData = <Data>(
    queryKey: PersistedKey,
    update: (data: Data) => Data,
): void => {
    const data = getCachedData<Data>(queryKey);
    if (data !== undefined) setCachedData(queryKey, update(data));
    invalidateCachedData(queryKey);
};

/** Leaves the queries under `queryKey` without data, on screen too, until the server answers. */
export const resetCachedData = (queryKey: QueryKey): void => {
    void queryClient.cancelQueries({ queryKey });
    // `resetQueries` would restore the data that a query read from storage when it was created.
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
        query.setState({ data: undefined, error: null, status: 'pending' });
        removePersistedData(query.queryKey);
    }
    void queryClient.invalidateQueries({ queryKey });
};

/** A screen that is closing keeps its copy in memory, so that it does not request it again. */
export const removeCachedData = (queryKey: QueryKey): void => {
    const filters = { queryKey, exact: true };
    void queryClient.cancelQueries(filters);
    void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
    queryClient.removeQueries({ ...filters, type: 'inactive' });
    removePersistedData(queryKey);
};
