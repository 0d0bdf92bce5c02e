import { type BodyScale, MIN_LOAD_N } from './body-weight';
import { findPull, SAME_LOAD_TOLERANCE } from './find-pull';
import { countSamples, type ForceHistory } from './force-history';
import type { Span } from './phases';
import { createPullCounter, type PullCounter } from './pull-counter';
import { classifyPullLoad, MAX_PLATE_N, type PullLoad } from './pull-load';
import {
    getRelativeError,
    isWeightReleased,
    type MeasuredRep,
    MIN_DISPLACEMENT_M,
    type ProvisionalRep,
    TREMOR_SAMPLES,
} from './reps';
import type { RestPoint } from './rest-points';
import { createSquatCounter } from './squat-counter';
import type { Trajectory } from './trajectory';
import { MAX_PAUSE_SAMPLES } from './verify-squat';

/** Over this time, a change of velocity of 2.7 m/s would be needed to raise the mean force as much. */
const LOAD_GAIN_SAMPLES = countSamples(2);
const LOAD_GAIN_RATIO = 1.14;
/** Bobbing and tugging at a bar can mimic this many unloaded squats. */
const MAX_SETUP_REP_COUNT = 2;
/** The longest pause of a squat that has no load or further reps to tell it from bending down. */
const MAX_SETUP_PAUSE_SAMPLES = countSamples(2.7);
/** Stepping off, and the time that it takes to tell that from a jump. */
const EXIT_SAMPLES = countSamples(2.5);
/** A finished squat is soon followed by steady standing, which a tug is not. */
const MIN_STANDING_SAMPLES = countSamples(0.5);
const MAX_SETTLING_SAMPLES = countSamples(1.5);
/** Lowering a bar and letting go mimics a squat of at most this fraction of the pull. */
const MAX_FALSE_SQUAT_RATIO = 0.8;

export interface RepCounter {
    getReps: () => readonly ProvisionalRep[];
    /** Whether the reps so far could also be the preparation for the other exercise. */
    getTentativeKind: () => 'squat' | 'pull' | null;
    /** Returns whether the load has changed, which ends the set. */
    update: (restPoints: RestPoint[], firstIndex: number, isPullExpected: boolean) => boolean;
    flush: (restPoints: RestPoint[], firstIndex: number) => void;
    measureReps: (bounds: Span) => MeasuredRep[];
}

const isFullRep = ({ displacementM }: MeasuredRep): boolean => displacementM >= MIN_DISPLACEMENT_M;

const isExplainedBySquat = (
    { reps: [pull], getStatus }: PullCounter,
    squat: ProvisionalRep,
): boolean =>
    squat.startIndex < pull.bottomIndex ||
    (getStatus() === 'tentative' &&
        squat.displacementM > MAX_FALSE_SQUAT_RATIO * pull.displacementM);

/** Counts the reps of one set. The forces decide between squats and pulls, not the chosen exercise. */
export const createRepCounter = (history: ForceHistory, bodyScale: BodyScale): RepCounter => {
    const squats = createSquatCounter(history);
    let pulls: PullCounter | null = null;
    let pullLoad: PullLoad = 'none';
    /** The latest standing with the set's weight after a squat. */
    let upright: Trajectory | undefined;
    let hasStood = false;
    let hasGainedLoad = false;

    const getReps = (): readonly ProvisionalRep[] => (pulls ?? squats).reps;

    const mayBeSetup = (maxLoadN = MAX_PLATE_N): boolean =>
        squats.reps.filter(({ isAmbiguous }) => !isAmbiguous).length <= MAX_SETUP_REP_COUNT &&
        squats.reps.every(
            ({ top }) => top.weightN < (bodyScale.getWeight() ?? Infinity) + maxLoadN,
        );

    const updateUpright = (
        { top, endIndex }: ProvisionalRep,
        { trajectory, radius, weightTolerance }: RestPoint,
    ): void => {
        if (
            trajectory.index <= endIndex ||
            getRelativeError(trajectory.weightN, top.weightN) > weightTolerance
        )
            return;
        upright = trajectory;
        hasStood ||=
            2 * radius >= MIN_STANDING_SAMPLES &&
            trajectory.index - endIndex <= MAX_SETTLING_SAMPLES;
    };

    const isRacked = (top: Trajectory): boolean => {
        const mayBeLeaning =
            mayBeSetup(MIN_LOAD_N) &&
            history.getRecentForce(TREMOR_SAMPLES) > top.weightN - MAX_PLATE_N;
        if (mayBeLeaning || (mayBeSetup() && !hasStood)) return false;
        return isWeightReleased(upright && upright.index > top.index ? upright : top);
    };

    const findNewLoad = (
        firstIndex: number,
        isPullExpected = false,
    ): { pull: ProvisionalRep; load: PullLoad } | null => {
        const pull = findPull(history, firstIndex, isPullExpected);
        const load = pull ? classifyPullLoad(pull, bodyScale.getWeight()) : 'none';
        return pull && load !== 'none' ? { pull, load } : null;
    };

    const isOtherLoadPulled = (top: Trajectory, firstIndex: number): boolean => {
        const other = findNewLoad(Math.max(firstIndex, top.index));
        return (
            other !== null &&
            (other.load === 'heavy' || pulls?.getStatus() === 'tentative') &&
            getRelativeError(other.pull.top.weightN, top.weightN) > 2 * SAME_LOAD_TOLERANCE
        );
    };

    const measureSquatSet = (bounds: Span): MeasuredRep[] => {
        const maxPauseLength = mayBeSetup() ? MAX_SETUP_PAUSE_SAMPLES : MAX_PAUSE_SAMPLES;
        const reps = squats
            .measureReps(bounds)
            .filter((rep) => isFullRep(rep) && rep.pauseLength <= maxPauseLength);
        const hasFinished =
            hasStood || reps.some(({ endIndex }) => bounds.endIndex - endIndex < EXIT_SAMPLES);
        return mayBeSetup() && (hasGainedLoad || !hasFinished) ? [] : reps;
    };

    return {
        getReps,
        getTentativeKind: () => {
            if (pulls) return pulls.getStatus() === 'tentative' ? 'pull' : null;
            return mayBeSetup() && !hasStood ? 'squat' : null;
        },
        update: (restPoints, firstIndex, isPullExpected) => {
            pulls?.update();
            if (!pulls || pulls.reps.length === 1) {
                squats.update(restPoints, firstIndex);
                const hasLeftPlates =
                    pulls?.getStatus() === 'tentative' && pulls.reps[0].bottomIndex < firstIndex;
                const [squat, restPoint] = [squats.reps.at(-1), restPoints.at(-1)];
                if (squat && restPoint) updateUpright(squat, restPoint);
                const isSquat = squat && pulls && isExplainedBySquat(pulls, squat);
                if (isSquat || hasLeftPlates || pulls?.getStatus() === 'refuted') {
                    pulls = null;
                }
            }
            const top = getReps().at(-1)?.top;
            if (!top) {
                const first = findNewLoad(firstIndex, isPullExpected);
                if (first) {
                    [pulls, pullLoad] = [
                        createPullCounter(first.pull, firstIndex, isPullExpected),
                        first.load,
                    ];
                }
                return false;
            }
            hasGainedLoad =
                (pulls !== null && isOtherLoadPulled(top, firstIndex)) ||
                history.getRecentForce(LOAD_GAIN_SAMPLES) > LOAD_GAIN_RATIO * top.weightN;
            if (hasGainedLoad && pulls?.getStatus() === 'tentative') {
                [pulls, hasGainedLoad] = [null, false];
            }
            return hasGainedLoad || (!pulls && isRacked(top));
        },
        flush: squats.flush,
        measureReps: (bounds) => {
            if (!pulls) return measureSquatSet(bounds);

            const reps = pulls.measureReps(bounds).filter(isFullRep);
            // Picking up a weight plate is one light pull.
            return pullLoad === 'light' && reps.length === 1 ? [] : reps;
        },
    };
};
