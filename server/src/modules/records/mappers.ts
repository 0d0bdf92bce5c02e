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
    // An embedded set holds only served fields, so it needs no `toSetBase`, which is far slower.
    const sets = record.sets.map(({ overview, ...fields }, offset) => ({
        index: offset + 1,
        ...fields,
        recordedAt: fields.recordedAt.toISOString(),
        ...overview,
        // A 1.0 instance stores overviews without these, until the next start recomputes them.
        ascentLeftShare: overview.ascentLeftShare ?? null,
        meanSpeedMps: overview.meanSpeedMps ?? null,
        repChanges: overview.repChanges ?? [],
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
