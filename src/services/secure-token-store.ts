import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '.';

// One entry holds both tokens, so a rotation is stored whole or not at all.
const ENTRY_KEY = 'tokens';
const REVOCATIONS_KEY = 'pendingRevocations';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
    loadTokens: async () =>
        JSON.parse((await SecureStore.getItemAsync(ENTRY_KEY, OPTIONS)) ?? 'null'),
    saveTokens: (tokens) => SecureStore.setItemAsync(ENTRY_KEY, JSON.stringify(tokens), OPTIONS),
    clearTokens: () => SecureStore.deleteItemAsync(ENTRY_KEY, OPTIONS),
    loadPendingRevocations: async () =>
        JSON.parse((await SecureStore.getItemAsync(REVOCATIONS_KEY, OPTIONS)) ?? '[]'),
    savePendingRevocations: (refreshTokens) =>
        refreshTokens.length === 0
            ? SecureStore.deleteItemAsync(REVOCATIONS_KEY, OPTIONS)
            : SecureStore.setItemAsync(REVOCATIONS_KEY, JSON.stringify(refreshTokens), OPTIONS),
};
