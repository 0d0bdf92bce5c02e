import { formatRestDuration, type SessionSet, type SetSummary } from '@solemap/core';
import { useEffect, useState } from 'react';

import { getCachedData } from '@/queries/cache';
import { queryKeys } from '@/queries/keys';
import { usePairingStore } from '@/stores/pairing';

import { getRestStartMs } from '../rest-time';

/** Several checks a second keep the display from skipping one. Only a new text renders. */
const TICK_INTERVAL_MS = 250;

/** `useWorkoutSync` records the arrival of the newest set and fetches its summary. */
const readRestTime = (set: SessionSet | undefined): string | null => {
    if (!set) return null;
    const nowMs = Date.now();
    const { setArrival } = usePairingStore.getState();
    const restStartMs = getRestStartMs({
        recordedAt: set.recordedAt,
        durationMs: getCachedData<SetSummary>(queryKeys.set(set.id))?.repBoundaries.at(-1)?.endT,
        arrivalMs: setArrival?.setId === set.id ? setArrival.timeMs : nowMs,
    });
    return formatRestDuration(nowMs - restStartMs);
};

/** The time since the last rep of `set` as "m:ss", or `null` when there is no rest to show. */
export const useRestTime = (set: SessionSet | undefined): string | null => {
    const [restTime, setRestTime] = useState(() => readRestTime(set));

    useEffect(() => {
        const timer = setInterval(() => setRestTime(readRestTime(set)), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [set]);

    return restTime;
};
