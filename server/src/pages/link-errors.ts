import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { prepareErrorReply, sendError } from '../plugins/errors';
import { type Notice, sendNotice } from './notice';

const UNAVAILABLE_NOTICE: Notice = {
    en: {
        title: 'Not available right now',
        reason: 'The server could not read the data.',
        nextStep: 'Reload this page in a minute.',
    },
    de: {
        title: 'Gerade nicht verfügbar',
        reason: 'Der Server konnte die Daten nicht lesen.',
        nextStep: 'Lade diese Seite in einer Minute neu.',
    },
    es: {
        title: 'No disponible por ahora',
        reason: 'El servidor no ha podido leer los datos.',
        nextStep: 'Vuelve a cargar esta página en un minuto.',
    },
    ko: {
        title: '지금은 열 수 없어요',
        reason: '서버에서 데이터를 읽지 못했어요.',
        nextStep: '잠시 후 이 페이지를 새로고침해 주세요.',
    },
};

/** For a route that users open in a browser. A failure is a page, unless `Accept` names JSON. */
export const createLinkErrorHandler =
    (deadLinkNotice: Notice) =>
    (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
        if (request.headers.accept?.includes('application/json')) {
            return sendError(error, request, reply);
        }
        const { statusCode } = prepareErrorReply(error, request, reply);
        sendNotice(reply, statusCode < 500 ? deadLinkNotice : UNAVAILABLE_NOTICE);
    };
