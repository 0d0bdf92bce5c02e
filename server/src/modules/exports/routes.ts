import { type ExportFormat, exportRequestSchema, exportResponseSchema } from '@solemap/core';
import * as z from 'zod';

import { createLinkErrorHandler } from '../../pages/link-errors';
import type { Notice } from '../../pages/notice';
import { getLinkBaseUrl } from '../../public-url';
import { describeDownload, type RoutePlugin } from '../../routing';
import { LINK_LIFETIME_MINUTES as MINUTES } from './service';

const CONTENT_TYPES: Record<ExportFormat, string> = { csv: 'text/csv', json: 'application/json' };

const DEAD_LINK_NOTICE: Notice = {
    en: {
        title: 'This link no longer works',
        reason: `An export link lasts ${MINUTES} minutes, and ends when you sign out.`,
        nextStep: 'Open Settings in the Solemap app and export again.',
    },
    de: {
        title: 'Dieser Link gilt nicht mehr',
        reason: `Ein Export-Link gilt ${MINUTES} Minuten und verfällt, wenn du dich abmeldest.`,
        nextStep: 'Öffne die Einstellungen in der Solemap-App und exportiere noch einmal.',
    },
    es: {
        title: 'Este enlace ya no funciona',
        reason: `Un enlace de exportación dura ${MINUTES} minutos y caduca al cerrar sesión.`,
        nextStep: 'Abre Ajustes en la app Solemap y vuelve a exportar.',
    },
    ko: {
        title: '더 이상 쓸 수 없는 링크예요',
        reason: `내보내기 링크는 ${MINUTES}분이 지나거나 로그아웃하면 만료돼요.`,
        nextStep: 'Solemap 앱의 설정에서 다시 내보내 주세요.',
    },
};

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
