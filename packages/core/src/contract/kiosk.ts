import * as z from 'zod';

import { frameSchema, repSpanSchema } from './frames';
import { FRAME_RATE_HZ, MAX_FRAME_COUNT, MAX_REP_COUNT } from './limits';
import { pairingSchema } from './pairings';
import { exerciseSchema, idSchema, instantSchema, loadKgSchema, modeSchema } from './primitives';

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
        .extend({ displayName: z.string().nullable() })
        .nullable(),
});
export type KioskStatus = z.infer<typeof kioskStatusSchema>;

/** Holds no refinement, so that it converts to JSON Schema without loss. */
export const setUploadSchema = z.object({
    uploadId: idSchema,
    pairingId: idSchema,
    reps: z.int().min(1).max(MAX_REP_COUNT),
    frameRateHz: z.literal(FRAME_RATE_HZ),
    frames: z.array(frameSchema).min(2).max(MAX_FRAME_COUNT),
    repBoundaries: z.array(repSpanSchema).min(1).max(MAX_REP_COUNT),
    // Any string passes, because a refusal is final and would lose the set.
    recordedAt: z
        .string()
        .nullish()
        .describe('An ISO 8601 instant with an offset. Other text counts as missing'),
    mode: modeSchema.nullish(),
    exercise: exerciseSchema.nullish(),
    loadKg: loadKgSchema.nullish(),
});
export type SetUpload = z.infer<typeof setUploadSchema>;

/** The part of an upload that the platform measures. */
export type SetMeasurement = Pick<SetUpload, 'reps' | 'frameRateHz' | 'frames' | 'repBoundaries'>;

export const uploadReceiptSchema = z
    .object({ setId: idSchema, sessionId: idSchema })
    .meta({ id: 'UploadReceipt' });
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;
