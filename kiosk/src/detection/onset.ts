import { countSamples, type ForceHistory } from './force-history';
import { isWeightSupported } from './reps';
import { FULL_WINDOW_RADIUS, type RestPoint } from './rest-points';
import { getHeight, getVelocity } from './trajectory';

const MIN_AGE_SAMPLES = countSamples(0.8);
const MAX_AGE_SAMPLES = countSamples(2.6);

export const isDescending = (history: ForceHistory, restPoints: RestPoint[]): boolean => {
    const { lastIndex } = history;
    let voteCount = 0;
    let descentCount = 0;
    for (let position = restPoints.length - 1; position >= 0; position--) {
        const { trajectory, radius } = restPoints[position];
        const age = lastIndex - trajectory.index;
        if (age > MAX_AGE_SAMPLES) break;
        if (age < MIN_AGE_SAMPLES || radius < FULL_WINDOW_RADIUS) continue;
        voteCount++;
        const heightM = getHeight(trajectory, lastIndex);
        if (
            heightM < -0.11 &&
            heightM > -0.6 &&
            getVelocity(trajectory, lastIndex) < -0.09 &&
            isWeightSupported(history, trajectory.weightN)
        )
            descentCount++;
    }
    return descentCount >= 3 && descentCount >= 0.7 * voteCount;
};
