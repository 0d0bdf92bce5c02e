import {
    type DayKey,
    getDayKey,
    getMonthKey,
    getPeriod,
    isDayKey,
    listSessionSets,
    type Period,
} from '@solemap/core';
import { router, useLocalSearchParams } from 'expo-router';

import { useTimeZone, useToday } from '@/hooks/use-today';
import { type HistoryResult, useHistory } from '@/queries/history';

interface HistorySelection {
    month: Period;
    history: HistoryResult;
    /** `undefined` for a past month that has no sets, or is not loaded, until a day is chosen. */
    selectedDay: DayKey | undefined;
    selectDay: (dayKey: DayKey) => void;
    selectMonth: (month: Period) => void;
}

const parseDayParam = (text: string): DayKey | undefined => (isDayKey(text) ? text : undefined);

const selectDay = (dayKey: DayKey): void => router.setParams({ day: dayKey, month: undefined });

const selectMonth = ({ firstDay }: Period): void =>
    router.setParams({ day: undefined, month: getMonthKey(firstDay) });

/**
 * Reads the selection from the route's `day` or `month` parameter. Without `day`, the month's
 * latest day with sets is selected, so that a month opens on a workout.
 */
export const useHistorySelection = (): HistorySelection => {
    const params = useLocalSearchParams<{ day?: string; month?: string }>();
    const today = useToday();
    const timeZone = useTimeZone();

    const chosenDay = parseDayParam(String(params.day));
    const month = getPeriod('month', chosenDay ?? parseDayParam(`${params.month}-01`) ?? today);
    const history = useHistory(month);

    const latestDay = listSessionSets(history.partialData)
        .map((set) => getDayKey(set, timeZone))
        .sort()
        .at(-1);
    const isCurrentMonth = getMonthKey(today) === getMonthKey(month.firstDay);
    const selectedDay = chosenDay ?? latestDay ?? (isCurrentMonth ? today : undefined);

    return { month, history, selectedDay, selectDay, selectMonth };
};
