import * as z from 'zod';

import {
    exerciseSchema,
    idSchema,
    instantSchema,
    loadKgSchema,
    modeSchema,
    utcOffsetMinutesSchema,
} from './primitives';
import { trainingSessionSchema } from './records';
import { tagNamesSchema } from './tags';

export const PAIRING_STATES = ['pending', 'active', 'ended', 'expired'] as const;
export type PairingState = (typeof PAIRING_STATES)[number];

export const END_REASONS = ['user', 'kiosk', 'replaced', 'takeover', 'timeout'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const pairingSchema = z
    .object({
        id: idSchema,
        userId: idSchema,
        kioskId: idSchema,
        kioskName: z.string(),
        mode: modeSchema.nullable(),
        exercise: exerciseSchema.nullable(),
        loadKg: z.number(),
        isWarmup: z.boolean().default(false),
        tags: z.array(z.string()).default([]),
        state: z.enum(PAIRING_STATES),
        endReason: z.enum(END_REASONS).nullable(),
        startedAt: instantSchema,
        endedAt: instantSchema.nullable(),
        lastHeartbeatAt: instantSchema,
    })
    .meta({ id: 'Pairing' });
export type Pairing = z.infer<typeof pairingSchema>;

export const isPairingOpen = (pairing: Pick<Pairing, 'state'> | null | undefined): boolean =>
    pairing?.state === 'pending' || pairing?.state === 'active';

export const createPairingRequestSchema = z.object({
    nonce: z.string(),
    mode: modeSchema.nullish(),
    loadKg: loadKgSchema.nullish(),
    utcOffsetMinutes: utcOffsetMinutesSchema.nullish(),
    requestId: idSchema.toLowerCase().nullish(),
});
export type CreatePairingRequest = z.infer<typeof createPairingRequestSchema>;

export const updatePairingRequestSchema = z.object({
    mode: modeSchema.nullish(),
    loadKg: loadKgSchema.nullish(),
    exercise: exerciseSchema.nullish(),
    isWarmup: z.boolean().nullish().describe('Without it, a change of loadKg clears the mark'),
    tags: tagNamesSchema.nullish(),
    utcOffsetMinutes: utcOffsetMinutesSchema.nullish(),
});
export type UpdatePairingRequest = z.infer<typeof updatePairingRequestSchema>;

export const activePairingResponseSchema = z.object({ pairing: pairingSchema.nullable() });

export const kioskConnectionSchema = z.object({
    isOnline: z.boolean(),
    hasReadPairing: z.boolean().describe('The kiosk has read the latest mode and load'),
});
export type KioskConnection = z.infer<typeof kioskConnectionSchema>;

/** The user's latest pairing, open or not, with the sessions of its workout. */
export const workoutSnapshotSchema = activePairingResponseSchema.extend({
    cursor: z.string(),
    sessions: z.array(trainingSessionSchema),
    unconfirmedSetCount: z.int().default(0),
});
export type WorkoutSnapshot = z.infer<typeof workoutSnapshotSchema>;
