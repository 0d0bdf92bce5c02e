import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { createScratchDatabase } from '../../dev/database/scratch-database';
import { SERVER_NODE_OPTIONS } from '../../dev/server/node-options';
import { installProgram, spawnProgram } from '../../dev/testing/built-programs';
import journal from '../drizzle/meta/_journal.json';
import type { KioskCredentials } from '../src/modules/kiosks/service';
import { createKioskActor, signUpUser } from './actors';
import { createHttpTransport } from './client';

const NODE_OPTIONS = [...SERVER_NODE_OPTIONS, '--max-old-space-size=256'];

type Environment = Record<string, string>;

/** Builds the server outside the checkout. Each process ends with the test that started it. */
export const setUpDeployment = () => {
    let directory: string;
    beforeAll(async () => {
        directory = await mkdtemp(join(tmpdir(), 'solemap-server-'));
        await installProgram('server', directory);
    });
    afterAll(() => rm(directory, { recursive: true, force: true }));

    const spawnNode = (parameters: string[], environment: Environment) => {
        const program = spawnProgram(directory, [...NODE_OPTIONS, ...parameters], environment);
        onTestFinished(async () => void (await program.stop('SIGKILL')));
        return program;
    };

    const runToExit = async (parameters: string[], environment: Environment) => {
        const { stdout, stderr, exitCode } = spawnNode(parameters, environment);
        return { stdout: await stdout, stderr: await stderr, exitCode: await exitCode };
    };

    const launchInstance = (environment: Environment) => {
        const { pid, output, waitForUrl, stop } = spawnNode(['dist/main.js'], {
            PORT: '0',
            ...environment,
        });
        const logEntries: { msg: string; statusCode?: number }[] = [];
        output.on('line', (line) => logEntries.push(JSON.parse(line)));
        return { pid, listeningUrl: waitForUrl(), logEntries, stop };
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
