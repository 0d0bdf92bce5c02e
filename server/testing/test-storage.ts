import { getTableName, isTable } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';

import { createScratchDatabase, type ScratchDatabase } from '../../dev/database/scratch-database';
import { createInMemoryStorage } from '../../dev/in-memory/storage';
import { createTables } from '../../dev/in-memory/tables';
import * as schema from '../src/db/schema';
import { createPostgresStorage } from '../src/db/storage';
import type { Storage } from '../src/dependencies';

export const STORAGE_KINDS = ['in-memory', 'PostgreSQL'] as const;
export type StorageKind = (typeof STORAGE_KINDS)[number];

export interface TestStorage {
    storage: Storage;
    /** Returns every stored row, by the table's name in the Drizzle schema. */
    dumpTables(): Promise<Record<string, unknown[]>>;
    /** Only on PostgreSQL. It closes the storage's connections, as a failover does. */
    setReadOnly?: (isReadOnly: boolean) => Promise<void>;
}

const TABLE_NAMES = Object.entries(schema).flatMap(([key, table]) =>
    isTable(table) ? [[key, getTableName(table)]] : [],
);

const createEmptyInMemoryStorage = async (): Promise<TestStorage> => {
    const tables = createTables();
    return {
        storage: createInMemoryStorage(tables),
        dumpTables: async () =>
            Object.fromEntries(
                Object.entries(tables)
                    .filter(([, table]) => table instanceof Map)
                    .map(([key, table]) => [key, [...table.values()]]),
            ),
    };
};

/** Registers the suite's hooks, and returns a function that gives a test empty storage. */
export const setUpStorage = (kind: StorageKind): (() => Promise<TestStorage>) => {
    if (kind === 'in-memory') return createEmptyInMemoryStorage;

    let database: ScratchDatabase;
    let storage: Storage;
    let client: pg.Client;
    beforeAll(async () => {
        database = await createScratchDatabase();
        client = new pg.Client(database.url);
        await client.connect();
        // PostgreSQL crashes in no test, so a commit need not wait for the disk.
        await client.query(`alter database ${client.database} set synchronous_commit = off`);
        storage = await createPostgresStorage(database.url);
    });
    afterAll(async () => {
        await client?.end();
        await storage?.close();
        await database?.drop();
    });

    return async () => {
        await client.query(
            'delete from users; delete from upload_receipts; ' +
                'delete from nonces; delete from kiosks; delete from rate_limits',
        );
        const columns = TABLE_NAMES.map(
            ([key, name]) => `array(select to_jsonb(${name}) from ${name} order by 1) as "${key}"`,
        );
        return {
            storage,
            dumpTables: async () => (await client.query(`select ${columns.join()}`)).rows[0],
            setReadOnly: async (isReadOnly) => {
                await client.query(
                    `alter database ${client.database} set default_transaction_read_only = ${isReadOnly}`,
                );
                await client.query(
                    'select pg_terminate_backend(pid, 10000) from pg_stat_activity ' +
                        'where datname = current_database() and pid <> pg_backend_pid()',
                );
            },
        };
    };
};
