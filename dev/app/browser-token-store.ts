import type { TokenStore } from '@/services';

const STORAGE_KEY = 'solemap.tokens';
const REVOCATIONS_KEY = 'solemap.pendingRevocations';

export const browserTokenStore: TokenStore = {
    loadTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
    saveTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
    loadPendingRevocations: async () => JSON.parse(localStorage.getItem(REVOCATIONS_KEY) ?? '[]'),
    savePendingRevocations: async (refreshTokens) =>
        refreshTokens.length === 0
            ? localStorage.removeItem(REVOCATIONS_KEY)
            : localStorage.setItem(REVOCATIONS_KEY, JSON.stringify(refreshTokens)),
};
