import { MAX_UPLOAD_BYTES, setUploadSchema, uploadReceiptSchema } from '@solemap/core';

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

export const uploadRoutes: RoutePlugin = async (app, { services: { uploads } }) => {
    app.addHook('onRequest', createBufferLimitHook());

    app.post<{ Body: ParsedUpload }>(
        '/kiosk/sets',
        {
            bodyLimit: MAX_UPLOAD_BYTES,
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
