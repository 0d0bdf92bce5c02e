import {
    type DaySpan,
    getDayKey,
    getMonthRange,
    getPeriodRange,
    getTrailingMonths,
    listMonthKeys,
    listSessionSets,
    type MonthKey,
    restrictSessionsToRange,
    type SessionSet,
    type TrainingSession,
} from '@solemap/core';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { fetchSessions } from '@/api/records';

import { createPersistedQuery, type PersistedQuery } from './cache';
import { queryKeys } from './keys';

const createMonthQuery = (monthKey: MonthKey): PersistedQuery<TrainingSession[]> =>
    createPersistedQuery(queryKeys.month(monthKey), ({ signal }) =>
        fetchSessions(getMonthRange(monthKey), signal),
    );

export interface HistoryResult {
    /** The sessions with only their sets inside the span, newest first, once every month is loaded. */
    data: TrainingSession[] | undefined;
    /** The same for the months that are loaded so far. */
    partialData: TrainingSession[];
    error: Error | null;
    refetch: () => void;
}

/**
 * Reads a span of days from the month queries, the one cache behind Home, History and Reports.
 * A month is saved with whole sessions and cut on reading, so a set never counts twice, even
 * after the phone has changed its time zone.
 */
export const useHistory = ({ firstDay, lastDay }: DaySpan): HistoryResult => {
    const monthKeys = listMonthKeys(firstDay, lastDay).reverse();

    const combine = (months: UseQueryResult<TrainingSession[]>[]): HistoryResult => {
        const partialData = restrictSessionsToRange(
            months.flatMap(({ data = [] }, index) =>
                restrictSessionsToRange(data, getMonthRange(monthKeys[index])),
            ),
            getPeriodRange({ firstDay, lastDay }),
        );
        const missingMonths = months.filter((month) => month.data === undefined);
        return {
            data: missingMonths.length === 0 ? partialData : undefined,
            partialData,
            error: missingMonths.find((month) => month.error)?.error ?? null,
            refetch: () => missingMonths.forEach((month) => void month.refetch()),
        };
    };

    return useQueries({ queries: monthKeys.map(createMonthQuery), combine });
};

const EARLIER_MONTH_COUNT = 3;

/** The loaded sets of the 3 months up to `recordedAt`: where a set's reference and usual range come from. */
export const useEarlierSets = (recordedAt: string): SessionSet[] => {
    const { partialData } = useHistory(
        getTrailingMonths(getDayKey(recordedAt), EARLIER_MONTH_COUNT),
    );
    return listSessionSets(partialData);
};
