import type { Analysis, RepSpan, SetOverview } from '@solemap/core';
import {
    bigint,
    boolean,
    doublePrecision,
    index,
    integer,
    json,
    pgTable,
    timestamp,
    uuid,
} from 'drizzle-orm/pg-core';

import { exerciseEnum } from './columns';
import { sessions } from './sessions';

export const sets = pgTable(
    'sets',
    {
        id: uuid().primaryKey(),
        /** Arrival order, which breaks ties of `recordedAt`. */
        sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
        userId: uuid().notNull(),
        sessionId: uuid()
            .notNull()
            .references(() => sessions.id, { onDelete: 'cascade' }),
        recordedAt: timestamp({ withTimezone: true }).notNull(),
        exercise: exerciseEnum().notNull(),
        loadKg: doublePrecision().notNull(),
        reps: integer().notNull(),
        isWarmup: boolean().notNull(),
        // No query looks inside these three, and `json` is cheaper to write and read than `jsonb`.
        overview: json().$type<SetOverview>().notNull(),
        repBoundaries: json().$type<RepSpan[]>().notNull(),
        analysis: json().$type<Analysis>().notNull(),
    },
    (table) => [
        index('sets_user_index').on(table.userId, table.recordedAt, table.sequence),
        index('sets_user_exercise_index').on(
            table.userId,
            table.exercise,
            table.recordedAt,
            table.sequence,
        ),
        index('sets_session_index').on(table.sessionId, table.recordedAt, table.sequence),
    ],
);

export type SetRow = typeof sets.$inferSelect;
