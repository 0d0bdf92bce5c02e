import { countCodePoints, getTagKey, MAX_TAG_LENGTH, tagNameSchema } from '@solemap/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

/** `tagNameSchema`, with one translated message. */
export const useTagNameSchema = (): z.ZodType<string, string> => {
    const { t } = useTranslation('tags');

    const describeIssue = (text: string): string => {
        if (!getTagKey(text)) return t('error.empty');
        return countCodePoints(text) > MAX_TAG_LENGTH
            ? t('error.tooLong', { max: MAX_TAG_LENGTH })
            : t('error.invalid');
    };

    return z.string().transform((text, context) => {
        const { data: name } = tagNameSchema.safeParse(text);
        if (name === undefined) context.addIssue(describeIssue(text));
        return name ?? z.NEVER;
    });
};
