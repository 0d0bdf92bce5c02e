import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from './users';

/**
 * Sets and pairings hold tag ids, and reads skip an id without a row. Renaming, merging or deleting
 * a tag thus rewrites no set, and cannot race with an upload.
 */
export const tags = pgTable(
    'tags',
    {
        id: uuid().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        name: text().notNull(),
        /** From `getTagKey`. A merged tag has `null`, and is an alias of the tag with its `name`. */
        key: text(),
    },
    (table) => [uniqueIndex('tags_user_key_unique').on(table.userId, table.key)],
);

export type TagRow = typeof tags.$inferSelect;
