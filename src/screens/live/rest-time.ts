const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;
/** A longer pause is no longer a rest between two sets. */
const MAX_REST_MS = 3_600_000;

interface SetTiming {
    /** When the set started. */
    recordedAt: string;
    /** From the start to the end of the last rep, once the set's summary has loaded. */
    durationMs: number | undefined;
    /** When this phone first saw the set, which cannot have ended later. */
    arrivalMs: number;
}

export const getRestStartMs = ({ recordedAt, durationMs, arrivalMs }: SetTiming): number =>
    Math.min(Date.parse(recordedAt) + (durationMs ?? Infinity), arrivalMs);

/** Returns "m:ss", or `null` from an hour on. */
export const formatRestDuration = (restMs: number): string | null => {
    if (restMs >= MAX_REST_MS) return null;
    const seconds = Math.floor(Math.max(restMs, 0) / SECOND_MS);
    const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
    return `${minutes}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
};
