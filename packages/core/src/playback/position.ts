import type { Phase } from '../analysis/phases';
import { getLoadDistribution, type LoadDistribution } from '../analysis/shares';
import type { RepSpan } from '../contract';
import type { FrameChannels } from '../frames/channels';

export interface RepPosition {
    repIndex: number;
    phase: Phase;
}

/** A binary search, because playback calls it on every animation frame. */
const countStartedReps = (repBoundaries: readonly RepSpan[], timeMs: number): number => {
    let low = 0;
    let high = repBoundaries.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (repBoundaries[middle].startT <= timeMs) low = middle + 1;
        else high = middle;
    }
    return low;
};

/**
 * Returns `null` between reps. The descent includes `bottomT`, and the instant at which two reps
 * touch belongs to the later one.
 */
export const getRepPositionAt = (
    repBoundaries: readonly RepSpan[],
    timeMs: number,
): RepPosition | null => {
    const rep = repBoundaries[countStartedReps(repBoundaries, timeMs) - 1];
    if (!rep || timeMs > rep.endT) return null;
    const isDescent = timeMs <= rep.bottomT && rep.bottomT > rep.startT;
    return { repIndex: rep.repIndex, phase: isDescent ? 'descent' : 'ascent' };
};

export const getFrameDistribution = (
    channels: FrameChannels,
    frameIndex: number,
): LoadDistribution => getLoadDistribution(channels, [{ start: frameIndex, end: frameIndex + 1 }]);
