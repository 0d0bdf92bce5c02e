import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createScratchDatabase } from '../dev/database/scratch-database';
import { paceLines } from '../dev/kiosk/fake-sensor';
import { createLiftStream, readStream } from '../dev/kiosk/sensor-streams';
import { installProgram, spawnProgram } from '../dev/testing/built-programs';
import { createVirtualPort, hasSocat } from '../kiosk/src/input/testing/virtual-port';
import { expect, getButton, getField, test } from './support';

test('the dev page plays a lift on the real screen, in the unit of its lifter', async ({
    account,
    clock,
    kiosk,
    monitor,
    page,
    server,
}) => {
    monitor.allowOrigin(server.url);
    await account.api.patch('/me', { unit: 'lb', displayName: '<b>Lifter</b>' });
    await page.setViewportSize({ width: 1440, height: 900 });
    await page.goto(`${server.url}/dev`);
    const screen = page.frameLocator('#kiosk');
    await expect(screen.getByText('Not linked: scan to record')).toBeVisible();

    await kiosk.pairAccount(account, { loadKg: 100 });
    await expect(screen.getByRole('heading', { level: 1 })).toHaveText('<b>Lifter</b>');
    await expect(screen.getByTestId('figure')).toHaveText('220.5 lb');
    await page.getByLabel('Someone is standing').check();
    await expect(screen.getByTestId('cog-dot')).toBeVisible();
    await page.getByLabel('Someone is standing').uncheck();
    await expect(screen.getByTestId('cog-dot')).toBeHidden();

    await page.route('**/dev/kiosk/lifts', (route) =>
        route.continue({ postData: { ...route.request().postDataJSON(), speed: 10 } }),
    );
    await page.getByText('More on the left').click();
    await getButton(page, 'Lift a set').click();
    await expect(screen.getByRole('status')).toHaveText('220.5 lb × 5 · Sent to your phone');
    await expect(screen.getByText('More load on the left foot')).toBeVisible();
    await expect(page.getByRole('list', { name: 'Uploads' })).toHaveText(
        'Squat · 100 kg × 5Stored',
    );

    await getButton(screen, 'Not you? Unlink').dblclick();
    await expect
        .poll(async () => (await account.api.get('/pairings/active')).data.pairing)
        .toBeNull();

    await kiosk.setSwitches({ isNetworkEnabled: false });
    await page.getByLabel('Kiosk language').selectOption('de');
    await expect(screen.getByRole('alert')).toContainText('Der Kiosk ist offline');
    await expect(screen.getByTestId('nonce')).toBeVisible();
    clock.serverClock.advanceTime(60_000);
    await expect(screen.getByText('Gerade kein Code')).toBeVisible();
});

const deploymentTest = test.extend({
    directory: async ({}, use) => {
        const directory = await mkdtemp(join(tmpdir(), 'solemap-deployment-'));
        await Promise.all(
            ['server', 'kiosk'].map((name) => installProgram(name, join(directory, name))),
        );
        await use(directory);
        await rm(directory, { recursive: true });
    },
    server: async ({ directory }, use) => {
        const database = await createScratchDatabase();
        const runNode = (command: string) =>
            spawnProgram(join(directory, 'server'), command.split(' '), {
                DATABASE_URL: database.url,
                PORT: '0',
            });
        const server = runNode('dist/main.js');
        const url = await server.waitForUrl();
        const admin = runNode('dist/cli.js kiosk create --name Rack --location Hall --json');
        await use({ url, kioskKey: JSON.parse(await admin.stdout).key });
        await server.stop('SIGKILL');
        await database.drop();
    },
    stream: async ({}, use) =>
        use(
            process.env.STREAMS_DIR
                ? await readStream('opencap-squat-09')
                : createLiftStream({ seed: 1, loadKg: 0, pattern: 'asymmetry' }),
        ),
    serialPort: async ({}, use) => {
        const port = await createVirtualPort();
        await use(port);
        await port.close();
    },
    kioskPage: async ({ browser, directory, serialPort, server, stream }, use) => {
        await writeFile(join(directory, 'kiosk/platform.json'), JSON.stringify(stream.platform));
        const kiosk = spawnProgram(
            join(directory, 'kiosk'),
            ['dist/cli.js', 'run', '--input', serialPort.path, '--platform', 'platform.json'],
            {
                SOLEMAP_URL: server.url,
                KIOSK_KEY: server.kioskKey,
                KIOSK_DATA_DIR: 'data',
                PORT: '0',
            },
        );
        const url = await kiosk.waitForUrl();
        const kioskPage = await browser.newPage({ viewport: { width: 1024, height: 600 } });
        await kioskPage.goto(url);
        await use(kioskPage);
        await kioskPage.close();
        await kiosk.stop('SIGKILL');
    },
    startTime: ({}, use) => use(new Date().toISOString()),
});

deploymentTest.describe('the built kiosk, the built server and the app', () => {
    deploymentTest.skip(!hasSocat, 'socat is not installed');

    deploymentTest(
        `take five ${process.env.STREAMS_DIR ? 'recorded' : 'generated'} squats from the serial port to the phone`,
        async ({ account, app, camera, page, kioskPage, serialPort, stream }) => {
            const [left, right] = process.env.STREAMS_DIR ? [55, 45] : [59, 41];
            await expect(kioskPage.getByRole('alert')).toContainText('No signal from the platform');
            await app.launchSignedIn(account);
            await page.waitForFunction(() => 'BarcodeDetector' in window);
            const qrImage = await kioskPage.getByRole('img', { name: 'QR code' }).screenshot();
            const qrPayload = await page.evaluate(
                async (bytes) => {
                    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
                    return (await new window.BarcodeDetector().detect(image))[0].rawValue;
                },
                [...qrImage],
            );
            camera.showQrCode(qrPayload);
            await getButton(page, 'Scan kiosk').click();
            await page.getByRole('radio', { name: 'Squat' }).click();
            await getField(page, 'Load').fill('0');
            await getButton(page, 'Confirm').click();
            await expect(kioskPage.getByText('Body weight')).toBeVisible();

            const figures = await kioskPage.evaluateHandle(() => {
                const texts = new Set();
                new MutationObserver(() =>
                    texts.add(document.querySelector('.figure')?.textContent),
                ).observe(document.body, { subtree: true, childList: true, characterData: true });
                return texts;
            });
            for await (const lines of paceLines(stream, 3)) serialPort.write(lines.join(''));

            await expect(kioskPage.getByRole('status')).toHaveText(
                'Body weight × 5 · Sent to your phone',
            );
            await expect(kioskPage.getByTestId('figure')).toHaveText(`${left} / ${right}`);
            expect(
                await figures.evaluate((texts) => [...texts].filter((text) => Number(text) > 0)),
            ).toEqual(['1', '2', '3', '4', '5']);
            await page.getByTestId('newest-set').getByText('Body weight × 5').click();
            await expect(page.getByTestId('soles-card')).toContainText(
                new RegExp(`Left\\D*${left}.*${right}`),
            );
        },
    );
});
