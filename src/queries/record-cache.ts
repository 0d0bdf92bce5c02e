import {
    EXERCISES,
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
    setCachedData,
    updateCachedData,
} from './cache';
import { queryClient } from './client';
import { queryKeys } from './keys';

// These edits reach the saved queries too, so a change holds even if the network drops right after.

const RECENT_SET_KEYS = [queryKeys.recentSets, ...EXERCISES.map(queryKeys.latestSet)];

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
    ...new Set(sets.flatMap((set) => {
const { firstDay, lastDay } = getCoveringSpan(set.recordedAt);
return listMonthKeys(firstDay, lastDay);
})),
];

const updateRecentSets = (update: (sets: SetSummary[]) => SetSummary[]): void => {
    updateCachedData(queryKeys.recentSets, update);
    for (const exercise of EXERCISES) {
        updateCachedData<SetSummary[]>(queryKeys.latestSet(exercise), (sets) =>
            update(sets).filter((set) => set.exercise === exercise),
        );
    }
};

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

const replaceSets = (session: TrainingSession, sets: SessionSet[]): TrainingSession => ({
    ...session,
    sets: sets.map((set, arrayIndex) => ({ ...set, index: arrayIndex + 1 })),
    startedAt: sets[0]?.recordedAt ?? session.startedAt,
    setCount: sets.length,
    totalVolumeKg: sumTotals(sets).volumeKg,
});

const removeSetDetails = (setId: string): void => {
    removeCachedData(queryKeys.set(setId));
    removeCachedData(queryKeys.frames(setId));
    removeCachedFrames(setId);
};

export const applySetsDeletion = (sessionId: string, sets: SessionSet[]): void => {
    const isKept = ({ id }: { id: string }): boolean => !sets.some((set) => set.id === id);
    updateSessionCopies(sessionId, sets, (session) =>
        replaceSets(session, session.sets.filter(isKept)),
    );
    updateRecentSets((recentSets) => recentSets.filter(isKept));
    sets.forEach((set) => removeSetDetails(set.id));
    for (const { id, index } of findCachedSession(sessionId)?.sets ?? []) {
        updateCachedData<SetSummary>(queryKeys.set(id), (set) => ({ ...set, index }));
    }
};

export const applySetUpdate = (updatedSet: SetSummary): void => {
    const sessionSet = toSessionSet(updatedSet);
    updateSessionCopies(updatedSet.sessionId, [sessionSet], (session) =>
        replaceSets(
            session,
            session.sets.map((set) => (set.id === updatedSet.id ? sessionSet : set)),
        ),
    );
    updateRecentSets((sets) => sets.map((set) => (set.id === updatedSet.id ? updatedSet : set)));
    updateCachedData(queryKeys.set(updatedSet.id), () => updatedSet);
};

export const applySessionUpdate = (session: TrainingSession): void =>
    updateSessionCopies(session.id, session.sets, () => session);

/** Refetches the queries that list `sessions` or their sets. */
export const invalidateSessions = (sessions: Pick<TrainingSession, 'id' | 'sets'>[]): void => {
    if (sessions.length === 0) return;
    const sessionIds = [...new Set(sessions.map((session) => session.id))];
    [
        ...RECENT_SET_KEYS,
        ...listSetMonths(sessions.flatMap((session) => session.sets)).map(queryKeys.month),
        ...sessionIds.map(queryKeys.session),
    ].forEach(invalidateCachedData);
};

/** Refetches `sets` and their lists after a failed mutation, which the server may have applied. */
export const invalidateSets = (sessionId: string, sets: SessionSet[]): void => {
    invalidateSessions([{ id: sessionId, sets }]);
    [queryKeys.workout, ...sets.map((set) => queryKeys.set(set.id))].forEach(invalidateCachedData);
};
