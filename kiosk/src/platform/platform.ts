import { FEET, ZONE_NAMES } from '@solemap/core';
import * as z from 'zod';

export const SAMPLE_RATE_RANGE_HZ = { min: 40, max: 2000 } as const;
export const TIME_UNITS = ['s', 'ms', 'us'] as const;
export type TimeUnit = (typeof TIME_UNITS)[number];

const columnSchema = z.int().min(0);

const sensorSchema = z.object({
    column: columnSchema,
    foot: z.enum(FEET),
    zone: z.enum(ZONE_NAMES).optional(),
    xMm: z.number(),
    yMm: z.number(),
    newtonsPerUnit: z.number().refine((gain) => gain !== 0, 'Must not be 0'),
    zeroValue: z.number(),
});
export type PlatformSensor = z.infer<typeof sensorSchema>;

export const platformSchema = z.object({
    formatVersion: z.literal(1),
    baudRate: z.int().positive().optional(),
    time: z.union([
        z.object({ column: columnSchema, unit: z.enum(TIME_UNITS) }),
        z.object({ sampleRateHz: z.number() }),
    ]),
    heelLineYMm: z.number().optional(),
    sensors: z.array(sensorSchema),
});
export type Platform = z.infer<typeof platformSchema>;
