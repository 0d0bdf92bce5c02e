import { expect, it } from 'vitest';

import { analyzeFrames, createFrames, createReps, EMPTY_ZONES } from '../testing/frames';
import { getCogMetric, getPhaseMeans, listRepShifts } from './phase-summary';

const frames = createFrames([
    { right: EMPTY_ZONES },
    { right: EMPTY_ZONES, cogY: 0.25 },
    {},
    {},
    { cogX: 0.5 },
    {},
]);
const analysis = analyzeFrames({ frames, repBoundaries: createReps([0, 0, 20], [40, 80, 100]) });

it('averages a phase over only the reps that have it', () => {
    expect(getPhaseMeans(analysis, 'descent')).toEqual({ durationMs: 40, leftShare: 0.5 });
    expect(getPhaseMeans(analysis, 'ascent')).toEqual({ durationMs: 20, leftShare: 0.75 });
});

it('has no means for a phase that no rep has', () => {
    const pullAnalysis = analyzeFrames({ frames, repBoundaries: createReps([0, 0, 20]) });
    expect(getPhaseMeans(pullAnalysis, 'descent')).toEqual({ durationMs: null, leftShare: null });
});

it('lists one shift for each rep, null where the phase is missing', () => {
    expect(listRepShifts(analysis, 'descent')).toEqual([null, { x: 0.5, y: 0 }]);
    expect(listRepShifts(analysis, 'ascent')).toEqual([
        { x: 0, y: 0.25 },
        { x: -0.5, y: 0 },
    ]);
});

it.each([
    ['an empty platform', createFrames(Array(3).fill({ left: EMPTY_ZONES, right: EMPTY_ZONES }))],
    ['a rep with no frames', createFrames([{}, { t: 1000 }])],
])('has no shift and no range for %s', (_, unmeasuredFrames) => {
    const emptyAnalysis = analyzeFrames({
        frames: unmeasuredFrames,
        repBoundaries: createReps([10, 20, 40]),
    });
    expect(listRepShifts(emptyAnalysis, 'descent')).toEqual([null]);
    expect(getCogMetric(emptyAnalysis, 'cogRangeX')).toBeNull();
});
