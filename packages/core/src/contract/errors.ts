import * as z from 'zod';

export const errorCodeSchema = z.enum([
    'invalid_request',
    'unauthorized',
    'not_found',
    'payload_too_large',
    'rate_limited',
    'unavailable',
    'internal_error',
    'email_taken',
    'invalid_credentials',
    'deletion_pending',
    'invalid_token',
    'mail_unavailable',
    'invalid_reset_code',
    'expired',
    'pairing_ended',
    'not_pt_mode',
    'coach_note_changed',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorResponseSchema = z
    .object({
        code: errorCodeSchema,
        message: z.string(),
        fields: z.array(fieldErrorSchema).optional(),
    })
    .meta({ id: 'Error' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
