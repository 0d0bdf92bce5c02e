import { ApiError } from '../../api-error';
import type { UserRow } from '../../db/schema';
import type { RateLimiter } from '../../rate-limiter';
import { verifyPassword } from './passwords';

interface LoginAttempt {
    email: string;
    password: string;
    /** `undefined` if no account has `email`. */
    passwordHash: string | undefined;
    clientAddress: string;
}

/** Returns whether the password matches, counting a mismatch against the failed-login limits. */
export const verifyLoginAttempt = async (
    { checkLimit, consumePoint }: RateLimiter,
    { email, password, passwordHash, clientAddress }: LoginAttempt,
): Promise<boolean> => {
    // The salted hash is part of each key, so a new password clears the counts of every address.
    const emailKey = `${email} ${passwordHash}`;
    const applyToLimits = async (operation: RateLimiter['checkLimit']): Promise<void> => {
        await operation('failedLoginsPerEmailAndAddress', `${emailKey} ${clientAddress}`);
        await operation('failedLoginsPerEmail', emailKey);
    };

    await applyToLimits(checkLimit);
    const isMatch = await verifyPassword(passwordHash, password);
    // A match is checked again: concurrent guesses all pass the first check.
    await applyToLimits(isMatch ? checkLimit : consumePoint);
    return isMatch;
};

/** Throws unless `password` is that of the signed-in user. A mismatch counts as a failed login. */
export const requireCurrentPassword = async (
    rateLimiter: RateLimiter,
    { email, passwordHash }: UserRow,
    password: string,
    clientAddress: string,
): Promise<void> => {
    const attempt = { email, passwordHash, password, clientAddress };
    if (await verifyLoginAttempt(rateLimiter, attempt)) return;
    // A 401 would make the app refresh its tokens and replay the request.
    throw new ApiError('invalid_credentials', {
        statusCode: 403,
        message: 'currentPassword is wrong',
    });
};
