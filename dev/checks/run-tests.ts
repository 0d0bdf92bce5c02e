import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createScratchDatabase } from '../database/scratch-database';
import { getChromiumPath } from './chromium';
import { runTestSuite, type TestCounts } from './test-suites';

const SUITE_COMMANDS: Record<string, (reportPath: string) => string[]> = {
    Vitest: (path) => [
        'vitest',
        'run',
        '--reporter=default',
        '--reporter=json',
        `--outputFile=${path}`,
    ],
    Jest: (path) => ['jest', '--json', `--outputFile=${path}`],
    Playwright: () => ['playwright', 'test', '--config=e2e', '--reporter=list,json'],
};

const checkPrerequisites = async (): Promise<void> => {
    getChromiumPath();
    const database = await createScratchDatabase();
    await database.drop();
};

const runTests = (): void => {
    const reportDirectory = mkdtempSync(join(tmpdir(), 'solemap-reports-'));
    const results = Object.entries(SUITE_COMMANDS).map(([name, getCommand]) => {
        const reportPath = join(reportDirectory, `${name}.json`);
        return { name, ...runTestSuite(getCommand(reportPath), reportPath) };
    });
    rmSync(reportDirectory, { recursive: true });

    const total: TestCounts = { passed: 0, failed: 0, skipped: 0 };
    for (const { name, passed, failed, skipped } of results) {
        console.log(`${name}: ${passed} of ${passed + failed + skipped} tests`);
        total.passed += passed;
        total.failed += failed;
        total.skipped += skipped;
    }
    console.log(`${total.passed} passed, ${total.failed} failed, ${total.skipped} skipped`);
    process.exitCode = total.failed === 0 ? 0 : 1;
};

void checkPrerequisites().then(runTests, (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
