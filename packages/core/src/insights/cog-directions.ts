import { getCogAt, type Point } from '../analysis/cog';
import type { Phase } from '../analysis/phases';
import type { Analysis, RepSpan } from '../contract';
import type { FrameChannels } from '../frames/channels';
import { listRepShifts } from '../playback/phase-summary';
import { roundForDisplay } from '../units/shares';
import { reachesThreshold } from './thresholds';

export const COG_DECIMAL_COUNT = 2;

/** In platform units. A smaller displayed shift is within sensor noise and has no direction. */
const MIN_COG_SHIFT = 0.02;

/** The positive direction of each axis, then the negative one. */
const AXIS_DIRECTIONS = { y: ['toes', 'heels'], x: ['right', 'left'] } as const;

export type CogDirection = (typeof AXIS_DIRECTIONS)[keyof Point][number];

/** `fromLeft` is a shift to the right that ends closer to the center than it starts. */
export type CogMovement = CogDirection | 'fromLeft' | 'fromRight';

export interface CogMovements {
    /** The number of reps in which the phase was measured. */
    repCount: number;
    counts: { movement: CogMovement; count: number }[];
}

export const getShiftDirection = (shift: Point, axis: keyof Point): CogDirection | null =>
    reachesThreshold(roundForDisplay(shift[axis], COG_DECIMAL_COUNT), MIN_COG_SHIFT)
        ? AXIS_DIRECTIONS[axis][shift[axis] > 0 ? 0 : 1]
        : null;

/**
 * Counts the reps that moved in the more frequent direction of each axis, or in both where they
 * tie. `reps` are the reps of `analysis`.
 */
export const countCogMovements = (
    channels: FrameChannels,
    reps: readonly RepSpan[],
    analysis: Analysis,
    phase: Phase,
): CogMovements => {
    const shifts = listRepShifts(analysis, phase).flatMap((shift, index) =>
        shift ? { shift, rep: reps[index] } : [],
    );

    const toMovement = (direction: CogDirection, { bottomT, endT }: RepSpan): CogMovement => {
        if (phase === 'descent' || direction === 'toes' || direction === 'heels') return direction;
        const [start, end] = [bottomT, endT].map((timeMs) => getCogAt(channels, timeMs).x);
        if (Math.abs(end) >= Math.abs(start)) return direction;
        return direction === 'right' ? 'fromLeft' : 'fromRight';
    };

    const movements = (['y', 'x'] as const).flatMap((axis) => {
        const groups = AXIS_DIRECTIONS[axis].map((direction) =>
            shifts
                .filter(({ shift }) => getShiftDirection(shift, axis) === direction)
                .map(({ rep }) => toMovement(direction, rep)),
        );
        const maxCount = Math.max(...groups.map((group) => group.length));
        return groups.filter((group) => group.length === maxCount).flat();
    });

    return {
        repCount: shifts.length,
        counts: [...new Set(movements)].map((movement) => ({
            movement,
            count: movements.filter((other) => other === movement).length,
        })),
    };
};
