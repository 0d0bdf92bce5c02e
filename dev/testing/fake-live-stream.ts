import { encodeLiveFrame, type LiveFrame } from '@solemap/core';
import { WebSocket } from 'ws';

const FRAME_INTERVAL_MS = 20;

/** 59% of its load is on the left foot. */
export const LIFTING_FRAME: LiveFrame = {
    activity: 'lifting',
    repCount: 3,
    left: { toe: 0.15, heel: 0.58, inner: 0.12, outer: 0.15 },
    right: { toe: 0.22, heel: 0.29, inner: 0.1, outer: 0.085 },
    cogX: -0.18,
    cogY: -0.2,
};

/** Speaks the kiosk's side of the live protocol, and repeats one frame until the server closes. */
export class FakeLiveStream {
    private frame: LiveFrame | null = null;

    constructor({ url, kioskKey }: { url: string; kioskKey: string }) {
        const socket = new WebSocket(`${url}/kiosk/live`, {
            headers: { authorization: `Bearer ${kioskKey}` },
        });
        // A `close` event follows every error.
        socket.on('error', () => {});
        socket.on('open', () => {
            const timer = setInterval(() => {
                if (this.frame) socket.send(encodeLiveFrame(this.frame));
            }, FRAME_INTERVAL_MS);
            socket.on('close', () => clearInterval(timer));
        });
    }

    /** `fields` override those of `LIFTING_FRAME`. */
    repeatFrame(fields: Partial<LiveFrame> = {}): void {
        this.frame = { ...LIFTING_FRAME, ...fields };
    }

    pauseFrames(): void {
        this.frame = null;
    }
}
