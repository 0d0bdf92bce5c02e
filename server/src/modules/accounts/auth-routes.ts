import {
    authResponseSchema,
    confirmPasswordResetRequestSchema,
    loginRequestSchema,
    passwordResetRequestSchema,
    refreshTokenRequestSchema,
    signUpRequestSchema,
    tokensSchema,
} from '@solemap/core';

import { ApiError } from '../../api-error';
import { negotiateLanguage } from '../../language';
import { getClientAddress } from '../../rate-limiter';
import { describeError, emptyResponseSchema, type RoutePlugin } from '../../routing';
import { createDeletionLogger } from './deletion-log';
import { deliverResetCode } from './reset-delivery';

export const authRoutes: RoutePlugin = async (app, { services }) => {
    const { accounts, tokens, passwords, mailer } = services;
    const logDeletion = createDeletionLogger(app);
    const closeController = new AbortController();
    app.addHook('preClose', async () => closeController.abort());

    app.post(
        '/auth/signup',
        {
            schema: {
                summary: 'Create an account',
                body: signUpRequestSchema,
                response: { 201: authResponseSchema, 409: describeError('email_taken') },
            },
        },
        async ({ body, ip }, reply) =>
            reply.code(201).send(await accounts.signUp(body, getClientAddress(ip))),
    );

    app.post(
        '/auth/login',
        {
            schema: {
                summary: 'Log in, and optionally cancel a deletion request',
                body: loginRequestSchema,
                response: {
                    200: authResponseSchema,
                    401: describeError('invalid_credentials'),
                    403: describeError('deletion_pending'),
                },
            },
        },
        ({ body, ip }) => accounts.logIn(body, getClientAddress(ip), logDeletion),
    );

    app.post(
        '/auth/refresh',
        {
            schema: {
                summary: 'Exchange a refresh token for new tokens',
                body: refreshTokenRequestSchema,
                response: { 200: tokensSchema, 401: describeError('invalid_token') },
            },
        },
        ({ body }) => tokens.refreshTokens(body.refreshToken),
    );

    app.post(
        '/auth/logout',
        {
            schema: {
                summary: 'Revoke a token family and end the pairing that it created',
                body: refreshTokenRequestSchema,
                response: { 204: emptyResponseSchema },
            },
        },
        async ({ body }, reply) => reply.code(204).send(await tokens.logOut(body.refreshToken)),
    );

    app.post(
        '/auth/password-resets',
        {
            schema: {
                summary: 'Mail a reset code in the language of Accept-Language',
                body: passwordResetRequestSchema,
                response: { 202: emptyResponseSchema, 503: describeError('mail_unavailable') },
            },
        },
        async ({ body: { email }, headers, ip, log }, reply) => {
            if (!mailer) throw new ApiError('mail_unavailable');
            const code = await passwords.createResetCode(email, getClientAddress(ip));
            // Not awaited: SMTP's delay or failure would reveal that the account exists.
            deliverResetCode(
                { mailer, passwords, log, signal: closeController.signal },
                { email, code, language: negotiateLanguage(headers['accept-language']) },
            ).catch((error: unknown) => log.error({ err: error }, 'Reset mail delivery failed'));
            return reply.code(202).send();
        },
    );

    app.post(
        '/auth/password-resets/confirm',
        {
            schema: {
                summary: 'Set a new password with a reset code, and revoke every token',
                body: confirmPasswordResetRequestSchema,
                response: { 204: emptyResponseSchema, 400: describeError('invalid_reset_code') },
            },
        },
        async ({ body, ip }, reply) =>
            reply.code(204).send(await passwords.resetPassword(body, getClientAddress(ip))),
    );
};
