import { getRepPositionAt, type RepPosition, type RepSpan, type TimeSpan } from '@solemap/core';
import { Easing, ReduceMotion, type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';

const SPEEDS = [1, 0.5, 0.25];

/** Numbers that change more often cannot be read. */
const TEXT_INTERVAL_MS = 200;

/** The playback time in milliseconds, on the UI thread. `null` stands for the means. */
export type PlaybackClock = SharedValue<number | null>;

export interface PlaybackState {
    clock: PlaybackClock;
    /** `clock` for text: it is sampled every `TEXT_INTERVAL_MS` while it moves. */
    timeMs: number | null;
    /** `null` selects the whole set. */
    selectedRep: RepSpan | null;
    isPlaying: boolean;
    /** A finger on the slider moves `clock`. */
    isScrubbing: boolean;
    speed: number;
    actions: PlaybackActions;
}

export interface PlaybackActions {
    selectRep: (rep: RepSpan | null) => void;
    /** Plays to the end of `span`, then returns to the means. */
    startPlayback: (span: TimeSpan) => void;
    startScrubbing: () => void;
    /** Ends scrubbing too. */
    pausePlayback: () => void;
    seekToTime: (timeMs: number) => void;
    showMeans: () => void;
    cycleSpeed: () => void;
}

/** A selected rep keeps its last instant, even where the next rep starts at the same time. */
export const getRepPosition = (
    { selectedRep, timeMs }: PlaybackState,
    repBoundaries: RepSpan[],
): RepPosition | null =>
    timeMs === null ? null : getRepPositionAt(selectedRep ? [selectedRep] : repBoundaries, timeMs);

export const isAtBottom = ({ isPlaying, timeMs, selectedRep }: PlaybackState): boolean =>
    !isPlaying && timeMs === selectedRep?.bottomT;

export const createPlaybackStore = (clock: PlaybackClock): StoreApi<PlaybackState> =>
    createStore((setState, getState) => {
        let textTimer: ReturnType<typeof setInterval> | undefined;
        let endTimeMs = 0;

        const startSampling = (changes: Partial<PlaybackState>): void => {
            textTimer ??= setInterval(() => setState({ timeMs: clock.get() }), TEXT_INTERVAL_MS);
            setState({ isPlaying: false, isScrubbing: false, ...changes });
        };

        // Setting a shared value cancels its animation.
        const pauseAtTime = (timeMs: number | null, changes?: Partial<PlaybackState>): void => {
            clearInterval(textTimer);
            textTimer = undefined;
            clock.set(timeMs);
            setState({ isPlaying: false, isScrubbing: false, timeMs, ...changes });
        };

        // This is queued from the UI thread, so a press may have paused playback before it runs.
        const finishPlayback = (): void => {
            if (getState().isPlaying) pauseAtTime(null);
        };

        const playFromTime = (timeMs: number): void => {
            const config = {
                duration: (endTimeMs - timeMs) / getState().speed,
                easing: Easing.linear,
                // The motion is the content here, and the user asked for it.
                reduceMotion: ReduceMotion.Never,
            };
            startSampling({ isPlaying: true, timeMs });
            clock.set(timeMs);
            clock.set(
                withTiming(endTimeMs, config, (isFinished) => {
                    if (isFinished) scheduleOnRN(finishPlayback);
                }),
            );
        };

        const startPlayback = ({ startT, endT }: TimeSpan): void => {
            const { timeMs } = getState();
            // A rep that was just selected rests at its bottom position, and plays in full.
            const canResume = timeMs !== null && timeMs < endT && !isAtBottom(getState());
            endTimeMs = endT;
            playFromTime(canResume ? timeMs : startT);
        };

        const cycleSpeed = (): void => {
            const { speed, isPlaying } = getState();
            setState({ speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length] });
            if (isPlaying) playFromTime(clock.get() ?? endTimeMs);
        };

        return {
            clock,
            timeMs: null,
            selectedRep: null,
            isPlaying: false,
            isScrubbing: false,
            speed: SPEEDS[0],
            actions: {
                selectRep: (rep) => pauseAtTime(rep && rep.bottomT, { selectedRep: rep }),
                startPlayback,
                startScrubbing: () => startSampling({ isScrubbing: true }),
                pausePlayback: () => pauseAtTime(clock.get()),
                seekToTime: pauseAtTime,
                showMeans: () => pauseAtTime(null),
                cycleSpeed,
            },
        };
    });
