import type { SetSummary, Tag, TrainingSession, WorkoutSnapshot } from '@solemap/core';
import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { deleteTag, fetchTags, renameTag } from '@/api/tags';

import { createPersistedQuery, invalidateCachedData, updateCachedData } from './cache';
import { queryKeys } from './keys';
import { listPersistedKeys, type PersistedKey } from './persistence';

/** The user's tags, by name. */
export const useTags = (): UseQueryResult<Tag[]> =>
    useQuery(createPersistedQuery(queryKeys.tags, ({ signal }) => fetchTags(signal)));

const updateSavedQueries = <Data>(name: PersistedKey[0], update: (data: Data) => Data): void =>
    listPersistedKeys(name).forEach((queryKey) => updateCachedData(queryKey, update));

/** Replaces `tag` in every saved query, so that none shows its old name offline. */
const replaceCachedTag = (tag: Tag, replacement: Tag | null): void => {
    const replaceName = (name: string): string | never[] =>
        name === tag.name ? (replacement?.name ?? []) : name;
    const updateRecord = <Tagged extends { tags: string[] }>(record: Tagged): Tagged => ({
        ...record,
        tags: [...new Set(record.tags.flatMap(replaceName))],
    });
    const updateSession = (session: TrainingSession): TrainingSession => ({
        ...session,
        sets: session.sets.map(updateRecord),
    });

    updateSavedQueries<SetSummary>('set', updateRecord);
    updateSavedQueries<SetSummary[]>('recentSets', (sets) => sets.map(updateRecord));
    updateSavedQueries('session', updateSession);
    updateSavedQueries<TrainingSession[]>('month', (sessions) => sessions.map(updateSession));
    updateSavedQueries<WorkoutSnapshot>('workout', (workout) => ({
        ...workout,
        pairing: workout.pairing && updateRecord(workout.pairing),
        sessions: workout.sessions.map(updateSession),
    }));
    updateSavedQueries<Tag[]>('tags', (tags) =>
        replacement?.id === tag.id
            ? tags.map((cachedTag) => (cachedTag.id === tag.id ? replacement : cachedTag))
            : tags.filter(({ id }) => id !== tag.id),
    );
};

const invalidateTags = (): void => invalidateCachedData(queryKeys.tags);

export const useRenameTag = (tag: Tag): UseMutationResult<Tag, Error, Pick<Tag, 'name'>> =>
    useMutation({
        mutationFn: ({ name }: Pick<Tag, 'name'>) => renameTag({ id: tag.id, name }),
        onSuccess: (renamedTag) => replaceCachedTag(tag, renamedTag),
        onError: invalidateTags,
    });

export const useDeleteTag = (tag: Tag): UseMutationResult<void, Error, void> =>
    useMutation({
        mutationFn: () => deleteTag(tag.id),
        onSuccess: () => replaceCachedTag(tag, null),
        onError: invalidateTags,
    });
