import type { Clock } from '@solemap/server/time';

/** Is frozen at `fixedInstant`, or follows real time without one. Either can be offset. */
export class FakeClock implements Clock {
    private readonly fixedTimeMs: number | undefined;
    private offsetMs = 0;

    constructor(fixedInstant?: Date | string) {
        this.fixedTimeMs =
            fixedInstant === undefined ? undefined : new Date(fixedInstant).getTime();
    }

    now(): Date {
        return new Date((this.fixedTimeMs ?? Date.now()) + this.offsetMs);
    }

    advanceTime(durationMs: number): void {
        this.offsetMs += durationMs;
    }

    setTime(instant: Date | string): void {
        this.advanceTime(new Date(instant).getTime() - this.now().getTime());
    }
}
