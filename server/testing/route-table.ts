import { DAY_MS } from '../src/time';
import { createUpload } from './actors';
import type { TestRequest } from './client';
import { getInstant, type TestServer } from './test-server';

/** Returns `METHOD /pattern` for each registered route but sockets, HEAD and the CORS preflight. */
export const listRouteNames = ({ routes }: TestServer) =>
    routes
        .filter(({ method, websocket }) => !websocket && method !== 'OPTIONS' && method !== 'HEAD')
        .map(({ method, url }) => `${method} ${url}`);

/**
 * Stores a PT set for the server's user and kiosk, and returns a well-formed request for each
 * route. Throws if a route takes an id or a body for which this file has no example.
 */
export const createRouteRequests = async (server: TestServer) => {
    const { user, kiosk, routes } = server;
    const { email, password } = user;
    const pairing = await user.scanKiosk(kiosk, { mode: 'pt' });
    const { setId, sessionId } = await kiosk.storeSet(pairing.id);
    const unconfirmedSet = await kiosk.storeSet(null);
    await user.patch(`/sets/${setId}`, { tags: ['Belt'] });
    const [tag] = (await user.get('/tags')).body.tags;
    const exportToken = (await user.createExportPath('csv')).split('/').at(-1);
    const { refreshToken } = (await server.logIn(user)).tokens;

    const ids: Record<string, string | undefined> = {
        pairings: pairing.id,
        sessions: sessionId,
        sets: setId,
        'unconfirmed-sets': unconfirmedSet.setId,
        tags: tag.id,
        exports: exportToken,
        shared: (await user.createSharePath(sessionId!)).split('/').at(-1),
    };
    const queries: Record<string, string> = {
        'GET /sessions': `?from=${getInstant()}&to=${getInstant(DAY_MS)}`,
        'GET /sets': '?limit=5&exercise=squat',
        'GET /sets/:id': '?frames=true',
        'GET /pairings/active/sets': '?since=outdated&timeoutMs=0',
    };
    const bodies: Record<string, object> = {
        'POST /auth/signup': { email: 'new@example.com', password, displayName: 'Lifter' },
        'POST /auth/login': { email, password, cancelDeletion: false },
        'POST /auth/refresh': { refreshToken },
        'POST /auth/logout': { refreshToken },
        'POST /auth/password-resets': { email },
        'POST /auth/password-resets/confirm': { email, resetCode: '00000-00000', password },
        'PATCH /me': { unit: 'lb', bodyWeightKg: 80, displayName: 'Lifter' },
        'PUT /me/password': { currentPassword: password, password },
        'POST /me/email': { email, currentPassword: password },
        'POST /me/exports': { format: 'csv' },
        'POST /pairings': {
            nonce: await kiosk.createNonce(),
            mode: 'pt',
            loadKg: 20,
            requestId: setId,
        },
        'PATCH /pairings/:id': {
            mode: 'pt',
            loadKg: 70,
            exercise: 'deadlift',
            isWarmup: true,
            tags: ['Belt'],
            utcOffsetMinutes: 60,
        },
        'PATCH /sessions/:id': { coachNote: 'Knees out' },
        'POST /sessions/:id/share-links': {
            language: 'de',
            timeZone: 'Europe/Berlin',
            uses24hourClock: true,
        },
        'PATCH /sets/:id': {
            loadKg: 70,
            exercise: 'deadlift',
            isWarmup: true,
            tags: ['Belt'],
            isExcludedFromTrends: true,
            excludedRepIndexes: [1],
            missedRepCount: 1,
        },
        'PATCH /tags/:id': { name: 'No belt' },
        'PUT /kiosk/health': {
            version: '1.1.0',
            queuedSetCount: 0,
            refusedSetCount: 0,
            sensorFaults: [],
        },
        'POST /kiosk/sets': createUpload(pairing.id, {
            recordedAt: getInstant(),
            mode: 'pt',
            exercise: 'squat',
            loadKg: 60,
            zoneSource: 'estimated',
            systemMassKg: 140,
            bodyMassKg: 80,
            hasSensorFault: false,
        }),
    };

    return listRouteNames(server).map((name) => {
        const [method, pattern] = name.split(' ');
        const route = routes.find((route) => route.method === method && route.url === pattern);
        if (route?.schema?.body && !bodies[name]) throw new Error(`${name} has no example body`);
        const path = pattern.replace(/([\w-]+)\/:\w+/, (_, collection) => {
            if (!ids[collection]) throw new Error(`${name} has no example id`);
            return `${collection}/${ids[collection]}`;
        });
        const request: TestRequest = {
            method,
            path: path + (queries[name] ?? ''),
            body: bodies[name],
        };
        return { name, request, isKioskRoute: pattern.startsWith('/kiosk/') };
    });
};
