import {
    changeEmailRequestSchema,
    changePasswordRequestSchema,
    deletionResponseSchema,
    updateUserRequestSchema,
    userSchema,
} from '@solemap/core';

import { getClientAddress } from '../../rate-limiter';
import { describeError, emptyResponseSchema, type RoutePlugin } from '../../routing';
import { createDeletionLogger } from './deletion-log';

export const profileRoutes: RoutePlugin = async (app, { services: { accounts, passwords } }) => {
    const logDeletion = createDeletionLogger(app);

    app.get(
        '/me',
        { schema: { summary: 'Read the profile', response: { 200: userSchema } } },
        ({ principal }) => accounts.getUser(principal.userId),
    );

    app.patch(
        '/me',
        {
            schema: {
                summary: 'Change the profile',
                body: updateUserRequestSchema,
                response: { 200: userSchema },
            },
        },
        ({ principal, body }) => accounts.updateUser(principal.userId, body),
    );

    app.post(
        '/me/email',
        {
            schema: {
                summary: 'Change the e-mail, and revoke a reset code that was sent to the old one',
                body: changeEmailRequestSchema,
                response: {
                    200: userSchema,
                    403: describeError('invalid_credentials'),
                    409: describeError('email_taken'),
                },
            },
        },
        ({ principal, body, ip }) => accounts.changeEmail(principal, body, getClientAddress(ip)),
    );

    app.put(
        '/me/password',
        {
            schema: {
                summary: 'Change the password, and revoke the other token families',
                body: changePasswordRequestSchema,
                response: { 204: emptyResponseSchema, 403: describeError('invalid_credentials') },
            },
        },
        async ({ principal, body, ip }, reply) =>
            reply
                .code(204)
                .send(await passwords.changePassword(principal, body, getClientAddress(ip))),
    );

    app.post(
        '/me/deletion',
        {
            schema: {
                summary: 'Request erasure of the account, and revoke every token',
                response: { 202: deletionResponseSchema },
            },
        },
        async ({ principal }, reply) =>
            reply.code(202).send(await accounts.requestDeletion(principal, logDeletion)),
    );
};
