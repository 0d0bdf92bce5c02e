import { type BrowserContext, expect } from '@playwright/test';

import { FakeClock } from '../../dev/fake-clock';

/** Moves the server's and the browser's clocks together. Both run at real speed in between. */
export class TestClock {
    readonly serverClock = new FakeClock();
    /** Runs after the server's clock has moved, and before the browser's. */
    onServerTimeChange?: () => Promise<void>;

    constructor(private readonly context: BrowserContext) {}

    now(): Date {
        return this.serverClock.now();
    }

    async setTime(instant: Date | string): Promise<void> {
        this.serverClock.setTime(instant);
        await this.onServerTimeChange?.();
        await this.context.clock.setSystemTime(instant);
    }

    /** Each browser timer that falls due fires once, as when a phone wakes from sleep. */
    async advanceTime(durationMs: number): Promise<void> {
        this.serverClock.advanceTime(durationMs);
        await this.onServerTimeChange?.();
        await this.context.clock.fastForward(durationMs);
    }

    /** Repeats the jump, because a request in flight restarts its poll timer after the first one. */
    async advanceUntil(stepMs: number, checkCondition: () => Promise<boolean>): Promise<void> {
        const advanceAndCheck = async (): Promise<boolean> => {
            if (await checkCondition()) return true;
            await this.advanceTime(stepMs);
            return false;
        };
        await expect.poll(advanceAndCheck, { intervals: [1000] }).toBe(true);
    }
}
