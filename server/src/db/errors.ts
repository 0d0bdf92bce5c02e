import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const LOCK_NOT_AVAILABLE = '55P03';

/**
 * SQLSTATE classes that describe the database's condition and not the statement: connection,
 * transaction state (a read-only standby), authorization, missing database, rollback, resources,
 * object state, operator intervention and system error.
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|25|28|3D|40|53|55|57|58)/;

const hasSqlState = (error: unknown, sqlState: string): boolean =>
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === sqlState;

export const isUniqueViolation = (error: unknown): boolean => hasSqlState(error, UNIQUE_VIOLATION);

export const isLockTimeout = (error: unknown): boolean => hasSqlState(error, LOCK_NOT_AVAILABLE);

/** A query error without a SQLSTATE is a socket error or a timeout. */
export const isDatabaseUnavailable = (error: unknown): boolean =>
    error instanceof DrizzleQueryError &&
    (!(error.cause instanceof pg.DatabaseError) ||
        UNAVAILABLE_SQLSTATE_PATTERN.test(error.cause.code ?? ''));
