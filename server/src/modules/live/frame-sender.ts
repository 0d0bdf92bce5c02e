import type { WebSocket } from '@fastify/websocket';

const FRAMES_PER_PING = 10;
/** At 50 frames a second, a phone whose round trip takes up to 200 ms receives every frame. */
export const MAX_UNACKNOWLEDGED_FRAME_COUNT = 2 * FRAMES_PER_PING;

/**
 * Sends a slow peer only the newest frame. The kernel would buffer minutes of such small messages
 * before `bufferedAmount` showed any, so pongs, which echo a ping's data, acknowledge them.
 */
export const createFrameSender = (socket: WebSocket): ((frame: Buffer) => void) => {
    let sentCount = 0;
    let acknowledgedCount = 0;
    let heldFrame: Buffer | undefined;

    const sendFrame = (frame: Buffer): void => {
        const isBehind = sentCount - acknowledgedCount >= MAX_UNACKNOWLEDGED_FRAME_COUNT;
        heldFrame = isBehind ? frame : undefined;
        if (isBehind) return;
        socket.send(frame);
        if (++sentCount % FRAMES_PER_PING === 0) socket.ping(sentCount);
    };

    socket.on('pong', (data) => {
        acknowledgedCount = Number(data.toString()) || acknowledgedCount;
        if (heldFrame) sendFrame(heldFrame);
    });
    return sendFrame;
};
