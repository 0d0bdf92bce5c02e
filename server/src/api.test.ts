import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getOutcome, setUpServer, STORAGE_KINDS } from '../testing';
import { createRouteRequests, listRouteNames } from '../testing/route-table';

const PUBLIC_ROUTE_NAMES = [
    'GET /openapi.json',
    'GET /health',
    'POST /auth/signup',
    'POST /auth/login',
    'POST /auth/refresh',
    'POST /auth/logout',
    'POST /auth/password-resets',
    'POST /auth/password-resets/confirm',
    'GET /exports/:token',
    'GET /shared/:token',
];

const createProtectedRequests = async (server) =>
    (await createRouteRequests(server)).filter(({ name }) => !PUBLIC_ROUTE_NAMES.includes(name));

describe.each(STORAGE_KINDS)('authorization on %s storage', (kind) => {
    const startServer = setUpServer(kind);

    it('refuses a missing token and each wrong kind of token on every protected route', async () => {
        const server = await startServer();
        const { anonymous, user, kiosk } = server;
        const requests = await createProtectedRequests(server);
        const exportToken = (await user.createExportPath('csv')).split('/').at(-1);
        const tables = await server.dumpTables();

        for (const { name, request, isKioskRoute } of requests) {
            expect(await getOutcome(anonymous.send(request)), name).toBe('401 unauthorized');
            const otherKind = isKioskRoute ? user.tokens.accessToken : kiosk.key;
            for (const token of [otherKind, user.tokens.refreshToken, exportToken, 'unknown']) {
                const response = anonymous.send({
                    ...request,
                    headers: { authorization: `Bearer ${token}` },
                });
                expect(await getOutcome(response), name).toBe('401 unauthorized');
            }
        }
        expect(await server.dumpTables()).toEqual(tables);
    });

    it("answers another owner's id exactly as a missing one, and changes nothing", async () => {
        const server = await startServer();
        const requests = await createProtectedRequests(server);
        const otherUser = await server.signUp();
        const otherKiosk = await server.createKiosk();
        await otherKiosk.get('/kiosk/pairing');
        const missing = await otherUser.get(`/sets/${randomUUID()}`);
        const tables = await server.dumpTables();

        const requestsWithId = requests.filter(
            ({ name, request }) => name.includes(':') || request.body?.pairingId,
        );
        expect(requestsWithId.length).toBeGreaterThanOrEqual(13);
        for (const { name, request, isKioskRoute } of requestsWithId) {
            const { status, body } = await (isKioskRoute ? otherKiosk : otherUser).send(request);
            expect({ status, body }, name).toEqual({ status: 404, body: missing.body });
        }
        expect(await server.dumpTables()).toEqual(tables);
    });

    it("shows nothing of another user's data in any read", async () => {
        const server = await startServer();
        const requests = await createProtectedRequests(server);
        const { pairing } = await server.user.pollWorkout();
        const otherUser = await server.signUp();
        const otherKiosk = await server.createKiosk();
        const [tag] = (await server.user.get('/tags')).body.tags;
        const [unconfirmedSet] = (await server.user.get('/unconfirmed-sets')).body.sets;
        const ownerPattern = new RegExp(
            [server.user, pairing, tag, unconfirmedSet].map(({ id }) => id).join('|'),
        );

        for (const { name, request, isKioskRoute } of requests) {
            if (request.method !== 'GET' || name.includes(':')) continue;
            const [owner, other] = isKioskRoute
                ? [server.kiosk, otherKiosk]
                : [server.user, otherUser];
            expect((await owner.send(request)).bytes.toString(), name).toMatch(ownerPattern);
            expect((await other.send(request)).bytes.toString(), name).not.toMatch(ownerPattern);
        }
    });

    it('stores no password, token, key or nonce in usable form', async () => {
        const { user, kiosk, dumpTables } = await startServer();
        const exportToken = (await user.createExportPath('csv')).split('/').at(-1);
        const nonce = await kiosk.createNonce();

        const dump = JSON.stringify(await dumpTables());

        expect(dump).toContain('$argon2id$');
        for (const secret of [
            user.password,
            ...Object.values(user.tokens),
            kiosk.key,
            nonce,
            exportToken,
        ]) {
            expect(dump).not.toContain(secret);
        }
    });
});

describe('HTTP conventions', () => {
    const startServer = setUpServer('in-memory');

    it('documents every route and its credential in /openapi.json', async () => {
        const server = await startServer();
        const { paths } = (await server.anonymous.get('/openapi.json')).body;

        for (const name of listRouteNames(server)) {
            const [method, pattern] = name.split(' ');
            const operation = paths[pattern.replace(/:(\w+)/, '{$1}')][method.toLowerCase()];
            const scheme = pattern.startsWith('/kiosk/') ? 'kioskKey' : 'accessToken';
            expect(operation.summary, name).toBeTruthy();
            expect(operation.security, name).toEqual(
                PUBLIC_ROUTE_NAMES.includes(name) ? undefined : [{ [scheme]: [] }],
            );
            expect(operation.responses[204]?.content, name).toBeUndefined();
        }
        const { schema } = paths['/kiosk/sets'].post.requestBody.content['application/json'];
        expect(schema.properties.frames.maxItems).toBe(30_000);
    });

    it('lets a browser on another origin send PATCH and DELETE', async () => {
        const { anonymous } = await startServer();
        const { status, headers } = await anonymous.send({
            method: 'OPTIONS',
            path: '/me',
            headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'PATCH' },
        });
        expect(status).toBe(204);
        expect(headers['access-control-allow-methods']).toBe('GET, POST, PUT, PATCH, DELETE');
    });

    it.each([
        ['OPTIONS', '/me', 204],
        ['HEAD', '/health', 200],
    ])('answers a bare %s %s with %i', async (method, url, expected) => {
        const { app } = await startServer();
        expect((await app.inject({ method, url })).statusCode).toBe(expected);
    });

    it('forbids caching and content sniffing of a response', async () => {
        const { user } = await startServer();
        expect((await user.get('/me')).headers).toMatchObject({
            'cache-control': 'no-store',
            'x-content-type-options': 'nosniff',
        });
    });

    it.each([
        ['/unknown', '404 not_found'],
        ['/sets/1', '400 invalid_request'],
        ['/sets/%zz', '400 invalid_request'],
    ])('answers GET %s with %s', async (path, expected) => {
        const { user } = await startServer();
        expect(await getOutcome(user.get(path))).toBe(expected);
    });
});
