import { clampValue } from '@solemap/core';
import * as z from 'zod';

import type { Clock } from './clock';

/** Earlier boots' anchors date the sets that those boots could not upload. */
const MAX_ANCHOR_COUNT = 20;

/** One instant on the server's clock and on the uptime of one boot. */
const instantSchema = z.object({
    bootId: z.string(),
    uptimeMs: z.number(),
    serverTimeMs: z.number(),
});

export const clockAnchorSchema = instantSchema.extend({ wallTimeMs: z.number() });
type ClockAnchor = z.infer<typeof clockAnchorSchema>;

/** `isEstimated` means that the server had not answered since the boot. */
export const timestampSchema = instantSchema.extend({ isEstimated: z.boolean() });
export type Timestamp = z.infer<typeof timestampSchema>;

/** The server's time, as its last answer plus the uptime since. */
export class ServerClock {
    /** `anchors` has at most one entry per boot, newest first. */
    constructor(
        private readonly clock: Clock,
        public anchors: ClockAnchor[],
    ) {}

    /** Takes the `serverTime` of an answer that has just arrived. */
    synchronize(serverTime: string, requestUptimeMs: number): void {
        const { bootId, uptimeMs, serverTimeMs, isEstimated } = this.createTimestamp();
        // The answer is at most one round trip old. Within that range the running time is kept,
        // so that a slow answer does not set the clock back.
        const minTimeMs = Date.parse(serverTime);
        const maxTimeMs = minTimeMs + uptimeMs - requestUptimeMs;
        const anchor = {
            bootId,
            uptimeMs,
            serverTimeMs: isEstimated ? minTimeMs : clampValue(serverTimeMs, minTimeMs, maxTimeMs),
            wallTimeMs: this.clock.getWallTimeMs(),
        };
        const earlierAnchors = this.anchors.filter((earlier) => earlier.bootId !== bootId);
        this.anchors = [anchor, ...earlierAnchors].slice(0, MAX_ANCHOR_COUNT);
    }

    createTimestamp(uptimeMs = this.clock.getUptimeMs()): Timestamp {
        const wallTimeMs = this.clock.getWallTimeMs() - (this.clock.getUptimeMs() - uptimeMs);
        const anchor = this.anchors.at(0);
        // At least this boot's uptime has passed since the anchor, even if the wall clock was reset.
        const serverTimeMs = anchor
            ? anchor.serverTimeMs + Math.max(wallTimeMs - anchor.wallTimeMs, uptimeMs)
            : wallTimeMs;
        return this.correctTimestamp({
            bootId: this.clock.bootId,
            uptimeMs,
            serverTimeMs,
            isEstimated: true,
        });
    }

    /** Makes an estimate exact, if the server has answered at any time during that boot. */
    correctTimestamp(timestamp: Timestamp): Timestamp {
        const anchor = this.anchors.find(({ bootId }) => bootId === timestamp.bootId);
        if (!timestamp.isEstimated || !anchor) return timestamp;
        const serverTimeMs = anchor.serverTimeMs + timestamp.uptimeMs - anchor.uptimeMs;
        return { ...timestamp, serverTimeMs, isEstimated: false };
    }
}
