import type { UnconfirmedSet } from '@solemap/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { sessions, type UnconfirmedSetRow, unconfirmedSets } from '../../db/schema';

type ListedRow = Omit<UnconfirmedSet, 'recordedAt'> & { recordedAt: Date };
type SessionKey = Pick<UnconfirmedSetRow, 'userId' | 'workoutId' | 'mode'>;
export type WeighedSet = Pick<
    UnconfirmedSetRow,
    'recordedAt' | 'loadKg' | 'systemMassKg' | 'bodyMassKg' | 'hasSensorFault'
>;

export interface UnconfirmedSetRepository {
    insertRows(rows: UnconfirmedSetRow[]): Promise<void>;
    /** Oldest first. */
    listUserRows(userId: string): Promise<ListedRow[]>;
    /** The sets that either this pairing's user or another linked user has lifted. */
    listContestedSets(pairingId: string): Promise<WeighedSet[]>;
    /** Returns the id of the session, or else the one that an unconfirmed set has reserved for it. */
    findSessionId(key: SessionKey): Promise<string | undefined>;
    /** Deletes the set's row of every user, and returns them. */
    deleteSetRows(setId: string): Promise<UnconfirmedSetRow[]>;
    /** Returns `false` if the user has no such row. */
    deleteUserRow(userId: string, setId: string): Promise<boolean>;
}

export const createUnconfirmedSetRepository = (db: Database): UnconfirmedSetRepository => ({
    insertRows: async (rows) => {
        await db.insert(unconfirmedSets).values(rows);
    },
    listUserRows: (userId) => {
        const { setId: id, recordedAt, utcOffsetMinutes, exercise, reps } = unconfirmedSets;
        return db
            .select({ id, recordedAt, utcOffsetMinutes, exercise, reps })
            .from(unconfirmedSets)
            .where(eq(unconfirmedSets.userId, userId))
            .orderBy(recordedAt, id);
    },
    listContestedSets: (pairingId) => {
        const { recordedAt, loadKg, systemMassKg, bodyMassKg, hasSensorFault, reason } =
            unconfirmedSets;
        return db
            .select({ recordedAt, loadKg, systemMassKg, bodyMassKg, hasSensorFault })
            .from(unconfirmedSets)
            .where(and(eq(unconfirmedSets.pairingId, pairingId), eq(reason, 'other_pairing')));
    },
    findSessionId: async ({ userId, workoutId, mode }) => {
        const hasKey = (table: typeof sessions | typeof unconfirmedSets): SQL | undefined =>
            and(eq(table.userId, userId), eq(table.workoutId, workoutId), eq(table.mode, mode));
        const existingId = db.select({ id: sessions.id }).from(sessions).where(hasKey(sessions));
        const reservedId = db
            .select({ id: unconfirmedSets.newSessionId })
            .from(unconfirmedSets)
            .where(hasKey(unconfirmedSets))
            .limit(1);
        const { rows } = await db.execute<{ id: string | null }>(
            sql`select coalesce(${existingId}, ${reservedId}) as id`,
        );
        return rows[0].id ?? undefined;
    },
    deleteSetRows: (setId) =>
        db.delete(unconfirmedSets).where(eq(unconfirmedSets.setId, setId)).returning(),
    deleteUserRow: async (userId, setId) => {
        const { rowCount } = await db
            .delete(unconfirmedSets)
            .where(and(eq(unconfirmedSets.setId, setId), eq(unconfirmedSets.userId, userId)));
        return rowCount === 1;
    },
});
