import {
    type FieldError,
    findMeasurementError,
    type FrameChannels,
    instantInputSchema,
    type SetMeasurement,
    type SetUpload,
    setUploadSchema,
    toFrameChannels,
} from '@solemap/core';
import { Ajv, type ErrorObject } from 'ajv';
import * as z from 'zod';

import { createValidationError } from '../../api-error';
import type { SetContent } from '../../db/schema';

type MeasuredField =
    'reps' | 'repBoundaries' | 'zoneSource' | 'hasSensorFault' | 'systemMassKg' | 'bodyMassKg';

export interface ParsedUpload extends Omit<SetUpload, keyof SetMeasurement | 'recordedAt'> {
    /** `null` if it is missing, unreadable or not after the epoch. */
    recordedAt: Date | null;
    measurement: Pick<SetContent, MeasuredField>;
    channels: FrameChannels;
}

const STORED_PRECISION = 10_000;
/** The depth of `frames[].left.toe`. */
const MAX_VALUE_DEPTH = 4;

export const roundToStoredPrecision = (value: number): number =>
    Math.round(value * STORED_PRECISION) / STORED_PRECISION || 0;

const roundValuesInPlace = (container: unknown, depth: number): void => {
    if (depth === 0 || typeof container !== 'object' || container === null) return;
    const values = container as Record<string, unknown>;
    for (const key of Array.isArray(container) ? container.keys() : Object.keys(container)) {
        const value = values[key];
        if (typeof value === 'number') values[key] = roundToStoredPrecision(value);
        else roundValuesInPlace(value, depth - 1);
    }
};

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

/** Ranges apply to the stored values. Rounding is slow, so it waits for a range to be exceeded. */
const isValidWhenRounded = (body: unknown): body is SetUpload => {
    if (isSetUpload(body)) return true;
    const keyword = isSetUpload.errors?.[0].keyword;
    if (keyword !== 'minimum' && keyword !== 'maximum') return false;
    roundValuesInPlace(body, MAX_VALUE_DEPTH);
    return isSetUpload(body);
};

const parseInstant = (text: string | null | undefined): Date | null => {
    const instant = text && instantInputSchema.safeParse(text).data;
    return instant && Date.parse(instant) > 0 ? new Date(instant) : null;
};

/**
 * Validates a request body, or throws `invalid_request` with its first bad field. The result
 * references no object of `body`, whose frames are thus garbage before the first query is awaited.
 */
export const parseUpload = (body: unknown): ParsedUpload => {
    if (!isValidWhenRounded(body)) {
        // A nullable field reports one error for each alternative, and its own type comes first.
        throw createValidationError((isSetUpload.errors ?? []).slice(0, 1).map(toFieldError));
    }
    const measurementError = findMeasurementError(body);
    if (measurementError) throw createValidationError([measurementError]);

    return {
        uploadId: body.uploadId.toLowerCase(),
        pairingId: body.pairingId?.toLowerCase() ?? null,
        recordedAt: parseInstant(body.recordedAt),
        isTimeEstimated: body.isTimeEstimated,
        mode: body.mode,
        exercise: body.exercise,
        loadKg: body.loadKg,
        measurement: {
            reps: body.reps,
            zoneSource: body.zoneSource ?? 'measured',
            hasSensorFault: body.hasSensorFault ?? false,
            systemMassKg: body.systemMassKg ?? null,
            bodyMassKg: body.bodyMassKg ?? null,
            repBoundaries: body.repBoundaries.map(
                ({ startT, bottomT, endT, displacementM }, offset) => ({
                    repIndex: offset + 1,
                    startT,
                    bottomT,
                    endT,
                    displacementM: displacementM ?? undefined,
                }),
            ),
        },
        channels: toFrameChannels(body.frames),
    };
};
