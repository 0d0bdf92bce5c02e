import type { Focus } from '@solemap/core';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, json, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { unitEnum } from './columns';

/** Deleting a user cascades to every row that carries the user's id. */
export const users = pgTable(
    'users',
    {
        id: uuid().primaryKey(),
        email: text().notNull().unique(),
        passwordHash: text().notNull(),
        displayName: text(),
        unit: unitEnum().notNull(),
        bodyWeightKg: doublePrecision(),
        focus: json().$type<Focus>(),
        createdAt: timestamp({ withTimezone: true }).notNull(),
        deletionRequestedAt: timestamp({ withTimezone: true }),
    },
    (table) => [
        index('users_deletion_index')
            .on(table.deletionRequestedAt)
            .where(sql`${table.deletionRequestedAt} is not null`),
    ],
);

export type UserRow = typeof users.$inferSelect;
