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
