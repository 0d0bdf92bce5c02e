import { fromByteArray, toByteArray } from 'base64-js';

import { frameStorage, readJson, writeJson } from '.';

/** Total base64 length of the entries: about 200 sets of 20 s. */
export const FRAME_CACHE_CAPACITY = 4_000_000;

const INDEX_KEY = 'index';

/** Entries from the least to the most recently used. */
type CacheIndex = { setId: string; size: number }[];

const readIndexWithout = (setId: string): CacheIndex =>
    (readJson<CacheIndex>(frameStorage, INDEX_KEY) ?? []).filter((entry) => entry.setId !== setId);

export const hasCachedFrames = (setId: string): boolean => frameStorage.contains(setId);

export const readCachedFrames = (setId: string): Uint8Array | undefined => {
    const base64 = frameStorage.getString(setId);
    if (base64 === undefined) return undefined;
    writeJson(frameStorage, INDEX_KEY, [
        ...readIndexWithout(setId),
        { setId, size: base64.length },
    ]);
    return toByteArray(base64);
};

/** Returns the ids of the sets that were evicted to make room. */
export const writeCachedFrames = (setId: string, packedFrames: Uint8Array): string[] => {
    const base64 = fromByteArray(packedFrames);
    const index = [...readIndexWithout(setId), { setId, size: base64.length }];

    let totalSize = index.reduce((sum, entry) => sum + entry.size, 0);
    const evictedIds: string[] = [];
    for (const entry of index.slice(0, -1)) {
        if (totalSize <= FRAME_CACHE_CAPACITY) break;
        frameStorage.remove(entry.setId);
        evictedIds.push(entry.setId);
        totalSize -= entry.size;
    }

    writeJson(frameStorage, INDEX_KEY, index.slice(evictedIds.length));
    frameStorage.set(setId, base64);
    return evictedIds;
};

export const removeCachedFrames = (setId: string): void => {
    frameStorage.remove(setId);
    writeJson(frameStorage, INDEX_KEY, readIndexWithout(setId));
};
