import { createMMKV, type MMKV } from 'react-native-mmkv';

/** Preferences of this phone, kept across sign-outs. */
export const deviceStorage = createMMKV({ id: 'device' });

/** Everything about the signed-in user except frames, including the `userId` that owns it. */
export const accountStorage = createMMKV({ id: 'account' });

/** Packed frames of the signed-in user's recently seen sets. */
export const frameStorage = createMMKV({ id: 'frames' });

export const clearUserStorage = (): void => {
    frameStorage.clearAll();
    accountStorage.clearAll();
};

export const readJson = <Value>(storage: MMKV, key: string): Value | undefined => {
    const json = storage.getString(key);
    return json === undefined ? undefined : JSON.parse(json);
};

export const writeJson = (storage: MMKV, key: string, value: unknown): void =>
    storage.set(key, JSON.stringify(value));
