import type { UploadRepository } from '@solemap/server/modules/uploads/repository';

import { incrementWorkoutRevision, type Tables } from './tables';

const getReceiptKey = (kioskId: string, uploadId: string): string => `${kioskId} ${uploadId}`;

export const createUploadRepository = (tables: Tables): UploadRepository => ({
    findUploadState: async ({ kioskId, uploadId, pairingId }) => {
        const row = tables.uploadReceipts.get(getReceiptKey(kioskId, uploadId));
        const pairing = tables.pairings.get(pairingId ?? '');
        return {
            receipt: row ? { setId: row.setId, sessionId: row.sessionId } : null,
            pairing: pairing?.kioskId === kioskId ? pairing : null,
        };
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
