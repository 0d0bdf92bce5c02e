import type { SetSummary, UnconfirmedSet, UploadReceipt } from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { UnconfirmedSetRow } from '../../db/schema';
import type { Dependencies, Repositories } from '../../dependencies';
import { toSetSummary } from '../records/mappers';

interface UnconfirmedSetService {
    listSets(userId: string): Promise<UnconfirmedSet[]>;
    /** Stores the set for the user, and withdraws it from any other. A repeat returns the set. */
    confirmSet(userId: string, setId: string): Promise<SetSummary>;
    /** Another user who was asked can still confirm the set. */
    rejectSet(userId: string, setId: string): Promise<void>;
}

/** Oldest first. */
export const listUnconfirmedSets = async (
    { unconfirmedSets }: Repositories,
    userId: string,
): Promise<UnconfirmedSet[]> =>
    (await unconfirmedSets.listUserRows(userId)).map((row) => ({
        ...row,
        recordedAt: row.recordedAt.toISOString(),
    }));

/** Stores one set's `candidates` and its receipt. Returns `undefined` if the upload has a receipt. */
export const storeUnconfirmedSet = async (
    { unconfirmedSets, uploads }: Repositories,
    candidates: UnconfirmedSetRow[],
): Promise<UploadReceipt | undefined> => {
    const rows: UnconfirmedSetRow[] = [];
    for (const candidate of candidates) {
        const sessionId = await unconfirmedSets.findSessionId(candidate);
        rows.push({ ...candidate, newSessionId: sessionId ?? candidate.newSessionId });
    }
    const { kioskId, uploadId, setId, newSessionId: sessionId } = rows[0];
    const userId = rows.length === 1 ? rows[0].userId : null;
    if (!(await uploads.insertReceipt({ kioskId, uploadId, userId, setId, sessionId }))) {
        return undefined;
    }
    await unconfirmedSets.insertRows(rows);
    return { setId, sessionId };
};

export const createUnconfirmedSetService = ({
    repositories,
    runInTransaction,
    changeNotifier,
}: Dependencies): UnconfirmedSetService => ({
    listSets: (userId) => listUnconfirmedSets(repositories, userId),

    confirmSet: async (userId, setId) => {
        const { rows, record } = await runInTransaction(
            async ({ unconfirmedSets, uploads, sets }) => {
                // Of two concurrent confirmations, the second waits here and then deletes no row.
                const rows = await unconfirmedSets.deleteSetRows(setId);
                const ownRow = rows.find((row) => row.userId === userId);
                if (ownRow) {
                    await uploads.deleteReceipt(ownRow.kioskId, ownRow.uploadId);
                    await uploads.insertSet(ownRow);
                }
                // For a user who was not asked, this error rolls the deletion back.
                return { rows, record: requireFound(await sets.findSet(userId, setId)) };
            },
        );
        for (const row of rows) changeNotifier.publishChange(row.userId);
        return toSetSummary(record);
    },

    rejectSet: async (userId, setId) => {
        if (!(await repositories.unconfirmedSets.deleteUserRow(userId, setId))) {
            throw new ApiError('not_found');
        }
        changeNotifier.publishChange(userId);
    },
});
