import { and, eq, ne } from 'drizzle-orm';

import { createBatchLookup } from '../../db/batch-lookup';
import { type Database, getFirstRow } from '../../db/database';
import { tokenFamilies, type TokenFamilyRow, type TokenPairRow, tokenPairs } from '../../db/schema';

type AccessToken = Pick<TokenPairRow, 'userId' | 'familyId' | 'accessExpiresAt'>;

export interface TokenRepository {
    insertFamily(family: TokenFamilyRow): Promise<void>;
    lockFamily(familyId: string): Promise<TokenFamilyRow | undefined>;
    setLastUsedToken(familyId: string, lastUsedTokenHash: string): Promise<void>;
    deleteFamily(familyId: string): Promise<void>;
    deleteUserFamilies(userId: string, exceptFamilyId?: string): Promise<void>;
    insertPair(pair: TokenPairRow): Promise<void>;
    findAccessToken(accessTokenHash: string): Promise<AccessToken | undefined>;
    findRefreshToken(refreshTokenHash: string): Promise<TokenPairRow | undefined>;
}

export const createTokenRepository = (db: Database): TokenRepository => ({
    insertFamily: async (family) => {
        await db.insert(tokenFamilies).values(family);
    },
    lockFamily: (familyId) =>
        db
            .select()
            .from(tokenFamilies)
            .where(eq(tokenFamilies.id, familyId))
            .for('no key update')
            .then(getFirstRow),
    setLastUsedToken: async (familyId, lastUsedTokenHash) => {
        await db
            .update(tokenFamilies)
            .set({ lastUsedTokenHash })
            .where(eq(tokenFamilies.id, familyId));
    },
    deleteFamily: async (familyId) => {
        await db.delete(tokenFamilies).where(eq(tokenFamilies.id, familyId));
    },
    deleteUserFamilies: async (userId, exceptFamilyId) => {
        const isNotExcepted = exceptFamilyId ? ne(tokenFamilies.id, exceptFamilyId) : undefined;
        await db.delete(tokenFamilies).where(and(eq(tokenFamilies.userId, userId), isNotExcepted));
    },
    insertPair: async (pair) => {
        await db.insert(tokenPairs).values(pair);
    },
    findAccessToken: createBatchLookup(db, {
        name: 'find_access_tokens',
        keyType: 'text',
        selectRow: (accessTokenHash) =>
            db
                .select({
                    userId: tokenPairs.userId,
                    familyId: tokenPairs.familyId,
                    accessExpiresAt: tokenPairs.accessExpiresAt,
                })
                .from(tokenPairs)
                .where(eq(tokenPairs.accessTokenHash, accessTokenHash))
                .limit(1),
    }),
    findRefreshToken: (refreshTokenHash) =>
        db
            .select()
            .from(tokenPairs)
            .where(eq(tokenPairs.refreshTokenHash, refreshTokenHash))
            .then(getFirstRow),
});
