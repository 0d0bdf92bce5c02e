import { randomUUID } from 'node:crypto';

import type { Tokens } from '@solemap/core';

import { ApiError } from '../../api-error';
import type { Dependencies, Repositories } from '../../dependencies';
import { generateSecret, hashText } from '../../secrets';
import { addMs, DAY_MS, MINUTE_MS } from '../../time';
import { endPairing } from '../pairings/lifecycle';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

/** The user and the token family behind an access token. */
export interface Principal {
    userId: string;
    familyId: string;
}

interface TokenService {
    authenticateUser(accessToken: string): Promise<Principal>;
    refreshTokens(refreshToken: string): Promise<Tokens>;
    logOut(refreshToken: string): Promise<void>;
}

const issueTokens = async (
    transaction: Repositories,
    { userId, familyId }: Principal,
    parentTokenHash: string | null,
    now: Date,
): Promise<Tokens> => {
    const tokens = { accessToken: generateSecret(), refreshToken: generateSecret() };
    await transaction.tokens.insertPair({
        accessTokenHash: hashText(tokens.accessToken),
        refreshTokenHash: hashText(tokens.refreshToken),
        parentTokenHash,
        familyId,
        userId,
        accessExpiresAt: addMs(now, ACCESS_TOKEN_LIFETIME_MS),
        refreshExpiresAt: addMs(now, REFRESH_TOKEN_LIFETIME_MS),
    });
    return tokens;
};

export const createTokenFamily = async (
    transaction: Repositories,
    userId: string,
    now: Date,
): Promise<Tokens> => {
    const familyId = randomUUID();
    await transaction.tokens.insertFamily({ id: familyId, userId, lastUsedTokenHash: null });
    return issueTokens(transaction, { userId, familyId }, null, now);
};

/** Locks the user, and throws if the token family was revoked after the request authenticated. */
export const lockPrincipal = async (
    transaction: Repositories,
    { userId, familyId }: Principal,
): Promise<void> => {
    await transaction.users.lockUser(userId);
    if (!(await transaction.tokens.lockFamily(familyId))) throw new ApiError('unauthorized');
};

export const createTokenService = ({
    repositories,
    runInTransaction,
    changeNotifier,
    clock,
}: Dependencies): TokenService => ({
    authenticateUser: async (accessToken) => {
        const token = await repositories.tokens.findAccessToken(hashText(accessToken));
        if (!token || token.accessExpiresAt <= clock.now()) throw new ApiError('unauthorized');
        return { userId: token.userId, familyId: token.familyId };
    },

    refreshTokens: async (refreshToken) => {
        const tokenHash = hashText(refreshToken);
        const pair = await repositories.tokens.findRefreshToken(tokenHash);
        const now = clock.now();
        if (!pair || pair.refreshExpiresAt <= now) throw new ApiError('invalid_token');

        const tokens = await runInTransaction(async (transaction) => {
            const family = await transaction.tokens.lockFamily(pair.familyId);
            if (!family) return null;

            // The last used token stays valid beside its children, as their responses may be lost.
            if (![tokenHash, pair.parentTokenHash].includes(family.lastUsedTokenHash)) {
                await transaction.tokens.deleteFamily(family.id);
                return null;
            }
            await transaction.tokens.setLastUsedToken(family.id, tokenHash);
            return issueTokens(transaction, pair, tokenHash, now);
        });
        if (tokens) return tokens;
        changeNotifier.publishChange(pair.userId);
        // Thrown outside the transaction, so that the revocation is committed.
        throw new ApiError('invalid_token');
    },

    logOut: async (refreshToken) => {
        const pair = await repositories.tokens.findRefreshToken(hashText(refreshToken));
        if (!pair) return;
        const { userId, familyId } = pair;
        await runInTransaction(async (transaction) => {
            await transaction.tokens.deleteFamily(familyId);
            const [pairing] = await transaction.pairings.lockUnendedPairings({ userId });
            if (pairing?.familyId === familyId) {
                await endPairing(transaction, pairing, 'user', clock.now());
            }
        });
        changeNotifier.publishChange(userId);
    },
});
