import { countSamples, type ForceHistory } from './force-history';
import { LOAD_RAMP_SAMPLES, MAX_SETUP_RATIO } from './pull-load';
import { getRelativeError, isWeightSupported, MAX_FALL_M } from './reps';
import { FULL_WINDOW_RADIUS, type RestPoint } from './rest-points';
import { getHeight, getVelocity } from './trajectory';

/** The ages of the rest points that precede a usual descent, and a 4 s one. */
const AGE_RANGES = [
    { minAge: countSamples(0.8), maxAge: countSamples(2.6), minCount: 2 },
    { minAge: countSamples(2.2), maxAge: countSamples(3.4), minCount: 6 },
];
/** Deeper than a step or the dip under a racked bar. */
const MIN_DESCENT_M = 0.11;

/** The mean speed of a 4 s descent. */
const MIN_DESCENT_SPEED_MPS = 0.09;
/** A rest point in a steady rise mistakes the stop for a descent, so most must agree. */
const MIN_AGREEMENT_RATIO = 0.7;

/** Three of these outlast a tug. */
const LOAD_WINDOW_SAMPLES = countSamples(0.24);
/** The braking of the slowest ascent changes the force by more than this, and standing by less. */
const MIN_MOVEMENT_RATIO = 0.01;
const MOVEMENT_SAMPLES = countSamples(0.4);
const BASELINE_SAMPLES = countSamples(3);

export const isMoving = (history: ForceHistory): boolean =>
    getRelativeError(
        history.getRecentForce(MOVEMENT_SAMPLES),
        history.getRecentForce(BASELINE_SAMPLES),
    ) > MIN_MOVEMENT_RATIO;

const isDescendingFrom = ({ trajectory }: RestPoint): boolean => {
    const { history } = trajectory;
    const depthM = -getHeight(trajectory, history.lastIndex);
    return (
        depthM > MIN_DESCENT_M &&
        depthM < MAX_FALL_M &&
        getVelocity(trajectory, history.lastIndex) < -MIN_DESCENT_SPEED_MPS &&
        isWeightSupported(trajectory)
    );
};

/** If the lifter is descending, returns a rest point from before the descent. */
export const findDescentOrigin = (
    history: ForceHistory,
    restPoints: RestPoint[],
): RestPoint | null => {
    for (const { minAge, maxAge, minCount } of AGE_RANGES) {
        const candidates = restPoints.filter(({ trajectory, radius }) => {
            const age = history.lastIndex - trajectory.index;
            return radius === FULL_WINDOW_RADIUS && age >= minAge && age <= maxAge;
        });
        const origins = candidates.filter(isDescendingFrom);
        if (origins.length >= Math.max(minCount, MIN_AGREEMENT_RATIO * candidates.length)) {
            return origins[0];
        }
    }
    return null;
};

/** The force that the last samples have kept up for longer than a tug or the push of a jump. */
export const getSustainedForce = (history: ForceHistory): number => {
    const getForce = (windowCount: number): number => {
        const toIndex = history.lastIndex - windowCount * LOAD_WINDOW_SAMPLES;
        return history.getMeanForce(toIndex - LOAD_WINDOW_SAMPLES, toIndex);
    };
    return Math.min(getForce(0), getForce(1), getForce(2));
};

/** Whether the force has just risen to a sustained level above both its earlier one and `minForceN`. */
export const isTakingLoad = (history: ForceHistory, minForceN: number): boolean => {
    const setupIndex = history.lastIndex - LOAD_RAMP_SAMPLES;
    if (setupIndex < Math.max(history.entryLength, LOAD_WINDOW_SAMPLES)) return false;
    const setupN = history.getMeanForce(setupIndex - LOAD_WINDOW_SAMPLES, setupIndex);
    return getSustainedForce(history) > Math.max(minForceN, setupN / MAX_SETUP_RATIO);
};
