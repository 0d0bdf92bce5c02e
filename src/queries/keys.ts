import type { Exercise, MonthKey } from '@solemap/core';

/** The keys also name the entries of the offline cache, so renaming one needs a migration. */
export const queryKeys = {
    user: ['user'],
    workout: ['workout'],
    kioskConnections: ['kioskConnection'],
    kioskConnection: (pairingId: string): readonly string[] => ['kioskConnection', pairingId],
    recentSets: ['recentSets'],
    unconfirmedSets: ['unconfirmedSets'],
    tags: ['tags'],
    latestSets: ['latestSet'],
    latestSet: (exercise: Exercise): readonly string[] => ['latestSet', exercise],
    lastSession: (exercise: Exercise): readonly string[] => ['latestSet', exercise, 'session'],
    months: ['month'],
    month: (monthKey: MonthKey): ['month', string] => ['month', monthKey],
    session: (sessionId: string): ['session', string] => ['session', sessionId],
    set: (setId: string): ['set', string] => ['set', setId],
    frames: (setId: string): readonly string[] => ['frames', setId],
} as const;
