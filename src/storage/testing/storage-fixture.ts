import { join } from 'node:path';

import { accountStorage, deviceStorage, frameStorage } from '..';

type StorageDump = Record<string, Record<string, string | boolean | number>>;

const STORAGES = [deviceStorage, accountStorage, frameStorage];

export const FIXTURE_DIRECTORY = join(__dirname, '../fixtures');

export const dumpStorage = (): StorageDump =>
    Object.fromEntries(
        STORAGES.map((storage) => {
            const readValue = (key: string) =>
                storage.getString(key) ?? storage.getNumber(key) ?? storage.getBoolean(key)!;
            const keys = storage.getAllKeys().sort();
            return [storage.id, Object.fromEntries(keys.map((key) => [key, readValue(key)]))];
        }),
    );

export const restoreStorage = (dump: StorageDump) => {
    for (const storage of STORAGES) {
        for (const [key, value] of Object.entries(dump[storage.id])) storage.set(key, value);
    }
};
