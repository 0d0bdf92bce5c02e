import { type DayKey, type DaySpan, listPeriodDays } from '../calendar/days';
import type { SessionSet } from '../contract';
import { sumValues } from '../statistics';
import { groupSetsByDay } from './sets';

type LoadedSet = Pick<SessionSet, 'loadKg' | 'reps'>;

export interface Totals {
    setCount: number;
    repCount: number;
    volumeKg: number;
}

export interface DayTotals extends Totals {
    dayKey: DayKey;
}

export const getSetVolumeKg = ({ loadKg, reps }: LoadedSet): number => loadKg * reps;

export const sumTotals = (sets: readonly LoadedSet[]): Totals => ({
    setCount: sets.length,
    repCount: sumValues(sets.map((set) => set.reps)),
    volumeKg: sumValues(sets.map(getSetVolumeKg)),
});

/** Returns one entry for every day of `period`, with zeros for a day without sets. */
export const getDailyTotals = (sets: readonly SessionSet[], period: DaySpan): DayTotals[] => {
    const setsByDay = groupSetsByDay(sets);
    return listPeriodDays(period).map((dayKey) => ({
        dayKey,
        ...sumTotals(setsByDay.get(dayKey) ?? []),
    }));
};
