import type { ErrorResponse } from '@solemap/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { ApiError, createValidationError } from '../api-error';
import { isDatabaseUnavailable } from '../db/errors';

export const toApiError = (error: FastifyError): ApiError => {
    if (error instanceof ApiError) return error;
    if (isDatabaseUnavailable(error)) return new ApiError('unavailable');
    const { statusCode = 500, message } = error;
    if (hasZodFastifySchemaValidationErrors(error)) {
        return createValidationError(
            error.validation.map((issue) => ({
                path: issue.instancePath.slice(1).replaceAll('/', '.'),
                message: issue.message ?? issue.keyword,
            })),
        );
    }
    if (statusCode === 413) return new ApiError('payload_too_large');
    return statusCode < 500
        ? new ApiError('invalid_request', { message })
        : new ApiError('internal_error');
};

/** Logs a server error, and sets the status and headers of `reply`. The caller sends the body. */
export const prepareErrorReply = (
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): ApiError => {
    const apiError = toApiError(error);
    const { statusCode, code, retryAfterSeconds } = apiError;
    if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    // Closing would reset a client that is still sending, which it would take for a network error.
    // A compressed body does close the connection, as that stops its inflation.
    if (!request.headers['content-encoding']) reply.removeHeader('connection');
    // A download may fail after it has set these.
    reply.removeHeader('content-disposition').removeHeader('content-encoding');
    if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
    reply.code(statusCode);
    return apiError;
};

export const sendError = (
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void => {
    const { code, message, fields } = prepareErrorReply(error, request, reply);
    reply.type('application/json').send({ code, message, fields } satisfies ErrorResponse);
};
