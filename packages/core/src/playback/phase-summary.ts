import type { Point } from '../analysis/cog';
import type { Phase } from '../analysis/phases';
import type { Analysis, RecordedExercise, SetMetrics } from '../contract';
import { getMean } from '../statistics';

/** A squat is read from its descent to the bottom position, and a deadlift from its pull. */
export const PHASE_ORDERS: Record<RecordedExercise, readonly [leading: Phase, other: Phase]> = {
    squat: ['descent', 'ascent'],
    deadlift: ['ascent', 'descent'],
    other: ['descent', 'ascent'],
};

/** Of a phase's time in seconds, wherever it is displayed. */
export const PHASE_TIME_DECIMAL_COUNT = 2;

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

/** Each rep's COG shift during `phase`, or `null` if that phase has no frame with a load. */
export const listRepShifts = (analysis: Analysis, phase: Phase): (Point | null)[] => {
    const shifts =
        phase === 'descent'
            ? analysis.perRep.map((rep) => [rep.mlShift, rep.apShift])
            : analysis.metrics.perRep.map((rep) => [rep.ascentMlShift, rep.ascentApShift]);
    return shifts.map(([x, y], index) => {
        const isMeasured = analysis.metrics.perRep[index][`${phase}LeftShare`] !== null;
        return isMeasured && x !== null && y !== null ? { x, y } : null;
    });
};

/** Returns `null` for an empty platform, whose frames hold a COG of 0 that was not measured. */
export const getCogMetric = (
    { metrics }: Analysis,
    metric: keyof SetMetrics & `cog${string}`,
): number | null => (metrics.leftShare === null ? null : metrics[metric]);
