import type { TrainingSession } from '@solemap/core';
import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import { deleteSession, fetchSession, updateSession } from '@/api/records';
import { readCoachNoteDraft, removeCoachNoteDraft } from '@/stores/coach-note-drafts';

import { createPersistedQuery, invalidateCachedData } from './cache';
import { STALE_TIME_MS } from './client';
import { queryKeys } from './keys';
import {
    applySessionUpdate,
    applySetsDeletion,
    findCachedSession,
    invalidateSets,
} from './record-cache';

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

/** A blank `text` removes the note. What was typed during the request remains a draft. */
export const useSaveCoachNote = (
    sessionId: string,
): UseMutationResult<TrainingSession, Error, string> =>
    useMutation({
        mutationFn: (text: string) => updateSession(sessionId, { coachNote: text.trim() || null }),
        onSuccess: (session, text) => {
            applySessionUpdate(session);
            if (readCoachNoteDraft(sessionId) === text) removeCoachNoteDraft(sessionId);
        },
        onError: () => invalidateCachedData(queryKeys.session(sessionId)),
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
        onError: (_, session) => invalidateSets(session.id, session.sets),
    });
