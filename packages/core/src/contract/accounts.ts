import * as z from 'zod';

import { MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, PASSWORD_LENGTH_RANGE } from './limits';
import {
    bodyWeightKgSchema,
    countCodePoints,
    createStoredTextSchema,
    exerciseSchema,
    idSchema,
    instantSchema,
    unitSchema,
} from './primitives';

// The alphabetic, CJK and Hangul blocks stand in for Unicode property escapes, for Hermes.
const LETTERS = 'A-Za-z\\u00c0-\\u1fff\\u3040-\\ud7ff';
// None of these separates or quotes addresses in a mail header.
const LOCAL_PART_ATOM = `[${LETTERS}0-9!#$%&'*+/=?^_\`{|}~-]+`;
const DOMAIN_LABEL = `[${LETTERS}0-9][${LETTERS}0-9-]*`;
const TOP_LEVEL_LABEL = `[${LETTERS}][${LETTERS}0-9-]+`;
const EMAIL_PATTERN = new RegExp(
    `^(?:${LOCAL_PART_ATOM}\\.)*${LOCAL_PART_ATOM}@(?:${DOMAIN_LABEL}\\.)+${TOP_LEVEL_LABEL}$`,
);

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .normalize('NFC')
    .max(MAX_EMAIL_LENGTH)
    .regex(EMAIL_PATTERN, 'Must be an e-mail address');

export const newPasswordSchema = z
    .string()
    .refine(
        (password) => countCodePoints(password) >= PASSWORD_LENGTH_RANGE.min,
        `Must have at least ${PASSWORD_LENGTH_RANGE.min} characters`,
    )
    .refine(
        (password) => countCodePoints(password) <= PASSWORD_LENGTH_RANGE.max,
        `Must have at most ${PASSWORD_LENGTH_RANGE.max} characters`,
    )
    .meta({ minLength: PASSWORD_LENGTH_RANGE.min, maxLength: PASSWORD_LENGTH_RANGE.max });

export const displayNameSchema = createStoredTextSchema(MAX_DISPLAY_NAME_LENGTH, z.string().trim());

export const FOCUS_MEASURES = [
    'leftShare',
    'ascentLeftShare',
    'toe',
    'heel',
    'inner',
    'outer',
    'speed',
] as const;
export type FocusMeasure = (typeof FOCUS_MEASURES)[number];

/** The one measure that a user follows over time. `startDay` is a local day. */
export const focusSchema = z.object({
    exercise: exerciseSchema,
    measure: z.enum(FOCUS_MEASURES),
    startDay: z.iso.date('Must be a day such as 2026-03-02'),
});
export type Focus = z.infer<typeof focusSchema>;

export const userSchema = z
    .object({
        id: idSchema,
        email: z.string(),
        displayName: z.string().nullable(),
        unit: unitSchema,
        bodyWeightKg: z.number().nullable(),
        focus: focusSchema.nullable().default(null),
        createdAt: instantSchema,
        deletionRequestedAt: instantSchema.nullable(),
    })
    .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z
    .object({ accessToken: z.string(), refreshToken: z.string() })
    .meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof tokensSchema>;

export const authResponseSchema = tokensSchema.extend({ user: userSchema });
export type AuthResponse = z.infer<typeof authResponseSchema>;

export const signUpRequestSchema = z.object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema.nullish(),
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const loginRequestSchema = z.object({
    email: emailSchema,
    password: z.string().min(1),
    cancelDeletion: z.boolean().optional(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const refreshTokenRequestSchema = z.object({ refreshToken: z.string() });

export const passwordResetRequestSchema = z.object({ email: emailSchema });
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

export const confirmPasswordResetRequestSchema = z.object({
    email: emailSchema,
    resetCode: z.string(),
    password: newPasswordSchema,
});
export type ConfirmPasswordResetRequest = z.infer<typeof confirmPasswordResetRequestSchema>;

export const updateUserRequestSchema = z.object({
    unit: unitSchema.optional(),
    bodyWeightKg: bodyWeightKgSchema.nullish(),
    displayName: displayNameSchema.nullish(),
    focus: focusSchema.nullish(),
});
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

export const changePasswordRequestSchema = z.object({
    currentPassword: z.string().min(1),
    password: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const changeEmailRequestSchema = z.object({
    email: emailSchema,
    currentPassword: z.string().min(1),
});
export type ChangeEmailRequest = z.infer<typeof changeEmailRequestSchema>;

export const deletionResponseSchema = z.object({ erasureAt: instantSchema });
export type DeletionResponse = z.infer<typeof deletionResponseSchema>;

const canonicalizeTimeZone = (timeZone: string): string =>
    new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

const isTimeZone = (timeZone: string): boolean => {
    try {
        return Boolean(canonicalizeTimeZone(timeZone));
    } catch {
        return false;
    }
};

/** Parses to one spelling per zone, which bounds the cache of `getUtcOffsetMinutes`. */
export const timeZoneSchema = z
    .string()
    .trim()
    .refine(isTimeZone, { error: 'Must be an IANA time zone such as Europe/Berlin', abort: true })
    .overwrite(canonicalizeTimeZone);

/** These affect only the CSV format. */
export const exportOptionsSchema = z.object({
    decimalSeparator: z
        .enum(['.', ','])
        .nullish()
        .describe('With a decimal comma, the delimiter is a semicolon'),
    unit: unitSchema.nullish().describe('Adds the columns load, volume and unit'),
    timeZone: timeZoneSchema
        .nullish()
        .describe('Adds localDate and localTime. It applies to sets without utcOffsetMinutes'),
});
export type ExportOptions = z.infer<typeof exportOptionsSchema>;

export const EXPORT_FORMATS = ['csv', 'json'] as const;
export const exportRequestSchema = exportOptionsSchema.extend({ format: z.enum(EXPORT_FORMATS) });
export type ExportRequest = z.infer<typeof exportRequestSchema>;
export type ExportFormat = ExportRequest['format'];

export const exportResponseSchema = z.object({ url: z.string() });
export type ExportResponse = z.infer<typeof exportResponseSchema>;
