import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { uptime } from 'node:os';

export interface Clock {
    /** Two uptimes are comparable only under the same `bootId`. */
    bootId: string;
    getUptimeMs: () => number;
    /** May be wrong by any amount, and may jump. */
    getWallTimeMs: () => number;
}

export const createSystemClock = async (): Promise<Clock> => ({
    // Only Linux has this file. Elsewhere, each start of the program counts as a boot.
    bootId: (
        await readFile('/proc/sys/kernel/random/boot_id', 'utf8').catch(() => randomUUID())
    ).trim(),
    // Unlike `performance.now`, the uptime goes on through a restart of the program and a suspend.
    getUptimeMs: () => Math.round(uptime() * 1000),
    getWallTimeMs: Date.now,
});
