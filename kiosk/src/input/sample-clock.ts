import { MS_PER_TIME_UNIT, type PlatformTime, SAMPLE_RATE_RANGE_HZ } from '../platform/platform';

/** The longest interval between two samples that is bridged by interpolation. */
export const MAX_GAP_MS = 500;
const MAX_FIRST_INTERVAL_MS = 2000 / SAMPLE_RATE_RANGE_HZ.min;
/** A longer jump is a clock that was set, not time that passed. */
const MAX_PAUSE_MS = 24 * 3600 * 1000;
const MAX_JITTER_SHARE = 0.25;
const COUNTER_MODULUS = 2 ** 32;

interface SampleClock {
    /** Whether `counter` is one usual interval after the last, and so needs no `nextCounter`. */
    isExpected: (counter: number) => boolean;
    /**
     * Returns a sample's time in ms since the first sample, which never decreases. `nextCounter` is
     * the following sample's time value, or NaN.
     */
    advanceTime: (counter: number, nextCounter: number) => number;
}

const createCounterClock = (msPerUnit: number): SampleClock => {
    let lastCounter: number | null = null;
    let elapsedUnits = 0;
    let lastStep = 0;

    /** Negative if the counter went back other than by wrapping. */
    const getStep = (from: number, to: number): number =>
        to < from && Math.abs(to + COUNTER_MODULUS - from) * msPerUnit <= MAX_GAP_MS
            ? to + COUNTER_MODULUS - from
            : to - from;
    const isWithin = (step: number, maxMs: number): boolean =>
        step >= 0 && step * msPerUnit <= maxMs;

    const advanceTime = (counter: number, nextCounter: number): number => {
        const nextStep = getStep(counter, nextCounter);
        if (lastCounter === null) {
            // A port opens in the middle of a line, so the first value may lack leading digits.
            lastCounter = isWithin(nextStep, MAX_FIRST_INTERVAL_MS) ? counter : Infinity;
            return 0;
        }

        let step = getStep(lastCounter, counter);
        const neighborStep = getStep(lastCounter, nextCounter);
        if (isWithin(neighborStep, MAX_GAP_MS) && (step < 0 || step > neighborStep)) {
            // The neighbors agree with each other, so this value is corrupt.
            step = neighborStep / 2;
            lastCounter += step;
        } else {
            // After a reboot, or a jump that the next value does not confirm, one interval passes.
            if (!isWithin(step, nextStep >= 0 ? MAX_PAUSE_MS : MAX_GAP_MS)) {
                step = isWithin(nextStep, MAX_GAP_MS) ? nextStep : lastStep;
            }
            lastCounter = counter;
        }
        if (isWithin(step, MAX_GAP_MS)) lastStep = step;
        elapsedUnits += step;
        return elapsedUnits * msPerUnit;
    };

    return {
        isExpected: (counter) =>
            lastCounter !== null &&
            Math.abs(getStep(lastCounter, counter) - lastStep) < lastStep * MAX_JITTER_SHARE,
        advanceTime,
    };
};

export const createSampleClock = (time: PlatformTime): SampleClock => {
    if ('column' in time) return createCounterClock(MS_PER_TIME_UNIT[time.unit]);
    let sampleIndex = 0;
    return {
        isExpected: () => true,
        advanceTime: () => (sampleIndex++ * 1000) / time.sampleRateHz,
    };
};
