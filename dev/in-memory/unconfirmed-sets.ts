import type { UnconfirmedSetRepository } from '@solemap/server/modules/unconfirmed-sets/repository';

import type { Tables } from './tables';

const getRowKey = (userId: string, setId: string): string => `${userId} ${setId}`;

export const createUnconfirmedSetRepository = (tables: Tables): UnconfirmedSetRepository => ({
    insertRows: async (rows) => {
        for (const row of rows) tables.unconfirmedSets.set(getRowKey(row.userId, row.setId), row);
    },
    listUserRows: async (userId) =>
        tables.unconfirmedSets
            .filterRows((row) => row.userId === userId)
            .sort((first, second) => first.recordedAt.getTime() - second.recordedAt.getTime())
            .map(({ setId: id, recordedAt, utcOffsetMinutes, exercise, reps }) => ({
                id,
                recordedAt,
                utcOffsetMinutes,
                exercise,
                reps,
            })),
    listContestedSets: async (pairingId) =>
        tables.unconfirmedSets.filterRows(
            (row) => row.pairingId === pairingId && row.reason === 'other_pairing',
        ),
    findSessionId: async (key) => {
        const hasKey = (row: typeof key): boolean =>
            row.workoutId === key.workoutId && row.mode === key.mode;
        return (
            tables.sessions.findRow(hasKey)?.id ??
            tables.unconfirmedSets.findRow(hasKey)?.newSessionId
        );
    },
    deleteSetRows: async (setId) => tables.unconfirmedSets.deleteRows((row) => row.setId === setId),
    deleteUserRow: async (userId, setId) => tables.unconfirmedSets.delete(getRowKey(userId, setId)),
});
