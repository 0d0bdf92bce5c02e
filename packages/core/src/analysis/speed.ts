import type { RepSpan } from '../contract';
import { getMean } from '../statistics';

/** The mean speed of the ascent, or `null` if the kiosk measured no displacement. */
export const getRepSpeedMps = ({ displacementM, bottomT, endT }: RepSpan): number | null =>
    typeof displacementM === 'number' && endT > bottomT
        ? (displacementM * 1000) / (endT - bottomT)
        : null;

export const getMeanSpeedMps = (reps: readonly RepSpan[]): number | null => {
    const speeds = reps.flatMap((rep) => getRepSpeedMps(rep) ?? []);
    return speeds.length === 0 ? null : getMean(speeds);
};
