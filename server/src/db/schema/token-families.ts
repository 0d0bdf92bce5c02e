import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './users';

/** The tokens that descend from one login. Deleting the row revokes them. */
export const tokenFamilies = pgTable(
    'token_families',
    {
        id: uuid().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        lastUsedTokenHash: text(),
    },
    (table) => [index('token_families_user_index').on(table.userId)],
);

export type TokenFamilyRow = typeof tokenFamilies.$inferSelect;
