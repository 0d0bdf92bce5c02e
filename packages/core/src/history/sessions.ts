import { type DayKey, getPeriodRange, type InstantRange } from '../calendar/days';
import type { SessionSet, TrainingSession } from '../contract';
import { filterSetsByRange } from './sets';
import { sumTotals } from './totals';

export const listSessionSets = (sessions: readonly TrainingSession[]): SessionSet[] =>
    sessions.flatMap((session) => session.sets);

/**
 * Keeps only the sets recorded in `range`, with `startedAt`, `setCount` and `totalVolumeKg` to
 * match, so that a session which crosses the range's edge counts no set twice.
 */
export const restrictSessionsToRange = (
    sessions: readonly TrainingSession[],
    range: InstantRange,
): TrainingSession[] =>
    sessions.flatMap((session) => {
        const sets = filterSetsByRange(session.sets, range);
        if (sets.length === 0) return [];
        const { setCount, volumeKg } = sumTotals(sets);
        const startedAt = sets[0].recordedAt;
        return { ...session, sets, startedAt, setCount, totalVolumeKg: volumeKg };
    });

export const getDaySessions = (
    sessions: readonly TrainingSession[],
    dayKey: DayKey,
): TrainingSession[] =>
    restrictSessionsToRange(sessions, getPeriodRange({ firstDay: dayKey, lastDay: dayKey }));
