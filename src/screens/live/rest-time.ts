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
