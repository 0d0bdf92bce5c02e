import { type FrameChannels, mapZones } from '../frames/channels';
import type { ShareSeries } from './share-series';

const WINDOW_RADIUS_MS = 50;
const MAX_SHARE_NOISE = 0.05;

/**
 * A centered moving average over 100 ms, for display only: it removes sensor noise from a line,
 * and the analysis never uses it. A value more than `maxNoise` from its average is a peak, and
 * stays. A `NaN` stays too, and adds nothing to its neighbors.
 */
export const smoothSeries = (
    { t, frameCount }: FrameChannels,
    values: Float32Array | Int32Array,
    maxNoise = Infinity,
): Float32Array => {
    const smoothedValues = new Float32Array(values);
    const maxSquaredNoise = maxNoise * maxNoise;
    let start = 0;
    let end = 0;
    let sum = 0;
    let sampleCount = 0;
    // `value !== value` tests for NaN without a function call, which is slow without a JIT.
    for (let index = 0; index < frameCount; index++) {
        const startT = t[index] - WINDOW_RADIUS_MS;
        const endT = t[index] + WINDOW_RADIUS_MS;
        for (; end < frameCount && t[end] <= endT; end++) {
            const value = values[end];
            if (value !== value) continue;
            sum += value;
            sampleCount++;
        }
        for (; t[start] < startT; start++) {
            const value = values[start];
            if (value !== value) continue;
            sum -= value;
            sampleCount--;
        }
        const mean = sum / sampleCount;
        const noise = values[index] - mean;
        if (noise * noise <= maxSquaredNoise) smoothedValues[index] = mean;
    }
    return smoothedValues;
};

export const smoothShares = (channels: FrameChannels, shares: ShareSeries): ShareSeries =>
    mapZones((zone) => smoothSeries(channels, shares[zone], MAX_SHARE_NOISE));

/** Returns `channels` with a smoothed COG, for drawing its path and its dot. */
export const smoothCog = (channels: FrameChannels): FrameChannels => ({
    ...channels,
    cogX: new Int32Array(smoothSeries(channels, channels.cogX)),
    cogY: new Int32Array(smoothSeries(channels, channels.cogY)),
});
