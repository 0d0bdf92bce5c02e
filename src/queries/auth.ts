import type { AuthResponse, LoginRequest, SignUpRequest } from '@solemap/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { authenticateUser, createAccount } from '@/api/accounts';
import { startAuthSession } from '@/api/auth-session';

import { setCachedData } from './cache';
import { queryKeys } from './keys';

const completeSignIn = async (response: AuthResponse): Promise<void> => {
    await startAuthSession(response);
    setCachedData(queryKeys.user, response.user);
};

export const useSignIn = (): UseMutationResult<AuthResponse, Error, LoginRequest> =>
    useMutation({ mutationFn: authenticateUser, onSuccess: completeSignIn });

export const useSignUp = (): UseMutationResult<AuthResponse, Error, SignUpRequest> =>
    useMutation({ mutationFn: createAccount, onSuccess: completeSignIn });
