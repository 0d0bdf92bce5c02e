import { countSamples } from './force-history';
import { findFirstIndex, findMinIndex } from './index-search';
import { getHeight, getRise, getVelocity, type Trajectory } from './trajectory';

/** A phase starts and ends where the speed passes this fraction of its peak. */
const BOUNDARY_SPEED_RATIO = 0.1;
/** Over a long pause, drift alone can exceed `BOUNDARY_SPEED_RATIO`. */
const PAUSE_SPEED_RATIO = 0.4;
/** A sticking point can be slower than that, but lies at least this far inside the travel. */
const CORE_MARGIN_RATIO = 0.2;

/** Longer than a period of whip or the steady sinking of a failed rep. Further from a rep, posture changes. */
export const UPRIGHT_SAMPLES = countSamples(0.7);
/** Breathing, whip and steps keep an upright lifter within this height. */
const MAX_STILL_RISE_M = 0.025;
/** The time that a movement takes to leave `MAX_STILL_RISE_M`. */
const MOVEMENT_ONSET_SAMPLES = countSamples(0.3);
/** The time in which the speed decays from a phase's boundary to 0. */
const PHASE_TAIL_SAMPLES = countSamples(0.1);
/** The same, as a fraction of a slow phase. */
const PHASE_TAIL_RATIO = 0.12;

export interface Span {
    startIndex: number;
    endIndex: number;
}

export interface Phase extends Span {
    peakIndex: number;
    peakSpeedMps: number;
}

/** Finds the descent or ascent between two turning points. `bounds` limits the result. */
export const findPhase = (
    trajectory: Trajectory,
    fromIndex: number,
    toIndex: number,
    bounds: Span = { startIndex: fromIndex, endIndex: toIndex },
): Phase => {
    const fromM = getHeight(trajectory, fromIndex);
    const travelM = getHeight(trajectory, toIndex) - fromM;
    const getProgress = (index: number): number => (getHeight(trajectory, index) - fromM) / travelM;
    const getSpeed = (index: number): number => Math.sign(travelM) * getVelocity(trajectory, index);
    const coreEndIndex = findFirstIndex(
        fromIndex,
        toIndex,
        (index) => getProgress(index) > 1 - CORE_MARGIN_RATIO,
    );
    const coreStartIndex = findFirstIndex(
        coreEndIndex,
        fromIndex,
        (index) => getProgress(index) < CORE_MARGIN_RATIO,
    );
    const peakIndex = findMinIndex(fromIndex, toIndex, (index) => -getSpeed(index));
    const peakSpeedMps = getSpeed(peakIndex);
    const isSlow = (index: number): boolean =>
        getSpeed(index) < BOUNDARY_SPEED_RATIO * peakSpeedMps;
    return {
        startIndex: findFirstIndex(coreStartIndex, bounds.startIndex, (index) => isSlow(index - 1)),
        endIndex: findFirstIndex(coreEndIndex, bounds.endIndex, (index) => isSlow(index + 1)),
        peakIndex,
        peakSpeedMps,
    };
};

/** The number of samples between a descent and an ascent, which excludes a sticking point. */
export const getPauseLength = (trajectory: Trajectory, descent: Phase, ascent: Phase): number => {
    const isFast = ({ peakIndex }: Phase, index: number): boolean =>
        getVelocity(trajectory, index) / getVelocity(trajectory, peakIndex) >= PAUSE_SPEED_RATIO;
    const { peakIndex } = ascent;
    const startIndex = findFirstIndex(
        descent.peakIndex,
        peakIndex,
        (index) => !isFast(descent, index),
    );
    return findFirstIndex(startIndex, peakIndex, (index) => isFast(ascent, index)) - startIndex;
};

/** Finds the time upright between a phase's boundary and `limitIndex`, on either side. It may be empty. */
export const findStillSpan = (
    trajectory: Trajectory,
    boundaryIndex: number,
    limitIndex: number,
    { phaseLength = 0, maxLength = UPRIGHT_SAMPLES } = {},
): Span => {
    const direction = Math.sign(limitIndex - boundaryIndex);
    const gapLength = Math.abs(limitIndex - boundaryIndex);
    const tailLength = Math.min(
        Math.max(PHASE_TAIL_SAMPLES, Math.round(PHASE_TAIL_RATIO * phaseLength)),
        gapLength >> 1,
    );
    const nearIndex = boundaryIndex + direction * tailLength;
    const searchLength = Math.min(gapLength - 2 * tailLength, maxLength + MOVEMENT_ONSET_SAMPLES);
    const exitIndex = findFirstIndex(
        nearIndex,
        nearIndex + direction * searchLength,
        (index) => Math.abs(getRise(trajectory, nearIndex, index)) > MAX_STILL_RISE_M,
    );
    const exitLength = Math.abs(exitIndex - nearIndex);
    const length =
        exitLength < searchLength
            ? Math.max(0, exitLength - MOVEMENT_ONSET_SAMPLES)
            : Math.min(exitLength, maxLength);
    const farIndex = nearIndex + direction * length;
    return { startIndex: Math.min(nearIndex, farIndex), endIndex: Math.max(nearIndex, farIndex) };
};

export const getCenterIndex = ({ startIndex, endIndex }: Span): number =>
    Math.floor((startIndex + endIndex) / 2);
