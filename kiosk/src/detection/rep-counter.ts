import type { BodyScale } from './body-weight';
import { findPull, SAME_LOAD_TOLERANCE } from './find-pull';
import { MAX_DEPTH_M } from './find-squat';
import { countSamples, type ForceHistory } from './force-history';
import { getSustainedForce } from './onset';
import type { Span } from './phases';
import { createPullCounter, type PullCounter } from './pull-counter';
import { classifyPullLoad, type PullLoad } from './pull-load';
import {
    getRelativeError,
    type MeasuredRep,
    MIN_DISPLACEMENT_M,
    type ProvisionalRep,
} from './reps';
import type { RestPoint } from './rest-points';
import { createSquatSet } from './squat-set';
import type { Trajectory } from './trajectory';

/** Over this time, only a change of velocity of 2.7 m/s could raise the mean force as much. */
const LOAD_GAIN_SAMPLES = countSamples(2);
const LOAD_GAIN_RATIO = 1.14;
/** Lowering a bar and letting go mimics a squat of at most this fraction of the pull. */
const MAX_FALSE_SQUAT_RATIO = 0.8;

export interface RepCounter {
    getReps: () => readonly ProvisionalRep[];
    /**
     * The count to show. Only the chosen exercise tells bending to the bar from a first squat, and
     * unracking from a first pull.
     */
    getRepCount: (isPullExpected: boolean) => number;
    /** Returns whether the load has changed, which ends the set. */
    update: (restPoints: RestPoint[], firstIndex: number, isPullExpected: boolean) => boolean;
    /** Counts a rep that ends at the last sample, when no more will follow. */
    flush: (restPoints: RestPoint[], firstIndex: number) => void;
    measureReps: (bounds: Span) => MeasuredRep[];
}

const isValidRep = (rep: MeasuredRep, index: number, reps: MeasuredRep[]): boolean =>
    rep.displacementM >= MIN_DISPLACEMENT_M &&
    rep.displacementM <= MAX_DEPTH_M &&
    rep.bottomIndex < rep.endIndex &&
    reps.slice(0, index).every(({ endIndex }) => endIndex <= rep.bottomIndex);

/** Counts the reps of one set. The forces decide between squats and pulls, not the chosen exercise. */
export const createRepCounter = (history: ForceHistory, bodyScale: BodyScale): RepCounter => {
    const squats = createSquatSet(history, bodyScale);
    let pulls: PullCounter | null = null;
    let pullLoad: PullLoad = 'none';
    let hasGainedLoad = false;

    const getReps = (): readonly ProvisionalRep[] => (pulls ?? squats).reps;
    const isPullTentative = (): boolean => pulls?.getStatus() === 'tentative';

    const isPullRefuted = (
        { reps: [pull], getStatus }: PullCounter,
        firstIndex: number,
    ): boolean => {
        const squat = squats.reps.at(-1);
        if (getStatus() === 'refuted' || (squat && squat.startIndex < pull.bottomIndex)) {
            return true;
        }
        const isSquatNext =
            (squat?.displacementM ?? 0) > MAX_FALSE_SQUAT_RATIO * pull.displacementM;
        return isPullTentative() && (isSquatNext || pull.bottomIndex < firstIndex);
    };

    const findFirstPull = (firstIndex: number, isPullExpected: boolean): void => {
        const pull = findPull(history, firstIndex, isPullExpected);
        if (!pull) return;
        pullLoad = classifyPullLoad(pull, bodyScale.getWeight());
        if (pullLoad !== 'none') pulls = createPullCounter(pull, firstIndex, isPullExpected);
    };

    const isOtherLoadPulled = (top: Trajectory, firstIndex: number): boolean => {
        const pull = pulls && findPull(history, Math.max(firstIndex, top.index));
        if (!pull || getRelativeError(pull.top.weightN, top.weightN) <= SAME_LOAD_TOLERANCE) {
            return false;
        }
        const load = classifyPullLoad(pull, bodyScale.getWeight());
        return load === 'heavy' || (load === 'light' && isPullTentative());
    };

    return {
        getReps,
        flush: squats.flush,
        getRepCount: (isPullExpected) => {
            if (pulls) return isPullTentative() && !isPullExpected ? 0 : pulls.getRepCount();
            return squats.isTentative() && isPullExpected ? 0 : squats.reps.length;
        },
        update: (restPoints, firstIndex, isPullExpected) => {
            pulls?.update();
            if (!pulls || pulls.reps.length === 1) squats.update(restPoints, firstIndex);
            if (pulls && isPullRefuted(pulls, firstIndex)) pulls = null;

            const top = getReps().at(-1)?.top;
            if (!top) {
                findFirstPull(firstIndex, isPullExpected);
                return false;
            }
            const isOtherLoad =
                Math.min(history.getRecentForce(LOAD_GAIN_SAMPLES), getSustainedForce(history)) >
                    LOAD_GAIN_RATIO * top.weightN || isOtherLoadPulled(top, firstIndex);
            if (isOtherLoad && isPullTentative()) pulls = null;
            else hasGainedLoad = isOtherLoad;
            return hasGainedLoad || (!pulls && squats.isRacked());
        },
        measureReps: (bounds) => {
            if (!pulls) return squats.measureReps(bounds, hasGainedLoad).filter(isValidRep);
            const reps = pulls.measureReps(bounds).filter(isValidRep);
            // Picking up a weight plate is one light pull.
            return pullLoad === 'light' && reps.length === 1 ? [] : reps;
        },
    };
};
