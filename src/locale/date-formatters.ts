import { type DayKey, getDayKey, parseDayKey, shiftDay } from '@solemap/core';
import type { TFunction } from 'i18next';

const DAY_STYLES = {
    weekday: { weekday: 'short' },
    month: { month: 'short' },
    monthYear: { month: 'long', year: 'numeric' },
    short: { day: 'numeric', month: 'short' },
    long: { day: 'numeric', month: 'long' },
    full: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface DateFormatters {
    formatTime: (instant: string) => string;
    /** A style that names the day adds the year when it is not the current one. */
    formatDay: (dayKey: DayKey, style: keyof typeof DAY_STYLES) => string;
    /** "Today", "Yesterday" or a short date. */
    formatRelativeDay: (instant: string) => string;
    /** "Today 18:42". */
    formatDayAndTime: (instant: string) => string;
    /** The time of an instant of today, and the day of any other. */
    formatRecency: (instant: string) => string;
}

export const createDateFormatters = (
    t: TFunction,
    locale: string,
    today: DayKey,
    uses24hourClock: boolean | null,
): DateFormatters => {
    const formats: Record<string, Intl.DateTimeFormat> = {};
    const formatDate = (date: Date, options: Intl.DateTimeFormatOptions): string =>
        (formats[JSON.stringify(options)] ??= new Intl.DateTimeFormat(locale, options)).format(
            date,
        );

    const timeOptions: Intl.DateTimeFormatOptions = {
        hour: 'numeric',
        minute: '2-digit',
        ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
    };
    const formatTime = (instant: string): string => formatDate(new Date(instant), timeOptions);

    const formatDay: DateFormatters['formatDay'] = (dayKey, style) => {
        const date = parseDayKey(dayKey);
        const options = DAY_STYLES[style];
        const needsYear = 'day' in options && !today.startsWith(String(date.getFullYear()));
        return formatDate(date, needsYear ? { ...options, year: 'numeric' } : options);
    };

    const yesterday = shiftDay(today, -1);
    const formatRelativeDay = (instant: string): string => {
        const dayKey = getDayKey(instant);
        if (dayKey === today) return t('day.today');
        return dayKey === yesterday ? t('day.yesterday') : formatDay(dayKey, 'short');
    };

    return {
        formatTime,
        formatDay,
        formatRelativeDay,
        formatDayAndTime: (instant) =>
            t('format.dayAndTime', { day: formatRelativeDay(instant), time: formatTime(instant) }),
        formatRecency: (instant) =>
            getDayKey(instant) === today ? formatTime(instant) : formatRelativeDay(instant),
    };
};
