import { type Foot, type Frame, type ZoneName, type Zones } from '../contract';
import type { FrameRange } from './frame-ranges';

/** A zone or COG value of 1 is stored as this integer, for a resolution of 0.0001. */
export const CHANNEL_SCALE = 10_000;
export const CHANNEL_COUNT = 11;

export type ZoneChannels = Record<ZoneName, Int32Array>;

/** A set's frames by column, immutable once filled. `t` is in milliseconds and increases. */
export interface FrameChannels extends Record<Foot, ZoneChannels> {
    frameCount: number;
    t: Int32Array;
    cogX: Int32Array;
    cogY: Int32Array;
}

export const mapZones = <Value>(getValue: (zone: ZoneName) => Value): Record<ZoneName, Value> => ({
    toe: getValue('toe'),
    heel: getValue('heel'),
    inner: getValue('inner'),
    outer: getValue('outer'),
});

export const allocateFrameChannels = (frameCount: number): FrameChannels => {
    const buffer = new Int32Array(frameCount * CHANNEL_COUNT);
    let offset = 0;
    const allocateChannel = (): Int32Array => buffer.subarray(offset, (offset += frameCount));
    return {
        frameCount,
        t: allocateChannel(),
        left: mapZones(allocateChannel),
        right: mapZones(allocateChannel),
        cogX: allocateChannel(),
        cogY: allocateChannel(),
    };
};

const writeZones = (channels: ZoneChannels, index: number, zones: Zones): void => {
    channels.toe[index] = Math.round(zones.toe * CHANNEL_SCALE);
    channels.heel[index] = Math.round(zones.heel * CHANNEL_SCALE);
    channels.inner[index] = Math.round(zones.inner * CHANNEL_SCALE);
    channels.outer[index] = Math.round(zones.outer * CHANNEL_SCALE);
};

const readZones = (channels: ZoneChannels, index: number): Zones => ({
    toe: channels.toe[index] / CHANNEL_SCALE,
    heel: channels.heel[index] / CHANNEL_SCALE,
    inner: channels.inner[index] / CHANNEL_SCALE,
    outer: channels.outer[index] / CHANNEL_SCALE,
});

export const toFrameChannels = (frames: readonly Frame[]): FrameChannels => {
    const channels = allocateFrameChannels(frames.length);
    const { t, left, right, cogX, cogY } = channels;
    for (let index = 0; index < frames.length; index++) {
        const frame = frames[index];
        t[index] = frame.t;
        writeZones(left, index, frame.left);
        writeZones(right, index, frame.right);
        cogX[index] = Math.round(frame.cogX * CHANNEL_SCALE);
        cogY[index] = Math.round(frame.cogY * CHANNEL_SCALE);
    }
    return channels;
};

export const toFrames = (
    { t, left, right, cogX, cogY }: FrameChannels,
    { start, end }: FrameRange = { start: 0, end: t.length },
): Frame[] =>
    Array.from(t.subarray(start, end), (time, offset) => ({
        t: time,
        left: readZones(left, start + offset),
        right: readZones(right, start + offset),
        cogX: cogX[start + offset] / CHANNEL_SCALE,
        cogY: cogY[start + offset] / CHANNEL_SCALE,
    }));
