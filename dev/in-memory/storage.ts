import { createLocalChangeNotifier } from '@solemap/server/change-notifier';
import type { Repositories, Storage } from '@solemap/server/dependencies';
import { createRateLimiter } from '@solemap/server/rate-limiter';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createAccountRepositories } from './accounts';
import { createMaintenanceRepository } from './maintenance';
import { createPairingRepositories } from './pairings';
import { createRecordRepositories } from './records';
import { createShareLinkRepository } from './share-links';
import { createTables, type Tables } from './tables';
import { createTagRepository } from './tags';
import { createUnconfirmedSetRepository } from './unconfirmed-sets';
import { createUploadRepository } from './uploads';

type Mutex = <Result>(operation: () => Promise<Result>) => Promise<Result>;
type Method = (...parameters: unknown[]) => Promise<unknown>;

const createMutex = (): Mutex => {
    let lastOperation: Promise<unknown> = Promise.resolve();
    return (operation) => {
        const result = lastOperation.then(operation);
        lastOperation = result.catch(() => {});
        return result;
    };
};

const createRepositories = (tables: Tables): Repositories => ({
    ...createAccountRepositories(tables),
    ...createPairingRepositories(tables),
    ...createRecordRepositories(tables),
    uploads: createUploadRepository(tables),
    unconfirmedSets: createUnconfirmedSetRepository(tables),
    tags: createTagRepository(tables),
    shareLinks: createShareLinkRepository(tables),
    maintenance: createMaintenanceRepository(tables),
});

/** Each method takes the mutex, so that it never sees the writes of an open transaction. */
const createExclusiveRepositories = (tables: Tables, runExclusively: Mutex): Repositories => {
    const repositories = createRepositories(tables);
    for (const repository of Object.values(repositories)) {
        for (const [name, method] of Object.entries<Method>(repository)) {
            repository[name] = (...parameters: unknown[]) =>
                runExclusively(() => method(...parameters));
        }
    }
    return repositories;
};

/** Storage for one process, which keeps nothing after it exits. */
export const createInMemoryStorage = (tables: Tables = createTables()): Storage => {
    const runExclusively = createMutex();
    const rateLimiter = createRateLimiter((options) => new RateLimiterMemory(options));
    return {
        repositories: createExclusiveRepositories(tables, runExclusively),
        runInTransaction: (operation) =>
            runExclusively(async () => {
                const uncommittedTables = createTables(tables);
                const result = await operation({
                    ...createRepositories(uncommittedTables),
                    rateLimiter,
                });
                Object.assign(tables, uncommittedTables);
                return result;
            }),
        changeNotifier: createLocalChangeNotifier(),
        rateLimiter,
        close: async () => {},
    };
};
