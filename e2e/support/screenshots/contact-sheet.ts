import type { Browser, ViewportSize } from '@playwright/test';

export interface Screenshot extends ViewportSize {
    label: string;
    png: Buffer;
}

const SHEET_WIDTH = 2400;
const COLUMN_HEIGHT = 932;

const STYLES = `
    body { display: flex; flex-wrap: wrap; gap: 16px; margin: 16px; background: #52525b; }
    figure { margin: 0; color: white; font: 22px/1.5 sans-serif; }
    img { display: block; object-fit: none; }`;

/** A tall screenshot continues in further columns, which keeps the sheet legible when scaled. */
const renderColumns = ({ label, png, width, height }: Screenshot): string[] =>
    Array.from({ length: Math.ceil(height / COLUMN_HEIGHT) }, (_, columnIndex) => {
        const top = columnIndex * COLUMN_HEIGHT;
        return `<figure>
            <figcaption>${columnIndex === 0 ? label : 'continued'}</figcaption>
            <img src="data:image/png;base64,${png.toString('base64')}"
                width="${width}" height="${Math.min(COLUMN_HEIGHT, height - top)}"
                style="object-position: 0 -${top}px">
        </figure>`;
    });

export const writeContactSheet = async (
    browser: Browser,
    screenshots: Screenshot[],
    path: string,
): Promise<void> => {
    const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: COLUMN_HEIGHT } });
    const columns = screenshots.flatMap(renderColumns).join('');
    await page.setContent(`<!doctype html><style>${STYLES}</style>${columns}`);
    await page.screenshot({ path, fullPage: true, scale: 'css' });
    await page.close();
};
