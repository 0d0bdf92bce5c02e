import type { FrameChannels } from './channels';
import { getFrameIndexAt } from './frame-ranges';

/** The fractional frame index of `timeMs`, clamped to the first and the last frame. */
export const getFramePositionAt = (
    channels: Pick<FrameChannels, 't' | 'frameCount'>,
    timeMs: number,
): number => {
    'worklet';
    const { t, frameCount } = channels;
    const index = getFrameIndexAt(channels, timeMs);
    if (index === frameCount - 1 || timeMs <= t[index]) return index;
    return index + (timeMs - t[index]) / (t[index + 1] - t[index]);
};

/** Interpolates `values` linearly at the fractional index `position`. */
export const interpolateValue = (values: ArrayLike<number>, position: number): number => {
    'worklet';
    const index = Math.floor(position);
    const value = values[index];
    return position === index ? value : value + (values[index + 1] - value) * (position - index);
};
