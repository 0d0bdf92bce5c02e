import { rmSync } from 'node:fs';
import { join } from 'node:path';

import type { Page, ViewportSize } from '@playwright/test';

import { ARTIFACTS_DIRECTORY } from '../paths';
import { type Screenshot, writeContactSheet } from './contact-sheet';
import { applyFontScale } from './font-scale';

interface Display extends ViewportSize {
    fontScale: number;
}

const DISPLAYS: Record<string, Display> = {
    '320': { width: 320, height: 568, fontScale: 1 },
    '430': { width: 430, height: 932, fontScale: 1 },
    'large-text': { width: 390, height: 844, fontScale: 2 },
};

/** The time for `onLayout` handlers and virtualized lists to render again. */
const LAYOUT_DELAY_MS = 250;

/** Runs in the page. */
const getScrollOverflow = (): number =>
    Math.max(
        0,
        ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
            .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
            .map((element) => element.scrollHeight - element.clientHeight),
    );

const waitForLayout = async (page: Page): Promise<void> => {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(LAYOUT_DELAY_MS);
};

const applyDisplay = async (page: Page, { fontScale, ...viewport }: Display): Promise<void> => {
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await page.evaluate(applyFontScale, fontScale);
    await waitForLayout(page);
};

/**
 * Writes the current state to artifacts/screenshots/<name>/ for each theme and display, with a
 * "-full" image where content scrolls, and a contact sheet to artifacts/screenshots/<name>.png.
 */
export const captureScreen = async (page: Page, name: string): Promise<void> => {
    const outputDirectory = join(ARTIFACTS_DIRECTORY, 'screenshots', name);
    rmSync(outputDirectory, { recursive: true, force: true });
    const initialViewport = page.viewportSize()!;
    const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

    const takeScreenshot = async (label: string, display: Display): Promise<Screenshot> => {
        await applyDisplay(page, display);
        const path = join(outputDirectory, `${label}.png`);
        return { ...display, label, png: await page.screenshot({ path, scale: 'css' }) };
    };

    const viewportScreenshots: Screenshot[] = [];
    const fullScreenshots: Screenshot[] = [];
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        for (const [displayName, display] of Object.entries(DISPLAYS)) {
            const label = `${colorScheme}-${displayName}`;
            viewportScreenshots.push(await takeScreenshot(label, display));

            const height = display.height + (await page.evaluate(getScrollOverflow));
            if (height === display.height) continue;
            const screenshot = await takeScreenshot(`${label}-full`, { ...display, height });
            // The themes share one layout, so the sheet shows each display in full only once.
            const sheetColorScheme = display.fontScale === 1 ? 'dark' : 'light';
            if (colorScheme === sheetColorScheme) fullScreenshots.push(screenshot);
        }
    }

    await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
    await applyDisplay(page, { ...initialViewport, fontScale: 1 });
    await writeContactSheet(
        page.context().browser()!,
        [...viewportScreenshots, ...fullScreenshots],
        `${outputDirectory}.png`,
    );
};
