import {
    type DayKey,
    decodeFrames,
    DEFAULT_SET_LIST_LIMIT,
    type Exercise,
    type FrameChannels,
    getDayKey,
    type SessionSet,
    type SetSummary,
    toSessionSet,
    type UpdateSetRequest,
} from '@solemap/core';
import {
    type FetchQueryOptions,
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';
import { deleteSet, fetchPackedFrames, fetchRecentSets, fetchSet, updateSet } from '@/api/records';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { hasCachedFrames, readCachedFrames, writeCachedFrames } from '@/storage/frame-cache';

import { createPersistedQuery, invalidateCachedData, type PersistedQuery } from './cache';
import { queryClient } from './client';
import { queryKeys } from './keys';
import { hasPersistedData, removePersistedData } from './persistence';
import { applySetsDeletion, applySetUpdate, findListedSet, invalidateSets } from './record-cache';

/** Frames are large and quick to read from the frame cache, so they leave memory early. */
const FRAMES_GC_TIME_MS = 30_000;

const createSetQuery = (setId: string): PersistedQuery<SetSummary> =>
    createPersistedQuery(queryKeys.set(setId), () => fetchSet(setId));

const loadPackedFrames = async (setId: string): Promise<Uint8Array> => {
    const queryKey = queryKeys.frames(setId);
    // A query that has data runs again only on Retry, after that data has failed to decode.
    const cachedFrames = queryClient.getQueryData(queryKey) ? undefined : readCachedFrames(setId);
    if (cachedFrames) return cachedFrames;

    const packedFrames = await fetchPackedFrames(setId);
    // A deletion or sign-out during the download cancels the query, and nothing may be saved then.
    if (!queryClient.isFetching({ queryKey })) return packedFrames;

    const evictedIds = writeCachedFrames(setId, packedFrames);
    evictedIds.forEach((evictedId) => removePersistedData(queryKeys.set(evictedId)));
    return packedFrames;
};

const createFramesQuery = (setId: string): FetchQueryOptions<Uint8Array> => ({
    queryKey: queryKeys.frames(setId),
    queryFn: () => loadPackedFrames(setId),
    // Frames never change, and the query reads the frame cache when the phone is offline.
    staleTime: 'static',
    networkMode: 'offlineFirst',
    structuralSharing: false,
    gcTime: FRAMES_GC_TIME_MS,
});

interface SetResult<Data> {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
}

/** A saved set that was deleted on another phone has no data, and leaves this phone's caches. */
export const useSet = (setId: string): SetResult<SetSummary> => {
    const { data, error, refetch } = useQuery(createSetQuery(setId));
    const isDeleted = hasErrorCode(error, 'not_found');

    useEffect(() => {
        if (data && isDeleted) applySetsDeletion(data.sessionId, [toSessionSet(data)]);
    }, [data, isDeleted]);

    return { data: isDeleted ? undefined : data, error, refetch };
};

/** A set as lists show it. One that a loaded list holds is available at once, offline too. */
export const useListedSet = (setId: string): SetResult<SessionSet> => {
    const { data, error, refetch } = useSet(setId);
    if (data) return { data: toSessionSet(data), error, refetch };
    const isDeleted = hasErrorCode(error, 'not_found');
    return { data: isDeleted ? undefined : findListedSet(setId), error, refetch };
};

export const useFrames = (setId: string): SetResult<FrameChannels> => {
    const { data, error, refetch } = useQuery({
        ...createFramesQuery(setId),
        select: decodeFrames,
    });
    // When `select` throws, `data` is its last result, which may belong to an earlier `setId`.
    return { data: error ? undefined : data, error, refetch };
};

/** Saves a set for offline use, unless it is saved already. */
export const prefetchSet = (setId: string): void => {
    if (!hasPersistedData(queryKeys.set(setId))) {
        void queryClient.prefetchQuery(createSetQuery(setId));
    }
    if (!hasCachedFrames(setId)) void queryClient.prefetchQuery(createFramesQuery(setId));
};

/** The latest `DEFAULT_SET_LIST_LIMIT` sets, newest first. */
export const useRecentSets = (): UseQueryResult<SetSummary[]> =>
    useQuery(
        createPersistedQuery(queryKeys.recentSets, ({ signal }) =>
            fetchRecentSets({ limit: DEFAULT_SET_LIST_LIMIT }, signal),
        ),
    );

/** Today, or the later day of a set that was lifted before the user traveled west. */
export const useLatestDay = (): DayKey => {
    const today = useToday();
    const timeZone = useTimeZone();
    return (useRecentSets().data ?? [])
        .map((set) => getDayKey(set, timeZone))
        .reduce((latestDay, dayKey) => (dayKey > latestDay ? dayKey : latestDay), today);
};

/** The data holds the newest set of `exercise`, or no set. */
export const useLatestSet = (exercise: Exercise): UseQueryResult<SetSummary[]> =>
    useQuery({
        queryKey: queryKeys.latestSet(exercise),
        queryFn: ({ signal }) => fetchRecentSets({ limit: 1, exercise }, signal),
    });

interface SetTarget {
    sessionId: string;
    set: SessionSet;
}

export const useUpdateSet = ({
    sessionId,
    set,
}: SetTarget): UseMutationResult<SetSummary, Error, UpdateSetRequest> =>
    useMutation({
        mutationFn: (changes: UpdateSetRequest) => updateSet(set.id, changes),
        onSuccess: applySetUpdate,
        onError: (error) => {
            if (hasErrorCode(error, 'not_found')) applySetsDeletion(sessionId, [set]);
            invalidateSets(sessionId, [set]);
        },
        onSettled: (_data, _error, { tags }) => {
            if (tags) invalidateCachedData(queryKeys.tags);
        },
    });

/** `onDeleted` runs before the set leaves the caches, while its caller is still mounted. */
export const useDeleteSet = (onDeleted: () => void): UseMutationResult<void, Error, SetTarget> =>
    useMutation({
        mutationFn: ({ set }: SetTarget) => deleteSet(set.id),
        onSuccess: (_, { sessionId, set }) => {
            onDeleted();
            applySetsDeletion(sessionId, [set]);
        },
        onError: (_, { sessionId, set }) => invalidateSets(sessionId, [set]),
    });
