import { type LiveFrame, type SoleFrame, splitBalance, toSoleFrame } from '@solemap/core';
import { create } from 'zustand';

/** Digits that change more often cannot be read. */
const TICK_INTERVAL_MS = 200;

/** How long a status lasts without a frame of the set. */
const STATUS_TIMEOUTS_MS = { lifting: 800, stalled: 20_000, ended: 5000 };

/** A live frame's zones are relative to its most loaded zone. */
const MIN_ON_FOOT_SUM = 0.04;

export const EMPTY_SOLE_FRAME: SoleFrame = {
    leftMeanShares: null,
    rightMeanShares: null,
    leftShare: null,
};

interface LiveSetState {
    /** `ended` lasts from the end of a set on the platform to the arrival of its result. */
    status: 'idle' | keyof typeof STATUS_TIMEOUTS_MS;
    repCount: number;
    /** In whole percentage points, sampled once a tick. */
    leftShare: number | null;
    /** The user has hidden the view of this set. */
    isDismissed: boolean;
}

const IDLE_STATE: LiveSetState = {
    status: 'idle',
    repCount: 0,
    leftShare: null,
    isDismissed: false,
};

/** What is shown of the set in progress as text. Its frames bypass React. */
export const useLiveSetStore = create<LiveSetState>(() => IDLE_STATE);

const { getState, setState } = useLiveSetStore;

export const dismissLiveSet = (): void => setState({ isDismissed: true });

interface LiveSetTracker {
    handleFrame: (frame: LiveFrame) => void;
    handleSetArrival: () => void;
    resetState: () => void;
}

/** Turns live frames into the store's state and calls of `drawFrame`. */
export const createLiveSetTracker = (drawFrame: (frame: SoleFrame) => void): LiveSetTracker => {
    let timer: ReturnType<typeof setInterval> | undefined;
    /** Counted in ticks, so that a blocked JavaScript thread is not taken for a stall. */
    let elapsedMs = 0;
    let leftShare: number | null = null;
    /** A set has arrived since the latest rep: the long poll can overtake a slow socket. */
    let hasResult = false;

    const showFrame = (frame: SoleFrame): void => {
        leftShare = frame.leftShare;
        drawFrame(frame);
    };

    const publishState = (changes?: Partial<LiveSetState>): void =>
        setState({ leftShare: splitBalance(leftShare).left, ...changes });

    const resetState = (): void => {
        clearInterval(timer);
        timer = undefined;
        hasResult = false;
        setState(IDLE_STATE);
    };

    const handleTick = (): void => {
        const { status } = getState();
        elapsedMs += TICK_INTERVAL_MS;
        if (status !== 'idle' && elapsedMs < STATUS_TIMEOUTS_MS[status]) return publishState();
        if (status !== 'lifting' || hasResult) return resetState();
        showFrame(EMPTY_SOLE_FRAME);
        publishState({ status: 'stalled' });
    };

    const handleFrame = (frame: LiveFrame): void => {
        const { status, repCount, isDismissed } = getState();
        if (frame.activity === 'lifting') {
            elapsedMs = 0;
            timer ??= setInterval(handleTick, TICK_INTERVAL_MS);
            showFrame(toSoleFrame(frame, MIN_ON_FOOT_SUM));
            if (status === 'lifting' && frame.repCount === repCount) return;
            hasResult = false;
            publishState({
                status: 'lifting',
                repCount: frame.repCount,
                isDismissed: isDismissed && status !== 'ended',
            });
        } else if (status === 'lifting' || status === 'stalled') {
            if (hasResult || repCount === 0) return resetState();
            elapsedMs = 0;
            showFrame(EMPTY_SOLE_FRAME);
            publishState({ status: 'ended' });
        }
    };

    const handleSetArrival = (): void => {
        // While frames keep coming, it may be an earlier set from the kiosk's queue.
        if (getState().status === 'lifting') hasResult = true;
        else resetState();
    };

    return { handleFrame, handleSetArrival, resetState };
};
