import { getFootLoads } from '../analysis/foot-loads';
import type { Foot, ZoneName } from '../contract';
import { type FrameChannels, mapZones } from '../frames/channels';

export type FootSelection = Foot | 'both';

/** One share per frame for each zone; `NaN` where no selected foot is on the platform. */
export type ShareSeries = Record<ZoneName, Float32Array>;

/** For `'both'`, a frame's share is the mean over the feet that are on the platform. */
export const getShareSeries = (channels: FrameChannels, selection: FootSelection): ShareSeries => {
    const { frameCount } = channels;
    const { left: leftSums, right: rightSums, minOnFootSum } = getFootLoads(channels);
    const minLeftSum = selection === 'right' ? Infinity : minOnFootSum;
    const minRightSum = selection === 'left' ? Infinity : minOnFootSum;
    return mapZones((zone) => {
        const left = channels.left[zone];
        const right = channels.right[zone];
        const shares = new Float32Array(frameCount);
        for (let index = 0; index < frameCount; index++) {
            let shareSum = 0;
            let footCount = 0;
            if (leftSums[index] >= minLeftSum) {
                shareSum += left[index] / leftSums[index];
                footCount++;
            }
            if (rightSums[index] >= minRightSum) {
                shareSum += right[index] / rightSums[index];
                footCount++;
            }
            shares[index] = shareSum / footCount;
        }
        return shares;
    });
};

/** The left share of each frame; `NaN` where both feet are off the platform. */
export const getLeftShareSeries = (channels: FrameChannels): Float32Array => {
    const { left, right, minOnFootSum } = getFootLoads(channels);
    const shares = new Float32Array(channels.frameCount);
    for (let index = 0; index < shares.length; index++) {
        const isLoaded = left[index] >= minOnFootSum || right[index] >= minOnFootSum;
        shares[index] = isLoaded ? left[index] / (left[index] + right[index]) : NaN;
    }
    return shares;
};
