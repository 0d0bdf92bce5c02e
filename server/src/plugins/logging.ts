import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyInstance, FastifyServerOptions, LogLevel } from 'fastify';

import { ApiError } from '../api-error';

declare module 'fastify' {
    interface FastifyContextConfig {
        /** Clients call the route every few seconds, so a success is logged at `debug`. */
        isPolled?: boolean;
    }
}

export interface LogOptions {
    logLevel?: LogLevel;
    /** Defaults to standard output. */
    logStream?: { write(line: string): void };
}

type SerializedError = { type: string; message: string; stack: string; code: unknown };

/** Drizzle's message holds the bound parameters and pg's `detail` row values; neither is kept. */
const serializeError = (error: Error & { code?: unknown }): SerializedError =>
    (error instanceof DrizzleQueryError || error instanceof ApiError) &&
    error.cause instanceof Error
        ? serializeError(error.cause)
        : { type: error.name, message: error.message, stack: error.stack ?? '', code: error.code };

export const getLoggerOptions = ({
    logLevel = 'error',
    logStream,
}: LogOptions): FastifyServerOptions['logger'] => ({
    level: logLevel,
    stream: logStream,
    serializers: {
        err: serializeError,
        // The route pattern replaces the URL, which may hold an export token.
        req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
    },
});

/** Logs one line per response, and gives the client its id as `X-Request-Id`. */
export const addRequestLogging = (app: FastifyInstance): void => {
    app.addHook('onRequest', (request, reply, done) => {
        reply.header('x-request-id', request.id);
        done();
    });
    app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
        const level = statusCode < 400 && request.routeOptions.config.isPolled ? 'debug' : 'info';
        request.log[level](
            {
                req: request,
                statusCode,
                durationMs: Math.round(elapsedTime),
                kioskId: request.kioskId,
            },
            'Request completed',
        );
        done();
    });
};
