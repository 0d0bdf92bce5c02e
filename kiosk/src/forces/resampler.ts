import { FRAME_RATE_HZ } from '@solemap/core';

export const FRAME_INTERVAL_MS = 1000 / FRAME_RATE_HZ;

interface Resampler {
    pushSample: (timeMs: number, values: Float64Array) => void;
    /** Drops the incomplete frame, so that the next sample is not joined to the last. */
    reset: () => void;
}

/**
 * Emits the mean of the linearly interpolated input over the interval centered on each multiple of
 * FRAME_INTERVAL_MS. Unlike decimation, this preserves impulse. The emitted array is reused.
 */
export const createResampler = (
    channelCount: number,
    onFrame: (timeMs: number, means: Float64Array) => void,
): Resampler => {
    const lastValues = new Float64Array(channelCount);
    const integrals = new Float64Array(channelCount);
    let lastTimeMs = NaN;
    let frameTimeMs = 0;
    let coveredMs = 0;

    /** Integrates up to `untilMs` along the line toward the sample at `timeMs`. */
    const integrate = (untilMs: number, timeMs: number, values: Float64Array): void => {
        const durationMs = untilMs - lastTimeMs;
        const fraction = durationMs / (timeMs - lastTimeMs);
        for (let index = 0; index < channelCount; index++) {
            const start = lastValues[index];
            const end =
                untilMs === timeMs ? values[index] : start + (values[index] - start) * fraction;
            integrals[index] += ((start + end) / 2) * durationMs;
            lastValues[index] = end;
        }
        coveredMs += durationMs;
        lastTimeMs = untilMs;
    };

    const startFrame = (timeMs: number): void => {
        frameTimeMs = timeMs;
        coveredMs = 0;
        integrals.fill(0);
    };

    return {
        pushSample: (timeMs, values) => {
            if (Number.isNaN(lastTimeMs)) {
                startFrame(Math.round(timeMs / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS);
                lastValues.set(values);
                lastTimeMs = timeMs;
            }
            while (timeMs >= frameTimeMs + FRAME_INTERVAL_MS / 2) {
                integrate(frameTimeMs + FRAME_INTERVAL_MS / 2, timeMs, values);
                for (let index = 0; index < channelCount; index++) integrals[index] /= coveredMs;
                onFrame(frameTimeMs, integrals);
                startFrame(frameTimeMs + FRAME_INTERVAL_MS);
            }
            integrate(timeMs, timeMs, values);
        },
        reset: () => {
            lastTimeMs = NaN;
        },
    };
};
