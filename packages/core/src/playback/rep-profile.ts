import type { Point } from '../analysis/cog';
import type { RepSpan } from '../contract';
import type { FrameChannels } from '../frames/channels';
import { getFramePositionAt, interpolateValue } from '../frames/interpolation';
import { getMean } from '../statistics';
import { MAX_FRAME_GAP_MS } from './downsample-series';

const PHASE_STEP_COUNT = 20;

/** The progress of each sample of a profile: 0 at a rep's start, 1 at its bottom, 2 at its end. */
export const PROFILE_PROGRESS = Array.from(
    { length: 2 * PHASE_STEP_COUNT + 1 },
    (_, index) => index / PHASE_STEP_COUNT,
);

/** A value at each of `PROFILE_PROGRESS`; `NaN` where there is no measurement. */
export type RepProfile = number[];

/** `timeMs` must lie within `rep`. */
export const getRepProgress = ({ startT, bottomT, endT }: RepSpan, timeMs: number): number => {
    'worklet';
    if (timeMs === bottomT) return 1;
    return 1 + (timeMs - bottomT) / (timeMs < bottomT ? bottomT - startT : endT - bottomT);
};

export const getRepTimeMs = ({ startT, bottomT, endT }: RepSpan, progress: number): number => {
    'worklet';
    return bottomT + (progress - 1) * (progress < 1 ? bottomT - startT : endT - bottomT);
};

/** Samples the per-frame `values` so that reps of any length line up phase by phase. */
export const getRepProfile = (
    channels: FrameChannels,
    values: Float32Array,
    rep: RepSpan,
): RepProfile =>
    PROFILE_PROGRESS.map((progress) => {
        const timeMs = getRepTimeMs(rep, progress);
        const position = getFramePositionAt(channels, timeMs);
        const gapMs = channels.t[Math.ceil(position)] - channels.t[Math.floor(position)];
        const isPhaseMissing = progress !== 1 && timeMs === rep.bottomT;
        return isPhaseMissing || gapMs > MAX_FRAME_GAP_MS
            ? NaN
            : interpolateValue(values, position);
    });

export const getMeanProfile = (profiles: readonly RepProfile[]): RepProfile =>
    PROFILE_PROGRESS.map((_, index) =>
        getMean(profiles.map((profile) => profile[index]).filter(Number.isFinite)),
    );

/** A rep from time 0 whose phases last the mean of the `reps` that have them. */
export const getAverageRep = (reps: readonly RepSpan[]): RepSpan => {
    const [descentMs, ascentMs] = [
        reps.map((rep) => rep.bottomT - rep.startT),
        reps.map((rep) => rep.endT - rep.bottomT),
    ].map((durations) => getMean(durations.filter((durationMs) => durationMs > 0)) || 0);
    return { repIndex: 0, startT: 0, bottomT: descentMs, endT: descentMs + ascentMs };
};

/** Splits `profile` at its gaps into polylines whose `x` is a time within `rep`. */
export const toProfilePolylines = (profile: RepProfile, rep: RepSpan): Point[][] => {
    const polylines: Point[][] = [];
    profile.forEach((y, index) => {
        if (Number.isNaN(y)) return;
        if (!Number.isFinite(profile[index - 1])) polylines.push([]);
        polylines[polylines.length - 1].push({ x: getRepTimeMs(rep, PROFILE_PROGRESS[index]), y });
    });
    return polylines;
};
