import type { QueryCache, QueryKey } from '@tanstack/react-query';

import { responseSchemas } from '@/api/response-schemas';
import { accountStorage, readJson, writeJson } from '@/storage';

const KEY_PREFIX = 'query:';

/** The queries that are saved, by the first element of their key. */
const PERSISTED_SCHEMAS = {
    user: responseSchemas.user,
    workout: responseSchemas.workout,
    recentSets: responseSchemas.sets,
    month: responseSchemas.sessions,
    session: responseSchemas.session,
    set: responseSchemas.set,
    unconfirmedSets: responseSchemas.unconfirmedSets,
    tags: responseSchemas.tags,
};

export type PersistedKey = readonly [keyof typeof PERSISTED_SCHEMAS, ...string[]];

const isPersistedKey = (queryKey: QueryKey): queryKey is PersistedKey =>
    String(queryKey[0]) in PERSISTED_SCHEMAS;

// Each query is its own entry and is read when a screen first asks for it. Launch time therefore
// does not grow with the history, and saved data is on screen in the first frame.
const getStorageKey = (queryKey: QueryKey): string => KEY_PREFIX + queryKey.join(':');

export const hasPersistedData = (queryKey: PersistedKey): boolean =>
    accountStorage.contains(getStorageKey(queryKey));

/** Parsing adds the defaults of fields that are newer than the entry. A damaged one is absent. */
export const readPersistedData = <Data>(queryKey: PersistedKey): Data | undefined => {
    try {
        const json = readJson(accountStorage, getStorageKey(queryKey));
        return json === undefined
            ? undefined
            : (PERSISTED_SCHEMAS[queryKey[0]].parse(json) as Data);
    } catch {
        return undefined;
    }
};

/** The keys of the saved queries that start with `name`. */
export const listPersistedKeys = (name: PersistedKey[0]): PersistedKey[] =>
    accountStorage
        .getAllKeys()
        .filter((key) => `${key}:`.startsWith(`${getStorageKey([name])}:`))
        .map((key) => [name, ...key.slice(KEY_PREFIX.length).split(':').slice(1)]);

export const removePersistedData = (queryKey: QueryKey): void => {
    accountStorage.remove(getStorageKey(queryKey));
};

export const clearPersistedData = (): void =>
    accountStorage
        .getAllKeys()
        .filter((key) => key.startsWith(KEY_PREFIX))
        .forEach((key) => accountStorage.remove(key));

/** Saves the data of each query in `PERSISTED_SCHEMAS` when it changes. */
export const persistQueries = (queryCache: QueryCache): (() => void) => {
    const savedData = new WeakMap<object, unknown>();
    return queryCache.subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const { queryKey, state } = event.query;
        if (!isPersistedKey(queryKey)) return;
        if (savedData.get(event.query) === state.data) return;
        savedData.set(event.query, state.data);
        writeJson(accountStorage, getStorageKey(queryKey), state.data);
    });
};
