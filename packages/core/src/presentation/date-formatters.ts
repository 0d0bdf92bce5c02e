import {
    type DayKey,
    type DaySpan,
    getDayKey,
    getDayStartMs,
    getLocalTimeMs,
    getMonthKey,
    type RecordedTime,
    shiftDay,
} from '../calendar';
import type { Translate } from './messages';

const DAY_STYLES = {
    weekday: { weekday: 'short' },
    month: { month: 'short' },
    monthYear: { month: 'long', year: 'numeric' },
    tick: { day: 'numeric', month: 'short' },
    short: { day: 'numeric', month: 'short' },
    long: { day: 'numeric', month: 'long' },
    full: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** These styles start a line, and some languages write weekdays and months in lowercase. */
const HEADING_STYLES: (keyof typeof DAY_STYLES)[] = ['monthYear', 'full'];

export interface DateFormatters {
    /** The clock time where a set was lifted, or that of a bare instant in the reader's zone. */
    formatTime: (time: RecordedTime | string) => string;
    /** A style that names the day, except an axis's `tick`, adds a year other than the current one. */
    formatDay: (dayKey: DayKey, style: keyof typeof DAY_STYLES) => string;
    /** The bare number for a calendar cell, without the suffix that some languages add. */
    formatDayNumber: (dayKey: DayKey) => string;
    /** "4 – 10 January", or "January 4 – 10" where the month comes first. */
    formatDaySpan: (span: DaySpan) => string;
    /** "Today", "Yesterday" or a short date. */
    formatRelativeDay: (time: RecordedTime) => string;
    /** "Today, 18:42". */
    formatDayAndTime: (time: RecordedTime) => string;
    /** The time of an instant of today, and the day of any other. */
    formatRecency: (time: RecordedTime) => string;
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
    timeZone: string,
    uses24hourClock: boolean | null,
): DateFormatters => {
    const formats: Record<string, Intl.DateTimeFormat> = {};
    const formatLocalTime = (localTimeMs: number, options: Intl.DateTimeFormatOptions): string => {
        const key = JSON.stringify(options);
        formats[key] ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
        return formats[key].format(localTimeMs);
    };

    const timeOptions: Intl.DateTimeFormatOptions = {
        // Without its leading zero, "7:05" would read as a duration beside the rest time.
        hour: uses24hourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
    };
    const formatTime: DateFormatters['formatTime'] = (time) =>
        preventLineBreaks(formatLocalTime(getLocalTimeMs(time, timeZone), timeOptions));

    const isInCurrentYear = (dayKey: DayKey): boolean => dayKey.slice(0, 4) === today.slice(0, 4);
    const formatDay: DateFormatters['formatDay'] = (dayKey, style) => {
        const options = DAY_STYLES[style];
        const needsYear = 'day' in options && style !== 'tick' && !isInCurrentYear(dayKey);
        const text = formatLocalTime(
            getDayStartMs(dayKey),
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
    const formatRelativeDay = (time: RecordedTime): string => {
        const dayKey = getDayKey(time, timeZone);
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
        formatDayAndTime: (time) =>
            t('format.dayAndTime', { day: formatRelativeDay(time), time: formatTime(time) }),
        formatRecency: (time) =>
            getDayKey(time, timeZone) === today ? formatTime(time) : formatRelativeDay(time),
    };
};
