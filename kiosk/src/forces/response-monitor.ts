import { FRAME_RATE_HZ } from '@solemap/core';

import { estimateByPlane, estimateByRatio, type Neighbors } from './sensor-estimates';

const MAX_UNLOADED_N = 8;
const MIN_EXPECTED_N = 30;
const MIN_MISSED_FRAME_COUNT = FRAME_RATE_HZ / 2;

interface ResponseMonitor {
    pushFrame: (taredN: Float64Array) => void;
    isUnresponsive: (sensorIndex: number) => boolean;
}

/**
 * Finds a corner of a plate that reads no load while the other corners show that it has one. With a
 * broken wire the converter still adds noise, so the value is not constant.
 */
export const createResponseMonitor = (neighborLists: Neighbors[]): ResponseMonitor => {
    const missedFrameCounts = neighborLists.map(() => 0);
    return {
        pushFrame: (taredN) =>
            neighborLists.forEach((neighbors, index) => {
                if (Number.isNaN(taredN[index]) || Math.abs(taredN[index]) > MAX_UNLOADED_N) {
                    missedFrameCounts[index] = 0;
                } else if (
                    neighbors.diagonal.length === 1 &&
                    estimateByPlane(taredN, neighbors) > MIN_EXPECTED_N &&
                    estimateByRatio(taredN, neighbors) > MIN_EXPECTED_N
                ) {
                    missedFrameCounts[index]++;
                }
            }),
        isUnresponsive: (sensorIndex) => missedFrameCounts[sensorIndex] >= MIN_MISSED_FRAME_COUNT,
    };
};
