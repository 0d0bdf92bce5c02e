import {
    type AuthResponse,
    type ChangeEmailRequest,
    type ChangePasswordRequest,
    type ConfirmPasswordResetRequest,
    type DeletionResponse,
    deletionResponseSchema,
    type ExportRequest,
    type ExportResponse,
    exportResponseSchema,
    type LoginRequest,
    type PasswordResetRequest,
    type SignUpRequest,
    type UpdateUserRequest,
    type User,
} from '@solemap/core';

import { sendPublicRequest, sendRequest } from './auth-session';
import { verifyUpdate } from './lost-response';
import { responseSchemas } from './response-schemas';

export const createAccount = (data: SignUpRequest): Promise<AuthResponse> =>
    sendPublicRequest({ method: 'POST', url: '/auth/signup', data, schema: responseSchemas.auth });

export const authenticateUser = (data: LoginRequest): Promise<AuthResponse> =>
    sendPublicRequest({ method: 'POST', url: '/auth/login', data, schema: responseSchemas.auth });

export const requestPasswordReset = (data: PasswordResetRequest): Promise<void> =>
    sendPublicRequest({ method: 'POST', url: '/auth/password-resets', data });

export const confirmPasswordReset = (data: ConfirmPasswordResetRequest): Promise<void> =>
    sendPublicRequest({ method: 'POST', url: '/auth/password-resets/confirm', data });

export const fetchUser = (signal?: AbortSignal): Promise<User> =>
    sendRequest({ method: 'GET', url: '/me', signal, schema: responseSchemas.user });

export const updateUser = (data: UpdateUserRequest): Promise<User> =>
    verifyUpdate(
        sendRequest({ method: 'PATCH', url: '/me', data, schema: responseSchemas.user }),
        data,
        fetchUser,
    );

export const changeEmail = (data: ChangeEmailRequest): Promise<User> =>
    verifyUpdate(
        sendRequest({ method: 'POST', url: '/me/email', data, schema: responseSchemas.user }),
        { email: data.email },
        fetchUser,
    );

export const changePassword = (data: ChangePasswordRequest): Promise<void> =>
    sendRequest({ method: 'PUT', url: '/me/password', data });

export const requestDeletion = (): Promise<DeletionResponse> =>
    sendRequest({ method: 'POST', url: '/me/deletion', data: {}, schema: deletionResponseSchema });

export const createExport = (data: ExportRequest): Promise<ExportResponse> =>
    sendRequest({
        method: 'POST',
        url: '/me/exports',
        data,
        schema: exportResponseSchema,
    });
