import {
    sessionListSchema,
    sessionRangeQuerySchema,
    setListSchema,
    trainingSessionSchema,
    updateSessionRequestSchema,
} from '@solemap/core';

import {
    describeError,
    emptyResponseSchema,
    idParamsSchema,
    type RoutePlugin,
} from '../../routing';

export const sessionRoutes: RoutePlugin = async (app, { services: { records } }) => {
    app.get(
        '/sessions',
        {
            schema: {
                summary: 'List the sessions with a set in [from, to), newest first',
                querystring: sessionRangeQuerySchema,
                response: { 200: sessionListSchema },
            },
        },
        async ({ principal, query }) => ({
            sessions: await records.listSessions(principal.userId, query),
        }),
    );

    app.get(
        '/sessions/:id',
        {
            schema: {
                summary: 'Read a session',
                params: idParamsSchema,
                response: { 200: trainingSessionSchema },
            },
        },
        ({ principal, params }) => records.getSession(principal.userId, params.id),
    );

    app.get(
        '/sessions/:id/sets',
        {
            schema: {
                summary: 'List the sets of a session by index',
                params: idParamsSchema,
                response: { 200: setListSchema },
            },
        },
        async ({ principal, params }) => ({
            sets: await records.listSessionSets(principal.userId, params.id),
        }),
    );

    app.patch(
        '/sessions/:id',
        {
            schema: {
                summary: 'Set or clear the coach note',
                params: idParamsSchema,
                body: updateSessionRequestSchema,
                response: {
                    200: trainingSessionSchema,
                    409: describeError('not_pt_mode', 'coach_note_changed'),
                },
            },
        },
        ({ principal, params, body }) => records.setCoachNote(principal.userId, params.id, body),
    );

    app.delete(
        '/sessions/:id',
        {
            schema: {
                summary: 'Delete a session and its sets',
                params: idParamsSchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ principal, params }, reply) =>
            reply.code(204).send(await records.deleteSession(principal.userId, params.id)),
    );
};
