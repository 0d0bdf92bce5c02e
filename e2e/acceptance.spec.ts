import { FEET, ZONE_NAMES } from '@solemap/core';

import {
    confirmDeletion,
    expect,
    expectScreen,
    getButton,
    getCoachNoteField,
    getExactButton,
    getField,
    getMetric,
    openTab,
    test,
} from './support';
import { readZoneColor } from './support/zone-color';

const getLuminance = ([red, green, blue]: number[]) =>
    0.2126 * red + 0.7152 * green + 0.0722 * blue;

test('New account: Home shows the empty-state prompt and zero volume', async ({ app, page }) => {
    await app.launch();
    await getExactButton(page, 'Create account').click();
    await expectScreen(page, 'Create account');
    await getField(page, 'E-mail').fill('new@solemap.test');
    await getField(page, 'Password').fill('a new password');
    await getExactButton(page, 'Create account').click();

    await expect(page.getByText('No workouts yet — scan a kiosk QR to begin.')).toBeVisible();
    await expect(getMetric(page, 'Volume: 0 kg')).toBeVisible();
});

test('Camera denied: Scan explains why and links to the settings', async ({
    account,
    app,
    camera,
    page,
}) => {
    await camera.denyPermission();
    await app.launchSignedIn(account);
    await getExactButton(page, 'Scan kiosk').click();
    await expect(page.getByText(/Solemap needs the camera/)).toBeVisible();

    const dialogMessage = page.waitForEvent('dialog').then(async (dialog) => {
        await dialog.dismiss();
        return dialog.message();
    });
    await getExactButton(page, 'Open settings').click();
    expect(await dialogMessage).toContain('site settings');
});

test('Expired code: a nonce older than 60 s shows "Code expired" with Retry', async ({
    account,
    app,
    camera,
    clock,
    kiosk,
    monitor,
    page,
}) => {
    monitor.allowFailures(410);
    camera.showQrCode((await kiosk.createNonce()).qrPayload);
    await app.launchSignedIn(account);
    await clock.advanceTime(61_000);
    await getExactButton(page, 'Scan kiosk').click();

    await expect(page.getByText('Code expired — refresh the kiosk screen')).toBeVisible();
    camera.showQrCode((await kiosk.createNonce()).qrPayload);
    await getExactButton(page, 'Retry').click();
    await expectScreen(page, 'Choose mode');
});

test('Successful link: a scan and Squat leave Home linked and the pairing active', async ({
    account,
    app,
    camera,
    kiosk,
    page,
}) => {
    await app.launchSignedIn(account);
    await getExactButton(page, 'Scan kiosk').click();
    camera.showQrCode((await kiosk.createNonce()).qrPayload);
    await page.getByRole('radio', { name: 'Squat' }).click();
    await getField(page, 'Load').fill('60');
    await getExactButton(page, 'Confirm').click();
    await getExactButton(page, 'Leave Live').click();

    await expect(page.getByText('Linked to Rack 2')).toBeVisible();
    const { data } = await account.api.get('/pairings/active');
    expect(data.pairing).toMatchObject({ state: 'active', mode: 'squat', loadKg: 60 });
});

test('Set arrives: Live shows 5 reps at 60 kg and a volume of 300 kg within 6 s', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    await expect(page.getByText('Ready when you are')).toBeVisible();

    await kiosk.postSet({ loadKg: 60 });

    await expect(page.getByTestId('newest-set')).toContainText('60 kg × 5', { timeout: 6000 });
    await expect(getMetric(page, 'Session volume: 300 kg')).toBeVisible();
});

test('Heatmap: a toe share of 0.6 is the hottest zone, with its note and the disclaimer', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    const zones = { toe: 0.6, heel: 0.2, inner: 0.1, outer: 0.1 };
    await kiosk.pairAccount(account);
    const { setId } = await kiosk.postSet({
        reps: 1,
        frames: [0, 1000, 2000].map((t) => ({ t, left: zones, right: zones, cogX: 0, cogY: 0.3 })),
        repBoundaries: [{ repIndex: 1, startT: 0, bottomT: 1000, endT: 2000 }],
    });
    await app.launchSignedIn(account, `/sets/${setId}`);

    const soles = page.getByTestId('soles-card');
    for (const foot of FEET) {
        const luminances = [];
        for (const zone of ZONE_NAMES) {
            luminances.push(getLuminance(await readZoneColor(page, foot, zone)));
        }
        const [toe, ...otherZones] = luminances;
        expect(toe).toBeGreaterThan(Math.max(...otherZones));
    }
    await expect(soles.getByText('60%')).toHaveCount(2);
    const notes = page.getByTestId('reference-notes-card');
    await expect(notes.getByText('More load on the forefoot')).toBeVisible();
    await expect(notes.getByText(/does not diagnose or treat/)).toBeVisible();
});

test('COG colors: the path has the descent color up to bottomT and the ascent color after it', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    // The COG moves straight toward the toes until bottomT, and straight to the right after it.
    // It holds for two frames on each side of bottomT, or smoothing would round the corner.
    const zones = { toe: 0.3, heel: 0.4, inner: 0.15, outer: 0.15 };
    const frames = Array.from({ length: 401 }, (_, index) => ({
        t: index * 20,
        left: zones,
        right: zones,
        cogX: Math.max(index - 202, 0) / 1000,
        cogY: Math.min(index, 198) / 1000,
    }));
    await kiosk.pairAccount(account);
    const { setId } = await kiosk.postSet({
        reps: 1,
        frames,
        repBoundaries: [{ repIndex: 1, startT: 0, bottomT: 4000, endT: 8000 }],
    });
    await app.launchSignedIn(account, `/sets/${setId}`);

    await getExactButton(page, 'Play').click();
    await expect(page.getByTestId('playback-position')).toContainText('Descent');
    await expect(page.getByTestId('playback-position')).toContainText('Ascent');

    const readPath = (phase: string) =>
        page.getByTestId(`cog-${phase}`).evaluate((path: SVGPathElement) => {
            const { x, y, width, height } = path.getBBox();
            return { color: path.getAttribute('stroke'), x, y, width, height };
        });
    const descent = await readPath('descent');
    expect(descent).toMatchObject({ color: '#60a5fa', width: 0 });
    expect(descent.height).toBeGreaterThan(20);
    expect(await readPath('ascent')).toEqual({
        color: '#fb923c',
        x: descent.x,
        y: descent.y,
        width: expect.closeTo(descent.height, 0),
        height: 0,
    });
});

test('Delete set: the session volume becomes 200 kg and the week drops by 300 kg', async ({
    account,
    app,
    page,
}) => {
    await account.seedSessions([
        {
            sets: [
                { recordedAt: '2027-01-07T10:00:00Z', loadKg: 60, reps: 5 },
                { recordedAt: '2027-01-07T10:05:00Z', loadKg: 40, reps: 5 },
            ],
        },
    ]);
    await app.launchSignedIn(account, '/reports');
    await expect(getMetric(page, 'Volume: 500 kg')).toBeVisible();

    await openTab(page, 'History');
    await getButton(page, /^Squat · 2 sets/).click();
    await getButton(page, /^Set 1/).click();
    await getExactButton(page, 'Delete set').click();
    await confirmDeletion(page);

    await expect(getMetric(page, 'Session volume: 200 kg')).toBeVisible();
    await getExactButton(page, 'Back').click();
    await openTab(page, 'Reports');
    await expect(getMetric(page, 'Volume: 200 kg')).toBeVisible();
});

test('Weekly report: the bars of Monday and Sunday appear under one total', async ({
    account,
    app,
    clock,
    page,
}) => {
    await clock.setTime('2027-01-10T20:00:00Z');
    await account.seedSessions([
        { sets: [{ recordedAt: '2027-01-04T08:00:00Z', loadKg: 60, reps: 5 }] },
        { sets: [{ recordedAt: '2027-01-10T18:00:00Z', loadKg: 40, reps: 5 }] },
    ]);
    await app.launchSignedIn(account);
    await getExactButton(page, 'Reports').click();

    await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
    await expect(getExactButton(page, 'Monday, January 4: 300 kg')).toBeVisible();
    await expect(getExactButton(page, 'Sunday, January 10: 200 kg')).toBeVisible();
    await expect(getMetric(page, 'Volume: 500 kg')).toBeVisible();
});

test('Offline: History shows the saved sessions under the banner, and Scan is disabled', async ({
    account,
    app,
    network,
    page,
}) => {
    await account.seedSessions([
        { sets: [{ recordedAt: '2027-01-07T10:00:00Z', loadKg: 60, reps: 5 }] },
    ]);
    await app.launchSignedIn(account);
    await expect(getMetric(page, 'Volume: 300 kg')).toBeVisible();

    await network.goOffline();
    await app.launch();

    await expect(getExactButton(page, 'Scan kiosk')).toBeDisabled();
    await getExactButton(page, 'History').click();
    await expect(getButton(page, /^Squat · 1 set · 300\skg/)).toBeVisible();
    await expect(page.getByRole('status')).toHaveText('Offline — showing saved data');
});

test('Session restore: a relaunch with an expired access token lands on Home', async ({
    account,
    app,
    clock,
    monitor,
    page,
}) => {
    monitor.allowFailures(401);
    await app.launchSignedIn(account);
    await expect(getMetric(page, 'Volume: 0 kg')).toBeVisible();
    await page.goto('about:blank');
    clock.serverClock.advanceTime(16 * 60_000);
    await account.seedSessions([{ sets: [{ recordedAt: clock.now(), loadKg: 60, reps: 5 }] }]);

    const refreshResponse = page.waitForResponse(/\/auth\/refresh$/);
    await app.launch();

    await expectScreen(page, 'Home');
    expect((await refreshResponse).status()).toBe(200);
    await expect(getMetric(page, 'Volume: 300 kg')).toBeVisible();
});

test('PT coach note: 501 characters are refused with a length message', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    await kiosk.pairAccount(account, { mode: 'pt' });
    const { setId, sessionId } = await kiosk.postSet();
    await app.launchSignedIn(account, `/sets/${setId}`);

    const noteField = getCoachNoteField(page);
    await noteField.fill('a'.repeat(501));
    await getExactButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('at most 500 characters');
    await expect(noteField).toHaveValue('a'.repeat(501));
    expect((await account.api.get(`/sessions/${sessionId}`)).data.coachNote).toBeNull();
});
