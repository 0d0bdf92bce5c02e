import { type FrameChannels, type MeasuredSet, toFrames } from '@solemap/core';

const FRAMES_PER_CHUNK = 500;

/** Yields the JSON of a `MeasuredSet` in chunks, so that memory does not grow with its length. */
export function* iterateSetJson(
    set: Omit<MeasuredSet, 'frames'>,
    channels: FrameChannels,
): Generator<string> {
    yield `${JSON.stringify(set).slice(0, -1)},"frames":[`;
    for (let start = 0; start < channels.frameCount; start += FRAMES_PER_CHUNK) {
        const frames = toFrames(channels, { start, end: start + FRAMES_PER_CHUNK });
        yield (start === 0 ? '' : ',') + JSON.stringify(frames).slice(1, -1);
    }
    yield ']}';
}
