import type { QueryCache, QueryKey } from '@tanstack/react-query';

import { accountStorage, readJson, writeJson } from '@/storage';

const KEY_PREFIX = 'query:';

// Each query is its own entry and is read when a screen first asks for it. Launch time therefore
// does not grow with the history, and saved data is on screen in the first frame.
const getStorageKey = (queryKey: QueryKey): string => KEY_PREFIX + queryKey.join(':');

export const readPersistedData = <Data>(queryKey: QueryKey): Data | undefined =>
    readJson<Data>(accountStorage, getStorageKey(queryKey));

export const removePersistedData = (queryKey: QueryKey): void => {
    accountStorage.remove(getStorageKey(queryKey));
};

export const clearPersistedData = (): void =>
    accountStorage
        .getAllKeys()
        .filter((key) => key.startsWith(KEY_PREFIX))
        .forEach((key) => accountStorage.remove(key));

/** Saves the data of every query when it changes, unless its `meta.isPersisted` is false. */
export const persistQueries = (queryCache: QueryCache): (() => void) => {
    const savedData = new WeakMap<object, unknown>();
    return queryCache.subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const { meta, queryKey, state } = event.query;
        if (meta?.isPersisted === false) return;
        if (savedData.get(event.query) === state.data) return;
        savedData.set(event.query, state.data);
        writeJson(accountStorage, getStorageKey(queryKey), state.data);
    });
};
