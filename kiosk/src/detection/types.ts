import type { Exercise } from '@solemap/core';

/** Tared forces on a uniform 50 Hz grid, each the mean over the 20 ms centered on `timeMs`. */
export interface ForceSample {
    timeMs: number;
    totalN: number;
    leftN: number;
    rightN: number;
    copXMm: number;
    copYMm: number;
}

/** Times are sample times. `startMs` equals `bottomMs` in a pull that no lowering precedes. */
export interface DetectedRep {
    startMs: number;
    bottomMs: number;
    endMs: number;
    /** The rise of the center of gravity of lifter and bar. */
    displacementM: number;
}

export interface DetectedSet {
    startMs: number;
    endMs: number;
    reps: DetectedRep[];
    systemMassKg: number;
    /** Undefined unless the lifter stood on the platform without the load. */
    bodyMassKg: number | undefined;
}

/**
 * `setStarted` is followed by any number of `repCounted`, then by `setCanceled` or `setEnded`.
 * `repCount` is provisional: it falls again if a rep turns out to have failed.
 */
export type DetectorEvent =
    | { type: 'setStarted'; startMs: number }
    | { type: 'repCounted'; repCount: number }
    | { type: 'setCanceled' }
    | ({ type: 'setEnded' } & DetectedSet);

export interface SetDetectorOptions {
    getExercise: () => Exercise;
    onEvent: (event: DetectorEvent) => void;
}

export interface SetDetector {
    pushSample: (sample: ForceSample) => void;
    /** Ends any open set and resets the detector, so the next sample may follow a gap. */
    finishSet: () => void;
}

/** How much frame history a consumer needs when `setStarted` arrives. */
export const MAX_START_DELAY_MS = 20_000;
