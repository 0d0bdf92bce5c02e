import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { sessions } from './sessions';

export const shareLinks = pgTable(
    'share_links',
    {
        tokenHash: text().primaryKey(),
        userId: uuid().notNull(),
        sessionId: uuid()
            .notNull()
            .references(() => sessions.id, { onDelete: 'cascade' }),
        /** A BCP 47 tag. */
        locale: text().notNull(),
        timeZone: text().notNull(),
        uses24hourClock: boolean('uses_24_hour_clock'),
        expiresAt: timestamp({ withTimezone: true }).notNull(),
    },
    (table) => [
        index('share_links_user_index').on(table.userId),
        index('share_links_session_index').on(table.sessionId),
    ],
);

export type ShareLinkRow = typeof shareLinks.$inferSelect;
