import { idSchema, MAX_UPLOAD_BYTES, setUploadSchema, uploadReceiptSchema } from '@solemap/core';
import type { onErrorHookHandler } from 'fastify';

import { createBodyBudgetHook } from '../../plugins/body-budget';
import { toApiError } from '../../plugins/errors';
import { describeError, type RoutePlugin } from '../../routing';
import { createBufferLimitHook } from './buffer-limit';
import { type ParsedUpload, parseUpload } from './parse-upload';

const validateBody = (body: unknown): { value: ParsedUpload } | { error: Error } => {
    try {
        return { value: parseUpload(body) };
    } catch (error) {
        return { error: error as Error };
    }
};

const logRefusal: onErrorHookHandler = ({ kioskId, body, log }, _reply, error, done) => {
    const { statusCode, code, message: reason } = toApiError(error);
    if (statusCode < 500) {
        // `body` may be any JSON value, so only well-formed ids reach the log.
        const [uploadId, pairingId] = ['uploadId', 'pairingId'].map(
            (name) => idSchema.safeParse(Object(body)[name]).data,
        );
        log.warn({ code, reason, kioskId, uploadId, pairingId }, 'Upload refused');
    }
    done();
};

export const uploadRoutes: RoutePlugin = async (app, { services: { uploads } }) => {
    app.addHook('onRequest', createBufferLimitHook());
    app.addHook('onError', logRefusal);

    app.post<{ Body: ParsedUpload }>(
        '/kiosk/sets',
        {
            bodyLimit: MAX_UPLOAD_BYTES,
            preParsing: createBodyBudgetHook(),
            validatorCompiler: () => validateBody,
            schema: {
                summary: 'Store a measured set; a repeated uploadId answers 200',
                body: setUploadSchema,
                response: {
                    200: uploadReceiptSchema,
                    201: uploadReceiptSchema,
                    409: describeError('pairing_ended'),
                },
            },
        },
        async ({ kioskId, body }, reply) => {
            const { receipt, isRepeat } = await uploads.storeUpload(kioskId, body);
            return reply.code(isRepeat ? 200 : 201).send(receipt);
        },
    );
};
