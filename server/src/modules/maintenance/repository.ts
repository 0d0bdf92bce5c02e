import { eq, inArray, lte, notExists, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import {
    exportLinks,
    nonces,
    rateLimits,
    resetCodes,
    tokenFamilies,
    tokenPairs,
    users,
    workouts,
} from '../../db/schema';

export interface MaintenanceRepository {
    checkConnection(): Promise<void>;
    /** Deletes expired nonces, reset codes, export links and tokens. */
    deleteExpiredRows(now: Date): Promise<void>;
    deleteExpiredRateLimits(now: Date): Promise<void>;
    deleteEmptyTokenFamilies(): Promise<void>;
    /** Deletes workouts of users who requested deletion by `requestedBy`. Returns the row count. */
    eraseWorkouts(requestedBy: Date, limit: number): Promise<number>;
    /** Deletes the users who requested deletion by `requestedBy`. Returns the row count. */
    eraseUsers(requestedBy: Date): Promise<number>;
}

export const createMaintenanceRepository = (db: Database): MaintenanceRepository => ({
    checkConnection: async () => {
        await db.execute(sql`select 1`);
    },
    deleteExpiredRows: async (now) => {
        const deletions = [nonces.expiresAt, resetCodes.expiresAt, exportLinks.expiresAt].map(
            (column, index) =>
                db.$with(`deletion_${index}`).as(db.delete(column.table).where(lte(column, now))),
        );
        await db
            .with(...deletions)
            .delete(tokenPairs)
            .where(lte(tokenPairs.refreshExpiresAt, now));
    },
    deleteExpiredRateLimits: async (now) => {
        await db.delete(rateLimits).where(lte(rateLimits.expire, now));
    },
    deleteEmptyTokenFamilies: async () => {
        const pairs = db.select().from(tokenPairs).where(eq(tokenPairs.familyId, tokenFamilies.id));
        await db.delete(tokenFamilies).where(notExists(pairs));
    },
    eraseWorkouts: async (requestedBy, limit) => {
        const batch = db
            .select({ id: workouts.id })
            .from(workouts)
            .innerJoin(users, eq(users.id, workouts.userId))
            .where(lte(users.deletionRequestedAt, requestedBy))
            .limit(limit);
        const { rowCount } = await db.delete(workouts).where(inArray(workouts.id, batch));
        return rowCount ?? 0;
    },
    eraseUsers: async (requestedBy) => {
        const { rowCount } = await db
            .delete(users)
            .where(lte(users.deletionRequestedAt, requestedBy));
        return rowCount ?? 0;
    },
});
