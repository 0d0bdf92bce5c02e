import { findEarlierLockout, findNextPull, findPull } from './find-pull';
import { findLowered, isDeadStop } from './floor-contact';
import { countSamples, SAMPLE_INTERVAL_S } from './force-history';
import { type MeasuredPull, measurePull, measurePulls } from './measure-pulls';
import type { Span } from './phases';
import {
    isRisingPastTop,
    isWeightReleased,
    MAX_STALL_RATIO,
    type MeasuredRep,
    MIN_DISPLACEMENT_M,
    type ProvisionalRep,
} from './reps';
import { createTrajectory, getHeight } from './trajectory';

/** The last pull is measured again at this interval while its lockout and lowering arrive. */
const MEASURE_INTERVAL_SAMPLES = countSamples(0.3);
const MEASURE_SAMPLES = countSamples(4);
/** A short estimate may be a sticking point, from which the lockout follows within this time. */
const REVISION_SAMPLES = countSamples(2);
const MIN_REVISION_COST = 0.2;
/** A lockout that turns out to lie within the lowering is retried at this fraction of its height. */
const LOCKOUT_RETRY_RATIO = 0.8;
/** Drift over a walk-out can mimic a pull that is shorter or slower than this. */
const MIN_DISTINCT_M = 0.22;
const MIN_DISTINCT_SPEED_MPS = 0.14;
/** A failed pull is back on the floor within this time of its peak speed. */
const MAX_SINKING_SAMPLES = countSamples(1);

/**
 * Unracking and then descending has the forces of a pull, up to the peak speed of the descent.
 * A first pull is therefore `tentative` until the bar comes down from the supposed lockout.
 */
type PullStatus = 'tentative' | 'confirmed' | 'refuted';

export interface PullCounter {
    readonly reps: readonly ProvisionalRep[];
    /** Omits a pull that is likely to turn out as failed. */
    getRepCount: () => number;
    getStatus: () => PullStatus;
    update: () => void;
    measureReps: (bounds: Span) => MeasuredRep[];
}

const classifyFirstPull = (
    { top }: ProvisionalRep,
    { lockout, displacementM, bottomIndex, endIndex }: MeasuredPull,
    isPullExpected: boolean,
): PullStatus => {
    if (isRisingPastTop(top) || displacementM < MIN_DISPLACEMENT_M) return 'refuted';
    const speedMps = displacementM / ((endIndex - bottomIndex) * SAMPLE_INTERVAL_S);
    const isDistinct =
        displacementM > MIN_DISTINCT_M && (isPullExpected || speedMps > MIN_DISTINCT_SPEED_MPS);
    const { lastIndex } = top.history;
    const isLowered = findLowered(lockout, displacementM, lastIndex) < lastIndex;
    return (isDistinct && isLowered) || isWeightReleased(lockout) ? 'confirmed' : 'tentative';
};

/** A bar that sinks steadily mimics the lockout of a lighter one, until the sinking is braked. */
const mayHaveFailed = ({ top, bottomIndex }: ProvisionalRep, previous: MeasuredPull): boolean => {
    const known = createTrajectory(top.history, bottomIndex, previous.lockout.weightN);
    return (
        top.history.lastIndex - top.index < MAX_SINKING_SAMPLES &&
        isDeadStop(previous.lockout, top) &&
        getHeight(known, top.index) < MAX_STALL_RATIO * previous.displacementM
    );
};

/** Counts the pulls of a set that begins with `firstPull`, and uses no sample before `firstIndex`. */
export const createPullCounter = (
    firstPull: ProvisionalRep,
    firstIndex: number,
    isPullExpected: boolean,
): PullCounter => {
    const { history } = firstPull.top;
    const reps: ProvisionalRep[] = [];
    const measured: MeasuredPull[] = [];
    let measuredIndex = 0;
    let status: PullStatus = 'tentative';

    const setPull = (repIndex: number, pull: ProvisionalRep): void => {
        measuredIndex = history.lastIndex;
        const bounds = { startIndex: firstIndex, endIndex: measuredIndex };
        reps[repIndex] = pull;
        measured[repIndex] = measurePull(pull, measured[repIndex - 1], bounds);
    };

    const findRep = (repIndex: number): ProvisionalRep | null =>
        repIndex === 0
            ? findPull(history, firstIndex)
            : findNextPull(measured[repIndex - 1].lockout, measured[0].displacementM);

    const reviseLastPull = (): void => {
        const repIndex = reps.length - 1;
        const last = reps[repIndex];
        const age = history.lastIndex - last.top.index;
        const revised =
            age <= REVISION_SAMPLES && last.cost > MIN_REVISION_COST && findRep(repIndex);
        if (revised && revised.bottomIndex < last.top.index && revised.cost < last.cost) {
            setPull(repIndex, revised);
        } else if (
            age <= MEASURE_SAMPLES &&
            history.lastIndex - measuredIndex >= MEASURE_INTERVAL_SAMPLES
        ) {
            setPull(repIndex, last);
        }
    };

    setPull(0, firstPull);
    return {
        reps,
        getRepCount: () => {
            const previous = measured.at(-2);
            return (
                reps.length - (previous && mayHaveFailed(reps[reps.length - 1], previous) ? 1 : 0)
            );
        },
        getStatus: () => status,
        update: () => {
            reviseLastPull();
            if (status === 'tentative') {
                const lowerM = LOCKOUT_RETRY_RATIO * reps[0].displacementM;
                const canRetry =
                    isPullExpected && lowerM >= MIN_DISTINCT_M && isRisingPastTop(reps[0].top);
                const earlier = canRetry && findEarlierLockout(reps[0], lowerM);
                if (earlier) setPull(0, earlier);
                status = classifyFirstPull(reps[0], measured[0], isPullExpected);
            } else if (reps.length > 1 && isRisingPastTop(reps[reps.length - 1].top)) {
                reps.pop();
                measured.pop();
            } else {
                const next = findRep(reps.length);
                if (next) setPull(reps.length, next);
            }
        },
        measureReps: (bounds) => measurePulls(reps, bounds),
    };
};
