import { formatRestDuration, type SessionSet } from '@solemap/core';
import { useEffect, useState } from 'react';

import { readRestStartMs } from '../rest-time';

/** Several checks a second keep the display from skipping one. Only a new text renders. */
const TICK_INTERVAL_MS = 250;

const readRestTime = (set: SessionSet | undefined): string | null =>
    set ? formatRestDuration(Date.now() - readRestStartMs(set)) : null;

/** The time since the last rep of `set` as "m:ss", or `null` when there is no rest to show. */
export const useRestTime = (set: SessionSet | undefined): string | null => {
    const [restTime, setRestTime] = useState(() => readRestTime(set));

    useEffect(() => {
        const timer = setInterval(() => setRestTime(readRestTime(set)), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [set]);

    return restTime;
};
