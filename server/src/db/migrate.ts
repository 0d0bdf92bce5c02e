import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { MIGRATIONS_DIRECTORY } from '../migrations-directory';
import { createDatabase, getConnectionConfig } from './database';

/** SQL_ASCII, the default of `initdb` under the C locale, stores UTF-8 bytes unchanged. */
const UTF8_ENCODINGS = ['UTF8', 'SQL_ASCII'];

const requireUtf8Encoding = async (client: pg.Client): Promise<void> => {
    const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
    const encoding = rows[0].server_encoding;
    if (!UTF8_ENCODINGS.includes(encoding)) {
        throw new Error(`server_encoding must be UTF8, but is ${encoding}`);
    }
};

/** Applies pending migrations. Drizzle takes no lock, so instances queue on an advisory one. */
export const migrateDatabase = async (databaseUrl: string): Promise<void> => {
    // A connection error also rejects the running query.
    const client = new pg.Client(getConnectionConfig(databaseUrl)).on('error', () => {});
    await client.connect();
    try {
        await requireUtf8Encoding(client);
        const db = createDatabase(client);
        await db.execute(sql`select pg_advisory_lock(hashtext('solemap_migrations'))`);
        await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
        await client.end();
    }
};
