import { randomUUID } from 'node:crypto';

import {
    type AuthResponse,
    type ChangeEmailRequest,
    type DeletionResponse,
    type LoginRequest,
    type SignUpRequest,
    type UpdateUserRequest,
    type User,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { addMs } from '../../time';
import { recordBodyWeight } from '../pairings/setup';
import { ERASURE_DELAY_MS, isErasureDue, markForDeletion, releaseEmail } from './deletion';
import type { DeletionLogger } from './deletion-log';
import { requireCurrentPassword, verifyLoginAttempt } from './login-attempts';
import { hashPassword } from './passwords';
import { createTokenFamily, lockPrincipal, type Principal } from './token-service';

interface AccountService {
    signUp(request: SignUpRequest, clientAddress: string): Promise<AuthResponse>;
    logIn(
        request: LoginRequest,
        clientAddress: string,
        logDeletion: DeletionLogger,
    ): Promise<AuthResponse>;
    getUser(userId: string): Promise<User>;
    updateUser(userId: string, changes: UpdateUserRequest): Promise<User>;
    changeEmail(
        principal: Principal,
        request: ChangeEmailRequest,
        clientAddress: string,
    ): Promise<User>;
    requestDeletion(principal: Principal, logDeletion: DeletionLogger): Promise<DeletionResponse>;
}

export const toUser = (row: UserRow): User => ({
    id: row.id,
    email: row.email,
    displayName: row.displayName || null,
    unit: row.unit,
    bodyWeightKg: row.bodyWeightKg,
    focus: row.focus,
    createdAt: row.createdAt.toISOString(),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
});

export const createAccountService = ({
    repositories,
    runInTransaction,
    changeNotifier,
    rateLimiter,
    clock,
}: Dependencies): AccountService => ({
    signUp: async ({ email, password, displayName = null }, clientAddress) => {
        await rateLimiter.consumePoint('signUpsPerAddress', clientAddress);
        const user: UserRow = {
            id: randomUUID(),
            email,
            passwordHash: await hashPassword(password),
            displayName,
            unit: 'kg',
            bodyWeightKg: null,
            focus: null,
            createdAt: clock.now(),
            deletionRequestedAt: null,
        };
        return runInTransaction(async (transaction) => {
            await releaseEmail(transaction, email, user.createdAt);
            if (!(await transaction.users.insertUser(user))) throw new ApiError('email_taken');
            const tokens = await createTokenFamily(transaction, user.id, user.createdAt);
            return { ...tokens, user: toUser(user) };
        });
    },

    logIn: async ({ email, password, cancelDeletion }, clientAddress, logDeletion) => {
        const account = await repositories.users.findUserByEmail(email);
        const passwordHash = account?.passwordHash;
        const attempt = { email, password, passwordHash, clientAddress };
        if (!(await verifyLoginAttempt(rateLimiter, attempt)) || !account) {
            throw new ApiError('invalid_credentials');
        }

        return runInTransaction(async (transaction) => {
            // The row may have changed while the password was verified.
            const user = await transaction.users.lockUser(account.id);
            const now = clock.now();
            if (!user || user.passwordHash !== passwordHash || isErasureDue(user, now)) {
                throw new ApiError('invalid_credentials');
            }
            if (user.deletionRequestedAt) {
                if (!cancelDeletion) throw new ApiError('deletion_pending');
                await transaction.users.updateUser(user.id, { deletionRequestedAt: null });
                // Before the commit: a restore must never miss a cancellation, even after a crash.
                logDeletion({ event: 'deletionCanceled', userId: user.id, occurredAt: now });
            }
            const tokens = await createTokenFamily(transaction, user.id, now);
            return { ...tokens, user: toUser({ ...user, deletionRequestedAt: null }) };
        });
    },

    getUser: async (userId) => toUser(requireFound(await repositories.users.findUser(userId))),

    updateUser: (userId, changes) =>
        runInTransaction(async (transaction) => {
            const user =
                Object.keys(changes).length === 0
                    ? await transaction.users.findUser(userId)
                    : await transaction.users.updateUser(userId, changes);
            if (changes.bodyWeightKg !== undefined) {
                await recordBodyWeight(transaction, userId, changes.bodyWeightKg, clock.now());
            }
            return toUser(requireFound(user));
        }),

    changeEmail: async (principal, { email, currentPassword }, clientAddress) => {
        const user = requireFound(await repositories.users.findUser(principal.userId));
        await requireCurrentPassword(rateLimiter, user, currentPassword, clientAddress);
        // `email_taken` reveals an account as a sign-up does, so the two share a limit.
        await rateLimiter.consumePoint('signUpsPerAddress', clientAddress);
        return runInTransaction(async (transaction) => {
            await lockPrincipal(transaction, principal);
            await releaseEmail(transaction, email, clock.now());
            if (!(await transaction.users.setEmail(user.id, email))) {
                throw new ApiError('email_taken');
            }
            // The code went to the old address, which may be someone else's.
            await transaction.resetCodes.deleteCode(user.id);
            return toUser(requireFound(await transaction.users.findUser(user.id)));
        });
    },

    requestDeletion: async (principal, logDeletion) => {
        const { userId } = principal;
        const requestedAt = await runInTransaction(async (transaction) => {
            await lockPrincipal(transaction, principal);
            const now = clock.now();
            await markForDeletion(transaction, userId, now);
            return now;
        });
        logDeletion({ event: 'deletionRequested', userId, occurredAt: requestedAt });
        changeNotifier.publishChange(userId);
        return { erasureAt: addMs(requestedAt, ERASURE_DELAY_MS).toISOString() };
    },
});
