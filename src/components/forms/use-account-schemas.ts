import {
    countCodePoints,
    displayNameSchema,
    emailSchema,
    loginRequestSchema,
    MAX_DISPLAY_NAME_LENGTH,
    newPasswordSchema,
    NONCE_LENGTH,
    normalizeNonce,
    PASSWORD_LENGTH_RANGE,
} from '@solemap/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

type TextSchema<Output = string> = z.ZodType<Output, string>;

interface AccountSchemas {
    email: TextSchema;
    currentPassword: TextSchema;
    newPassword: TextSchema;
    resetCode: TextSchema;
    /** A blank name gives `null`. */
    displayName: TextSchema<string | null>;
}

// The contract's messages are written for API clients, and they take precedence over an error map.
const replaceMessages = <Output>(
    schema: TextSchema<Output>,
    getMessage: (text: string) => string,
): TextSchema<Output> =>
    z.string().transform((text, context) => {
        const result = schema.safeParse(text);
        if (result.success) return result.data;
        context.addIssue(getMessage(text));
        return z.NEVER;
    });

/** The contract's rules for each account field, with translated messages. */
export const useAccountSchemas = (): AccountSchemas => {
    const { t } = useTranslation('auth');
    return {
        email: replaceMessages(emailSchema, (text) =>
            t(text.trim() ? 'email.invalid' : 'email.empty'),
        ),
        currentPassword: replaceMessages(loginRequestSchema.shape.password, () =>
            t('password.empty'),
        ),
        newPassword: replaceMessages(newPasswordSchema, (text) =>
            countCodePoints(text) < PASSWORD_LENGTH_RANGE.min
                ? t('password.tooShort', PASSWORD_LENGTH_RANGE)
                : t('password.tooLong', PASSWORD_LENGTH_RANGE),
        ),
        resetCode: z
            .string()
            .refine(normalizeNonce, t('resetPassword.invalidCode', { length: NONCE_LENGTH })),
        displayName: replaceMessages(
            displayNameSchema.transform((name) => name || null),
            (text) =>
                countCodePoints(text) > MAX_DISPLAY_NAME_LENGTH
                    ? t('name.tooLong', { max: MAX_DISPLAY_NAME_LENGTH })
                    : t('name.invalid'),
        ),
    };
};
