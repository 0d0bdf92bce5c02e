import { queryKeys } from '@/queries/keys';
import { readPersistedData } from '@/queries/persistence';

import { accountStorage, clearUserStorage, deviceStorage } from '.';
import firstFixture from './fixtures/1.0.0.json';
import secondFixture from './fixtures/1.1.0.json';
import { migrateStorage } from './migrations';
import { restoreStorage } from './testing/storage-fixture';

beforeEach(() => {
    clearUserStorage();
    deviceStorage.clearAll();
    restoreStorage(firstFixture.instances);
});

test.each([
    ['1.0.0', firstFixture],
    ['1.1.0', secondFixture],
])('every query of %s opens whole', (_version, fixture) => {
    restoreStorage(fixture.instances);
    migrateStorage();

    for (const [key, json] of Object.entries(fixture.instances.account)) {
        const [prefix, ...queryKey] = key.split(':');
        if (prefix !== 'query') continue;
        expect(readPersistedData(queryKey as never)).toMatchObject(JSON.parse(json as string));
    }
});

test('a query of 1.0.0 gets the defaults of later fields', () => {
    migrateStorage();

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
