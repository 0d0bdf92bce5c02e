import * as z from 'zod';

import { timeZoneSchema } from './accounts';
import { LANGUAGES } from './primitives';

const isSupportedLanguageTag = (tag: string): boolean => {
    try {
        const [language] = Intl.getCanonicalLocales(tag)[0].split('-');
        return LANGUAGES.some((supportedLanguage) => supportedLanguage === language);
    } catch {
        return false;
    }
};

export const shareLinkRequestSchema = z.object({
    language: z
        .string()
        .trim()
        .max(100)
        .refine(isSupportedLanguageTag, `Must be ${LANGUAGES.join(', ')}, or a tag such as en-GB`)
        .nullish()
        .describe('A region sets the date and number formats. The default is Accept-Language'),
    timeZone: timeZoneSchema
        .nullish()
        .describe('It applies to sets without utcOffsetMinutes. The default is UTC'),
    uses24hourClock: z.boolean().nullish().describe('The default follows language'),
});
export type ShareLinkRequest = z.infer<typeof shareLinkRequestSchema>;

export const shareLinkResponseSchema = z.object({ url: z.string() });
