import { FEET, type Frame, ZONE_NAMES, type Zones } from '../contract';
import { clampValue } from '../statistics';

/** The index of each is its byte on the wire. */
const ACTIVITIES = ['empty', 'standing', 'lifting'] as const;

export interface LiveFrame extends Omit<Frame, 't'> {
    activity: (typeof ACTIVITIES)[number];
    repCount: number;
}

export const LIVE_FRAME_BYTE_COUNT = 12;

const MAX_BYTE = 255;
const COG_SCALE = 127;

const encodeCog = (value: number): number => Math.round((clampValue(value, -1, 1) + 1) * COG_SCALE);
const decodeCog = (byte: number): number => Math.min(byte / COG_SCALE - 1, 1);

/** Only the ratios between zones are drawn, so they are scaled to fill a byte. */
export const encodeLiveFrame = (frame: LiveFrame): Uint8Array<ArrayBuffer> => {
    const loads = FEET.flatMap((foot) => ZONE_NAMES.map((zone) => frame[foot][zone]));
    const peakLoad = Math.max(...loads) || 1;
    return Uint8Array.of(
        ACTIVITIES.indexOf(frame.activity),
        Math.min(frame.repCount, MAX_BYTE),
        ...loads.map((load) => Math.round((load / peakLoad) * MAX_BYTE)),
        encodeCog(frame.cogX),
        encodeCog(frame.cogY),
    );
};

const decodeZones = (bytes: Uint8Array, offset: number): Zones => ({
    toe: bytes[offset] / MAX_BYTE,
    heel: bytes[offset + 1] / MAX_BYTE,
    inner: bytes[offset + 2] / MAX_BYTE,
    outer: bytes[offset + 3] / MAX_BYTE,
});

/** Returns `null` for a message that is no frame. Bytes that a later version appends are ignored. */
export const decodeLiveFrame = (bytes: Uint8Array): LiveFrame | null =>
    bytes.length < LIVE_FRAME_BYTE_COUNT || bytes[0] >= ACTIVITIES.length
        ? null
        : {
              activity: ACTIVITIES[bytes[0]],
              repCount: bytes[1],
              left: decodeZones(bytes, 2),
              right: decodeZones(bytes, 6),
              cogX: decodeCog(bytes[10]),
              cogY: decodeCog(bytes[11]),
          };
