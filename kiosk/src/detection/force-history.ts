import { FRAME_RATE_HZ } from '@solemap/core';

export const SAMPLE_INTERVAL_S = 1 / FRAME_RATE_HZ;
/** A power of two that exceeds the longest set plus the time for which it stays open. */
const CAPACITY = 2 ** 15;
const INDEX_MASK = CAPACITY - 1;

export const countSamples = (durationS: number): number => Math.round(durationS * FRAME_RATE_HZ);

/**
 * A ring buffer of the force's first and second running sums, from which any mean force, velocity
 * or height follows in constant time. Indexes count samples, and an impulse is in newton-samples.
 */
export class ForceHistory {
    lastIndex = -1;
    /** The number of samples in which the lifter stepped on: 0 if that preceded the input. */
    entryLength = 0;
    private lastForceN = 0;
    private readonly impulses = new Float64Array(CAPACITY);
    private readonly impulseSums = new Float64Array(CAPACITY);
    private readonly leftShares = new Float32Array(CAPACITY);

    pushForce(forceN: number, leftN: number): void {
        const previous = this.lastIndex & INDEX_MASK;
        const current = ++this.lastIndex & INDEX_MASK;
        const { impulses, impulseSums } = this;
        if (this.lastIndex === 0) {
            impulses[0] = impulseSums[0] = 0;
        } else {
            impulses[current] = impulses[previous] + (this.lastForceN + forceN) / 2;
            impulseSums[current] =
                impulseSums[previous] + (impulses[previous] + impulses[current]) / 2;
        }
        this.leftShares[current] = leftN / forceN;
        this.lastForceN = forceN;
    }

    clear(): void {
        this.lastIndex = -1;
        this.entryLength = 0;
    }

    getImpulse(index: number): number {
        return this.impulses[index & INDEX_MASK];
    }

    sumImpulses(fromIndex: number, toIndex: number): number {
        return this.impulseSums[toIndex & INDEX_MASK] - this.impulseSums[fromIndex & INDEX_MASK];
    }

    getMeanImpulse(fromIndex: number, toIndex: number): number {
        return this.sumImpulses(fromIndex, toIndex) / (toIndex - fromIndex);
    }

    getMeanForce(fromIndex: number, toIndex: number): number {
        return (this.getImpulse(toIndex) - this.getImpulse(fromIndex)) / (toIndex - fromIndex);
    }

    getRecentForce(sampleCount: number): number {
        return this.getMeanForce(Math.max(0, this.lastIndex - sampleCount), this.lastIndex);
    }

    /** 0 with equal force on both feet, and 0.5 on one foot. */
    getImbalance(index: number): number {
        return Math.abs(this.leftShares[index & INDEX_MASK] - 0.5);
    }
}
