import type { KioskHealth } from '@solemap/core';
import { json, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const kiosks = pgTable('kiosks', {
    id: uuid().primaryKey(),
    name: text().notNull(),
    location: text().notNull(),
    /** `null` while the kiosk is revoked. */
    keyHash: text().unique('kiosks_key_unique'),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    lastSeenAt: timestamp({ withTimezone: true }),
    /** `null` until the kiosk reports it. */
    health: json().$type<KioskHealth>(),
});

export type KioskRow = typeof kiosks.$inferSelect;
