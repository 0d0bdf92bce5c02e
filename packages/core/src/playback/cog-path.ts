import { getCogAt, type Point } from '../analysis/cog';
import { getPhaseSpan, type Phase, PHASES } from '../analysis/phases';
import type { RepSpan } from '../contract';
import { CHANNEL_SCALE, type FrameChannels } from '../frames/channels';
import { getFrameRange, type TimeSpan } from '../frames/frame-ranges';

/** Half the side of the plotted square, in platform units. */
const COG_ZOOM_STEPS = [0.15, 0.2, 0.25, 0.3, 0.4, 0.5, 0.6, 0.75, 1];

export interface CogSegment {
    phase: Phase | 'rest';
    /** `null` for the rest between two reps. */
    repIndex: number | null;
    points: Point[];
}

const listCogPoints = (channels: FrameChannels, span: TimeSpan, minDistance: number): Point[] => {
    const { cogX, cogY } = channels;
    const { start, end } = getFrameRange(channels, {
        startT: span.startT + 1,
        endT: span.endT - 1,
    });
    let previous = getCogAt(channels, span.startT);
    const points = [previous];
    for (let index = start; index < end; index++) {
        const x = cogX[index] / CHANNEL_SCALE;
        const y = cogY[index] / CHANNEL_SCALE;
        const deltaX = x - previous.x;
        const deltaY = y - previous.y;
        if (deltaX * deltaX + deltaY * deltaY < minDistance * minDistance) continue;
        previous = { x, y };
        points.push(previous);
    }
    points.push(getCogAt(channels, span.endT));
    return points;
};

/**
 * Splits the COG path from the first rep's start to the last rep's end into segments that meet
 * exactly at the phase boundaries. A point within `minDistance` platform units of the previous one
 * is left out.
 */
export const getCogSegments = (
    channels: FrameChannels,
    repBoundaries: readonly RepSpan[],
    minDistance = 0,
): CogSegment[] =>
    repBoundaries.flatMap((rep, index) => {
        const segments = PHASES.flatMap((phase): CogSegment[] => {
            const span = getPhaseSpan(rep, phase);
            if (!span) return [];
            return [
                {
                    phase,
                    repIndex: rep.repIndex,
                    points: listCogPoints(channels, span, minDistance),
                },
            ];
        });
        const restSpan = { startT: rep.endT, endT: repBoundaries[index + 1]?.startT ?? rep.endT };
        if (restSpan.endT > restSpan.startT) {
            const points = listCogPoints(channels, restSpan, minDistance);
            segments.push({ phase: 'rest', repIndex: null, points });
        }
        return segments;
    });

/** Returns the smallest step whose square, centered on the origin, holds every point. */
export const getCogZoomStep = (segments: readonly CogSegment[]): number => {
    let extent = 0;
    for (const { points } of segments) {
        for (const { x, y } of points) extent = Math.max(extent, Math.abs(x), Math.abs(y));
    }
    return COG_ZOOM_STEPS.find((step) => step >= extent) ?? 1;
};
