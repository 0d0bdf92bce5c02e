import type { Page } from '@playwright/test';
import type { Foot, ZoneName } from '@solemap/core';

/** A fraction of each zone's height at which its middle is inside the sole and clear of its label. */
const SAMPLE_HEIGHTS: Record<ZoneName, number> = { toe: 0.9, heel: 0.85, inner: 0.45, outer: 0.45 };

/** The red, green and blue that Set detail displays in a zone. No attribute holds that color. */
export const readZoneColor = async (page: Page, foot: Foot, zone: ZoneName): Promise<number[]> => {
    const png = await page
        .getByTestId('soles-card')
        .getByTestId(`sole-${foot}-${zone}`)
        .screenshot();
    return page.evaluate(
        async ({ bytes, heightFraction }) => {
            const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
            const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
            context.drawImage(image, 0, 0);
            const pixel = context.getImageData(
                image.width / 2,
                image.height * heightFraction,
                1,
                1,
            );
            return [...pixel.data.slice(0, 3)];
        },
        { bytes: [...png], heightFraction: SAMPLE_HEIGHTS[zone] },
    );
};
