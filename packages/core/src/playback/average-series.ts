import type { Point } from '../analysis/cog';
import type { RepSpan } from '../contract';
import type { FrameChannels } from '../frames/channels';
import { getFrameRange } from '../frames/frame-ranges';

/**
 * Reduces `values` to at most `maxPointCount` means, with `x` in milliseconds. Each mean covers
 * whole reps, since a fixed window would beat against their rhythm. `NaN` values are left out.
 */
export const averageSeries = (
    channels: FrameChannels,
    values: Float32Array,
    repBoundaries: readonly RepSpan[],
    maxPointCount: number,
): Point[] => {
    const groupSize = Math.ceil(repBoundaries.length / maxPointCount);
    const points: Point[] = [];
    for (let offset = 0; offset < repBoundaries.length; offset += groupSize) {
        const { startT } = repBoundaries[offset];
        const { endT } = repBoundaries[Math.min(offset + groupSize, repBoundaries.length) - 1];
        const { start, end } = getFrameRange(channels, { startT, endT });
        let sum = 0;
        let sampleCount = 0;
        for (let index = start; index < end; index++) {
            if (Number.isNaN(values[index])) continue;
            sum += values[index];
            sampleCount++;
        }
        if (sampleCount > 0) points.push({ x: (startT + endT) / 2, y: sum / sampleCount });
    }
    return points;
};
