import * as z from 'zod';

import { analysisSchema, setOverviewSchema } from './analysis';
import { frameSchema, repSpanSchema, zoneSourceSchema } from './frames';
import { MAX_COACH_NOTE_LENGTH, MAX_REP_COUNT } from './limits';
import {
    createStoredTextSchema,
    exerciseSchema,
    idSchema,
    instantSchema,
    loadKgSchema,
    recordedExerciseSchema,
    recordedModeSchema,
} from './primitives';
import { tagNamesSchema } from './tags';

/** A field added here is served in sessions and summaries once the `sets` table has its column. */
const setBaseSchema = z.object({
    id: idSchema,
    index: z.int(),
    loadKg: z.number(),
    reps: z.int().describe('Detected reps, minus the excluded, plus the missed'),
    recordedAt: instantSchema,
    exercise: recordedExerciseSchema,
    isWarmup: z.boolean(),
    utcOffsetMinutes: z.int().nullable().default(null),
    zoneSource: zoneSourceSchema.default('measured'),
    hasSensorFault: z.boolean().default(false),
    systemMassKg: z.number().nullable().default(null),
    bodyMassKg: z.number().nullable().default(null),
    measuredLoadKg: z.number().nullable().default(null),
    tags: z.array(z.string()).default([]),
    isExcludedFromTrends: z.boolean().default(false),
    excludedRepIndexes: z.array(z.int()).default([]),
    missedRepCount: z.int().default(0),
});
export type SetBase = z.infer<typeof setBaseSchema>;

export const SET_BASE_FIELDS = setBaseSchema.keyof().options;

/** Copies the fields of `SetBase`, and no other property of `set`. */
export const toSetBase = (set: SetBase): SetBase => {
    const base: Record<string, unknown> = {};
    for (const field of SET_BASE_FIELDS) base[field] = set[field];
    return base as SetBase;
};

/** The part of a set that a session embeds: what Live, History and Reports draw. */
export const sessionSetSchema = setBaseSchema.extend(setOverviewSchema.shape);
export type SessionSet = z.infer<typeof sessionSetSchema>;

export const setSummarySchema = setBaseSchema
    .extend({
        sessionId: idSchema,
        userId: idSchema,
        volumeKg: z.number(),
        frameRateHz: z.int(),
        repBoundaries: z.array(repSpanSchema),
        analysis: analysisSchema,
    })
    .meta({ id: 'SetSummary' });
export type SetSummary = z.infer<typeof setSummarySchema>;

export const measuredSetSchema = setSummarySchema.extend({ frames: z.array(frameSchema) });
export type MeasuredSet = z.infer<typeof measuredSetSchema>;

export const trainingSessionSchema = z
    .object({
        id: idSchema,
        userId: idSchema,
        kioskId: idSchema,
        kioskName: z.string(),
        mode: recordedModeSchema,
        startedAt: instantSchema,
        endedAt: instantSchema.nullable(),
        coachNote: z.string().nullable(),
        totalVolumeKg: z.number(),
        setCount: z.int(),
        sets: z.array(sessionSetSchema),
    })
    .meta({ id: 'Session' });
export type TrainingSession = z.infer<typeof trainingSessionSchema>;

export const sessionListSchema = z.object({ sessions: z.array(trainingSessionSchema) });

export const setListSchema = z.object({ sets: z.array(setSummarySchema) });

/** All that a user may see of a set before confirming that it is theirs. */
const unconfirmedSetSchema = setBaseSchema.pick({
    id: true,
    recordedAt: true,
    utcOffsetMinutes: true,
    exercise: true,
    reps: true,
});
export type UnconfirmedSet = z.infer<typeof unconfirmedSetSchema>;

export const unconfirmedSetListSchema = z.object({ sets: z.array(unconfirmedSetSchema) });

const coachNoteSchema = createStoredTextSchema(MAX_COACH_NOTE_LENGTH);

export const updateSessionRequestSchema = z.object({
    coachNote: coachNoteSchema.nullable(),
    baseCoachNote: z.string().nullish().describe('If present, the note that coachNote replaces'),
});
export type UpdateSessionRequest = z.infer<typeof updateSessionRequestSchema>;

export const updateSetRequestSchema = z.object({
    loadKg: loadKgSchema.optional(),
    exercise: exerciseSchema.optional(),
    isWarmup: z.boolean().optional(),
    tags: tagNamesSchema.optional(),
    isExcludedFromTrends: z.boolean().optional(),
    excludedRepIndexes: z
        .array(z.int().min(1).max(MAX_REP_COUNT))
        .overwrite((indexes) => [...new Set(indexes)].sort((first, second) => first - second))
        .optional(),
    missedRepCount: z.int().min(0).max(MAX_REP_COUNT).optional(),
});
export type UpdateSetRequest = z.infer<typeof updateSetRequestSchema>;
