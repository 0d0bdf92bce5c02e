import {
    type ChangePasswordRequest,
    type ConfirmPasswordResetRequest,
    normalizeNonce,
    RESET_CODE_LIFETIME_MINUTES,
} from '@solemap/core';

import { ApiError, requireFound } from '../../api-error';
import type { Dependencies } from '../../dependencies';
import { generateNonce } from '../../secrets';
import { addMs, MINUTE_MS } from '../../time';
import { verifyLoginAttempt } from './login-attempts';
import { hashPassword, verifyPassword } from './passwords';
import { lockPrincipal, type Principal } from './token-service';

const MAX_RESET_ATTEMPT_COUNT = 5;

interface PasswordService {
    changePassword(
        principal: Principal,
        request: ChangePasswordRequest,
        clientAddress: string,
    ): Promise<void>;
    /** Returns `null` if no account has `email`. */
    createResetCode(email: string, clientAddress: string): Promise<string | null>;
    resetPassword(request: ConfirmPasswordResetRequest, clientAddress: string): Promise<void>;
}

export const createPasswordService = ({
    repositories,
    runInTransaction,
    rateLimiter,
    clock,
}: Dependencies): PasswordService => ({
    changePassword: async (principal, { currentPassword, password }, clientAddress) => {
        const user = requireFound(await repositories.users.findUser(principal.userId));
        const attempt = { ...user, password: currentPassword, clientAddress };
        if (!(await verifyLoginAttempt(rateLimiter, attempt))) {
            // A 401 would make the app refresh its tokens and replay the request.
            throw new ApiError('invalid_credentials', {
                statusCode: 403,
                message: 'currentPassword is wrong',
            });
        }

        const passwordHash = await hashPassword(password);
        await runInTransaction(async (transaction) => {
            await lockPrincipal(transaction, principal);
            await transaction.users.updateUser(user.id, { passwordHash });
            await transaction.resetCodes.deleteCode(user.id);
            await transaction.tokens.deleteUserFamilies(user.id, principal.familyId);
        });
    },

    createResetCode: async (email, clientAddress) => {
        await rateLimiter.consumePoint('resetRequestsPerAddress', clientAddress);
        await rateLimiter.consumePoint('resetRequestsPerEmail', email);
        const resetCode = generateNonce();
        // A code has only 50 bits, so it gets a password's slow hash.
        const codeHash = await hashPassword(resetCode);
        const user = await repositories.users.findUserByEmail(email);
        if (!user) return null;

        await repositories.resetCodes.upsertCode({
            userId: user.id,
            codeHash,
            attemptCount: 0,
            expiresAt: addMs(clock.now(), RESET_CODE_LIFETIME_MINUTES * MINUTE_MS),
        });
        return resetCode;
    },

    resetPassword: async ({ email, resetCode, password }, clientAddress) => {
        await rateLimiter.consumePoint('resetAttemptsPerAddress', clientAddress);
        const user = await repositories.users.findUserByEmail(email);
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
    },
});
