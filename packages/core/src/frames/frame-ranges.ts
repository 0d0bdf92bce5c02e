import type { RepSpan } from '../contract';

/** The part of `FrameChannels` that locates a frame in time. */
interface FrameTimes {
    frameCount: number;
    t: Int32Array;
}

/** Frame indices from `start` up to, but not including, `end`. */
export interface FrameRange {
    start: number;
    end: number;
}

/** Milliseconds since the start of the set; both ends are included. */
export type TimeSpan = Pick<RepSpan, 'startT' | 'endT'>;

const countFramesUpTo = ({ t, frameCount }: FrameTimes, timeMs: number): number => {
    'worklet';
    let low = 0;
    let high = frameCount;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (t[middle] <= timeMs) low = middle + 1;
        else high = middle;
    }
    return low;
};

/** Returns the index of the last frame at or before `timeMs`, or 0 before the first frame. */
export const getFrameIndexAt = (channels: FrameTimes, timeMs: number): number => {
    'worklet';
    return Math.max(0, countFramesUpTo(channels, timeMs) - 1);
};

export const getFrameRange = (channels: FrameTimes, { startT, endT }: TimeSpan): FrameRange => ({
    start: countFramesUpTo(channels, Math.ceil(startT) - 1),
    end: countFramesUpTo(channels, endT),
});

/** Returns disjoint ranges for ordered `spans`: a frame where two spans touch counts once. */
export const getDisjointFrameRanges = (
    channels: FrameTimes,
    spans: readonly TimeSpan[],
): FrameRange[] =>
    spans
        .map((span) => getFrameRange(channels, span))
        .map(({ start, end }, index, ranges) => ({
            start: index === 0 ? start : Math.max(start, ranges[index - 1].end),
            end,
        }));

export const getSetSpan = ({ t, frameCount }: FrameTimes): TimeSpan => ({
    startT: t[0],
    endT: t[frameCount - 1],
});
