import * as z from 'zod';

import { analysisSchema, setOverviewSchema } from './analysis';
import { frameSchema, repSpanSchema } from './frames';
import { MAX_COACH_NOTE_LENGTH } from './limits';
import {
    createStoredTextSchema,
    exerciseSchema,
    idSchema,
    instantSchema,
    loadKgSchema,
    modeSchema,
} from './primitives';

const setBaseSchema = z.object({
    id: idSchema,
    index: z.int(),
    loadKg: z.number(),
    reps: z.int(),
    recordedAt: instantSchema,
    exercise: exerciseSchema,
    isWarmup: z.boolean(),
});

/** The part of a set that a session embeds: what Live, History and Reports draw. */
const sessionSetSchema = setBaseSchema.extend(setOverviewSchema.shape);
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
        mode: modeSchema,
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

const coachNoteSchema = createStoredTextSchema(MAX_COACH_NOTE_LENGTH);

export const updateSessionRequestSchema = z.object({ coachNote: coachNoteSchema.nullable() });
export type UpdateSessionRequest = z.infer<typeof updateSessionRequestSchema>;

export const updateSetRequestSchema = z.object({
    loadKg: loadKgSchema.optional(),
    exercise: exerciseSchema.optional(),
    isWarmup: z.boolean().optional(),
});
export type UpdateSetRequest = z.infer<typeof updateSetRequestSchema>;
