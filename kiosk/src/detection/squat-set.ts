import { type BodyScale, MAX_BODY_WEIGHT_N, MIN_LOAD_N } from './body-weight';
import { countSamples, type ForceHistory, SAMPLE_INTERVAL_S } from './force-history';
import type { MeasuredSquat } from './measure-squats';
import type { Span } from './phases';
import { MAX_BAR_IMBALANCE, MAX_PLATE_N } from './pull-load';
import { getRelativeError, isWeightReleased, type ProvisionalRep, TREMOR_SAMPLES } from './reps';
import type { RestPoint } from './rest-points';
import { createSquatCounter, type SquatCounter } from './squat-counter';
import { getRise, type Trajectory } from './trajectory';

/** Bending down, bobbing and tugging at a bar can mimic this many unloaded squats. */
const MAX_SETUP_REP_COUNT = 2;
/** The longest pause of a squat that has no load or further reps to tell it from bending down. */
const MAX_SETUP_PAUSE_SAMPLES = countSamples(2.7);
/** Stepping off, and the time that it takes to tell that from a jump. */
const EXIT_SAMPLES = countSamples(2.5);
/** A finished squat is soon followed by steady standing, which a tug is not. */
const MIN_STANDING_SAMPLES = countSamples(0.5);
const MAX_SETTLING_SAMPLES = countSamples(1.5);
/** Drift turns a long crouch into a descent that is slower than this. */
const MAX_DRIFT_SPEED_MPS = 0.1;
/** Even with a gain error, a real descent keeps this fraction of its depth. */
const MIN_VISIBLE_DESCENT_RATIO = 0.25;

export interface SquatSet extends Omit<SquatCounter, 'measureReps'> {
    isTentative: () => boolean;
    isRacked: () => boolean;
    /** `hasGainedLoad` tells that the lifter went on to lift a bar. */
    measureReps: (bounds: Span, hasGainedLoad: boolean) => MeasuredSquat[];
}

/** Tests the descent against `standing`, which follows the rep. */
const isRiseFromCrouch = (rep: MeasuredSquat, standing: Trajectory): boolean => {
    const { startIndex, bottomIndex, displacementM } = rep;
    return (
        displacementM < MAX_DRIFT_SPEED_MPS * (bottomIndex - startIndex) * SAMPLE_INTERVAL_S &&
        getRise(standing, bottomIndex, startIndex) < MIN_VISIBLE_DESCENT_RATIO * displacementM
    );
};

const isLeaningSideways = ({
    trajectory: { history },
    bottomIndex,
    endIndex,
}: MeasuredSquat): boolean =>
    history.getImbalance(bottomIndex) - history.getImbalance(endIndex) > MAX_BAR_IMBALANCE;

/** Decides whether counted squats are a set or the preparation for one, and when the set ends. */
export const createSquatSet = (history: ForceHistory, bodyScale: BodyScale): SquatSet => {
    const counter = createSquatCounter(history);
    const { reps } = counter;
    /** The latest rest point with the set's weight. */
    let upright: Trajectory | undefined;
    /** By rep index, the steady standing that followed the rep. */
    const standings = new Map<number, Trajectory>();

    const isUnloaded = (maxLoadN = MAX_PLATE_N): boolean => {
        const bodyWeightN = Math.min(bodyScale.getWeight() ?? Infinity, MAX_BODY_WEIGHT_N);
        return reps.every(({ top }) => top.weightN < bodyWeightN + maxLoadN);
    };

    const mayBeSetup = (maxLoadN?: number): boolean =>
        reps.filter(({ isAmbiguous }) => !isAmbiguous).length <= MAX_SETUP_REP_COUNT &&
        isUnloaded(maxLoadN);

    const isTentative = (): boolean => standings.size === 0 && mayBeSetup();

    const recordStanding = ({ top, endIndex }: ProvisionalRep, restPoint: RestPoint): void => {
        const { trajectory, radius, weightTolerance } = restPoint;
        const delay = trajectory.index - endIndex;
        if (delay <= 0 || getRelativeError(trajectory.weightN, top.weightN) > weightTolerance) {
            return;
        }
        upright = trajectory;
        if (2 * radius >= MIN_STANDING_SAMPLES && delay <= MAX_SETTLING_SAMPLES) {
            standings.set(reps.length - 1, trajectory);
        }
    };

    const isBend = (rep: MeasuredSquat, repIndex: number): boolean =>
        rep.pauseLength > MAX_SETUP_PAUSE_SAMPLES ||
        (reps[repIndex].isAmbiguous && isLeaningSideways(rep)) ||
        isRiseFromCrouch(rep, standings.get(repIndex) ?? rep.trajectory);

    return {
        ...counter,
        isTentative,
        update: (restPoints, firstIndex) => {
            counter.update(restPoints, firstIndex);
            const [last, restPoint] = [reps.at(-1), restPoints.at(-1)];
            if (last && restPoint) recordStanding(last, restPoint);
        },
        isRacked: () => {
            const top = reps.at(-1)?.top;
            if (!top || isTentative()) return false;
            const isSmallLoss = history.getRecentForce(TREMOR_SAMPLES) > top.weightN - MAX_PLATE_N;
            const mayBeLeaning = isSmallLoss && mayBeSetup(MIN_LOAD_N);
            return (
                !mayBeLeaning &&
                isWeightReleased(upright && upright.index > top.index ? upright : top)
            );
        },
        measureReps: (bounds, hasGainedLoad) => {
            if (hasGainedLoad && standings.size === 0 && isUnloaded()) return [];
            const measured = counter.measureReps(bounds);
            if (!mayBeSetup()) return measured;
            const isCutOff = measured.some(
                ({ endIndex }) => bounds.endIndex - endIndex < EXIT_SAMPLES,
            );
            if (hasGainedLoad || (isTentative() && !isCutOff)) return [];
            return measured.filter((rep, repIndex) => !isBend(rep, repIndex));
        },
    };
};
