import type { UpdateUserRequest, User } from '@solemap/core';
import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { fetchUser, updateUser } from '@/api/accounts';

import { createPersistedQuery, setCachedData } from './cache';
import { queryKeys } from './keys';

const userQuery = createPersistedQuery(queryKeys.user, ({ signal }) => fetchUser(signal));

export const useUser = (): UseQueryResult<User> => useQuery(userQuery);

export const useUpdateUser = (): UseMutationResult<User, Error, UpdateUserRequest> =>
    useMutation({
        mutationFn: updateUser,
        // Each response is the whole user, so two that crossed would undo the later change.
        scope: { id: 'user' },
        onSuccess: (user) => setCachedData(queryKeys.user, user),
    });
