import { EventEmitter } from 'node:events';

import { clampValue } from '@solemap/core';

import { describeError, type WriteLog } from '../log';
import { type KioskClient, ResponseError, type UploadResponse } from '../server/client';
import type { Clock } from '../time/clock';
import type { ServerClock } from '../time/server-clock';
import type { QueueEntry } from './entry';
import type { SetStore } from './set-store';

const RETRY_DELAY_MS = { min: 1000, max: 30_000 };
/** One set can cause these, as with a proxy's size limit, so the sets behind it are still sent. */
const SET_SPECIFIC_STATUSES = [400, 413, 500];

/** `unowned` is a set without a stamp, from a time at which nobody was linked. */
export type UploadOutcome = 'stored' | 'refused' | 'unowned';

interface UploadQueueOptions {
    client: KioskClient;
    store: SetStore;
    clock: Clock;
    serverClock: ServerClock;
    writeLog: WriteLog;
    canUpload: () => boolean;
}

/** Sends each set until the server stores or refuses it. A repeated `uploadId` is stored once. */
export class UploadQueue extends EventEmitter<{
    queued: [entry: QueueEntry];
    settled: [uploadId: string, outcome: UploadOutcome, response: UploadResponse];
}> {
    /** 0 unless the last flush left sets behind. */
    retryDelayMs = 0;
    private retryUptimeMs = -Infinity;
    private pendingFlushCount = 0;
    private lastFlush: Promise<void> = Promise.resolve();

    constructor(private readonly options: UploadQueueOptions) {
        super();
    }

    async enqueue(entry: QueueEntry): Promise<void> {
        await this.options.store.addEntry(entry);
        this.emit('queued', entry);
    }

    /** Sends the queued sets in order, after any flush in progress. Never rejects. */
    flush(): Promise<void> {
        this.pendingFlushCount++;
        return (this.lastFlush = this.lastFlush.then(async () => {
            await this.sendEntries();
            this.pendingFlushCount--;
        }));
    }

    /** Does nothing during a flush or its backoff. */
    flushIfDue(): void {
        if (
            this.pendingFlushCount === 0 &&
            this.options.clock.getUptimeMs() >= this.retryUptimeMs
        ) {
            void this.flush();
        }
    }

    private async sendEntries(): Promise<void> {
        const { store, clock, writeLog, canUpload } = this.options;
        let retryDelayMs = 0;
        for (const name of store.listNames()) {
            if (!canUpload()) break;
            try {
                await this.sendEntry(name);
            } catch (error) {
                writeLog(`Will retry queue/${name}: ${describeError(error)}`);
                const response = error instanceof ResponseError ? error : null;
                retryDelayMs = clampValue(
                    Math.max(2 * this.retryDelayMs, response?.retryAfterMs ?? 0),
                    RETRY_DELAY_MS.min,
                    RETRY_DELAY_MS.max,
                );
                if (!response || !SET_SPECIFIC_STATUSES.includes(response.status)) break;
            }
        }
        this.retryDelayMs = retryDelayMs;
        this.retryUptimeMs = retryDelayMs > 0 ? clock.getUptimeMs() + retryDelayMs : -Infinity;
    }

    private async sendEntry(name: string): Promise<void> {
        const { client, store, serverClock } = this.options;
        const entry = await store.readEntry(name);
        if (!entry) return;

        const { upload } = entry;
        const { serverTimeMs, isEstimated } = serverClock.correctTimestamp(entry.timestamp);
        const response = await client.uploadSet({
            recordedAt: new Date(serverTimeMs).toISOString(),
            ...(isEstimated && { isTimeEstimated: true, ...entry.setup }),
            ...upload,
        });
        const refusal = 'code' in response.body ? response.body : null;
        const isUnowned = refusal?.code === 'pairing_ended' && !upload.pairingId && !isEstimated;
        if (refusal && !isUnowned) await store.refuseEntry(name, entry, refusal);
        else await store.removeEntry(name);
        const outcome = isUnowned ? 'unowned' : refusal ? 'refused' : 'stored';
        this.emit('settled', upload.uploadId, outcome, response);
    }
}
