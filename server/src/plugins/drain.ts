import { setImmediate } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
    interface FastifyInstance {
        /** Makes `close` wait for `task`, and returns it. */
        trackTask<Result>(task: Promise<Result>): Promise<Result>;
    }
}

/**
 * Makes `close` wait for running handlers. Fastify waits only for open connections, so the
 * handler of a client that disconnected would find the database pool closed.
 */
export const addDraining = (app: FastifyInstance): void => {
    const pendingTasks = new Set<Promise<unknown>>();

    app.decorate('trackTask', <Result>(task: Promise<Result>): Promise<Result> => {
        const removeTask = (): boolean => pendingTasks.delete(task);
        pendingTasks.add(task);
        task.then(removeTask, removeTask);
        return task;
    });
    app.addHook('onRoute', (route) => {
        const { handler } = route;
        route.handler = (request, reply) => {
            const result = handler.call(request.server, request, reply);
            return result instanceof Promise ? app.trackTask(result) : result;
        };
    });

    app.addHook('preClose', async () => {
        // A connection that is busy now would otherwise stay open, idle, after its response.
        app.server.keepAliveTimeout = 1;
    });
    app.addHook('onClose', async () => {
        while (pendingTasks.size > 0) {
            await Promise.allSettled(pendingTasks);
            // Lets a request whose authentication just ended start its handler.
            await setImmediate();
        }
    });
};
