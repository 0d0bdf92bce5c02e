import {
    type DaySpan,
    getCoveringRange,
    getDayKey,
    getMonthSpan,
    getTrailingMonths,
    listMonthKeys,
    listSessionSets,
    type MonthKey,
    type RecordedTime,
    restrictSessionsToSpan,
    type SessionSet,
    type TrainingSession,
} from '@solemap/core';
import { useQueries, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchSessions } from '@/api/records';
import { useTimeZone } from '@/hooks/use-today';

import { createPersistedQuery } from './cache';
import { queryKeys } from './keys';

/**
 * A month's query reaches into its neighbors, so that it holds the month in every time zone. It is
 * saved with whole sessions and cut to `span` on reading, so a set counts exactly once.
 */
const createMonthQuery = (
    monthKey: MonthKey,
    span: DaySpan,
    timeZone: string,
): UseQueryOptions<TrainingSession[]> => {
    const month = getMonthSpan(monthKey);
    const overlap = {
        firstDay: span.firstDay > month.firstDay ? span.firstDay : month.firstDay,
        lastDay: span.lastDay < month.lastDay ? span.lastDay : month.lastDay,
    };
    return {
        ...createPersistedQuery(queryKeys.month(monthKey), ({ signal }) =>
            fetchSessions(getCoveringRange(month), signal),
        ),
        select: (sessions) => restrictSessionsToSpan(sessions, overlap, timeZone),
    };
};

export interface HistoryResult {
    /**
     * The sessions with only their sets inside the span, newest first, once every month is loaded.
     * A session that crosses into another month is listed once for each month.
     */
    data: TrainingSession[] | undefined;
    /** The same for the months that are loaded so far. */
    partialData: TrainingSession[];
    /** The months that are not loaded, newest first. */
    missingMonthKeys: MonthKey[];
    error: Error | null;
    refetch: () => void;
}

type MonthResult = UseQueryResult<TrainingSession[]>;

const combineMonths = (months: MonthResult[], monthKeys: MonthKey[]): HistoryResult => {
    const partialData = months.flatMap((month) => month.data ?? []);
    const missingMonths = months.filter((month) => month.data === undefined);
    return {
        data: missingMonths.length === 0 ? partialData : undefined,
        partialData,
        missingMonthKeys: monthKeys.filter((_, index) => !months[index]?.data),
        error: missingMonths.find((month) => month.error)?.error ?? null,
        refetch: () => missingMonths.forEach((month) => void month.refetch()),
    };
};

/** Reads a span of days from the month queries, the one cache behind Home, History and Reports. */
export const useHistory = ({ firstDay, lastDay }: DaySpan): HistoryResult => {
    const timeZone = useTimeZone();
    // While `select` keeps its identity, a month's sets are read again only when that month changes.
    const options = useMemo(() => {
        const monthKeys = listMonthKeys(firstDay, lastDay).reverse();
        return {
            queries: monthKeys.map((monthKey) =>
                createMonthQuery(monthKey, { firstDay, lastDay }, timeZone),
            ),
            combine: (months: MonthResult[]) => combineMonths(months, monthKeys),
        };
    }, [firstDay, lastDay, timeZone]);
    return useQueries(options);
};

const EARLIER_MONTH_COUNT = 3;

/** The 3 months up to `set`, where its reference and usual range come from. */
export const useEarlierHistory = (set: RecordedTime): HistoryResult =>
    useHistory(getTrailingMonths(getDayKey(set, useTimeZone()), EARLIER_MONTH_COUNT));

export const useEarlierSets = (set: RecordedTime): SessionSet[] =>
    listSessionSets(useEarlierHistory(set).partialData);
