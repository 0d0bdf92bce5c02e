import { randomUUID } from 'node:crypto';

import {
    type Exercise,
    type KioskNonce,
    type KioskStatus,
    PAIRING_TIMEOUT_MINUTES,
    type SetMeasurement,
    type SetUpload,
} from '@solemap/core';

import { createKioskClient, type KioskClient, type KioskClientOptions } from './kiosk-client';
import { UploadQueue, type UploadRecord } from './upload-queue';

const SYNC_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 30_000;
/** A nonce is replaced when it has this long left, so a code just seen can still be typed. */
const NONCE_RENEWAL_MARGIN_MS = 30_000;
const OFFLINE_PAIRING_TIMEOUT_MS = PAIRING_TIMEOUT_MINUTES * 60_000;

export interface KioskSwitches {
    isNetworkEnabled: boolean;
    /** Whether someone stands on the platform. */
    isOccupied: boolean;
}

export interface KioskState extends KioskSwitches {
    isConnected: boolean;
    nonce: KioskNonce | null;
    pairing: KioskStatus['pairing'];
    uploads: UploadRecord[];
}

interface KioskSimulatorOptions extends KioskClientOptions {
    getMonotonicMs?: () => number;
}

/** A kiosk without hardware. It knows the server only through the public kiosk routes. */
export class KioskSimulator {
    private readonly client: KioskClient;
    private readonly queue: UploadQueue;
    private readonly getMonotonicMs: () => number;
    private readonly state: Omit<KioskState, 'uploads'> = {
        isNetworkEnabled: true,
        isOccupied: false,
        isConnected: false,
        nonce: null,
        pairing: null,
    };
    /** Server time minus monotonic time. The kiosk's own wall clock is never read. */
    private serverTimeOffsetMs = 0;
    private lastActivityMs = 0;
    private lastHeartbeatMs = -Infinity;
    private lastTask: Promise<unknown> = Promise.resolve();
    private timer?: NodeJS.Timeout;

    constructor({
        key,
        sendRequest,
        getMonotonicMs = () => performance.now(),
    }: KioskSimulatorOptions) {
        this.getMonotonicMs = getMonotonicMs;
        this.client = createKioskClient({
            key,
            sendRequest: (path, init) =>
                this.state.isNetworkEnabled
                    ? sendRequest(path, init)
                    : Promise.reject(new Error('The kiosk network is disabled')),
        });
        this.queue = new UploadQueue(this.client);
    }

    start(): Promise<void> {
        this.timer = setTimeout(() => {
            void this.synchronize();
            // Waits only for the read, so that a slow upload never delays the next one.
            void this.lastTask.then(() => this.timer?.refresh());
        }, SYNC_INTERVAL_MS);
        return this.synchronize();
    }

    async stop(): Promise<void> {
        clearTimeout(this.timer);
        this.timer = undefined;
        await this.lastTask;
        await this.queue.pendingFlush;
    }

    getState(): KioskState {
        return { ...this.state, uploads: this.queue.records };
    }

    async setSwitches(switches: Partial<KioskSwitches>): Promise<void> {
        Object.assign(this.state, switches);
        await this.synchronize();
    }

    /** Reads the pairing, renews the QR code and retries the queued uploads. Never rejects. */
    async synchronize(): Promise<void> {
        await this.runExclusively(() => this.refreshState());
        await this.queue.flush();
    }

    renewNonce(): Promise<KioskNonce> {
        return this.runExclusively(
            async () => (this.state.nonce = await this.client.createNonce()),
        );
    }

    endPairing(): Promise<void> {
        return this.runExclusively(async () => {
            if (this.state.pairing) await this.client.endPairing(this.state.pairing.id);
            await this.refreshState();
        });
    }

    /**
     * Stamps a set with the current pairing, queues it and tries the upload once. Fields from
     * `measureSet` override the stamps. Returns `null` without a pairing to own the set.
     */
    async recordSet(
        measureSet: (exercise: Exercise) => SetMeasurement & Partial<SetUpload>,
    ): Promise<UploadRecord | null> {
        const record = await this.runExclusively(async () => {
            await this.refreshState();
            const pairing = this.state.pairing?.state === 'active' ? this.state.pairing : null;
            const { pairingId = pairing?.id, ...measurement } = measureSet(
                pairing?.exercise ?? 'squat',
            );
            if (pairingId === undefined) return null;

            const owner = pairingId === pairing?.id ? pairing : null;
            this.lastActivityMs = this.getMonotonicMs();
            return this.queue.enqueue({
                uploadId: randomUUID(),
                pairingId,
                mode: owner?.mode,
                exercise: owner?.exercise,
                loadKg: owner?.loadKg,
                recordedAt: owner ? new Date(this.getServerTimeMs()).toISOString() : undefined,
                ...measurement,
            });
        });
        if (record) await this.queue.flush();
        return record;
    }

    private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = this.lastTask.then(task);
        this.lastTask = result.catch(() => undefined);
        return result;
    }

    private getServerTimeMs(): number {
        return this.getMonotonicMs() + this.serverTimeOffsetMs;
    }

    private async refreshState(): Promise<void> {
        this.state.isConnected = await this.exchangeStatus().then(
            () => true,
            () => false,
        );
        const nowMs = this.getMonotonicMs();
        if (this.state.isConnected || this.state.isOccupied) this.lastActivityMs = nowMs;
        if (nowMs - this.lastActivityMs >= OFFLINE_PAIRING_TIMEOUT_MS) this.state.pairing = null;
    }

    private async exchangeStatus(): Promise<void> {
        const { serverTime, pairing } = await this.client.getStatus();
        const nowMs = this.getMonotonicMs();
        this.serverTimeOffsetMs = Date.parse(serverTime) - nowMs;
        // A new pairing means that a scan has consumed a nonce.
        if (pairing && pairing.id !== this.state.pairing?.id) this.state.nonce = null;
        this.state.pairing = pairing;

        const { nonce, isOccupied } = this.state;
        if (
            !nonce ||
            Date.parse(nonce.expiresAt) - Date.parse(serverTime) <= NONCE_RENEWAL_MARGIN_MS
        ) {
            this.state.nonce = await this.client.createNonce();
        }
        if (pairing && isOccupied && nowMs - this.lastHeartbeatMs >= HEARTBEAT_INTERVAL_MS) {
            await this.client.sendHeartbeat(pairing.id);
            this.lastHeartbeatMs = nowMs;
        }
    }
}
