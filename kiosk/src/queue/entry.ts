import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import {
    type ErrorResponse,
    type SetMeasurement,
    type SetUpload,
    setUploadSchema,
} from '@solemap/core';
import * as z from 'zod';

import type { KioskPairing } from '../server/pairing-tracker';
import { type Timestamp, timestampSchema } from '../time/server-clock';

const FORMAT_VERSION = 1;

const entrySchema = z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    /** The checksum of gzip finds damage, and the server validates the fields. */
    upload: z.custom<SetUpload>((upload) => z.object({}).safeParse(upload).success),
    /** What the kiosk last read. The server's record takes precedence if the set's time is exact. */
    setup: setUploadSchema.pick({ mode: true, exercise: true, loadKg: true }),
    timestamp: timestampSchema,
});
export type QueueEntry = z.infer<typeof entrySchema>;

/** Without a pairing, the server assigns the set by its time alone. */
export const createQueueEntry = (
    pairing: KioskPairing | null,
    measurement: SetMeasurement,
    timestamp: Timestamp,
): QueueEntry => ({
    formatVersion: FORMAT_VERSION,
    upload: { uploadId: randomUUID(), pairingId: pairing?.id ?? null, ...measurement },
    setup: { mode: pairing?.mode, exercise: pairing?.exercise, loadKg: pairing?.loadKg },
    timestamp,
});

export const encodeEntry = (entry: QueueEntry, refusal?: ErrorResponse): Promise<Buffer> =>
    promisify(gzip)(JSON.stringify({ refusal, ...entry }));

export const decodeEntry = async (content: Buffer): Promise<QueueEntry> =>
    entrySchema.parse(JSON.parse((await promisify(gunzip)(content)).toString()));
