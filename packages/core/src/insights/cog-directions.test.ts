import { expect, it } from 'vitest';

import { analyzeFrames, createFrames, createReps } from '../testing/frames';
import { countCogDirections } from './cog-directions';

it('counts directions over the reps that have the phase, without shifts under 0.02', () => {
    const analysis = analyzeFrames({
        frames: createFrames([
            { cogY: 0.3 },
            {},
            { cogY: 0.2, cogX: 0.019 },
            {},
            { cogY: -0.1, cogX: -0.02 },
            {},
        ]),
        repBoundaries: createReps([0, 0, 20], [20, 40, 60], [60, 80, 100]),
    });
    expect(countCogDirections(analysis, 'descent')).toEqual({
        repCount: 2,
        toes: 1,
        heels: 1,
        left: 1,
        right: 0,
    });
    expect(countCogDirections(analysis, 'ascent')).toEqual({
        repCount: 3,
        toes: 1,
        heels: 2,
        left: 0,
        right: 1,
    });
});
