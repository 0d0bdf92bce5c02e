import { expect, it } from 'vitest';

import { toFrameChannels } from '../frames/channels';
import { createFrames, createReps } from '../testing/frames';
import { averageSeries } from './average-series';

const values = Float32Array.of(0.25, 0.75, NaN, NaN, 1, NaN);
const channels = toFrameChannels(createFrames(Array.from(values, () => ({}))));
const reps = createReps([0, 10, 20], [40, 50, 60], [80, 90, 100]);

it('gives the mean of each rep that has a sample', () => {
    expect(averageSeries(channels, values, reps, 3)).toEqual([
        { x: 10, y: 0.5 },
        { x: 90, y: 1 },
    ]);
});

it('groups whole reps to stay within the point count', () => {
    expect(averageSeries(channels, values, reps, 2)).toEqual([
        { x: 30, y: 0.5 },
        { x: 90, y: 1 },
    ]);
});
