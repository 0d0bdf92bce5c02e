import { errorCodeSchema, type SetUpload, uploadReceiptSchema } from '@solemap/core';
import * as z from 'zod';

import type { KioskClient, UploadResponse } from './kiosk-client';

const MAX_RECORD_COUNT = 20;

export interface UploadRecord extends Pick<
    SetUpload,
    'uploadId' | 'reps' | 'loadKg' | 'exercise' | 'recordedAt'
> {
    /** The server's final answer; `null` while the upload is queued. */
    response: UploadResponse | null;
}

/** Any other body is retried, such as a proxy's own 404 or the 401 around a key rotation. */
const finalBodySchema = uploadReceiptSchema.or(
    z.object({
        code: errorCodeSchema.extract([
            'invalid_request',
            'not_found',
            'pairing_ended',
            'payload_too_large',
        ]),
    }),
);

/** Keeps each upload until the server stores or refuses it. A real kiosk keeps its queue on disk. */
export class UploadQueue {
    /** The latest uploads, newest first. */
    records: UploadRecord[] = [];
    /** The flush in progress. */
    pendingFlush: Promise<void> | undefined;
    private readonly entries: { upload: SetUpload; record: UploadRecord }[] = [];

    constructor(private readonly client: KioskClient) {}

    enqueue(upload: SetUpload): UploadRecord {
        const { uploadId, reps, loadKg, exercise, recordedAt } = upload;
        const record = { uploadId, reps, loadKg, exercise, recordedAt, response: null };
        this.entries.push({ upload, record });
        this.records = [record, ...this.records].slice(0, MAX_RECORD_COUNT);
        return record;
    }

    /**
     * Sends uploads in order until one needs a retry. A retry repeats the `uploadId`, so a lost
     * response stores nothing twice. Overlapping calls share one flush.
     */
    flush(): Promise<void> {
        this.pendingFlush ??= this.sendEntries().finally(() => (this.pendingFlush = undefined));
        return this.pendingFlush;
    }

    private async sendEntries(): Promise<void> {
        while (this.entries.length > 0) {
            const { upload, record } = this.entries[0];
            const response = await this.client.uploadSet(upload).catch(() => null);
            if (!finalBodySchema.safeParse(response?.body).success) return;
            record.response = response;
            this.entries.shift();
        }
    }
}
