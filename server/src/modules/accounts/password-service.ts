import {
    type ChangePasswordRequest,
    type ConfirmPasswordResetRequest,
    normalizeNonce,
    RESET_CODE_LIFETIME_MINUTES,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { ResetCodeRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { generateNonce } from '../../secrets';
import { addMs, MINUTE_MS } from '../../time';
import { findAccountByEmail } from './deletion';
import { requireCurrentPassword } from './login-attempts';
import { hashPassword, verifyPassword } from './passwords';
import { lockPrincipal, type Principal } from './token-service';

const MAX_RESET_ATTEMPT_COUNT = 5;

export interface IssuedResetCode extends ResetCodeRow {
    resetCode: string;
    isDeletionPending: boolean;
}

export interface PasswordService {
    changePassword(
        principal: Principal,
        request: ChangePasswordRequest,
        clientAddress: string,
    ): Promise<void>;
    /** Returns `null` if no account has `email`. */
    createResetCode(email: string, clientAddress: string): Promise<IssuedResetCode | null>;
    /** Returns `false` once `code` has expired, or was used, replaced or revoked. */
    isResetCodeValid(code: IssuedResetCode): Promise<boolean>;
    /** Takes a request whose mail was not sent off the limit of `email`. */
    refundResetRequest(email: string): Promise<void>;
    resetPassword(request: ConfirmPasswordResetRequest, clientAddress: string): Promise<void>;
}

export const createPasswordService = ({
    repositories,
    runInTransaction,
    changeNotifier,
    rateLimiter,
    clock,
}: Dependencies): PasswordService => ({
    changePassword: async (principal, { currentPassword, password }, clientAddress) => {
        const user = requireFound(await repositories.users.findUser(principal.userId));
        await requireCurrentPassword(rateLimiter, user, currentPassword, clientAddress);

        const passwordHash = await hashPassword(password);
        await runInTransaction(async (transaction) => {
            await lockPrincipal(transaction, principal);
            await transaction.users.updateUser(user.id, { passwordHash });
            await transaction.resetCodes.deleteCode(user.id);
            await transaction.tokens.deleteUserFamilies(user.id, principal.familyId);
        });
        changeNotifier.publishChange(user.id);
    },

    createResetCode: async (email, clientAddress) => {
        await rateLimiter.consumePoint('resetRequestsPerAddress', clientAddress);
        // `consumePoint` also counts a request that it refuses, which nothing would refund.
        await rateLimiter.checkLimit('resetRequestsPerEmail', email);
        await rateLimiter.consumePoint('resetRequestsPerEmail', email);
        const resetCode = generateNonce();
        // A code has only 50 bits, so it gets a password's slow hash.
        const codeHash = await hashPassword(resetCode);
        const account = await findAccountByEmail(repositories, email, clock.now());
        if (!account) return null;

        return runInTransaction(async (transaction) => {
            // A concurrent change of the e-mail must leave no code for the old address.
            const user = await transaction.users.lockUser(account.id);
            if (user?.email !== email) return null;
            const row = {
                userId: user.id,
                codeHash,
                attemptCount: 0,
                expiresAt: addMs(clock.now(), RESET_CODE_LIFETIME_MINUTES * MINUTE_MS),
            };
            await transaction.resetCodes.upsertCode(row);
            return { ...row, resetCode, isDeletionPending: user.deletionRequestedAt !== null };
        });
    },

    isResetCodeValid: async ({ userId, codeHash, expiresAt }) =>
        expiresAt > clock.now() &&
        (await repositories.resetCodes.findCode(userId))?.codeHash === codeHash,

    refundResetRequest: (email) => rateLimiter.refundPoint('resetRequestsPerEmail', email),

    resetPassword: async ({ email, resetCode, password }, clientAddress) => {
        await rateLimiter.consumePoint('resetAttemptsPerAddress', clientAddress);
        const user = await findAccountByEmail(repositories, email, clock.now());
        const code = user && (await repositories.resetCodes.incrementAttemptCount(user.id));
        const isMatch = await verifyPassword(code?.codeHash, normalizeNonce(resetCode) ?? '');
        if (
            !code ||
            !isMatch ||
            code.attemptCount > MAX_RESET_ATTEMPT_COUNT ||
            code.expiresAt <= clock.now()
        ) {
            throw new ApiError('invalid_reset_code');
        }

        const passwordHash = await hashPassword(password);
        await runInTransaction(async (transaction) => {
            await transaction.users.updateUser(code.userId, { passwordHash });
            // A concurrent request may have used or replaced the code.
            const deletedCode = await transaction.resetCodes.deleteCode(code.userId);
            if (deletedCode?.codeHash !== code.codeHash) throw new ApiError('invalid_reset_code');
            await transaction.tokens.deleteUserFamilies(code.userId);
        });
        changeNotifier.publishChange(code.userId);
    },
});
