import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { bytea, modeEnum, unconfirmedReasonEnum } from './columns';
import { pairings } from './pairings';
import { setContentColumns } from './sets';

/** One row for each user who is asked, holding the set as it would be stored for that user. */
export const unconfirmedSets = pgTable(
    'unconfirmed_sets',
    {
        setId: uuid().notNull(),
        userId: uuid().notNull(),
        pairingId: uuid()
            .notNull()
            .references(() => pairings.id, { onDelete: 'cascade' }),
        reason: unconfirmedReasonEnum().notNull(),
        kioskId: uuid().notNull(),
        uploadId: uuid().notNull(),
        workoutId: uuid().notNull(),
        mode: modeEnum().notNull(),
        /** Used only if the workout has no session in `mode` when the set is stored. */
        newSessionId: uuid().notNull(),
        ...setContentColumns,
        compressedFrames: bytea().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.setId, table.userId] }),
        index('unconfirmed_sets_user_index').on(table.userId),
        index('unconfirmed_sets_pairing_index').on(table.pairingId),
    ],
);

export type UnconfirmedSetRow = typeof unconfirmedSets.$inferSelect;
