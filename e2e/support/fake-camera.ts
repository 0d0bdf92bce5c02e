import { closeSync, constants, openSync, writeFileSync } from 'node:fs';

import type { BrowserContext } from '@playwright/test';
import { create as createQrCode } from 'qrcode';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const QR_WIDTH = 200;
const LUMA_BLACK = 16;
const LUMA_WHITE = 235;
const CHROMA_NEUTRAL = 128;

const drawQrCode = (luma: Buffer, payload: string): void => {
    const { modules } = createQrCode(payload);
    const moduleWidth = Math.floor(QR_WIDTH / modules.size);
    const width = moduleWidth * modules.size;
    const left = Math.floor((FRAME_WIDTH - width) / 2);
    const top = Math.floor((FRAME_HEIGHT - width) / 2);
    for (let y = 0; y < width; y++) {
        for (let x = 0; x < width; x++) {
            if (modules.get(Math.floor(y / moduleWidth), Math.floor(x / moduleWidth))) {
                luma[(top + y) * FRAME_WIDTH + left + x] = LUMA_BLACK;
            }
        }
    }
};

/** Controls the one-frame Y4M video that Chromium's fake capture device plays in a loop. */
export class FakeCamera {
    constructor(
        private readonly context: BrowserContext,
        private readonly videoPath: string,
    ) {}

    /** Shows a QR code of `payload`, or a blank frame for `null`, also to an open viewfinder. */
    showQrCode(payload: string | null): void {
        const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, LUMA_WHITE);
        if (payload !== null) drawQrCode(luma, payload);
        const video = Buffer.concat([
            Buffer.from(`YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420\nFRAME\n`),
            luma,
            Buffer.alloc(luma.length / 2, CHROMA_NEUTRAL),
        ]);
        // Chromium keeps the file open and reads it for each frame, so it is never truncated.
        const file = openSync(this.videoPath, constants.O_WRONLY | constants.O_CREAT);
        writeFileSync(file, video);
        closeSync(file);
    }

    /** The state in which a test starts. */
    async grantPermission(): Promise<void> {
        await this.context.grantPermissions(['camera']);
    }

    async denyPermission(): Promise<void> {
        await this.resetPermission();
        // Chromium denies every permission that a grant does not list.
        await this.context.grantPermissions([]);
    }

    /** Returns to "not asked yet". The prompt that follows is denied. */
    async resetPermission(): Promise<void> {
        await this.context.clearPermissions();
    }
}
