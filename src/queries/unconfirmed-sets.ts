import { toSessionSet, type UnconfirmedSet } from '@solemap/core';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { confirmSet, fetchUnconfirmedSets, rejectSet } from '@/api/unconfirmed-sets';

import { createPersistedQuery, updateCachedData } from './cache';
import { queryKeys } from './keys';
import { findCachedSession, invalidateSets } from './record-cache';
import { useWorkoutSnapshot } from './workout';

interface SetAnswer {
    setId: string;
    isOwn: boolean;
}

/** `withdrawn`: another user confirmed the set first, or this user answered on another phone. */
export type AnswerResult = 'confirmed' | 'rejected' | 'withdrawn';

type AnswerListener = (results: Map<string, AnswerResult>) => void;

/** The sets that may be the user's, oldest first. `useWorkoutSync` keeps them current. */
export const useUnconfirmedSets = (): UnconfirmedSet[] => {
    const hasSets = Boolean(useWorkoutSnapshot().data?.unconfirmedSetCount);
    const { data = [] } = useQuery({
        ...createPersistedQuery(queryKeys.unconfirmedSets, ({ signal }) =>
            fetchUnconfirmedSets(signal),
        ),
        enabled: hasSets,
    });
    return data;
};

const sendAnswer = async ({ setId, isOwn }: SetAnswer): Promise<AnswerResult> => {
    try {
        if (!isOwn) return await rejectSet(setId).then(() => 'rejected');
        const set = await confirmSet(setId);
        // The set changes the `index` of the later sets of its session.
        const sessionSets = findCachedSession(set.sessionId)?.sets ?? [];
        invalidateSets(set.sessionId, [toSessionSet(set), ...sessionSets]);
        return 'confirmed';
    } catch (error) {
        if (hasErrorCode(error, 'not_found')) return 'withdrawn';
        throw error;
    }
};

const sendAnswers = async (answers: SetAnswer[], onAnswered: AnswerListener): Promise<void> => {
    const results = new Map<string, AnswerResult>();
    try {
        for (const answer of answers) results.set(answer.setId, await sendAnswer(answer));
    } finally {
        updateCachedData<UnconfirmedSet[]>(queryKeys.unconfirmedSets, (sets) =>
            sets.filter(({ id }) => !results.has(id)),
        );
        if (results.size > 0) onAnswered(results);
    }
};

/**
 * Sends the answers in order, and stops at the first failure. `onAnswered` receives the results up
 * to there by set id, also when its caller has unmounted.
 */
export const useAnswerSets = (
    onAnswered: AnswerListener,
): UseMutationResult<void, Error, SetAnswer[]> =>
    useMutation({ mutationFn: (answers: SetAnswer[]) => sendAnswers(answers, onAnswered) });
