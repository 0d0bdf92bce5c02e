import { DrizzleQueryError } from 'drizzle-orm';
import {
    type FastifyBaseLogger,
    type FastifyInstance,
    type FastifyRequest,
    type FastifyServerOptions,
    LogController,
    type LogLevel,
} from 'fastify';

import { ApiError } from '../api-error';

declare module 'fastify' {
    interface FastifyInstance {
        /** For the lines that a restore replays, which no `logLevel` suppresses. */
        auditLog: FastifyBaseLogger;
    }
    interface FastifyContextConfig {
        /** Clients call the route every few seconds, so a success is logged at `debug`. */
        isPolled?: boolean;
    }
}

export interface LogOptions {
    /** Without it, only errors are logged and `auditLog` is off. */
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
        // The route pattern replaces the URL, which may hold the token of a link.
        req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
    },
    hooks: {
        // Without a message, pino copies that of the error, which bypasses `serializeError`.
        logMethod(parameters, method) {
            const [error, message] = parameters;
            if (error instanceof Error && message === undefined) {
                method.call(this, { err: error }, serializeError(error).message);
            } else method.apply(this, parameters);
        },
    },
});

/** Drops Fastify's own lines about requests, except the one for a download that fails midway. */
export class RequestLogController extends LogController {
    constructor() {
        super({ disableRequestLogging: true });
    }

    override streamError(error: NodeJS.ErrnoException, request: FastifyRequest): void {
        const hasClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
        if (!hasClientDisconnected) request.log.error({ err: error }, 'Download failed');
    }
}

export const addAuditLog = (app: FastifyInstance, { logLevel }: LogOptions): void => {
    app.decorate('auditLog', app.log.child({}, { level: logLevel ? 'info' : 'silent' }));
};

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
