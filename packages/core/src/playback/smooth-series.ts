import type { FrameChannels } from '../frames/channels';

const WINDOW_RADIUS_MS = 50;

/**
 * A centered moving average over 100 ms, for display only: it removes sensor noise from a line,
 * and the analysis never uses it. A `NaN` stays, and adds nothing to its neighbors.
 */
export const smoothSeries = (
    { t, frameCount }: FrameChannels,
    values: Float32Array | Int32Array,
): Float32Array => {
    const means = new Float32Array(frameCount);
    let start = 0;
    let end = 0;
    let sum = 0;
    let sampleCount = 0;
    for (let index = 0; index < frameCount; index++) {
        for (; end < frameCount && t[end] <= t[index] + WINDOW_RADIUS_MS; end++) {
            if (Number.isNaN(values[end])) continue;
            sum += values[end];
            sampleCount++;
        }
        for (; t[start] < t[index] - WINDOW_RADIUS_MS; start++) {
            if (Number.isNaN(values[start])) continue;
            sum -= values[start];
            sampleCount--;
        }
        means[index] = Number.isNaN(values[index]) ? NaN : sum / sampleCount;
    }
    return means;
};

/** Returns `channels` with a smoothed COG, for drawing its path and its dot. */
export const smoothCog = (channels: FrameChannels): FrameChannels => ({
    ...channels,
    cogX: new Int32Array(smoothSeries(channels, channels.cogX)),
    cogY: new Int32Array(smoothSeries(channels, channels.cogY)),
});
