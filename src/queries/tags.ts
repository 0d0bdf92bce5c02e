import type { Tag } from '@solemap/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchTags } from '@/api/tags';

import { createPersistedQuery } from './cache';
import { queryKeys } from './keys';

/** The user's tags, by name. */
export const useTags = (): UseQueryResult<Tag[]> =>
    useQuery(createPersistedQuery(queryKeys.tags, ({ signal }) => fetchTags(signal)));
