import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@solemap/core';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

import { version } from '../../package.json';
import { describeDownload } from '../routing';

const commonErrorSchema = errorResponseSchema.describe(
    '400 `invalid_request`, 401 `unauthorized`, 404 `not_found`, 413 `payload_too_large`, ' +
        '429 `rate_limited` or 503 `unavailable`',
);

/** `GET /sets/:id/frames` becomes `getSetsByIdFrames`, with the tag `sets`. */
const nameOperation = (method: string, url: string): { operationId: string; tags: string[] } => {
    const words = url.replaceAll(':', 'by/').split(/\W/).filter(Boolean);
    const name = words.map((word) => word[0].toUpperCase() + word.slice(1)).join('');
    return { operationId: method.toLowerCase() + name, tags: [words[0]] };
};

/** Serves `/openapi.json` for the routes that are registered after it. */
export const openApiPlugin = fastifyPlugin(async (app) => {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Solemap API', version },
            components: {
                securitySchemes: {
                    accessToken: { type: 'http', scheme: 'bearer' },
                    kioskKey: { type: 'http', scheme: 'bearer' },
                },
            },
        },
        transform: (route) => {
            const response = { ...(route.schema?.response ?? {}), default: commonErrorSchema };
            const operation = nameOperation(String(route.route.method), route.url);
            return jsonSchemaTransform({
                ...route,
                schema: { ...operation, ...route.schema, response },
            });
        },
        transformObject: jsonSchemaTransformObject,
    });

    app.get(
        '/openapi.json',
        {
            schema: {
                summary: 'Read this document',
                response: { 200: describeDownload('OpenAPI 3.1', ['application/json']) },
            },
        },
        async () => app.swagger(),
    );
});
