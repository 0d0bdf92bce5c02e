import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { createScratchDatabase } from '../../dev/database/scratch-database';
import { SERVER_NODE_OPTIONS } from '../../dev/server/node-options';
import journal from '../drizzle/meta/_journal.json';
import { dependencies } from '../package.json';
import type { KioskCredentials } from '../src/modules/kiosks/service';
import { createKioskActor, signUpUser } from './actors';
import { createHttpTransport } from './client';

const WORKSPACE_DIRECTORY = join(import.meta.dirname, '..');
const NODE_OPTIONS = [...SERVER_NODE_OPTIONS, '--max-old-space-size=256'];

type Environment = Record<string, string>;

/** Builds the server into `directory`, where only its production dependencies resolve. */
const installServer = async (directory: string) => {
    await promisify(execFile)(process.execPath, [
        join(WORKSPACE_DIRECTORY, 'build.mjs'),
        join(directory, 'dist'),
    ]);
    for (const name of ['package.json', 'drizzle']) {
        await cp(join(WORKSPACE_DIRECTORY, name), join(directory, name), { recursive: true });
    }
    for (const name of Object.keys(dependencies)) {
        const nestedPath = join(WORKSPACE_DIRECTORY, 'node_modules', name);
        const hoistedPath = join(WORKSPACE_DIRECTORY, '../node_modules', name);
        const linkPath = join(directory, 'node_modules', name);
        await mkdir(dirname(linkPath), { recursive: true });
        await symlink(existsSync(nestedPath) ? nestedPath : hoistedPath, linkPath);
    }
};

/** Builds the server outside the checkout. Each process ends with the test that started it. */
export const setUpDeployment = () => {
    let directory: string;
    beforeAll(async () => {
        directory = await mkdtemp(join(tmpdir(), 'solemap-server-'));
        await installServer(directory);
    });
    afterAll(() => rm(directory, { recursive: true, force: true }));

    const spawnNode = (parameters: string[], environment: Environment) => {
        const child = spawn(process.execPath, [...NODE_OPTIONS, ...parameters], {
            cwd: directory,
            env: { NODE_ENV: 'production', ...environment },
        });
        const exitCode = once(child, 'exit').then(([code]) => code as number | null);
        const stop = (signal: NodeJS.Signals) => {
            child.kill(signal);
            return exitCode;
        };
        onTestFinished(async () => void (await stop('SIGKILL')));
        return { pid: child.pid, stdout: child.stdout, stderr: text(child.stderr), exitCode, stop };
    };

    const runToExit = async (parameters: string[], environment: Environment) => {
        const { stdout, stderr, exitCode } = spawnNode(parameters, environment);
        return { stdout: await text(stdout), stderr: await stderr, exitCode: await exitCode };
    };

    const launchInstance = (environment: Environment) => {
        const { pid, stdout, stderr, stop } = spawnNode(['dist/main.js'], {
            PORT: '0',
            ...environment,
        });
        const logEntries: { msg: string; statusCode?: number }[] = [];
        const listeningUrl = new Promise<string>((resolve, reject) => {
            createInterface(stdout).on('line', (line) => {
                logEntries.push(JSON.parse(line));
                const match = /Server listening at ([^"]+)/.exec(line);
                if (match) resolve(match[1]);
            });
            void stderr.then((output) => reject(new Error(`The server exited: ${output}`)));
        });
        return { pid, listeningUrl, logEntries, stop };
    };

    const startInstance = async (environment: Environment) => {
        const { listeningUrl, ...instance } = launchInstance(environment);
        const url = await listeningUrl;
        return { ...instance, url, transport: createHttpTransport(url) };
    };

    const getPath = (relativePath: string) => join(directory, relativePath);

    /** Turns the build into a later version, for the rest of the suite. */
    const addMigration = async (statement: string) => {
        const when = journal.entries[journal.entries.length - 1].when + 1;
        const entries = [...journal.entries, { tag: 'added', when }];
        await writeFile(getPath('drizzle/added.sql'), statement);
        await writeFile(getPath('drizzle/meta/_journal.json'), JSON.stringify({ entries }));
    };

    const createKiosk = async (environment: Environment): Promise<KioskCredentials> => {
        const parameters = ['kiosk', 'create', '--name', 'Rack 1', '--location', 'Hall', '--json'];
        return JSON.parse((await runToExit(['dist/cli.js', ...parameters], environment)).stdout);
    };

    const createEnvironment = async () => {
        const database = await createScratchDatabase();
        onTestFinished(database.drop);
        return { DATABASE_URL: database.url };
    };

    /** Starts an instance with one user and one kiosk. */
    const startService = async (overrides: Environment = {}) => {
        const environment = overrides.DATABASE_URL
            ? overrides
            : { ...(await createEnvironment()), ...overrides };
        const [instance, credentials] = await Promise.all([
            startInstance(environment),
            createKiosk(environment),
        ]);
        const user = await signUpUser(instance.transport);
        return {
            environment,
            instance,
            user,
            kiosk: createKioskActor(instance.transport, credentials),
        };
    };

    return {
        addMigration,
        createEnvironment,
        createKiosk,
        getPath,
        launchInstance,
        runToExit,
        startInstance,
        startService,
    };
};
