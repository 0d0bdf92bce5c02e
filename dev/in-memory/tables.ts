import type * as schema from '@solemap/server/db/schema/index';

import { Table } from './table';

export interface Tables {
    lastSequence: number;
    users: Table<schema.UserRow>;
    tokenFamilies: Table<schema.TokenFamilyRow>;
    tokenPairs: Table<schema.TokenPairRow>;
    resetCodes: Table<schema.ResetCodeRow>;
    exportLinks: Table<schema.ExportLinkRow>;
    kiosks: Table<schema.KioskRow>;
    nonces: Table<schema.NonceRow>;
    workouts: Table<schema.WorkoutRow>;
    pairings: Table<schema.PairingRow>;
    pairingChanges: Table<schema.PairingChangeRow>;
    unconfirmedSets: Table<schema.UnconfirmedSetRow>;
    sessions: Table<schema.SessionRow>;
    shareLinks: Table<schema.ShareLinkRow>;
    sets: Table<schema.SetRow>;
    setFrames: Table<schema.SetFramesRow>;
    tags: Table<schema.TagRow>;
    uploadReceipts: Table<schema.UploadReceiptRow>;
}

/** Returns a copy of `source`, or empty tables without one. */
export const createTables = (source?: Tables): Tables => ({
    lastSequence: source?.lastSequence ?? 0,
    users: new Table(source?.users),
    tokenFamilies: new Table(source?.tokenFamilies),
    tokenPairs: new Table(source?.tokenPairs),
    resetCodes: new Table(source?.resetCodes),
    exportLinks: new Table(source?.exportLinks),
    kiosks: new Table(source?.kiosks),
    nonces: new Table(source?.nonces),
    workouts: new Table(source?.workouts),
    pairings: new Table(source?.pairings),
    pairingChanges: new Table(source?.pairingChanges),
    unconfirmedSets: new Table(source?.unconfirmedSets),
    sessions: new Table(source?.sessions),
    shareLinks: new Table(source?.shareLinks),
    sets: new Table(source?.sets),
    setFrames: new Table(source?.setFrames),
    tags: new Table(source?.tags),
    uploadReceipts: new Table(source?.uploadReceipts),
});

/** Deletes the rows whose parent is gone, as the schema's `on delete cascade` does. */
export const cascadeDeletes = (tables: Tables): void => {
    for (const table of [
        tables.tokenFamilies,
        tables.resetCodes,
        tables.workouts,
        tables.tags,
        tables.uploadReceipts,
    ]) {
        table.deleteRows(({ userId }) => userId !== null && !tables.users.has(userId));
    }
    for (const table of [tables.tokenPairs, tables.exportLinks]) {
        table.deleteRows(({ familyId }) => !tables.tokenFamilies.has(familyId));
    }
    for (const table of [tables.pairings, tables.sessions]) {
        table.deleteRows(({ workoutId }) => !tables.workouts.has(workoutId));
    }
    for (const table of [tables.pairingChanges, tables.unconfirmedSets]) {
        table.deleteRows(({ pairingId }) => !tables.pairings.has(pairingId));
    }
    for (const table of [tables.sets, tables.shareLinks]) {
        table.deleteRows(({ sessionId }) => !tables.sessions.has(sessionId));
    }
    tables.setFrames.deleteRows(({ setId }) => !tables.sets.has(setId));
};

export const incrementWorkoutRevision = ({ workouts }: Tables, workoutId: string): void => {
    workouts.updateRow(workoutId, { revision: workouts.getRow(workoutId).revision + 1 });
};

export const getTagNames = ({ tags }: Tables, { tagIds }: { tagIds: string[] }): string[] => [
    ...new Set(tagIds.flatMap((tagId) => tags.get(tagId)?.name ?? [])),
];
