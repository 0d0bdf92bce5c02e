import type { Exercise, MonthKey } from '@solemap/core';

/** The keys also name the entries of the offline cache, so renaming one needs a migration. */
export const queryKeys = {
    user: ['user'],
    workout: ['workout'],
    kioskConnection: (pairingId: string): readonly string[] => ['kioskConnection', pairingId],
    recentSets: ['recentSets'],
    latestSet: (exercise: Exercise): readonly string[] => ['recentSets', exercise],
    months: ['month'],
    month: (monthKey: MonthKey): readonly string[] => ['month', monthKey],
    session: (sessionId: string): readonly string[] => ['session', sessionId],
    set: (setId: string): readonly string[] => ['set', setId],
    frames: (setId: string): readonly string[] => ['frames', setId],
} as const;
