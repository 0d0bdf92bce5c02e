import { baseUrlSettingSchema, portSettingSchema } from '@solemap/core';
import * as z from 'zod';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'] as const;
const proxyAddressSchema = z
    .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PROXY_RANGE_NAMES)])
    .refine((address) => !address.endsWith('/0'));

type TrustProxy = boolean | string[] | ((address: string, hopIndex: number) => boolean);

/** `true` counts as one hop: trusting every hop would let a client choose its own address. */
const parseTrustProxy = (text: string, context: z.RefinementCtx): TrustProxy => {
    if (/^(false|off|no)$/.test(text)) return false;
    const hopCount = /^(true|on|yes)$/.test(text) ? 1 : Number(text);
    if (Number.isInteger(hopCount) && hopCount >= 0) {
        return (_address, hopIndex) => hopIndex < hopCount;
    }

    const addresses = text.split(/[\s,]+/).filter(Boolean);
    if (!addresses.every((address) => proxyAddressSchema.safeParse(address).success)) {
        context.addIssue(
            'must be true, false, a hop count, or a list of IP addresses or CIDR ranges other than /0',
        );
    }
    return addresses;
};

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

/** An unescaped `/`, `?` or `#` ends a URL's authority, which makes the user name its host. */
const escapedPasswordCheck = z.refine<string>(
    (url) => !/^\w+:\/\/[^/?#]*(\/[^?]*|\?[^=]*|#.*)@/.test(url),
    {
        error: 'must be a URL whose password has /, ? and # written as %2F, %3F and %23',
        abort: true,
    },
);

export const databaseSettingsSchema = z.object({
    DATABASE_URL: z
        .string('must be set to a URL such as postgres://user:password@host:5432/solemap')
        .regex(/^postgres(ql)?:\/\//i)
        .check(escapedPasswordCheck)
        // pg would take a trailing slash for part of the database name.
        .overwrite((url) => url.replace(/\b\/+$/, '')),
});

const hostSchema = z
    .union([z.hostname(), z.ipv6()], 'must be a host name or an IP address')
    .default('127.0.0.1');

export const serverSettingsSchema = databaseSettingsSchema.extend({
    HOST: hostSchema,
    PORT: portSettingSchema.default(4000),
    METRICS_HOST: hostSchema,
    METRICS_PORT: portSettingSchema.optional(),
    PUBLIC_URL: baseUrlSettingSchema.optional(),
    TRUST_PROXY: z.string().toLowerCase().transform(parseTrustProxy).default(false),
    SMTP_URL: z
        .string()
        .check(
            escapedPasswordCheck,
            z.url({
                protocol: /^smtps?$/,
                hostname: /./,
                error: 'must be an smtp:// or smtps:// URL with a host',
            }),
        )
        .optional(),
    MAIL_FROM: z
        .string()
        .regex(/^.*[^\s<]@[^\s>]+>?$/, 'must be an address such as Solemap <no-reply@example.com>')
        .optional(),
    LOG_LEVEL: z
        .string()
        .toLowerCase()
        .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
        .default('info'),
});
