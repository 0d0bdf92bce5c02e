import * as z from 'zod';

import { frameSchema, repSpanSchema, zoneSourceSchema } from './frames';
import { FRAME_RATE_HZ, MAX_FRAME_COUNT, MAX_REP_COUNT, MAX_WEIGHED_MASS_KG } from './limits';
import { pairingSchema } from './pairings';
import {
    createStoredTextSchema,
    exerciseSchema,
    idSchema,
    instantSchema,
    loadKgSchema,
    modeSchema,
    unitSchema,
} from './primitives';

export const kioskNonceSchema = z.object({
    nonce: z.string(),
    qrPayload: z.string(),
    expiresAt: instantSchema,
});
export type KioskNonce = z.infer<typeof kioskNonceSchema>;

export const kioskStatusSchema = z.object({
    serverTime: instantSchema,
    pairing: pairingSchema
        .pick({ id: true, state: true, mode: true, exercise: true, loadKg: true })
        .extend({ displayName: z.string().nullable(), unit: unitSchema.default('kg') })
        .nullable(),
});
export type KioskStatus = z.infer<typeof kioskStatusSchema>;

export const MAX_HEALTH_TEXT_LENGTH = 100;
const MAX_SENSOR_FAULT_COUNT = 64;

export const kioskHealthSchema = z.object({
    version: createStoredTextSchema(MAX_HEALTH_TEXT_LENGTH),
    queuedSetCount: z.int().min(0),
    refusedSetCount: z.int().min(0),
    sensorFaults: z
        .array(createStoredTextSchema(MAX_HEALTH_TEXT_LENGTH))
        .max(MAX_SENSOR_FAULT_COUNT),
});
export type KioskHealth = z.infer<typeof kioskHealthSchema>;

const weighedMassSchema = z.number().min(0).max(MAX_WEIGHED_MASS_KG).nullish();

/** The part of an upload that the platform measures. */
const setMeasurementSchema = z.object({
    reps: z.int().min(1).max(MAX_REP_COUNT),
    frameRateHz: z.literal(FRAME_RATE_HZ),
    frames: z.array(frameSchema).min(2).max(MAX_FRAME_COUNT),
    repBoundaries: z.array(repSpanSchema).min(1).max(MAX_REP_COUNT),
    zoneSource: zoneSourceSchema.nullish(),
    systemMassKg: weighedMassSchema.describe('Lifter plus load'),
    bodyMassKg: weighedMassSchema.describe('The lifter alone'),
    hasSensorFault: z.boolean().nullish(),
});
export type SetMeasurement = z.infer<typeof setMeasurementSchema>;

/** Holds no refinement, so that it converts to JSON Schema without loss. */
export const setUploadSchema = z.object({
    uploadId: idSchema,
    pairingId: idSchema.nullable().describe('null if the kiosk was offline and knew no pairing'),
    ...setMeasurementSchema.shape,
    // Any string passes, because a refusal is final and would lose the set.
    recordedAt: z
        .string()
        .nullish()
        .describe('An ISO 8601 instant with an offset. Other text counts as missing'),
    isTimeEstimated: z.boolean().nullish().describe('recordedAt is only an estimate'),
    mode: modeSchema.nullish(),
    exercise: exerciseSchema.nullish(),
    loadKg: loadKgSchema.nullish(),
});
export type SetUpload = z.infer<typeof setUploadSchema>;

export const uploadReceiptSchema = z
    .object({ setId: idSchema, sessionId: idSchema })
    .meta({ id: 'UploadReceipt' });
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;
