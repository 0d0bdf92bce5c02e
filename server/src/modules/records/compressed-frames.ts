import { constants, gunzipSync, gzipSync } from 'node:zlib';

import { decodeFrames, encodeFrames, type FrameChannels } from '@solemap/core';

/** Packed frames repeat only in runs, so a search for other matches would find none. */
export const compressFrames = (channels: FrameChannels): Buffer =>
    gzipSync(encodeFrames(channels), { strategy: constants.Z_RLE });

export const decompressFrames = (compressedFrames: Buffer): FrameChannels =>
    decodeFrames(gunzipSync(compressedFrames));
