import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test as baseTest } from '@playwright/test';
import type { SetSummary } from '@solemap/core';
import { register as registerTsx } from 'tsx/cjs/api';

import { getChromiumPath } from '../../dev/checks/chromium';
import { runQuery } from '../../dev/database/run-query';
import { createScratchDatabase } from '../../dev/database/scratch-database';
import type { SeedSession, SeedSet } from '../../dev/demo/seed-sessions';
import type * as DevServerModule from '../../dev/server/start-dev-server';
import { createAccount, type TestAccount } from '../../dev/testing/account';
import { KioskDriver } from '../../dev/testing/kiosk-driver';
import { AppDriver } from './app-driver';
import { BrowserMonitor } from './browser-monitor';
import { FakeCamera } from './fake-camera';
import { FakeNetwork } from './fake-network';
import { TestClock } from './test-clock';

interface WorkerFixtures {
    databaseUrl: string;
    cameraVideoPath: string;
}

interface TestFixtures {
    /** The instant at which a test starts. Override it with `test.use`. */
    startTime: string;
    clock: TestClock;
    server: DevServerModule.DevServer;
    account: TestAccount;
    kiosk: KioskDriver;
    app: AppDriver;
    camera: FakeCamera;
    network: FakeNetwork;
    monitor: BrowserMonitor;
    /** Stores a session of one set, and opens that set. `set` overrides fields of `DEFAULT_SET`. */
    openSet: (set?: Partial<SeedSet>, session?: Omit<SeedSession, 'sets'>) => Promise<SetSummary>;
}

export const DEFAULT_SET = { recordedAt: '2027-01-07T18:20:00Z', loadKg: 60, reps: 5, seed: 1 };

// Playwright compiles these tests to CommonJS, and cannot translate the server's `import.meta`.
// tsx's own `require` would change the path by which esbuild finds its binary for the dev page.
const unregisterTsx = registerTsx();
const { startDevServer }: typeof DevServerModule = module.require(
    '../../dev/server/start-dev-server',
);
unregisterTsx();

const TRUNCATE_TABLES_SQL = `do $$ begin
    execute (select 'truncate ' || string_agg(quote_ident(tablename), ', ')
             from pg_tables where schemaname = 'public');
end $$`;

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
    databaseUrl: [
        async ({}, use) => {
            const database = await createScratchDatabase();
            await use(database.url);
            await database.drop();
        },
        { scope: 'worker' },
    ],
    cameraVideoPath: [
        async ({}, use) => {
            const directory = mkdtempSync(join(tmpdir(), 'solemap-camera-'));
            await use(join(directory, 'camera.y4m'));
            rmSync(directory, { recursive: true });
        },
        { scope: 'worker' },
    ],
    launchOptions: ({ launchOptions, cameraVideoPath }, use) =>
        use({
            ...launchOptions,
            executablePath: getChromiumPath(),
            args: [
                '--use-fake-device-for-media-stream',
                `--use-file-for-fake-video-capture=${cameraVideoPath}`,
                '--deny-permission-prompts',
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
            ],
        }),
    baseURL: ({}, use) => use(process.env.E2E_APP_URL),
    context: async ({ context }, use) => {
        // Metro's sockets get no server, so that saving a file does not reload a running test.
        await context.routeWebSocket(/\/(hot|message)\b/, () => {});
        await use(context);
    },

    startTime: ['2027-01-07T18:30:00Z', { option: true }],
    clock: async ({ context, startTime }, use) => {
        const clock = new TestClock(context);
        await clock.setTime(startTime);
        await use(clock);
    },
    server: async ({ databaseUrl, clock }, use) => {
        const server = await startDevServer({ databaseUrl, clock, port: 0 });
        // Without a request after a jump in time, the kiosk would count as offline.
        clock.onServerTimeChange = () => new KioskDriver(server.url).setSwitches({});
        await use(server);
        await server.close();
        await runQuery(databaseUrl, TRUNCATE_TABLES_SQL);
    },
    account: async ({ server }, use) => use(await createAccount(server, 'lifter@solemap.test')),
    kiosk: ({ server }, use) => use(new KioskDriver(server.url)),
    app: ({ page }, use) => use(new AppDriver(page)),
    openSet: ({ account, app, page }, use) =>
        use(async (set, session) => {
            const [{ sets }] = await account.seedSessions([
                { ...session, sets: [{ ...DEFAULT_SET, ...set }] },
            ]);
            await app.launchSignedIn(account, `/sets/${sets[0].id}`);
            await expect(page.getByTestId('soles-card')).toBeVisible();
            return (await account.api.get(`/sets/${sets[0].id}`)).data;
        }),
    camera: [
        ({ context, cameraVideoPath }, use) => {
            const camera = new FakeCamera(context, cameraVideoPath);
            camera.showQrCode(null);
            return use(camera);
        },
        { auto: true },
    ],
    monitor: [
        async ({ context, baseURL }, use) => {
            const monitor = new BrowserMonitor(context);
            monitor.allowOrigin(baseURL!);
            await use(monitor);
            expect(monitor.errors, 'browser errors').toEqual([]);
        },
        { auto: true },
    ],
    network: [
        async ({ context, page, monitor, server }, use) => {
            const network = new FakeNetwork(page, monitor, server.url);
            await network.start();
            await context.addInitScript(`globalThis.SOLEMAP_API_URL = '${network.apiUrl}'`);
            await use(network);
            network.close();
        },
        { auto: true },
    ],
});
