import { groupItems } from '../group-items';
import { DAY_MS, type DayKey, type DaySpan, getDayStartMs, toDayKey } from './days';

// Hermes caches the zone of `Date`'s local methods until the process ends, and React Compiler
// caches a call until its arguments change. So the zone is always an argument, and `Intl` reads it.

const MINUTE_MS = 60_000;
/** The distance between the westernmost and the easternmost zone. */
const MAX_ZONE_DIFFERENCE_MS = 26 * 60 * MINUTE_MS;

/** An instant with the offset of the place where it was recorded, such as a set. */
export interface RecordedTime {
    recordedAt: string;
    /** East is positive. With `null`, the reader's time zone applies. */
    utcOffsetMinutes: number | null;
}

/** ISO 8601 instants; `from` is included and `to` is not. */
export interface InstantRange {
    from: string;
    to: string;
}

/** Returns the IANA name of the zone that the system has now. */
export const getSystemTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

type OffsetReader = (timeMs: number) => number;

/** `Intl` is slow, so it is asked once for each day, except on a day on which the clocks change. */
const createOffsetReader = (timeZone: string): OffsetReader => {
    const format = new Intl.DateTimeFormat('en-US', {
        timeZone,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
        hourCycle: 'h23',
    });
    const computeOffset: OffsetReader = (timeMs) => {
        const [month, day, year, hour, minute] = format.format(timeMs).split(/\D+/).map(Number);
        const localMs = Date.UTC(year, month - 1, day, hour, minute);
        return localMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
    };

    const offsetsByDayIndex: Record<number, number> = {};
    const getDayOffset = (dayIndex: number): number =>
        (offsetsByDayIndex[dayIndex] ??= computeOffset(dayIndex * DAY_MS));

    return (timeMs) => {
        const dayIndex = Math.floor(timeMs / DAY_MS);
        const offsetMinutes = getDayOffset(dayIndex);
        return offsetMinutes === getDayOffset(dayIndex + 1) ? offsetMinutes : computeOffset(timeMs);
    };
};

const offsetReaders: Record<string, OffsetReader> = {};

/** Returns the offset of `timeZone` at `timeMs`. East is positive. */
export const getUtcOffsetMinutes = (timeMs: number, timeZone: string): number =>
    (offsetReaders[timeZone] ??= createOffsetReader(timeZone))(timeMs);

/**
 * Returns the wall-clock time as milliseconds whose UTC fields are the local ones. `timeZone`
 * applies to a bare instant, and to a `RecordedTime` without an offset.
 */
export const getLocalTimeMs = (time: RecordedTime | string | number, timeZone: string): number => {
    const isInstant = typeof time !== 'object';
    const timeMs = isInstant ? new Date(time).getTime() : Date.parse(time.recordedAt);
    const offsetMinutes = isInstant ? null : time.utcOffsetMinutes;
    return timeMs + (offsetMinutes ?? getUtcOffsetMinutes(timeMs, timeZone)) * MINUTE_MS;
};

export const getDayKey = (time: RecordedTime | string | number, timeZone: string): DayKey =>
    toDayKey(getLocalTimeMs(time, timeZone));

export const groupItemsByDay = <Item extends RecordedTime>(
    items: readonly Item[],
    timeZone: string,
): Map<DayKey, Item[]> => groupItems(items, (item) => getDayKey(item, timeZone));

/** Returns a range that holds the days of `span` in every time zone. */
export const getCoveringRange = ({ firstDay, lastDay }: DaySpan): InstantRange => ({
    from: new Date(getDayStartMs(firstDay) - MAX_ZONE_DIFFERENCE_MS).toISOString(),
    to: new Date(getDayStartMs(lastDay) + DAY_MS + MAX_ZONE_DIFFERENCE_MS).toISOString(),
});

/** Returns the days whose covering range holds `instant`. */
export const getCoveringSpan = (instant: string): DaySpan => ({
    firstDay: toDayKey(Date.parse(instant) - MAX_ZONE_DIFFERENCE_MS),
    lastDay: toDayKey(Date.parse(instant) + MAX_ZONE_DIFFERENCE_MS),
});
