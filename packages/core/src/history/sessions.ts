import { type DayKey, type DaySpan, getDayKey, type RecordedTime } from '../calendar';
import type { SessionSet, TrainingSession } from '../contract';
import { sumTotals } from './totals';

export const listSessionSets = (sessions: readonly TrainingSession[]): SessionSet[] =>
    sessions.flatMap((session) => session.sets);

export const getSessionStart = ({
    startedAt,
    sets,
}: Pick<TrainingSession, 'startedAt' | 'sets'>): RecordedTime => ({
    recordedAt: startedAt,
    utcOffsetMinutes: sets.at(0)?.utcOffsetMinutes ?? null,
});

/**
 * Keeps only the sets lifted in `span`, with `startedAt`, `setCount` and `totalVolumeKg` to
 * match, so that a session which crosses the span's edge counts no set twice.
 */
export const restrictSessionsToSpan = (
    sessions: readonly TrainingSession[],
    { firstDay, lastDay }: DaySpan,
    timeZone: string,
): TrainingSession[] =>
    sessions.flatMap((session) => {
        const sets = session.sets.filter((set) => {
            const dayKey = getDayKey(set, timeZone);
            return dayKey >= firstDay && dayKey <= lastDay;
        });
        if (sets.length === 0) return [];
        const { setCount, volumeKg } = sumTotals(sets);
        const startedAt = sets[0].recordedAt;
        return { ...session, sets, startedAt, setCount, totalVolumeKg: volumeKg };
    });

export const getDaySessions = (
    sessions: readonly TrainingSession[],
    dayKey: DayKey,
    timeZone: string,
): TrainingSession[] =>
    restrictSessionsToSpan(sessions, { firstDay: dayKey, lastDay: dayKey }, timeZone);
