import { randomUUID } from 'node:crypto';

import { MAX_BODY_BYTES } from '@solemap/core';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

import { apiPlugin } from './api';
import type { Dependencies } from './dependencies';
import { WebSocketOnlyRequest } from './modules/live/websocket';
import { scheduleCleanup } from './modules/maintenance/schedule';
import { handleClientError } from './plugins/client-error';
import { drainOnClose } from './plugins/drain';
import { sendError } from './plugins/errors';
import { addJsonBodyParser } from './plugins/json-body';
import {
    addAuditLog,
    addRequestLogging,
    getLoggerOptions,
    type LogOptions,
    RequestLogController,
} from './plugins/logging';
import { createServices } from './services';
import { MINUTE_MS, SECOND_MS } from './time';

export interface AppOptions extends LogOptions, Pick<FastifyServerOptions, 'trustProxy'> {
    /** The base of export and share links, without a trailing slash. See `getLinkBaseUrl`. */
    publicUrl?: string;
}

/** Builds the server without listening. The caller closes the storage after the app. */
export const createApp = (
    dependencies: Dependencies,
    options: AppOptions = {},
): FastifyInstance => {
    const app = fastify({
        http: { IncomingMessage: WebSocketOnlyRequest },
        logger: getLoggerOptions(options),
        logController: new RequestLogController(),
        genReqId: () => randomUUID(),
        trustProxy: options.trustProxy,
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: 5 * MINUTE_MS,
        // Closes a connection whose client has stopped reading a response or sending a body.
        connectionTimeout: 30 * SECOND_MS,
        // The cleanup at start may outlast the default of 10 s.
        pluginTimeout: 0,
        exposeHeadRoutes: false,
        return503OnClosing: false,
        frameworkErrors: sendError,
        clientErrorHandler: handleClientError,
    });
    const services = drainOnClose(app, createServices(dependencies));

    app.setErrorHandler(sendError);
    addJsonBodyParser(app);
    addRequestLogging(app);
    addAuditLog(app, options);
    scheduleCleanup(app, services.maintenance);
    app.register(apiPlugin, { services, publicUrl: options.publicUrl });
    return app;
};
