import {
    FRAME_RATE_HZ,
    getSetVolumeKg,
    type SetSummary,
    type TrainingSession,
} from '@solemap/core';

import { getEndedAt } from '../pairings/lifecycle';
import type { SessionRecord } from './session-repository';
import type { SetRecord } from './set-repository';

export const toTrainingSession = (record: SessionRecord, now: Date): TrainingSession => {
    const sets = record.sets.map((set, offset) => ({
        id: set.id,
        index: offset + 1,
        loadKg: set.loadKg,
        reps: set.reps,
        recordedAt: set.recordedAt.toISOString(),
        exercise: set.exercise,
        isWarmup: set.isWarmup,
        ...set.overview,
    }));
    return {
        id: record.id,
        userId: record.userId,
        kioskId: record.kioskId,
        kioskName: record.kioskName,
        mode: record.mode,
        startedAt: sets[0].recordedAt,
        endedAt: getEndedAt(record.latestPairing, now)?.toISOString() ?? null,
        coachNote: record.coachNote,
        totalVolumeKg: sets.reduce((total, set) => total + getSetVolumeKg(set), 0),
        setCount: sets.length,
        sets,
    };
};

/** Takes `records` in creation order, and returns the newest first. */
export const toTrainingSessions = (records: SessionRecord[], now: Date): TrainingSession[] =>
    records
        .map((record) => toTrainingSession(record, now))
        .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt))
        .reverse();

export const toSetSummary = (record: SetRecord): SetSummary => ({
    id: record.id,
    sessionId: record.sessionId,
    userId: record.userId,
    index: record.index,
    loadKg: record.loadKg,
    reps: record.reps,
    volumeKg: getSetVolumeKg(record),
    recordedAt: record.recordedAt.toISOString(),
    exercise: record.exercise,
    isWarmup: record.isWarmup,
    frameRateHz: FRAME_RATE_HZ,
    repBoundaries: record.repBoundaries,
    analysis: record.analysis,
});
