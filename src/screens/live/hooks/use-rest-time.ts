import type { SessionSet, SetSummary } from '@solemap/core';
import { useSyncExternalStore } from 'react';

import { getCachedData } from '@/queries/cache';
import { queryKeys } from '@/queries/keys';
import { useLinkStore } from '@/stores/link';

import { formatRestTime, getRestStartMs } from '../rest-time';

/** Several checks a second keep the display from skipping one. Only a new text renders. */
const TICK_INTERVAL_MS = 250;

const subscribeToTicks = (listener: () => void): (() => void) => {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
};

/** The time since the last rep of `set` as "m:ss", or `null` when there is no rest to show. */
export const useRestTime = (set: SessionSet | undefined): string | null => {
    const arrival = useLinkStore((state) => state.setArrival);

    return useSyncExternalStore(subscribeToTicks, () => {
        if (!set) return null;
        const nowMs = Date.now();
        const restStartMs = getRestStartMs({
            recordedAt: set.recordedAt,
            // `useWorkoutSync` fetches the summary of every set of the workout.
            durationMs: getCachedData<SetSummary>(queryKeys.set(set.id))?.repBoundaries.at(-1)
                ?.endT,
            arrivalMs: arrival?.setId === set.id ? arrival.timeMs : nowMs,
        });
        return formatRestTime(nowMs - restStartMs);
    });
};
