import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { installProgram, spawnProgram } from '../dev/testing/built-programs';
import { FakeLiveStream } from '../dev/testing/fake-live-stream';
import { expect, getButton, test } from './support';

/** Five squats, recorded or generated. */
const LIFT_REQUEST = process.env.STREAMS_DIR ? { stream: 'opencap-squat-09.csv' } : { seed: 1 };

/** Logs each count and stall that the live view shows, and each position of a zone by count. */
const observeLiveView = (page: Page) =>
    page.evaluateHandle(() => {
        const states: string[] = [];
        const positions: Record<string, Record<string, true>> = {};
        new MutationObserver(() => {
            const view = document.querySelector('[data-testid=live-set]');
            const zone = view?.querySelector<HTMLElement>('[data-testid=sole-left-heel] > *');
            if (!view || !zone) return;
            const state = view.textContent.includes('stalled')
                ? 'stalled'
                : view.querySelector('[data-testid=live-rep-count]')!.textContent;
            if (state !== states.at(-1)) states.push(state);
            (positions[state] ??= {})[zone.style.transform] = true;
        }).observe(document.body, {
            subtree: true,
            childList: true,
            characterData: true,
            attributes: true,
        });
        return { states, positions };
    });

const listRepCounts = (states: string[]) => [...new Set(states.map(Number).filter(Boolean))];

const twoInstanceTest = test.extend({
    startTime: ({}, use) => use(new Date().toISOString()),
    /** A second server, beside the kiosk's, that the phone connects to. */
    phoneInstance: async ({ databaseUrl, network }, use) => {
        const directory = await mkdtemp(join(tmpdir(), 'solemap-instance-'));
        await installProgram('server', directory);
        const instance = spawnProgram(directory, ['dist/main.js'], {
            DATABASE_URL: databaseUrl,
            PORT: '0',
        });
        network.serverUrl = await instance.waitForUrl();
        await use(instance);
        await instance.stop('SIGKILL');
        await rm(directory, { recursive: true });
    },
});

test('moves the soles, counts 1 to 5, and gives way to the stored set', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    const endButtonBox = await getButton(page, 'End session').boundingBox();
    const log = await observeLiveView(page);

    await kiosk.playLift(LIFT_REQUEST);

    await expect(page.getByText('reps so far')).toBeVisible({ timeout: 60_000 });
    expect(await getButton(page, 'End session').boundingBox()).toEqual(endButtonBox);
    await expect(page.getByTestId('newest-set')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByTestId('newest-set')).toContainText('60 kg × 5');
    await expect(page.getByTestId('live-set')).toBeHidden();
    const { states, positions } = await log.jsonValue();
    expect(listRepCounts(states)).toEqual([1, 2, 3, 4, 5]);
    expect(Object.keys(positions[2]).length).toBeGreaterThan(5);
});

twoInstanceTest(
    "survives the loss of the phone's instance in rep 3",
    async ({ account, app, kiosk, monitor, network, page, phoneInstance, server }) => {
        monitor.allowFailures('network');
        await kiosk.pairAccount(account);
        await app.launchSignedIn(account, '/live');
        await expect(getButton(page, 'End session')).toBeVisible();
        const log = await observeLiveView(page);
        await kiosk.playLift(LIFT_REQUEST);
        await page.waitForFunction(({ states }) => states.includes('2'), log, {
            timeout: 60_000,
        });

        network.serverUrl = server.url;
        await phoneInstance.stop('SIGKILL');

        await expect(page.getByTestId('newest-set')).toBeVisible({ timeout: 60_000 });
        await expect(page.getByTestId('newest-set')).toContainText('60 kg × 5');
        const { states, positions } = await log.jsonValue();
        expect(listRepCounts(states).slice(-2)).toEqual([4, 5]);
        expect(Object.keys(positions[4]).length).toBeGreaterThan(5);
    },
);

test('leaves the load in reach of a lifter who only stands', async ({
    account,
    app,
    kiosk,
    page,
}) => {
    await kiosk.pairAccount(account);
    const socketEvent = page.waitForEvent('websocket', (socket) => socket.url().endsWith('/live'));
    await app.launchSignedIn(account, '/live');
    await kiosk.setSwitches({ isOccupied: true });
    await (await socketEvent).waitForEvent('framereceived', ({ payload }) => payload.length > 0);

    await getButton(page, 'Increase load').click();

    await expect(getButton(page, 'Load for the next set')).toContainText('62.5');
    await expect(page.getByTestId('live-set')).toBeHidden();
});

test('leaves a coach note uncovered and focused until its editing ends', async ({
    account,
    app,
    kiosk,
    page,
    server,
}) => {
    await kiosk.pairAccount(account, { mode: 'pt', exercise: 'squat' });
    await kiosk.postSet();
    await app.launchSignedIn(account, '/live');
    await getButton(page, 'Coach note').click();
    const note = page.getByRole('textbox', { name: 'Coach note' });
    await note.click();
    const stream = new FakeLiveStream(server);

    stream.repeatFrame();
    await page.keyboard.type('Whole foot down', { delay: 150 });
    await expect(note).toBeFocused();
    await expect(page.getByTestId('live-set')).toBeHidden();

    await note.blur();
    await expect(page.getByTestId('live-rep-count')).toHaveText('3');
    stream.repeatFrame({ activity: 'empty', repCount: 0 });
    await expect(note).toHaveValue('Whole foot down');
});

test('gives way to the result at the top of a list that was scrolled down', async ({
    account,
    app,
    kiosk,
    page,
    server,
}) => {
    await kiosk.pairAccount(account);
    for (let setIndex = 0; setIndex < 4; setIndex++) await kiosk.postSet();
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launchSignedIn(account, '/live');
    await page.getByText('Session volume').scrollIntoViewIfNeeded();
    await expect(page.getByTestId('set-result')).not.toBeInViewport();
    const stream = new FakeLiveStream(server);
    stream.repeatFrame();
    await expect(page.getByTestId('live-set')).toBeVisible();
    await expect(page.getByText('Session volume')).toBeHidden();

    stream.repeatFrame({ activity: 'standing', repCount: 0 });
    await kiosk.postSet();

    await expect(page.getByTestId('live-set')).toBeHidden();
    await expect(page.getByTestId('set-result')).toBeInViewport({ ratio: 1 });
});

test('shows an outage as a stall, and resumes after it', async ({
    account,
    app,
    kiosk,
    network,
    page,
    server,
}) => {
    await kiosk.pairAccount(account);
    await app.launchSignedIn(account, '/live');
    new FakeLiveStream(server).repeatFrame();
    await expect(page.getByText('Left 59')).toBeVisible();

    network.blockApi();
    await expect(page.getByText('Live view stalled')).toBeVisible();
    await expect(page.getByTestId('sole-dot')).toHaveCSS('opacity', '0');

    await network.goOnline();
    await expect(page.getByText('Left 59')).toBeVisible();
    await expect(page.getByTestId('sole-dot')).toHaveCSS('opacity', '1');
});
