import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

export const readCodeBlocks = async (pageName: string) => {
    const page = await readFile(join(import.meta.dirname, '../../docs', pageName), 'utf8');
    return Array.from(page.matchAll(/^```(\w+)\n(.*?)^```/gms), ([, language, code]) => ({
        language,
        code,
    }));
};

/** Returns a function that runs a script in one temporary directory and returns its output. */
export const createShell = async () => {
    const cwd = await mkdtemp(join(tmpdir(), 'solemap-shell-'));
    onTestFinished(() => rm(cwd, { recursive: true, force: true }));
    return async (script: string, variables: Record<string, string>) => {
        const env = { NODE_ENV: 'test' as const, PATH: process.env.PATH, ...variables };
        return (await promisify(execFile)('sh', ['-euc', script], { cwd, env })).stdout;
    };
};
