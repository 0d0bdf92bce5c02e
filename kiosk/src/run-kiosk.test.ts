import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { paceLines } from '../../dev/kiosk/fake-sensor';
import { listenOnLoopback } from '../../dev/server/addresses';
import { startDevServer } from '../../dev/server/start-dev-server';
import { createAccount } from '../../dev/testing/account';
import { installProgram, spawnProgram } from '../../dev/testing/built-programs';
import { KioskDriver } from '../../dev/testing/kiosk-driver';
import { LIFT, listSets } from '../testing/set-up-kiosk';
import { runCalibration } from './calibration/testing/calibration-driver';
import { createVirtualPort, hasSocat } from './input/testing/virtual-port';
import { createPipeline } from './pipeline';

const WAIT_OPTIONS = { timeout: 30_000 };

let directory: string;
beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'solemap-kiosk-'));
    await installProgram('kiosk', directory);
    await writeFile(join(directory, 'platform.json'), JSON.stringify(LIFT.platform));
});
afterAll(() => rm(directory, { recursive: true }));

const spawnKiosk = (environment: object, input = '-', platformPath = 'platform.json') => {
    const kiosk = spawnProgram(
        directory,
        ['dist/cli.js', 'run', '--input', input, '--platform', platformPath],
        { PORT: '0', ...environment },
    );
    onTestFinished(async () => void (await kiosk.stop('SIGKILL')));
    return kiosk;
};

/** Returns the address of a proxy whose server is down. */
const startFailingProxy = () => {
    const proxy = createServer((_request, response) => response.writeHead(502).end());
    onTestFinished(() => void proxy.close());
    return listenOnLoopback(proxy);
};

const startLinkedServer = async () => {
    const server = await startDevServer({ port: 0 });
    onTestFinished(server.close);
    const user = await createAccount(server, 'lifter@solemap.test');
    await new KioskDriver(server.url).pairAccount(user, { loadKg: 40 });
    const dataDirectory = await mkdtemp(join(directory, 'data-'));
    return {
        user,
        environment: {
            SOLEMAP_URL: server.url,
            KIOSK_KEY: server.kioskKey,
            KIOSK_DATA_DIR: dataDirectory,
        },
    };
};

const readScreenState = async (url: string) => {
    const { body } = await fetch(`${url}/events`);
    for await (const text of body.pipeThrough(new TextDecoderStream())) {
        return JSON.parse(/data: (.*)/.exec(text)[1]);
    }
};

const expectScreenState = (url: string, expected: object) =>
    expect.poll(() => readScreenState(url), WAIT_OPTIONS).toMatchObject(expected);

const sliceLiftAtRep = (repCount: number) => {
    let countedReps = 0;
    const pipeline = createPipeline({
        platform: LIFT.platform,
        getExercise: () => 'squat',
        onEvent: (event) => (countedReps = event.repCount ?? countedReps),
    });
    const lastIndex = LIFT.lines.findIndex((line) => {
        pipeline.pushBytes(Buffer.from(line));
        return countedReps === repCount;
    });
    return { ...LIFT, lines: LIFT.lines.slice(0, lastIndex + LIFT.sampleRateHz / 2) };
};

it(
    'is calibrated and run on a serial port, and loses no set to a pulled cable or a kill',
    { timeout: 120_000 },
    async ({ skip }) => {
        skip(!hasSocat, 'socat is not installed');
        const { user, environment } = await startLinkedServer();
        const port = await createVirtualPort();
        onTestFinished(port.close);
        const platformPath = join(directory, 'calibrated.json');
        const nodeArguments = [join(directory, 'dist/cli.js')];
        expect(
            await runCalibration({ nodeArguments, port, platform: LIFT.platform, platformPath }),
        ).toMatchObject({ exitCode: 0 });

        const playStream = async (url: string, stream: typeof LIFT) => {
            // Opening a port discards its input, so the lift waits until a line has been read.
            await expectScreenState(url, { platformStatus: { isInterrupted: true } });
            await vi.waitUntil(async () => {
                port.write(stream.lines[0]);
                return !(await readScreenState(url)).platformStatus.isInterrupted;
            }, WAIT_OPTIONS);
            for await (const lines of paceLines(stream, 30)) port.write(lines.join(''));
        };

        const onlineKiosk = spawnKiosk(environment, port.path, platformPath);
        await playStream(await onlineKiosk.waitForUrl(), LIFT);
        await expect.poll(() => listSets(user), WAIT_OPTIONS).toMatchObject([{ reps: 3 }]);
        const listQueue = () => readdir(join(environment.KIOSK_DATA_DIR, 'queue'));
        await expect.poll(listQueue, WAIT_OPTIONS).toEqual([]);
        expect(await onlineKiosk.stop('SIGTERM')).toBe(0);

        const offlineKiosk = spawnKiosk(
            { ...environment, SOLEMAP_URL: await startFailingProxy() },
            port.path,
            platformPath,
        );
        const url = await offlineKiosk.waitForUrl();
        await playStream(url, sliceLiftAtRep(2));
        await expectScreenState(url, { connectionStatus: 'offline', repCount: 2 });
        await port.unplug();
        await expectScreenState(url, {
            platformStatus: { isInterrupted: true },
            result: { reps: 2, delivery: 'waiting' },
        });
        await port.plugIn();
        await playStream(url, LIFT);
        await expectScreenState(url, { setCounts: { queued: 2 } });
        await offlineKiosk.stop('SIGKILL');

        spawnKiosk(environment, port.path, platformPath);
        await expect.poll(listQueue, WAIT_OPTIONS).toEqual([]);
        expect(await listSets(user)).toMatchObject(
            [3, 2, 3].map((reps) => ({
                reps,
                loadKg: 40,
                systemMassKg: expect.closeTo(118, -0.3),
            })),
        );
    },
);

it('records a stream from stdin, and serves a page with its fonts and without the key', async () => {
    const { user, environment } = await startLinkedServer();
    const kiosk = spawnKiosk(environment);
    kiosk.stdin.end(LIFT.lines.join(''));
    const url = await kiosk.waitForUrl();
    await expectScreenState(url, { result: { reps: 3, delivery: 'stored' } });
    expect(await listSets(user)).toMatchObject([{ reps: 3, loadKg: 40 }]);

    const readText = async (name: string) => (await fetch(`${url}/${name}`)).text();
    const [html, script, styles] = await Promise.all(['', 'main.js', 'styles.css'].map(readText));
    expect(html).toContain('src="main.js"');
    expect(script).toContain('Not you? Unlink');
    expect((await fetch(`${url}/${/Inter_[\w-]+\.ttf/.exec(styles)}`)).status).toBe(200);
    expect(html + script + JSON.stringify(await readScreenState(url))).not.toContain(
        environment.KIOSK_KEY,
    );
});

it.each(['KIOSK_KEY', 'KIOSK_DATA_DIR', 'PORT'])('does not start with a bad %s', async (name) => {
    const proxyUrl = await startFailingProxy();
    const invalidValues = {
        KIOSK_KEY: '',
        KIOSK_DATA_DIR: 'platform.json',
        PORT: new URL(proxyUrl).port,
    };
    const kiosk = spawnKiosk({
        SOLEMAP_URL: proxyUrl,
        KIOSK_KEY: 'key',
        KIOSK_DATA_DIR: 'data',
        [name]: invalidValues[name],
    });
    expect(await kiosk.stderr).toMatch(new RegExp(`^${name} must be .*\n$`));
    expect(await kiosk.exitCode).toBe(1);
});
