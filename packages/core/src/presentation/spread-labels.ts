import type { Interval } from './scale';

/** Moves label positions at least `minGap` apart and into `[min, max]`, keeping their order. */
export const spreadLabels = (
    positions: number[],
    minGap: number,
    [min, max]: Interval,
): number[] => {
    const sortedIndices = [...positions.keys()].sort(
        (first, second) => positions[first] - positions[second],
    );
    const spreadPositions = [...positions];
    let lowerBound = min;
    sortedIndices.forEach((index, rank) => {
        const upperBound = max - (positions.length - 1 - rank) * minGap;
        spreadPositions[index] = Math.min(upperBound, Math.max(lowerBound, positions[index]));
        lowerBound = spreadPositions[index] + minGap;
    });
    return spreadPositions;
};
