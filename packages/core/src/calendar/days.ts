import dayjs from 'dayjs';

/** A local calendar day as `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DayKey = string;

/** Both days are included. */
export interface DaySpan {
    firstDay: DayKey;
    lastDay: DayKey;
}

/** ISO 8601 instants; `from` is included and `to` is not. */
export interface InstantRange {
    from: string;
    to: string;
}

export const DAYS_PER_WEEK = 7;

const padDigits = (value: number): string => String(value).padStart(2, '0');

/** Runs once per set of a history, so it avoids the cost of dayjs's parsing and formatting. */
export const getDayKey = (instant: string | number | Date): DayKey => {
    const date = new Date(instant);
    return `${date.getFullYear()}-${padDigits(date.getMonth() + 1)}-${padDigits(date.getDate())}`;
};

/** Returns the first instant of the local day. */
export const parseDayKey = (dayKey: DayKey): Date => dayjs(dayKey).toDate();

export const isDayKey = (text: string): boolean =>
    /^\d{4}-\d{2}-\d{2}$/.test(text) && getDayKey(parseDayKey(text)) === text;

export const shiftDay = (dayKey: DayKey, dayCount: number): DayKey =>
    getDayKey(dayjs(dayKey).add(dayCount, 'day').toDate());

/** Returns 0 for Monday to 6 for Sunday, in every locale. */
export const getWeekdayIndex = (dayKey: DayKey): number =>
    (dayjs(dayKey).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;

export const listPeriodDays = ({ firstDay, lastDay }: DaySpan): DayKey[] => {
    const dayKeys: DayKey[] = [];
    for (
        let dayKey = firstDay;
        isDayKey(dayKey) && dayKey <= lastDay;
        dayKey = shiftDay(dayKey, 1)
    ) {
        dayKeys.push(dayKey);
    }
    return dayKeys;
};

export const getPeriodRange = ({ firstDay, lastDay }: DaySpan): InstantRange => ({
    from: parseDayKey(firstDay).toISOString(),
    to: parseDayKey(shiftDay(lastDay, 1)).toISOString(),
});
