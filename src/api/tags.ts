import { getTagKey, type Tag, tagListSchema, tagSchema } from '@solemap/core';

import { sendRequest } from './auth-session';
import { ignoreNotFound } from './errors';
import { verifyChange } from './lost-response';

const tagsSchema = tagListSchema.transform((body) => body.tags);

export const fetchTags = (signal?: AbortSignal): Promise<Tag[]> =>
    sendRequest({ method: 'GET', url: '/tags', signal, schema: tagsSchema });

/** If another tag has `name`, the server merges tag `id` into that one and returns it. */
export const renameTag = ({ id, name }: Tag): Promise<Tag> =>
    verifyChange(
        sendRequest({ method: 'PATCH', url: `/tags/${id}`, data: { name }, schema: tagSchema }),
        async () => {
            const tags = await fetchTags();
            const storedTag = tags.find((tag) => tag.id === id);
            if (storedTag) return storedTag.name === name && storedTag;
            return tags.find((tag) => getTagKey(tag.name) === getTagKey(name)) ?? false;
        },
    );

export const deleteTag = (tagId: string): Promise<void> =>
    verifyChange(
        sendRequest({ method: 'DELETE', url: `/tags/${tagId}` }).catch(ignoreNotFound),
        async () => ((await fetchTags()).some(({ id }) => id === tagId) ? false : undefined),
    );
