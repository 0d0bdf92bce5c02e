import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from './users';

export const resetCodes = pgTable('reset_codes', {
    userId: uuid()
        .primaryKey()
        .references(() => users.id, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export type ResetCodeRow = typeof resetCodes.$inferSelect;
