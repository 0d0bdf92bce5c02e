import {
    endPairingQuerySchema,
    kioskHealthSchema,
    kioskNonceSchema,
    kioskStatusSchema,
} from '@solemap/core';

import {
    describeError,
    emptyResponseSchema,
    idParamsSchema,
    type RoutePlugin,
} from '../../routing';

export const kioskRoutes: RoutePlugin = async (app, { services: { kiosks, pairings } }) => {
    app.post(
        '/kiosk/nonces',
        { schema: { summary: 'Create a pairing nonce', response: { 201: kioskNonceSchema } } },
        async ({ kioskId }, reply) => reply.code(201).send(await kiosks.createNonce(kioskId)),
    );

    app.put(
        '/kiosk/health',
        {
            config: { isPolled: true },
            schema: {
                summary: "Report the kiosk's version, queue and sensor faults",
                body: kioskHealthSchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ kioskId, body }, reply) =>
            reply.code(204).send(await kiosks.storeHealth(kioskId, body)),
    );

    app.get(
        '/kiosk/pairing',
        {
            config: { isPolled: true },
            schema: {
                summary: 'Read the open pairing and the server time',
                response: { 200: kioskStatusSchema },
            },
        },
        ({ kioskId }) => pairings.getKioskStatus(kioskId),
    );

    app.post(
        '/kiosk/pairings/:id/heartbeat',
        {
            config: { isPolled: true },
            schema: {
                summary: 'Report that someone stands on the platform',
                params: idParamsSchema,
                response: { 204: emptyResponseSchema, 409: describeError('pairing_ended') },
            },
        },
        async ({ kioskId, params }, reply) =>
            reply.code(204).send(await pairings.receiveKioskHeartbeat(kioskId, params.id)),
    );

    app.delete(
        '/kiosk/pairings/:id',
        {
            schema: {
                summary: 'End a pairing at the kiosk',
                params: idParamsSchema,
                querystring: endPairingQuerySchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ kioskId, params, query }, reply) => {
            const endedAt = query.endedAt ? new Date(query.endedAt) : undefined;
            return reply
                .code(204)
                .send(await pairings.closePairing({ kioskId }, params.id, endedAt));
        },
    );
};
