import { setSummarySchema, unconfirmedSetListSchema } from '@solemap/core';

import { emptyResponseSchema, idParamsSchema, type RoutePlugin } from '../../routing';

export const unconfirmedSetRoutes: RoutePlugin = async (app, { services: { unconfirmedSets } }) => {
    app.get(
        '/unconfirmed-sets',
        {
            schema: {
                summary: "List the sets that may be the user's, oldest first",
                response: { 200: unconfirmedSetListSchema },
            },
        },
        async ({ principal }) => ({ sets: await unconfirmedSets.listSets(principal.userId) }),
    );

    app.post(
        '/unconfirmed-sets/:id/confirm',
        {
            schema: {
                summary: "Confirm that a set is the user's",
                params: idParamsSchema,
                response: { 200: setSummarySchema },
            },
        },
        ({ principal, params }) => unconfirmedSets.confirmSet(principal.userId, params.id),
    );

    app.delete(
        '/unconfirmed-sets/:id',
        {
            schema: {
                summary: "Answer that a set is not the user's",
                params: idParamsSchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ principal, params }, reply) =>
            reply.code(204).send(await unconfirmedSets.rejectSet(principal.userId, params.id)),
    );
};
