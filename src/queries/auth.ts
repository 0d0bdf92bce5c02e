import {
    type AuthResponse,
    type ChangePasswordRequest,
    type ConfirmPasswordResetRequest,
    type DeletionResponse,
    ERASURE_DELAY_DAYS,
    type LoginRequest,
    type PasswordResetRequest,
    type SignUpRequest,
} from '@solemap/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import {
    authenticateUser,
    changePassword,
    confirmPasswordReset,
    createAccount,
    fetchUser,
    requestDeletion,
    requestPasswordReset,
} from '@/api/accounts';
import { signOut, startAuthSession } from '@/api/auth-session';
import { hasErrorCode } from '@/api/errors';
import { UnconfirmedChangeError, verifyChange } from '@/api/lost-response';
import { clearUnconfirmedErasure, setUnconfirmedErasure } from '@/stores/auth';

import { invalidateCachedData, setCachedData } from './cache';
import { queryKeys } from './keys';

const ERASURE_DELAY_MS = ERASURE_DELAY_DAYS * 24 * 60 * 60_000;

/** For a change that the server refuses once it has been applied. See `verifyChange`. */
const useVerifiedRequest = <Body, Data>(
    sendChange: (body: Body) => Promise<Data>,
    fetchResult: (body: NoInfer<Body>) => Promise<NoInfer<Data> | false>,
): ((body: Body) => Promise<Data>) => {
    const isRepeatRef = useRef(false);
    return (body) =>
        verifyChange(sendChange(body), () => fetchResult(body), isRepeatRef.current).catch(
            (error: unknown) => {
                if (error instanceof UnconfirmedChangeError) isRepeatRef.current = true;
                throw error;
            },
        );
};

/** A password that the server refuses was not stored. */
const catchWrongPassword = (error: unknown): false => {
    if (hasErrorCode(error, 'invalid_credentials')) return false;
    throw error;
};

/** Resolves to `false` unless the account has `password`. The tokens of the login are not kept. */
const checkPassword = async ({ email, password }: LoginRequest): Promise<false | undefined> => {
    try {
        await authenticateUser({ email, password });
    } catch (error) {
        if (!hasErrorCode(error, 'deletion_pending')) return catchWrongPassword(error);
    }
};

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
    useMutation({
        mutationFn: useVerifiedRequest(createAccount, ({ email, password }) =>
            authenticateUser({ email, password }).catch(catchWrongPassword),
        ),
        onSuccess: completeSignIn,
    });

export const useRequestPasswordReset = (): UseMutationResult<void, Error, PasswordResetRequest> =>
    useMutation({ mutationFn: requestPasswordReset });

export const useConfirmPasswordReset = (): UseMutationResult<
    void,
    Error,
    ConfirmPasswordResetRequest
> =>
    useMutation({
        mutationFn: useVerifiedRequest(confirmPasswordReset, checkPassword),
    });

export const useChangePassword = (): UseMutationResult<void, Error, ChangePasswordRequest> =>
    useMutation({
        mutationFn: useVerifiedRequest(changePassword, async ({ password }) =>
            checkPassword({ email: (await fetchUser()).email, password }),
        ),
    });

/** The request revokes the tokens. A call that finds them revoked signs out with its notice. */
const requestVerifiedDeletion = async (): Promise<DeletionResponse> => {
    // Tokens that were revoked earlier, for another reason, must not read as a deletion.
    await fetchUser();
    setUnconfirmedErasure(new Date(Date.now() + ERASURE_DELAY_MS).toISOString());
    return verifyChange(requestDeletion(), () => fetchUser().then(() => false));
};

export const useRequestDeletion = (): UseMutationResult<DeletionResponse, Error, void> =>
    useMutation({
        mutationFn: requestVerifiedDeletion,
        onSuccess: ({ erasureAt }) => signOut({ kind: 'deletion', erasureAt }),
        onError: (error) => {
            if (error instanceof UnconfirmedChangeError) invalidateCachedData(queryKeys.user);
            else clearUnconfirmedErasure();
        },
    });
