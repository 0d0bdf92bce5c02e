import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';
import type { Principal } from '../modules/accounts/token-service';
import type { Services } from '../services';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set on the routes under `requireUser`. */
        principal: Principal;
        /** Set on the routes under `requireKiosk`. */
        kioskId: string;
    }
}

export const getBearerToken = ({ headers }: FastifyRequest): string => {
    const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized');
    return token;
};

const documentSecurity = (scope: FastifyInstance, scheme: 'accessToken' | 'kioskKey'): void => {
    scope.addHook('onRoute', (route) => {
        route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
    });
};

/** Makes every route of `scope` check an access token before it reads the body. */
export const requireUser = (scope: FastifyInstance, { tokens }: Services): void => {
    documentSecurity(scope, 'accessToken');
    scope.decorateRequest('principal');
    scope.addHook('onRequest', async (request) => {
        request.principal = await tokens.authenticateUser(getBearerToken(request));
    });
};

/** Makes every route of `scope` check a kiosk key before it reads the body. */
export const requireKiosk = (scope: FastifyInstance, { kiosks }: Services): void => {
    documentSecurity(scope, 'kioskKey');
    scope.decorateRequest('kioskId');
    scope.addHook('onRequest', async (request) => {
        request.kioskId = await kiosks.authenticateKiosk(getBearerToken(request));
    });
};
