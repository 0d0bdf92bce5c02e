import type { SessionSet, TrainingSession } from '../contract';
import { sumTotals } from '../history/totals';
import { EVEN_ZONES } from './frames';

export const createSet = (recordedAt: string, overrides: Partial<SessionSet> = {}): SessionSet => ({
    id: recordedAt,
    index: 1,
    loadKg: 60,
    reps: 5,
    recordedAt: new Date(recordedAt).toISOString(),
    exercise: 'squat',
    isWarmup: false,
    utcOffsetMinutes: null,
    zoneSource: 'measured',
    hasSensorFault: false,
    systemMassKg: null,
    bodyMassKg: null,
    measuredLoadKg: null,
    tags: [],
    isExcludedFromTrends: false,
    excludedRepIndexes: [],
    missedRepCount: 0,
    flags: [],
    meanShares: EVEN_ZONES,
    leftMeanShares: EVEN_ZONES,
    rightMeanShares: EVEN_ZONES,
    leftShare: 0.5,
    ascentLeftShare: 0.5,
    meanSpeedMps: null,
    repChanges: [],
    ...overrides,
});

export const createSession = (sets: SessionSet[]): TrainingSession => ({
    id: `session-${sets[0].id}`,
    userId: 'user',
    kioskId: 'kiosk',
    kioskName: 'Rack 1',
    mode: 'squat',
    startedAt: sets[0].recordedAt,
    endedAt: null,
    coachNote: null,
    totalVolumeKg: sumTotals(sets).volumeKg,
    setCount: sets.length,
    sets,
});
