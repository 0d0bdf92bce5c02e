import type { TokenStore } from '@/services';

const STORAGE_KEY = 'solemap.tokens';

export const browserTokenStore: TokenStore = {
    loadTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
    saveTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
