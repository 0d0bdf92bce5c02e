import {
    encodeLiveFrame,
    LIVE_KEEPALIVE_INTERVAL_MS,
    type LiveFrame,
    liveRequestSchema,
    mapZones,
} from '@solemap/core';
import type { WebSocket } from 'ws';

import type { Transport } from './transport';

const RECONNECT_DELAY_MS = { min: 250, max: 8000 };
const SILENCE_TIMEOUT_MS = 2.5 * LIVE_KEEPALIVE_INTERVAL_MS;
/**
 * The kernel would buffer minutes of frames for a stalled connection. So a ping follows each batch,
 * and frames are dropped while two batches have no pong.
 */
const BATCH_FRAME_COUNT = 25;
const MAX_UNACKNOWLEDGED_FRAME_COUNT = 2 * BATCH_FRAME_COUNT;

const NO_LOAD = mapZones(() => 0);
const EMPTY_FRAME: LiveFrame = {
    activity: 'empty',
    repCount: 0,
    left: NO_LOAD,
    right: NO_LOAD,
    cogX: 0,
    cogY: 0,
};

interface Connection {
    socket: WebSocket;
    watchedPairingId: string | null;
    unacknowledgedFrameCount: number;
    isStreaming: boolean;
}

const parseWatchedPairingId = (message: string): string | null => {
    try {
        return liveRequestSchema.parse(JSON.parse(message)).pairingId;
    } catch {
        return null;
    }
};

/** Sends frames to the phone that watches. It is best effort, so no method throws. */
export class LiveStreamer {
    private connection: Connection | null = null;
    private reconnectDelayMs = RECONNECT_DELAY_MS.min;
    private reconnectTimer?: NodeJS.Timeout;
    private isStopped = false;

    constructor(private readonly transport: Pick<Transport, 'openSocket'>) {}

    start(): void {
        try {
            this.adoptSocket(this.transport.openSocket('/kiosk/live'));
        } catch {
            this.scheduleReconnect();
        }
    }

    stop(): void {
        this.isStopped = true;
        clearTimeout(this.reconnectTimer);
        this.connection?.socket.terminate();
    }

    /** `pairingId` is that of the person on the platform. */
    sendFrame(frame: LiveFrame, pairingId: string | undefined): void {
        const { connection } = this;
        if (
            !connection ||
            frame.activity === 'empty' ||
            pairingId !== connection.watchedPairingId
        ) {
            return this.endStream();
        }
        if (connection.unacknowledgedFrameCount >= MAX_UNACKNOWLEDGED_FRAME_COUNT) return;
        connection.isStreaming = true;
        connection.socket.send(encodeLiveFrame(frame));
        if (++connection.unacknowledgedFrameCount % BATCH_FRAME_COUNT === 0) {
            connection.socket.ping();
        }
    }

    /** Sends one empty frame after the last frame of a lifter. */
    endStream(): void {
        if (!this.connection?.isStreaming) return;
        this.connection.isStreaming = false;
        this.connection.socket.send(encodeLiveFrame(EMPTY_FRAME));
    }

    private adoptSocket(socket: WebSocket): void {
        const connection: Connection = {
            socket,
            watchedPairingId: null,
            unacknowledgedFrameCount: 0,
            isStreaming: false,
        };
        this.connection = connection;
        const silenceTimer = setTimeout(() => socket.terminate(), SILENCE_TIMEOUT_MS);

        socket.on('ping', () => {
            silenceTimer.refresh();
            this.reconnectDelayMs = RECONNECT_DELAY_MS.min;
        });
        socket.on('pong', () => {
            connection.unacknowledgedFrameCount = Math.max(
                connection.unacknowledgedFrameCount - BATCH_FRAME_COUNT,
                0,
            );
        });
        socket.on('message', (message) => {
            connection.watchedPairingId = parseWatchedPairingId(String(message));
        });
        // A `close` event follows every error.
        socket.on('error', () => {});
        socket.on('close', () => {
            clearTimeout(silenceTimer);
            this.connection = null;
            this.scheduleReconnect();
        });
    }

    private scheduleReconnect(): void {
        if (this.isStopped) return;
        // The jitter spreads out the kiosks of an instance that has stopped.
        const delayMs = this.reconnectDelayMs * (0.5 + Math.random() / 2);
        this.reconnectTimer = setTimeout(() => this.start(), delayMs);
        this.reconnectDelayMs = Math.min(2 * this.reconnectDelayMs, RECONNECT_DELAY_MS.max);
    }
}
