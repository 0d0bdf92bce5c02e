import { clampValue, getMean } from '@solemap/core';

import type { LoadProfile } from './patterns';
import type { Random } from './random';
import type { Timeline } from './timeline';

export interface Posture {
    /** Vertical force relative to standing still. */
    force: number;
    leftShare: number;
    /** Log-scale transfer of load from the heel to the toes. */
    forwardLean: number;
    /** Log-scale transfer of load from the outer edge to the inner edge. */
    inwardRoll: number;
}

interface Keyframe extends Posture {
    t: number;
}

/** Returns offsets with a mean of exactly 0, so that scatter leaves the set's means unchanged. */
const drawCenteredOffsets = (
    random: Random,
    count: number,
    standardDeviation: number,
): number[] => {
    const offsets = Array.from({ length: count }, () => random.drawGaussian(standardDeviation));
    const mean = getMean(offsets);
    return offsets.map((offset) => offset - mean);
};

const generateKeyframes = (
    random: Random,
    timeline: Timeline,
    profile: LoadProfile,
): Keyframe[] => {
    const repCount = timeline.repBoundaries.length;
    const leanOffsets = drawCenteredOffsets(random, repCount, 0.11);
    const balanceOffsets = drawCenteredOffsets(random, repCount, 0.006);
    const meanExcursion = random.drawUniform(-0.25, 0.45);

    const repKeyframes = timeline.repBoundaries.flatMap(({ startT, bottomT, endT }, index) => {
        const progress = repCount === 1 ? 0 : index / (repCount - 1) - 0.5;
        const leftShare =
            profile.leftShare + profile.leftShareDrift * progress + balanceOffsets[index];
        const leanExcursion = meanExcursion + random.drawGaussian(0.12);
        const balanceExcursion = random.drawGaussian(0.01);
        /** `depth` is −1 when standing and 1 at the bottom. */
        const createKeyframe = (t: number, depth: number, force: number, lean = 0): Keyframe => ({
            t,
            force,
            leftShare: leftShare + balanceExcursion * depth,
            forwardLean: leanOffsets[index] + leanExcursion * depth + lean,
            inwardRoll: 0.25 * depth,
        });
        const lockout = createKeyframe(endT, -1, 0.92);
        if (startT === bottomT) {
            const peakPull = createKeyframe(bottomT + 0.4 * (endT - bottomT), 0.2, 1.2, -0.15);
            return [createKeyframe(bottomT, 1, 0.6, 0.35), peakPull, lockout];
        }
        return [
            createKeyframe(startT, -1, 0.9),
            createKeyframe(startT + 0.4 * (bottomT - startT), -0.2, 0.82, -0.25),
            createKeyframe(bottomT, 1, 1.35),
            createKeyframe(bottomT + 0.6 * (endT - bottomT), -0.2, 0.95, 0.25),
            lockout,
        ];
    });
    const standing = { force: 1, leftShare: profile.leftShare, forwardLean: 0, inwardRoll: -0.25 };
    return [{ ...standing, t: 0 }, ...repKeyframes, { ...standing, t: timeline.durationMs }];
};

/** Returns postural sway over time: a sum of sinusoids from 0.5 to 1.8 Hz. */
export const createSway = (random: Random, amplitude: number): ((timeMs: number) => number) => {
    const waves = Array.from({ length: 3 }, () => ({
        radiansPerMs: (2 * Math.PI * random.drawUniform(0.5, 1.8)) / 1000,
        phase: random.drawUniform(0, 2 * Math.PI),
    }));
    return (timeMs) =>
        (amplitude / waves.length) *
        waves.reduce((sum, wave) => sum + Math.sin(wave.radiansPerMs * timeMs + wave.phase), 0);
};

const interpolateValue = (from: number, to: number, weight: number): number =>
    from + (to - from) * weight;

/** Returns the lifter's posture over time. Calls must come in order of `timeMs`. */
export const createMotion = (
    random: Random,
    timeline: Timeline,
    profile: LoadProfile,
): ((timeMs: number) => Posture) => {
    const keyframes = generateKeyframes(random, timeline, profile);
    const getBalanceSway = createSway(random, 0.018);
    let index = 0;
    return (timeMs) => {
        while (index < keyframes.length - 2 && keyframes[index + 1].t <= timeMs) index++;
        const [from, to] = [keyframes[index], keyframes[index + 1]];
        const fraction = clampValue((timeMs - from.t) / Math.max(1, to.t - from.t), 0, 1);
        const weight = (1 - Math.cos(Math.PI * fraction)) / 2;
        return {
            force: interpolateValue(from.force, to.force, weight),
            leftShare:
                interpolateValue(from.leftShare, to.leftShare, weight) + getBalanceSway(timeMs),
            forwardLean: interpolateValue(from.forwardLean, to.forwardLean, weight),
            inwardRoll: interpolateValue(from.inwardRoll, to.inwardRoll, weight),
        };
    };
};
