import type {
    CreatePairingRequest,
    KioskConnection,
    KioskStatus,
    Pairing,
    UpdatePairingRequest,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { PairingRow } from '../../db/schema';
import type { Dependencies, Repositories } from '../../dependencies';
import { clampInstant } from '../../time';
import type { Principal } from '../accounts/token-service';
import { isKioskOnline } from '../kiosks/service';
import { findOrCreateTags } from '../tags/service';
import {
    createPhoneHeartbeat,
    endPairing,
    getEndedAt,
    getPairingState,
    isReadOverdue,
    recordKioskHeartbeat,
    toPairing,
} from './lifecycle';
import type { PairingOwner } from './repository';
import { applyScan } from './scan';
import { applySetupRequest, storeSetup } from './setup';

interface PairingService {
    createPairing(principal: Principal, request: CreatePairingRequest): Promise<Pairing>;
    updatePairing(
        userId: string,
        pairingId: string,
        request: UpdatePairingRequest,
    ): Promise<Pairing>;
    getOpenPairing(userId: string): Promise<Pairing | null>;
    getKioskConnection(userId: string, pairingId: string): Promise<KioskConnection>;
    /** `reportedEnd` backdates the end to when it was requested at an offline kiosk. */
    closePairing(owner: PairingOwner, pairingId: string, reportedEnd?: Date): Promise<void>;
    getKioskStatus(kioskId: string): Promise<KioskStatus>;
    receiveKioskHeartbeat(kioskId: string, pairingId: string): Promise<void>;
}

/** An offline kiosk knows of no rescan, so the pairing that it names stands for its user's next. */
const lockPairingToClose = async (
    { pairings, uploads }: Repositories,
    owner: PairingOwner,
    pairingId: string,
    reportedEnd: Date | undefined,
): Promise<PairingRow> => {
    const named = requireFound(await pairings.lockPairing(owner, pairingId));
    if (!reportedEnd || !named.endedAt) return named;
    const timeline = await uploads.listKioskPairings(named.kioskId, reportedEnd, reportedEnd);
    const latest = timeline.at(-1);
    return latest?.userId === named.userId && latest.sequence > named.sequence
        ? requireFound(await pairings.lockPairing(owner, latest.id))
        : named;
};

export const createPairingService = ({
    repositories,
    runInTransaction,
    changeNotifier,
    clock,
}: Dependencies): PairingService => ({
    createPairing: async (principal, request) => {
        const result = await runInTransaction((transaction) =>
            applyScan(transaction, clock, principal, request),
        );
        // Thrown after the commit, which keeps the count of refused nonces.
        if (!result) throw new ApiError('expired');
        for (const userId of result.affectedUserIds) changeNotifier.publishChange(userId);
        return result.pairing;
    },

    updatePairing: async (userId, pairingId, request) => {
        const pairing = await runInTransaction(async (transaction) => {
            const tags =
                request.tags && (await findOrCreateTags(transaction, userId, request.tags));
            const record = requireFound(
                await transaction.pairings.lockPairing({ userId }, pairingId),
            );
            const now = clock.now();
            if (getEndedAt(record, now)) throw new ApiError('pairing_ended');

            const tagIds = tags?.map(({ id }) => id) ?? record.tagIds;
            const setup = { ...applySetupRequest(record, request), tagIds };
            const heartbeat = createPhoneHeartbeat(record, now);
            await storeSetup(transaction, record, setup, now);
            await transaction.pairings.setPhoneHeartbeat(pairingId, heartbeat);
            const tagNames = tags?.map(({ name }) => name) ?? record.tags;
            return toPairing({ ...record, ...setup, ...heartbeat, tags: tagNames }, now);
        });
        changeNotifier.publishChange(userId);
        return pairing;
    },

    getOpenPairing: async (userId) => {
        const record = await repositories.pairings.findLatestPairing(userId);
        const now = clock.now();
        return record && !getEndedAt(record, now) ? toPairing(record, now) : null;
    },

    getKioskConnection: async (userId, pairingId) => {
        const row = requireFound(await repositories.pairings.findPairedKiosk(userId, pairingId));
        const now = clock.now();
        return {
            isOnline: isKioskOnline(row, now) && !isReadOverdue(row, now),
            hasReadPairing: !row.unreadSince,
        };
    },

    closePairing: async (owner, pairingId, reportedEnd) => {
        const userId = await runInTransaction(async (transaction) => {
            const record = await lockPairingToClose(transaction, owner, pairingId, reportedEnd);
            const endReason = 'userId' in owner ? 'user' : 'kiosk';
            const now = clock.now();
            if (reportedEnd && reportedEnd < (getEndedAt(record, now) ?? now)) {
                const endedAt = clampInstant(reportedEnd, record.startedAt, now);
                await transaction.pairings.updatePairing(record.id, {
                    endedAt,
                    endReason,
                    endReadAt: endedAt,
                });
            } else {
                await endPairing(transaction, record, endReason, now);
            }
            return record.userId;
        });
        changeNotifier.publishChange(userId);
    },

    getKioskStatus: async (kioskId) => {
        const { pairings } = repositories;
        let record = await pairings.findLatestKioskPairing(kioskId);
        if (record?.unreadSince && !getEndedAt(record, clock.now())) {
            await pairings.markPairingRead(record.id, clock.now());
            // The write also marks a change since the first read, so the response must include it.
            record = await pairings.findLatestKioskPairing(kioskId);
        }
        const now = clock.now();
        const serverTime = now.toISOString();
        if (!record) return { serverTime, pairing: null };
        if (getEndedAt(record, now)) {
            if (!record.endReadAt) await pairings.updatePairing(record.id, { endReadAt: now });
            return { serverTime, pairing: null };
        }

        const { id, mode, exercise, loadKg, unit } = record;
        const state = getPairingState(record, now);
        const displayName = record.displayName || null;
        return { serverTime, pairing: { id, state, mode, exercise, loadKg, displayName, unit } };
    },

    receiveKioskHeartbeat: async (kioskId, pairingId) => {
        const row = requireFound(await repositories.pairings.findKioskPairing(kioskId, pairingId));
        const now = clock.now();
        if (getEndedAt(row, now)) throw new ApiError('pairing_ended');
        await recordKioskHeartbeat(repositories, row, now);
    },
});
