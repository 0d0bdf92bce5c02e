import { getMean } from '@solemap/core';

import { findSquat } from './find-squat';
import { countSamples, type ForceHistory } from './force-history';
import { type MeasuredSquat, measureSquats } from './measure-squats';
import { findStillSpan, type Span, UPRIGHT_SAMPLES } from './phases';
import { isRisingPastTop, isWeightReleased, isWeightSupported, TREMOR_SAMPLES } from './reps';
import { createTopRestPoint, listInitialRestPoints, type RestPoint } from './rest-points';
import { traceSquats } from './trace-squats';
import { alignHeights, replaceWeight, type Trajectory } from './trajectory';
import { type Squat, verifySquat } from './verify-squat';

/** How long after its end a better estimate may replace a rep. No rep is shorter. */
const REVISION_SAMPLES = countSamples(0.7);
/** How long an ambiguous first rep must go uncontradicted before it is counted. */
const FIRST_CONFIRMATION_SAMPLES = countSamples(0.36);
/** Earlier reps have shown the gain error, so a failed rep is the likelier cause. */
const LATER_CONFIRMATION_SAMPLES = countSamples(1.2);
/** Bounds the work of tracing a set that has no pause. */
const MAX_TRACED_SET_SAMPLES = countSamples(90);
/** A descent that begins later in the input follows a full window of standing. */
const MAX_INITIAL_START_SAMPLES = countSamples(1.3);
/** That time, and a slow squat. */
const MAX_INITIAL_REP_SAMPLES = countSamples(7);

export interface SquatCounter {
    readonly reps: readonly Squat[];
    /** `firstIndex` is the earliest sample at which a rep may begin. */
    update: (restPoints: RestPoint[], firstIndex: number) => void;
    /** Counts a rep that ends at the last sample, when no more will follow. */
    flush: (restPoints: RestPoint[], firstIndex: number) => void;
    measureReps: (bounds: Span) => MeasuredSquat[];
}

/**
 * With no pause, the moment of rest at a top is uncertain. The set's mean weight and the equal
 * heights around the last rep give the velocity without it.
 */
const getLastTop = (reps: Squat[]): Trajectory | undefined => {
    const last = reps.at(-1);
    const weightN = getMean(reps.map(({ top }) => top.weightN));
    return last && alignHeights(replaceWeight(last.top, weightN), last.startIndex);
};

const findInitialSquat = (history: ForceHistory, topRadius: number): Squat | null => {
    if (history.lastIndex > MAX_INITIAL_REP_SAMPLES) return null;
    const origins = listInitialRestPoints(history, history.lastIndex - topRadius);
    const squat = findSquat(history, origins, topRadius);
    if (!squat || squat.startIndex > MAX_INITIAL_START_SAMPLES) return null;
    const hasInputEnded = topRadius < TREMOR_SAMPLES;
    return hasInputEnded || isWeightSupported(squat.top) ? verifySquat(squat, []) : null;
};

const isFollowedByStanding = (
    { trajectory, endIndex }: MeasuredSquat,
    lastIndex: number,
): boolean => {
    const upright = findStillSpan(trajectory, endIndex, lastIndex);
    return (
        upright.endIndex - upright.startIndex >= UPRIGHT_SAMPLES ||
        lastIndex - upright.endIndex <= UPRIGHT_SAMPLES
    );
};

/** Counts the squats of one set, and takes back a rep that later samples contradict. */
export const createSquatCounter = (history: ForceHistory): SquatCounter => {
    const reps: Squat[] = [];
    let pending: Squat | null = null;

    const getAge = ({ endIndex }: Squat): number => history.lastIndex - endIndex;

    const countSquat = (squat: Squat): void => {
        const last = reps.at(-1);
        if (!last || squat.startIndex > last.bottomIndex) {
            reps.push(squat);
        } else if (squat.bottomIndex < last.endIndex) {
            const isAmbiguous = squat.isAmbiguous && last.isAmbiguous;
            reps[reps.length - 1] = { ...(squat.cost < last.cost ? squat : last), isAmbiguous };
        }
        pending = null;
    };

    const findLatestSquat = (
        restPoints: RestPoint[],
        firstIndex: number,
        topRadius: number,
    ): Squat | null => {
        const top = getLastTop(reps.filter((rep) => getAge(rep) > REVISION_SAMPLES));
        const origins =
            top && top.index >= firstIndex
                ? [
                      createTopRestPoint(top),
                      ...restPoints.filter(({ trajectory }) => trajectory.index > top.index),
                  ]
                : restPoints;
        const best = findSquat(history, origins, topRadius);
        const squat = best && verifySquat(best, origins, top?.weightN);
        return squat ?? (top || firstIndex > 0 ? null : findInitialSquat(history, topRadius));
    };

    const resolvePending = (squat: Squat): void => {
        const minAge = reps.length === 0 ? FIRST_CONFIRMATION_SAMPLES : LATER_CONFIRMATION_SAMPLES;
        if (isWeightReleased(squat.top) || isRisingPastTop(squat.top)) pending = null;
        else if (getAge(squat) >= minAge && isWeightSupported(squat.top)) countSquat(squat);
    };

    const countTracedSquats = ({ trajectory, radius }: RestPoint, firstIndex: number): void => {
        if (trajectory.index + radius !== history.lastIndex) return;
        const limitIndex = Math.max(firstIndex, history.lastIndex - MAX_TRACED_SET_SAMPLES);
        for (const traced of traceSquats(trajectory, limitIndex)) {
            const squat = verifySquat(traced, []);
            if (squat) countSquat(squat);
        }
    };

    return {
        reps,
        update: (restPoints, firstIndex) => {
            const squat = findLatestSquat(restPoints, firstIndex, TREMOR_SAMPLES);
            if (squat) {
                const isCounted = squat.bottomIndex < (reps.at(-1)?.endIndex ?? 0);
                if (isCounted || !squat.isAmbiguous) countSquat(squat);
                else if (!pending || squat.cost < pending.cost) pending = squat;
            }
            if (pending) resolvePending(pending);

            const [last, restPoint] = [reps.at(-1), restPoints.at(-1)];
            if (last?.isAmbiguous && isRisingPastTop(last.top)) reps.pop();
            if (!last && restPoint) countTracedSquats(restPoint, firstIndex);
        },
        flush: (restPoints, firstIndex) => {
            const squat = pending ?? findLatestSquat(restPoints, firstIndex, 1);
            if (squat) countSquat(squat);
        },
        measureReps: (bounds) => {
            const measured = measureSquats(reps, bounds);
            const lastFinishedIndex = measured.findLastIndex(
                (rep, index) =>
                    !reps[index].isAmbiguous || isFollowedByStanding(rep, bounds.endIndex),
            );
            return measured.slice(0, lastFinishedIndex + 1);
        },
    };
};
