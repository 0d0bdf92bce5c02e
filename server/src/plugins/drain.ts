import type { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import type { Services } from '../services';
import { SECOND_MS } from '../time';

/** After this, `app.close` aborts the transfers that remain. Their clients retry. */
export const DRAIN_TIMEOUT_MS = 25 * SECOND_MS;

type Method = (...parameters: unknown[]) => unknown;

/** Node closes only the connections that are idle after a response when the close begins. */
const releaseConnectionsOnClose = (app: FastifyInstance): void => {
    const sockets = new Set<Socket>();
    app.server.on('connection', (socket) => {
        sockets.add(socket);
        socket.once('close', () => sockets.delete(socket));
    });
    app.addHook('preClose', async () => {
        // A connection that is busy now would otherwise stay open, idle, after its response.
        app.server.keepAliveTimeout = 1;
        for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
        const timer = setTimeout(() => {
            for (const socket of sockets) socket.destroy();
        }, DRAIN_TIMEOUT_MS).unref();
        app.server.once('close', () => clearTimeout(timer));
    });
};

/**
 * Returns `services` with calls that `app.close` waits for. Fastify waits only for open
 * connections, so the request of a client that disconnected would find the database pool closed.
 */
export const drainOnClose = (app: FastifyInstance, services: Services): Services => {
    const pendingCalls = new Set<Promise<unknown>>();

    const trackMethod =
        (method: Method): Method =>
        (...parameters) => {
            const result = method(...parameters);
            if (result instanceof Promise) {
                const removeCall = (): boolean => pendingCalls.delete(result);
                pendingCalls.add(result);
                result.then(removeCall, removeCall);
            }
            return result;
        };
    const trackService = (service: Record<string, Method>): Record<string, Method> =>
        Object.fromEntries(
            Object.entries(service).map(([name, method]) => [name, trackMethod(method)]),
        );

    releaseConnectionsOnClose(app);
    app.addHook('onClose', async () => {
        while (pendingCalls.size > 0) {
            await Promise.allSettled(pendingCalls);
            // Lets each request make its next call.
            await setImmediate();
        }
    });

    return Object.fromEntries(
        Object.entries(services).map(([name, service]) => [name, service && trackService(service)]),
    ) as Services;
};
