import { expect, test } from './support';

const readCameraQrCode = (page) =>
    page.evaluate(async () => {
        window.video ??= Object.assign(document.createElement('video'), {
            srcObject: await navigator.mediaDevices.getUserMedia({ video: true }),
        });
        await window.video.play();
        const [barcode] = await new window.BarcodeDetector().detect(window.video);
        return barcode?.rawValue;
    });

const getCameraPermission = (page) =>
    page.evaluate(async () => (await navigator.permissions.query({ name: 'camera' })).state);

const getConnectivity = (page) =>
    page.evaluate(async () => ({
        isOnline: navigator.onLine,
        isApiReachable: await fetch(`${globalThis.SOLEMAP_API_URL}/health`).then(
            (response) => response.ok,
            () => false,
        ),
    }));

test('an open camera stream shows each new QR code', async ({ app, camera, page }) => {
    await app.launch();
    await page.waitForFunction(() => 'BarcodeDetector' in window);

    for (const payload of ['solemap://pair/0123456789', 'another code']) {
        camera.showQrCode(payload);
        await expect.poll(() => readCameraQrCode(page)).toBe(payload);
    }
});

test('the camera permission can be reset, denied and granted', async ({ app, camera, page }) => {
    await app.launch();

    await camera.resetPermission();
    expect(await getCameraPermission(page)).toBe('prompt');
    await expect(readCameraQrCode(page)).rejects.toThrow('Permission denied');
    await camera.grantPermission();
    expect(await getCameraPermission(page)).toBe('granted');
    await camera.denyPermission();
    expect(await getCameraPermission(page)).toBe('denied');
});

test('the network state survives a relaunch', async ({ app, network, page }) => {
    network.blockApi();
    await app.launch();
    expect(await getConnectivity(page)).toEqual({ isOnline: true, isApiReachable: false });

    await network.goOffline();
    await app.launch();
    expect(await getConnectivity(page)).toEqual({ isOnline: false, isApiReachable: false });

    await network.goOnline();
    await app.launch();
    expect(await getConnectivity(page)).toEqual({ isOnline: true, isApiReachable: true });
});

test('the clock moves for the browser and the kiosk', async ({
    account,
    app,
    clock,
    kiosk,
    page,
}) => {
    await clock.advanceTime(31 * 24 * 60 * 60_000);
    await kiosk.pairAccount(account);
    const { setId } = await kiosk.postSet();
    await app.launchSignedIn(account);

    expect((await account.api.get(`/sets/${setId}`)).data.recordedAt).toContain('2027-02-07T18:3');
    expect(await page.evaluate(() => new Date().toISOString())).toContain('2027-02-07T18:3');
});

test('the monitor records errors, undeclared statuses and other origins', async ({
    app,
    monitor,
    network,
    page,
    server,
}) => {
    const fetchUrl = (url) => page.evaluate(async (input) => (await fetch(input)).status, url);
    await app.launch();

    monitor.allowFailures(401);
    await fetchUrl(`${network.apiUrl}/me`);
    await page.route('/missing', (route) => route.fulfill({ status: 404 }));
    await fetchUrl('/missing');
    await fetchUrl(`${server.url}/health`);
    await page.addScriptTag({ content: 'console.error("logged"); throw new Error("thrown")' });

    await expect.poll(() => monitor.errors.length).toBeGreaterThanOrEqual(4);
    expect(monitor.errors.splice(0).sort()).toEqual([
        expect.stringContaining('status of 404'),
        expect.stringContaining('Console error: logged'),
        `Request to another host: ${server.url}/health`,
        expect.stringContaining('Uncaught error: Error: thrown'),
    ]);
});
