import * as z from 'zod';

import { MAX_TAG_LENGTH, MAX_TAGS_PER_SET } from './limits';
import { createStoredTextSchema, idSchema } from './primitives';

/** Soft hyphen, zero-width space, direction marks and word joiner, which pasted text may hold. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060]/g;

const normalizeTagName = (name: string): string =>
    name.replace(INVISIBLE_CHARACTER_PATTERN, '').normalize('NFC').replace(/\s+/g, ' ').trim();

/** Names with the same key are one tag. The case round trip folds ß to ss, and İ and ı to i. */
export const getTagKey = (name: string): string =>
    normalizeTagName(
        name
            .normalize('NFKC')
            .toLowerCase()
            .toUpperCase()
            .toLowerCase()
            .replace(/i\u0307/g, 'i'),
    );

export const tagNameSchema = createStoredTextSchema(
    MAX_TAG_LENGTH,
    z.string().overwrite(normalizeTagName).min(1, 'Must not be empty'),
);

const removeDuplicateTags = (names: string[]): string[] => {
    const keys = names.map(getTagKey);
    return names.filter((_name, index) => keys.indexOf(keys[index]) === index);
};

export const tagNamesSchema = z
    .array(tagNameSchema)
    .overwrite(removeDuplicateTags)
    .max(MAX_TAGS_PER_SET, `Must have at most ${MAX_TAGS_PER_SET} tags`);

export const tagSchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'Tag' });
export type Tag = z.infer<typeof tagSchema>;

export const tagListSchema = z.object({ tags: z.array(tagSchema) });

export const updateTagRequestSchema = z.object({ name: tagNameSchema });
