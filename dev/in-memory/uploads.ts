import type { PairingRow } from '@solemap/server/db/schema/index';
import type { PairingHistory, UploadRepository } from '@solemap/server/modules/uploads/repository';

import { incrementWorkoutRevision, type Tables } from './tables';

const getReceiptKey = (kioskId: string, uploadId: string): string => `${kioskId} ${uploadId}`;

const toPairingHistory = (tables: Tables, pairing: PairingRow): PairingHistory => {
    const unansweredTimes = tables.unconfirmedSets
        .filterRows(
            ({ pairingId, reason }) => pairingId === pairing.id && reason === 'absent_phone',
        )
        .map(({ recordedAt }) => recordedAt.getTime());
    return {
        ...pairing,
        changes: tables.pairingChanges.filterRows(({ pairingId }) => pairingId === pairing.id),
        unansweredSince: unansweredTimes.length > 0 ? new Date(Math.min(...unansweredTimes)) : null,
    };
};

export const createUploadRepository = (tables: Tables): UploadRepository => ({
    findUploadState: async ({ kioskId, uploadId, pairingId }) => {
        const row = tables.uploadReceipts.get(getReceiptKey(kioskId, uploadId));
        const pairing = tables.pairings.get(pairingId ?? '');
        return {
            receipt: row ? { setId: row.setId, sessionId: row.sessionId } : null,
            pairing: pairing ? toPairingHistory(tables, pairing) : null,
        };
    },

    listKioskPairings: async (kioskId, from, to) => {
        const rows = tables.pairings.filterRows((row) => row.kioskId === kioskId);
        return rows
            .slice(
                Math.max(
                    0,
                    rows.findLastIndex(({ startedAt }) => startedAt < from),
                ),
            )
            .filter(({ startedAt }) => !to || startedAt <= to)
            .map((row) => toPairingHistory(tables, row));
    },

    insertReceipt: async (receipt) => {
        const receiptKey = getReceiptKey(receipt.kioskId, receipt.uploadId);
        if (tables.uploadReceipts.has(receiptKey)) return false;
        tables.uploadReceipts.set(receiptKey, receipt);
        return true;
    },

    deleteReceipt: async (kioskId, uploadId) => {
        tables.uploadReceipts.delete(getReceiptKey(kioskId, uploadId));
    },

    insertSet: async ({
        setId,
        newSessionId,
        uploadId,
        kioskId,
        workoutId,
        mode,
        compressedFrames,
        ...set
    }) => {
        const { userId } = set;
        const receiptKey = getReceiptKey(kioskId, uploadId);
        if (tables.uploadReceipts.has(receiptKey)) return undefined;

        incrementWorkoutRevision(tables, workoutId);
        const sequence = ++tables.lastSequence;
        const session = tables.sessions.findRow(
            (row) => row.workoutId === workoutId && row.mode === mode,
        ) ?? { id: newSessionId, sequence, userId, kioskId, workoutId, mode, coachNote: null };
        const sessionId = session.id;
        tables.sessions.set(sessionId, session);
        tables.sets.set(setId, { ...set, id: setId, sequence, sessionId });
        tables.setFrames.set(setId, { setId, userId, compressedFrames });
        tables.uploadReceipts.set(receiptKey, { kioskId, uploadId, userId, setId, sessionId });
        return { setId, sessionId };
    },
});
