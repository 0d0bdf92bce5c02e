import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getDatabaseUrl } from '../../dev/database/database-url';
import { hasPgBouncer, startPgBouncer } from '../../dev/database/pgbouncer';
import { runQuery } from '../../dev/database/run-query';
import { createClient, getOutcome } from '../testing';
import { setUpDeployment } from '../testing/deployment';

const WAIT_OPTIONS = { timeout: 30_000 };

/** Holds a lock on `users` until the returned client ends. */
const lockUsers = async (connectionString, lockMode, programName) => {
    const client = new pg.Client({ connectionString, application_name: programName });
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`begin; lock users in ${lockMode} mode`);
    return client;
};

const listBlockedQueries = (databaseUrl) =>
    runQuery(
        databaseUrl,
        "select query from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );

describe('an instance and its database', () => {
    const { createEnvironment, runToExit, startInstance, startService } = setUpDeployment();

    it.runIf(hasPgBouncer)('works through PgBouncer with its default settings', async () => {
        const pgBouncer = await startPgBouncer((await createEnvironment()).DATABASE_URL);
        onTestFinished(pgBouncer.destroy);
        const { user, kiosk } = await startService({ DATABASE_URL: pgBouncer.url });

        const { setId } = await kiosk.storeSet((await user.scanKiosk(kiosk)).id);

        expect(await getOutcome(user.get('/health'))).toBe('200');
        expect((await user.pollWorkout()).sessions).toMatchObject([{ sets: [{ id: setId }] }]);
    });

    it('is unhealthy for as long as the database is read-only, and lists kiosks', async () => {
        const { environment, kiosk } = await startService();
        const name = new URL(environment.DATABASE_URL).pathname.slice(1);
        const setReadOnly = (isReadOnly) =>
            runQuery(
                getDatabaseUrl(),
                `alter database ${name} set default_transaction_read_only = ${isReadOnly}`,
            );
        await setReadOnly(true);
        const client = createClient((await startInstance(environment)).transport);

        expect(await getOutcome(client.get('/health'))).toBe('503 unavailable');
        expect(await runToExit(['dist/cli.js', 'kiosk', 'list'], environment)).toEqual({
            exitCode: 0,
            stdout: expect.stringContaining(kiosk.id),
            stderr: '',
        });

        await setReadOnly(false);
        await expect.poll(() => getOutcome(client.get('/health')), WAIT_OPTIONS).toBe('200');
    });

    it('cancels the statements that time out, so that they keep no connection', async () => {
        const { environment, user } = await startService();
        await lockUsers(environment.DATABASE_URL, 'access exclusive', 'psql');

        const outcomes = await Promise.all(
            Array.from({ length: 10 }, () => getOutcome(user.get('/me'))),
        );

        expect(outcomes).toEqual(Array(10).fill('503 unavailable'));
        expect(await listBlockedQueries(environment.DATABASE_URL)).toEqual([]);
    });
});

describe('an upgrade during a backup', () => {
    const { addMigration, launchInstance, startService } = setUpDeployment();

    it('waits outside the lock queue, says why, and migrates afterward', async () => {
        const { environment, user, kiosk } = await startService();
        const { DATABASE_URL } = environment;
        const backup = await lockUsers(DATABASE_URL, 'access share', 'pg_dump');
        await addMigration('alter table users add column added integer default 7');

        const newInstance = launchInstance(environment);

        expect(await vi.waitUntil(() => newInstance.logEntries[0], WAIT_OPTIONS)).toMatchObject({
            level: 40,
            msg: `The migration is waiting for table locks held by pg_dump (PostgreSQL pid ${backup.processID})`,
        });
        await kiosk.storeSet((await user.scanKiosk(kiosk)).id);
        expect(await getOutcome(user.patch('/me', { unit: 'lb' }))).toBe('200');
        expect(await listBlockedQueries(DATABASE_URL)).toEqual([]);

        await backup.end();
        await newInstance.listeningUrl;
        expect(await runQuery(DATABASE_URL, 'select added from users')).toEqual([{ added: 7 }]);
    });
});
