import type {
    AuthResponse,
    ChangePasswordRequest,
    ConfirmPasswordResetRequest,
    DeletionResponse,
    LoginRequest,
    PasswordResetRequest,
    SignUpRequest,
} from '@solemap/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
    authenticateUser,
    changePassword,
    confirmPasswordReset,
    createAccount,
    requestDeletion,
    requestPasswordReset,
} from '@/api/accounts';
import { signOut, startAuthSession } from '@/api/auth-session';

import { setCachedData } from './cache';
import { queryKeys } from './keys';

const completeSignIn = async (response: AuthResponse): Promise<void> => {
    await startAuthSession(response);
    setCachedData(queryKeys.user, response.user);
};

/** `onSignedIn` runs although its caller has unmounted by then, unlike a callback of `mutate`. */
export const useSignIn = (
    onSignedIn?: () => void,
): UseMutationResult<AuthResponse, Error, LoginRequest> =>
    useMutation({
        mutationFn: authenticateUser,
        onSuccess: async (response) => {
            await completeSignIn(response);
            onSignedIn?.();
        },
    });

export const useSignUp = (): UseMutationResult<AuthResponse, Error, SignUpRequest> =>
    useMutation({ mutationFn: createAccount, onSuccess: completeSignIn });

export const useRequestPasswordReset = (): UseMutationResult<void, Error, PasswordResetRequest> =>
    useMutation({ mutationFn: requestPasswordReset });

export const useConfirmPasswordReset = (): UseMutationResult<
    void,
    Error,
    ConfirmPasswordResetRequest
> => useMutation({ mutationFn: confirmPasswordReset });

export const useChangePassword = (): UseMutationResult<void, Error, ChangePasswordRequest> =>
    useMutation({ mutationFn: changePassword });

export const useRequestDeletion = (): UseMutationResult<DeletionResponse, Error, void> =>
    useMutation({
        mutationFn: requestDeletion,
        onSuccess: ({ erasureAt }) => signOut({ kind: 'deletion', erasureAt }),
    });
