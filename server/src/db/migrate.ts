import { setTimeout as sleep } from 'node:timers/promises';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { MIGRATIONS_DIRECTORY } from '../migrations-directory';
import { SECOND_MS } from '../time';
import { createDatabase, getConnectionConfig } from './database';
import { isLockTimeout } from './errors';
import { upgradeOverviews } from './upgrade-overviews';

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };
/** Every query on a table queues behind a migration that waits for the table's lock. */
const LOCK_TIMEOUT_MS = 200;
const POLL_INTERVAL_MS = 250;
const REPORT_INTERVAL_MS = 30 * SECOND_MS;

/** SQL_ASCII, the default of `initdb` under the C locale, stores UTF-8 bytes unchanged. */
const UTF8_ENCODINGS = ['UTF8', 'SQL_ASCII'];

type WaitListener = (message: string) => void;

interface LockHolder {
    transactionId: string;
    pid: number;
    program: string;
}

const requireUtf8Encoding = async (client: pg.Client): Promise<void> => {
    const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
    const encoding = rows[0].server_encoding;
    if (!UTF8_ENCODINGS.includes(encoding)) {
        throw new Error(`server_encoding must be UTF8, but is ${encoding}`);
    }
};

/** Drizzle's own check starts with DDL, which a read-only database refuses. */
const hasPendingMigrations = async (client: pg.Client): Promise<boolean> => {
    const { rows } = await client.query("select to_regclass('drizzle.__drizzle_migrations') as id");
    if (!rows[0].id) return true;
    const { rowCount } = await client.query(
        'select from drizzle.__drizzle_migrations where created_at >= $1',
        [readMigrationFiles(MIGRATION_CONFIG).at(-1)?.folderMillis],
    );
    return rowCount === 0;
};

/** Returns `false` after a lock timeout, with nothing changed and no lock held. */
const attemptMigration = async (client: pg.Client): Promise<boolean> => {
    const db = createDatabase(client);
    try {
        // Drizzle takes no lock against another instance's migration.
        await db.execute("select pg_advisory_lock(hashtext('solemap_migrations'))");
        await migrate(db, MIGRATION_CONFIG);
        return true;
    } catch (error) {
        if (!isLockTimeout(error)) throw error;
        await db.execute('select pg_advisory_unlock_all()');
        return false;
    }
};

const listLockHolders = async (client: pg.Client): Promise<LockHolder[]> => {
    const { rows } = await client.query<LockHolder>(`
        select distinct virtualtransaction as "transactionId", pid,
            coalesce(nullif(application_name, ''), backend_type, 'a client') as program
        from pg_locks join pg_stat_activity using (pid)
        where locktype = 'relation' and granted
            and datname = current_database() and pid <> pg_backend_pid()`);
    return rows;
};

/** Waits, without requesting a lock, until the transactions that hold one now have ended. */
const waitForLockHolders = async (client: pg.Client, onWait: WaitListener): Promise<void> => {
    const initialIds = (await listLockHolders(client)).map(({ transactionId }) => transactionId);
    for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
        await sleep(POLL_INTERVAL_MS);
        const names = (await listLockHolders(client))
            .filter(({ transactionId }) => initialIds.includes(transactionId))
            .map(({ program, pid }) => `${program} (PostgreSQL pid ${pid})`);
        if (names.length === 0) return;
        if (elapsedMs % REPORT_INTERVAL_MS === 0) {
            onWait(`The migration is waiting for table locks held by ${names.join(', ')}`);
        }
    }
};

/** Runs at every start, since an instance of an earlier release may have stored rows meanwhile. */
const upgradeRows = async (client: pg.Client): Promise<void> => {
    const { rows } = await client.query('show transaction_read_only');
    if (rows[0].transaction_read_only === 'on') return;
    await client.query('set lock_timeout to 0');
    // Two instances that update the same batch could deadlock.
    await client.query("select pg_advisory_lock(hashtext('solemap_row_upgrades'))");
    await upgradeOverviews(createDatabase(client));
};

/** Applies pending migrations in one transaction. `onWait` is told what delays them. */
export const migrateDatabase = async (databaseUrl: string, onWait: WaitListener): Promise<void> => {
    let client: pg.Client | undefined;
    try {
        // A connection error also rejects the running query.
        client = new pg.Client(getConnectionConfig(databaseUrl)).on('error', () => {});
        await client.connect();
        await requireUtf8Encoding(client);
        await client.query(`set lock_timeout to ${LOCK_TIMEOUT_MS}`);
        while ((await hasPendingMigrations(client)) && !(await attemptMigration(client))) {
            await waitForLockHolders(client, onWait);
        }
        await upgradeRows(client);
    } catch (cause) {
        throw new Error('Cannot open the database at DATABASE_URL', { cause });
    } finally {
        await client?.end();
    }
};
