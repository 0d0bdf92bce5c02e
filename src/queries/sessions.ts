import type { TrainingSession } from '@solemap/core';
import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { deleteSession, fetchSession } from '@/api/records';

import { createPersistedQuery } from './cache';
import { STALE_TIME_MS } from './client';
import { queryKeys } from './keys';
import { applySetsDeletion, findCachedSession, invalidateSets } from './record-cache';

/** A session that is deleted while it is on screen remains in `data`, with no sets. */
export const useSession = (sessionId: string): UseQueryResult<TrainingSession> =>
    useQuery({
        ...createPersistedQuery(queryKeys.session(sessionId), ({ signal }) =>
            fetchSession(sessionId, signal),
        ),
        initialData: () => findCachedSession(sessionId),
        // The workout's change invalidates a deleted session, which must not be requested again.
        staleTime: ({ state }) => (state.data?.sets.length === 0 ? 'static' : STALE_TIME_MS),
    });

/** `onDeleted` runs before the session leaves the caches, while its caller is still mounted. */
export const useDeleteSession = (
    onDeleted: () => void,
): UseMutationResult<void, Error, TrainingSession> =>
    useMutation({
        mutationFn: ({ id }: TrainingSession) => deleteSession(id),
        onSuccess: (_, session) => {
            onDeleted();
            applySetsDeletion(session.id, session.sets);
        },
        onError: (_, session) => invalidateSets(session.id, session.sets),
    });
