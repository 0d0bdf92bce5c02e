import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getDatabaseUrl } from '../../dev/database/database-url';
import { runQuery } from '../../dev/database/run-query';
import journal from '../drizzle/meta/_journal.json';
import { createPostgresStorage } from '../src/db/storage';
import { createClient, getOutcome } from '../testing';
import { setUpDeployment } from '../testing/deployment';

const WAIT_TIMEOUT_MS = 20_000;

/** Refusing connections also terminates the open ones, of this database only. */
const setConnectionsAllowed = async (databaseUrl, isAllowed) => {
    const name = new URL(databaseUrl).pathname.slice(1);
    await runQuery(getDatabaseUrl(), `alter database ${name} allow_connections ${isAllowed}`);
    if (isAllowed) return;
    await runQuery(
        getDatabaseUrl(),
        'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
        [name],
    );
};

describe('several instances on one database', () => {
    const { createEnvironment, startInstance, startService } = setUpDeployment();

    it('migrates once when they first start together', async () => {
        const environment = await createEnvironment();

        const instances = await Promise.all([1, 2, 3, 4].map(() => startInstance(environment)));

        for (const { transport } of instances) {
            expect(await getOutcome(createClient(transport).get('/health'))).toBe('200');
        }
        const migrations = await runQuery(
            environment.DATABASE_URL,
            'select * from drizzle.__drizzle_migrations',
        );
        expect(migrations).toHaveLength(journal.entries.length);
    });

    it('shares changes, rate limits and revocations', async () => {
        const { environment, user, kiosk } = await startService();
        const second = createClient(
            (await startInstance(environment)).transport,
            () => user.tokens.accessToken,
        );
        const pairing = await user.scanKiosk(kiosk);

        // On a slow machine one poll may time out. Without notifications, every poll does.
        await vi.waitFor(async () => {
            const { cursor } = await user.pollWorkout();
            const poll = second.get(`/pairings/active/sets?since=${cursor}&timeoutMs=3000`);
            await second.get(`/pairings/active/sets?since=${cursor}&timeoutMs=100`);
            const { setId } = await kiosk.storeSet(pairing.id);
            expect((await poll).body?.sessions[0].sets.at(-1).id).toBe(setId);
        }, WAIT_TIMEOUT_MS);

        for (let count = 0; count < 10; count++) await user.post('/pairings', { nonce: '' });
        expect(await getOutcome(second.post('/pairings', { nonce: '' }))).toBe('429 rate_limited');

        await user.post('/auth/logout', user.tokens);
        expect(await getOutcome(second.get('/me'))).toBe('401 unauthorized');
    });

    it('answers 503 while the database is unavailable, and recovers', async () => {
        const { environment, user, kiosk } = await startService();
        const pairing = await user.scanKiosk(kiosk);
        const sendRequests = () =>
            Promise.all(
                [
                    user.get('/health'),
                    user.get('/me'),
                    user.post('/auth/refresh', user.tokens),
                    user.post('/auth/login', user),
                    kiosk.postSet(pairing.id),
                ].map(getOutcome),
            );

        await setConnectionsAllowed(environment.DATABASE_URL, false);
        expect(await sendRequests()).toEqual(Array(5).fill('503 unavailable'));

        await setConnectionsAllowed(environment.DATABASE_URL, true);
        expect(await sendRequests()).toEqual(['200', '200', '200', '200', '201']);
    });

    it('notifies every subscriber when the listener reconnects, then receives changes', async () => {
        const { DATABASE_URL } = await createEnvironment();
        const subscriber = await createPostgresStorage(DATABASE_URL);
        onTestFinished(subscriber.close);
        const listener = vi.fn();
        subscriber.changeNotifier.subscribeToChanges('user', listener);
        const waitForCallCount = (callCount) =>
            vi.waitFor(() => expect(listener).toHaveBeenCalledTimes(callCount), WAIT_TIMEOUT_MS);
        // The first connection notifies too. One that is still opening would escape termination.
        await waitForCallCount(1);

        await setConnectionsAllowed(DATABASE_URL, false);
        await setConnectionsAllowed(DATABASE_URL, true);
        await waitForCallCount(2);

        const publisher = await createPostgresStorage(DATABASE_URL);
        onTestFinished(publisher.close);
        publisher.changeNotifier.publishChange('user');
        await waitForCallCount(3);
    });
});
