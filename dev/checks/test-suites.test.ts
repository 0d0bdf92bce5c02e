import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { runTestSuite } from './test-suites';

it.each([
    {
        name: 'reads the counts of a Jest or Vitest report',
        report: { numPassedTests: 7, numFailedTests: 0, numPendingTests: 2 },
        exitCode: 0,
        expected: { passed: 7, failed: 0, skipped: 2 },
    },
    {
        name: 'counts a flaky Playwright test as failed',
        report: { stats: { expected: 5, unexpected: 2, flaky: 1, skipped: 4 } },
        exitCode: 1,
        expected: { passed: 5, failed: 3, skipped: 4 },
    },
    {
        name: 'counts a failed run without a failed test as one failure',
        report: { numPassedTests: 7, numFailedTests: 0, numPendingTests: 2 },
        exitCode: 1,
        expected: { passed: 7, failed: 1, skipped: 2 },
    },
    {
        name: 'counts a crash without a report as one failure',
        report: null,
        exitCode: 1,
        expected: { passed: 0, failed: 1, skipped: 0 },
    },
])('$name', ({ report, exitCode, expected }) => {
    const directory = mkdtempSync(join(tmpdir(), 'solemap-report-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const reportPath = join(directory, 'report.json');
    if (report) writeFileSync(reportPath, JSON.stringify(report));

    const command = [process.execPath, '--eval', `process.exit(${exitCode})`];

    expect(runTestSuite(command, reportPath)).toEqual(expected);
});
