import { type Exercise, getMean, MAX_FRAME_COUNT, MAX_REP_COUNT } from '@solemap/core';

import { createBodyScale, MIN_LOAD_N } from './body-weight';
import { countSamples, type ForceHistory, SAMPLE_INTERVAL_S } from './force-history';
import { findDescentOrigin, isMoving, isTakingLoad } from './onset';
import type { Span } from './phases';
import { createRepCounter } from './rep-counter';
import type { MeasuredRep } from './reps';
import { createTopRestPoint, findRestPoint, type RestPoint } from './rest-points';
import { GRAVITY_MPS2 } from './trajectory';

/** Fine enough to catch the top of a fast rep that has no pause. */
const UPDATE_INTERVAL_SAMPLES = countSamples(0.04);
const REST_POINT_INTERVAL_SAMPLES = 3 * UPDATE_INTERVAL_SAMPLES;
/** A 4 s descent, a long pause and a grinding ascent. */
const MAX_REP_SAMPLES = countSamples(12);
/** A rep ends within this time of the last sign of its onset. */
const ONSET_TIMEOUT_SAMPLES = countSamples(7);
const SET_TIMEOUT_SAMPLES = countSamples(15);
/** Every decision about a rep falls within this time of a movement. */
const ACTIVE_SAMPLES = countSamples(2);
/** The standing before the first rep that its measurement uses. */
const LEAD_IN_SAMPLES = countSamples(2);
/** The frames that a set keeps around its reps. */
const MARGIN_SAMPLES = countSamples(0.5);
/** Above any drift of the zeros, and below the force of the lightest lifter in any squat. */
const MAX_AIRBORNE_N = 60;
/** How much frame history a consumer needs when `setStarted` arrives. */
export const MAX_START_DELAY_MS = 20_000;

/** Times are sample times. `startMs` equals `bottomMs` in a pull that no lowering precedes. */
interface DetectedRep {
    startMs: number;
    bottomMs: number;
    endMs: number;
    /** The rise of the center of gravity of lifter and bar. */
    displacementM: number;
}

export interface DetectedSet {
    startMs: number;
    endMs: number;
    reps: DetectedRep[];
    systemMassKg: number;
    /** Undefined unless the lifter stood on the platform without the load. */
    bodyMassKg: number | undefined;
}

/**
 * `setStarted` is followed by any number of `repCounted`, then by `setCanceled` or `setEnded`.
 * `repCount` is provisional: it falls again if a rep turns out to have failed.
 */
export type DetectorEvent =
    | { type: 'setStarted'; startMs: number }
    | { type: 'repCounted'; repCount: number }
    | { type: 'setCanceled' }
    | ({ type: 'setEnded' } & DetectedSet);

export interface SetDetectorOptions {
    getExercise: () => Exercise;
    onEvent: (event: DetectorEvent) => void;
}

export interface SetTracker {
    /** Call after each sample has been added to the history. */
    update: (forceN: number) => void;
    finishSet: () => void;
}

const convertToKg = (weightN: number): number => Math.round((10 * weightN) / GRAVITY_MPS2) / 10;

/** Opens and closes the sets of one stay on the platform, whose sample 0 lies at `firstMs`. */
export const createSetTracker = (
    history: ForceHistory,
    firstMs: number,
    { getExercise, onEvent }: SetDetectorOptions,
): SetTracker => {
    const bodyScale = createBodyScale();
    let counter = createRepCounter(history, bodyScale);
    let restPoints: RestPoint[] = [];
    /** No rep begins before the last set's end or the last time in the air. */
    let firstIndex = 0;
    let movementIndex = -Infinity;
    let onsetIndex = -Infinity;
    /** `null` while no set is open. */
    let reportedCount: number | null = null;

    const getTime = (index: number): number =>
        firstMs + Math.round(index * SAMPLE_INTERVAL_S * 1000);

    const describeSet = (reps: MeasuredRep[], bounds: Span): DetectedSet => {
        const weightN = getMean(reps.map(({ trajectory }) => trajectory.weightN));
        const bodyWeightN = bodyScale.getWeight() ?? Infinity;
        return {
            startMs: getTime(Math.max(bounds.startIndex, reps[0].startIndex - MARGIN_SAMPLES)),
            endMs: getTime(
                Math.min(bounds.endIndex, reps[reps.length - 1].endIndex + MARGIN_SAMPLES),
            ),
            reps: reps.map((rep, index) => ({
                startMs: getTime(Math.max(rep.startIndex, reps[index - 1]?.endIndex ?? 0)),
                bottomMs: getTime(rep.bottomIndex),
                endMs: getTime(rep.endIndex),
                displacementM: Math.round(1000 * rep.displacementM) / 1000,
            })),
            systemMassKg: convertToKg(weightN),
            // At an equal weight, the lifter may have stepped on with the bar.
            bodyMassKg: bodyWeightN + MIN_LOAD_N < weightN ? convertToKg(bodyWeightN) : undefined,
        };
    };

    const getBounds = (): Span => ({
        startIndex: Math.max(
            0,
            (counter.getReps()[0]?.startIndex ?? history.lastIndex) - LEAD_IN_SAMPLES,
        ),
        endIndex: history.lastIndex,
    });

    const openSet = (): void => {
        if (reportedCount !== null) return;
        reportedCount = 0;
        onEvent({
            type: 'setStarted',
            startMs: getTime(counter.getReps()[0]?.startIndex ?? history.lastIndex),
        });
    };

    /** With `isPullStarting`, a set without reps stays open for that pull. */
    const closeSet = (isPullStarting = false): void => {
        const bounds = getBounds();
        const reps = counter.measureReps(bounds);
        const top = counter.getReps().at(-1)?.top;
        if (top && reps.length > 0) {
            openSet();
            onEvent({ type: 'setEnded', ...describeSet(reps, bounds) });
            reportedCount = null;
            firstIndex = Math.max(firstIndex, top.index);
            restPoints.push(createTopRestPoint(top));
        } else if (reportedCount !== null && !isPullStarting) {
            onEvent({ type: 'setCanceled' });
            reportedCount = null;
        }
        counter = createRepCounter(history, bodyScale);
    };

    const updateRestPoints = (): void => {
        if (history.lastIndex % REST_POINT_INTERVAL_SAMPLES === 0) {
            const restPoint = findRestPoint(history, firstIndex);
            if (restPoint) {
                restPoints.push(restPoint);
                bodyScale.pushRestPoint(restPoint);
            }
        }
        const oldestIndex = Math.max(firstIndex, history.lastIndex - MAX_REP_SAMPLES);
        if (restPoints[0]?.trajectory.index < oldestIndex) {
            restPoints = restPoints.filter(({ trajectory }) => trajectory.index >= oldestIndex);
        }
    };

    const reportProgress = (isPullExpected: boolean): void => {
        const descentOrigin = findDescentOrigin(history, restPoints);
        const isLoading = isTakingLoad(history, (bodyScale.getWeight() ?? 0) + MIN_LOAD_N);
        if (descentOrigin) bodyScale.pushDescent(descentOrigin);
        if (descentOrigin || isLoading) onsetIndex = history.lastIndex;
        if (isPullExpected ? isLoading : descentOrigin) openSet();

        const repCount = counter.getRepCount(isPullExpected);
        if (repCount === (reportedCount ?? 0)) return;
        openSet();
        reportedCount = repCount;
        onEvent({ type: 'repCounted', repCount });
    };

    const hasTimedOut = (): boolean => {
        const { lastIndex } = history;
        const lastRep = counter.getReps().at(-1);
        if (!lastRep) {
            return reportedCount !== null && lastIndex > onsetIndex + ONSET_TIMEOUT_SAMPLES;
        }
        const timeoutIndex = lastRep.endIndex + SET_TIMEOUT_SAMPLES;
        // A rep that is under way at the timeout may finish.
        return (
            lastIndex >=
            Math.max(timeoutIndex, Math.min(onsetIndex, timeoutIndex) + ONSET_TIMEOUT_SAMPLES)
        );
    };

    const isFull = (): boolean => {
        const { startIndex, endIndex } = getBounds();
        const lastTopIndex = counter.getReps()[MAX_REP_COUNT - 1]?.top.index ?? Infinity;
        return (
            endIndex >= lastTopIndex + MARGIN_SAMPLES ||
            endIndex - startIndex + UPDATE_INTERVAL_SAMPLES >= MAX_FRAME_COUNT
        );
    };

    return {
        finishSet: () => {
            counter.flush(restPoints, firstIndex);
            closeSet();
        },
        update: (forceN) => {
            const { lastIndex } = history;
            if (forceN < MAX_AIRBORNE_N) firstIndex = lastIndex;
            if (lastIndex === 0 || lastIndex % UPDATE_INTERVAL_SAMPLES !== 0) return;
            updateRestPoints();
            if (isMoving(history)) movementIndex = lastIndex;
            if (lastIndex - movementIndex < ACTIVE_SAMPLES) {
                const isPullExpected = getExercise() === 'deadlift';
                const hasLoadChanged = counter.update(restPoints, firstIndex, isPullExpected);
                if (hasLoadChanged) closeSet(isPullExpected && reportedCount === 0);
                else reportProgress(isPullExpected);
            }
            if (hasTimedOut() || isFull()) closeSet();
        },
    };
};
