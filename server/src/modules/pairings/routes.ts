import {
    activePairingResponseSchema,
    createPairingRequestSchema,
    kioskConnectionSchema,
    MAX_POLL_TIMEOUT_MS,
    pairingSchema,
    updatePairingRequestSchema,
    workoutPollQuerySchema,
    workoutSnapshotSchema,
} from '@solemap/core';

import { getBearerToken } from '../../plugins/auth';
import {
    describeError,
    emptyResponseSchema,
    idParamsSchema,
    type RoutePlugin,
} from '../../routing';
import { getRemainingTimeoutMs } from './idle-polls';

export const pairingRoutes: RoutePlugin = async (app, { services }) => {
    const { pairings, polls, idlePolls, tokens } = services;

    app.addHook('preClose', async () => polls.stopWaiting());

    app.post(
        '/pairings',
        {
            schema: {
                summary: 'Pair with the kiosk that shows a nonce',
                body: createPairingRequestSchema,
                response: { 201: pairingSchema, 410: describeError('expired') },
            },
        },
        async ({ principal, body }, reply) =>
            reply.code(201).send(await pairings.createPairing(principal, body)),
    );

    app.get(
        '/pairings/active',
        {
            schema: {
                summary: 'Read the pending or active pairing',
                response: { 200: activePairingResponseSchema },
            },
        },
        async ({ principal }) => ({ pairing: await pairings.getOpenPairing(principal.userId) }),
    );

    app.get(
        '/pairings/active/sets',
        {
            config: { isPolled: true },
            schema: {
                summary: 'Long-poll the latest pairing and the sessions of its workout',
                querystring: workoutPollQuerySchema,
                response: { 200: workoutSnapshotSchema, 204: emptyResponseSchema },
            },
        },
        async (request, reply) => {
            const { principal, query } = request;
            const timeoutMs = getRemainingTimeoutMs(query.timeoutMs, reply.elapsedTime);
            const snapshot = await polls.pollWorkout(principal.userId, { ...query, timeoutMs });
            if (snapshot) {
                // The token may have been revoked while the poll waited.
                if (timeoutMs > 0) await tokens.authenticateUser(getBearerToken(request));
                return snapshot;
            }
            if (query.timeoutMs === MAX_POLL_TIMEOUT_MS) idlePolls.markIdle(request);
            return reply.code(204).send();
        },
    );

    app.get(
        '/pairings/:id/kiosk',
        {
            config: { isPolled: true },
            schema: {
                summary: "Read whether a pairing's kiosk is online",
                params: idParamsSchema,
                response: { 200: kioskConnectionSchema },
            },
        },
        ({ principal, params }) => pairings.getKioskConnection(principal.userId, params.id),
    );

    app.patch(
        '/pairings/:id',
        {
            schema: {
                summary: 'Change the mode, exercise or load; a mode activates a pending pairing',
                params: idParamsSchema,
                body: updatePairingRequestSchema,
                response: { 200: pairingSchema, 409: describeError('pairing_ended') },
            },
        },
        ({ principal, params, body }) => pairings.updatePairing(principal.userId, params.id, body),
    );

    app.delete(
        '/pairings/:id',
        {
            schema: {
                summary: 'End a pairing and its workout',
                params: idParamsSchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ principal: { userId }, params }, reply) =>
            reply.code(204).send(await pairings.closePairing({ userId }, params.id)),
    );
};
