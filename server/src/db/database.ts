import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { SECOND_MS } from '../time';

const POOL_SIZE = 10;
const STATEMENT_TIMEOUT_MS = 10 * SECOND_MS;

/** Set by statement, because PgBouncer refuses startup parameters that it does not know. */
const SESSION_SETTINGS = [
    // Timestamps arrive as text, which `new Date` misreads in any other style.
    'set datestyle to iso',
    // A statement that only the client abandons goes on waiting, and keeps its connection.
    `set statement_timeout to ${STATEMENT_TIMEOUT_MS}`,
    // Releases the row locks of an instance that terminated without closing its sockets.
    `set idle_in_transaction_session_timeout to ${30 * SECOND_MS}`,
].join(';');

/** A pool, one connection or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** Receives connection failures that belong to no request. */
export type ErrorListener = (error: unknown) => void;

export const createDatabase = (client: pg.Pool | pg.PoolClient | pg.Client): Database =>
    drizzle({ client, casing: 'snake_case' });

export const getConnectionConfig = (databaseUrl: string): pg.ClientConfig => ({
    connectionString: databaseUrl,
    application_name: 'solemap',
    connectionTimeoutMillis: 5 * SECOND_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
});

const initializeConnection = async (client: pg.ClientBase): Promise<void> => {
    // A checked-out client also rejects its query, which is where that error is handled.
    client.on('error', () => {});
    await client.query(SESSION_SETTINGS);
};

export const createPool = (databaseUrl: string, onError: ErrorListener): pg.Pool =>
    new pg.Pool({
        ...getConnectionConfig(databaseUrl),
        max: POOL_SIZE,
        // A connection holds its prepared statements, so it is worth keeping between sets.
        idleTimeoutMillis: 300 * SECOND_MS,
        // Applies where PostgreSQL does not answer at all.
        query_timeout: STATEMENT_TIMEOUT_MS + 2 * SECOND_MS,
        onConnect: initializeConnection,
    }).on('error', onError);

/** Defers `prepare` to the first use: repositories are created anew for each transaction. */
export const prepareLazily = <Statement>(prepare: () => Statement): (() => Statement) => {
    let statement: Statement | undefined;
    return () => (statement ??= prepare());
};

export const getFirstRow = <Row>(rows: Row[]): Row | undefined => rows[0];
