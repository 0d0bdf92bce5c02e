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
import { createSquatCounter, MAX_PAUSE_SAMPLES } from './squat-counter';
import type { Trajectory } from './trajectory';

/** Over this time, a change of velocity of 2.7 m/s would be needed to raise the mean force as much. */
const LOAD_GAIN_SAMPLES = countSamples(2);
const LOAD_GAIN_RATIO = 1.14;
/** Bobbing and tugging at a bar can mimic this many unloaded squats. */
const MAX_SETUP_REP_COUNT = 2;
/** The longest pause of a squat that has no load or further reps to tell it from bending down. */
const MAX_SETUP_PAUSE_SAMPLES = countSamples(2.7);
/** Stepping off, and the time that it takes to tell that from a jump. */
const EXIT_SAMPLES = countSamples(2);

export interface RepCounter {
    getReps: () => readonly ProvisionalRep[];
    /** Whether the reps so far could also be the preparation for the other exercise. */
    getTentativeKind: () => 'squat' | 'pull' | null;
    /** Returns whether the load has changed, which ends the set. */
    update: (restPoints: RestPoint[], firstIndex: number, isPullExpected: boolean) => boolean;
    measureReps: (bounds: Span) => MeasuredRep[];
}

const isFullRep = ({ displacementM }: MeasuredRep): boolean => displacementM >= MIN_DISPLACEMENT_M;

/** Counts the reps of one set. The forces decide between squats and pulls, not the chosen exercise. */
export const createRepCounter = (history: ForceHistory, bodyScale: BodyScale): RepCounter => {
    const squats = createSquatCounter(history);
    let pulls: PullCounter | null = null;
    let pullLoad: PullLoad = 'none';
    /** The latest standing with the set's weight after a squat. */
    let upright: Trajectory | undefined;
    let hasGainedLoad = false;

    const getReps = (): readonly ProvisionalRep[] => (pulls ?? squats).reps;

    const mayBeSetup = (maxLoadN = MAX_PLATE_N): boolean =>
        squats.reps.length <= MAX_SETUP_REP_COUNT &&
        squats.reps.every(
            ({ top }) => top.weightN < (bodyScale.getWeight() ?? Infinity) + maxLoadN,
        );

    const isRacked = (top: Trajectory, restPoint: RestPoint | undefined): boolean => {
        if (
            restPoint &&
            restPoint.trajectory.index > top.index &&
            getRelativeError(restPoint.trajectory.weightN, top.weightN) <= restPoint.weightTolerance
        ) {
            upright = restPoint.trajectory;
        }
        const mayBeLeaning =
            mayBeSetup(MIN_LOAD_N) &&
            history.getRecentForce(TREMOR_SAMPLES) > top.weightN - MAX_PLATE_N;
        if (mayBeLeaning || (mayBeSetup() && !upright)) return false;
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
            upright !== undefined ||
            reps.some(({ endIndex }) => bounds.endIndex - endIndex < EXIT_SAMPLES);
        return mayBeSetup() && (hasGainedLoad || !hasFinished) ? [] : reps;
    };

    return {
        getReps,
        getTentativeKind: () => {
            if (pulls) return pulls.getStatus() === 'tentative' ? 'pull' : null;
            return mayBeSetup() && !upright ? 'squat' : null;
        },
        update: (restPoints, firstIndex, isPullExpected) => {
            pulls?.update();
            if (pulls?.getStatus() !== 'confirmed') {
                squats.update(restPoints, firstIndex);
                const hasLeftPlates = (pulls?.reps[0].bottomIndex ?? Infinity) < firstIndex;
                if (squats.reps.length > 0 || hasLeftPlates || pulls?.getStatus() === 'refuted')
                    pulls = null;
            }
            const top = getReps().at(-1)?.top;
            if (!top) {
                const first = findNewLoad(firstIndex, isPullExpected);
                if (first)
                    [pulls, pullLoad] = [
                        createPullCounter(first.pull, firstIndex, isPullExpected),
                        first.load,
                    ];
                return false;
            }
            hasGainedLoad =
                isOtherLoadPulled(top, firstIndex) ||
                history.getRecentForce(LOAD_GAIN_SAMPLES) > LOAD_GAIN_RATIO * top.weightN;
            if (hasGainedLoad && pulls?.getStatus() === 'tentative')
                [pulls, hasGainedLoad] = [null, false];
            return hasGainedLoad || (!pulls && isRacked(top, restPoints.at(-1)));
        },
        measureReps: (bounds) => {
            if (!pulls) return measureSquatSet(bounds);

            const reps = pulls.measureReps(bounds).filter(isFullRep);
            // Picking up a weight plate is one light pull.
            return pullLoad === 'light' && reps.length === 1 ? [] : reps;
        },
    };
};
