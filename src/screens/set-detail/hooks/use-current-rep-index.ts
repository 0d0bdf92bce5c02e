import type { RepSpan } from '@solemap/core';
import { useEffect, useState } from 'react';

import { usePlaybackStore } from '../playback/playback-context';
import { getRepPosition, type PlaybackState } from '../playback/playback-store';

const DEBOUNCE_MS = 80;
/** Longer than a slow phone takes between two positions, or the table would slow it further. */
const SCRUBBING_DEBOUNCE_MS = 300;

const getRepIndex = (state: PlaybackState, repBoundaries: RepSpan[]): number | null =>
    (state.selectedRep ?? getRepPosition(state, repBoundaries))?.repIndex ?? null;

/** The selected or playing rep. It is debounced, since scrubbing a long set passes a rep a frame. */
export const useCurrentRepIndex = (repBoundaries: RepSpan[]): number | null => {
    const store = usePlaybackStore();
    const [repIndex, setRepIndex] = useState(() => getRepIndex(store.getState(), repBoundaries));

    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        let pendingRepIndex: number | null | undefined;
        const scheduleUpdate = (state: PlaybackState): void => {
            const nextRepIndex = getRepIndex(state, repBoundaries);
            if (nextRepIndex === pendingRepIndex) return;
            pendingRepIndex = nextRepIndex;
            clearTimeout(timer);
            timer = setTimeout(
                () => setRepIndex(nextRepIndex),
                state.isScrubbing ? SCRUBBING_DEBOUNCE_MS : DEBOUNCE_MS,
            );
        };
        scheduleUpdate(store.getState());
        const unsubscribe = store.subscribe(scheduleUpdate);
        return (): void => {
            unsubscribe();
            clearTimeout(timer);
        };
    }, [store, repBoundaries]);

    return repIndex;
};
