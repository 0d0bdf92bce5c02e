import type { ChangeEmailRequest, UpdateUserRequest, User } from '@solemap/core';
import {
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import { changeEmail, fetchUser, updateUser } from '@/api/accounts';
import { clearUnconfirmedErasure } from '@/stores/auth';

import { createPersistedQuery, setCachedData } from './cache';
import { queryClient } from './client';
import { queryKeys } from './keys';

const userQuery = createPersistedQuery(queryKeys.user, async ({ signal }) => {
    const user = await fetchUser(signal);
    // The tokens are valid, so a deletion request that is no longer in flight was not applied.
    if (!queryClient.isMutating()) clearUnconfirmedErasure();
    return user;
});

export const useUser = (): UseQueryResult<User> => useQuery(userQuery);

const useUserMutation = <Body>(
    mutationFn: (body: Body) => Promise<User>,
): UseMutationResult<User, Error, Body> =>
    useMutation({
        mutationFn,
        // Each response is the whole user, so two that crossed would undo the later change.
        scope: { id: 'user' },
        onSuccess: (user) => setCachedData(queryKeys.user, user),
    });

export const useUpdateUser = (): UseMutationResult<User, Error, UpdateUserRequest> =>
    useUserMutation(updateUser);

export const useChangeEmail = (): UseMutationResult<User, Error, ChangeEmailRequest> =>
    useUserMutation(changeEmail);
