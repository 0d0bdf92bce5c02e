import type { Point } from '../analysis/cog';
import type { FrameChannels } from '../frames/channels';
import { getFrameRange, type TimeSpan } from '../frames/frame-ranges';

/** Frames further apart than this are not joined: the platform dropped the stretch between. */
export const MAX_FRAME_GAP_MS = 200;

/**
 * Reduces `values` within `span` to the minimum and maximum of each of `columnCount` columns, so
 * that peaks survive. Returns polylines with `x` in milliseconds. `NaN` values and dropped stretches
 * separate polylines unless they lie within one column, which bounds the result by `columnCount`.
 */
export const downsampleSeries = (
    channels: FrameChannels,
    values: Float32Array,
    span: TimeSpan,
    columnCount: number,
): Point[][] => {
    const { t } = channels;
    const { start, end } = getFrameRange(channels, span);
    const columnMs = (span.endT - span.startT + 1) / Math.max(1, columnCount);
    const polylines: Point[][] = [];
    let previousIndex = -Infinity;
    let index = start;
    while (index < end) {
        if (Number.isNaN(values[index])) {
            index++;
            continue;
        }
        if (index - previousIndex > 1 || t[index] - t[previousIndex] > MAX_FRAME_GAP_MS) {
            polylines.push([]);
        }

        const columnIndex = Math.floor((t[index] - span.startT) / columnMs);
        const columnEndT = span.startT + (columnIndex + 1) * columnMs;
        let minIndex = index;
        let maxIndex = index;
        previousIndex = index;
        for (index++; index < end && t[index] < columnEndT; index++) {
            const value = values[index];
            if (Number.isNaN(value)) continue;
            if (value < values[minIndex]) minIndex = index;
            if (value >= values[maxIndex]) maxIndex = index;
            previousIndex = index;
        }

        const polyline = polylines[polylines.length - 1];
        const firstIndex = Math.min(minIndex, maxIndex);
        const lastIndex = Math.max(minIndex, maxIndex);
        polyline.push({ x: t[firstIndex], y: values[firstIndex] });
        if (lastIndex > firstIndex) polyline.push({ x: t[lastIndex], y: values[lastIndex] });
    }
    return polylines;
};
