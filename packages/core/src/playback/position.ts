import type { Phase } from '../analysis/phases';
import type { RepSpan } from '../contract';

export interface RepPosition {
    repIndex: number;
    phase: Phase;
}

/**
 * Returns `null` between reps. The instant at which two reps touch belongs to the later one. It is
 * a binary search, because playback calls it on every animation frame.
 */
export const findRepAt = (repBoundaries: readonly RepSpan[], timeMs: number): RepSpan | null => {
    'worklet';
    let low = 0;
    let high = repBoundaries.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (repBoundaries[middle].startT <= timeMs) low = middle + 1;
        else high = middle;
    }
    return low > 0 && timeMs <= repBoundaries[low - 1].endT ? repBoundaries[low - 1] : null;
};

/** Returns `null` between reps. The descent includes `bottomT`. */
export const getRepPositionAt = (
    repBoundaries: readonly RepSpan[],
    timeMs: number,
): RepPosition | null => {
    const rep = findRepAt(repBoundaries, timeMs);
    if (!rep) return null;
    const isDescent = timeMs <= rep.bottomT && rep.bottomT > rep.startT;
    return { repIndex: rep.repIndex, phase: isDescent ? 'descent' : 'ascent' };
};
