import { RateLimiterDrizzle } from 'rate-limiter-flexible';

import { ApiError } from '../api-error';
import type { Storage } from '../dependencies';
import { createRateLimiter, type RateLimiter } from '../rate-limiter';
import { createPostgresChangeNotifier } from './change-notifier';
import { createDatabase, createPool, type Database, type ErrorListener } from './database';
import { isDatabaseUnavailable } from './errors';
import { migrateDatabase } from './migrate';
import { createRepositories } from './repositories';
import { rateLimits } from './schema';

const createPostgresRateLimiter = (db: Database): RateLimiter =>
    createRateLimiter(
        (options) =>
            new RateLimiterDrizzle({
                ...options,
                storeClient: db,
                schema: rateLimits,
                clearExpiredByTimeout: false,
            }),
    );

/** Connects on demand. The database must be migrated before the first query. */
export const connectPostgresStorage = (databaseUrl: string, onError: ErrorListener): Storage => {
    const pool = createPool(databaseUrl, onError);
    const db = createDatabase(pool);
    const changeNotifier = createPostgresChangeNotifier(databaseUrl, db, onError);

    return {
        repositories: createRepositories(db),
        changeNotifier,
        rateLimiter: createPostgresRateLimiter(db),
        runInTransaction: async (operation) => {
            const client = await pool.connect().catch((cause: unknown) => {
                throw new ApiError('unavailable', { cause });
            });
            try {
                const result = await createDatabase(client).transaction((transaction) =>
                    operation({
                        ...createRepositories(transaction),
                        rateLimiter: createPostgresRateLimiter(transaction),
                    }),
                );
                client.release();
                return result;
            } catch (error) {
                // After a timeout the transaction may still be open, so the client is discarded.
                client.release(isDatabaseUnavailable(error));
                throw error;
            }
        },
        close: async () => {
            await changeNotifier.close();
            await pool.end();
        },
    };
};

/** Migrates the database at `databaseUrl` and connects to it, for a program without a logger. */
export const createPostgresStorage = async (databaseUrl: string): Promise<Storage> => {
    await migrateDatabase(databaseUrl, console.warn);
    return connectPostgresStorage(databaseUrl, () => {});
};
