import { type DayKey, getDayKey, type InstantRange } from '../calendar/days';
import { type SessionSet, type SetSummary, toSetOverview } from '../contract';
import { groupItems } from '../group-items';

type RecordedItem = Pick<SessionSet, 'recordedAt'>;
type OrderedSet = Pick<SessionSet, 'recordedAt' | 'index'>;

export const toSessionSet = (
    set: Pick<SetSummary, (keyof SetSummary & keyof SessionSet) | 'analysis'>,
): SessionSet => ({
    id: set.id,
    index: set.index,
    loadKg: set.loadKg,
    reps: set.reps,
    recordedAt: set.recordedAt,
    exercise: set.exercise,
    isWarmup: set.isWarmup,
    ...toSetOverview(set.analysis),
});

/** Sorts oldest first. `index` orders the sets that a session holds at one instant. */
export const compareSetOrder = (first: OrderedSet, second: OrderedSet): number =>
    Date.parse(first.recordedAt) - Date.parse(second.recordedAt) || first.index - second.index;

export const filterSetsByRange = <Item extends RecordedItem>(
    sets: readonly Item[],
    { from, to }: InstantRange,
): Item[] => {
    const [fromMs, toMs] = [Date.parse(from), Date.parse(to)];
    return sets.filter((set) => {
        const recordedMs = Date.parse(set.recordedAt);
        return recordedMs >= fromMs && recordedMs < toMs;
    });
};

export const groupSetsByDay = <Item extends RecordedItem>(
    sets: readonly Item[],
): Map<DayKey, Item[]> => groupItems(sets, (set) => getDayKey(set.recordedAt));
