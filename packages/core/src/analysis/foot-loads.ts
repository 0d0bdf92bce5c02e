import type { Foot } from '../contract';
import type { FrameChannels, ZoneChannels } from '../frames/channels';

const FOOT_OFF_PERCENT_OF_PEAK = 2;

/** Each foot's zone sum per frame, in channel units. */
interface FootLoads extends Record<Foot, Int32Array> {
    /** A foot whose sum is below this is off the platform. */
    minOnFootSum: number;
}

// Playback reads the loads on every animation frame.
const footLoadsCache = new WeakMap<FrameChannels, FootLoads>();

const sumZones = ({
    toe,
    heel,
    inner,
    outer,
}: ZoneChannels): { sums: Int32Array; peak: number } => {
    const frameCount = toe.length;
    const sums = new Int32Array(frameCount);
    let peak = 0;
    for (let index = 0; index < frameCount; index++) {
        const sum = toe[index] + heel[index] + inner[index] + outer[index];
        sums[index] = sum;
        if (sum > peak) peak = sum;
    }
    return { sums, peak };
};

export const getFootLoads = (channels: FrameChannels): FootLoads => {
    const cachedLoads = footLoadsCache.get(channels);
    if (cachedLoads) return cachedLoads;

    const left = sumZones(channels.left);
    const right = sumZones(channels.right);
    const peak = Math.max(left.peak, right.peak);
    const minOnFootSum = Math.max(1, Math.ceil((peak * FOOT_OFF_PERCENT_OF_PEAK) / 100));
    const loads = { left: left.sums, right: right.sums, minOnFootSum };
    footLoadsCache.set(channels, loads);
    return loads;
};
