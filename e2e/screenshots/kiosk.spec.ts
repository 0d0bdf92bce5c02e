import { join } from 'node:path';

import {
    analyzeSet,
    createQrPayload,
    LANGUAGES,
    toFrameChannels,
    toSetOverview,
} from '@solemap/core';

import { generateSet } from '../../dev/sets/generate-set';
import { expect, expectNoAxeViolations, test } from '../support';
import { ARTIFACTS_DIRECTORY } from '../support/paths';

const VIEWPORTS = [
    { width: 1920, height: 1080 },
    { width: 1024, height: 600 },
    { width: 1080, height: 1920 },
];

const { frames, repBoundaries } = generateSet({ seed: 1, pattern: 'drift' });
const overview = toSetOverview(analyzeSet(toFrameChannels(frames), repBoundaries));
const frame = frames.find(({ t }) => t >= repBoundaries[4].bottomT);
const result = { reps: 5, loadKg: 100, overview, delivery: 'stored', restMs: 84_000 };
const pairing = {
    state: 'active',
    mode: 'squat',
    exercise: 'squat',
    loadKg: 100,
    displayName: 'Demo lifter',
};
const linked = { pairing, canUnlink: true };
const platformStatus = { isInterrupted: false, problem: null, faults: [] };
const faults = [{ foot: 'left', position: 'frontOuter' }];

const UNLINKED_STATE = {
    connectionStatus: 'online',
    nonce: { nonce: '7K3M9QXW2D', qrPayload: createQrPayload('7K3M9QXW2D') },
    pairing: null,
    activity: 'empty',
    result: null,
    platformStatus,
    setCounts: { queued: 0, refused: 0, damaged: 0 },
};

const STATES = {
    unlinked: {},
    'unlinked-standing': { activity: 'standing' },
    'unlinked-result': { result: { ...result, loadKg: null, delivery: 'unowned' } },
    pending: { pairing: { state: 'pending' }, canUnlink: true },
    ready: linked,
    standing: { ...linked, activity: 'standing', pairing: { ...pairing, unit: 'lb' } },
    lifting: { ...linked, activity: 'lifting', repCount: 3 },
    result: { ...linked, result },
    offline: {
        ...linked,
        connectionStatus: 'offline',
        nonce: null,
        result: { ...result, delivery: 'waiting' },
    },
    unauthorized: { connectionStatus: 'unauthorized', nonce: null },
    'no-signal': { ...linked, platformStatus: { ...platformStatus, isInterrupted: true } },
    'low-rate': {
        platformStatus: {
            ...platformStatus,
            problem: { kind: 'rateTooLow', rateHz: 10, minRateHz: 40 },
        },
    },
    'sensor-fault': {
        ...linked,
        platformStatus: { ...platformStatus, faults },
        result: { ...result, overview: { ...overview, hasSensorFault: true } },
    },
    'every-notice': {
        canUnlink: true,
        pairing: {
            ...pairing,
            mode: 'pt',
            exercise: 'deadlift',
            loadKg: 0,
            displayName: 'Demo lifter '.repeat(5),
        },
        nonce: { nonce: 'WMWMWMWMWM', qrPayload: createQrPayload('WMWMWMWMWM') },
        connectionStatus: 'offline',
        hasWriteFailed: true,
        setCounts: { queued: 4, refused: 2, damaged: 1 },
        platformStatus: { ...platformStatus, faults },
        result: {
            ...result,
            delivery: 'waiting',
            overview: { ...overview, zoneSource: 'estimated' },
        },
    },
};

/** Runs in the page. Returns each text that leaves the window or overlaps another. */
const listCollidingTexts = () => {
    const texts = [...document.querySelectorAll('h1, h2, p, button')];
    return texts
        .filter((text) => {
            const { left, right, top, bottom } = text.getBoundingClientRect();
            const overlaps = texts.some((other) => {
                const box = other.getBoundingClientRect();
                return (
                    other !== text &&
                    left < box.right - 1 &&
                    box.left < right - 1 &&
                    top < box.bottom - 1 &&
                    box.top < bottom - 1
                );
            });
            return overlaps || right > innerWidth || bottom > innerHeight;
        })
        .map((text) => text.textContent);
};

const openScreen = async (page, serverUrl, state) => {
    const body = `retry: 500\nevent: frame\ndata: ${JSON.stringify(frame)}\n\nevent: state\ndata: ${JSON.stringify(state)}\n\n`;
    await page.route('**/events', (route) =>
        route.fulfill({ contentType: 'text/event-stream', body }),
    );
    await page.goto(`${serverUrl}/dev/screen/en/`);
    await page.getByRole('main').waitFor();
    await page.evaluate(() => document.fonts.ready);
};

const captureViewports = async (page, name) => {
    for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        const fileName = `${name}-${viewport.width}.png`;
        await page.screenshot({ path: join(ARTIFACTS_DIRECTORY, 'screenshots/kiosk', fileName) });
        expect.soft(await page.evaluate(listCollidingTexts), fileName).toEqual([]);
    }
};

test.beforeEach(({ monitor, server }) => monitor.allowOrigin(server.url));

for (const [name, state] of Object.entries(STATES)) {
    test(`kiosk: ${name}`, async ({ page, server }) => {
        for (const language of LANGUAGES) {
            await openScreen(page, server.url, { ...UNLINKED_STATE, ...state, language });
            await captureViewports(page, `${name}-${language}`);
        }
        await expectNoAxeViolations(page);
    });
}

test('kiosk: stopped', async ({ page, server }) => {
    for (const language of LANGUAGES) {
        await openScreen(page, server.url, { ...UNLINKED_STATE, language });
        await page.route('**/events', () => {});
        await expect(page.getByTestId('nonce')).toBeHidden();
        await captureViewports(page, `stopped-${language}`);
    }
});
