import type { ExportOptions } from '@solemap/core';
import { json, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { exportFormatEnum } from './columns';
import { tokenFamilies } from './token-families';

export const exportLinks = pgTable('export_links', {
    tokenHash: text().primaryKey(),
    familyId: uuid()
        .notNull()
        .references(() => tokenFamilies.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    format: exportFormatEnum().notNull(),
    options: json().$type<ExportOptions>().notNull().default({}),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export type ExportLinkRow = typeof exportLinks.$inferSelect;
