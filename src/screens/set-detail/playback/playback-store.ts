import { getRepPositionAt, type RepPosition, type RepSpan, type TimeSpan } from '@solemap/core';
import { createStore, type StoreApi } from 'zustand';

const SPEEDS = [1, 0.5, 0.25];

/**
 * What renders on successive animation frames while the time moves, so that no frame has to render
 * everything. Text has half the rate of the soles' colors and the slider, which keeps it legible.
 */
const RENDER_SCHEDULE = ['colors', 'numbers', 'slider', 'colors', 'status', 'slider'] as const;
export type RenderGroup = (typeof RENDER_SCHEDULE)[number];
type RenderTimes = Record<RenderGroup, number | null>;

export interface PlaybackState {
    /** `null` selects the whole set. */
    selectedRep: RepSpan | null;
    /** `null` while the screen shows means instead of one frame. */
    timeMs: number | null;
    /** `timeMs` as each render group shows it. */
    renderTimesMs: RenderTimes;
    isPlaying: boolean;
    /** A finger is on the slider. */
    isScrubbing: boolean;
    speed: number;
    actions: PlaybackActions;
}

export interface PlaybackActions {
    selectRep: (rep: RepSpan | null) => void;
    /** Plays to the end of `span`, then returns to the means. */
    startPlayback: (span: TimeSpan) => void;
    pausePlayback: () => void;
    seekToTime: (timeMs: number) => void;
    /** Pauses playback too. */
    setScrubbing: (isScrubbing: boolean) => void;
    showMeans: () => void;
    cycleSpeed: () => void;
}

/** A selected rep keeps its last instant, even where the next rep starts at the same time. */
export const getRepPosition = (
    { selectedRep, renderTimesMs: { status: timeMs } }: PlaybackState,
    repBoundaries: RepSpan[],
): RepPosition | null =>
    timeMs === null ? null : getRepPositionAt(selectedRep ? [selectedRep] : repBoundaries, timeMs);

const createRenderTimes = (timeMs: number | null): RenderTimes => ({
    colors: timeMs,
    numbers: timeMs,
    slider: timeMs,
    status: timeMs,
});

export const createPlaybackStore = (): StoreApi<PlaybackState> =>
    createStore((setState, getState) => {
        let frameRequestId: number | undefined;
        let previousTimestamp: number | undefined;
        let endTimeMs = 0;
        let renderCount = 0;
        let hasRenderedInFrame = false;

        const pauseAtTime = (timeMs: number | null, changes?: Partial<PlaybackState>): void => {
            if (frameRequestId !== undefined) cancelAnimationFrame(frameRequestId);
            frameRequestId = undefined;
            hasRenderedInFrame = false;
            setState({
                isPlaying: false,
                isScrubbing: false,
                timeMs,
                renderTimesMs: createRenderTimes(timeMs),
                ...changes,
            });
        };

        const advanceRenderTimes = (timeMs: number): RenderTimes => {
            const { renderTimesMs } = getState();
            if (hasRenderedInFrame) return renderTimesMs;
            hasRenderedInFrame = true;
            const renderGroup = RENDER_SCHEDULE[renderCount++ % RENDER_SCHEDULE.length];
            return { ...renderTimesMs, [renderGroup]: timeMs };
        };

        const handleFrame = (timestamp: number): void => {
            const { isPlaying, speed, ...state } = getState();
            const elapsedMs = isPlaying ? timestamp - (previousTimestamp ?? timestamp) : 0;
            previousTimestamp = timestamp;
            const timeMs = (state.timeMs ?? 0) + elapsedMs * speed;
            if (isPlaying && timeMs > endTimeMs) return pauseAtTime(null);

            const renderTimesMs = advanceRenderTimes(timeMs);
            hasRenderedInFrame = false;
            const needsFrame =
                isPlaying || RENDER_SCHEDULE.some((group) => renderTimesMs[group] !== timeMs);
            frameRequestId = needsFrame ? requestAnimationFrame(handleFrame) : undefined;
            if (renderTimesMs !== state.renderTimesMs) setState({ timeMs, renderTimesMs });
        };

        // The slider renders itself on each move, and the frame's render group shares that commit.
        const moveToTime = (timeMs: number, isPlaying: boolean): void => {
            previousTimestamp = undefined;
            frameRequestId ??= requestAnimationFrame(handleFrame);
            setState({ isPlaying, timeMs, renderTimesMs: advanceRenderTimes(timeMs) });
        };

        const startPlayback = ({ startT, endT }: TimeSpan): void => {
            const { selectedRep, timeMs } = getState();
            // A rep that was just selected rests at its bottom position, and plays in full.
            const canResume = timeMs !== null && timeMs < endT && timeMs !== selectedRep?.bottomT;
            endTimeMs = endT;
            setState({ isScrubbing: false });
            moveToTime(canResume ? timeMs : startT, true);
        };

        return {
            selectedRep: null,
            timeMs: null,
            renderTimesMs: createRenderTimes(null),
            isPlaying: false,
            isScrubbing: false,
            speed: SPEEDS[0],
            actions: {
                selectRep: (rep) => pauseAtTime(rep && rep.bottomT, { selectedRep: rep }),
                startPlayback,
                pausePlayback: () => pauseAtTime(getState().timeMs),
                seekToTime: (timeMs) => moveToTime(timeMs, false),
                setScrubbing: (isScrubbing) => pauseAtTime(getState().timeMs, { isScrubbing }),
                showMeans: () => pauseAtTime(null),
                cycleSpeed: () =>
                    setState(({ speed }) => ({
                        speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length],
                    })),
            },
        };
    });
