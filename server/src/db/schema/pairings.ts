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
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';

import { endReasonEnum, exerciseEnum, modeEnum } from './columns';
import { kiosks } from './kiosks';
import { workouts } from './workouts';

/** Two consecutive heartbeats of a phone, in milliseconds since the epoch. */
interface HeartbeatGap {
    fromMs: number;
    toMs: number;
}

/** The state is not stored: it follows from `mode`, `endReason` and `lastHeartbeatAt`. */
export const pairings = pgTable(
    'pairings',
    {
        id: uuid().primaryKey(),
        /** Creation order, which holds when the clocks of two instances disagree. */
        sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
        userId: uuid().notNull(),
        kioskId: uuid()
            .notNull()
            .references(() => kiosks.id),
        workoutId: uuid()
            .notNull()
            .references(() => workouts.id, { onDelete: 'cascade' }),
        /** The token family that scanned. No foreign key: the pairing outlives it. */
        familyId: uuid().notNull(),
        requestId: uuid(),
        mode: modeEnum(),
        exercise: exerciseEnum(),
        loadKg: doublePrecision().notNull(),
        isWarmup: boolean().notNull().default(false),
        tagIds: uuid().array().notNull().default([]),
        utcOffsetMinutes: integer(),
        /** Follows the profile's value while the pairing is open. */
        bodyWeightKg: doublePrecision(),
        startedAt: timestamp({ withTimezone: true }).notNull(),
        lastHeartbeatAt: timestamp({ withTimezone: true }).notNull(),
        lastPhoneHeartbeatAt: timestamp({ withTimezone: true }).notNull(),
        /** The gaps longer than the heartbeat timeout, oldest first. */
        phoneHeartbeatGaps: json().$type<HeartbeatGap[]>().notNull().default([]),
        /** The time of the phone's oldest change that the kiosk has not read. */
        unreadSince: timestamp({ withTimezone: true }),
        endedAt: timestamp({ withTimezone: true }),
        endReason: endReasonEnum(),
        /** When the kiosk learned that the pairing had closed. */
        endReadAt: timestamp({ withTimezone: true }),
    },
    (table) => [
        uniqueIndex('pairings_open_user_unique')
            .on(table.userId)
            .where(sql`${table.endedAt} is null`),
        uniqueIndex('pairings_open_kiosk_unique')
            .on(table.kioskId)
            .where(sql`${table.endedAt} is null`),
        uniqueIndex('pairings_request_unique').on(table.requestId, table.userId),
        index('pairings_user_index').on(table.userId, table.sequence),
        index('pairings_kiosk_index').on(table.kioskId, table.sequence),
        index('pairings_workout_index').on(table.workoutId, table.sequence),
    ],
);

export type PairingRow = typeof pairings.$inferSelect;
export type PairingTimes = Pick<PairingRow, 'endedAt' | 'lastHeartbeatAt'>;

/** The values that a set takes from its pairing. */
export type PairingSetup = Pick<
    PairingRow,
    'mode' | 'exercise' | 'loadKg' | 'isWarmup' | 'tagIds' | 'utcOffsetMinutes' | 'bodyWeightKg'
>;
