import type {
    CreatePairingRequest,
    KioskConnection,
    KioskStatus,
    Pairing,
    UpdatePairingRequest,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { Dependencies } from '../../dependencies';
import { getElapsedMs, SECOND_MS } from '../../time';
import type { Principal } from '../accounts/token-service';
import { isKioskOnline } from '../kiosks/service';
import {
    endPairing,
    getEndedAt,
    getPairingState,
    recordKioskHeartbeat,
    resolveExercise,
    toPairing,
} from './lifecycle';
import type { PairingOwner } from './repository';
import { applyScan } from './scan';

/** An online kiosk reads a change well within this time. */
const KIOSK_READ_TIMEOUT_MS = 5 * SECOND_MS;

interface PairingService {
    createPairing(principal: Principal, request: CreatePairingRequest): Promise<Pairing>;
    updatePairing(
        userId: string,
        pairingId: string,
        request: UpdatePairingRequest,
    ): Promise<Pairing>;
    getOpenPairing(userId: string): Promise<Pairing | null>;
    getKioskConnection(userId: string, pairingId: string): Promise<KioskConnection>;
    closePairing(owner: PairingOwner, pairingId: string): Promise<void>;
    getKioskStatus(kioskId: string): Promise<KioskStatus>;
    receiveKioskHeartbeat(kioskId: string, pairingId: string): Promise<void>;
}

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
        const pairing = await runInTransaction(async ({ pairings }) => {
            const record = requireFound(await pairings.lockPairing({ userId }, pairingId));
            const now = clock.now();
            if (getEndedAt(record, now)) throw new ApiError('pairing_ended');

            const mode = request.mode ?? record.mode;
            const previousChoice = record.mode === 'pt' ? record.exercise : null;
            const changes = {
                mode,
                exercise: mode && resolveExercise(mode, request.exercise ?? previousChoice),
                loadKg: request.loadKg ?? record.loadKg,
                lastHeartbeatAt: now,
                lastPhoneHeartbeatAt: now,
                unreadSince: record.unreadSince ?? now,
            };
            await pairings.updateUnendedPairing(pairingId, changes);
            return toPairing({ ...record, ...changes }, now);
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
        const { lastSeenAt, unreadSince } = requireFound(
            await repositories.pairings.findPairedKiosk(userId, pairingId),
        );
        const now = clock.now();
        const isSeen = isKioskOnline({ lastSeenAt }, now);
        const isReadOverdue =
            !!unreadSince && getElapsedMs(unreadSince, now) >= KIOSK_READ_TIMEOUT_MS;
        return { isOnline: isSeen && !isReadOverdue, hasReadPairing: !unreadSince };
    },

    closePairing: async (owner, pairingId) => {
        const userId = await runInTransaction(async (transaction) => {
            const record = requireFound(await transaction.pairings.lockPairing(owner, pairingId));
            const endReason = 'userId' in owner ? 'user' : 'kiosk';
            await endPairing(transaction, record, endReason, clock.now());
            return record.userId;
        });
        changeNotifier.publishChange(userId);
    },

    getKioskStatus: async (kioskId) => {
        let record = await repositories.pairings.findUnendedKioskPairing(kioskId);
        if (record?.unreadSince) {
            await repositories.pairings.updateUnendedPairing(record.id, { unreadSince: null });
            // The write also marks a change since the first read, so the response must include it.
            record = await repositories.pairings.findUnendedKioskPairing(kioskId);
        }
        const now = clock.now();
        const serverTime = now.toISOString();
        if (!record || getEndedAt(record, now)) return { serverTime, pairing: null };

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
