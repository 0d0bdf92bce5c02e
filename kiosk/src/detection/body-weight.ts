import { countSamples } from './force-history';
import { getRelativeError } from './reps';
import { FULL_WINDOW_RADIUS, type RestPoint } from './rest-points';
import { GRAVITY_MPS2, type Trajectory } from './trajectory';

/** Less than the lightest bar. */
export const MIN_LOAD_N = 7 * GRAVITY_MPS2;
/** Anyone who steps on with a higher weight is assumed to carry a bar. */
export const MAX_BODY_WEIGHT_N = 160 * GRAVITY_MPS2;
/** Hands on a bar or a rack take up to 20 kg off the plates. */
export const MAX_LEAN_N = 21 * GRAVITY_MPS2;
/** Free standing sways less than this. */
const MAX_STANDING_SPEED_MPS = 0.025;
/** With less than a fifth of the force on one plate, that foot may be on the floor. */
const MAX_IMBALANCE = 0.3;
const SAME_WEIGHT_TOLERANCE = 0.02;
/** No movement keeps its acceleration for this long. */
const MIN_LEVEL_SAMPLES = countSamples(1.5);

export interface BodyScale {
    pushRestPoint: (restPoint: RestPoint) => void;
    /** `origin` is where a descent began, so the lifter stood freely there. */
    pushDescent: (origin: RestPoint) => void;
    /** The lightest weight that stood freely on the plates, unless it is ambiguous. */
    getWeight: () => number | undefined;
}

const isStanding = ({ trajectory, radius, speedMps }: RestPoint): boolean =>
    radius === FULL_WINDOW_RADIUS &&
    speedMps <= MAX_STANDING_SPEED_MPS &&
    trajectory.history.getImbalance(trajectory.index) <= MAX_IMBALANCE;

/** Weighs the lifter during one stay on the platform. */
export const createBodyScale = (): BodyScale => {
    let weightN: number | undefined;
    let level: Trajectory | undefined;
    let hasDescended = false;
    let isAmbiguous = false;

    return {
        pushRestPoint: (restPoint) => {
            if (!isStanding(restPoint)) return;
            const { trajectory } = restPoint;
            if (!hasDescended) weightN ??= trajectory.weightN;
            if (
                !level ||
                getRelativeError(trajectory.weightN, level.weightN) > SAME_WEIGHT_TOLERANCE
            ) {
                level = trajectory;
            }
            if (weightN === undefined || trajectory.index - level.index < MIN_LEVEL_SAMPLES) return;

            if (weightN - trajectory.weightN > MAX_LEAN_N) weightN = trajectory.weightN;
            // A smaller loss is either a plate that was put away or a hand on the rack.
            if (getRelativeError(trajectory.weightN, weightN) <= SAME_WEIGHT_TOLERANCE) {
                isAmbiguous = false;
            } else if (trajectory.weightN < weightN && !hasDescended) isAmbiguous = true;
        },
        pushDescent: (origin) => {
            const isLighter =
                origin.trajectory.weightN < (weightN ?? Infinity) * (1 - SAME_WEIGHT_TOLERANCE);
            if (!hasDescended && isStanding(origin) && isLighter) {
                weightN = origin.trajectory.weightN;
                isAmbiguous = false;
            }
            hasDescended = true;
        },
        getWeight: () => (isAmbiguous ? undefined : weightN),
    };
};
