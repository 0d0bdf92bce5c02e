import { bigint, json, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';

import { pairings, type PairingSetup } from './pairings';

/** The setups that a pairing had before its current one, for sets that arrive late. */
export const pairingChanges = pgTable(
    'pairing_changes',
    {
        pairingId: uuid()
            .notNull()
            .references(() => pairings.id, { onDelete: 'cascade' }),
        sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
        previousSetup: json().$type<PairingSetup>().notNull(),
        changedAt: timestamp({ withTimezone: true }).notNull(),
        /** `null` until the kiosk has read the change. */
        readAt: timestamp({ withTimezone: true }),
    },
    (table) => [primaryKey({ columns: [table.pairingId, table.sequence] })],
);

export type PairingChangeRow = typeof pairingChanges.$inferSelect;
