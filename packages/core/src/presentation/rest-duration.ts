const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;
/** A longer pause is no longer a rest between two sets. */
const MAX_REST_MS = 3_600_000;

/** Returns "m:ss", or `null` from an hour on. */
export const formatRestDuration = (restMs: number): string | null => {
    if (restMs >= MAX_REST_MS) return null;
    const seconds = Math.floor(Math.max(restMs, 0) / SECOND_MS);
    const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
    return `${minutes}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
};
