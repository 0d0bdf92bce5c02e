import { expect, it } from 'vitest';

import { toFrameChannels } from '../frames/channels';
import { createFrames } from '../testing/frames';
import { smoothCog, smoothSeries } from './smooth-series';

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
