import type { WebSocket } from '@fastify/websocket';
import { LIVE_FRAME_BYTE_COUNT, liveCredentialsSchema, type LiveRequest } from '@solemap/core';

import { ApiError } from '../../api-error';
import type { Dependencies } from '../../dependencies';
import { hashText } from '../../secrets';
import { SECOND_MS } from '../../time';
import { createTokenService } from '../accounts/token-service';
import { getEndedAt } from '../pairings/lifecycle';
import { createFrameSender } from './frame-sender';
import { closeWithError, isSocketOpen, superviseSocket } from './socket-supervisor';

/** A phone's instance repeats that it is watching, so no state outlives a killed instance. */
const WATCH_INTERVAL_MS = SECOND_MS;
const WATCH_TIMEOUT_MS = 3 * WATCH_INTERVAL_MS;
const MAX_SOCKETS_PER_OWNER = 4;

const getWatchTopic = (kioskId: string): string => `watch:${kioskId}`;

interface LiveService {
    /** Publishes the kiosk's frames, with the id of the watched pairing as their topic. */
    serveKiosk(socket: WebSocket, kioskId: string, key: string): void;
    /** Waits for the phone's credentials, then sends it the frames of `pairingId`. */
    servePhone(socket: WebSocket, pairingId: string): void;
}

const parseAccessToken = (message: string): string => {
    try {
        return liveCredentialsSchema.parse(JSON.parse(message)).accessToken;
    } catch {
        return '';
    }
};

export const createLiveService = (dependencies: Dependencies): LiveService => {
    const { repositories, changeNotifier, clock } = dependencies;
    const { publishValue, subscribeToChanges, subscribeToValues } = changeNotifier;
    const { authenticateUser } = createTokenService(dependencies);
    const socketsByOwner = new Map<string, Set<WebSocket>>();

    /** The oldest socket is evicted, because its peer may have left without closing it. */
    const limitSockets = (ownerId: string, socket: WebSocket): void => {
        const sockets = socketsByOwner.get(ownerId) ?? new Set();
        socketsByOwner.set(ownerId, sockets.add(socket));
        socket.once('close', () => {
            sockets.delete(socket);
            if (sockets.size === 0) socketsByOwner.delete(ownerId);
        });
        for (const oldSocket of [...sockets].slice(0, -MAX_SOCKETS_PER_OWNER)) {
            closeWithError(oldSocket, new ApiError('rate_limited'));
        }
    };

    return {
        serveKiosk: (socket, kioskId, key) => {
            let requestedPairingId: string | null = null;
            let streamedPairingId: string | null = null;

            const requestFrames = (pairingId: string | null): void => {
                if (pairingId === requestedPairingId) return;
                requestedPairingId = pairingId;
                // Frames that arrive before this ping's pong are still the previous lifter's.
                streamedPairingId = null;
                socket.ping(pairingId ?? '');
                socket.send(JSON.stringify({ pairingId } satisfies LiveRequest));
            };
            const watchTimer = setTimeout(requestFrames, WATCH_TIMEOUT_MS, null);
            const unsubscribe = subscribeToValues(getWatchTopic(kioskId), (pairingId) => {
                watchTimer.refresh();
                requestFrames(pairingId);
            });

            const checkKey = async (): Promise<void> => {
                try {
                    const kiosk = await repositories.kiosks.findKioskByKey(hashText(key));
                    if (!kiosk) throw new ApiError('unauthorized');
                } catch (error) {
                    closeWithError(socket, error);
                }
            };

            limitSockets(kioskId, socket);
            superviseSocket(socket, checkKey);
            socket.on('pong', (data) => {
                if (data.toString() === requestedPairingId) streamedPairingId = requestedPairingId;
            });
            socket.on('message', (frame: Buffer, isBinary) => {
                if (!isBinary || frame.length !== LIVE_FRAME_BYTE_COUNT) {
                    closeWithError(socket, new ApiError('invalid_request'));
                } else if (streamedPairingId && isSocketOpen(socket)) {
                    publishValue(streamedPairingId, frame.toString('base64'));
                }
            });
            socket.once('close', subscribeToChanges(kioskId, checkKey));
            socket.once('close', unsubscribe);
            socket.once('close', () => clearTimeout(watchTimer));
        },

        servePhone: (socket, pairingId) => {
            let accessToken = '';

            /** Closes the socket unless `pairingId` is the open pairing of the token's user. */
            const checkAccess = async (): Promise<{ userId: string; kioskId: string } | void> => {
                try {
                    const { userId } = await authenticateUser(accessToken);
                    const pairing = await repositories.pairings.findLatestPairing(userId);
                    if (pairing?.id !== pairingId || getEndedAt(pairing, clock.now())) {
                        throw new ApiError('not_found');
                    }
                    return pairing;
                } catch (error) {
                    closeWithError(socket, error);
                }
            };

            const startWatching = (userId: string, kioskId: string): void => {
                const sendFrame = createFrameSender(socket);
                const announceWatch = (): void => {
                    if (isSocketOpen(socket)) publishValue(getWatchTopic(kioskId), pairingId);
                };
                const watchTimer = setInterval(announceWatch, WATCH_INTERVAL_MS);
                const unsubscribe = subscribeToValues(pairingId, (frame) => {
                    if (isSocketOpen(socket)) sendFrame(Buffer.from(frame, 'base64'));
                });

                limitSockets(userId, socket);
                socket.once('close', subscribeToChanges(userId, checkAccess));
                socket.once('close', unsubscribe);
                socket.once('close', () => clearInterval(watchTimer));
                socket.send('');
                announceWatch();
                // A change between the first check and the subscription was not announced.
                void checkAccess();
            };

            // Expiry announces no change, and neither does a phone that never sends credentials.
            superviseSocket(socket, async () => {
                if (await checkAccess()) socket.send('');
            });
            socket.once('message', async (message) => {
                accessToken = parseAccessToken(message.toString());
                const pairing = await checkAccess();
                if (pairing && isSocketOpen(socket)) startWatching(pairing.userId, pairing.kioskId);
            });
        },
    };
};
