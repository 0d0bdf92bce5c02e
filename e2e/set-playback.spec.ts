import type { Locator, Page } from '@playwright/test';
import { getHeatColor, ZONE_NAMES } from '@solemap/core';

import { expect, expectNoAxeViolations, getButton, getExactButton, test } from './support';
import { readZoneColor } from './support/zone-color';

const SLIDER_THUMB_SIZE = 20;
const FOOT_OFF_COLOR = [189, 189, 189];

const getCenter = async (locator: Locator) => {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
};

/** Returns the page coordinates of the point at `fraction` of an SVG path's length. */
const getPathPoint = (locator: Locator, fraction: number) =>
    locator.evaluate((path: SVGPathElement, lengthFraction) => {
        const point = path.getPointAtLength(path.getTotalLength() * lengthFraction);
        const { x, y } = point.matrixTransform(path.getScreenCTM()!);
        return { x, y };
    }, fraction);

const seekToFraction = async (page: Page, fraction: number) => {
    const slider = page.getByRole('slider', { name: 'Playback position' });
    const { width, height } = (await slider.boundingBox())!;
    const x = SLIDER_THUMB_SIZE / 2 + (width - SLIDER_THUMB_SIZE) * fraction;
    await slider.click({ position: { x, y: height / 2 } });
};

test('the slider moves heatmap, cursor, dot and table row together', async ({ openSet, page }) => {
    const { repBoundaries } = await openSet({ durationMs: 18_000 });
    const leftSole = page.getByRole('img', { name: /^Left foot/ });
    const meanLabel = (await leftSole.getAttribute('aria-label'))!;
    await expect(page.getByTestId('graph-cursor')).toHaveCSS('opacity', '0');

    await seekToFraction(page, (repBoundaries[1].startT + 200) / 18_000);
    await expect(page.getByTestId('playback-position')).toHaveText('Rep 2 · Descent');
    await expect(page.getByTestId('current-rep-row')).toHaveAccessibleName(/^Rep 2:/);
    await expect(leftSole).not.toHaveAccessibleName(meanLabel);
    await expect(page.getByTestId('cog-dot')).toHaveCSS('opacity', '1');
    const cursorCenter = await getCenter(page.getByTestId('graph-cursor'));
    const dotCenter = await getCenter(page.getByTestId('cog-dot'));

    await seekToFraction(page, (repBoundaries[3].bottomT + 200) / 18_000);
    await expect(page.getByTestId('playback-position')).toHaveText('Rep 4 · Ascent');
    await expect(page.getByTestId('current-rep-row')).toHaveAccessibleName(/^Rep 4:/);
    await expect
        .poll(async () => (await getCenter(page.getByTestId('graph-cursor'))).x)
        .toBeGreaterThan(cursorCenter.x + 50);
    await expect.poll(() => getCenter(page.getByTestId('cog-dot'))).not.toEqual(dotCenter);
    await expectNoAxeViolations(page);

    await getButton(page, 'Show the average').click();
    await expect(leftSole).toHaveAccessibleName(meanLabel);
});

test('a selected rep rests where its descent color meets its ascent color', async ({
    openSet,
    page,
}) => {
    await openSet({ pattern: 'forefoot' });
    await page.getByRole('radio', { name: 'Rep 3' }).click();

    await expect(page.getByTestId('playback-position')).toHaveText('Rep 3 · Bottom');
    await expect(page.getByTestId('cog-descent')).toHaveAttribute('stroke', '#60a5fa');
    await expect(page.getByTestId('cog-ascent')).toHaveAttribute('stroke', '#fb923c');
    await expect(page.getByTestId('cog-descent')).toHaveAttribute('d', /^M[^M]+$/);
    await expect(page.getByTestId('cog-background-descent')).toHaveAttribute('d', /^(M[^M]+){4}$/);
    await expect(page.getByTestId('zone-background-toe')).toBeVisible();

    const bottom = await getPathPoint(page.getByTestId('cog-descent'), 1);
    const expectedPoint = { x: expect.closeTo(bottom.x, 0), y: expect.closeTo(bottom.y, 0) };
    expect(await getPathPoint(page.getByTestId('cog-ascent'), 0)).toEqual(expectedPoint);
    await expect
        .poll(() => getCenter(page.getByTestId('cog-dot').locator('div')))
        .toEqual(expectedPoint);

    await getExactButton(page, 'Play').click();
    await expect(page.getByText('Average of rep 3')).toBeVisible();
});

test('playback pauses on request and when another screen opens', async ({ openSet, page }) => {
    await openSet({ reps: 40, durationMs: 120_000 });
    const playButton = getExactButton(page, 'Play');
    await getButton(page, 'Playback speed: 1×').click();
    await expect(getButton(page, 'Playback speed: 0.5×')).toBeVisible();

    await playButton.click();
    await expect(page.getByTestId('playback-clock')).not.toHaveText(/^0\.0/);
    await getButton(page, 'Pause').click();
    await playButton.click();

    await getButton(page, 'Set actions').click();
    await getButton(page, /^Edit/).click();
    await expect(page).toHaveURL(/\/edit$/);
    await getExactButton(page, 'Back').click();
    await expect(playButton).toBeVisible();
    await expect(page.getByTestId('playback-clock')).not.toHaveText(/^0\.0/);
});

test('only the lifted foot turns gray, and only while it is off', async ({ openSet, page }) => {
    const { analysis, repBoundaries } = await openSet({
        pattern: 'liftedFoot',
        durationMs: 18_000,
    });
    for (const zone of ZONE_NAMES) {
        const expectedColor = getHeatColor(analysis.metrics.rightMeanShares![zone]).match(/\d+/g)!;
        expect(await readZoneColor(page, 'right', zone)).toEqual(
            expectedColor.map((value) => expect.closeTo(Number(value), -1)),
        );
    }

    await seekToFraction(page, repBoundaries[2].endT / 18_000);

    const soles = page.getByTestId('soles-card');
    await expect(soles.getByRole('img', { name: 'Right foot: Foot off' })).toBeVisible();
    await expect.poll(() => readZoneColor(page, 'right', 'heel')).toEqual(FOOT_OFF_COLOR);
    expect(await readZoneColor(page, 'left', 'heel')).not.toEqual(FOOT_OFF_COLOR);
});

test('the table and the selector reach any of 200 reps', async ({ openSet, page }) => {
    await openSet({ reps: 200, durationMs: 600_000 });
    await expect(page.getByText('Lines are averages')).toBeVisible();
    await expect(page.getByText('Reps 1–12 of 200')).toBeVisible();

    await seekToFraction(page, 0.97);
    await getExactButton(page, 'Play').click();
    await getButton(page, /^Rep 200:/).click();

    await expect(page.getByTestId('playback-position')).toHaveText('Rep 200 · Bottom');
    await expect(page.getByRole('radio', { name: 'Rep 200', checked: true })).toBeInViewport();
    await getButton(page, 'Earlier reps').click();
    await expect(page.getByText('Reps 181–192 of 200')).toBeVisible();

    await expect(page.getByRole('radio', { name: 'All reps' })).toBeInViewport();
});

test('the two feet add up to 100% on every frame of playback', async ({ openSet, page }) => {
    await openSet({ durationMs: 60_000 });
    await getExactButton(page, 'Play').click();

    const sums = await page.getByTestId('soles-card').evaluate(async (card: HTMLElement) => {
        const frameSums = new Set<number>();
        for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
            await new Promise(requestAnimationFrame);
            const [, left, right] = /Left\s(\d+)\s+(\d+)\sRight/.exec(card.innerText)!;
            frameSums.add(Number(left) + Number(right));
        }
        return [...frameSums];
    });

    expect(sums).toEqual([100]);
});
