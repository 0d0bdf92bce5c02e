import {
    compareSetOrder,
    isPairingOpen,
    listSessionSets,
    MAX_POLL_TIMEOUT_MS,
    type Pairing,
    type SessionSet,
    type TrainingSession,
    type UnconfirmedSet,
    type WorkoutSnapshot,
} from '@solemap/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { pollWorkout } from '@/api/pairings';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { recordSetArrival } from '@/stores/pairing';

import {
    createPersistedQuery,
    getCachedData,
    invalidateCachedData,
    resetCachedData,
    setCachedData,
    updateCachedData,
} from './cache';
import { queryClient, RETRY_DELAY_MS } from './client';
import { queryKeys } from './keys';
import { invalidateSessions } from './record-cache';
import { prefetchSet } from './sets';
import { useUtcOffsetSync } from './utc-offset';

/** An empty cursor makes the next poll return the whole snapshot at once. */
const EMPTY_WORKOUT: WorkoutSnapshot = {
    cursor: '',
    pairing: null,
    sessions: [],
    unconfirmedSetCount: 0,
};

/** TanStack Query reads an interval of 0 as "never". */
const IMMEDIATE_INTERVAL_MS = 1;

/** A kiosk that was offline uploads its sets late, so a closed pairing is polled too. */
const LATE_UPLOAD_WINDOW_MS = 30 * 60_000;
const LATE_UPLOAD_INTERVAL_MS = 15_000;
const IDLE_INTERVAL_MS = 60_000;

const getPollIntervalMs = (pairing: Pairing | null | undefined): number | false => {
    if (isPairingOpen(pairing)) return IMMEDIATE_INTERVAL_MS;
    if (!pairing?.endedAt) return false;
    const elapsedMs = Date.now() - Date.parse(pairing.endedAt);
    return elapsedMs < LATE_UPLOAD_WINDOW_MS ? LATE_UPLOAD_INTERVAL_MS : IDLE_INTERVAL_MS;
};

export const getCachedWorkout = (): WorkoutSnapshot =>
    getCachedData<WorkoutSnapshot>(queryKeys.workout) ?? EMPTY_WORKOUT;

/** Shows the result of a mutation at once, and has the next poll confirm the whole snapshot. */
export const updateCachedWorkout = (changes: Partial<WorkoutSnapshot>): void => {
    const { cursor } = EMPTY_WORKOUT;
    setCachedData(queryKeys.workout, { ...getCachedWorkout(), ...changes, cursor });
    invalidateCachedData(queryKeys.workout);
};

export const findNewestSet = (sessions: TrainingSession[]): SessionSet | undefined =>
    listSessionSets(sessions).sort(compareSetOrder).at(-1);

const workoutQuery = {
    ...createPersistedQuery(queryKeys.workout, async ({ signal }) => {
        const workout = getCachedWorkout();
        const timeoutMs = isPairingOpen(workout.pairing) ? MAX_POLL_TIMEOUT_MS : undefined;
        const params = workout.cursor ? { since: workout.cursor, timeoutMs } : {};
        return (await pollWorkout(params, signal)) ?? workout;
    }),
    networkMode: 'always',
    staleTime: 0,
} as const;

/** The user's latest pairing, open or not, and the sessions of its workout. */
export const useWorkoutSnapshot = (): UseQueryResult<WorkoutSnapshot> =>
    useQuery({ ...workoutQuery, refetchInterval: false });

/** A snapshot only counts the unconfirmed sets, so each new `cursor` refetches their list. */
const useUnconfirmedSetSync = ({ cursor, unconfirmedSetCount }: WorkoutSnapshot): void => {
    const previousCountRef = useRef(unconfirmedSetCount);
    useEffect(() => {
        updateCachedData<UnconfirmedSet[]>(queryKeys.unconfirmedSets, (sets) =>
            unconfirmedSetCount > 0 ? sets : [],
        );

        // Another phone may have confirmed a set of an earlier workout.
        if (unconfirmedSetCount < previousCountRef.current) {
            [queryKeys.months, queryKeys.recentSets].forEach(invalidateCachedData);
        }
        previousCountRef.current = unconfirmedSetCount;
    }, [cursor, unconfirmedSetCount]);
};

/** Runs the one long poll, and carries each change over to the other caches. */
export const useWorkoutSync = (): void => {
    const isForeground = useIsForeground();
    const isOnline = useIsOnline();

    const { data: workout } = useQuery({
        ...workoutQuery,
        refetchOnReconnect: true,
        refetchInterval: ({ state }) => {
            if (!isForeground || state.fetchStatus !== 'idle') return false;
            if (state.status === 'error') return RETRY_DELAY_MS;
            return getPollIntervalMs(state.data?.pairing);
        },
    });

    const sessions = workout?.sessions;
    useUtcOffsetSync(workout?.pairing);
    useUnconfirmedSetSync(workout ?? EMPTY_WORKOUT);

    // The system drops a suspended app's connection, which would read as an outage on return.
    useEffect(() => {
        if (!isForeground) void queryClient.cancelQueries({ queryKey: queryKeys.workout });
    }, [isForeground]);

    const previousSessionsRef = useRef(sessions);
    useEffect(() => {
        const previousSessions = previousSessionsRef.current;
        previousSessionsRef.current = sessions;
        if (sessions && sessions !== previousSessions) {
            invalidateSessions([...(previousSessions ?? []), ...sessions]);
        }
    }, [sessions]);

    useEffect(() => {
        if (sessions && isOnline) listSessionSets(sessions).forEach((set) => prefetchSet(set.id));
    }, [sessions, isOnline]);

    const newestSetId = findNewestSet(sessions ?? [])?.id;
    useEffect(() => {
        if (!newestSetId) return;
        recordSetArrival(newestSetId);
        // A kiosk that has just uploaded a set is not offline.
        resetCachedData(queryKeys.kioskConnections);
    }, [newestSetId]);
};
