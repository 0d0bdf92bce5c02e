import {
    SHARE_LINK_LIFETIME_DAYS as DAYS,
    shareLinkRequestSchema,
    shareLinkResponseSchema,
} from '@solemap/core';
import * as z from 'zod';

import { negotiateLanguage } from '../../language';
import { createLinkErrorHandler } from '../../pages/link-errors';
import type { Notice } from '../../pages/notice';
import { getLinkBaseUrl } from '../../public-url';
import {
    describeDownload,
    describeError,
    emptyResponseSchema,
    idParamsSchema,
    type RoutePlugin,
} from '../../routing';
import { sendSummaryPage } from './summary-page';

const DEAD_LINK_NOTICE: Notice = {
    en: {
        title: 'This link no longer works',
        reason: `A summary is shared for ${DAYS} days, or until its owner stops sharing it.`,
        nextStep: 'Ask the person who sent it for a new link.',
    },
    de: {
        title: 'Dieser Link gilt nicht mehr',
        reason: `Eine Übersicht bleibt ${DAYS} Tage geteilt, oder bis das Teilen beendet wird.`,
        nextStep: 'Bitte die Person, die ihn geschickt hat, um einen neuen Link.',
    },
    es: {
        title: 'Este enlace ya no funciona',
        reason: `Un resumen se comparte durante ${DAYS} días, o hasta que se deja de compartir.`,
        nextStep: 'Pide un enlace nuevo a la persona que te lo envió.',
    },
    ko: {
        title: '더 이상 쓸 수 없는 링크예요',
        reason: `요약 링크는 ${DAYS}일이 지나거나 공유를 중지하면 만료돼요.`,
        nextStep: '보낸 사람에게 새 링크를 요청해 주세요.',
    },
};

export const shareLinkRoutes: RoutePlugin = async (app, { services, publicUrl }) => {
    app.post(
        '/sessions/:id/share-links',
        {
            schema: {
                summary: `Create a link to a session's summary page, valid for ${DAYS} days`,
                params: idParamsSchema,
                body: shareLinkRequestSchema,
                response: { 201: shareLinkResponseSchema, 429: describeError('rate_limited') },
            },
        },
        async (request, reply) => {
            const { principal, params, body, headers } = request;
            const token = await services.shareLinks.createShareToken(principal, params.id, {
                locale: body.language ?? negotiateLanguage(headers['accept-language']),
                timeZone: body.timeZone ?? 'UTC',
                uses24hourClock: body.uses24hourClock ?? null,
            });
            const baseUrl = getLinkBaseUrl(request, publicUrl);
            return reply.code(201).send({ url: `${baseUrl}/shared/${token}` });
        },
    );

    app.delete(
        '/sessions/:id/share-links',
        {
            schema: {
                summary: "Revoke every link to a session's summary page",
                params: idParamsSchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ principal, params }, reply) => {
            await services.shareLinks.revokeLinks(principal.userId, params.id);
            return reply.code(204).send();
        },
    );
};

export const sharedSummaryRoutes: RoutePlugin = async (app, { services }) => {
    app.get(
        '/shared/:token',
        {
            errorHandler: createLinkErrorHandler(DEAD_LINK_NOTICE),
            schema: {
                summary: 'Read a shared summary; the token in the path is the credential',
                params: z.object({ token: z.string() }),
                response: { 200: describeDownload('The summary page', ['text/html']) },
            },
        },
        async ({ params }, reply) =>
            sendSummaryPage(reply, await services.shareLinks.getSharedSummary(params.token)),
    );
};
