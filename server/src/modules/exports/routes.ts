import { type ExportFormat, exportRequestSchema, exportResponseSchema } from '@solemap/core';
import * as z from 'zod';

import { createLinkErrorHandler } from '../../pages/link-errors';
import { getLinkBaseUrl } from '../../public-url';
import { describeDownload, type RoutePlugin } from '../../routing';
import { DEAD_LINK_NOTICE } from './dead-link-notice';

const CONTENT_TYPES: Record<ExportFormat, string> = { csv: 'text/csv', json: 'application/json' };

export const exportLinkRoutes: RoutePlugin = async (app, { services, publicUrl }) => {
    app.post(
        '/me/exports',
        {
            schema: {
                summary: "Create a download link for the account's data, valid for 5 minutes",
                body: exportRequestSchema,
                response: { 201: exportResponseSchema },
            },
        },
        async (request, reply) => {
            const token = await services.exports.createExportToken(request.principal, request.body);
            const baseUrl = getLinkBaseUrl(request, publicUrl);
            return reply.code(201).send({ url: `${baseUrl}/exports/${token}` });
        },
    );
};

export const exportDownloadRoutes: RoutePlugin = async (app, { services }) => {
    app.get(
        '/exports/:token',
        {
            errorHandler: createLinkErrorHandler(DEAD_LINK_NOTICE),
            schema: {
                summary: 'Download an export; the token in the path is the credential',
                params: z.object({ token: z.string() }),
                response: { 200: describeDownload('The export', Object.values(CONTENT_TYPES)) },
            },
        },
        async ({ params }, reply) => {
            const { format, stream } = await services.exports.openExport(params.token);
            return reply
                .type(`${CONTENT_TYPES[format]}; charset=utf-8`)
                .header('content-disposition', `attachment; filename="solemap-export.${format}"`)
                .send(stream);
        },
    );
};
