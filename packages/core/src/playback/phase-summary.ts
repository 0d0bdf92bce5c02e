import type { Point } from '../analysis/cog';
import type { Phase } from '../analysis/phases';
import type { Analysis, Exercise } from '../contract';
import { getMean } from '../statistics';

/** A squat is read from its descent to the bottom position, and a deadlift from its pull. */
export const PHASE_ORDERS: Record<Exercise, readonly [leading: Phase, other: Phase]> = {
    squat: ['descent', 'ascent'],
    deadlift: ['ascent', 'descent'],
};

interface PhaseMeans {
    leftShare: number | null;
    durationMs: number | null;
}

const getMeanOrNull = (values: number[]): number | null =>
    values.length === 0 ? null : getMean(values);

/** Means over the reps that have the phase, so a pull from the floor adds no descent of 0 ms. */
export const getPhaseMeans = ({ metrics }: Analysis, phase: Phase): PhaseMeans => {
    const reps = metrics.perRep.filter((rep) => rep[`${phase}Ms`] > 0);
    return {
        leftShare: getMeanOrNull(reps.flatMap((rep) => rep[`${phase}LeftShare`] ?? [])),
        durationMs: getMeanOrNull(reps.map((rep) => rep[`${phase}Ms`])),
    };
};

/** Each rep's COG shift during `phase`, or `null` for a rep without that phase. */
export const listRepShifts = (analysis: Analysis, phase: Phase): (Point | null)[] => {
    const shifts =
        phase === 'descent'
            ? analysis.perRep.map((rep) => [rep.mlShift, rep.apShift])
            : analysis.metrics.perRep.map((rep) => [rep.ascentMlShift, rep.ascentApShift]);
    return shifts.map(([x, y]) => (x === null || y === null ? null : { x, y }));
};
