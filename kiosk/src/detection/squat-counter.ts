import { getMean } from '@solemap/core';

import { findSquat } from './find-squat';
import { countSamples, type ForceHistory } from './force-history';
import { type MeasuredSquat, measureSquats } from './measure-squats';
import { findPhase, findStillSpan, getPauseLength, type Span } from './phases';
import {
    getRelativeError,
    isRisingPastTop,
    isWeightReleased,
    isWeightSupported,
    type ProvisionalRep,
} from './reps';
import { createTopRestPoint, type RestPoint } from './rest-points';
import { alignHeights, getRise, getVelocity, type Trajectory } from './trajectory';

/** A count of three at the bottom. Someone who stays down for longer is doing something else. */
export const MAX_PAUSE_SAMPLES = countSamples(3.9);

/** How long after its top a better estimate may replace a rep. */
const REVISION_SAMPLES = countSamples(0.6);
/** How long an ambiguous rep must go uncontradicted before it is counted. */
const CONFIRMATION_SAMPLES = countSamples(0.36);
/** Earlier reps have shown the gain error, so a failed rep is the likelier cause. */
const LATER_CONFIRMATION_SAMPLES = countSamples(1.2);
/** Longer than the steady sinking of a failed rep, and shorter than a walk to the rack. */
const MIN_UPRIGHT_SAMPLES = countSamples(0.7);
/** The standing before a descent, as far as it has the weight of the rep. */
const STANDING_SAMPLES = countSamples(2.5);
const STANDING_WEIGHT_TOLERANCE = 0.03;
/** A failed rep stalls below this fraction of its depth. */
const MAX_STALL_RATIO = 0.5;
/** That fraction, plus a margin for drift. */
const MIN_RETURN_RATIO = 0.65;

/** A failed rep sinks faster than this fraction of the speed at which it rose. */
const MAX_DRIFT_RATIO = 0.3;

interface Squat extends ProvisionalRep {
    /**
     * Under the weight known beforehand, the lifter did not come back up. That is a gain error in
     * a slow rep, or else a failed rep or a load that was put down.
     */
    isAmbiguous: boolean;
}

export interface SquatCounter {
    readonly reps: readonly ProvisionalRep[];
    /** `firstIndex` is the earliest sample at which a rep may begin. */
    update: (restPoints: RestPoint[], firstIndex: number) => void;
    measureReps: (bounds: Span) => MeasuredSquat[];
}

const isBetter = (squat: Squat, other: Squat): boolean =>
    squat.isAmbiguous === other.isAmbiguous ? squat.cost < other.cost : other.isAmbiguous;

/** The motion since the standing before `squat`, whose median rest point is robust to whip. */
const getKnownTrajectory = (
    { startIndex, top }: ProvisionalRep,
    restPoints: RestPoint[],
): Trajectory | undefined => {
    const standing = restPoints
        .map(({ trajectory }) => trajectory)
        .filter(({ index }) => index <= startIndex && index >= startIndex - STANDING_SAMPLES)
        .filter(({ weightN }) => getRelativeError(weightN, top.weightN) < STANDING_WEIGHT_TOLERANCE)
        .sort((first, second) => first.weightN - second.weightN);
    return standing[standing.length >> 1];
};

const verifySquat = (squat: ProvisionalRep, known: Trajectory): Squat | null => {
    const { startIndex, bottomIndex, top } = squat;
    const ascent = findPhase(top, bottomIndex, top.index);
    if (getPauseLength(known, findPhase(top, startIndex, bottomIndex), ascent) > MAX_PAUSE_SAMPLES)
        return null;
    const travelsM = [startIndex, top.index].map((index) => getRise(known, bottomIndex, index));
    const returnRatio = Math.min(...travelsM) / Math.max(...travelsM.map(Math.abs));
    const hasStopped =
        Math.abs(getVelocity(known, top.index)) <
        MAX_DRIFT_RATIO * getVelocity(known, ascent.peakIndex);
    return {
        ...squat,
        isAmbiguous: returnRatio < (hasStopped ? MAX_STALL_RATIO : MIN_RETURN_RATIO),
    };
};

/**
 * With no pause, the moment of rest at a top is uncertain. The set's mean weight and the equal
 * heights around the last rep give its velocity without it.
 */
const getLastTop = (reps: Squat[]): Trajectory => {
    const { startIndex, top } = reps[reps.length - 1];
    const weightN = getMean(reps.map((rep) => rep.top.weightN));
    return alignHeights({ ...top, weightN }, startIndex);
};

/** Counts the squats of one set, and takes back a rep that later samples contradict. */
export const createSquatCounter = (history: ForceHistory): SquatCounter => {
    const reps: Squat[] = [];
    let pending: Squat | null = null;

    const getAge = ({ top }: Squat): number => history.lastIndex - top.index;

    const countSquat = (squat: Squat): void => {
        const last = reps.at(-1);
        if (!last || squat.startIndex > last.bottomIndex) reps.push(squat);
        else if (squat.bottomIndex < last.top.index && isBetter(squat, last))
            reps[reps.length - 1] = squat;
        pending = null;
    };

    const findBestSquat = (restPoints: RestPoint[], firstIndex: number): Squat | null => {
        const settled = reps.filter((rep) => getAge(rep) > REVISION_SAMPLES);
        const previous = settled.length > 0 ? getLastTop(settled) : undefined;
        const origins =
            previous && previous.index >= firstIndex
                ? [
                      createTopRestPoint(previous),
                      ...restPoints.filter(({ trajectory }) => trajectory.index > previous.index),
                  ]
                : restPoints;
        let best: ProvisionalRep | null = null;
        for (const origin of origins) {
            const squat = findSquat(origin);
            if (squat && (!best || squat.cost < best.cost)) best = squat;
        }
        const known = best && (getKnownTrajectory(best, origins) ?? best.top);
        return (
            best && known && verifySquat(best, { ...known, weightN: (previous ?? known).weightN })
        );
    };

    const resolvePending = (squat: Squat): void => {
        const minAge = reps.length === 0 ? CONFIRMATION_SAMPLES : LATER_CONFIRMATION_SAMPLES;
        if (isWeightReleased(squat.top) || isRisingPastTop(squat.top)) pending = null;
        else if (getAge(squat) >= minAge && isWeightSupported(squat.top)) countSquat(squat);
    };

    return {
        reps,
        update: (restPoints, firstIndex) => {
            const squat = findBestSquat(restPoints, firstIndex);
            if (squat && !squat.isAmbiguous) countSquat(squat);
            else if (squat && (!pending || isBetter(squat, pending))) pending = squat;
            if (pending) resolvePending(pending);

            const last = reps.at(-1);
            if (last?.isAmbiguous && isRisingPastTop(last.top)) reps.pop();
        },
        measureReps: (bounds) => {
            const measured = measureSquats(reps, bounds);
            const lastFinishedIndex = measured.findLastIndex(({ trajectory, endIndex }, index) => {
                const upright = findStillSpan(trajectory, endIndex, bounds.endIndex);
                const requiredIndex = Math.min(
                    upright.startIndex + MIN_UPRIGHT_SAMPLES,
                    bounds.endIndex - MIN_UPRIGHT_SAMPLES,
                );
                return !reps[index].isAmbiguous || upright.endIndex >= requiredIndex;
            });
            return measured.slice(0, lastFinishedIndex + 1);
        },
    };
};
