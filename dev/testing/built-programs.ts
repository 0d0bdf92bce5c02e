import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = join(__dirname, '../..');
const SHIPPED_FILES = { server: ['package.json', 'drizzle'], kiosk: ['package.json'] };

/** Builds a workspace into `directory`, where only its production dependencies resolve. */
export const installProgram = async (
    workspace: keyof typeof SHIPPED_FILES,
    directory: string,
): Promise<void> => {
    const workspaceDirectory = join(ROOT_DIRECTORY, workspace);
    await promisify(execFile)(process.execPath, [
        join(workspaceDirectory, 'build.mjs'),
        join(directory, 'dist'),
    ]);
    for (const name of SHIPPED_FILES[workspace]) {
        await cp(join(workspaceDirectory, name), join(directory, name), { recursive: true });
    }
    const { dependencies } = JSON.parse(await readFile(join(directory, 'package.json'), 'utf8'));
    for (const name of Object.keys(dependencies)) {
        const nestedPath = join(workspaceDirectory, 'node_modules', name);
        const hoistedPath = join(ROOT_DIRECTORY, 'node_modules', name);
        const linkPath = join(directory, 'node_modules', name);
        await mkdir(dirname(linkPath), { recursive: true });
        await symlink(existsSync(nestedPath) ? nestedPath : hoistedPath, linkPath);
    }
};

/** Runs `node` in the directory of an installed program, with no other environment. */
export const spawnProgram = (
    directory: string,
    nodeArguments: string[],
    environment: Record<string, string>,
) => {
    const child = spawn(process.execPath, nodeArguments, {
        cwd: directory,
        env: { NODE_ENV: 'production', ...environment },
    });
    let outputText = '';
    const output = createInterface(child.stdout).on('line', (line) => (outputText += `${line}\n`));
    const stderr = text(child.stderr);
    const exitCode = once(child, 'close').then(([code]) => code as number | null);
    return {
        pid: child.pid,
        stdin: child.stdin,
        output,
        stdout: exitCode.then(() => outputText),
        stderr,
        exitCode,
        /** Resolves with the address that the program listens at. Call it before any `await`. */
        waitForUrl: () =>
            new Promise<string>((resolve, reject) => {
                output.on('line', (line) => {
                    const match = /(?:Server listening|The screen is) at ([^"]+)/.exec(line);
                    if (match) resolve(match[1]);
                });
                void stderr.then((message) => reject(new Error(`The program exited: ${message}`)));
            }),
        stop: (signal: NodeJS.Signals) => {
            child.kill(signal);
            return exitCode;
        },
    };
};
