import type { LiveFrame } from '@solemap/core';
import { LIFTING_FRAME } from '@solemap/dev/testing/fake-live-stream';

import {
    createLiveSetTracker,
    dismissLiveSet,
    EMPTY_SOLE_FRAME,
    useLiveSetStore,
} from './live-set-store';

const FRAME_INTERVAL_MS = 20;

const { getState } = useLiveSetStore;
const drawFrame = jest.fn();
const tracker = createLiveSetTracker(drawFrame);

const streamFrames = (fields: Partial<LiveFrame> = {}, durationMs = FRAME_INTERVAL_MS) => {
    for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_INTERVAL_MS) {
        tracker.handleFrame({ ...LIFTING_FRAME, ...fields });
        jest.advanceTimersByTime(FRAME_INTERVAL_MS);
    }
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
    tracker.resetState();
    drawFrame.mockClear();
    jest.useRealTimers();
});

test('stays idle, without a timer, while the lifter stands', () => {
    streamFrames({ activity: 'standing', repCount: 0 }, 1000);

    expect(getState().status).toBe('idle');
    expect(drawFrame).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
});

test('draws every frame, and updates the state 5 times a second', () => {
    streamFrames();
    expect(getState()).toMatchObject({ status: 'lifting', repCount: 3, leftShare: 0.59 });
    const listener = jest.fn();
    const unsubscribe = useLiveSetStore.subscribe(listener);

    for (let index = 0; index < 50; index++) {
        streamFrames({ left: { ...LIFTING_FRAME.left, toe: index / 50 } });
    }

    unsubscribe();
    expect(drawFrame).toHaveBeenCalledTimes(51);
    expect(listener).toHaveBeenCalledTimes(5);
});

test('blanks the picture within a second of the last frame, and resumes with the next', () => {
    streamFrames();

    jest.advanceTimersByTime(1000);
    expect(getState()).toMatchObject({ status: 'stalled', repCount: 3, leftShare: null });
    expect(drawFrame).toHaveBeenLastCalledWith(EMPTY_SOLE_FRAME);

    streamFrames({ repCount: 4 });
    expect(getState()).toMatchObject({ status: 'lifting', repCount: 4, leftShare: 0.59 });
});

test('gives up a stalled set after 20 s', () => {
    streamFrames();

    jest.advanceTimersByTime(19_000);
    expect(getState().status).toBe('stalled');
    jest.advanceTimersByTime(1000);
    expect(getState().status).toBe('idle');
    expect(jest.getTimerCount()).toBe(0);
});

test.each(['standing', 'empty'] as const)('waits 5 s for the result while %s', (activity) => {
    streamFrames();

    streamFrames({ activity, repCount: 0 }, 4000);
    expect(getState()).toMatchObject({ status: 'ended', repCount: 3 });
    streamFrames({ activity, repCount: 0 }, 1000);
    expect(getState().status).toBe('idle');
});

test('waits for no result of a movement without a rep', () => {
    streamFrames({ repCount: 0 });
    streamFrames({ activity: 'standing', repCount: 0 });

    expect(getState().status).toBe('idle');
});

test.each([
    ['ended', () => streamFrames({ activity: 'empty', repCount: 0 })],
    ['stalled', () => jest.advanceTimersByTime(1000)],
])('gives way to the result when the stream has %s', (status, stopStream) => {
    streamFrames();
    stopStream();
    expect(getState().status).toBe(status);

    tracker.handleSetArrival();

    expect(getState().status).toBe('idle');
});

test('does not wait for a result that has overtaken the last frames', () => {
    streamFrames();
    tracker.handleSetArrival();
    streamFrames();
    streamFrames({ activity: 'standing', repCount: 0 });

    expect(getState().status).toBe('idle');
});

test('goes on when an earlier set arrives from the queue', () => {
    streamFrames();
    tracker.handleSetArrival();
    expect(getState().status).toBe('lifting');

    streamFrames({ repCount: 4 });
    streamFrames({ activity: 'standing', repCount: 0 });

    expect(getState()).toMatchObject({ status: 'ended', repCount: 4 });
});

test('keeps a set dismissed through its reps and a stall, but not the next set', () => {
    streamFrames();
    dismissLiveSet();
    jest.advanceTimersByTime(1000);
    streamFrames({ repCount: 4 });
    streamFrames({ activity: 'standing', repCount: 0 });
    expect(getState().isDismissed).toBe(true);

    streamFrames({ repCount: 0 });

    expect(getState().isDismissed).toBe(false);
});
