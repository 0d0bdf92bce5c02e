import * as z from 'zod';

import { BODY_WEIGHT_RANGE_KG, LOAD_RANGE_KG, UTC_OFFSET_RANGE_MINUTES } from './limits';

export const countCodePoints = (text: string): number => Array.from(text).length;

export const idSchema = z.guid('Must be a UUID');
export const instantSchema = z.iso.datetime({ offset: true });
export const loadKgSchema = z.number().min(LOAD_RANGE_KG.min).max(LOAD_RANGE_KG.max);
export const bodyWeightKgSchema = z
    .number()
    .min(BODY_WEIGHT_RANGE_KG.min)
    .max(BODY_WEIGHT_RANGE_KG.max);
export const utcOffsetMinutesSchema = z
    .int()
    .min(UTC_OFFSET_RANGE_MINUTES.min)
    .max(UTC_OFFSET_RANGE_MINUTES.max)
    .describe('Positive is east of Greenwich');

export const UNITS = ['kg', 'lb'] as const;
export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

/** In the order in which Settings lists them. */
export const LANGUAGES = ['en', 'de', 'es', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

export const EXERCISES = ['squat', 'deadlift'] as const;
export const exerciseSchema = z.enum(EXERCISES);
export type Exercise = z.infer<typeof exerciseSchema>;

export const MODES = [...EXERCISES, 'pt'] as const;
export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

/** A client reads a record's exercise or mode as `other` if a newer server added that value. */
export const recordedExerciseSchema = z.enum([...EXERCISES, 'other']);
export type RecordedExercise = z.infer<typeof recordedExerciseSchema>;
export const recordedModeSchema = z.enum([...MODES, 'other']);

const hasLoneSurrogate = (text: string): boolean =>
    Array.from(text).some((codePoint) => /^[\ud800-\udfff]$/.test(codePoint));

/** Text that a PostgreSQL `text` column can hold, of at most `maxLength` code points. */
export const createStoredTextSchema = (
    maxLength: number,
    baseSchema: z.ZodString = z.string(),
): z.ZodString =>
    baseSchema
        .refine((text) => !text.includes('\0'), 'Must not contain a NUL character')
        .refine((text) => !hasLoneSurrogate(text), 'Must not contain a lone surrogate')
        .refine(
            (text) => countCodePoints(text) <= maxLength,
            `Must have at most ${maxLength} characters`,
        )
        .meta({ maxLength });
