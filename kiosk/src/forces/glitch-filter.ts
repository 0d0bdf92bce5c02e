import type { PlatformSensor } from '../platform/platform';
import { isErrorValue } from './raw-values';

const MIN_SPIKE_N = 15;
/** After a real impact the force does not return to its previous value within one sample. */
const MIN_SPIKE_TO_TREND_RATIO = 4;

interface GlitchFilter {
    pushSample: (timeMs: number, values: number[]) => void;
    /** Emits the delayed sample and forgets the history. */
    flush: () => void;
}

/** `previous` and `next` are NaN at the ends of the input. */
const repairValue = (previous: number, value: number, next: number, minSpike: number): number => {
    if (value === previous || value === next) return value;
    if (Number.isNaN(previous + next)) {
        if (!isErrorValue(value)) return value;
        return Number.isNaN(previous) ? next : previous;
    }
    if (isErrorValue(value) && (isErrorValue(previous) || isErrorValue(next))) return previous;
    const mean = (previous + next) / 2;
    const threshold = Math.max(minSpike, MIN_SPIKE_TO_TREND_RATIO * Math.abs(next - previous));
    return isErrorValue(value) || Math.abs(value - mean) > threshold ? mean : value;
};

/**
 * Replaces a value that is wrong for one sample, such as a failed conversion or a number that lost
 * digits, by the mean of its neighbors. It delays the samples by one, and modifies them in place.
 */
export const createGlitchFilter = (
    sensors: PlatformSensor[],
    onSample: (timeMs: number, values: readonly number[]) => void,
): GlitchFilter => {
    const minSpikes = sensors.map(({ newtonsPerUnit }) => MIN_SPIKE_N / Math.abs(newtonsPerUnit));
    let previous: number[] | undefined;
    let current: number[] | undefined;
    let currentTimeMs = 0;

    const advance = (next: number[] | undefined): void => {
        if (current) {
            for (let index = 0; index < current.length; index++) {
                current[index] = repairValue(
                    previous ? previous[index] : NaN,
                    current[index],
                    next ? next[index] : NaN,
                    minSpikes[index],
                );
            }
            onSample(currentTimeMs, current);
        }
        previous = next && current;
        current = next;
    };

    return {
        pushSample: (timeMs, values) => {
            advance(values);
            currentTimeMs = timeMs;
        },
        flush: () => advance(undefined),
    };
};
