import type { TrainingSession, UpdateSessionRequest } from '@solemap/core';
import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import { deleteSession, fetchSession, updateSession } from '@/api/records';

import { createPersistedQuery } from './cache';
import { queryKeys } from './keys';
import { applySessionUpdate, applySetsDeletion, findCachedSession } from './record-cache';

export const useSession = (sessionId: string): UseQueryResult<TrainingSession> =>
    useQuery({
        ...createPersistedQuery(queryKeys.session(sessionId), ({ signal }) =>
            fetchSession(sessionId, signal),
        ),
        initialData: () => findCachedSession(sessionId),
    });

export const useUpdateSession = (
    sessionId: string,
): UseMutationResult<TrainingSession, Error, UpdateSessionRequest> =>
    useMutation({
        mutationFn: (changes: UpdateSessionRequest) => updateSession(sessionId, changes),
        onSuccess: applySessionUpdate,
    });

/** `onDeleted` runs before the session leaves the caches, while its caller is still mounted. */
export const useDeleteSession = (
    onDeleted: () => void,
): UseMutationResult<void, Error, TrainingSession> =>
    useMutation({
        mutationFn: (session: TrainingSession) => deleteSession(session.id).catch(ignoreNotFound),
        onSuccess: (_, session) => {
            onDeleted();
            applySetsDeletion(session.id, session.sets);
        },
    });
