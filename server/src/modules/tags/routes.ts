import { tagListSchema, tagSchema, updateTagRequestSchema } from '@solemap/core';

import { emptyResponseSchema, idParamsSchema, type RoutePlugin } from '../../routing';

export const tagRoutes: RoutePlugin = async (app, { services: { tags } }) => {
    app.get(
        '/tags',
        { schema: { summary: 'List the tags by name', response: { 200: tagListSchema } } },
        async ({ principal }) => ({ tags: await tags.listTags(principal.userId) }),
    );

    app.patch(
        '/tags/:id',
        {
            schema: {
                summary: 'Rename a tag, or merge it into the tag that has the name',
                params: idParamsSchema,
                body: updateTagRequestSchema,
                response: { 200: tagSchema },
            },
        },
        ({ principal, params, body }) => tags.renameTag(principal.userId, params.id, body.name),
    );

    app.delete(
        '/tags/:id',
        {
            schema: {
                summary: 'Delete a tag, and remove it from every set',
                params: idParamsSchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ principal, params }, reply) =>
            reply.code(204).send(await tags.deleteTag(principal.userId, params.id)),
    );
};
