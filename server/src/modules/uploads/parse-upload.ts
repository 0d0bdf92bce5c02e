import {
    type FieldError,
    findMeasurementError,
    type FrameChannels,
    type SetUpload,
    setUploadSchema,
    toFrameChannels,
} from '@solemap/core';
import { Ajv, type ErrorObject } from 'ajv';
import * as z from 'zod';

import { createValidationError } from '../../api-error';

export interface ParsedUpload extends Omit<SetUpload, 'frames' | 'frameRateHz'> {
    channels: FrameChannels;
}

// zod emits a pattern beside each string format, so Ajv needs no format definitions.
const isSetUpload = new Ajv({ validateFormats: false, verbose: true }).compile<SetUpload>(
    z.toJSONSchema(setUploadSchema, { io: 'input', target: 'draft-7' }),
);

const describeViolation = ({ keyword, params, message, parentSchema }: ErrorObject): string => {
    switch (keyword) {
        case 'required':
            return 'Is required';
        case 'const':
            return `Must be ${params.allowedValue}`;
        case 'enum':
            return `Must be one of ${params.allowedValues.join(', ')}`;
        case 'pattern':
            return `Must have the format ${parentSchema?.format}`;
        default:
            return `${message}`.replace(/^must/, 'Must');
    }
};

const toFieldError = (error: ErrorObject): FieldError => ({
    path: [...error.instancePath.split('/'), error.params.missingProperty]
        .filter(Boolean)
        .join('.'),
    message: describeViolation(error),
});

/**
 * Validates a request body, or throws `invalid_request` with its first bad field. The result
 * references no object of `body`, whose frames are thus garbage before the first query is awaited.
 */
export const parseUpload = (body: unknown): ParsedUpload => {
    if (!isSetUpload(body)) {
        // A nullable field reports one error for each alternative, and its own type comes first.
        throw createValidationError((isSetUpload.errors ?? []).slice(0, 1).map(toFieldError));
    }
    const measurementError = findMeasurementError(body);
    if (measurementError) throw createValidationError([measurementError]);

    return {
        uploadId: body.uploadId.toLowerCase(),
        pairingId: body.pairingId?.toLowerCase() ?? null,
        recordedAt: body.recordedAt,
        mode: body.mode,
        exercise: body.exercise,
        loadKg: body.loadKg,
        reps: body.reps,
        zoneSource: body.zoneSource,
        hasSensorFault: body.hasSensorFault,
        systemMassKg: body.systemMassKg,
        bodyMassKg: body.bodyMassKg,
        repBoundaries: body.repBoundaries.map(
            ({ startT, bottomT, endT, displacementM }, offset) => ({
                repIndex: offset + 1,
                startT,
                bottomT,
                endT,
                displacementM: displacementM ?? undefined,
            }),
        ),
        channels: toFrameChannels(body.frames),
    };
};
