import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import {
    type DayKey,
    DAYS_PER_WEEK,
    type DaySpan,
    getWeekdayIndex,
    listPeriodDays,
    toDayKey,
} from './days';

dayjs.extend(utc);

/** A local calendar month as `YYYY-MM`. Keys sort chronologically as strings. */
export type MonthKey = string;

export const getMonthKey = (dayKey: DayKey): MonthKey => dayKey.slice(0, 7);

export const shiftMonth = (monthKey: MonthKey, monthCount: number): MonthKey =>
    dayjs.utc(monthKey).add(monthCount, 'month').format('YYYY-MM');

export const getMonthSpan = (monthKey: MonthKey): DaySpan => ({
    firstDay: `${monthKey}-01`,
    lastDay: `${monthKey}-${dayjs.utc(monthKey).daysInMonth()}`,
});

/** Lists, oldest first, the months that hold a day from `firstDay` to `lastDay`. */
export const listMonthKeys = (firstDay: DayKey, lastDay: DayKey): MonthKey[] => {
    const [first, last] = [dayjs.utc(firstDay), dayjs.utc(lastDay)];
    const length = (last.year() - first.year()) * 12 + last.month() - first.month() + 1;
    return Array.from({ length }, (_, index) => shiftMonth(getMonthKey(firstDay), index));
};

/** Returns the `monthCount` months of days that end with `lastDay`. */
export const getTrailingMonths = (lastDay: DayKey, monthCount: number): DaySpan => ({
    firstDay: toDayKey(dayjs.utc(lastDay).subtract(monthCount, 'month').add(1, 'day').valueOf()),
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
