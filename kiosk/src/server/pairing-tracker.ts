import { isDeepStrictEqual } from 'node:util';

import type { KioskNonce, KioskStatus } from '@solemap/core';

import { describeError, type WriteLog } from '../log';
import { type SavedState, writeSavedState } from '../storage/saved-state';
import type { Storage } from '../storage/storage';
import type { Clock } from '../time/clock';
import type { ServerClock } from '../time/server-clock';
import { type KioskClient, ResponseError } from './client';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Keeps the saved clock anchor recent, without wearing out an SD card. */
const SAVE_INTERVAL_MS = 600_000;
/** A nonce is replaced when it has this long left, so a code just seen can still be typed. */
const NONCE_RENEWAL_MARGIN_MS = 30_000;
/** A nonce leaves the screen when it has this long left, which covers a scan and a screen update. */
const NONCE_DISPLAY_MARGIN_MS = 5000;

export type KioskPairing = NonNullable<KioskStatus['pairing']>;
export type ConnectionStatus = 'connecting' | 'online' | 'offline' | 'unauthorized';

interface PairingTrackerOptions {
    client: KioskClient;
    storage: Storage;
    clock: Clock;
    serverClock: ServerClock;
    writeLog: WriteLog;
    onChange: () => void;
}

/** Follows who is linked. Without a connection it keeps the last pairing, also over a restart. */
export class PairingTracker {
    connectionStatus: ConnectionStatus = 'connecting';
    pairing: KioskPairing | null;
    /** When `pairing` took its current values. */
    changeUptimeMs = -Infinity;

    private pendingUnlink: SavedState['pendingUnlink'];
    private nonce: KioskNonce | null = null;
    /** The first and the last of the latest successful reads in a row. */
    private readUptimesMs: { first: number; last: number } | null = null;
    private heartbeatUptimeMs = -Infinity;
    private saveUptimeMs = -Infinity;
    private lastRefresh: Promise<unknown> = Promise.resolve();
    private lastSave: Promise<void> = Promise.resolve();

    constructor(
        private readonly options: PairingTrackerOptions,
        savedState: SavedState,
    ) {
        this.pairing = savedState.pairing;
        this.pendingUnlink = savedState.pendingUnlink;
    }

    getActivePairing(): KioskPairing | null {
        return this.pairing?.state === 'active' ? this.pairing : null;
    }

    /** Returns the nonce, unless it expires within `marginMs`. */
    getNonce(marginMs = NONCE_DISPLAY_MARGIN_MS): KioskNonce | null {
        const { serverTimeMs } = this.options.serverClock.createTimestamp();
        return this.nonce && Date.parse(this.nonce.expiresAt) - serverTimeMs > marginMs
            ? this.nonce
            : null;
    }

    /** Whether reads succeeded before and after `uptimeMs`, and none has failed since. */
    isConnectedSince(uptimeMs: number): boolean {
        const reads = this.readUptimesMs;
        return reads !== null && reads.first <= uptimeMs && uptimeMs <= reads.last;
    }

    /** The server must know of an unlink before it assigns the sets that followed it. */
    canUpload(): boolean {
        return this.connectionStatus === 'online' && !this.pendingUnlink;
    }

    async renewNonce(): Promise<KioskNonce> {
        return (this.nonce = await this.options.client.createNonce());
    }

    /** Reads the pairing, renews the nonce and reports presence. Never rejects. */
    async refresh(isOccupied: boolean): Promise<void> {
        await (this.lastRefresh = this.lastRefresh.then(async () => {
            await this.readStatus().catch((error) => this.handleFailure(error));
            this.options.onChange();
            if (this.connectionStatus !== 'online') return;
            // The next refresh repeats whichever of these fails.
            await Promise.allSettled([
                this.getNonce(NONCE_RENEWAL_MARGIN_MS) ??
                    this.renewNonce().then(this.options.onChange),
                isOccupied && this.sendHeartbeat(),
            ]);
        }));
    }

    /** Takes effect here at once, and on the server at the next refresh that reaches it. */
    async endPairing(pairingId: string): Promise<void> {
        if (pairingId !== this.pairing?.id) return;
        this.pairing = null;
        this.pendingUnlink = { pairingId, timestamp: this.options.serverClock.createTimestamp() };
        this.options.onChange();
        await this.saveState();
    }

    private async readStatus(): Promise<void> {
        const { client, clock, serverClock } = this.options;
        const requestUptimeMs = clock.getUptimeMs();
        const { serverTime, pairing } = await client.getStatus();
        serverClock.synchronize(serverTime, requestUptimeMs);

        if (this.pendingUnlink) {
            const { pairingId, timestamp } = this.pendingUnlink;
            const corrected = serverClock.correctTimestamp(timestamp);
            // An estimate may precede the user's own sets. The start of this boot cannot.
            const { serverTimeMs } = corrected.isEstimated
                ? serverClock.createTimestamp(0)
                : corrected;
            await client.endPairing(pairingId, new Date(serverTimeMs).toISOString());
            this.pendingUnlink = null;
            await this.saveState();
            return this.readStatus();
        }

        this.setConnectionStatus('online', 'Connected to the server');
        this.readUptimesMs = {
            first: this.readUptimesMs?.first ?? clock.getUptimeMs(),
            last: requestUptimeMs,
        };
        // A new pairing means that a scan has consumed a nonce.
        if (pairing && pairing.id !== this.pairing?.id) this.nonce = null;
        const hasChanged = !isDeepStrictEqual(pairing, this.pairing);
        this.pairing = pairing;
        if (hasChanged) this.changeUptimeMs = clock.getUptimeMs();
        if (hasChanged || requestUptimeMs - this.saveUptimeMs >= SAVE_INTERVAL_MS) {
            await this.saveState();
        }
    }

    private handleFailure(error: unknown): void {
        const isKeyRefused = error instanceof ResponseError && error.body?.code === 'unauthorized';
        this.readUptimesMs = null;
        if (isKeyRefused) this.setConnectionStatus('unauthorized', 'The server refuses KIOSK_KEY');
        else {
            this.setConnectionStatus(
                'offline',
                `Cannot reach SOLEMAP_URL: ${describeError(error)}`,
            );
        }
    }

    private setConnectionStatus(status: ConnectionStatus, message: string): void {
        if (status !== this.connectionStatus) this.options.writeLog(message);
        this.connectionStatus = status;
    }

    private async sendHeartbeat(): Promise<void> {
        const uptimeMs = this.options.clock.getUptimeMs();
        if (!this.pairing || uptimeMs - this.heartbeatUptimeMs < HEARTBEAT_INTERVAL_MS) return;
        await this.options.client.sendHeartbeat(this.pairing.id);
        this.heartbeatUptimeMs = uptimeMs;
    }

    private saveState(): Promise<void> {
        const { storage, clock, serverClock, writeLog } = this.options;
        const { pairing, pendingUnlink } = this;
        this.saveUptimeMs = clock.getUptimeMs();
        return (this.lastSave = this.lastSave
            .then(() =>
                writeSavedState(storage, {
                    pairing,
                    pendingUnlink,
                    clockAnchors: serverClock.anchors,
                }),
            )
            .catch((error) => writeLog(`Cannot save the pairing: ${describeError(error)}`)));
    }
}
