import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { ARTIFACTS_DIRECTORY } from './support/paths';

// Playwright empties its output directory at the start, so concurrent runs each need their own.
// Workers load this file again and inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
    testMatch: '*.spec.ts',
    testIgnore: '**/e2e/screenshots/**',
    outputDir: join(ARTIFACTS_DIRECTORY, 'e2e', process.env.E2E_RUN_ID),
    globalSetup: require.resolve('./support/global-setup'),
    fullyParallel: true,
    // Each worker has its own browser and PostgreSQL connection pool.
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'UTC',
        permissions: ['camera'],
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
