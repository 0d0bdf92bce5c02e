import fastifyStatic from '@fastify/static';
import type { Language } from '@solemap/core';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import type { Kiosk } from '../kiosk';
import { screenRoutes } from './screen-routes';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

const SECURITY_HEADERS = {
    'content-security-policy': "default-src 'self'; img-src data:; frame-ancestors 'none'",
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
};

/** The host check stops a site that points its own name at the loopback address. */
const isOwnRequest = ({ host, hostname, headers: { origin } }: FastifyRequest): boolean =>
    LOOPBACK_HOSTNAMES.includes(hostname) && (!origin || origin === `http://${host}`);

interface ScreenServerOptions {
    kiosk: Kiosk;
    language: Language;
    /** Holds the built page. */
    pageDirectory: string;
}

export const createScreenServer = ({
    pageDirectory,
    ...routeOptions
}: ScreenServerOptions): FastifyInstance => {
    const app = fastify({ forceCloseConnections: true });
    app.addHook('onRequest', async (request, reply) => {
        reply.headers(SECURITY_HEADERS);
        if (!isOwnRequest(request)) {
            return reply.code(403).send('Open the kiosk at http://localhost.');
        }
    });
    app.register(fastifyStatic, { root: pageDirectory });
    app.register(screenRoutes, routeOptions);
    return app;
};
