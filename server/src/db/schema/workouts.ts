import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from './users';

/** A run of one user's pairings at one kiosk. */
export const workouts = pgTable(
    'workouts',
    {
        id: uuid().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        /**
         * Every write to the workout's sessions or sets increments this first. The row lock
         * serializes those writes, and a poll compares the value without reading a session.
         */
        revision: integer().notNull(),
    },
    (table) => [index('workouts_user_index').on(table.userId)],
);

export type WorkoutRow = typeof workouts.$inferSelect;
