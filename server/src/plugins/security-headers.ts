import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Built once: `@fastify/helmet` would build this middleware anew for each request.
const setHelmetHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    // These govern scripts, outgoing links and browser plug-ins, which no page has.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
});

export const addSecurityHeaders = (api: FastifyInstance): void => {
    api.addHook('onRequest', (request, reply, done) => {
        // Keeps a user's data out of the phone's HTTP cache, which signing out does not clear.
        reply.header('cache-control', 'no-store');
        setHelmetHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
    });
};
