import { rmSync } from 'node:fs';
import { join } from 'node:path';

import type { Page, ViewportSize } from '@playwright/test';

import { expectNoAxeViolations } from '../accessibility';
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

/** The two tightest layouts. More full-length images would make the contact sheet illegible. */
const FULL_SHEET_LABELS = ['dark-320', 'light-large-text'];

const MAX_EXPANSION_COUNT = 3;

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

/** Repeats, because content grows with the window when it is virtualized or sized by its height. */
const expandToContent = async (page: Page, display: Display): Promise<Display> => {
    const fullDisplay = { ...display };
    let previousOverflow = 0;
    for (let expansionIndex = 0; expansionIndex < MAX_EXPANSION_COUNT; expansionIndex++) {
        const overflow = await page.evaluate(getScrollOverflow);
        // A scroll view of fixed height overflows by the same amount in any window.
        if (overflow === 0 || overflow === previousOverflow) break;
        previousOverflow = overflow;
        fullDisplay.height += overflow;
        await applyDisplay(page, fullDisplay);
    }
    return fullDisplay;
};

/**
 * Writes the current state to artifacts/screenshots/<name>/ for each theme and display, with a
 * "-full" image where content scrolls, and a contact sheet to artifacts/screenshots/<name>.png.
 * Then checks the state with axe.
 */
export const captureScreen = async (page: Page, name: string): Promise<void> => {
    const outputDirectory = join(ARTIFACTS_DIRECTORY, 'screenshots', name);
    rmSync(outputDirectory, { recursive: true, force: true });
    const initialViewport = page.viewportSize()!;
    const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

    const takeScreenshot = async (label: string, display: Display): Promise<Screenshot> => {
        const path = join(outputDirectory, `${label}.png`);
        return { ...display, label, png: await page.screenshot({ path, scale: 'css' }) };
    };

    const viewportScreenshots: Screenshot[] = [];
    const fullScreenshots: Screenshot[] = [];
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        for (const [displayName, display] of Object.entries(DISPLAYS)) {
            const label = `${colorScheme}-${displayName}`;
            await applyDisplay(page, display);
            viewportScreenshots.push(await takeScreenshot(label, display));

            const fullDisplay = await expandToContent(page, display);
            if (fullDisplay.height === display.height) continue;
            const screenshot = await takeScreenshot(`${label}-full`, fullDisplay);
            if (FULL_SHEET_LABELS.includes(label)) fullScreenshots.push(screenshot);
        }
    }

    await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
    await applyDisplay(page, { ...initialViewport, fontScale: 1 });
    await writeContactSheet(
        page.context().browser()!,
        [...viewportScreenshots, ...fullScreenshots],
        `${outputDirectory}.png`,
    );
    await expectNoAxeViolations(page);
};
