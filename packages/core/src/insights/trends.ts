import type { ShareMetric } from '../analysis/share-metrics';
import { getLocalTimeMs, groupItemsByDay, toDayKey } from '../calendar';
import type { Exercise, SessionSet } from '../contract';
import { groupItems } from '../group-items';
import { compareSetOrder, isSetComparable } from '../history/sets';
import { getMean } from '../statistics';
import { getReportedShare } from './reported-shares';

const LOAD_BAND_COUNT = 8;

/** One set in a trend. `value` is a share from 0 to 1, or kilograms for the top load. */
export interface TrendPoint {
    setId: string;
    /** The wall-clock time of the set, as `getLocalTimeMs` returns it. */
    timeMs: number;
    loadKg: number;
    value: number;
}

/** The mean of a group of points, through which a chart draws its line. */
export type TrendMean = Pick<TrendPoint, 'timeMs' | 'loadKg' | 'value'>;

/** A work set that was measured without a sensor fault, and that the user has not left out. */
export const isTrendSet = (
    set: Pick<SessionSet, 'isWarmup' | 'hasSensorFault' | 'isExcludedFromTrends'>,
): boolean => !set.isWarmup && isSetComparable(set);

/** Oldest first. */
export const listTrendSets = (sets: readonly SessionSet[], exercise: Exercise): SessionSet[] =>
    sets.filter((set) => set.exercise === exercise && isTrendSet(set)).sort(compareSetOrder);

const toTrendPoint = (set: SessionSet, value: number, timeZone: string): TrendPoint => ({
    setId: set.id,
    timeMs: getLocalTimeMs(set, timeZone),
    loadKg: set.loadKg,
    value,
});

const toTrendMean = (points: readonly TrendPoint[]): TrendMean => ({
    timeMs: getMean(points.map((point) => point.timeMs)),
    loadKg: getMean(points.map((point) => point.loadKg)),
    value: getMean(points.map((point) => point.value)),
});

/** Returns one point for each work set that has a value, oldest first. */
export const getShareTrend = (
    sets: readonly SessionSet[],
    exercise: Exercise,
    metric: ShareMetric,
    timeZone: string,
): TrendPoint[] =>
    listTrendSets(sets, exercise).flatMap((set) => {
        const value = getReportedShare(set, metric);
        return value === null ? [] : toTrendPoint(set, value, timeZone);
    });

/** Returns each day's heaviest work set, the latest of equals, oldest day first. */
export const getTopLoadTrend = (
    sets: readonly SessionSet[],
    exercise: Exercise,
    timeZone: string,
): TrendPoint[] =>
    Array.from(groupItemsByDay(listTrendSets(sets, exercise), timeZone).values(), (daySets) => {
        const topSet = daySets.reduce((top, set) => (set.loadKg >= top.loadKg ? set : top));
        return toTrendPoint(topSet, topSet.loadKg, timeZone);
    });

export const getMeansByDay = (points: readonly TrendPoint[]): TrendMean[] =>
    Array.from(groupItems(points, (point) => toDayKey(point.timeMs)).values(), toTrendMean);

/**
 * Returns one mean for each eighth of the range of loads that has a point, lightest first. A mean
 * for every single load would rest on one or two days, and the line would follow their scatter.
 */
export const getMeansByLoad = (points: readonly TrendPoint[]): TrendMean[] => {
    if (points.length === 0) return [];
    const sortedPoints = [...points].sort((first, second) => first.loadKg - second.loadKg);
    const minKg = sortedPoints[0].loadKg;
    const bandWidthKg = (sortedPoints[points.length - 1].loadKg - minKg) / LOAD_BAND_COUNT;
    const getBandIndex = ({ loadKg }: TrendPoint): number =>
        loadKg === minKg
            ? 0
            : Math.min(Math.floor((loadKg - minKg) / bandWidthKg), LOAD_BAND_COUNT - 1);
    return Array.from(groupItems(sortedPoints, getBandIndex).values(), toTrendMean);
};
