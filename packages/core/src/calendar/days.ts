/** A local calendar day as `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DayKey = string;

/** Both days are included. */
export interface DaySpan {
    firstDay: DayKey;
    lastDay: DayKey;
}

export const DAYS_PER_WEEK = 7;
export const DAY_MS = 86_400_000;

const padDigits = (value: number): string => String(value).padStart(2, '0');

/** `localTimeMs` is a wall-clock time, as `getLocalTimeMs` returns it. */
export const toDayKey = (localTimeMs: number): DayKey => {
    const date = new Date(localTimeMs);
    return `${date.getUTCFullYear()}-${padDigits(date.getUTCMonth() + 1)}-${padDigits(date.getUTCDate())}`;
};

/** Returns the day's midnight as a wall-clock time. */
export const getDayStartMs = (dayKey: DayKey): number => Date.parse(dayKey);

export const isDayKey = (text: string): boolean =>
    /^\d{4}-\d{2}-\d{2}$/.test(text) && toDayKey(getDayStartMs(text)) === text;

export const shiftDay = (dayKey: DayKey, dayCount: number): DayKey =>
    toDayKey(getDayStartMs(dayKey) + dayCount * DAY_MS);

/** Returns 0 for Monday to 6 for Sunday, in every locale. */
export const getWeekdayIndex = (dayKey: DayKey): number =>
    (new Date(dayKey).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;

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
