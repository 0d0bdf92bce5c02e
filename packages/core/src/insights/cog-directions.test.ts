import { expect, it } from 'vitest';

import { toFrameChannels } from '../frames/channels';
import { analyzeFrames, createFrames, createReps } from '../testing/frames';
import { countCogMovements, getShiftDirection } from './cog-directions';

const frames = createFrames([
    { cogY: 0.3 },
    {},
    { cogY: 0.2, cogX: 0.014 },
    {},
    { cogY: -0.1, cogX: -0.016 },
    {},
    {},
    { cogX: 0.1 },
]);
const repBoundaries = createReps([0, 0, 20], [20, 40, 60], [60, 80, 100], [120, 120, 140]);
const analysis = analyzeFrames({ frames, repBoundaries });

it.each([
    ['descent', 2, { toes: 1, heels: 1, left: 1 }],
    ['ascent', 4, { heels: 2, fromLeft: 1, right: 1 }],
] as const)('counts the movements of the %s over %d reps', (phase, repCount, counts) => {
    expect(countCogMovements(toFrameChannels(frames), repBoundaries, analysis, phase)).toEqual({
        repCount,
        counts: Object.entries(counts).map(([movement, count]) => ({ movement, count })),
    });
});

it('gives a direction to each shift that is displayed as 0.02 or more', () => {
    const directions = [0.014, 0.016, -0.02].map((y) => getShiftDirection({ x: 0, y }, 'y'));
    expect(directions).toEqual([null, 'toes', 'heels']);
});
