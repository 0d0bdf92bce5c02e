import { gunzipSync, gzipSync } from 'node:zlib';

import {
    decodeFrames,
    encodeFrames,
    type Frame,
    type FrameChannels,
    toFrames,
} from '@solemap/core';

export const compressFrames = (channels: FrameChannels): Buffer => gzipSync(encodeFrames(channels));

export const decompressFrames = (compressedFrames: Buffer): Frame[] =>
    toFrames(decodeFrames(gunzipSync(compressedFrames)));
