import type { RepSpan } from '@solemap/core';
import { startTransition, useEffect, useState } from 'react';

import { usePlayback } from '../playback/playback-context';
import { getRepPosition } from '../playback/playback-store';

const DEBOUNCE_MS = 80;

/** The selected or playing rep. It is debounced, since scrubbing a long set passes a rep a frame. */
export const useCurrentRepIndex = (repBoundaries: RepSpan[]): number | null => {
    const repIndex = usePlayback(
        (state) => (state.selectedRep ?? getRepPosition(state, repBoundaries))?.repIndex ?? null,
    );
    const [debouncedRepIndex, setDebouncedRepIndex] = useState(repIndex);

    useEffect(() => {
        const timer = setTimeout(
            () => startTransition(() => setDebouncedRepIndex(repIndex)),
            DEBOUNCE_MS,
        );
        return () => clearTimeout(timer);
    }, [repIndex]);

    return debouncedRepIndex;
};
