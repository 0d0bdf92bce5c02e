import { getMean } from '@solemap/core';

import { fitTrajectory, listStillConstraints } from './fit-trajectory';
import { findFirstIndex, findMinIndex } from './index-search';
import { findPhase, findStillSpan, getCenterIndex, getPauseLength, type Span } from './phases';
import type { MeasuredRep, ProvisionalRep } from './reps';
import { getHeight, getRise, type Trajectory } from './trajectory';

/** Boundaries and drift depend on each other, and converge within this many passes. */
const PASS_COUNT = 3;
/** How much the upright posture differs before and after a rep. */
const UPRIGHT_TOLERANCE_M = 0.005;
/** More than the sway of a pause. A stall after a higher rebound belongs to the ascent. */
const MAX_BOTTOM_RISE_M = 0.015;

export interface MeasuredSquat extends MeasuredRep {
    /** The number of samples between descent and ascent. */
    pauseLength: number;
}

/** `tops` holds an upright moment on each side of the rep. */
const measureSquat = (trajectory: Trajectory, tops: Span, bounds: Span): MeasuredSquat => {
    const lowestIndex = findMinIndex(tops.startIndex, tops.endIndex, (index) =>
        getHeight(trajectory, index),
    );
    const ascent = findPhase(trajectory, lowestIndex, tops.endIndex, bounds);
    const descent = findPhase(trajectory, tops.startIndex, lowestIndex, bounds);
    return {
        pauseLength: getPauseLength(trajectory, descent, ascent),
        startIndex: descent.startIndex,
        bottomIndex: findFirstIndex(
            ascent.startIndex - 1,
            lowestIndex,
            (index) => getRise(trajectory, lowestIndex, index) <= MAX_BOTTOM_RISE_M,
        ),
        endIndex: ascent.endIndex,
        displacementM: getRise(trajectory, lowestIndex, tops.endIndex),
        trajectory,
    };
};

/** A squatter stands at the same height, at rest, before and after a rep. */
const refineSquat = (rep: MeasuredSquat, bounds: Span, weightN: number): MeasuredSquat => {
    const phaseLength = (rep.endIndex - rep.startIndex - rep.pauseLength) / 2;
    const before = findStillSpan(rep.trajectory, rep.startIndex, bounds.startIndex, {
        phaseLength,
    });
    const after = findStillSpan(rep.trajectory, rep.endIndex, bounds.endIndex, { phaseLength });
    const tops = { startIndex: getCenterIndex(before), endIndex: getCenterIndex(after) };
    const trajectory = fitTrajectory(rep.trajectory.history, weightN, [
        { ...tops, riseM: 0, toleranceM: UPRIGHT_TOLERANCE_M },
        ...listStillConstraints(rep.trajectory, before),
        ...listStillConstraints(rep.trajectory, after),
    ]);
    return measureSquat(trajectory, tops, bounds);
};

/** Measures the counted squats of a finished set, from the samples within `bounds`. */
export const measureSquats = (
    counted: readonly ProvisionalRep[],
    bounds: Span,
): MeasuredSquat[] => {
    let reps = counted.map(({ startIndex, top }) => {
        const tops = { startIndex, endIndex: top.index };
        return measureSquat(top, tops, tops);
    });
    for (let pass = 0; pass < PASS_COUNT; pass++) {
        const weightN = getMean(reps.map(({ trajectory }) => trajectory.weightN));
        reps = reps.map((rep, index, neighbors) => {
            const startIndex = neighbors[index - 1]?.endIndex ?? bounds.startIndex;
            const endIndex = neighbors[index + 1]?.startIndex ?? bounds.endIndex;
            return refineSquat(rep, { startIndex, endIndex }, weightN);
        });
    }
    return reps;
};
