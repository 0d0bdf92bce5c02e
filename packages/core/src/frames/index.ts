export { type FrameChannels, mapZones, toFrameChannels, toFrames } from './channels';
export { decodeFrames, encodeFrames } from './codec';
export { getFrameIndexAt, getSetSpan, type TimeSpan } from './frame-ranges';
