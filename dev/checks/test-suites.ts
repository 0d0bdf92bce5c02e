import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import type { JSONReport as PlaywrightReport } from '@playwright/test/reporter';

export interface TestCounts {
    passed: number;
    failed: number;
    skipped: number;
}

/** Vitest writes this format too. */
interface JestReport {
    numPassedTests: number;
    numFailedTests: number;
    numPendingTests: number;
}

const readTestCounts = (reportPath: string): TestCounts => {
    if (!existsSync(reportPath)) return { passed: 0, failed: 0, skipped: 0 };
    const report: JestReport | PlaywrightReport = JSON.parse(readFileSync(reportPath, 'utf8'));
    return 'stats' in report
        ? {
              passed: report.stats.expected,
              failed: report.stats.unexpected + report.stats.flaky,
              skipped: report.stats.skipped,
          }
        : {
              passed: report.numPassedTests,
              failed: report.numFailedTests,
              skipped: report.numPendingTests,
          };
};

/** Runs a test command that writes a JSON report to `reportPath`, and returns the counts in it. */
export const runTestSuite = (
    [executable, ...commandArguments]: string[],
    reportPath: string,
): TestCounts => {
    const { status } = spawnSync(executable, commandArguments, {
        stdio: 'inherit',
        // Playwright has no command-line option for the report's path.
        env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    });
    const counts = readTestCounts(reportPath);
    // A crash, or a test file that does not load, fails the run without failing a test.
    return { ...counts, failed: Math.max(counts.failed, status === 0 ? 0 : 1) };
};
