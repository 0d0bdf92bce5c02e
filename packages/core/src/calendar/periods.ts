import {
    type DayKey,
    DAYS_PER_WEEK,
    type DaySpan,
    getWeekdayIndex,
    listPeriodDays,
    shiftDay,
} from './days';
import { getMonthKey, getMonthSpan, shiftMonth } from './months';

export type PeriodKind = 'week' | 'month';

export interface Period extends DaySpan {
    kind: PeriodKind;
}

/** Returns the week, from Monday to Sunday, or the month that holds `dayKey`. */
export const getPeriod = (kind: PeriodKind, dayKey: DayKey): Period => {
    if (kind === 'month') return { kind, ...getMonthSpan(getMonthKey(dayKey)) };
    const firstDay = shiftDay(dayKey, -getWeekdayIndex(dayKey));
    return { kind, firstDay, lastDay: shiftDay(firstDay, DAYS_PER_WEEK - 1) };
};

export const shiftPeriod = ({ kind, firstDay }: Period, periodCount: number): Period =>
    kind === 'month'
        ? { kind, ...getMonthSpan(shiftMonth(getMonthKey(firstDay), periodCount)) }
        : getPeriod(kind, shiftDay(firstDay, periodCount * DAYS_PER_WEEK));

/**
 * Returns the previous period, cut to as many days as `period` has had up to `today`, so that an
 * unfinished period is not compared with a whole one.
 */
export const getPreviousElapsedPeriod = (period: Period, today: DayKey): Period => {
    const previousPeriod = shiftPeriod(period, -1);
    const todayIndex = listPeriodDays(period).indexOf(today);
    const lastDay = listPeriodDays(previousPeriod)[todayIndex] ?? previousPeriod.lastDay;
    return { ...previousPeriod, lastDay };
};
