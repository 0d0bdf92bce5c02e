import { eq, inArray, lte, notExists, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import {
    exportLinks,
    nonces,
    rateLimits,
    resetCodes,
    shareLinks,
    tokenFamilies,
    tokenPairs,
    users,
    workouts,
} from '../../db/schema';

export interface MaintenanceRepository {
    /** Rejects if the database is unreachable or read-only. It changes no row. */
    checkWriteAccess(): Promise<void>;
    /** Deletes expired nonces, reset codes, export links, share links and tokens. */
    deleteExpiredRows(now: Date): Promise<void>;
    deleteExpiredRateLimits(now: Date): Promise<void>;
    deleteEmptyTokenFamilies(): Promise<void>;
    /** Deletes token families of any user. Returns the row count. */
    deleteTokenFamilies(limit: number): Promise<number>;
    deleteResetCodes(): Promise<void>;
    /** Deletes workouts of users who requested deletion by `requestedBy`. Returns the row count. */
    eraseWorkouts(requestedBy: Date, limit: number): Promise<number>;
    /** Deletes the users who requested deletion by `requestedBy`. Returns the row count. */
    eraseUsers(requestedBy: Date): Promise<number>;
}

export const createMaintenanceRepository = (db: Database): MaintenanceRepository => ({
    checkWriteAccess: async () => {
        // The error also makes the pool discard a connection that would stay read-only.
        await db.delete(nonces).where(sql`false`);
    },
    deleteExpiredRows: async (now) => {
        const deletions = [nonces, resetCodes, exportLinks, shareLinks].map((table, index) =>
            db.$with(`deletion_${index}`).as(db.delete(table).where(lte(table.expiresAt, now))),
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
    deleteTokenFamilies: async (limit) => {
        const batch = db.select({ id: tokenFamilies.id }).from(tokenFamilies).limit(limit);
        const { rowCount } = await db.delete(tokenFamilies).where(inArray(tokenFamilies.id, batch));
        return rowCount ?? 0;
    },
    deleteResetCodes: async () => {
        await db.delete(resetCodes);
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
