import * as z from 'zod';

import { instantInputSchema } from './instant';
import {
    DEFAULT_SET_LIST_LIMIT,
    MAX_POLL_TIMEOUT_MS,
    MAX_SESSION_RANGE_DAYS,
    MAX_SET_LIST_LIMIT,
} from './limits';
import { exerciseSchema } from './primitives';

const MAX_SESSION_RANGE_MS = MAX_SESSION_RANGE_DAYS * 24 * 60 * 60 * 1000;

const hasNoIssues = ({ issues }: z.core.ParsePayload): boolean => issues.length === 0;

/** A client that builds its URL from a template sends `?limit=` for a missing value. */
const omitEmptyValues = (query: object): object =>
    Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const workoutPollQuerySchema = z.object({
    since: z.string().optional().describe('The cursor of the last snapshot'),
    timeoutMs: z.coerce.number().int().min(0).max(MAX_POLL_TIMEOUT_MS).default(0),
});
export type WorkoutPollQuery = z.infer<typeof workoutPollQuerySchema>;

const rangeBoundSchema = instantInputSchema.refine(
    (instant) => {
        const year = new Date(instant).getUTCFullYear();
        return year >= 1 && year <= 9999;
    },
    { error: 'Must be in the years 1 to 9999 in UTC', when: hasNoIssues },
);

export const sessionRangeQuerySchema = z
    .object({ from: rangeBoundSchema, to: rangeBoundSchema })
    .refine(
        ({ from, to }) => {
            const rangeMs = Date.parse(to) - Date.parse(from);
            return rangeMs >= 0 && rangeMs <= MAX_SESSION_RANGE_MS;
        },
        {
            path: ['to'],
            error: `Must be 0 to ${MAX_SESSION_RANGE_DAYS} days after from`,
            when: hasNoIssues,
        },
    );
export type SessionRangeQuery = z.infer<typeof sessionRangeQuerySchema>;

export const setListQuerySchema = z.preprocess(
    omitEmptyValues,
    z.object({
        limit: z.coerce
            .number()
            .int()
            .min(1)
            .max(MAX_SET_LIST_LIMIT)
            .default(DEFAULT_SET_LIST_LIMIT),
        exercise: exerciseSchema.optional(),
    }),
);
export type SetListQuery = z.infer<typeof setListQuerySchema>;

export const endPairingQuerySchema = z.preprocess(
    omitEmptyValues,
    z.object({
        endedAt: instantInputSchema.optional().describe('When it was ended at an offline kiosk'),
    }),
);

export const setQuerySchema = z.preprocess(
    omitEmptyValues,
    z.object({ frames: z.enum(['true', 'false']).default('true') }),
);
