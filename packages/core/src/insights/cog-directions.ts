import type { Point } from '../analysis/cog';
import type { Phase } from '../analysis/phases';
import type { Analysis } from '../contract';
import { listRepShifts } from '../playback/phase-summary';
import { reachesThreshold } from './thresholds';

/** In platform units. A smaller shift is within sensor noise and has no direction. */
const MIN_COG_SHIFT = 0.02;

export type CogDirection = 'toes' | 'heels' | 'left' | 'right';

export interface CogDirectionCounts extends Record<CogDirection, number> {
    /** The number of reps that have the phase. */
    repCount: number;
}

/** Counts the reps whose COG moved in each direction. A rep counts at most once on each axis. */
export const countCogDirections = (analysis: Analysis, phase: Phase): CogDirectionCounts => {
    const shifts = listRepShifts(analysis, phase).filter((shift) => shift !== null);
    const countShifts = (axis: keyof Point, sign: 1 | -1): number =>
        shifts.filter(
            (shift) =>
                Math.sign(shift[axis]) === sign && reachesThreshold(shift[axis], MIN_COG_SHIFT),
        ).length;
    return {
        repCount: shifts.length,
        toes: countShifts('y', 1),
        heels: countShifts('y', -1),
        left: countShifts('x', -1),
        right: countShifts('x', 1),
    };
};
