import type { Analysis, RepSpan, SetOverview } from '@solemap/core';
import { sql } from 'drizzle-orm';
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

import { exerciseEnum, zoneSourceEnum } from './columns';
import { sessions } from './sessions';

/** Increment it when `toSetOverview` changes: older overviews are then recomputed at startup. */
export const OVERVIEW_VERSION = 2;

/** What a set holds, whether or not it is confirmed. */
export const setContentColumns = {
    recordedAt: timestamp({ withTimezone: true }).notNull(),
    utcOffsetMinutes: integer(),
    exercise: exerciseEnum().notNull(),
    loadKg: doublePrecision().notNull(),
    reps: integer().notNull(),
    excludedRepIndexes: integer().array().notNull().default([]),
    missedRepCount: integer().notNull().default(0),
    isWarmup: boolean().notNull(),
    isExcludedFromTrends: boolean().notNull().default(false),
    tagIds: uuid().array().notNull().default([]),
    zoneSource: zoneSourceEnum().notNull().default('measured'),
    hasSensorFault: boolean().notNull().default(false),
    systemMassKg: doublePrecision(),
    bodyMassKg: doublePrecision(),
    measuredLoadKg: doublePrecision(),
    overviewVersion: integer().notNull().default(1),
    // No query looks inside these three, and `json` is cheaper to write and read than `jsonb`.
    overview: json().$type<SetOverview>().notNull(),
    repBoundaries: json().$type<RepSpan[]>().notNull(),
    analysis: json().$type<Analysis>().notNull(),
};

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
        ...setContentColumns,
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
        index('sets_outdated_overview_index')
            .on(table.sequence)
            .where(sql`${table.overviewVersion} < ${sql.raw(String(OVERVIEW_VERSION))}`),
    ],
);

export type SetRow = typeof sets.$inferSelect;
export type SetContent = Pick<SetRow, keyof typeof setContentColumns>;
