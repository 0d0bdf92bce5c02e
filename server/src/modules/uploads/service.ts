import { randomUUID } from 'node:crypto';

import { analyzeSet, toSetOverview, type UploadReceipt } from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import { OVERVIEW_VERSION } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { recordKioskHeartbeat, resolveExercise } from '../pairings/lifecycle';
import { compressFrames } from '../records/compressed-frames';
import type { ParsedUpload } from './parse-upload';
import { findTimingViolation, resolveRecordedAt } from './timing';

interface UploadResult {
    receipt: UploadReceipt;
    isRepeat: boolean;
}

interface UploadService {
    /** Resolves after the set is committed. */
    storeUpload(kioskId: string, upload: ParsedUpload): Promise<UploadResult>;
}

export const createUploadService = ({
    repositories,
    changeNotifier,
    clock,
}: Dependencies): UploadService => ({
    storeUpload: async (kioskId, upload) => {
        const { uploads } = repositories;
        const { uploadId, channels, repBoundaries } = upload;
        const ids = { kioskId, uploadId, pairingId: upload.pairingId };
        const state = await uploads.findUploadState(ids);
        if (state?.receipt) return { receipt: state.receipt, isRepeat: true };

        const pairing = requireFound(state?.pairing);
        if (!pairing.mode) {
            throw new ApiError('pairing_ended', { message: 'The pairing was never active' });
        }
        const now = clock.now();
        const recordedAt = resolveRecordedAt(pairing, upload.recordedAt, now);
        const violation = await findTimingViolation(repositories, pairing, recordedAt, now);
        if (violation) throw new ApiError('pairing_ended', { message: violation });
        await recordKioskHeartbeat(repositories, pairing, now);

        const mode = upload.mode ?? pairing.mode;
        const analysis = analyzeSet(channels, repBoundaries, upload);
        const lifterKg = upload.bodyMassKg ?? pairing.bodyWeightKg;
        const receipt = await uploads.insertSet({
            setId: randomUUID(),
            newSessionId: randomUUID(),
            uploadId,
            kioskId,
            userId: pairing.userId,
            workoutId: pairing.workoutId,
            mode,
            exercise: resolveExercise(mode, upload.exercise ?? pairing.exercise),
            loadKg: upload.loadKg ?? pairing.loadKg,
            reps: upload.reps,
            isWarmup: pairing.isWarmup,
            tagIds: pairing.tagIds,
            utcOffsetMinutes: pairing.utcOffsetMinutes,
            zoneSource: upload.zoneSource ?? 'measured',
            hasSensorFault: upload.hasSensorFault ?? false,
            systemMassKg: upload.systemMassKg ?? null,
            bodyMassKg: upload.bodyMassKg ?? null,
            measuredLoadKg:
                upload.systemMassKg && lifterKg && !upload.hasSensorFault
                    ? Math.max(0, upload.systemMassKg - lifterKg)
                    : null,
            isExcludedFromTrends: false,
            excludedRepIndexes: [],
            missedRepCount: 0,
            overviewVersion: OVERVIEW_VERSION,
            recordedAt,
            repBoundaries,
            analysis,
            overview: toSetOverview(analysis),
            compressedFrames: compressFrames(channels),
        });
        if (!receipt) {
            const concurrentState = await uploads.findUploadState(ids);
            return { receipt: requireFound(concurrentState?.receipt), isRepeat: true };
        }
        changeNotifier.publishChange(pairing.userId);
        return { receipt, isRepeat: false };
    },
});
