import * as z from 'zod';

const FLAGS = [
    'forefootDominant',
    'heelDominant',
    'innerCollapse',
    'outerRoll',
    'asymmetry',
] as const;
export const flagSchema = z.enum(FLAGS);
export type Flag = z.infer<typeof flagSchema>;

/** `null` stands for a value that has no frames to be computed from. */
const measurementSchema = z.number().nullable();

const sharesSchema = z
    .object({
        toe: z.number(),
        heel: z.number(),
        inner: z.number(),
        outer: z.number(),
    })
    .meta({ id: 'Shares' });

const repAnalysisSchema = z.object({
    repIndex: z.int(),
    heelShare: measurementSchema,
    apShift: measurementSchema,
    mlShift: measurementSchema,
    durationMs: z.int(),
});
export type RepAnalysis = z.infer<typeof repAnalysisSchema>;

const repMetricsSchema = z.object({
    repIndex: z.int(),
    leftShare: measurementSchema,
    descentMs: z.int(),
    ascentMs: z.int(),
    descentLeftShare: measurementSchema,
    ascentLeftShare: measurementSchema,
    ascentApShift: measurementSchema,
    ascentMlShift: measurementSchema,
    cogPathLength: measurementSchema,
});
export type RepMetrics = z.infer<typeof repMetricsSchema>;

export const setMetricsSchema = z.object({
    leftShare: measurementSchema,
    leftMeanShares: sharesSchema.nullable(),
    rightMeanShares: sharesSchema.nullable(),
    cogPathLength: measurementSchema,
    cogRangeX: measurementSchema,
    cogRangeY: measurementSchema,
    cogEllipseArea: measurementSchema,
    meanSpeedMps: measurementSchema.optional(),
    perRep: z.array(repMetricsSchema),
});
export type SetMetrics = z.infer<typeof setMetricsSchema>;

export const analysisSchema = z
    .object({
        meanShares: sharesSchema,
        perRep: z.array(repAnalysisSchema),
        flags: z.array(flagSchema),
        notes: z.array(z.string()),
        metrics: setMetricsSchema,
    })
    .meta({ id: 'Analysis' });
export type Analysis = z.infer<typeof analysisSchema>;

const repValueSchema = z.object({ repIndex: z.int(), value: z.number() });

const repChangeSchema = z.object({
    metric: z.enum(['leftShare', 'heelShare', 'durationMs']),
    direction: z.enum(['increase', 'decrease']),
    first: repValueSchema,
    last: repValueSchema,
    repCount: z.int(),
});

/** The part of an analysis whose size does not depend on the rep count. */
export const setOverviewSchema = z.object({
    ...analysisSchema.pick({ flags: true, meanShares: true }).shape,
    ...setMetricsSchema.pick({ leftMeanShares: true, rightMeanShares: true, leftShare: true })
        .shape,
    ascentLeftShare: measurementSchema.default(null),
    meanSpeedMps: measurementSchema.default(null),
    repChanges: z.array(repChangeSchema).default([]),
});
export type SetOverview = z.infer<typeof setOverviewSchema>;
