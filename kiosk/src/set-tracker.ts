import {
    analyzeSet,
    type HeadlineSource,
    type LiveFrame,
    type SetMeasurement,
    toFrameChannels,
    toSetOverview,
} from '@solemap/core';

import type { PipelineEvent } from './pipeline';
import { createQueueEntry } from './queue/entry';
import type { UploadOutcome, UploadQueue } from './queue/upload-queue';
import type { KioskPairing, PairingTracker } from './server/pairing-tracker';
import type { Clock } from './time/clock';
import type { ServerClock } from './time/server-clock';

/** Whose set it is. It is fixed at the start, so that a takeover does not take a set in progress. */
interface SetStamp {
    pairing: KioskPairing | null;
    /** When `pairing` took these values. */
    changeUptimeMs: number;
    uptimeMs: number;
}

export interface FinishedSet {
    uploadId: string;
    pairing: KioskPairing | null;
    reps: number;
    overview: HeadlineSource;
    /** When the last rep ended. */
    endUptimeMs: number;
    hasLifterLeft: boolean;
    /** `null` while the set is queued. */
    outcome: UploadOutcome | null;
}

interface SetTrackerOptions {
    pairings: PairingTracker;
    queue: UploadQueue;
    clock: Clock;
    serverClock: ServerClock;
}

/** Gives each detected set its lifter and its time, and queues it. */
export class SetTracker {
    repCount = 0;
    lastSet: FinishedSet | null = null;
    private stamp: SetStamp | null = null;
    private isOccupied = false;
    /** Uptime minus sample time, at the latest frame. */
    private sampleTimeOffsetMs = 0;
    /** Keeps sets in order when their samples arrive faster than real time, as from a file. */
    private minStartUptimeMs = -Infinity;

    constructor(private readonly options: SetTrackerOptions) {
        options.queue.on('settled', (uploadId, outcome) => {
            if (this.lastSet?.uploadId === uploadId) this.lastSet.outcome = outcome;
        });
    }

    getActivity(): LiveFrame['activity'] {
        if (this.stamp) return 'lifting';
        return this.isOccupied ? 'standing' : 'empty';
    }

    /** The pairing of the person on the platform. */
    getLifterPairing(): KioskPairing | null {
        return this.stamp ? this.stamp.pairing : this.options.pairings.getActivePairing();
    }

    /** Without samples, nobody counts as present. */
    clearOccupancy(): void {
        this.isOccupied = false;
    }

    handleEvent(event: PipelineEvent): void {
        switch (event.type) {
            case 'frame':
                this.handleFrame(event.timeMs, event.isOccupied);
                break;
            case 'setStarted':
                this.stamp = this.createStamp();
                break;
            case 'repCounted':
                // A link confirmed just before the set may have been read only during its first rep.
                if (this.repCount === 0 && !this.stamp?.pairing) this.stamp = this.createStamp();
                this.repCount = event.repCount;
                break;
            case 'setEnded':
                this.queueSet(event.startMs + this.sampleTimeOffsetMs, event.measurement);
                this.closeSet();
                break;
            case 'setCanceled':
                this.closeSet();
        }
    }

    private handleFrame(timeMs: number, isOccupied: boolean): void {
        const uptimeMs = this.options.clock.getUptimeMs();
        this.sampleTimeOffsetMs = uptimeMs - timeMs;
        if (!this.isOccupied) this.minStartUptimeMs = Math.max(this.minStartUptimeMs, uptimeMs);
        this.isOccupied = isOccupied;
        if (this.lastSet && !isOccupied) this.lastSet.hasLifterLeft = true;
    }

    private createStamp(): SetStamp {
        const { pairings, clock } = this.options;
        const pairing = pairings.getActivePairing();
        return {
            pairing,
            changeUptimeMs: pairing ? pairings.changeUptimeMs : -Infinity,
            uptimeMs: clock.getUptimeMs(),
        };
    }

    private closeSet(): void {
        this.stamp = null;
        this.repCount = 0;
    }

    private queueSet(startUptimeMs: number, measurement: SetMeasurement): void {
        const { pairings, queue, serverClock } = this.options;
        const { pairing, changeUptimeMs, uptimeMs } = this.stamp ?? this.createStamp();
        const { reps, frames, repBoundaries, zoneSource, hasSensorFault } = measurement;
        const firstFrameUptimeMs = Math.max(startUptimeMs, this.minStartUptimeMs);
        // Only the server knows whether a scan that was read after the first rep began preceded it.
        const isReadLate = changeUptimeMs > firstFrameUptimeMs + repBoundaries[0].startT;
        // The frames begin before the first rep, and so perhaps before the stamped pairing.
        const recordedUptimeMs = isReadLate
            ? firstFrameUptimeMs
            : Math.max(firstFrameUptimeMs, changeUptimeMs);
        this.minStartUptimeMs = recordedUptimeMs + 1;
        const timestamp = serverClock.createTimestamp(recordedUptimeMs);
        const entry = createQueueEntry(isReadLate ? null : pairing, measurement, timestamp);
        // An offline kiosk cannot know whether someone has scanned its last code.
        const isUnowned = !pairing && pairings.isConnectedSince(uptimeMs);
        if (!isUnowned) void queue.enqueue(entry);

        const analysis = analyzeSet(toFrameChannels(frames), repBoundaries, measurement);
        this.lastSet = {
            uploadId: entry.upload.uploadId,
            pairing,
            reps,
            overview: {
                ...toSetOverview(analysis),
                zoneSource: zoneSource ?? 'measured',
                hasSensorFault: Boolean(hasSensorFault),
            },
            endUptimeMs: startUptimeMs + repBoundaries[repBoundaries.length - 1].endT,
            hasLifterLeft: false,
            outcome: isUnowned ? 'unowned' : null,
        };
    }
}
