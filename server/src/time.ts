export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
    now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const addMs = (instant: Date, durationMs: number): Date =>
    new Date(instant.getTime() + durationMs);

export const getElapsedMs = (from: Date, to: Date): number => to.getTime() - from.getTime();

export const clampInstant = (instant: Date, min: Date, max: Date): Date =>
    new Date(Math.max(min.getTime(), Math.min(max.getTime(), instant.getTime())));
