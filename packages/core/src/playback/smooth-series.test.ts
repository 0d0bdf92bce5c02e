import { expect, it } from 'vitest';

import { mapZones, toFrameChannels } from '../frames/channels';
import { getSetSpan } from '../frames/frame-ranges';
import { createFrames } from '../testing/frames';
import { downsampleSeries } from './downsample-series';
import { smoothCog, smoothSeries, smoothShares } from './smooth-series';

it('averages the frames within 50 ms on each side, and leaves its input unchanged', () => {
    const channels = toFrameChannels(createFrames([{}, {}, { cogY: 0.6 }, {}, {}, {}]));

    expect([...smoothCog(channels).cogY]).toEqual([2000, 1500, 1200, 1200, 1500, 0]);
    expect(channels.cogY[2]).toBe(6000);
});

it('keeps a missing value missing, and does not average across dropped frames', () => {
    const channels = toFrameChannels(createFrames([{}, {}, {}, { t: 500 }]));

    expect([...smoothSeries(channels, Float32Array.of(1, NaN, 0, 0.25))]).toEqual([
        0.5,
        NaN,
        0.5,
        0.25,
    ]);
});

it('keeps a peak of one frame, also through thinning, and averages a smaller deviation', () => {
    const channels = toFrameChannels(createFrames(Array(500).fill({})));
    const shares = new Float32Array(500).fill(0.25);
    shares[100] = 0.5;
    shares[300] = 0.3;

    const { toe } = smoothShares(
        channels,
        mapZones(() => shares),
    );

    expect(toe[300]).toBeCloseTo(0.26, 6);
    expect(downsampleSeries(channels, toe, getSetSpan(channels), 10)[0]).toContainEqual({
        x: 2000,
        y: 0.5,
    });
});
