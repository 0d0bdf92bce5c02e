import {
    decodeLiveFrame,
    LIVE_CLOSE_CODES,
    LIVE_KEEPALIVE_INTERVAL_MS,
    type LiveFrame,
} from '@solemap/core';

import { getServices } from '@/services';

import type { TokenSession } from './token-session';

/** The last delay repeats. */
const RECONNECT_DELAYS_MS = [250, 500, 1000, 2000, 4000];
const KEEPALIVE_TIMEOUT_MS = 2 * LIVE_KEEPALIVE_INTERVAL_MS;

/**
 * Receives a pairing's live frames, and reconnects until it or `session` is closed. The stream is
 * best effort, so a failure is not reported and does not change the online status.
 */
export class LiveSocket {
    private readonly session: TokenSession;
    private readonly url: string;
    private readonly onFrame: (frame: LiveFrame) => void;
    private socket: WebSocket | null = null;
    /** The keepalive timeout while there is a `socket`, and otherwise the reconnection delay. */
    private timer?: ReturnType<typeof setTimeout>;
    private rejectedAccessToken?: string;
    private failureCount = 0;
    private isClosed = false;

    constructor(session: TokenSession, pairingId: string, onFrame: (frame: LiveFrame) => void) {
        this.session = session;
        const baseUrl = getServices().apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
        this.url = `${baseUrl}/pairings/${pairingId}/live`;
        this.onFrame = onFrame;
        session.signal.addEventListener('abort', this.close);
        this.connect();
    }

    readonly close = (): void => {
        this.isClosed = true;
        this.session.signal.removeEventListener('abort', this.close);
        this.disconnect();
    };

    private connect(): void {
        this.session
            .getAccessToken(this.rejectedAccessToken)
            .then((accessToken) => this.openSocket(accessToken))
            .catch(() => this.scheduleReconnect());
    }

    private openSocket(accessToken: string): void {
        if (this.isClosed) return;
        const socket = new WebSocket(this.url);
        socket.binaryType = 'arraybuffer';
        this.socket = socket;
        this.restartKeepaliveTimeout();
        let isAccepted = false;

        socket.onopen = () => {
            if (socket === this.socket) socket.send(JSON.stringify({ accessToken }));
            // Android ignores `close` on a socket that is still connecting.
            else socket.close();
        };
        socket.onmessage = ({ data }) => {
            if (socket !== this.socket) return;
            if (typeof data === 'string') {
                // The first text only accepts the socket, which the server may evict at once.
                if (isAccepted) this.failureCount = 0;
                isAccepted = true;
                return this.restartKeepaliveTimeout();
            }
            const frame = decodeLiveFrame(new Uint8Array(data));
            if (frame) this.onFrame(frame);
        };
        socket.onclose = ({ code }) => {
            if (socket !== this.socket) return;
            if (code === LIVE_CLOSE_CODES.pairingClosed) return this.close();
            if (code === LIVE_CLOSE_CODES.unauthorized) this.rejectedAccessToken = accessToken;
            this.scheduleReconnect();
        };
    }

    private restartKeepaliveTimeout(): void {
        clearTimeout(this.timer);
        this.timer = setTimeout(() => this.scheduleReconnect(), KEEPALIVE_TIMEOUT_MS);
    }

    /** Does not wait for the `close` event, which a dead connection delays for a minute. */
    private disconnect(): void {
        clearTimeout(this.timer);
        this.socket?.close();
        this.socket = null;
    }

    private scheduleReconnect(): void {
        this.disconnect();
        if (this.isClosed) return;
        const delayIndex = Math.min(this.failureCount++, RECONNECT_DELAYS_MS.length - 1);
        // The jitter spreads out the phones of an instance that has stopped.
        const delayMs = RECONNECT_DELAYS_MS[delayIndex] * (1 - Math.random() / 2);
        this.timer = setTimeout(() => this.connect(), delayMs);
    }
}
