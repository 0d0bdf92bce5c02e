import { eq, isNotNull } from 'drizzle-orm';

import { type Database, getFirstRow } from '../../db/database';
import { isUniqueViolation } from '../../db/errors';
import { type UserRow, users } from '../../db/schema';

export interface UserRepository {
    /** Returns `false` if the e-mail is taken. */
    insertUser(user: UserRow): Promise<boolean>;
    findUser(userId: string): Promise<UserRow | undefined>;
    findUserByEmail(email: string): Promise<UserRow | undefined>;
    lockUser(userId: string): Promise<UserRow | undefined>;
    updateUser(userId: string, changes: Partial<UserRow>): Promise<UserRow | undefined>;
    /** Returns `false` if another user has `email`. The transaction must then be rolled back. */
    setEmail(userId: string, email: string): Promise<boolean>;
    listPendingDeletions(): Promise<UserRow[]>;
}

export const createUserRepository = (db: Database): UserRepository => ({
    insertUser: async (user) => {
        const { rowCount } = await db.insert(users).values(user).onConflictDoNothing();
        return rowCount === 1;
    },
    findUser: (userId) => db.select().from(users).where(eq(users.id, userId)).then(getFirstRow),
    findUserByEmail: (email) =>
        db.select().from(users).where(eq(users.email, email)).then(getFirstRow),
    lockUser: (userId) =>
        db.select().from(users).where(eq(users.id, userId)).for('no key update').then(getFirstRow),
    updateUser: (userId, changes) =>
        db.update(users).set(changes).where(eq(users.id, userId)).returning().then(getFirstRow),
    setEmail: async (userId, email) => {
        try {
            await db.update(users).set({ email }).where(eq(users.id, userId));
            return true;
        } catch (error) {
            if (isUniqueViolation(error)) return false;
            throw error;
        }
    },
    listPendingDeletions: () => db.select().from(users).where(isNotNull(users.deletionRequestedAt)),
});
