import type { Foot, SetMetrics } from '../contract';
import { CHANNEL_SCALE, type FrameChannels } from '../frames/channels';
import type { FrameRange, TimeSpan } from '../frames/frame-ranges';
import { getFramePositionAt, interpolateValue } from '../frames/interpolation';

const ELLIPSE_COVERAGE = 0.95;

export interface Point {
    x: number;
    y: number;
}

/** Interpolates linearly between the two nearest frames, and clamps outside the frames. */
export const getCogAt = (channels: Omit<FrameChannels, Foot>, timeMs: number): Point => {
    'worklet';
    const position = getFramePositionAt(channels, timeMs);
    return {
        x: interpolateValue(channels.cogX, position) / CHANNEL_SCALE,
        y: interpolateValue(channels.cogY, position) / CHANNEL_SCALE,
    };
};

export const getCogShift = (channels: FrameChannels, { startT, endT }: TimeSpan): Point => {
    const start = getCogAt(channels, startT);
    const end = getCogAt(channels, endT);
    return { x: end.x - start.x, y: end.y - start.y };
};

export const getCogPathLength = (
    { cogX, cogY }: FrameChannels,
    { start, end }: FrameRange,
): number | null => {
    if (start === end) return null;
    let length = 0;
    for (let index = start + 1; index < end; index++) {
        const deltaX = cogX[index] - cogX[index - 1];
        const deltaY = cogY[index] - cogY[index - 1];
        length += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    }
    return length / CHANNEL_SCALE;
};

const getEllipseArea = (covarianceDeterminant: number, count: number): number => {
    // With 2 numerator degrees of freedom, the F quantile has a closed form.
    const fQuantile = ((count - 2) / 2) * ((1 - ELLIPSE_COVERAGE) ** (-2 / (count - 2)) - 1);
    const predictionFactor = (2 * (count - 1) * (count + 1)) / (count * (count - 2));
    return Math.PI * Math.sqrt(Math.max(0, covarianceDeterminant)) * fQuantile * predictionFactor;
};

export const getCogSpread = (
    { cogX, cogY }: FrameChannels,
    ranges: readonly FrameRange[],
): Pick<SetMetrics, 'cogRangeX' | 'cogRangeY' | 'cogEllipseArea'> => {
    let [minX, maxX, minY, maxY] = [Infinity, -Infinity, Infinity, -Infinity];
    // The sums are integers below 2^53, so a single pass is exact.
    let [count, sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0, 0];
    for (const { start, end } of ranges) {
        count += end - start;
        for (let index = start; index < end; index++) {
            const x = cogX[index];
            const y = cogY[index];
            if (x < minX) minX = x;
            if (x > maxX) maxX = x;
            if (y < minY) minY = y;
            if (y > maxY) maxY = y;
            sumX += x;
            sumY += y;
            sumXX += x * x;
            sumYY += y * y;
            sumXY += x * y;
        }
    }
    if (count === 0) return { cogRangeX: null, cogRangeY: null, cogEllipseArea: null };

    const getCovariance = (productSum: number, firstSum: number, secondSum: number): number =>
        (productSum - (firstSum / count) * secondSum) / (count - 1) / CHANNEL_SCALE ** 2;
    const determinant =
        getCovariance(sumXX, sumX, sumX) * getCovariance(sumYY, sumY, sumY) -
        getCovariance(sumXY, sumX, sumY) ** 2;
    return {
        cogRangeX: (maxX - minX) / CHANNEL_SCALE,
        cogRangeY: (maxY - minY) / CHANNEL_SCALE,
        cogEllipseArea: count < 3 ? null : getEllipseArea(determinant, count),
    };
};
