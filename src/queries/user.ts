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
        onSuccess: (user) => setCachedData(queryKeys.user, user),
    });
