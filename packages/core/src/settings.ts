import * as z from 'zod';

/** 0 picks a free port. */
export const portSettingSchema = z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535);

/** Parses to a URL without a trailing slash, so that a path can be appended. */
export const baseUrlSettingSchema = z
    .url({ protocol: /^https?$/, normalize: true, error: 'must be an http:// or https:// URL' })
    .regex(/^[^?#]*$/, 'must be a URL without a query or a fragment')
    .transform((url) => url.replace(/\/+$/, ''));

/** Reads `environment`, where an empty value counts as unset. An error never quotes a value. */
export const parseSettings = <Settings>(
    schema: z.ZodType<Settings>,
    environment: Record<string, string | undefined>,
): Settings => {
    const entries = Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
    ]);
    const result = schema.safeParse(Object.fromEntries(entries));
    if (result.success) return result.data;
    throw new Error(
        result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'),
    );
};
