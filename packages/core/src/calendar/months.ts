import dayjs from 'dayjs';

import {
    type DayKey,
    DAYS_PER_WEEK,
    type DaySpan,
    getDayKey,
    getPeriodRange,
    getWeekdayIndex,
    type InstantRange,
    listPeriodDays,
} from './days';

/** A local calendar month as `YYYY-MM`. Keys sort chronologically as strings. */
export type MonthKey = string;

/** `value` is an instant or a `DayKey`; dayjs reads a date without an offset as local time. */
export const getMonthKey = (value: string | number | Date): MonthKey =>
    getDayKey(dayjs(value).toDate()).slice(0, 7);

export const shiftMonth = (monthKey: MonthKey, monthCount: number): MonthKey =>
    getMonthKey(dayjs(monthKey).add(monthCount, 'month').toDate());

export const getMonthSpan = (monthKey: MonthKey): DaySpan => ({
    firstDay: `${monthKey}-01`,
    lastDay: `${monthKey}-${dayjs(monthKey).daysInMonth()}`,
});

export const getMonthRange = (monthKey: MonthKey): InstantRange =>
    getPeriodRange(getMonthSpan(monthKey));

/** Lists, oldest first, the months that hold a day from `firstDay` to `lastDay`. */
export const listMonthKeys = (firstDay: DayKey, lastDay: DayKey): MonthKey[] => {
    const [first, last] = [dayjs(firstDay), dayjs(lastDay)];
    const length = (last.year() - first.year()) * 12 + last.month() - first.month() + 1;
    return Array.from({ length }, (_, index) => shiftMonth(getMonthKey(firstDay), index));
};

/** Returns the `monthCount` months of days that end with `lastDay`. */
export const getTrailingMonths = (lastDay: DayKey, monthCount: number): DaySpan => ({
    firstDay: getDayKey(dayjs(lastDay).subtract(monthCount, 'month').add(1, 'day').toDate()),
    lastDay,
});

/** Returns rows from Monday to Sunday, with `null` in the cells of other months. */
export const getMonthGrid = (monthKey: MonthKey): (DayKey | null)[][] => {
    const dayKeys = listPeriodDays(getMonthSpan(monthKey));
    const offset = getWeekdayIndex(dayKeys[0]);
    const rowCount = Math.ceil((offset + dayKeys.length) / DAYS_PER_WEEK);
    return Array.from({ length: rowCount }, (_row, rowIndex) =>
        Array.from(
            { length: DAYS_PER_WEEK },
            (_cell, columnIndex) =>
                dayKeys[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
        ),
    );
};
