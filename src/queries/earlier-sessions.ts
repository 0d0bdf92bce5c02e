import {
    type Exercise,
    listSessionSets,
    MAX_SET_LIST_LIMIT,
    type TrainingSession,
} from '@solemap/core';
import { useQuery } from '@tanstack/react-query';

import { fetchRecentSets, fetchSession } from '@/api/records';

import { useEarlierHistory } from './history';
import { queryKeys } from './keys';
import { getCachedWorkout } from './workout';

/** Resolves to the newest session with `exercise` outside the cached workout, or to none. */
const fetchLastSessions = async (
    exercise: Exercise,
    signal: AbortSignal,
): Promise<TrainingSession[]> => {
    const workoutSessions = getCachedWorkout().sessions;
    const limit = Math.min(listSessionSets(workoutSessions).length + 1, MAX_SET_LIST_LIMIT);
    const sets = await fetchRecentSets({ limit, exercise }, signal);
    const set = sets.find(({ sessionId }) => workoutSessions.every(({ id }) => id !== sessionId));
    return set ? [await fetchSession(set.sessionId, signal)] : [];
};

interface Workout {
    exercise: Exercise;
    startedAt: string;
    sessions: TrainingSession[];
}

/**
 * The sessions with `exercise` before a workout, newest first: those of the 3 months up to
 * `startedAt`, or else the last one. A session that crosses a month is listed once for each.
 */
export const useEarlierSessions = ({
    exercise,
    startedAt,
    sessions,
}: Workout): TrainingSession[] => {
    const isEarlier = (session: TrainingSession): boolean =>
        sessions.every(({ id }) => id !== session.id) &&
        session.sets.some((set) => set.exercise === exercise);

    const history = useEarlierHistory({ recordedAt: startedAt, utcOffsetMinutes: null });
    const recentSessions = history.partialData.filter(isEarlier);
    const hasNoRecentSession = history.data !== undefined && recentSessions.length === 0;
    const { data: lastSessions = [] } = useQuery({
        queryKey: queryKeys.lastSession(exercise),
        queryFn: ({ signal }) => fetchLastSessions(exercise, signal),
        enabled: hasNoRecentSession,
    });
    return hasNoRecentSession ? lastSessions.filter(isEarlier) : recentSessions;
};
