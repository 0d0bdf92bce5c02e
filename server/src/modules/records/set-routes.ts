import { Readable } from 'node:stream';

import {
    measuredSetSchema,
    setListQuerySchema,
    setListSchema,
    setQuerySchema,
    setSummarySchema,
    updateSetRequestSchema,
} from '@solemap/core';
import type { FastifyReply } from 'fastify';

import {
    describeDownload,
    emptyResponseSchema,
    idParamsSchema,
    type RoutePlugin,
} from '../../routing';
import { decompressFrames } from './compressed-frames';
import { iterateSetJson } from './set-json';

const PACKED_FRAMES_CONTENT_TYPE = 'application/octet-stream';

export const setRoutes: RoutePlugin = async (app, { services: { records } }) => {
    app.get(
        '/sets',
        {
            schema: {
                summary: 'List the latest sets, newest first',
                querystring: setListQuerySchema,
                response: { 200: setListSchema },
            },
        },
        async ({ principal, query }) => ({
            sets: await records.listRecentSets(principal.userId, query),
        }),
    );

    app.get(
        '/sets/:id',
        {
            schema: {
                summary: 'Read a set, with its frames unless frames=false',
                params: idParamsSchema,
                querystring: setQuerySchema,
                response: { 200: measuredSetSchema.partial({ frames: true }) },
            },
        },
        async ({ principal, params, query }, reply) => {
            const set = await records.getSet(principal.userId, params.id);
            if (query.frames === 'false') return set;
            const compressedFrames = await records.getCompressedFrames(principal.userId, params.id);
            const chunks = iterateSetJson(set, decompressFrames(compressedFrames));
            // The typed `reply` accepts only the schema's object, not a stream of its JSON.
            return (reply as FastifyReply)
                .type('application/json; charset=utf-8')
                .send(Readable.from(chunks, { objectMode: false }));
        },
    );

    app.get(
        '/sets/:id/frames',
        {
            // Passes the stored gzip through, and inflates it for a client that does not accept it.
            compress: {
                encodings: ['gzip', 'identity'],
                inflateIfDeflated: true,
                threshold: 0,
                syncThreshold: Infinity,
            },
            schema: {
                summary: 'Download the packed frames of a set',
                params: idParamsSchema,
                response: { 200: describeDownload('Packed frames', [PACKED_FRAMES_CONTENT_TYPE]) },
            },
        },
        async ({ principal, params }, reply) => {
            const compressedFrames = await records.getCompressedFrames(principal.userId, params.id);
            return reply.type(PACKED_FRAMES_CONTENT_TYPE).send(compressedFrames);
        },
    );

    app.patch(
        '/sets/:id',
        {
            schema: {
                summary: 'Correct the load, exercise, reps, marks or tags of a set',
                params: idParamsSchema,
                body: updateSetRequestSchema,
                response: { 200: setSummarySchema },
            },
        },
        ({ principal, params, body }) => records.updateSet(principal.userId, params.id, body),
    );

    app.delete(
        '/sets/:id',
        {
            schema: {
                summary: 'Delete a set, and its session if no set is left',
                params: idParamsSchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ principal, params }, reply) =>
            reply.code(204).send(await records.deleteSet(principal.userId, params.id)),
    );
};
