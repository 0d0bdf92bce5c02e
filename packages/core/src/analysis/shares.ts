import type { Foot, SessionSet, Zones } from '../contract';
import { type FrameChannels, mapZones } from '../frames/channels';
import type { FrameRange } from '../frames/frame-ranges';
import { getFootLoads } from './foot-loads';

/** Where the load went during a set, a rep or one frame. A foot that was off has `null` shares. */
export type LoadDistribution = Pick<
    SessionSet,
    'meanShares' | 'leftMeanShares' | 'rightMeanShares' | 'leftShare'
>;

interface ShareSums extends Zones {
    sampleCount: number;
}

const sumShares = (
    channels: FrameChannels,
    foot: Foot,
    ranges: readonly FrameRange[],
): ShareSums => {
    const { [foot]: footSums, minOnFootSum } = getFootLoads(channels);
    const { toe: toes, heel: heels, inner: inners, outer: outers } = channels[foot];
    let toe = 0;
    let heel = 0;
    let inner = 0;
    let outer = 0;
    let sampleCount = 0;
    for (const { start, end } of ranges) {
        for (let index = start; index < end; index++) {
            const footSum = footSums[index];
            if (footSum < minOnFootSum) continue;
            toe += toes[index] / footSum;
            heel += heels[index] / footSum;
            inner += inners[index] / footSum;
            outer += outers[index] / footSum;
            sampleCount++;
        }
    }
    return { toe, heel, inner, outer, sampleCount };
};

const getMeanShares = (sums: ShareSums): Zones | null =>
    sums.sampleCount === 0 ? null : mapZones((zone) => sums[zone] / sums.sampleCount);

export const getLeftShare = (
    channels: FrameChannels,
    ranges: readonly FrameRange[],
): number | null => {
    const { left, right } = getFootLoads(channels);
    let leftTotal = 0;
    let rightTotal = 0;
    for (const { start, end } of ranges) {
        for (let index = start; index < end; index++) {
            leftTotal += left[index];
            rightTotal += right[index];
        }
    }
    return leftTotal + rightTotal === 0 ? null : leftTotal / (leftTotal + rightTotal);
};

export const getLoadDistribution = (
    channels: FrameChannels,
    ranges: readonly FrameRange[],
): LoadDistribution => {
    const left = sumShares(channels, 'left', ranges);
    const right = sumShares(channels, 'right', ranges);
    const sampleCount = Math.max(1, left.sampleCount + right.sampleCount);
    return {
        meanShares: mapZones((zone) => (left[zone] + right[zone]) / sampleCount),
        leftMeanShares: getMeanShares(left),
        rightMeanShares: getMeanShares(right),
        leftShare: getLeftShare(channels, ranges),
    };
};
