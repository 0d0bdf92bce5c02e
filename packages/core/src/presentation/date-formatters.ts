import { type DayKey, type DaySpan, getDayKey, getMonthKey, shiftDay } from '../calendar';
import type { Translate } from './messages';

const MINUTE_MS = 60_000;

const DAY_STYLES = {
    weekday: { weekday: 'short' },
    month: { month: 'short' },
    monthYear: { month: 'long', year: 'numeric' },
    short: { day: 'numeric', month: 'short' },
    long: { day: 'numeric', month: 'long' },
    full: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** These styles start a line, and some languages write weekdays and months in lowercase. */
const HEADING_STYLES: (keyof typeof DAY_STYLES)[] = ['monthYear', 'full'];

export interface DateFormatters {
    formatTime: (instant: string) => string;
    /** A style that names the day adds the year when it is not the current one. */
    formatDay: (dayKey: DayKey, style: keyof typeof DAY_STYLES) => string;
    /** The bare number for a calendar cell, without the suffix that some languages add. */
    formatDayNumber: (dayKey: DayKey) => string;
    /** "4 – 10 January", or "January 4 – 10" where the month comes first. */
    formatDaySpan: (span: DaySpan) => string;
    /** "Today", "Yesterday" or a short date. */
    formatRelativeDay: (instant: string) => string;
    /** "Today, 18:42". */
    formatDayAndTime: (instant: string) => string;
    /** The time of an instant of today, and the day of any other. */
    formatRecency: (instant: string) => string;
}

const formatDayNumber = (dayKey: DayKey): string => String(Number(dayKey.slice(-2)));

const preventLineBreaks = (text: string): string => text.replace(/ /g, '\u00a0');

/** Writes the words that both dates start or end with once. Hermes has no `formatRange`. */
const removeRepeatedWords = (firstDate: string, lastDate: string): string[] => {
    const [firstWords, lastWords] = [firstDate.split(' '), lastDate.split(' ')];
    const prefixLength = lastWords.findIndex((word, index) => word !== firstWords[index]);
    const suffixLength = firstWords.findIndex(
        (_, index) => firstWords.at(-1 - index) !== lastWords.at(-1 - index),
    );
    const start = firstWords.slice(0, firstWords.length - suffixLength).join(' ');
    return [start.replace(/,$/, ''), lastWords.slice(prefixLength).join(' ')];
};

export const createDateFormatters = (
    t: Translate,
    locale: string,
    today: DayKey,
    uses24hourClock: boolean | null,
): DateFormatters => {
    // A format keeps the time zone that it was created in, while the phone's can change. So each
    // one is in UTC, and is given a date whose UTC fields hold the local ones.
    const formats: Record<string, Intl.DateTimeFormat> = {};
    const formatUtcDate = (date: Date, options: Intl.DateTimeFormatOptions): string => {
        const key = JSON.stringify(options);
        formats[key] ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
        return formats[key].format(date);
    };

    const timeOptions: Intl.DateTimeFormatOptions = {
        // Without its leading zero, "7:05" would read as a duration beside the rest time.
        hour: uses24hourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
    };
    const formatTime = (instant: string): string => {
        const date = new Date(instant);
        const localMs = date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
        return preventLineBreaks(formatUtcDate(new Date(localMs), timeOptions));
    };

    const isInCurrentYear = (dayKey: DayKey): boolean => dayKey.slice(0, 4) === today.slice(0, 4);
    const formatDay: DateFormatters['formatDay'] = (dayKey, style) => {
        const options = DAY_STYLES[style];
        const needsYear = 'day' in options && !isInCurrentYear(dayKey);
        const text = formatUtcDate(
            new Date(`${dayKey}T00:00:00Z`),
            needsYear ? { ...options, year: 'numeric' } : options,
        );
        return HEADING_STYLES.includes(style) ? text[0].toUpperCase() + text.slice(1) : text;
    };

    const formatDaySpan = ({ firstDay, lastDay }: DaySpan): string => {
        const isOneMonth = getMonthKey(firstDay) === getMonthKey(lastDay);
        const style = isOneMonth && isInCurrentYear(firstDay) ? 'long' : 'short';
        const dates = [formatDay(firstDay, style), formatDay(lastDay, style)] as const;
        if (firstDay === lastDay) return dates[0];
        const hasSameDayNumber = formatDayNumber(firstDay) === formatDayNumber(lastDay);
        return (hasSameDayNumber ? dates : removeRepeatedWords(...dates)).join(' – ');
    };

    const yesterday = shiftDay(today, -1);
    const formatRelativeDay = (instant: string): string => {
        const dayKey = getDayKey(instant);
        if (dayKey === today) return t('day.today');
        if (dayKey === yesterday) return t('day.yesterday');
        return preventLineBreaks(formatDay(dayKey, 'short'));
    };

    return {
        formatTime,
        formatDay,
        formatDayNumber,
        formatDaySpan,
        formatRelativeDay,
        formatDayAndTime: (instant) =>
            t('format.dayAndTime', { day: formatRelativeDay(instant), time: formatTime(instant) }),
        formatRecency: (instant) =>
            getDayKey(instant) === today ? formatTime(instant) : formatRelativeDay(instant),
    };
};
