import type { Repositories } from '@solemap/server/dependencies';

import { cascadeDeletes, type Tables } from './tables';

export const createAccountRepositories = (
    tables: Tables,
): Pick<Repositories, 'users' | 'tokens' | 'resetCodes'> => ({
    users: {
        insertUser: async (user) => {
            if (tables.users.findRow(({ email }) => email === user.email)) return false;
            tables.users.set(user.id, user);
            return true;
        },
        findUser: async (userId) => tables.users.get(userId),
        findUserByEmail: async (email) => tables.users.findRow((user) => user.email === email),
        lockUser: async (userId) => tables.users.get(userId),
        updateUser: async (userId, changes) => tables.users.updateRow(userId, changes),
        setEmail: async (userId, email) =>
            !tables.users.findRow((user) => user.email === email && user.id !== userId) &&
            Boolean(tables.users.updateRow(userId, { email })),
        listPendingDeletions: async () =>
            tables.users.filterRows(({ deletionRequestedAt }) => deletionRequestedAt !== null),
    },

    tokens: {
        insertFamily: async (family) => {
            tables.tokenFamilies.set(family.id, family);
        },
        lockFamily: async (familyId) => tables.tokenFamilies.get(familyId),
        setLastUsedToken: async (familyId, lastUsedTokenHash) => {
            tables.tokenFamilies.updateRow(familyId, { lastUsedTokenHash });
        },
        deleteFamily: async (familyId) => {
            tables.tokenFamilies.delete(familyId);
            cascadeDeletes(tables);
        },
        deleteUserFamilies: async (userId, exceptFamilyId) => {
            tables.tokenFamilies.deleteRows(
                (family) => family.userId === userId && family.id !== exceptFamilyId,
            );
            cascadeDeletes(tables);
        },
        insertPair: async (pair) => {
            tables.tokenPairs.set(pair.refreshTokenHash, pair);
        },
        findAccessToken: async (accessTokenHash) =>
            tables.tokenPairs.findRow((pair) => pair.accessTokenHash === accessTokenHash),
        findRefreshToken: async (refreshTokenHash) => tables.tokenPairs.get(refreshTokenHash),
    },

    resetCodes: {
        upsertCode: async (code) => {
            tables.resetCodes.set(code.userId, code);
        },
        findCode: async (userId) => tables.resetCodes.get(userId),
        incrementAttemptCount: async (userId) => {
            const attemptCount = (tables.resetCodes.get(userId)?.attemptCount ?? 0) + 1;
            return tables.resetCodes.updateRow(userId, { attemptCount });
        },
        deleteCode: async (userId) =>
            tables.resetCodes.deleteRows((code) => code.userId === userId)[0],
    },
});
