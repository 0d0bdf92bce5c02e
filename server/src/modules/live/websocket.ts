import { IncomingMessage } from 'node:http';

import websocket from '@fastify/websocket';
import fastifyPlugin from 'fastify-plugin';

const MAX_MESSAGE_BYTES = 1024;

/**
 * Once a server listens for upgrades, Node treats every request with an `Upgrade` header as one and
 * drops its body. Java's HTTP client and `curl --http2` offer `h2c` on ordinary requests.
 */
export class WebSocketOnlyRequest extends IncomingMessage {
    declare private isUpgradeOffered: boolean;

    get upgrade(): boolean {
        return this.isUpgradeOffered && this.headers.upgrade?.toLowerCase() === 'websocket';
    }

    set upgrade(isUpgradeOffered: boolean) {
        this.isUpgradeOffered = isUpgradeOffered;
    }
}

export const webSocketPlugin = fastifyPlugin(async (app) => {
    await app.register(websocket, {
        options: { maxPayload: MAX_MESSAGE_BYTES },
        // A peer's broken or oversized message is no fault of the server, and ws closes the socket.
        errorHandler: (error, _socket, request) =>
            request.log.debug({ err: error }, 'Socket failed'),
        // A closing handshake would wait 30 s for a peer that has left the network.
        preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
    });
});
