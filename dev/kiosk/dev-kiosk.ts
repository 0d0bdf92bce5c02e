import type { Exercise, SetMeasurement, SetUpload } from '@solemap/core';
import { Kiosk } from '@solemap/kiosk/kiosk';
import { createQueueEntry } from '@solemap/kiosk/queue/entry';
import type { UploadResponse } from '@solemap/kiosk/server/client';
import type { Transport } from '@solemap/kiosk/server/transport';
import type { Clock as KioskClock } from '@solemap/kiosk/time/clock';
import type { Clock } from '@solemap/server/time';

import { createPlatform } from '../streams/platforms';
import { FakeSensor } from './fake-sensor';
import { InMemoryKioskStorage } from './in-memory-storage';
import { createStandingStream, type SensorStream } from './sensor-streams';
import { SwitchableTransport } from './switchable-transport';

const MAX_RECORD_COUNT = 20;

export interface KioskSwitches {
    isNetworkEnabled: boolean;
    /** Whether someone stands on the platform between lifts. */
    isOccupied: boolean;
}

export interface UploadRecord extends Pick<SetUpload, 'uploadId' | 'reps' | 'loadKg' | 'exercise'> {
    /** The server's final answer; `null` while the upload is queued. */
    response: UploadResponse | null;
}

export interface DevKioskState extends KioskSwitches {
    nonce: string | null;
    isLifting: boolean;
    /** Newest first. */
    uploads: UploadRecord[];
}

/** The uptime follows each forward jump of `clock`, so that a test moves server and kiosk together. */
const createKioskClock = (clock: Clock): KioskClock => {
    const getWallTimeMs = (): number => clock.now().getTime();
    let uptimeMs = 0;
    let lastTimeMs = getWallTimeMs();
    const getUptimeMs = (): number => {
        const timeMs = getWallTimeMs();
        uptimeMs += Math.max(timeMs - lastTimeMs, 0);
        lastTimeMs = timeMs;
        return uptimeMs;
    };
    return { bootId: 'dev', getUptimeMs, getWallTimeMs };
};

/** The real kiosk program, on a stand-in sensor, disk and network switch. */
export class DevKiosk {
    private readonly uploads: UploadRecord[] = [];
    private isOccupied = false;
    private isStopped = false;
    private pendingLiftCount = 0;
    private lastLift: Promise<void> = Promise.resolve();

    static async open(getTransport: () => Transport, clock: Clock): Promise<DevKiosk> {
        const transport = new SwitchableTransport(getTransport);
        const program = await Kiosk.open({
            transport,
            storage: new InMemoryKioskStorage(),
            clock: createKioskClock(clock),
            writeLog: () => {},
        });
        return new DevKiosk(program, transport);
    }

    private constructor(
        readonly program: Kiosk,
        private readonly transport: SwitchableTransport,
    ) {
        program.queue.on('queued', ({ upload, setup }) => {
            const { uploadId, reps, loadKg, exercise } = { ...setup, ...upload };
            this.uploads.push({ uploadId, reps, loadKg, exercise, response: null });
        });
        program.queue.on('settled', (uploadId, _outcome, response) => {
            this.getUpload(uploadId).response = response;
        });
    }

    async stop(): Promise<void> {
        this.isStopped = true;
        await this.program.stop();
    }

    getState(): DevKioskState {
        return {
            isNetworkEnabled: this.transport.isEnabled,
            isOccupied: this.isOccupied,
            nonce: this.program.pairings.getNonce()?.nonce ?? null,
            isLifting: this.pendingLiftCount > 0,
            uploads: this.uploads.slice(-MAX_RECORD_COUNT).reverse(),
        };
    }

    async setSwitches({
        isNetworkEnabled = this.transport.isEnabled,
        isOccupied = this.isOccupied,
    }: Partial<KioskSwitches>): Promise<void> {
        this.transport.setEnabled(isNetworkEnabled);
        if (isOccupied !== this.isOccupied) {
            this.isOccupied = isOccupied;
            await this.attachIdleSensor();
        }
        await this.program.synchronize();
    }

    /** Plays `stream` after any earlier lifts, at `speed` times real time. */
    playLift(stream: SensorStream, speed?: number): void {
        this.pendingLiftCount++;
        this.lastLift = this.lastLift.then(async () => {
            if (this.isStopped) return;
            const sensor = new FakeSensor();
            await this.program.attachSensor(sensor, stream.platform);
            await sensor.playStream(stream, speed);
            this.pendingLiftCount--;
            await this.attachIdleSensor();
        });
    }

    /**
     * Queues a finished set for the current pairing, and tries the upload once. Fields from
     * `measureSet` override the stamps. Returns `null` if the kiosk knows that nobody is linked.
     */
    async postSet(
        measureSet: (exercise: Exercise) => SetMeasurement & Partial<SetUpload>,
    ): Promise<UploadRecord | null> {
        const { pairings, queue, serverClock } = this.program;
        await this.program.refreshState();
        const pairing = pairings.getActivePairing();
        const fields = measureSet(pairing?.exercise ?? 'squat');
        const { pairingId = pairing?.id } = fields;
        if (pairingId === undefined && pairings.connectionStatus === 'online') return null;

        // The current time would put a set for an earlier pairing after that pairing's end.
        const overrides = pairingId && pairingId !== pairing?.id ? { recordedAt: null } : {};
        const entry = createQueueEntry(
            pairing,
            { ...overrides, ...fields },
            serverClock.createTimestamp(),
        );
        await queue.enqueue(entry);
        await queue.flush();
        return this.getUpload(entry.upload.uploadId);
    }

    private getUpload(uploadId: string): UploadRecord {
        return this.uploads.findLast((record) => record.uploadId === uploadId)!;
    }

    private async attachIdleSensor(): Promise<void> {
        if (this.isStopped || this.pendingLiftCount > 0) return;
        const sensor = new FakeSensor();
        await this.program.attachSensor(sensor, createPlatform());
        if (this.isOccupied) void sensor.repeatStream(createStandingStream());
    }
}
