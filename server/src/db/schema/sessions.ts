import { bigint, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { modeEnum } from './columns';
import { kiosks } from './kiosks';
import { workouts } from './workouts';

/** Times and totals are derived from the sets and pairings on every read. */
export const sessions = pgTable(
    'sessions',
    {
        id: uuid().primaryKey(),
        sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
        userId: uuid().notNull(),
        kioskId: uuid()
            .notNull()
            .references(() => kiosks.id),
        workoutId: uuid()
            .notNull()
            .references(() => workouts.id, { onDelete: 'cascade' }),
        mode: modeEnum().notNull(),
        coachNote: text(),
    },
    (table) => [
        uniqueIndex('sessions_workout_mode_unique').on(table.workoutId, table.mode),
        index('sessions_user_index').on(table.userId, table.sequence),
    ],
);

export type SessionRow = typeof sessions.$inferSelect;
