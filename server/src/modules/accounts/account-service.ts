import { randomUUID } from 'node:crypto';

import {
    type AuthResponse,
    type DeletionResponse,
    ERASURE_DELAY_DAYS,
    type LoginRequest,
    type SignUpRequest,
    type UpdateUserRequest,
    type User,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { addMs, DAY_MS, getElapsedMs } from '../../time';
import { endPairing } from '../pairings/lifecycle';
import { verifyLoginAttempt } from './login-attempts';
import { hashPassword } from './passwords';
import { createTokenFamily, lockPrincipal, type Principal } from './token-service';

/** The time in which a login can cancel a deletion request. */
export const ERASURE_DELAY_MS = ERASURE_DELAY_DAYS * DAY_MS;

interface AccountService {
    signUp(request: SignUpRequest, clientAddress: string): Promise<AuthResponse>;
    logIn(request: LoginRequest, clientAddress: string): Promise<AuthResponse>;
    getUser(userId: string): Promise<User>;
    updateUser(userId: string, changes: UpdateUserRequest): Promise<User>;
    requestDeletion(principal: Principal): Promise<DeletionResponse>;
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
            if (!(await transaction.users.insertUser(user))) throw new ApiError('email_taken');
            const tokens = await createTokenFamily(transaction, user.id, user.createdAt);
            return { ...tokens, user: toUser(user) };
        });
    },

    logIn: async ({ email, password, cancelDeletion }, clientAddress) => {
        const account = await repositories.users.findUserByEmail(email);
        const passwordHash = account?.passwordHash;
        const attempt = { email, password, passwordHash, clientAddress };
        if (!(await verifyLoginAttempt(rateLimiter, attempt)) || !account) {
            throw new ApiError('invalid_credentials');
        }

        return runInTransaction(async (transaction) => {
            // The row may have changed while the password was verified.
            const user = await transaction.users.lockUser(account.id);
            if (!user || user.passwordHash !== passwordHash) {
                throw new ApiError('invalid_credentials');
            }
            const now = clock.now();
            if (user.deletionRequestedAt) {
                if (getElapsedMs(user.deletionRequestedAt, now) >= ERASURE_DELAY_MS) {
                    throw new ApiError('invalid_credentials');
                }
                if (!cancelDeletion) throw new ApiError('deletion_pending');
                await transaction.users.updateUser(user.id, { deletionRequestedAt: null });
            }
            const tokens = await createTokenFamily(transaction, user.id, now);
            return { ...tokens, user: toUser({ ...user, deletionRequestedAt: null }) };
        });
    },

    getUser: async (userId) => toUser(requireFound(await repositories.users.findUser(userId))),

    updateUser: async (userId, changes) => {
        const user =
            Object.keys(changes).length === 0
                ? await repositories.users.findUser(userId)
                : await repositories.users.updateUser(userId, changes);
        return toUser(requireFound(user));
    },

    requestDeletion: async (principal) => {
        const { userId } = principal;
        const requestedAt = await runInTransaction(async (transaction) => {
            await lockPrincipal(transaction, principal);
            const now = clock.now();
            await transaction.users.updateUser(userId, { deletionRequestedAt: now });
            await transaction.tokens.deleteUserFamilies(userId);
            const [pairing] = await transaction.pairings.lockUnendedPairings({ userId });
            if (pairing) await endPairing(transaction, pairing, 'user', now);
            return now;
        });
        changeNotifier.publishChange(userId);
        return { erasureAt: addMs(requestedAt, ERASURE_DELAY_MS).toISOString() };
    },
});
