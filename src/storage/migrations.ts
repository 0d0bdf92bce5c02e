import { accountStorage, deviceStorage } from '.';

const VERSION_KEY = 'storageVersion';

/** Step `n` turns version `n + 1` into the next. Steps run before the first frame: read no month. */
const MIGRATIONS: (() => void)[] = [
    () => {
        accountStorage.remove('query:recentSets:squat');
        accountStorage.remove('query:recentSets:deadlift');
        // Version 1 also saved an empty list when older sets remained after a deletion.
        if (accountStorage.getString('query:recentSets') === '[]') {
            accountStorage.remove('query:recentSets');
        }
    },
];

export const migrateStorage = (): void => {
    const storedVersion = deviceStorage.getNumber(VERSION_KEY) ?? 1;
    MIGRATIONS.slice(storedVersion - 1).forEach((runMigration, index) => {
        runMigration();
        deviceStorage.set(VERSION_KEY, storedVersion + index + 1);
    });
};
