import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

import { type KioskHealth, type LiveFrame, MAX_HEALTH_TEXT_LENGTH } from '@solemap/core';

import { version } from '../package.json';
import type { Sensor } from './input/sensor';
import type { WriteLog } from './log';
import type { PipelineEvent } from './pipeline';
import type { Platform } from './platform/platform';
import { describePlatformStatus, PlatformReader } from './platform-reader';
import { SetStore } from './queue/set-store';
import { UploadQueue } from './queue/upload-queue';
import { KioskClient } from './server/client';
import { LiveStreamer } from './server/live-streamer';
import { PairingTracker } from './server/pairing-tracker';
import type { Transport } from './server/transport';
import { SetTracker } from './set-tracker';
import { readSavedState, type SavedState } from './storage/saved-state';
import type { Storage } from './storage/storage';
import type { Clock } from './time/clock';
import { ServerClock } from './time/server-clock';

const POLL_INTERVAL_MS = 1000;
const HEALTH_INTERVAL_MS = 60_000;

export interface KioskDependencies {
    storage: Storage;
    transport: Transport;
    clock: Clock;
    writeLog: WriteLog;
}

/**
 * The program between a platform and the server. `start` runs it on timers. A caller that
 * simulates time calls `synchronize` instead.
 */
export class Kiosk extends EventEmitter<{ change: []; frame: [LiveFrame] }> {
    readonly clock: Clock;
    readonly serverClock: ServerClock;
    readonly pairings: PairingTracker;
    readonly store: SetStore;
    readonly queue: UploadQueue;
    readonly sets: SetTracker;
    reader?: PlatformReader;

    private readonly client: KioskClient;
    private readonly streamer: LiveStreamer;
    private readonly writeLog: WriteLog;
    private lastReport?: { health: KioskHealth; uptimeMs: number };
    private pollTimer?: NodeJS.Timeout;

    static async open(dependencies: KioskDependencies): Promise<Kiosk> {
        return new Kiosk(dependencies, await readSavedState(dependencies.storage));
    }

    private constructor(
        { storage, transport, clock, writeLog }: KioskDependencies,
        savedState: SavedState,
    ) {
        super();
        // Each open screen is a listener.
        this.setMaxListeners(0);
        const onChange = (): void => void this.emit('change');
        this.clock = clock;
        this.writeLog = writeLog;
        this.client = new KioskClient(transport);
        this.streamer = new LiveStreamer(transport);
        this.serverClock = new ServerClock(clock, savedState.clockAnchors);
        this.store = new SetStore(storage, writeLog);

        const shared = { client: this.client, clock, serverClock: this.serverClock, writeLog };
        this.pairings = new PairingTracker({ ...shared, storage, onChange }, savedState);
        this.queue = new UploadQueue({
            ...shared,
            store: this.store,
            canUpload: () => this.pairings.canUpload(),
        });
        this.sets = new SetTracker({ ...shared, pairings: this.pairings, queue: this.queue });
        this.queue.on('settled', onChange);
    }

    /** Resolves once the server has answered, or failed to, for the first time. */
    start(): Promise<void> {
        this.queue.on('queued', () => void this.queue.flush());
        this.streamer.start();
        return this.pollServer();
    }

    /** Resolves once every set, including the finished reps of one in progress, is in the store. */
    async stop(): Promise<void> {
        clearTimeout(this.pollTimer);
        this.streamer.stop();
        this.client.close();
        await this.reader?.stop();
        await this.store.refresh();
    }

    /** Reads `sensor` from now on, in place of any earlier one. */
    async attachSensor(sensor: Sensor, platform: Platform): Promise<void> {
        await this.reader?.stop();
        this.reader = new PlatformReader({
            sensor,
            platform,
            writeLog: this.writeLog,
            getExercise: () => this.sets.getLifterPairing()?.exercise ?? 'squat',
            onEvent: (event) => this.handlePipelineEvent(event),
            onInterrupt: () => {
                this.sets.clearOccupancy();
                this.streamer.endStream();
                this.emit('change');
            },
        });
        this.reader.start();
    }

    /** Reads the queue's directory and the pairing. Never rejects. */
    async refreshState(): Promise<void> {
        await this.store.refresh();
        await this.pairings.refresh(this.sets.getActivity() !== 'empty');
    }

    /** Reads the pairing, sends the queue whatever its backoff, and reports health. Never rejects. */
    async synchronize(): Promise<void> {
        await this.refreshState();
        await this.queue.flush();
        await this.reportHealth();
    }

    /** Does nothing unless `pairingId` is the current pairing, so a late tap spares the next one. */
    async endPairing(pairingId: string): Promise<void> {
        await this.pairings.endPairing(pairingId);
        await this.refreshState();
    }

    private async pollServer(): Promise<void> {
        await this.refreshState();
        if (this.client.isClosed) return;
        // Neither is awaited, so that a slow upload never delays the next read.
        this.queue.flushIfDue();
        void this.reportHealth();
        this.pollTimer = setTimeout(() => void this.pollServer(), POLL_INTERVAL_MS);
    }

    private handlePipelineEvent(event: PipelineEvent): void {
        const { sets } = this;
        const previousActivity = sets.getActivity();
        sets.handleEvent(event);
        const activity = sets.getActivity();
        if (event.type !== 'frame' || activity !== previousActivity) this.emit('change');
        if (event.type !== 'frame') return;

        const frame = { ...event.pressure, activity, repCount: sets.repCount };
        if (activity !== 'empty') this.emit('frame', frame);
        this.streamer.sendFrame(frame, sets.getLifterPairing()?.id);
    }

    private async reportHealth(): Promise<void> {
        const { queued, refused, damaged } = this.store.getCounts();
        const faults = this.reader ? describePlatformStatus(this.reader.status) : [];
        const health = {
            version,
            queuedSetCount: queued,
            refusedSetCount: refused + damaged,
            sensorFaults: faults.map((fault) => fault.slice(0, MAX_HEALTH_TEXT_LENGTH)),
        };
        const uptimeMs = this.clock.getUptimeMs();
        const isReported =
            this.lastReport &&
            isDeepStrictEqual(health, this.lastReport.health) &&
            uptimeMs - this.lastReport.uptimeMs < HEALTH_INTERVAL_MS;
        if (isReported || this.pairings.connectionStatus !== 'online') return;
        this.lastReport = { health, uptimeMs };
        await this.client.reportHealth(health).catch(() => (this.lastReport = undefined));
    }
}
