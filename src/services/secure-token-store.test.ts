import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secure-token-store';

jest.mock('expo-secure-store', () => {
    const entries = new Map();
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        getItemAsync: jest.fn(async (key) => entries.get(key) ?? null),
        setItemAsync: jest.fn(async (key, value) => void entries.set(key, value)),
        deleteItemAsync: jest.fn(async (key) => void entries.delete(key)),
    };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('saves both tokens in one entry that stays on this device', async () => {
    await secureTokenStore.saveTokens(TOKENS);

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
        'tokens',
        '{"accessToken":"access","refreshToken":"refresh"}',
        { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    );
    expect(await secureTokenStore.loadTokens()).toEqual(TOKENS);
});

test('has no tokens once cleared', async () => {
    await secureTokenStore.saveTokens(TOKENS);

    await secureTokenStore.clearTokens();

    expect(await secureTokenStore.loadTokens()).toBeNull();
});

test('rejects on a read error instead of reporting no tokens', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(
        new Error('The keychain is locked'),
    );

    await expect(secureTokenStore.loadTokens()).rejects.toThrow('The keychain is locked');
});
