import { join } from 'node:path';

import { accountStorage, deviceStorage, frameStorage } from '..';

type StorageDump = Record<string, Record<string, string | boolean | number>>;

const STORAGES = [deviceStorage, accountStorage, frameStorage];

export const FIXTURE_DIRECTORY = join(__dirname, '../fixtures');

/** Midweek and mid-month in every time zone. */
export const FIXTURE_TIME = '2026-03-11T11:00:00Z';

/** Sets the app's date to `FIXTURE_TIME`. Timers stay real, since the server is. */
export const freezeDate = () =>
    jest.useFakeTimers({
        now: new Date(FIXTURE_TIME),
        doNotFake: [
            'hrtime',
            'nextTick',
            'performance',
            'queueMicrotask',
            'requestAnimationFrame',
            'cancelAnimationFrame',
            'setImmediate',
            'clearImmediate',
            'setInterval',
            'clearInterval',
            'setTimeout',
            'clearTimeout',
        ],
    });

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
