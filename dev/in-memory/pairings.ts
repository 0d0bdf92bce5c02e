import type { PairingRow } from '@solemap/server/db/schema/index';
import type { Repositories } from '@solemap/server/dependencies';
import type { PairingOwner, PairingRecord } from '@solemap/server/modules/pairings/repository';

import { getTagNames, incrementWorkoutRevision, type Tables } from './tables';

const isOwnedBy = (row: PairingRow, owner: PairingOwner): boolean =>
    'userId' in owner ? row.userId === owner.userId : row.kioskId === owner.kioskId;

export const createPairingRepositories = (
    tables: Tables,
): Pick<Repositories, 'kiosks' | 'pairings'> => {
    const findLastRecord = (predicate: (row: PairingRow) => boolean): PairingRecord | undefined => {
        const row = tables.pairings.filterRows(predicate).at(-1);
        return (
            row && {
                ...row,
                kioskName: tables.kiosks.getRow(row.kioskId).name,
                tags: getTagNames(tables, row),
            }
        );
    };

    const updateUnendedPairing = async (
        pairingId: string,
        changes: Partial<PairingRow>,
    ): Promise<void> => {
        if (!tables.pairings.get(pairingId)?.endedAt) tables.pairings.updateRow(pairingId, changes);
    };

    return {
        kiosks: {
            insertKiosk: async (kiosk) => {
                tables.kiosks.set(kiosk.id, kiosk);
            },
            listKiosks: async () => [...tables.kiosks.values()],
            findKioskByKey: async (keyHash) =>
                tables.kiosks.findRow((kiosk) => kiosk.keyHash === keyHash),
            lockKiosk: async (kioskId) => tables.kiosks.get(kioskId),
            setKeyHash: async (kioskId, keyHash) => tables.kiosks.updateRow(kioskId, { keyHash }),
            setLastSeenAt: async (kioskId, lastSeenAt) => {
                tables.kiosks.updateRow(kioskId, { lastSeenAt });
            },
            setHealth: async (kioskId, health) => {
                tables.kiosks.updateRow(kioskId, { health });
            },
            insertNonce: async (nonce) => {
                tables.nonces.set(nonce.nonceHash, nonce);
            },
            deleteNonce: async (nonceHash) =>
                tables.nonces.deleteRows((nonce) => nonce.nonceHash === nonceHash)[0],
        },

        pairings: {
            insertWorkout: async (workout) => {
                tables.workouts.set(workout.id, workout);
            },
            incrementWorkoutRevision: async (workoutId) =>
                incrementWorkoutRevision(tables, workoutId),
            insertPairing: async (pairing) => {
                tables.pairings.set(pairing.id, { ...pairing, sequence: ++tables.lastSequence });
            },
            updateUnendedPairing,
            setPhoneHeartbeat: updateUnendedPairing,
            updatePairing: async (pairingId, changes) => {
                tables.pairings.updateRow(pairingId, changes);
            },
            insertChange: async (change) => {
                const sequence = ++tables.lastSequence;
                tables.pairingChanges.set(String(sequence), { ...change, sequence });
            },
            markPairingRead: async (pairingId, readAt) => {
                tables.pairings.updateRow(pairingId, { unreadSince: null });
                for (const [key, change] of tables.pairingChanges) {
                    if (change.pairingId === pairingId && !change.readAt) {
                        tables.pairingChanges.updateRow(key, { readAt });
                    }
                }
            },
            lockPairing: async (owner, pairingId) =>
                findLastRecord((row) => row.id === pairingId && isOwnedBy(row, owner)),
            lockUnendedPairings: async (...owners) =>
                tables.pairings.filterRows(
                    (row) => !row.endedAt && owners.some((owner) => isOwnedBy(row, owner)),
                ),
            findLatestPairing: async (userId) => {
                const record = findLastRecord((row) => row.userId === userId);
                if (!record) return undefined;
                const { revision } = tables.workouts.getRow(record.workoutId);
                const unconfirmedSetCount = tables.unconfirmedSets.filterRows(
                    (row) => row.userId === userId,
                ).length;
                return { ...record, workoutRevision: revision, unconfirmedSetCount };
            },
            findPairingByRequest: async (userId, requestId) =>
                findLastRecord((row) => row.userId === userId && row.requestId === requestId),
            findPairedKiosk: async (userId, pairingId) => {
                const row = tables.pairings.get(pairingId);
                if (row?.userId !== userId) return undefined;
                return { ...tables.kiosks.getRow(row.kioskId), unreadSince: row.unreadSince };
            },
            findKioskPairing: async (kioskId, pairingId) =>
                tables.pairings.findRow((row) => row.id === pairingId && row.kioskId === kioskId),
            findLatestKioskPairing: async (kioskId) => {
                const record = findLastRecord((row) => row.kioskId === kioskId);
                if (!record) return undefined;
                const { displayName, unit } = tables.users.getRow(record.userId);
                return { ...record, displayName, unit };
            },
        },
    };
};
