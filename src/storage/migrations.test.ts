import { queryKeys } from '@/queries/keys';
import { readPersistedData } from '@/queries/persistence';

import { accountStorage, clearUserStorage, deviceStorage } from '.';
import fixture from './fixtures/1.0.0.json';
import { migrateStorage } from './migrations';
import { restoreStorage } from './testing/storage-fixture';

beforeEach(() => {
    clearUserStorage();
    deviceStorage.clearAll();
    restoreStorage(fixture.instances);
});

test('every query of 1.0.0 opens whole, with the defaults of later fields', () => {
    migrateStorage();

    for (const [key, json] of Object.entries(fixture.instances.account)) {
        const [prefix, ...queryKey] = key.split(':');
        if (prefix !== 'query') continue;
        expect(readPersistedData(queryKey as never)).toMatchObject(JSON.parse(json as string));
    }
    expect(readPersistedData(queryKeys.user)).toMatchObject({ focus: null });
    expect(readPersistedData(queryKeys.month('2026-03'))).toMatchObject([
        { sets: [{ utcOffsetMinutes: null, tags: [], zoneSource: 'measured' }] },
    ]);
});

test('a step runs once, and reads no month', () => {
    const getString = jest.spyOn(accountStorage, 'getString');
    const isEmptyListKept = () => {
        accountStorage.set('query:recentSets', '[]');
        migrateStorage();
        return accountStorage.contains('query:recentSets');
    };

    expect([isEmptyListKept(), isEmptyListKept()]).toEqual([false, true]);
    expect(deviceStorage.getNumber('storageVersion')).toBe(2);
    expect(getString.mock.calls).toEqual([['query:recentSets']]);
});

test.each(['""', '{"id":', '[{}]'])('the damaged entry %s counts as absent', (json) => {
    accountStorage.set('query:month:2026-03', json);

    expect(readPersistedData(queryKeys.month('2026-03'))).toBeUndefined();
});
