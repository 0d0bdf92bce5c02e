import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '.';

// One entry holds both tokens, so a rotation is stored whole or not at all.
const ENTRY_KEY = 'tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
    loadTokens: async () =>
        JSON.parse((await SecureStore.getItemAsync(ENTRY_KEY, OPTIONS)) ?? 'null'),
    saveTokens: (tokens) => SecureStore.setItemAsync(ENTRY_KEY, JSON.stringify(tokens), OPTIONS),
    clearTokens: () => SecureStore.deleteItemAsync(ENTRY_KEY, OPTIONS),
};
