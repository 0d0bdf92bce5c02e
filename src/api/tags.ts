import { type Tag, tagListSchema } from '@solemap/core';

import { sendRequest } from './auth-session';

const tagsSchema = tagListSchema.transform((body) => body.tags);

export const fetchTags = (signal?: AbortSignal): Promise<Tag[]> =>
    sendRequest({ method: 'GET', url: '/tags', signal, schema: tagsSchema });
