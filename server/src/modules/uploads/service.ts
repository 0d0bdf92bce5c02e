import { randomUUID } from 'node:crypto';

import { analyzeSet, toSetOverview, type UploadReceipt } from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import { OVERVIEW_VERSION } from '../../db/schema';
import type { Dependencies, Repositories } from '../../dependencies';
import { addMs, MINUTE_MS } from '../../time';
import {
    hasPhoneBeenAbsent,
    recordConfirmedUpload,
    recordKioskHeartbeat,
} from '../pairings/lifecycle';
import { compressFrames } from '../records/compressed-frames';
import { storeUnconfirmedSet } from '../unconfirmed-sets/service';
import { type Assignment, type AssignmentContext, assignSet } from './assignment';
import type { ParsedUpload } from './parse-upload';
import type { NewSet, PairingHistory } from './repository';
import { resolveSetSetup } from './set-setup';
import { compareLifterMass, getMeasuredLoadKg } from './weighed-mass';

/** How long a kiosk that is back online may need to send its queue. */
const MAX_QUEUE_DELAY_MS = 10 * MINUTE_MS;

interface UploadResult {
    receipt: UploadReceipt;
    isRepeat: boolean;
}

interface UploadService {
    /** Resolves after the set is committed, whether or not it is confirmed. */
    storeUpload(kioskId: string, upload: ParsedUpload): Promise<UploadResult>;
}

const loadTimeline = async (
    { uploads }: Repositories,
    kioskId: string,
    {
        upload: { recordedAt, isTimeEstimated },
        stampedPairing,
        now,
    }: Omit<AssignmentContext, 'timeline'>,
): Promise<PairingHistory[]> => {
    if (!stampedPairing) {
        return recordedAt && !isTimeEstimated && recordedAt < now
            ? uploads.listKioskPairings(kioskId, recordedAt, recordedAt)
            : uploads.listKioskPairings(kioskId, addMs(now, -MAX_QUEUE_DELAY_MS));
    }
    // The usual upload needs no query: an unended pairing is its kiosk's latest.
    const { startedAt, endedAt } = stampedPairing;
    return !endedAt && (!recordedAt || recordedAt >= startedAt)
        ? [stampedPairing]
        : uploads.listKioskPairings(kioskId, startedAt);
};

const createRefusal = ({ upload, stampedPairing }: AssignmentContext): ApiError =>
    upload.pairingId && !stampedPairing
        ? new ApiError('not_found')
        : new ApiError('pairing_ended', { message: 'No pairing was open at recordedAt' });

/** Returns the set as it would be stored for each pairing of the assignment. */
const createCandidateSets = (
    context: AssignmentContext,
    { pairings, recordedAt }: Assignment,
): NewSet[] => {
    const { uploadId, measurement, channels } = context.upload;
    const setId = randomUUID();
    const analysis = analyzeSet(channels, measurement.repBoundaries, measurement);
    const compressedFrames = compressFrames(channels);
    return pairings.map((pairing) => {
        const setup = resolveSetSetup(context, pairing, recordedAt);
        return {
            setId,
            uploadId,
            pairingId: pairing.id,
            kioskId: pairing.kioskId,
            userId: pairing.userId,
            workoutId: pairing.workoutId,
            newSessionId: randomUUID(),
            recordedAt,
            mode: setup.mode,
            exercise: setup.exercise,
            loadKg: setup.loadKg,
            isWarmup: setup.isWarmup,
            tagIds: setup.tagIds,
            utcOffsetMinutes: setup.utcOffsetMinutes,
            measuredLoadKg: getMeasuredLoadKg(
                measurement,
                setup.bodyWeightKg ?? pairing.bodyWeightKg,
            ),
            isExcludedFromTrends: false,
            excludedRepIndexes: [],
            missedRepCount: 0,
            analysis,
            overview: toSetOverview(analysis),
            overviewVersion: OVERVIEW_VERSION,
            compressedFrames,
            ...measurement,
        };
    });
};

export const createUploadService = ({
    repositories,
    runInTransaction,
    changeNotifier,
    clock,
}: Dependencies): UploadService => {
    /** After an absence of the phone, the weight decides: the app may have been opened at home. */
    const isConfirmed = async (
        set: NewSet,
        { pairings: [pairing], reason }: Assignment,
    ): Promise<boolean> => {
        if (reason && reason !== 'absent_phone') return false;
        if (!reason && !hasPhoneBeenAbsent(pairing, set.recordedAt)) return true;
        const sessions = await repositories.sessions.listWorkoutSessions(set.userId, set.workoutId);
        const comparison = compareLifterMass(set, pairing, [
            ...sessions.flatMap(({ sets }) => sets),
            // After a takeover of an offline kiosk, only a stranger's sets may be confirmed yet.
            ...(await repositories.unconfirmedSets.listContestedSets(pairing.id)),
        ]);
        return comparison === 'unknown' ? !reason : comparison === 'same';
    };

    /** Returns `undefined` if a concurrent request has stored the upload. */
    const storeSet = async (
        context: AssignmentContext,
        assignment: Assignment,
    ): Promise<UploadReceipt | undefined> => {
        const { pairings, reason } = assignment;
        const sets = createCandidateSets(context, assignment);
        if (await isConfirmed(sets[0], assignment)) {
            await recordConfirmedUpload(repositories, pairings[0], context.now);
            return repositories.uploads.insertSet(sets[0]);
        }
        for (const pairing of pairings) {
            await recordKioskHeartbeat(repositories, pairing, context.now);
        }
        const rows = sets.map((set) => ({ ...set, reason: reason ?? 'absent_phone' }));
        return runInTransaction((transaction) => storeUnconfirmedSet(transaction, rows));
    };

    return {
        storeUpload: async (kioskId, upload) => {
            const ids = { kioskId, uploadId: upload.uploadId, pairingId: upload.pairingId };
            const state = requireFound(await repositories.uploads.findUploadState(ids));
            if (state.receipt) return { receipt: state.receipt, isRepeat: true };
            if (state.pairing && state.pairing.kioskId !== kioskId) throw new ApiError('not_found');

            const request = { upload, stampedPairing: state.pairing, now: clock.now() };
            const context = {
                ...request,
                timeline: await loadTimeline(repositories, kioskId, request),
            };
            const assignment = assignSet(context);
            if (assignment.pairings.length === 0) throw createRefusal(context);

            const receipt = await storeSet(context, assignment);
            if (!receipt) {
                const concurrentState = await repositories.uploads.findUploadState(ids);
                return { receipt: requireFound(concurrentState?.receipt), isRepeat: true };
            }
            for (const { userId } of assignment.pairings) changeNotifier.publishChange(userId);
            return { receipt, isRepeat: false };
        },
    };
};
