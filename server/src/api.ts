import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { ApiError } from './api-error';
import { authRoutes } from './modules/accounts/auth-routes';
import { profileRoutes } from './modules/accounts/profile-routes';
import { exportDownloadRoutes, exportLinkRoutes } from './modules/exports/routes';
import { kioskRoutes } from './modules/kiosks/routes';
import { kioskLiveRoutes, phoneLiveRoutes } from './modules/live/routes';
import { webSocketPlugin } from './modules/live/websocket';
import { healthRoutes } from './modules/maintenance/routes';
import { holdIdlePolls } from './modules/pairings/idle-polls';
import { pairingRoutes } from './modules/pairings/routes';
import { sessionRoutes } from './modules/records/session-routes';
import { setRoutes } from './modules/records/set-routes';
import { sharedSummaryRoutes, shareLinkRoutes } from './modules/share-links/routes';
import { tagRoutes } from './modules/tags/routes';
import { unconfirmedSetRoutes } from './modules/unconfirmed-sets/routes';
import { uploadRoutes } from './modules/uploads/routes';
import { requireKiosk, requireUser } from './plugins/auth';
import { openApiPlugin } from './plugins/openapi';
import { addSecurityHeaders } from './plugins/security-headers';
import type { RoutePlugin } from './routing';

const PUBLIC_ROUTES = [
    healthRoutes,
    authRoutes,
    exportDownloadRoutes,
    sharedSummaryRoutes,
    phoneLiveRoutes,
];
const USER_ROUTES = [
    profileRoutes,
    exportLinkRoutes,
    pairingRoutes,
    sessionRoutes,
    shareLinkRoutes,
    setRoutes,
    unconfirmedSetRoutes,
    tagRoutes,
];
const KIOSK_ROUTES = [kioskRoutes, uploadRoutes, kioskLiveRoutes];

export const apiPlugin: RoutePlugin = async (api, context) => {
    api.setValidatorCompiler(validatorCompiler);
    // Responses are built field by field from typed rows, so they are not parsed a second time.
    api.setSerializerCompiler(() => JSON.stringify);

    await api.register(webSocketPlugin);
    addSecurityHeaders(api);
    // Any origin may call: credentials are bearer tokens, which a browser never adds by itself.
    await api.register(cors, {
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['retry-after', 'x-request-id'],
        maxAge: 7200,
        // The plugin would refuse any other OPTIONS request with a plain-text body.
        strictPreflight: false,
    });
    await api.register(compress, {
        encodings: ['gzip', 'identity'],
        requestEncodings: ['gzip', 'identity'],
        // On frames as JSON, the default level of 6 takes twice the time to save an eighth.
        zlibOptions: { level: 4 },
    });
    await api.register(openApiPlugin);
    api.setNotFoundHandler(() => {
        throw new ApiError('not_found');
    });

    for (const routes of PUBLIC_ROUTES) api.register(routes, context);
    api.register(async (scope) => {
        holdIdlePolls(scope, context.services.idlePolls);
        requireUser(scope, context.services);
        for (const routes of USER_ROUTES) scope.register(routes, context);
    });
    api.register(async (scope) => {
        requireKiosk(scope, context.services);
        for (const routes of KIOSK_ROUTES) scope.register(routes, context);
    });
};
