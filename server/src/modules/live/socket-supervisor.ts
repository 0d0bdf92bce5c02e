import type { WebSocket } from '@fastify/websocket';
import { LIVE_KEEPALIVE_INTERVAL_MS } from '@solemap/core';

import { ApiError } from '../../api-error';

/** Four times a kiosk's rate, which leaves room for the burst after a network stall. */
const MAX_MESSAGES_PER_INTERVAL = 1000;

/** Closes with 4000 plus the HTTP status that a request would have been answered with. */
export const closeWithError = (socket: WebSocket, error: unknown): void => {
    const { statusCode, code } = error instanceof ApiError ? error : new ApiError('unavailable');
    socket.close(4000 + statusCode, code);
};

export const isSocketOpen = (socket: WebSocket): boolean => socket.readyState === socket.OPEN;

/**
 * Closes `socket` when its peer sends too many messages or stops answering pings. `onKeepalive`
 * runs at each ping.
 */
export const superviseSocket = (socket: WebSocket, onKeepalive: () => void): void => {
    let hasAnswered = true;
    let messageCount = 0;
    const countMessage = (): void => {
        if (++messageCount > MAX_MESSAGES_PER_INTERVAL) socket.terminate();
    };
    const timer = setInterval(() => {
        if (!hasAnswered) return socket.terminate();
        hasAnswered = false;
        messageCount = 0;
        socket.ping();
        onKeepalive();
    }, LIVE_KEEPALIVE_INTERVAL_MS);

    for (const eventName of ['message', 'ping', 'pong']) socket.on(eventName, countMessage);
    socket.on('pong', () => (hasAnswered = true));
    socket.once('close', () => clearInterval(timer));
};
