import { SAMPLE_RATE_RANGE_HZ } from '../platform/platform';
import type { InputProblem } from './input-problem';

/** A converter's oscillator is a few percent off its nominal rate. */
const RATE_TOLERANCE = 0.05;
const MIN_RATE_HZ = SAMPLE_RATE_RANGE_HZ.min * (1 - RATE_TOLERANCE);
const MAX_RATE_HZ = SAMPLE_RATE_RANGE_HZ.max * (1 + RATE_TOLERANCE);

const MIN_LONG_INTERVAL_SHARE = 0.75;
const WINDOW_MS = 1000;
const WINDOW_INTERVAL_COUNT = { min: 12, max: 2 * SAMPLE_RATE_RANGE_HZ.max };

interface RateMonitor {
    pushInterval: (intervalMs: number) => void;
    /** Evaluates the incomplete last window. */
    flush: () => void;
}

export const findRateProblem = (exactRateHz: number): InputProblem | null => {
    const rateHz = Number(exactRateHz.toPrecision(2));
    if (exactRateHz < MIN_RATE_HZ) {
        return { kind: 'rateTooLow', rateHz, minRateHz: SAMPLE_RATE_RANGE_HZ.min };
    }
    return exactRateHz > MAX_RATE_HZ
        ? { kind: 'rateTooHigh', rateHz, maxRateHz: SAMPLE_RATE_RANGE_HZ.max }
        : null;
};

/** Calls `onResult` for about each second of samples. */
export const createRateMonitor = (
    onResult: (problem: InputProblem | null) => void,
): RateMonitor => {
    let [count, durationMs, longCount, longDurationMs] = [0, 0, 0, 0];

    const flush = (): void => {
        if (count < WINDOW_INTERVAL_COUNT.min) return;
        const meanRateHz = (count * 1000) / Math.max(durationMs, 1);
        // A slow converter lengthens nearly every interval. Dropped lines and jitter lengthen some.
        const isSlow = meanRateHz < MIN_RATE_HZ && longCount >= count * MIN_LONG_INTERVAL_SHARE;
        const rateHz = isSlow
            ? (longCount * 1000) / longDurationMs
            : Math.max(meanRateHz, MIN_RATE_HZ);
        onResult(findRateProblem(rateHz));
        [count, durationMs, longCount, longDurationMs] = [0, 0, 0, 0];
    };

    return {
        pushInterval: (intervalMs) => {
            count++;
            durationMs += intervalMs;
            if (intervalMs > 1000 / MIN_RATE_HZ) {
                longCount++;
                longDurationMs += intervalMs;
            }
            if (durationMs >= WINDOW_MS || count >= WINDOW_INTERVAL_COUNT.max) flush();
        },
        flush,
    };
};
