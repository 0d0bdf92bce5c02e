import type { Point } from '../analysis/cog';
import { getFootLoads } from '../analysis/foot-loads';
import type { LoadDistribution } from '../analysis/shares';
import type { Frame, Zones } from '../contract';
import { CHANNEL_SCALE, type FrameChannels, mapZones, type ZoneChannels } from '../frames/channels';
import { getFramePositionAt, interpolateValue } from '../frames/interpolation';

/** What a pair of soles shows: one instant, or means, which have no `cog`. */
export interface SoleFrame extends Omit<LoadDistribution, 'meanShares'> {
    cog?: Point;
}

const toShares = ({ toe, heel, inner, outer }: Zones, sum: number): Zones => {
    'worklet';
    return { toe: toe / sum, heel: heel / sum, inner: inner / sum, outer: outer / sum };
};

/** A foot whose zones add up to less than `minOnFootSum`, which must be positive, is off. */
export const toSoleFrame = (frame: Omit<Frame, 't'>, minOnFootSum: number): SoleFrame => {
    'worklet';
    const { left, right } = frame;
    const leftSum = left.toe + left.heel + left.inner + left.outer;
    const rightSum = right.toe + right.heel + right.inner + right.outer;
    return {
        leftMeanShares: leftSum < minOnFootSum ? null : toShares(left, leftSum),
        rightMeanShares: rightSum < minOnFootSum ? null : toShares(right, rightSum),
        leftShare: leftSum + rightSum === 0 ? null : leftSum / (leftSum + rightSum),
        cog: leftSum + rightSum === 0 ? undefined : { x: frame.cogX, y: frame.cogY },
    };
};

const interpolateZones = (zones: ZoneChannels, position: number): Zones => {
    'worklet';
    return {
        toe: interpolateValue(zones.toe, position),
        heel: interpolateValue(zones.heel, position),
        inner: interpolateValue(zones.inner, position),
        outer: interpolateValue(zones.outer, position),
    };
};

/** Returns a worklet that interpolates between frames, so that slow playback moves smoothly. */
export const createSoleFrameReader = (channels: FrameChannels): ((timeMs: number) => SoleFrame) => {
    const { minOnFootSum } = getFootLoads(channels);
    // Channels are views of one buffer, all of which a worklet would copy for each view.
    const times = { t: channels.t.slice(), frameCount: channels.frameCount };
    const left = mapZones((zone) => channels.left[zone].slice());
    const right = mapZones((zone) => channels.right[zone].slice());
    const cogX = channels.cogX.slice();
    const cogY = channels.cogY.slice();

    return (timeMs) => {
        'worklet';
        const position = getFramePositionAt(times, timeMs);
        const frame = {
            left: interpolateZones(left, position),
            right: interpolateZones(right, position),
            cogX: interpolateValue(cogX, position) / CHANNEL_SCALE,
            cogY: interpolateValue(cogY, position) / CHANNEL_SCALE,
        };
        return toSoleFrame(frame, minOnFootSum);
    };
};
