import type { SessionSet, SetSummary } from '@solemap/core';

import { getCachedData } from '@/queries/cache';
import { queryKeys } from '@/queries/keys';
import { usePairingStore } from '@/stores/pairing';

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

/** `useWorkoutSync` records the arrival of the newest set and fetches its summary. */
export const readRestStartMs = (set: SessionSet): number => {
    const { setArrival } = usePairingStore.getState();
    return getRestStartMs({
        recordedAt: set.recordedAt,
        durationMs: getCachedData<SetSummary>(queryKeys.set(set.id))?.repBoundaries.at(-1)?.endT,
        arrivalMs: setArrival?.setId === set.id ? setArrival.timeMs : Date.now(),
    });
};
