import { MIN_OCCUPIED_N } from '../forces/tare';
import { countSamples, ForceHistory } from './force-history';
import { createSetTracker, type SetDetectorOptions, type SetTracker } from './set-tracker';

/** Stepping on raises the force as taking a load does. */
const STEP_ON_SAMPLES = countSamples(1);
/** Longer than any jump's flight. */
const STEP_OFF_SAMPLES = countSamples(0.8);
/** A day, after which the running sums of a load left on the plates start to lose precision. */
const MAX_STAY_SAMPLES = countSamples(24 * 3600);

/** Tared forces on a uniform 50 Hz grid, each the mean over the 20 ms centered on `timeMs`. */
interface ForceSample {
    timeMs: number;
    totalN: number;
    leftN: number;
}

interface SetDetector {
    pushSample: (sample: ForceSample) => void;
    /** Ends any open set and resets the detector, so the next sample may follow a gap. */
    finishSet: () => void;
}

/** Finds sets and reps in the vertical force as its samples arrive. It reads no clock. */
export const createSetDetector = (options: SetDetectorOptions): SetDetector => {
    const history = new ForceHistory();
    let tracker: SetTracker | null = null;
    let emptySampleCount = 0;

    const finishSet = (): void => {
        tracker?.finishSet();
        tracker = null;
        history.clear();
    };

    return {
        finishSet,
        pushSample: ({ timeMs, totalN, leftN }) => {
            emptySampleCount = totalN >= MIN_OCCUPIED_N ? 0 : emptySampleCount + 1;
            if (!tracker && emptySampleCount > 0) {
                history.entryLength = STEP_ON_SAMPLES;
                return;
            }
            tracker ??= createSetTracker(history, timeMs, options);
            history.pushForce(totalN, leftN);
            tracker.update(totalN);
            if (emptySampleCount > STEP_OFF_SAMPLES || history.lastIndex > MAX_STAY_SAMPLES) {
                finishSet();
            }
        },
    };
};
