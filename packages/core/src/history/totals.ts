import { type DayKey, type DaySpan, groupItemsByDay, listPeriodDays } from '../calendar';
import type { SessionSet } from '../contract';
import { sumValues } from '../statistics';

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
export const getDailyTotals = (
    sets: readonly SessionSet[],
    period: DaySpan,
    timeZone: string,
): DayTotals[] => {
    const setsByDay = groupItemsByDay(sets, timeZone);
    return listPeriodDays(period).map((dayKey) => ({
        dayKey,
        ...sumTotals(setsByDay.get(dayKey) ?? []),
    }));
};
