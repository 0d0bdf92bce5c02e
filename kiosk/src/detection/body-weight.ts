import { GRAVITY_MPS2 } from './gravity';
import { FULL_WINDOW_RADIUS, type RestPoint } from './rest-points';

/** Free standing sways less than this. Hands on a bar or a rack rarely do. */
const MAX_STANDING_SPEED_MPS = 0.02;
/** With less than a fifth of the force on one plate, that foot may be on the floor. */
const MAX_IMBALANCE = 0.3;

export const isStanding = ({ trajectory, radius, speedMps }: RestPoint): boolean =>
    radius === FULL_WINDOW_RADIUS &&
    speedMps <= MAX_STANDING_SPEED_MPS &&
    trajectory.history.getImbalance(trajectory.index) <= MAX_IMBALANCE;
