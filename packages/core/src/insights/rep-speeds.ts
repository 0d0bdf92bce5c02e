import { getRepSpeedMps } from '../analysis';
import type { RepSpan, SetSummary } from '../contract';
import { roundForDisplay } from '../units/shares';

export const SPEED_DECIMAL_COUNT = 2;

export interface RepSpeed {
    repIndex: number;
    displacementM: number;
    /** Rounded as displayed, so that a loss of speed follows from the numbers on screen. */
    speedMps: number;
}

export interface SpeedLoss {
    /** The last of the fastest reps. */
    fastest: RepSpeed;
    last: RepSpeed;
    /** The fraction of the fastest rep's speed that the last rep lacks. */
    ratio: number;
}

/** The detected reps that the user has not excluded. */
export const listCountedReps = ({
    repBoundaries,
    excludedRepIndexes,
}: Pick<SetSummary, 'repBoundaries' | 'excludedRepIndexes'>): RepSpan[] =>
    repBoundaries.filter(({ repIndex }) => !excludedRepIndexes.includes(repIndex));

/** Leaves out the `reps` whose displacement was not measured. */
export const listRepSpeeds = (reps: readonly RepSpan[]): RepSpeed[] =>
    reps.flatMap((rep) => {
        const speedMps = getRepSpeedMps(rep);
        if (!speedMps || !rep.displacementM) return [];
        return {
            repIndex: rep.repIndex,
            displacementM: rep.displacementM,
            speedMps: roundForDisplay(speedMps, SPEED_DECIMAL_COUNT),
        };
    });

/** Returns `null` for fewer than 2 `reps`. */
export const getSpeedLoss = (reps: readonly RepSpeed[]): SpeedLoss | null => {
    if (reps.length < 2) return null;
    const fastest = reps.reduce((max, rep) => (rep.speedMps >= max.speedMps ? rep : max));
    const last = reps[reps.length - 1];
    return { fastest, last, ratio: fastest === last ? 0 : 1 - last.speedMps / fastest.speedMps };
};
