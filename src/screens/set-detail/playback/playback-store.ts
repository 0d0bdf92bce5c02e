import { getRepPositionAt, type RepPosition, type RepSpan, type TimeSpan } from '@solemap/core';
import { createStore, type StoreApi } from 'zustand';

const SPEEDS = [1, 0.5, 0.25];

export interface PlaybackState {
    /** `null` selects the whole set. */
    selectedRep: RepSpan | null;
    /** `null` while the screen shows means instead of one frame. */
    timeMs: number | null;
    isPlaying: boolean;
    speed: number;
    actions: PlaybackActions;
}

export interface PlaybackActions {
    selectRep: (rep: RepSpan | null) => void;
    /** Plays to the end of `span`, then returns to the means. */
    startPlayback: (span: TimeSpan) => void;
    pausePlayback: () => void;
    seekTo: (timeMs: number | null) => void;
    cycleSpeed: () => void;
}

/** A selected rep keeps its last instant, even where the next rep starts at the same time. */
export const getRepPosition = (
    { selectedRep, timeMs }: PlaybackState,
    repBoundaries: RepSpan[],
): RepPosition | null =>
    timeMs === null ? null : getRepPositionAt(selectedRep ? [selectedRep] : repBoundaries, timeMs);

export const createPlaybackStore = (): StoreApi<PlaybackState> =>
    createStore((setState, getState) => {
        let frameRequestId: number | undefined;

        const pauseWith = (changes: Partial<PlaybackState>): void => {
            if (frameRequestId !== undefined) cancelAnimationFrame(frameRequestId);
            setState({ isPlaying: false, ...changes });
        };

        const startPlayback = ({ startT, endT }: TimeSpan): void => {
            const { isPlaying, selectedRep, timeMs: pausedTimeMs } = getState();
            if (isPlaying) return;

            // A rep that was just selected rests at its bottom position, and plays in full.
            const canResume =
                pausedTimeMs !== null &&
                pausedTimeMs < endT &&
                pausedTimeMs !== selectedRep?.bottomT;
            let timeMs = canResume ? pausedTimeMs : startT;
            let previousTimestamp: number | undefined;

            const advanceTime = (timestamp: number): void => {
                timeMs += (timestamp - (previousTimestamp ?? timestamp)) * getState().speed;
                previousTimestamp = timestamp;
                if (timeMs > endT) return pauseWith({ timeMs: null });
                frameRequestId = requestAnimationFrame(advanceTime);
                setState({ timeMs });
            };
            frameRequestId = requestAnimationFrame(advanceTime);
            setState({ isPlaying: true, timeMs });
        };

        return {
            selectedRep: null,
            timeMs: null,
            isPlaying: false,
            speed: SPEEDS[0],
            actions: {
                selectRep: (rep) => pauseWith({ selectedRep: rep, timeMs: rep && rep.bottomT }),
                startPlayback,
                pausePlayback: () => pauseWith({}),
                seekTo: (timeMs) => pauseWith({ timeMs }),
                cycleSpeed: () =>
                    setState(({ speed }) => ({
                        speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length],
                    })),
            },
        };
    });
