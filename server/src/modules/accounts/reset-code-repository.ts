import { eq, sql } from 'drizzle-orm';

import { type Database, getFirstRow } from '../../db/database';
import { type ResetCodeRow, resetCodes } from '../../db/schema';

export interface ResetCodeRepository {
    /** Replaces the user's earlier code. */
    upsertCode(code: ResetCodeRow): Promise<void>;
    findCode(userId: string): Promise<ResetCodeRow | undefined>;
    /** Returns the updated row. */
    incrementAttemptCount(userId: string): Promise<ResetCodeRow | undefined>;
    /** Returns the deleted row. */
    deleteCode(userId: string): Promise<ResetCodeRow | undefined>;
}

export const createResetCodeRepository = (db: Database): ResetCodeRepository => ({
    upsertCode: async (code) => {
        await db
            .insert(resetCodes)
            .values(code)
            .onConflictDoUpdate({ target: resetCodes.userId, set: code });
    },
    findCode: (userId) =>
        db.select().from(resetCodes).where(eq(resetCodes.userId, userId)).then(getFirstRow),
    incrementAttemptCount: (userId) =>
        db
            .update(resetCodes)
            .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
            .where(eq(resetCodes.userId, userId))
            .returning()
            .then(getFirstRow),
    deleteCode: (userId) =>
        db.delete(resetCodes).where(eq(resetCodes.userId, userId)).returning().then(getFirstRow),
});
