import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { kiosks } from './kiosks';

export const nonces = pgTable('nonces', {
    nonceHash: text().primaryKey(),
    kioskId: uuid()
        .notNull()
        .references(() => kiosks.id),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export type NonceRow = typeof nonces.$inferSelect;
