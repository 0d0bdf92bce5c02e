import * as z from 'zod';

import { MAX_DISPLACEMENT_M, MAX_FRAME_TIME_MS } from './limits';

export const FEET = ['left', 'right'] as const;
export type Foot = (typeof FEET)[number];

export const ZONE_NAMES = ['toe', 'heel', 'inner', 'outer'] as const;
export type ZoneName = (typeof ZONE_NAMES)[number];

export const ZONE_SOURCES = ['measured', 'estimated'] as const;
export const zoneSourceSchema = z.enum(ZONE_SOURCES);
export type ZoneSource = z.infer<typeof zoneSourceSchema>;

const zoneValueSchema = z.number().min(0).max(1);
const cogValueSchema = z.number().min(-1).max(1);
const frameTimeSchema = z.int().min(0).max(MAX_FRAME_TIME_MS);

export const zonesSchema = z.object({
    toe: zoneValueSchema,
    heel: zoneValueSchema,
    inner: zoneValueSchema,
    outer: zoneValueSchema,
});
export type Zones = z.infer<typeof zonesSchema>;

export const frameSchema = z.object({
    t: frameTimeSchema.describe('Milliseconds since the start of the set'),
    left: zonesSchema,
    right: zonesSchema,
    cogX: cogValueSchema.describe("Positive is toward the lifter's right"),
    cogY: cogValueSchema.describe('Positive is toward the toes'),
});
export type Frame = z.infer<typeof frameSchema>;

export const repSpanSchema = z.object({
    repIndex: z.int().min(0),
    startT: frameTimeSchema,
    bottomT: frameTimeSchema,
    endT: frameTimeSchema,
    displacementM: z
        .number()
        .min(0)
        .max(MAX_DISPLACEMENT_M)
        .nullish()
        .describe('How far the center of gravity of lifter and bar rose'),
});
export type RepSpan = z.infer<typeof repSpanSchema>;
