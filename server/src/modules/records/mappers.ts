import {
    FRAME_RATE_HZ,
    getSetVolumeKg,
    type SetSummary,
    toSetBase,
    type TrainingSession,
} from '@solemap/core';

import { getEndedAt } from '../pairings/lifecycle';
import type { SessionRecord } from './session-repository';
import type { SetRecord } from './set-repository';

export const toTrainingSession = (record: SessionRecord, now: Date): TrainingSession => {
    const sets = record.sets.map((set, offset) => ({
        ...toSetBase({ ...set, index: offset + 1, recordedAt: set.recordedAt.toISOString() }),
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
    ...toSetBase({ ...record, recordedAt: record.recordedAt.toISOString() }),
    sessionId: record.sessionId,
    userId: record.userId,
    volumeKg: getSetVolumeKg(record),
    frameRateHz: FRAME_RATE_HZ,
    repBoundaries: record.repBoundaries,
    analysis: record.analysis,
});
