import {
    getCoveringSpan,
    listMonthKeys,
    listSessionSets,
    type SessionSet,
    type SetSummary,
    sumTotals,
    toSessionSet,
    type TrainingSession,
    type WorkoutSnapshot,
} from '@solemap/core';

import { removeCachedFrames } from '@/storage/frame-cache';
import { removeCoachNoteDraft } from '@/stores/coach-note-drafts';

import {
    getCachedData,
    invalidateCachedData,
    removeCachedData,
    resetCachedData,
    setCachedData,
    updateCachedData,
} from './cache';
import { queryClient } from './client';
import { queryKeys } from './keys';

// These edits reach the saved queries too, so a change holds even if the network drops right after.

const listLoadedSessions = (): TrainingSession[] => [
    ...(getCachedData<WorkoutSnapshot>(queryKeys.workout)?.sessions ?? []),
    ...queryClient
        .getQueriesData<TrainingSession[]>({ queryKey: queryKeys.months })
        .flatMap(([, sessions = []]) => sessions),
];

/** The workout and the months hold whole sessions, so a listed session needs no request. */
export const findCachedSession = (sessionId: string): TrainingSession | undefined =>
    listLoadedSessions().find((session) => session.id === sessionId) ??
    getCachedData(queryKeys.session(sessionId));

export const findListedSet = (setId: string): SessionSet | undefined =>
    listSessionSets(listLoadedSessions()).find((set) => set.id === setId);

const listSetMonths = (sets: Pick<SessionSet, 'recordedAt'>[]): string[] => [
    ...new Set(
        sets.flatMap((set) => {
            const { firstDay, lastDay } = getCoveringSpan(set.recordedAt);
            return listMonthKeys(firstDay, lastDay);
        }),
    ),
];

/** Applies `update` to every cached copy of a session, and drops a copy that is left with no sets. */
const updateSessionCopies = (
    sessionId: string,
    knownSets: SessionSet[],
    update: (session: TrainingSession) => TrainingSession,
): void => {
    const updateList = (sessions: TrainingSession[]): TrainingSession[] =>
        sessions
            .map((session) => (session.id === sessionId ? update(session) : session))
            .filter((session) => session.sets.length > 0);

    const sessionKey = queryKeys.session(sessionId);
    const session = findCachedSession(sessionId);
    for (const monthKey of listSetMonths([...knownSets, ...(session?.sets ?? [])])) {
        updateCachedData(queryKeys.month(monthKey), updateList);
    }
    updateCachedData<WorkoutSnapshot>(queryKeys.workout, (workout) => ({
        ...workout,
        sessions: updateList(workout.sessions),
    }));

    const updatedSession = session && update(session);
    if (updatedSession?.sets.length !== 0) return updateCachedData(sessionKey, update);
    // A screen that still shows the session receives it with no sets, and closes.
    setCachedData(sessionKey, updatedSession);
    removeCachedData(sessionKey);
    removeCoachNoteDraft(sessionId);
};

/** Replaces each of `sets` with `replacements` in every list. */
const replaceListedSets = (
    sessionId: string,
    sets: SessionSet[],
    replacements: SetSummary[],
): void => {
    const replaceItems = <Item extends { id: string }>(items: Item[], newItems: Item[]): Item[] =>
        items.flatMap((item) => (sets.some((set) => set.id === item.id) ? newItems : item));

    updateSessionCopies(sessionId, sets, (session) => {
        const sessionSets = replaceItems(session.sets, replacements.map(toSessionSet));
        return {
            ...session,
            sets: sessionSets.map((set, arrayIndex) => ({ ...set, index: arrayIndex + 1 })),
            startedAt: sessionSets[0]?.recordedAt ?? session.startedAt,
            setCount: sessionSets.length,
            totalVolumeKg: sumTotals(sessionSets).volumeKg,
        };
    });

    const recentSets = replaceItems(
        getCachedData<SetSummary[]>(queryKeys.recentSets) ?? [],
        replacements,
    );
    // An empty list means that the user has no sets, which only the server can tell.
    if (recentSets.length === 0) resetCachedData(queryKeys.recentSets);
    else updateCachedData(queryKeys.recentSets, () => recentSets);
    resetCachedData(queryKeys.latestSets);
};

export const applySetsDeletion = (sessionId: string, sets: SessionSet[]): void => {
    replaceListedSets(sessionId, sets, []);
    for (const { id } of sets) {
        removeCachedData(queryKeys.set(id));
        removeCachedData(queryKeys.frames(id));
        removeCachedFrames(id);
    }
    for (const { id, index } of findCachedSession(sessionId)?.sets ?? []) {
        updateCachedData<SetSummary>(queryKeys.set(id), (set) => ({ ...set, index }));
    }
};

export const applySetUpdate = (set: SetSummary): void => {
    replaceListedSets(set.sessionId, [toSessionSet(set)], [set]);
    updateCachedData(queryKeys.set(set.id), () => set);
};

/** Copies only the note, since a set may have arrived after the response was sent. */
export const applySessionUpdate = (session: TrainingSession): void =>
    updateSessionCopies(session.id, session.sets, (cachedSession) => ({
        ...cachedSession,
        coachNote: session.coachNote,
    }));

/** Refetches the queries that list `sessions` or their sets. */
export const invalidateSessions = (sessions: Pick<TrainingSession, 'id' | 'sets'>[]): void => {
    if (sessions.length === 0) return;
    const sessionIds = [...new Set(sessions.map((session) => session.id))];
    [
        queryKeys.recentSets,
        queryKeys.latestSets,
        ...listSetMonths(sessions.flatMap((session) => session.sets)).map(queryKeys.month),
        ...sessionIds.map(queryKeys.session),
    ].forEach(invalidateCachedData);
};

/** Refetches `sets` and their lists after a failed mutation, which the server may have applied. */
export const invalidateSets = (sessionId: string, sets: SessionSet[]): void => {
    invalidateSessions([{ id: sessionId, sets }]);
    [queryKeys.workout, ...sets.map((set) => queryKeys.set(set.id))].forEach(invalidateCachedData);
};
