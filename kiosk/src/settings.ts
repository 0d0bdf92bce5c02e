import { homedir } from 'node:os';
import { join } from 'node:path';

import {
    baseUrlSettingSchema,
    DEFAULT_LANGUAGE,
    LANGUAGES,
    portSettingSchema,
} from '@solemap/core';
import * as z from 'zod';

export const kioskSettingsSchema = z.object({
    SOLEMAP_URL: baseUrlSettingSchema.refine(
        (url) => !/^\w+:\/\/[^/]*@/.test(url),
        'must be a URL without a user name or a password',
    ),
    KIOSK_KEY: z
        .string('must be the key that "kiosk create" printed on the server, without quotes')
        .regex(/^[\w.~+/=-]+$/),
    KIOSK_DATA_DIR: z.string().default(() => join(homedir(), '.local/state/solemap-kiosk')),
    KIOSK_LANGUAGE: z
        .string()
        .toLowerCase()
        // Accepts a locale such as de-AT or ko_KR.UTF-8.
        .overwrite((locale) => locale.split(/[-_.]/)[0])
        .pipe(z.enum(LANGUAGES, `must be one of ${LANGUAGES.join(', ')}`))
        .default(DEFAULT_LANGUAGE),
    PORT: portSettingSchema.default(4100),
});
