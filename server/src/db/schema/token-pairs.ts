import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { tokenFamilies } from './token-families';

export const tokenPairs = pgTable(
    'token_pairs',
    {
        refreshTokenHash: text().primaryKey(),
        accessTokenHash: text().notNull().unique('token_pairs_access_token_unique'),
        /** The refresh token that this pair was issued from; `null` for a login's first pair. */
        parentTokenHash: text(),
        familyId: uuid()
            .notNull()
            .references(() => tokenFamilies.id, { onDelete: 'cascade' }),
        userId: uuid().notNull(),
        accessExpiresAt: timestamp({ withTimezone: true }).notNull(),
        refreshExpiresAt: timestamp({ withTimezone: true }).notNull(),
    },
    (table) => [index('token_pairs_family_index').on(table.familyId)],
);

export type TokenPairRow = typeof tokenPairs.$inferSelect;
