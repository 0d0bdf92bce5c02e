import type {
    AuthResponse,
    ChangePasswordRequest,
    ConfirmPasswordResetRequest,
    DeletionResponse,
    ExportFormat,
    ExportResponse,
    LoginRequest,
    PasswordResetRequest,
    SignUpRequest,
    UpdateUserRequest,
    User,
} from '@solemap/core';

import { getAuthorizedClient } from './auth-session';
import { publicClient } from './http-client';

export const createAccount = async (body: SignUpRequest): Promise<AuthResponse> =>
    (await publicClient.post('/auth/signup', body)).data;

export const authenticateUser = async (body: LoginRequest): Promise<AuthResponse> =>
    (await publicClient.post('/auth/login', body)).data;

export const requestPasswordReset = async (body: PasswordResetRequest): Promise<void> => {
    await publicClient.post('/auth/password-resets', body);
};

export const confirmPasswordReset = async (body: ConfirmPasswordResetRequest): Promise<void> => {
    await publicClient.post('/auth/password-resets/confirm', body);
};

export const fetchUser = async (signal: AbortSignal): Promise<User> =>
    (await getAuthorizedClient().get('/me', { signal })).data;

export const updateUser = async (body: UpdateUserRequest): Promise<User> =>
    (await getAuthorizedClient().patch('/me', body)).data;

export const changePassword = async (body: ChangePasswordRequest): Promise<void> => {
    await getAuthorizedClient().put('/me/password', body);
};

export const requestDeletion = async (): Promise<DeletionResponse> =>
    (await getAuthorizedClient().post('/me/deletion', {})).data;

export const createExport = async (format: ExportFormat): Promise<ExportResponse> =>
    (await getAuthorizedClient().post('/me/exports', { format })).data;
